import type { RouteRecord } from '../../database/models/route.model';
import type { AuthenticatedUser } from '../accounts';

export type RouteAccessColumns = Pick<RouteRecord, 'ownerId' | 'visibility' | 'isUnpublished'>;

/** SQL condition on `routes` that equals `canViewRoute(route, null, false)`. */
export const PUBLIC_ROUTE_SQL = `(visibility = 'public' AND NOT is_unpublished)`;

/** The one visibility policy. A moderator's only extra right is to see what was unpublished. */
export function canViewRoute(
  route: RouteAccessColumns,
  user: AuthenticatedUser | null,
  holdsActiveLink: boolean,
): boolean {
  if (route.ownerId === user?.id) return true;
  if (route.isUnpublished && !user?.isModerator) return false;
  return route.visibility === 'public' || (route.visibility === 'shared' && holdsActiveLink);
}
