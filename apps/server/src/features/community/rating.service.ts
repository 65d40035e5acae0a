import type { Score } from '@fernmile/contracts';

import { runTransaction } from '../../database';
import type { ServerContext } from '../../shared/context';
import { getVisibleRoute, type MemberViewer, serializeScore } from '../routes';

/** Sets or replaces the viewer's rating, and returns the route's new score. */
export function rateRoute(
  context: ServerContext,
  routeId: string,
  viewer: MemberViewer,
  stars: number,
): Promise<Score> {
  const { database } = context;
  return runTransaction(database, async (transaction) => {
    const route = await getVisibleRoute(context, routeId, viewer, transaction);
    await database.models.Rating.upsert(
      { routeId, userId: viewer.user.id, stars },
      { transaction },
    );
    return serializeScore(await route.reload({ transaction }));
  });
}
