import { OFF_ROUTE_DISTANCE_M } from '../deviation';
import type { GuidanceState } from '../guidanceState';
import type { RouteMatch } from '../matching/routeMatch';
import type { Announcement } from './announcement';

const MIN_ANNOUNCED_SHIFT_M = 100;

/** A turn straight onto another section raises no off-route alarm, and may be a mistake. */
function detectSectionChange(previous: RouteMatch, match: RouteMatch): Announcement | null {
  const hasChangedSection =
    previous.distantSections.length > 0 && match.leader.entryM !== previous.leader.entryM;
  if (!hasChangedSection || previous.hasLeftLine) return null;
  if (previous.isWrongWay) return { announcementType: 'on_route', reason: 'returned' };

  const shiftM = match.leader.entryM - previous.progressM;
  if (Math.abs(shiftM) < MIN_ANNOUNCED_SHIFT_M) return null;
  return shiftM > 0
    ? { announcementType: 'on_route', reason: 'skipped', distanceM: shiftM }
    : { announcementType: 'on_route', reason: 'repeating' };
}

/** The announcement for a change in the user's position relative to the line. */
export function detectAlert(
  previous: GuidanceState,
  state: GuidanceState,
  offsetM: number,
): Announcement | null {
  if (state.status !== previous.status) {
    return state.status === 'off_route'
      ? { announcementType: 'off_route', distanceM: offsetM }
      : { announcementType: 'on_route', reason: 'returned' };
  }
  if (!state.match || state.status === 'off_route') return null;
  if (!previous.match) {
    const wasApproaching = (previous.location?.nearestPass.offsetM ?? 0) > OFF_ROUTE_DISTANCE_M;
    return wasApproaching ? { announcementType: 'on_route', reason: 'joined' } : null;
  }
  if (state.match.isWrongWay && !previous.match.isWrongWay) {
    return { announcementType: 'wrong_way' };
  }
  return detectSectionChange(previous.match, state.match);
}
