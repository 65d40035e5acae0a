import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@fernmile/contracts';
import type { Tile } from '@fernmile/geometry';
import { sum } from 'd3-array';

import { getTileSizeM, listOverlappingTiles, type MapPoint, WORLD_SIZE_M } from '../webMercator';
import type { FeatureClass, MapLayer } from './featureClass';
import { getMapDistanceM } from './mapGeometry';

// The constants are fitted to rendered tiles. `npm run bench -- tiles` reports their error, and
// they need a new fit when the style changes much.

/** Detail for each tile width of outline; for `label`, for each label. */
const DETAIL_BY_LAYER: Record<MapLayer, number> = {
  ground: 0.1,
  water: 0.16,
  waterway: 0.71,
  contour: 0.64,
  building: 0.4,
  road: 1,
  label: 0.35,
};
const DETAIL_PER_SHADE_STEP = 0.014;
const EMPTY_TILE_BYTES = 110;
const SIZE_FACTOR_BYTES = 2040;
/** Below 1, because dense features overlap. */
const SIZE_EXPONENT = 0.62;

const PARTS_PER_CELL = 4;
const ZOOM_COUNT = MAX_TILE_ZOOM - MIN_TILE_ZOOM + 1;
const CELL_SIZE_M = getTileSizeM(MAX_TILE_ZOOM);
const COLUMN_COUNT = 2 ** MAX_TILE_ZOOM;

function listCellKeys(tile: Tile): number[] {
  return listOverlappingTiles(tile, MAX_TILE_ZOOM).map(({ x, y }) => y * COLUMN_COUNT + x);
}

/** Predicts the PNG size of each tile from the length of the outlines that it will show. */
export class TileSizeModel {
  /** For each tile of the highest zoom level: its share of the detail at every zoom level. */
  private readonly detailsByCell = new Map<number, number[]>();

  addLine({ layer, minZoom }: Pick<FeatureClass, 'layer' | 'minZoom'>, line: MapPoint[]): void {
    for (let index = 1; index < line.length; index++) {
      const from = line[index - 1];
      const to = line[index];
      const lengthInCells = getMapDistanceM(from, to) / CELL_SIZE_M;
      const partCount = Math.ceil(lengthInCells * PARTS_PER_CELL);
      for (let part = 0.5; part < partCount; part++) {
        const x = from[0] + ((to[0] - from[0]) * part) / partCount;
        const y = from[1] + ((to[1] - from[1]) * part) / partCount;
        this.addOutlineDetail(x, y, minZoom, (DETAIL_BY_LAYER[layer] * lengthInCells) / partCount);
      }
    }
  }

  /** Each step of shade is an outline too, once the tile is reduced to its palette. */
  addShadeChange([x, y]: MapPoint, shadeChange: number): void {
    this.addOutlineDetail(x, y, MIN_TILE_ZOOM, DETAIL_PER_SHADE_STEP * shadeChange);
  }

  addLabel({ minZoom }: FeatureClass, [x, y]: MapPoint): void {
    const details = this.getCellDetails(x, y);
    for (let zoom = minZoom; zoom <= MAX_TILE_ZOOM; zoom++) {
      details[zoom - MIN_TILE_ZOOM] += DETAIL_BY_LAYER.label;
    }
  }

  /** Discards the detail outside `tiles`. */
  clipToTiles(tiles: Tile[]): void {
    const keptKeys = new Set(tiles.flatMap(listCellKeys));
    for (const cellKey of this.detailsByCell.keys()) {
      if (!keptKeys.has(cellKey)) this.detailsByCell.delete(cellKey);
    }
  }

  estimateBytes(tile: Tile): number {
    const zoomIndex = tile.zoom - MIN_TILE_ZOOM;
    const detail = sum(
      listCellKeys(tile),
      (cellKey) => this.detailsByCell.get(cellKey)?.[zoomIndex],
    );
    return Math.round(EMPTY_TILE_BYTES + SIZE_FACTOR_BYTES * detail ** SIZE_EXPONENT);
  }

  /** An outline is half as long, in pixels, at each lower zoom level. */
  private addOutlineDetail(x: number, y: number, minZoom: number, detail: number): void {
    const details = this.getCellDetails(x, y);
    for (let zoom = minZoom; zoom <= MAX_TILE_ZOOM; zoom++) {
      details[zoom - MIN_TILE_ZOOM] += detail / (1 << (MAX_TILE_ZOOM - zoom));
    }
  }

  private getCellDetails(x: number, y: number): number[] {
    const column = Math.floor((WORLD_SIZE_M / 2 + x) / CELL_SIZE_M);
    const row = Math.floor((WORLD_SIZE_M / 2 - y) / CELL_SIZE_M);
    const cellKey = row * COLUMN_COUNT + column;
    let details = this.detailsByCell.get(cellKey);
    if (!details) {
      details = new Array<number>(ZOOM_COUNT).fill(0);
      this.detailsByCell.set(cellKey, details);
    }
    return details;
  }
}
