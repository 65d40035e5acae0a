import path from 'node:path';

import type { Tile } from '@fernmile/geometry';

/** Terrain is sampled at each pixel of this zoom level: 38 m at the equator, as in 1" SRTM. */
export const TERRAIN_ZOOM = 12;
/** Hillshade images overlap by this margin, so that resampling leaves no seam between them. */
export const HILLSHADE_MARGIN_PX = 4;

export function getHillshadePath(regionDirectory: string, { x, y }: Tile): string {
  return path.join(regionDirectory, 'hillshade', `${x}-${y}.png`);
}
