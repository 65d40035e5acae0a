import type { Announcement } from './announcements/announcement';
import type { LocationFix } from './fixes/locationFix';
import type { GuidanceResult, GuidanceState } from './guidanceState';
import { reduceGuidance } from './reduceGuidance';
import type { GuidanceRoute } from './route/guidanceRoute';

/** The announcement as it applies to `state`, or `null` when it has become obsolete. */
function refreshAnnouncement(
  announcement: Announcement,
  state: GuidanceState,
): Announcement | null {
  switch (announcement.announcementType) {
    case 'instruction':
    case 'hazard': {
      const { atDistanceM } =
        'hazard' in announcement ? announcement.hazard : announcement.instruction;
      const distanceM = atDistanceM - state.trip.progressM;
      return distanceM >= 0 && state.status !== 'off_route' ? { ...announcement, distanceM } : null;
    }
    case 'off_route':
      return state.status === 'off_route' ? announcement : null;
    case 'on_route':
      return state.status === 'active' ? announcement : null;
    case 'wrong_way':
      return state.match?.isWrongWay ? announcement : null;
    case 'gps_lost':
      return state.signal?.isWeak ? announcement : null;
  }
}

function isSupersededBy(earlier: Announcement, later: Announcement): boolean {
  if ('instruction' in earlier)
    return 'instruction' in later && earlier.instruction.index === later.instruction.index;
  return (
    earlier.announcementType !== 'hazard' && earlier.announcementType === later.announcementType
  );
}

/** Applies fixes that were delivered late and together, and announces only what still holds. */
export function reduceFixBatch(
  route: GuidanceRoute,
  initialState: GuidanceState,
  fixes: readonly LocationFix[],
): GuidanceResult {
  return fixes.reduce<GuidanceResult>(
    (previous, fix) => {
      const { state, effects } = reduceGuidance(route, previous.state, { type: 'fix', fix });
      const carriedEffects = previous.effects
        .filter((earlier) => !effects.some((later) => isSupersededBy(earlier, later)))
        .map((earlier) => refreshAnnouncement(earlier, state))
        .filter((announcement) => announcement !== null);
      return { state, effects: [...carriedEffects, ...effects] };
    },
    { state: initialState, effects: [] },
  );
}
