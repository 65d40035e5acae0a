import type { Page, PageQuery, RouteSummary } from '@fernmile/contracts';

import { runTransaction } from '../../database';
import type { ServerContext } from '../../shared/context';
import { findNewestPage } from '../../shared/pagination';
import { getOwnRoute, type MemberViewer, serializeRouteSummary } from '../routes';

export async function listOwnRoutes(
  { database }: ServerContext,
  ownerId: string,
  query: PageQuery,
): Promise<Page<RouteSummary>> {
  const { items, nextCursor } = await findNewestPage(
    database.models.Route,
    { ownerId },
    'id',
    query,
  );
  return { items: items.map(serializeRouteSummary), nextCursor };
}

/** Cascades to the link, ratings and downloads. Other members' bookmarks remain, as tombstones. */
export async function deleteRoute(
  context: ServerContext,
  routeId: string,
  viewer: MemberViewer,
): Promise<void> {
  const { database } = context;
  await runTransaction(database, async (transaction) => {
    const route = await getOwnRoute(context, routeId, viewer, transaction);
    await database.models.Bookmark.destroy({
      where: { routeId, userId: route.ownerId },
      transaction,
    });
    await route.destroy({ transaction });
  });
}
