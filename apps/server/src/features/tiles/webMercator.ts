import { getMercatorX, getMercatorY, type Position, type Tile } from '@fernmile/geometry';

export const TILE_SIZE_PX = 256;
export const WORLD_SIZE_M = 40_075_016.685_578_49;

/** EPSG:3857 meters, which equal ground meters only at the equator. */
export type MapPoint = [x: number, y: number];
export type MercatorBounds = [minX: number, minY: number, maxX: number, maxY: number];

export function projectPosition(position: Position): MapPoint {
  return [
    (getMercatorX(position[0]) - 0.5) * WORLD_SIZE_M,
    (0.5 - getMercatorY(position[1])) * WORLD_SIZE_M,
  ];
}

export function getTileSizeM(zoom: number): number {
  return WORLD_SIZE_M / 2 ** zoom;
}

export function getTileBounds({ zoom, x, y }: Tile, marginPx = 0): MercatorBounds {
  const sizeM = getTileSizeM(zoom);
  const marginM = (marginPx / TILE_SIZE_PX) * sizeM;
  const west = x * sizeM - WORLD_SIZE_M / 2;
  const north = WORLD_SIZE_M / 2 - y * sizeM;
  return [west - marginM, north - sizeM - marginM, west + sizeM + marginM, north + marginM];
}

/** The tiles at `zoom` that overlap `tile`, row by row: its descendants, or its one ancestor. */
export function listOverlappingTiles(tile: Tile, zoom: number): Tile[] {
  const scale = 2 ** (zoom - tile.zoom);
  const sideCount = Math.ceil(scale);
  return Array.from({ length: sideCount ** 2 }, (_, index) => ({
    zoom,
    x: Math.floor(tile.x * scale) + (index % sideCount),
    y: Math.floor(tile.y * scale) + Math.floor(index / sideCount),
  }));
}

export function formatTilePath({ zoom, x, y }: Tile): string {
  return `${zoom}/${x}/${y}`;
}
