import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  clampNumber,
  getLatFromMercatorY,
  RADIANS_PER_DEGREE,
  type Tile,
} from '@fernmile/geometry';

import { FLAT_SHADE_RGB, LIGHT_RGB, SHADOW_RGB } from '../style/palette';
import { HILLSHADE_MARGIN_PX, TERRAIN_ZOOM } from '../terrainTiles';
import { getTileBounds, type MapPoint, TILE_SIZE_PX } from '../webMercator';
import {
  type ElevationGrid,
  GRID_MARGIN_PX,
  GRID_SIZE_PX,
  isElevationKnown,
  SAMPLE_SPACING_M,
} from './elevationGrid';

const IMAGE_SIZE_PX = TILE_SIZE_PX + 2 * HILLSHADE_MARGIN_PX;
/** Unit vector toward a sun in the north-west, 45 degrees high: the cartographic convention. */
const SUN = { east: -0.5, north: 0.5, up: Math.SQRT1_2 };
/** Shading fades out below this gradient, where SRTM shows mostly trees and buildings. */
const NOISE_GRADIENT = 0.1;
/** Darkens steep ground whichever way it faces, so that sunlit slopes show their relief too. */
const STEEPNESS_SHADE = 0.25;
const MAX_BRIGHTNESS = 0.15;
const MAX_DARKNESS = 1;
const SHADE_SAMPLE_STEP_PX = 4;

/** From -1 in full shadow, through 0 on level ground, to 1 facing the sun. */
function getIllumination(elevationsM: Float64Array, index: number, spacingM: number): number {
  const eastGradient = (elevationsM[index + 1] - elevationsM[index - 1]) / (2 * spacingM);
  const northGradient =
    (elevationsM[index - GRID_SIZE_PX] - elevationsM[index + GRID_SIZE_PX]) / (2 * spacingM);
  const gradient = Math.sqrt(eastGradient ** 2 + northGradient ** 2);
  const incidence =
    (SUN.up - SUN.east * eastGradient - SUN.north * northGradient) / Math.sqrt(1 + gradient ** 2);
  const brightness = incidence - SUN.up - STEEPNESS_SHADE * Math.min(1, gradient);
  const illumination = brightness / (brightness > 0 ? MAX_BRIGHTNESS : MAX_DARKNESS);
  return clampNumber(illumination, -1, 1) * Math.min(1, gradient / NOISE_GRADIENT);
}

/** The opaque RGBA image by which the style multiplies the land cover. */
export function shadeGrid(grid: ElevationGrid): Buffer {
  const rgbaBytes = Buffer.alloc(IMAGE_SIZE_PX ** 2 * 4, 255);
  const lat = getLatFromMercatorY((grid.tile.y + 0.5) / 2 ** TERRAIN_ZOOM);
  const spacingM = SAMPLE_SPACING_M * Math.cos(lat * RADIANS_PER_DEGREE);
  const gridOffset = GRID_MARGIN_PX - HILLSHADE_MARGIN_PX;
  for (let pixelIndex = 0; pixelIndex < IMAGE_SIZE_PX ** 2; pixelIndex++) {
    const column = gridOffset + (pixelIndex % IMAGE_SIZE_PX);
    const row = gridOffset + Math.floor(pixelIndex / IMAGE_SIZE_PX);
    const illumination = isElevationKnown(grid, column, row)
      ? getIllumination(grid.elevationsM, row * GRID_SIZE_PX + column, spacingM)
      : 0;
    const extremeRgb = illumination > 0 ? LIGHT_RGB : SHADOW_RGB;
    for (let channel = 0; channel < 3; channel++) {
      const change = (extremeRgb[channel] - FLAT_SHADE_RGB[channel]) * Math.abs(illumination);
      rgbaBytes[pixelIndex * 4 + channel] = Math.round(FLAT_SHADE_RGB[channel] + change);
    }
  }
  return rgbaBytes;
}

/** Calls `visit` for sample points of `tile`, with the change of shade to the next pixels. */
export function visitShadeChanges(
  tile: Tile,
  rgbaBytes: Buffer,
  visit: (point: MapPoint, shadeChange: number) => void,
): void {
  const [west, , , north] = getTileBounds(tile);
  const getShade = (x: number, y: number): number =>
    rgbaBytes[((y + HILLSHADE_MARGIN_PX) * IMAGE_SIZE_PX + x + HILLSHADE_MARGIN_PX) * 4];
  for (let y = 1; y < TILE_SIZE_PX; y += SHADE_SAMPLE_STEP_PX) {
    for (let x = 1; x < TILE_SIZE_PX; x += SHADE_SAMPLE_STEP_PX) {
      const shade = getShade(x, y);
      const shadeChange = Math.hypot(getShade(x + 1, y) - shade, getShade(x, y + 1) - shade);
      visit([west + x * SAMPLE_SPACING_M, north - y * SAMPLE_SPACING_M], shadeChange);
    }
  }
}

export async function writeHillshadeImage(rgbaBytes: Buffer, filePath: string): Promise<void> {
  // Loaded on demand, so that the native library stays out of the API process.
  const { default: mapnik } = await import('@mapnik/mapnik');
  const image = mapnik.Image.fromBufferSync(IMAGE_SIZE_PX, IMAGE_SIZE_PX, rgbaBytes);
  const pngBytes = image.encodeSync('png32');
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, pngBytes);
}
