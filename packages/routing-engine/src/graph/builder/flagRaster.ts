import {
  getDistanceM,
  getMetersPerDegreeLon,
  interpolatePosition,
  METERS_PER_DEGREE_LAT,
  type Position,
} from '@fernmile/geometry';

export const CELL_SIZE_M = 40;
const TILE_BITS = 6;
const TILE_SIZE = 1 << TILE_BITS;
/** More than the number of tiles around the equator. */
const TILE_ROW_STRIDE = 1 << 15;
/** A wider polygon is a sea area or crosses the antimeridian. It is not filled. */
const MAX_FILL_WIDTH_M = 150_000;

/** A sparse grid with eight flag bits per cell. Only the tiles that are drawn on take memory. */
export class FlagRaster {
  private readonly tiles = new Map<number, Uint8Array>();
  /** Fixed by the first position, which is accurate enough across a country. */
  private metersPerDegreeLon: number | undefined;

  getFlags(position: Position): number {
    const column = Math.round(this.toColumn(position));
    const row = Math.round(this.toRow(position));
    return this.tiles.get(getTileKey(column, row))?.[getCellIndex(column, row)] ?? 0;
  }

  /** Sets `flags` in a square that extends `reachM` from `position`. */
  drawPoint(position: Position, reachM: number, flags: number): void {
    const column = Math.round(this.toColumn(position));
    const centerRow = Math.round(this.toRow(position));
    const radius = Math.floor(reachM / CELL_SIZE_M);
    for (let row = centerRow - radius; row <= centerRow + radius; row++) {
      this.fillRow(row, column - radius, column + radius, flags);
    }
  }

  drawLine(line: readonly Position[], reachM: number, flags: number): void {
    this.drawPoint(line[0], reachM, flags);
    for (let index = 1; index < line.length; index++) {
      const [from, to] = [line[index - 1], line[index]];
      const stepCount = Math.ceil(getDistanceM(from, to) / (CELL_SIZE_M / 2));
      for (let step = 1; step <= stepCount; step++) {
        this.drawPoint(interpolatePosition(from, to, step / stepCount), reachM, flags);
      }
    }
  }

  /** Scanline fill by the even-odd rule, so the inner rings are holes. */
  fillPolygon(rings: readonly (readonly Position[])[], flags: number): void {
    const crossingsByRow = new Map<number, number[]>();
    for (const ring of rings) {
      for (let index = 1; index < ring.length; index++) {
        this.addCrossings(ring[index - 1], ring[index], crossingsByRow);
      }
    }
    for (const [row, columns] of crossingsByRow) {
      columns.sort((first, second) => first - second);
      for (let index = 1; index < columns.length; index += 2) {
        if ((columns[index] - columns[index - 1]) * CELL_SIZE_M > MAX_FILL_WIDTH_M) continue;
        this.fillRow(row, Math.ceil(columns[index - 1]), Math.floor(columns[index]), flags);
      }
    }
  }

  private addCrossings(from: Position, to: Position, crossingsByRow: Map<number, number[]>): void {
    const [fromRow, toRow] = [this.toRow(from), this.toRow(to)];
    const columnsPerRow = (this.toColumn(to) - this.toColumn(from)) / (toRow - fromRow);
    for (let row = Math.ceil(Math.min(fromRow, toRow)); row < Math.max(fromRow, toRow); row++) {
      const columns = crossingsByRow.get(row) ?? [];
      columns.push(this.toColumn(from) + (row - fromRow) * columnsPerRow);
      crossingsByRow.set(row, columns);
    }
  }

  private fillRow(row: number, firstColumn: number, lastColumn: number, flags: number): void {
    let tile = this.getOrCreateTile(firstColumn, row);
    for (let column = firstColumn; column <= lastColumn; column++) {
      if (column % TILE_SIZE === 0) tile = this.getOrCreateTile(column, row);
      tile[getCellIndex(column, row)] |= flags;
    }
  }

  private getOrCreateTile(column: number, row: number): Uint8Array {
    const tileKey = getTileKey(column, row);
    let tile = this.tiles.get(tileKey);
    if (!tile) {
      tile = new Uint8Array(TILE_SIZE * TILE_SIZE);
      this.tiles.set(tileKey, tile);
    }
    return tile;
  }

  private toColumn(position: Position): number {
    this.metersPerDegreeLon ??= getMetersPerDegreeLon(position[1]);
    return (position[0] * this.metersPerDegreeLon) / CELL_SIZE_M;
  }

  private toRow(position: Position): number {
    return (position[1] * METERS_PER_DEGREE_LAT) / CELL_SIZE_M;
  }
}

function getTileKey(column: number, row: number): number {
  return (row >> TILE_BITS) * TILE_ROW_STRIDE + (column >> TILE_BITS);
}

function getCellIndex(column: number, row: number): number {
  return (row & (TILE_SIZE - 1)) * TILE_SIZE + (column & (TILE_SIZE - 1));
}
