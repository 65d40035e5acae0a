import { getBearingDeg, getDistanceM, getTurnAngleDeg } from '@fernmile/geometry';

import type { Observation } from './observations';

/** Directions are measured over this many standard deviations, so that noise does not flip them. */
const BASELINE_DEVIATIONS = 5;
const MAX_BASELINE_OBSERVATION_COUNT = 20;
const MAX_REVERSAL_ANGLE_DEG = 70;
/** Observations that are farther apart say too little about the direction at either of them. */
const MAX_DENSE_SPACING_M = 100;

/**
 * Whether the line may turn back at an observation. Without this test, a line that runs beside its
 * way gains a U-turn in each side street that it crosses.
 */
export function canReverseAt(
  observations: readonly Observation[],
  index: number,
  noiseM: number,
): boolean {
  const { position, spacingM } = observations[index];
  const earlier = observations.slice(Math.max(0, index - MAX_BASELINE_OBSERVATION_COUNT), index);
  const later = observations.slice(index + 1, index + 1 + MAX_BASELINE_OBSERVATION_COUNT);
  const [before, after] = [earlier.reverse(), later].map((neighbors) =>
    neighbors.find(
      (neighbor) => getDistanceM(position, neighbor.position) >= BASELINE_DEVIATIONS * noiseM,
    ),
  );
  if (!before || !after) return false;
  if (Math.min(spacingM, later[0].spacingM) > MAX_DENSE_SPACING_M) return true;
  const angleDeg = getTurnAngleDeg(
    getBearingDeg(position, before.position),
    getBearingDeg(position, after.position),
  );
  return Math.abs(angleDeg) <= MAX_REVERSAL_ANGLE_DEG;
}
