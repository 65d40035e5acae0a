import type { Download, DownloadEstimate } from '@fernmile/contracts';
import type { Transaction } from 'sequelize';

import type { DownloadRecord } from '../../database/models/download.model';
import type { RouteRecord } from '../../database/models/route.model';
import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import type { AuthenticatedUser } from '../accounts';
import {
  canViewRoute,
  getRouteDetail,
  getVisibleRoute,
  type MemberViewer,
  type RouteViewer,
} from '../routes';
import { findRouteMapCoverage } from '../tiles';
import { estimateArchiveSize } from './archiveContent';
import { serializeDownload } from './download.serializer';

export async function estimateDownloadSize(
  context: ServerContext,
  routeId: string,
  viewer: RouteViewer,
): Promise<DownloadEstimate> {
  const route = await getRouteDetail(context, routeId, viewer);
  const { mapCoverage } = await findRouteMapCoverage(context.database, routeId);
  const [bbox, corridor] = await Promise.all([
    estimateArchiveSize(context.database, route, 'bbox', mapCoverage),
    estimateArchiveSize(context.database, route, 'corridor', mapCoverage),
  ]);
  return { bbox, corridor, mapCoverage };
}

export async function getDownload(
  context: ServerContext,
  routeId: string,
  { user, shareToken }: MemberViewer,
): Promise<Download> {
  const download = await context.database.models.Download.findOne({
    where: { userId: user.id, routeId },
  });
  const viewer = { user, shareToken: shareToken ?? download?.shareToken };
  const route = await getVisibleRoute(context, routeId, viewer);
  if (!download) throw new ApiError('not_found', 'The caller has no download of this route');
  return serializeDownload(download.archive, route);
}

/** Oldest first. `route` is undefined when it is no longer visible to `user`. */
export async function findUserDownloads(
  { database: { models } }: ServerContext,
  user: AuthenticatedUser,
  transaction?: Transaction,
): Promise<{ download: DownloadRecord; route: RouteRecord | undefined }[]> {
  const downloads = await models.Download.findAll({
    where: { userId: user.id },
    order: ['createdAt'],
    transaction,
  });
  const routes = await models.Route.findAll({
    where: { id: downloads.map((download) => download.routeId) },
    transaction,
  });
  return downloads.map((download) => ({
    download,
    route: routes.find(
      (route) =>
        route.id === download.routeId && canViewRoute(route, user, download.shareToken !== null),
    ),
  }));
}

export async function listDownloads(
  context: ServerContext,
  user: AuthenticatedUser,
): Promise<Download[]> {
  const downloads = await findUserDownloads(context, user);
  return downloads.flatMap(({ download, route }) =>
    route ? [serializeDownload(download.archive, route)] : [],
  );
}

/** Needs no access to the route, so that a member can drop one that has become unavailable. */
export async function deleteDownload(
  { database }: ServerContext,
  routeId: string,
  user: AuthenticatedUser,
): Promise<void> {
  await database.models.Download.destroy({ where: { userId: user.id, routeId } });
}
