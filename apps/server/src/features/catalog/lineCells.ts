import { getCumulativeDistancesM, getPositionAtDistance, type Position } from '@fernmile/geometry';

// Lines are compared by the grid cells that they cross, because way ids change between imports.

/** About 220 m from south to north. */
const CELLS_PER_DEGREE = 500;
const SAMPLE_SPACING_M = 50;

export function getCellKeys(line: readonly Position[]): number[] {
  const distancesM = getCumulativeDistancesM(line);
  const cellKeys = new Set<number>();
  for (let distanceM = 0; distanceM <= distancesM[line.length - 1]; distanceM += SAMPLE_SPACING_M) {
    const [lon, lat] = getPositionAtDistance(line, distancesM, distanceM);
    const row = Math.floor(lat * CELLS_PER_DEGREE);
    cellKeys.add(row * 360 * CELLS_PER_DEGREE + Math.floor(lon * CELLS_PER_DEGREE));
  }
  return [...cellKeys];
}

/** The share of `cellKeys` that `otherCellKeys` has too, from 0 to 1. */
export function getSharedFraction(cellKeys: number[], otherCellKeys: number[]): number {
  const otherKeys = new Set(otherCellKeys);
  return cellKeys.filter((cellKey) => otherKeys.has(cellKey)).length / cellKeys.length;
}
