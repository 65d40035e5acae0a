import { type ElevationChange, getElevationChange } from '@fernmile/geometry';

import { type RouteLine, toReportedElevation } from './routeLine';
import type { PointRange } from './routeTrace';

/** A longer gap is missing coverage, not a void, and stays unknown. */
const MAX_VOID_LENGTH_M = 5000;
/** With less of its length known, the ascent of a route would mislead. */
const MIN_KNOWN_SHARE = 0.5;

/** Interpolates the unknown elevations that lie between two known ones. */
export function fillElevationVoids({ points, distancesM }: RouteLine): void {
  let startIndex = 0;
  for (let endIndex = 0; endIndex < points.length; endIndex++) {
    const endM = points[endIndex][2];
    if (endM === null) continue;
    const startM = points[startIndex][2];
    const lengthM = distancesM[endIndex] - distancesM[startIndex];
    if (startM !== null && lengthM <= MAX_VOID_LENGTH_M) {
      for (let index = startIndex + 1; index < endIndex; index++) {
        const fraction = (distancesM[index] - distancesM[startIndex]) / lengthM;
        points[index][2] = toReportedElevation(startM + (endM - startM) * fraction);
      }
    }
    startIndex = endIndex;
  }
}

/** Ascent and descent of `range`, by default the whole line. `null` if mostly unknown. */
export function measureElevationChange(
  { points, distancesM }: RouteLine,
  { firstIndex, lastIndex }: PointRange = { firstIndex: 0, lastIndex: points.length - 1 },
): ElevationChange | null {
  const elevationsM = new Float64Array(lastIndex - firstIndex + 1);
  let knownLengthM = 0;
  for (let index = firstIndex; index <= lastIndex; index++) {
    const elevationM = points[index][2];
    elevationsM[index - firstIndex] = elevationM ?? NaN;
    if (index === firstIndex || elevationM === null || points[index - 1][2] === null) continue;
    knownLengthM += distancesM[index] - distancesM[index - 1];
  }
  const lengthM = distancesM[lastIndex] - distancesM[firstIndex];
  if (knownLengthM < MIN_KNOWN_SHARE * lengthM) return null;
  return getElevationChange(distancesM.slice(firstIndex, lastIndex + 1), elevationsM);
}
