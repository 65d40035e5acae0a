import type { Bookmark, Page, PageQuery } from '@fernmile/contracts';

import { runTransaction } from '../../database';
import type { BookmarkRecord } from '../../database/models/bookmark.model';
import type { RouteRecord } from '../../database/models/route.model';
import type { ServerContext } from '../../shared/context';
import { findNewestPage } from '../../shared/pagination';
import type { AuthenticatedUser } from '../accounts';
import {
  canViewRoute,
  findActiveShareToken,
  getVisibleRoute,
  type MemberViewer,
  serializeRouteSummary,
} from '../routes';

/** Idempotent. An existing bookmark keeps its position, and takes the viewer's link if it is active. */
export async function addBookmark(
  context: ServerContext,
  routeId: string,
  viewer: MemberViewer,
): Promise<void> {
  const { database, clock } = context;
  await runTransaction(database, async (transaction) => {
    await getVisibleRoute(context, routeId, viewer, transaction);
    const shareToken = await findActiveShareToken(context, routeId, viewer, transaction);
    await database.models.Bookmark.bulkCreate(
      [{ routeId, userId: viewer.user.id, shareToken, createdAt: clock.getNow() }],
      shareToken
        ? { transaction, updateOnDuplicate: ['shareToken'] }
        : { transaction, ignoreDuplicates: true },
    );
  });
}

/** Needs no access to the route, so that an unavailable bookmark can be removed. */
export async function removeBookmark(
  { database }: ServerContext,
  routeId: string,
  userId: string,
): Promise<void> {
  await database.models.Bookmark.destroy({ where: { routeId, userId } });
}

function serializeBookmark(
  bookmark: BookmarkRecord,
  route: RouteRecord | undefined,
  user: AuthenticatedUser,
): Bookmark {
  const isAvailable =
    route !== undefined && canViewRoute(route, user, bookmark.shareToken !== null);
  return {
    routeId: bookmark.routeId,
    isAvailable,
    route: isAvailable ? serializeRouteSummary(route) : null,
    shareToken: isAvailable ? bookmark.shareToken : null,
    createdAt: bookmark.createdAt.toISOString(),
  };
}

export async function listBookmarks(
  { database }: ServerContext,
  user: AuthenticatedUser,
  query: PageQuery,
): Promise<Page<Bookmark>> {
  const { models } = database;
  const { items, nextCursor } = await findNewestPage(
    models.Bookmark,
    { userId: user.id },
    'routeId',
    query,
  );
  const routes = await models.Route.findAll({ where: { id: items.map(({ routeId }) => routeId) } });
  const routesById = new Map(routes.map((route) => [route.id, route]));
  return {
    items: items.map((bookmark) =>
      serializeBookmark(bookmark, routesById.get(bookmark.routeId), user),
    ),
    nextCursor,
  };
}
