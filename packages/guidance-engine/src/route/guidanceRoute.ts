import type { Hazard, Instruction, Route, RoutePoint } from '@fernmile/contracts';
import {
  getCumulativeDistancesM,
  getDistanceM,
  getLineLengthM,
  getTurnAngleDeg,
} from '@fernmile/geometry';

import { createRouteLine, getLineBearingDeg, type RouteLine } from './routeLine';
import { getCumulativeDurationsS, interpolateDurationS } from './travelTime';

const MIN_SEGMENT_LENGTH_M = 0.01;
/** A short open line also has its ends within 200 m, but cannot be traveled in a circle. */
const MAX_LOOP_GAP_RATIO = 0.15;
const MAX_LENGTH_CORRECTION_RATIO = 0.01;
const MIN_HAZARD_SPACING_M = 100;
const SEAM_SPAN_M = 20;
const MIN_SEAM_TURN_DEG = 40;
const MIN_SEAM_U_TURN_DEG = 160;

export interface GuidanceInstruction extends Omit<Instruction, 'text'> {
  /** Marks a roundabout whose exit number is unknown. */
  isRoundabout?: boolean;
}

/** The fields of a route that guidance reads. */
export interface NavigableRoute extends Pick<
  Route,
  'activity' | 'isLoop' | 'geometry' | 'distanceM' | 'hazards'
> {
  instructions: GuidanceInstruction[];
  durationS?: number;
}

/**
 * A route with the indexes that make the work per fix independent of its length. A loop is stored
 * twice in a row, so that a trip that joins it midway is one increasing range of distances.
 */
export interface GuidanceRoute {
  line: RouteLine;
  lengthM: number;
  /** Distance at which the second copy of a loop starts; `null` for any other route. */
  loopPeriodM: number | null;
  /** Every instruction between start and arrival, by distance. */
  turns: readonly GuidanceInstruction[];
  arrivalIndex: number;
  hazards: readonly Hazard[];
  cumulativeDurationsS: Float64Array;
}

function removeRepeatedPoints(points: readonly RoutePoint[]): RoutePoint[] {
  return points.filter(
    (point, index) => index === 0 || getDistanceM(points[index - 1], point) > MIN_SEGMENT_LENGTH_M,
  );
}

function appendSecondLap(points: RoutePoint[]): RoutePoint[] {
  const isClosed = getDistanceM(points[0], points[points.length - 1]) <= MIN_SEGMENT_LENGTH_M;
  return points.concat(isClosed ? points.slice(1) : points);
}

function compareDistances(first: { atDistanceM: number }, second: { atDistanceM: number }): number {
  return first.atDistanceM - second.atDistanceM;
}

/** The route has no instruction where a loop's end meets its start, so the shape supplies one. */
function listSeamTurns(
  line: RouteLine,
  lengthM: number,
  loopPeriodM: number | null,
): GuidanceInstruction[] {
  if (loopPeriodM === null) return [];
  const angleDeg = getTurnAngleDeg(
    getLineBearingDeg(line, lengthM - SEAM_SPAN_M, lengthM),
    getLineBearingDeg(line, loopPeriodM, loopPeriodM + SEAM_SPAN_M),
  );
  if (Math.abs(angleDeg) < MIN_SEAM_TURN_DEG) return [];
  const side = angleDeg > 0 ? 'right' : 'left';
  const type = Math.abs(angleDeg) < MIN_SEAM_U_TURN_DEG ? side : 'u_turn';
  // One meter into the second lap, so that a trip that ends with the first does not reach it.
  return [{ index: 0, type, atDistanceM: loopPeriodM + 1 }];
}

function listForEachLap<Item extends { atDistanceM: number }>(
  items: readonly Item[],
  loopPeriodM: number | null,
): Item[] {
  const firstLap = [...items].sort(compareDistances);
  if (loopPeriodM === null) return firstLap;
  return firstLap.concat(
    firstLap.map((item) => ({ ...item, atDistanceM: item.atDistanceM + loopPeriodM })),
  );
}

