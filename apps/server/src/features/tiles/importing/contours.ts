import { max, min, range } from 'd3-array';
import { contours } from 'd3-contour';

import { getTileBounds, type MapPoint, TILE_SIZE_PX } from '../webMercator';
import {
  type ElevationGrid,
  GRID_MARGIN_PX,
  GRID_SIZE_PX,
  isElevationKnown,
  SAMPLE_SPACING_M,
} from './elevationGrid';
import type { FeatureClass } from './featureClass';

const CONTOUR_INTERVAL_M = 20;
const INDEX_CONTOUR_INTERVAL_M = 100;
/** A smaller ring is usually a building or a tree in the elevation data. */
const MIN_RING_POINT_COUNT = 16;

function classifyContour(elevationM: number): FeatureClass {
  return elevationM % INDEX_CONTOUR_INTERVAL_M === 0
    ? { layer: 'contour', kind: 'index', minZoom: 12, sortKey: 0, name: String(elevationM) }
    : { layer: 'contour', kind: 'minor', minZoom: 14, sortKey: 0 };
}

function isInsideTile(gridCoordinate: number): boolean {
  return gridCoordinate >= GRID_MARGIN_PX && gridCoordinate < GRID_MARGIN_PX + TILE_SIZE_PX;
}

/** Keeps the segments whose midpoint is in the tile, so that neighboring tiles join exactly. */
function clipRing(grid: ElevationGrid, ring: number[][]): number[][][] {
  const lines = [[ring[0]]];
  for (let index = 1; index < ring.length; index++) {
    const column = (ring[index - 1][0] + ring[index][0]) / 2;
    const row = (ring[index - 1][1] + ring[index][1]) / 2;
    const isKept = isInsideTile(column) && isInsideTile(row) && isElevationKnown(grid, column, row);
    if (isKept) lines[lines.length - 1].push(ring[index]);
    else lines.push([ring[index]]);
  }
  return lines.filter((line) => line.length >= 2);
}

export function traceContours(
  grid: ElevationGrid,
): { featureClass: FeatureClass; line: MapPoint[] }[] {
  const [west, , , north] = getTileBounds(grid.tile, GRID_MARGIN_PX);
  const elevationsM = Array.from(grid.elevationsM);
  const lowestLevelM = Math.ceil((min(elevationsM) ?? 0) / CONTOUR_INTERVAL_M) * CONTOUR_INTERVAL_M;
  // The coastline stands for 0 m, and is far more exact than the elevation data.
  const levelsM = range(lowestLevelM, max(elevationsM) ?? 0, CONTOUR_INTERVAL_M).filter(Boolean);
  const traceLevels = contours().size([GRID_SIZE_PX, GRID_SIZE_PX]).thresholds(levelsM);

  return traceLevels(elevationsM).flatMap(({ value, coordinates }) =>
    coordinates
      .flat()
      .filter((ring) => ring.length >= MIN_RING_POINT_COUNT)
      .flatMap((ring) => clipRing(grid, ring))
      .map((gridLine) => ({
        featureClass: classifyContour(value),
        line: gridLine.map(([column, row]): MapPoint => [
          west + column * SAMPLE_SPACING_M,
          north - row * SAMPLE_SPACING_M,
        ]),
      })),
  );
}
