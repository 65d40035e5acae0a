import type { Announcement } from './announcements/announcement';
import type { LocationFix } from './fixes/locationFix';
import { createGuidanceState, type GuidanceStatus } from './guidanceState';
import { reduceGuidance } from './reduceGuidance';
import { type GuidanceRoute, toRouteDistanceM } from './route/guidanceRoute';

export interface ReplayStep<Fix extends LocationFix = LocationFix> {
  fix: Fix;
  status: GuidanceStatus;
  /** Distance from the start of the route. */
  progressM: number;
  announcements: readonly Announcement[];
}

/** Runs a whole trip, and returns one step for each of `fixes`. */
export function replayFixes<Fix extends LocationFix>(
  route: GuidanceRoute,
  fixes: readonly Fix[],
): ReplayStep<Fix>[] {
  let state = createGuidanceState(route);
  return fixes.map((fix) => {
    const result = reduceGuidance(route, state, { type: 'fix', fix });
    state = result.state;
    const progressM = toRouteDistanceM(route, state.trip.progressM);
    return { fix, status: state.status, progressM, announcements: result.effects };
  });
}
