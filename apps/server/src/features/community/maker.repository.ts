import type { Maker } from '@fernmile/contracts';

import { type Database, queryRows } from '../../database';
import { PUBLIC_ROUTE_SQL } from '../routes';

/** The profiles of `makerIds`, in that order, as the user `viewerId` sees them. */
export function findMakers(
  database: Database,
  makerIds: string[],
  viewerId: string | null,
): Promise<Maker[]> {
  return queryRows<Maker>(
    database,
    `SELECT users.id, display_name AS "displayName",
       (SELECT count(*)::int FROM routes WHERE owner_id = users.id AND ${PUBLIC_ROUTE_SQL})
         AS "routeCount",
       (SELECT count(*)::int FROM follows WHERE maker_id = users.id) AS "followerCount",
       EXISTS (SELECT FROM follows WHERE user_id = $viewerId AND maker_id = users.id)
         AS "isFollowed",
       EXISTS (SELECT FROM blocks WHERE user_id = $viewerId AND maker_id = users.id) AS "isBlocked"
     FROM unnest($makerIds::uuid[]) WITH ORDINALITY AS requested (id, position)
     JOIN users USING (id)
     ORDER BY position`,
    { makerIds, viewerId },
  );
}
