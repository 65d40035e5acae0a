import { clampNumber, getDistanceM } from '@fernmile/geometry';

import {
  addMotionSample,
  getCourseDeg,
  MIN_MOVING_SPEED_MPS,
  type Motion,
  type MotionSample,
} from './fixes/motion';
import type { GuidanceState } from './guidanceState';
import { SEARCH_WINDOW_M } from './matching/lineMovement';
import { isFollowingRoute, joinRoute, type RouteMatch, updateMatch } from './matching/routeMatch';
import type { GuidanceRoute } from './route/guidanceRoute';
import { getLineBearingDeg, type LinePass } from './route/routeLine';
import { isJoinConfirmed, recordTravel, updateJoiningPoint } from './trip';

/** The line's direction is measured over this distance to each side, which rounds its corners. */
const LINE_BEARING_SPAN_M = 8;
const MAX_LINE_BEARING_OFFSET_M = 15;

export interface NearbyPasses {
  passes: readonly LinePass[];
  nearestPass: LinePass;
}

/** The line's direction is steadier than a course from noisy positions, while the user follows it. */
function estimateHeadingDeg(
  { line }: GuidanceRoute,
  match: RouteMatch | null,
  motion: Motion,
): number | null {
  if (!match || !isFollowingRoute(match) || match.leader.pass.offsetM > MAX_LINE_BEARING_OFFSET_M) {
    return motion.averageSpeedMps < MIN_MOVING_SPEED_MPS ? null : getCourseDeg(motion);
  }
  const { progressM } = match;
  return getLineBearingDeg(line, progressM - LINE_BEARING_SPAN_M, progressM + LINE_BEARING_SPAN_M);
}

/** Updates the speed average and the position on the map. `match` is `null` during a pause. */
export function trackLocation(
  route: GuidanceRoute,
  state: GuidanceState,
  { sample, nearestPass }: { sample: MotionSample; nearestPass: LinePass },
  match: RouteMatch | null,
): Pick<GuidanceState, 'motion' | 'location'> {
  const isAlongLine = match?.isOnSection && state.match?.isOnSection;
  const motion = addMotionSample(state.motion, sample, isAlongLine ? match.lineStepM : null);
  const speedMps = sample.speedMps ?? motion.averageSpeedMps;
  const previousHeadingDeg = state.location?.headingDeg ?? null;
  const keepsHeading = previousHeadingDeg !== null && speedMps < MIN_MOVING_SPEED_MPS;
  const headingDeg = keepsHeading
    ? previousHeadingDeg
    : (sample.headingDeg ?? estimateHeadingDeg(route, match, motion) ?? previousHeadingDeg);
  return { motion, location: { position: sample.position, headingDeg, speedMps, nearestPass } };
}

function isAfterJump({ motion }: GuidanceState): boolean {
  return motion.samples.length === 0;
}

function matchSample(
  { line, lengthM }: GuidanceRoute,
  state: GuidanceState,
  sample: MotionSample,
  passes: readonly LinePass[],
): RouteMatch | null {
  const { match, trip } = state;
  const updatedMatch = match && updateMatch(line, match, { sample, passes });
  if (isJoinConfirmed(trip)) {
    return updatedMatch ?? joinRoute(line, { sample, passes }, trip.progressM);
  }

  // A user who only crossed the line, or whose first fix was wrong, joins it anew.
  const isJoining =
    !match ||
    match.hasLeftLine ||
    (isAfterJump(state) &&
      getDistanceM(match.matchedSample.position, sample.position) > SEARCH_WINDOW_M);
  if (!isJoining) return updatedMatch;
  const firstLapPasses = passes.filter(({ progressM }) => progressM <= lengthM);
  return joinRoute(line, { sample, passes: firstLapPasses }, 0) ?? updatedMatch;
}

/** Updates the matched pass and the trip's progress. */
export function trackProgress(
  route: GuidanceRoute,
  state: GuidanceState,
  sample: MotionSample,
  passes: readonly LinePass[],
): Pick<GuidanceState, 'match' | 'trip' | 'odometer'> {
  const match = matchSample(route, state, sample, passes);
  if (!match) return { match, trip: state.trip, odometer: null };
  const previousOdometer = isAfterJump(state) ? null : state.odometer;
  const isSampleSkipped = match.isOnSection && match.missCount > 0;
  if (isSampleSkipped) return { match, trip: state.trip, odometer: previousOdometer };

  const joinedTrip = updateJoiningPoint(route, state.trip, match.leader.entryM);
  const progressM = clampNumber(match.progressM, 0, joinedTrip.finishM);
  const isSameEntry = !state.match || state.match.leader.entryM === match.leader.entryM;
  const { trip, odometer } = recordTravel(route, { ...joinedTrip, progressM }, previousOdometer, {
    timestampMs: sample.timestampMs,
    position: sample.position,
    progressM: isFollowingRoute(match) && isSameEntry ? progressM : null,
  });
  return { match, trip, odometer };
}
