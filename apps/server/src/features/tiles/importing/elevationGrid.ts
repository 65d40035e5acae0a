import {
  getLatFromMercatorY,
  getLonFromMercatorX,
  type Tile,
  wrapDegrees,
} from '@fernmile/geometry';
import type { ElevationSource } from '@fernmile/routing-engine';
import { blur2, mean } from 'd3-array';

import { HILLSHADE_MARGIN_PX, TERRAIN_ZOOM } from '../terrainTiles';
import { TILE_SIZE_PX } from '../webMercator';

/** Removes the facets that bilinear interpolation leaves between SRTM samples. */
const BLUR_RADIUS_PX = 0.7;
/** The blur's three passes and the slope each read one sample farther. */
export const GRID_MARGIN_PX = HILLSHADE_MARGIN_PX + 4;
export const GRID_SIZE_PX = TILE_SIZE_PX + 2 * GRID_MARGIN_PX;
const WORLD_SIZE_PX = TILE_SIZE_PX * 2 ** TERRAIN_ZOOM;
const MAX_VOID_RADIUS_PX = 60;
const VOID_AXES = [
  [1, 0],
  [0, 1],
  [1, 1],
  [1, -1],
];

/** One sample for each pixel of a terrain tile and its margin, row by row from the north-west. */
export interface ElevationGrid {
  tile: Tile;
  elevationsM: Float64Array;
  /** Above 0 where an unknown elevation has affected the sample. */
  unknownShares: Float64Array;
}

function readElevationM(source: ElevationSource, pixelX: number, pixelY: number): number | null {
  return source.getElevationM(
    wrapDegrees(getLonFromMercatorX((pixelX + 0.5) / WORLD_SIZE_PX)),
    getLatFromMercatorY((pixelY + 0.5) / WORLD_SIZE_PX),
  );
}

function findVoidEdge(
  source: ElevationSource,
  [pixelX, pixelY]: number[],
  [stepX, stepY]: number[],
): { elevationM: number; weight: number } | null {
  for (let stepCount = 1; stepCount <= MAX_VOID_RADIUS_PX; stepCount++) {
    const [offsetX, offsetY] = [stepX * stepCount, stepY * stepCount];
    const elevationM = readElevationM(source, pixelX + offsetX, pixelY + offsetY);
    if (elevationM !== null) return { elevationM, weight: 1 / Math.hypot(offsetX, offsetY) };
  }
  return null;
}

/** Interpolates between opposite edges of a void. `NaN` where the data does not enclose `pixel`. */
function interpolateVoidM(source: ElevationSource, pixel: number[]): number {
  let weightedSumM = 0;
  let weightSum = 0;
  for (const [stepX, stepY] of VOID_AXES) {
    const edge = findVoidEdge(source, pixel, [stepX, stepY]);
    const oppositeEdge = edge && findVoidEdge(source, pixel, [-stepX, -stepY]);
    if (!edge || !oppositeEdge) continue;
    weightedSumM += edge.elevationM * edge.weight + oppositeEdge.elevationM * oppositeEdge.weight;
    weightSum += edge.weight + oppositeEdge.weight;
  }
  return weightedSumM / weightSum;
}

function getWorldPixel(tile: Tile, sampleIndex: number): [x: number, y: number] {
  return [
    tile.x * TILE_SIZE_PX - GRID_MARGIN_PX + (sampleIndex % GRID_SIZE_PX),
    tile.y * TILE_SIZE_PX - GRID_MARGIN_PX + Math.floor(sampleIndex / GRID_SIZE_PX),
  ];
}

/** `null` when `source` has no elevation in `tile`. */
export function sampleElevationGrid(source: ElevationSource, tile: Tile): ElevationGrid | null {
  const samplesM = new Float64Array(GRID_SIZE_PX ** 2).map(
    (_, index) => readElevationM(source, ...getWorldPixel(tile, index)) ?? NaN,
  );
  const meanElevationM = mean(samplesM);
  if (meanElevationM === undefined) return null;

  const filledSamplesM = samplesM.map((sampleM, index) =>
    Number.isNaN(sampleM) ? interpolateVoidM(source, getWorldPixel(tile, index)) : sampleM,
  );
  const unknownShares = filledSamplesM.map((sampleM) => Number(Number.isNaN(sampleM)));
  const elevationsM = filledSamplesM.map((sampleM, index) =>
    unknownShares[index] ? meanElevationM : sampleM,
  );
  blur2({ data: elevationsM, width: GRID_SIZE_PX }, BLUR_RADIUS_PX);
  blur2({ data: unknownShares, width: GRID_SIZE_PX }, Math.ceil(BLUR_RADIUS_PX) + 1);
  return { tile, elevationsM, unknownShares };
}

export function isElevationKnown(grid: ElevationGrid, column: number, row: number): boolean {
  return grid.unknownShares[Math.floor(row) * GRID_SIZE_PX + Math.floor(column)] < 1e-6;
}
