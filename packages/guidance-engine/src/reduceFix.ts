import { type Position, toPosition } from '@fernmile/geometry';

import { detectAlert } from './announcements/detectAlert';
import {
  rearmCues,
  scheduleArrival,
  scheduleCues,
  scheduleUnheardTurns,
} from './announcements/scheduleCues';
import { hasTraveledEnough, isAtFinish } from './arrival';
import { updateDeviation } from './deviation';
import { isAccurateFix, isValidFix, type LocationFix } from './fixes/locationFix';
import { type MotionSample, screenFix } from './fixes/motion';
import { isOutdatedFix, isSignalWarningAllowed, type Signal, updateSignal } from './fixes/signal';
import type { GuidanceResult, GuidanceState } from './guidanceState';
import { getProgressErrorM, isFollowingRoute } from './matching/routeMatch';
import type { GuidanceRoute } from './route/guidanceRoute';
import { findNearestPass, findPasses, selectNearestPass } from './route/routeLine';
import { type NearbyPasses, trackLocation, trackProgress } from './trackPosition';
import { createTrip } from './trip';

const MATCH_RADIUS_M = 60;

function findNearbyPasses(
  { line }: GuidanceRoute,
  position: Position,
  finishM: number,
): NearbyPasses {
  const passes = findPasses(line, position, MATCH_RADIUS_M, finishM);
  const nearestPass =
    passes.length > 0 ? selectNearestPass(passes) : findNearestPass(line, position, finishM);
  return { passes, nearestPass };
}

/** Stores `signal`, and warns when it has just become weak. */
export function applySignal(state: GuidanceState, signal: Signal): GuidanceResult {
  const hasWeakened = signal.isWeak && !state.signal?.isWeak && state.status !== 'paused';
  if (!hasWeakened || !isSignalWarningAllowed(signal)) {
    return { state: { ...state, signal }, effects: [] };
  }
  return {
    state: { ...state, signal: { ...signal, warnedAtMs: signal.timestampMs } },
    effects: [{ announcementType: 'gps_lost' }],
  };
}

function finishTrip(route: GuidanceRoute, state: GuidanceState): GuidanceResult {
  const { trip, cueHistory } = state;
  const coveredM = trip.coveredM + trip.finishM - trip.progressM;
  return {
    state: { ...state, status: 'finished', trip: { ...trip, progressM: trip.finishM, coveredM } },
    effects: scheduleArrival(route, trip, cueHistory).announcements,
  };
}

function announceCues(
  route: GuidanceRoute,
  previous: GuidanceState,
  state: GuidanceState,
): GuidanceResult {
  const { trip, match, motion } = state;
  if (state.status !== 'active' || !match || !isFollowingRoute(match))
    return { state, effects: [] };
  const mayHaveGoneBack =
    previous.match?.isWrongWay || previous.match?.leader.entryM !== match.leader.entryM;
  const cueHistory = mayHaveGoneBack
    ? rearmCues(state.cueHistory, trip.progressM, motion.averageSpeedMps)
    : state.cueHistory;
  // An arrival that would be refused is not announced.
  const finishM = hasTraveledEnough(route, trip) ? trip.finishM : Infinity;
  const unheard = scheduleUnheardTurns(route, trip.progressM, getProgressErrorM(match), cueHistory);
  const due = scheduleCues(route, { ...trip, finishM }, motion.averageSpeedMps, unheard.history);
  return {
    state: { ...state, cueHistory: due.history },
    effects: [...unheard.announcements, ...due.announcements],
  };
}

function advanceTrip(
  route: GuidanceRoute,
  previous: GuidanceState,
  state: GuidanceState,
  sample: MotionSample,
): GuidanceResult {
  if (!isAtFinish(route, previous, state, sample)) return announceCues(route, previous, state);
  if (hasTraveledEnough(route, state.trip)) return finishTrip(route, state);
  if (route.loopPeriodM === null) return { state, effects: [] };
  // The user is back at the start of a loop that they have hardly begun.
  return {
    state: { ...state, trip: createTrip(route), match: null, odometer: null, cueHistory: [] },
    effects: [],
  };
}

export function reduceFix(
  route: GuidanceRoute,
  previous: GuidanceState,
  fix: LocationFix,
): GuidanceResult {
  if (!isValidFix(fix) || isOutdatedFix(previous.signal, fix, previous.motion.samples)) {
    return { state: previous, effects: [] };
  }
  const signal = updateSignal(previous.signal, fix);
  if (!isAccurateFix(fix)) return applySignal(previous, signal);

  const { passes, nearestPass } = findNearbyPasses(route, toPosition(fix), previous.trip.finishM);
  const { motion, sample } = screenFix(previous.motion, fix);
  const screened = { ...previous, signal, motion };
  if (previous.status === 'paused') {
    const location = sample && trackLocation(route, screened, { sample, nearestPass }, null);
    return { state: { ...screened, ...location }, effects: [] };
  }

  // Outliers count here too. The delay makes them harmless, and a real jump is timed from its start.
  const { offsetM } = nearestPass;
  const deviation = updateDeviation(previous.deviation, {
    offsetM,
    accuracyM: fix.accuracyM,
    observedS: signal.observedS,
  });
  const progress = sample && trackProgress(route, screened, sample, passes);
  const state: GuidanceState = {
    ...screened,
    ...progress,
    ...(progress && trackLocation(route, screened, { sample, nearestPass }, progress.match)),
    deviation,
    status: deviation.isOffRoute ? 'off_route' : 'active',
  };

  const alert = detectAlert(previous, state, offsetM);
  const result = sample ? advanceTrip(route, previous, state, sample) : { state, effects: [] };
  return alert ? { state: result.state, effects: [alert, ...result.effects] } : result;
}
