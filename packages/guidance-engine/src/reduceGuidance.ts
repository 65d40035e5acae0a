import { INITIAL_DEVIATION } from './deviation';
import type { LocationFix } from './fixes/locationFix';
import type { GuidanceResult, GuidanceState } from './guidanceState';
import { applySignal, reduceFix } from './reduceFix';
import type { GuidanceRoute } from './route/guidanceRoute';

export const RECENTER_DELAY_MS = 15_000;

export type GuidanceEvent =
  | { type: 'fix'; fix: LocationFix }
  /** Fixes have stopped arriving. The reducer has no clock, so its caller must notice that. */
  | { type: 'fix_timeout' }
  | { type: 'pause' }
  | { type: 'resume' }
  | { type: 'map_gesture'; timestampMs: number }
  | { type: 'recenter' }
  | { type: 'clock_tick'; timestampMs: number };

function updateState(state: GuidanceState, changes?: Partial<GuidanceState>): GuidanceResult {
  return { state: changes ? { ...state, ...changes } : state, effects: [] };
}

export function reduceGuidance(
  route: GuidanceRoute,
  state: GuidanceState,
  event: GuidanceEvent,
): GuidanceResult {
  if (state.status === 'finished') return updateState(state);
  switch (event.type) {
    case 'fix':
      return reduceFix(route, state, event.fix);
    case 'fix_timeout':
      if (!state.signal || state.signal.isWeak) return updateState(state);
      return applySignal(state, { ...state.signal, isWeak: true });
    case 'pause':
      return updateState(state, { status: 'paused' });
    case 'resume':
      if (state.status !== 'paused') return updateState(state);
      // The user may be anywhere by now, so they join the route again, with no alarm until then.
      return updateState(state, {
        status: 'active',
        match: null,
        odometer: null,
        deviation: INITIAL_DEVIATION,
      });
    case 'map_gesture':
      return updateState(state, { recenterAtMs: event.timestampMs + RECENTER_DELAY_MS });
    case 'recenter':
      return updateState(state, { recenterAtMs: null });
    case 'clock_tick': {
      const isRecenterDue = state.recenterAtMs !== null && event.timestampMs >= state.recenterAtMs;
      return isRecenterDue ? updateState(state, { recenterAtMs: null }) : updateState(state);
    }
  }
}
