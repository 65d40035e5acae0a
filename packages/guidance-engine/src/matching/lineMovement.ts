import { clampNumber } from '@fernmile/geometry';

import type { LinePass } from '../route/routeLine';

/** A path between two points is taken to be at most this much longer than the straight line. */
export const MAX_DETOUR_RATIO = 1.5;
/** Movement along the line that noise and cut corners can cause between two fixes. */
export const SEARCH_WINDOW_M = 80;
const WRONG_WAY_DISTANCE = { baseM: 25, accuracyRatio: 2.5 };
/** No single outlier can raise the alarm. */
const MAX_WRONG_WAY_SCORE_PER_FIX = 0.3;
const BACKWARD_DISTANCE_WEIGHT = 3;

/** Signed movement along the line, without the part that comes from switching to another pass. */
export function getLineStepM(fromM: number, toM: number, displacementM: number): number {
  const maxStepM = displacementM * MAX_DETOUR_RATIO;
  return clampNumber(toM - fromM, -maxStepM, maxStepM);
}

/** The score rises to 1 as backward movement exceeds the noise, and falls with forward movement. */
export function updateWrongWayScore(score: number, lineStepM: number, accuracyM: number): number {
  const thresholdM = WRONG_WAY_DISTANCE.baseM + WRONG_WAY_DISTANCE.accuracyRatio * accuracyM;
  return clampNumber(score + Math.min(-lineStepM / thresholdM, MAX_WRONG_WAY_SCORE_PER_FIX), 0, 1);
}

/** Orders passes by distance from `progressM`, favoring those ahead. */
export function sortByProximity(passes: readonly LinePass[], progressM: number): LinePass[] {
  return [...passes].sort(
    (first, second) =>
      weighDistance(first.progressM - progressM) - weighDistance(second.progressM - progressM),
  );
}

function weighDistance(distanceAheadM: number): number {
  return distanceAheadM >= 0 ? distanceAheadM : -distanceAheadM * BACKWARD_DISTANCE_WEIGHT;
}
