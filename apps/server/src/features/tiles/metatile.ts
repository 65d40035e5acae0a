import type { Tile } from '@fernmile/geometry';

import { listOverlappingTiles } from './webMercator';

const METATILE_ZOOM_DIFFERENCE = 2;
export const METATILE_SIDE_COUNT = 2 ** METATILE_ZOOM_DIFFERENCE;

/** A square of 4 by 4 tiles that are rendered and cached together. */
export interface Metatile {
  /** The ancestor tile with the same bounds. */
  ancestor: Tile;
  zoom: number;
  /** The imports that have map data here, sorted. */
  importIds: string[];
}

export function getMetatileAncestor(tile: Tile): Tile {
  return listOverlappingTiles(tile, tile.zoom - METATILE_ZOOM_DIFFERENCE)[0];
}
