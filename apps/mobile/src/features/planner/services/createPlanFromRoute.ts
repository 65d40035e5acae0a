import type { Route } from '@fernmile/contracts';
import {
  getCumulativeDistancesM,
  getDistanceM,
  getPositionAtDistance,
  type LatLon,
  type Position,
  simplifyLine,
} from '@fernmile/geometry';

import { createWaypoint, type Plan, splitVisitedWaypoints } from './plan';

/** Below the server's limit, so that the user can still add some. */
const MAX_DERIVED_COUNT = 45;
const MAX_CORNER_COUNT = 25;
const MIN_CORNER_TOLERANCE_M = 60;
const MAX_LEG_LENGTH_M = 600;
/** Ends that are nearer than this become one waypoint. */
const MAX_END_GAP_M = 30;

/** Distances along `line` of its ends and of the points that define its shape. */
function findCornerDistancesM(line: readonly Position[], distancesM: Float64Array): number[] {
  let corners = line.map(([lon, lat], index) => [lon, lat, distancesM[index]] as const);
  let toleranceM = MIN_CORNER_TOLERANCE_M;
  do {
    corners = simplifyLine(corners, toleranceM);
    toleranceM *= 1.25;
  } while (corners.length > MAX_CORNER_COUNT);
  return corners.map(([, , distanceM]) => distanceM);
}

/** Halves the longest leg repeatedly, and at least once, since a loop needs a second waypoint. */
function splitLongLegs(cornerDistancesM: number[]): number[] {
  const distancesM = [...cornerDistancesM];
  while (distancesM.length < MAX_DERIVED_COUNT) {
    const lengthsM = distancesM.slice(1).map((endM, index) => endM - distancesM[index]);
    const maxLengthM = Math.max(...lengthsM);
    if (maxLengthM <= MAX_LEG_LENGTH_M && lengthsM.length > 1) break;
    const legIndex = lengthsM.indexOf(maxLengthM);
    distancesM.splice(legIndex + 1, 0, distancesM[legIndex] + maxLengthM / 2);
  }
  return distancesM;
}

function deriveWaypoints(line: readonly Position[]): LatLon[] {
  const distancesM = getCumulativeDistancesM(line);
  const waypoints = splitLongLegs(findCornerDistancesM(line, distancesM)).map((distanceM) =>
    createWaypoint(getPositionAtDistance(line, distancesM, distanceM)),
  );
  const isClosed = getDistanceM(line[0], line[line.length - 1]) <= MAX_END_GAP_M;
  return isClosed ? waypoints.with(-1, waypoints[0]) : waypoints;
}

/** An imported or copied route has no waypoints, so they are derived from its line. */
export function createPlanFromRoute(route: Route): Plan {
  const { id, activity, preference, waypoints, geometry } = route;
  const visitedWaypoints = waypoints.length > 0 ? waypoints : deriveWaypoints(geometry);
  return { activity, preference, editedRouteId: id, ...splitVisitedWaypoints(visitedWaypoints) };
}
