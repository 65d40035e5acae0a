import {
  getLatFromMercatorY,
  getLonFromMercatorX,
  type Tile,
  wrapDegrees,
} from '@fernmile/geometry';
import type { ElevationSource } from '@fernmile/routing-engine';
import { blur2, mean, range } from 'd3-array';

import { HILLSHADE_MARGIN_PX, TERRAIN_ZOOM } from '../terrainTiles';
import { getTileSizeM, TILE_SIZE_PX } from '../webMercator';

/** Removes the facets that bilinear interpolation leaves between SRTM samples. */
const BLUR_RADIUS_PX = 0.7;
/** The blur's three passes and the slope each read one sample farther. */
export const GRID_MARGIN_PX = HILLSHADE_MARGIN_PX + 4;
export const GRID_SIZE_PX = TILE_SIZE_PX + 2 * GRID_MARGIN_PX;
export const SAMPLE_SPACING_M = getTileSizeM(TERRAIN_ZOOM) / TILE_SIZE_PX;
const WORLD_SIZE_PX = TILE_SIZE_PX * 2 ** TERRAIN_ZOOM;
const MAX_VOID_RADIUS_PX = 60;
const VOID_WINDOW_SIZE_PX = GRID_SIZE_PX + 2 * MAX_VOID_RADIUS_PX;
/** Index steps to the east, south-west, south and south-east. */
const VOID_AXIS_STRIDES = [
  1,
  VOID_WINDOW_SIZE_PX - 1,
  VOID_WINDOW_SIZE_PX,
  VOID_WINDOW_SIZE_PX + 1,
];

/** One sample for each pixel of a terrain tile and its margin, row by row from the north-west. */
export interface ElevationGrid {
  tile: Tile;
  elevationsM: Float64Array;
  /** Above 0 where an unknown elevation has affected the sample. */
  unknownShares: Float64Array;
}

/** The samples of `tile` plus `marginPx`, with `NaN` where `source` has none. */
function readSamples(source: ElevationSource, tile: Tile, marginPx: number): Float64Array {
  const listPixelCenters = (tileIndex: number): number[] =>
    range(-marginPx, TILE_SIZE_PX + marginPx).map(
      (pixel) => (tileIndex * TILE_SIZE_PX + pixel + 0.5) / WORLD_SIZE_PX,
    );
  const lons = listPixelCenters(tile.x).map(getLonFromMercatorX).map(wrapDegrees);
  const lats = listPixelCenters(tile.y).map(getLatFromMercatorY);
  const samplesM = new Float64Array(lons.length * lats.length);
  let index = 0;
  for (const lat of lats) {
    for (const lon of lons) samplesM[index++] = source.getElevationM(lon, lat) ?? NaN;
  }
  return samplesM;
}

/** The number of steps of `stride` from `index` to a known sample, or `NaN` when it is too far. */
function measureVoid(windowM: Float64Array, index: number, stride: number): number {
  for (let stepCount = 1; stepCount <= MAX_VOID_RADIUS_PX; stepCount++) {
    if (!Number.isNaN(windowM[index + stepCount * stride])) return stepCount;
  }
  return NaN;
}

/** Interpolates between opposite edges of a void. `NaN` where the data does not enclose `index`. */
function interpolateVoidM(windowM: Float64Array, index: number): number {
  let weightedSumM = 0;
  let weightSum = 0;
  for (const stride of VOID_AXIS_STRIDES) {
    const forwardCount = measureVoid(windowM, index, stride);
    const backwardCount = measureVoid(windowM, index, -stride);
    if (Number.isNaN(forwardCount + backwardCount)) continue;
    weightedSumM += windowM[index + forwardCount * stride] / forwardCount;
    weightedSumM += windowM[index - backwardCount * stride] / backwardCount;
    weightSum += 1 / forwardCount + 1 / backwardCount;
  }
  return weightedSumM / weightSum;
}

/** Looks beyond the tile, so that neighboring tiles fill a shared void alike. */
function fillVoids(source: ElevationSource, tile: Tile, samplesM: Float64Array): Float64Array {
  if (!samplesM.includes(NaN)) return samplesM;
  const windowM = readSamples(source, tile, GRID_MARGIN_PX + MAX_VOID_RADIUS_PX);
  return samplesM.map((sampleM, index) => {
    if (!Number.isNaN(sampleM)) return sampleM;
    const row = Math.floor(index / GRID_SIZE_PX) + MAX_VOID_RADIUS_PX;
    const column = (index % GRID_SIZE_PX) + MAX_VOID_RADIUS_PX;
    return interpolateVoidM(windowM, row * VOID_WINDOW_SIZE_PX + column);
  });
}

/** `null` when `source` has no elevation in `tile`. */
export function sampleElevationGrid(source: ElevationSource, tile: Tile): ElevationGrid | null {
  const samplesM = readSamples(source, tile, GRID_MARGIN_PX);
  const meanElevationM = mean(samplesM);
  if (meanElevationM === undefined) return null;

  const filledSamplesM = fillVoids(source, tile, samplesM);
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
