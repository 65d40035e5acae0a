import { projectOntoSegment } from '@fernmile/geometry';

import { BACK_ON_ROUTE_DISTANCE_M } from './deviation';
import type { MotionSample } from './fixes/motion';
import type { GuidanceState } from './guidanceState';
import { isFollowingRoute } from './matching/routeMatch';
import type { GuidanceRoute } from './route/guidanceRoute';
import { getLinePosition } from './route/routeLine';
import type { Trip } from './trip';

const ARRIVAL_RADIUS = { baseM: 10, accuracyRatio: 2, maxM: 30, leadTimeS: 0.5 };
const MIN_COVERED_DISTANCE_M = { loop: 1000, oneWay: 50 };

/** A fast user, or one in a gap, can pass the finish without a fix near it. */
function hasPassedFinish(
  { line }: GuidanceRoute,
  previous: GuidanceState,
  sample: MotionSample,
): boolean {
  const { trip, match, location } = previous;
  if (!location || !isFollowingRoute(match) || trip.finishM - trip.progressM > sample.stepM)
    return false;
  const finish = getLinePosition(line, trip.finishM);
  return (
    projectOntoSegment(finish, location.position, sample.position).offsetM <=
    BACK_ON_ROUTE_DISTANCE_M
  );
}

export function isAtFinish(
  route: GuidanceRoute,
  previous: GuidanceState,
  state: GuidanceState,
  sample: MotionSample,
): boolean {
  const { trip, match, motion } = state;
  if (!isFollowingRoute(match)) return hasPassedFinish(route, previous, sample);
  const { baseM, accuracyRatio, maxM, leadTimeS } = ARRIVAL_RADIUS;
  const radiusM = Math.min(maxM, baseM + accuracyRatio * sample.accuracyM);
  return trip.finishM - trip.progressM <= radiusM + motion.averageSpeedMps * leadTimeS;
}

/** False for a user who stands at the finish, or returns to a loop's start just after leaving it. */
export function hasTraveledEnough(route: GuidanceRoute, trip: Trip): boolean {
  const { loop, oneWay } = MIN_COVERED_DISTANCE_M;
  const minimumM = Math.min(oneWay, route.lengthM / 2);
  const loopMinimumM = Math.min(loop, (trip.finishM - trip.joinM) / 2);
  return trip.coveredM >= Math.max(minimumM, route.loopPeriodM === null ? 0 : loopMinimumM);
}