/** Several flights of steps in a row need one warning. */
function removeRepeatedHazards(hazards: readonly Hazard[]): Hazard[] {
  return hazards.filter((hazard, index) => {
    if (index === 0 || hazards[index - 1].type !== hazard.type) return true;
    const { atDistanceM, lengthM } = hazards[index - 1];
    return hazard.atDistanceM - (atDistanceM + lengthM) >= MIN_HAZARD_SPACING_M;
  });
}

/** Removes the rounding difference between the line's length and the route's stated distances. */
function getLengthCorrection(statedLengthM: number, measuredLengthM: number): number {
  const ratio = statedLengthM / measuredLengthM;
  return Math.abs(ratio - 1) <= MAX_LENGTH_CORRECTION_RATIO ? ratio : 1;
}

export function prepareGuidanceRoute(route: NavigableRoute): GuidanceRoute {
  const lapPoints = removeRepeatedPoints(route.geometry);
  if (lapPoints.length < 2) {
    throw new RangeError(`route.geometry needs 2 distinct points, but has ${lapPoints.length}`);
  }
  const lastIndex = lapPoints.length - 1;
  const measuredLengthM = getLineLengthM(lapPoints);
  const endGapM = getDistanceM(lapPoints[lastIndex], lapPoints[0]);
  const isLoop = route.isLoop && endGapM <= measuredLengthM * MAX_LOOP_GAP_RATIO;

  const points = isLoop ? appendSecondLap(lapPoints) : lapPoints;
  const correction = getLengthCorrection(route.distanceM, measuredLengthM);
  const distancesM = getCumulativeDistancesM(points).map((distanceM) => distanceM * correction);
  const lengthM = distancesM[lastIndex];
  const loopPeriodM = isLoop ? lengthM + endGapM * correction : null;

  // The route's own duration also accounts for surfaces, so pace and gradient only distribute it.
  const durationsS = getCumulativeDurationsS(route.activity, points, distancesM);
  const durationScale = route.durationS ? route.durationS / durationsS[lastIndex] : 1;

  const line = createRouteLine(points, distancesM);
  const { instructions } = route;
  const turns = instructions.filter(({ type }) => type !== 'start' && type !== 'arrive');
  return {
    line,
    lengthM,
    loopPeriodM,
    turns: [
      ...listForEachLap(turns, loopPeriodM),
      ...listSeamTurns(line, lengthM, loopPeriodM),
    ].sort(compareDistances),
    arrivalIndex:
      instructions.findLast(({ type }) => type === 'arrive')?.index ?? instructions.length,
    hazards: removeRepeatedHazards(listForEachLap(route.hazards, loopPeriodM)),
    cumulativeDurationsS: durationsS.map((durationS) => durationS * durationScale),
  };
}

/** Travel time between two distances along the line, at the activity's usual pace. */
export function getNominalDurationS(route: GuidanceRoute, fromM: number, toM: number): number {
  const { cumulativeDistancesM } = route.line;
  return (
    interpolateDurationS(cumulativeDistancesM, route.cumulativeDurationsS, toM) -
    interpolateDurationS(cumulativeDistancesM, route.cumulativeDurationsS, fromM)
  );
}

/** Converts a distance along the stored line, which repeats a loop, to one along the route. */
export function toRouteDistanceM({ lengthM, loopPeriodM }: GuidanceRoute, lineM: number): number {
  return loopPeriodM === null || lineM <= lengthM ? lineM : Math.max(0, lineM - loopPeriodM);
}

/** Index of the first item at or after `progressM`; `items.length` when there is none. */
export function findUpcomingIndex(
  items: readonly { atDistanceM: number }[],
  progressM: number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (items[middle].atDistanceM < progressM) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** At most `maxCount` instructions from `progressM` on. The last of a trip is its arrival. */
export function listUpcomingInstructions(
  route: GuidanceRoute,
  { progressM, finishM }: { progressM: number; finishM: number },
  maxCount: number,
): GuidanceInstruction[] {
  const startIndex = findUpcomingIndex(route.turns, progressM);
  const turns = route.turns
    .slice(startIndex, startIndex + maxCount)
    .filter(({ atDistanceM }) => atDistanceM <= finishM);
  if (turns.length === maxCount) return turns;
  return [...turns, { index: route.arrivalIndex, type: 'arrive', atDistanceM: finishM }];
}
