import type { RoutePoint } from '@fernmile/contracts';
import { findSegmentIndex, getCumulativeDistancesM } from '@fernmile/geometry';

import { fillElevationVoids } from '../details/elevationProfile';
import { toReportedElevation } from '../details/routeLine';
import { traceRoute } from '../details/routeTrace';

/** Gives each of `matchedPoints` the elevation that `ownPoints` has at the same share of its length. */
export function copyElevations(ownPoints: RoutePoint[], matchedPoints: RoutePoint[]): RoutePoint[] {
  const { line } = traceRoute(undefined, [{ points: ownPoints }]);
  fillElevationVoids(line);
  const { points, distancesM, lengthM } = line;
  const matchedDistancesM = getCumulativeDistancesM(matchedPoints);
  const lengthRatio = lengthM / matchedDistancesM[matchedPoints.length - 1];

  return matchedPoints.map(([lon, lat], matchedIndex) => {
    const distanceM = matchedDistancesM[matchedIndex] * lengthRatio;
    const index = findSegmentIndex(distancesM, distanceM);
    const fraction = (distanceM - distancesM[index]) / (distancesM[index + 1] - distancesM[index]);
    const [startM, endM] = [points[index][2] ?? NaN, points[index + 1][2] ?? NaN];
    return [lon, lat, toReportedElevation(startM + (endM - startM) * fraction)];
  });
}

/**
 * An altimeter and the terrain model can differ by tens of meters, which would count as a climb
 * wherever the line leaves the network. Shifts `points` by their difference at one position.
 */
export function alignElevations(
  points: RoutePoint[],
  ownPoint: RoutePoint,
  matchedPoint: RoutePoint,
): RoutePoint[] {
  const shiftM = (matchedPoint[2] ?? NaN) - (ownPoint[2] ?? NaN);
  if (Number.isNaN(shiftM)) return points;
  return points.map(([lon, lat, elevationM]) => [
    lon,
    lat,
    toReportedElevation((elevationM ?? NaN) + shiftM),
  ]);
}
