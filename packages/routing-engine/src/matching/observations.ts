import { getDistanceM, type Position } from '@fernmile/geometry';

import type { LineModel } from './lineModel';

/** A point of the line that the hidden Markov model explains. */
export interface Observation {
  pointIndex: number;
  position: Position;
  /** Straight distance from the previous observation. */
  spacingM: number;
  /** The longest plausible route from the previous observation. */
  maxRouteM: number;
}

/** A longer segment of a dense line is a straight way or a break in the line, never a detour. */
const MAX_ROUTED_SEGMENT_M = 200;
const MAX_DETOUR_RATIO = 2.5;
const STRAIGHT_DETOUR_RATIO = 1.01;
const MAX_PAUSE_RADIUS_M = 40;
// These two are in standard deviations of the noise.
const PAUSE_RADIUS_DEVIATIONS = 5;
const ROUTE_MARGIN_DEVIATIONS = 12;

/**
 * Skips the points near `startIndex`, and any excursion that comes back to them without leaving
 * the pause radius: that is how a receiver drifts while it stands still.
 */
function findNextObservation(
  line: readonly Position[],
  startIndex: number,
  { noiseM, isSparse }: LineModel,
): Observation {
  const pauseRadiusM = Math.min(PAUSE_RADIUS_DEVIATIONS * noiseM, MAX_PAUSE_RADIUS_M);
  let pointIndex = startIndex + 1;
  let excursionM = 0;
  let maxDistanceM = 0;
  for (let index = pointIndex; index < line.length - 1 && maxDistanceM < pauseRadiusM; index++) {
    const distanceM = getDistanceM(line[startIndex], line[index]);
    maxDistanceM = Math.max(maxDistanceM, distanceM);
    if (distanceM < noiseM) [pointIndex, excursionM] = [index + 1, maxDistanceM];
  }

  const spacingM = getDistanceM(line[startIndex], line[pointIndex]);
  const mustBeStraight = !isSparse && spacingM > MAX_ROUTED_SEGMENT_M;
  const detourRatio = mustBeStraight ? STRAIGHT_DETOUR_RATIO : MAX_DETOUR_RATIO;
  const maxRouteM = detourRatio * Math.max(spacingM, excursionM) + ROUTE_MARGIN_DEVIATIONS * noiseM;
  return { pointIndex, position: line[pointIndex], spacingM, maxRouteM };
}

/** Thins the line. Its two ends are always observations. */
export function selectObservations(line: readonly Position[], lineModel: LineModel): Observation[] {
  let observation: Observation = { pointIndex: 0, position: line[0], spacingM: 0, maxRouteM: 0 };
  const observations = [observation];
  while (observation.pointIndex < line.length - 1) {
    observation = findNextObservation(line, observation.pointIndex, lineModel);
    observations.push(observation);
  }
  return observations;
}
