import { clampNumber, getDistanceM, type Position } from '@fernmile/geometry';

import { OFF_ROUTE_DISTANCE_M } from './deviation';
import { getNominalDurationS, type GuidanceRoute } from './route/guidanceRoute';
import { getLinePosition } from './route/routeLine';

/** A loop that is joined this close to its start ends at its own end. */
const START_TOLERANCE_M = 100;
/** Until the user has followed the line this far, the joining point can still change. */
const JOIN_CONFIRMATION_M = 100;
/** Away from the line, distance is measured in steps that exceed the noise. */
const MIN_ODOMETER_STEP_M = 30;

/** The usual pace weighs as much as this much travel at the user's own. */
const PACE_PRIOR_S = 300;
const PACE_MEMORY_S = 3600;
/** A time that differs from the expected one by more than this factor is a stop or a shortcut. */
const MAX_PACE_CHANGE_RATIO = 3;

/** What a trip needs to continue in another process. Distances are along `GuidanceRoute.line`. */
export interface Trip {
  progressM: number;
  joinM: number;
  finishM: number;
  /** Distance traveled forward along the line. */
  followedM: number;
  /** Distance traveled in all, detours included. */
  coveredM: number;
  /** Recent moving time, and the usual time for the same stretch. Both decay with distance. */
  movingTimeS: number;
  nominalTimeS: number;
}

/** The point up to which travel has been added to the trip. */
export interface Odometer {
  timestampMs: number;
  position: Position;
  /** `null` when the user was not following the line. */
  progressM: number | null;
}

export function createTrip(route: GuidanceRoute): Trip {
  return {
    progressM: 0,
    joinM: 0,
    finishM: route.lengthM,
    followedM: 0,
    coveredM: 0,
    movingTimeS: 0,
    nominalTimeS: 0,
  };
}

/** True on a stretch that the route travels from its start and again, reversed, to its end. */
function isOnSharedStem({ line, lengthM }: GuidanceRoute, progressM: number): boolean {
  const stemM = Math.min(progressM, lengthM - progressM);
  return [stemM, stemM / 2].every(
    (distanceM) =>
      getDistanceM(getLinePosition(line, distanceM), getLinePosition(line, lengthM - distanceM)) <=
      OFF_ROUTE_DISTANCE_M,
  );
}

function getFinishM(route: GuidanceRoute, joinM: number): number {
  const { loopPeriodM, lengthM } = route;
  if (loopPeriodM === null || joinM <= START_TOLERANCE_M) return lengthM;
  const isHeadingHome = joinM < lengthM - START_TOLERANCE_M && isOnSharedStem(route, joinM);
  return isHeadingHome ? lengthM : joinM + loopPeriodM;
}

export function isJoinConfirmed(trip: Trip): boolean {
  return trip.followedM >= JOIN_CONFIRMATION_M;
}

export function updateJoiningPoint(route: GuidanceRoute, trip: Trip, entryM: number): Trip {
  if (isJoinConfirmed(trip) || entryM === trip.joinM) return trip;
  if (entryM > route.lengthM) return trip;
  return { ...trip, joinM: entryM, finishM: getFinishM(route, entryM) };
}

function getPaceRatio({ movingTimeS, nominalTimeS }: Trip): number {
  return (PACE_PRIOR_S + movingTimeS) / (PACE_PRIOR_S + nominalTimeS);
}

function addLineTravel(route: GuidanceRoute, trip: Trip, fromM: number, elapsedS: number): Trip {
  const advanceM = trip.progressM - fromM;
  const nominalS = getNominalDurationS(route, fromM, trip.progressM);
  const expectedS = nominalS * getPaceRatio(trip);
  const movingS = clampNumber(
    elapsedS,
    expectedS / MAX_PACE_CHANGE_RATIO,
    expectedS * MAX_PACE_CHANGE_RATIO,
  );
  const decay = Math.exp(-nominalS / PACE_MEMORY_S);
  return {
    ...trip,
    followedM: trip.followedM + advanceM,
    coveredM: trip.coveredM + advanceM,
    movingTimeS: trip.movingTimeS * decay + movingS,
    nominalTimeS: trip.nominalTimeS * decay + nominalS,
  };
}

/** Along the line only new ground counts, so that jitter at a stop adds no distance. */
export function recordTravel(
  route: GuidanceRoute,
  trip: Trip,
  from: Odometer | null,
  to: Odometer,
): { trip: Trip; odometer: Odometer } {
  if (!from) return { trip, odometer: to };
  if (from.progressM !== null && to.progressM !== null) {
    if (to.progressM <= from.progressM) return { trip, odometer: from };
    const elapsedS = Math.abs(to.timestampMs - from.timestampMs) / 1000;
    return { trip: addLineTravel(route, trip, from.progressM, elapsedS), odometer: to };
  }
  const stepM = getDistanceM(from.position, to.position);
  const isAwayFromLine = from.progressM === null && to.progressM === null;
  if (isAwayFromLine && stepM < MIN_ODOMETER_STEP_M) return { trip, odometer: from };
  return { trip: { ...trip, coveredM: trip.coveredM + stepM }, odometer: to };
}

export function estimateRemainingS(route: GuidanceRoute, trip: Trip): number {
  return getNominalDurationS(route, trip.progressM, trip.finishM) * getPaceRatio(trip);
}
