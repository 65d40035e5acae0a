import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { type CoverageMode, type Download, MAX_DOWNLOAD_COUNT } from '@fernmile/contracts';
import type { Transaction } from 'sequelize';

import { runTransaction } from '../../database';
import type { RouteArchiveRecord } from '../../database/models/download.model';
import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import { type AuthenticatedUser, consumeRateLimit } from '../accounts';
import { canViewRoute, getRouteDetail, getVisibleRoute, type MemberViewer } from '../routes';
import { findRouteMapCoverage } from '../tiles';
import { assertWithinSizeLimit, estimateArchiveSize } from './archiveContent';
import { ARCHIVE_FILE_NAME, getArchiveDirectory } from './archiveFiles';
import { serializeDownload } from './download.serializer';
import { findUserDownloads } from './download.service';

const REQUEST_RATE_LIMIT = { name: 'downloads', maxCount: 120, windowS: 60 };

type ArchiveDescription = Pick<
  RouteArchiveRecord,
  'routeId' | 'contentKey' | 'routeVersion' | 'coverageMode' | 'bytes' | 'tileCount'
>;

async function describeArchive(
  context: ServerContext,
  routeId: string,
  viewer: MemberViewer,
  coverageMode: CoverageMode,
): Promise<ArchiveDescription> {
  const route = await getRouteDetail(context, routeId, viewer);
  const { mapCoverage, regionIds } = await findRouteMapCoverage(context.database, routeId);
  // A rating is not worth a new archive.
  const { scoreAvg, scoreCount, viewerStars, ...content } = route;
  const contentHash = createHash('sha256').update(
    JSON.stringify([content, coverageMode, regionIds]),
  );
  return {
    routeId,
    contentKey: contentHash.digest('hex'),
    routeVersion: new Date(route.updatedAt),
    coverageMode,
    ...(await estimateArchiveSize(context.database, route, coverageMode, mapCoverage)),
  };
}

function isArchiveUsable({ config }: ServerContext, { id, state }: RouteArchiveRecord): boolean {
  if (state !== 'ready') return state === 'queued' || state === 'packaging';
  return existsSync(path.join(getArchiveDirectory(config, id), ARCHIVE_FILE_NAME));
}

/** Reuses the archive with this content, or queues it. The caller holds the route's lock. */
async function findOrQueueArchive(
  context: ServerContext,
  description: ArchiveDescription,
  transaction: Transaction,
): Promise<RouteArchiveRecord> {
  const { RouteArchive } = context.database.models;
  const { routeId, contentKey } = description;
  const now = context.clock.getNow();
  const archive = await RouteArchive.findOne({
    where: { routeId, contentKey },
    transaction,
    lock: true,
  });
  if (archive && isArchiveUsable(context, archive)) {
    return archive.update({ requestedAt: now }, { transaction });
  }
  const queuedColumns = {
    ...description,
    state: 'queued' as const,
    progressPercent: 0,
    failureCode: null,
    attemptCount: 0,
    heartbeatAt: now,
    requestedAt: now,
  };
  return archive
    ? archive.update(queuedColumns, { transaction })
    : RouteArchive.create(queuedColumns, { transaction });
}

/** Locks the user's row, so that concurrent requests cannot exceed the limit together. */
async function enforceDownloadLimit(
  context: ServerContext,
  routeId: string,
  user: AuthenticatedUser,
  transaction: Transaction,
): Promise<void> {
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  const account = await context.database.models.User.findByPk(user.id, { transaction, lock });
  if (!account) throw new ApiError('unauthorized', 'The account was deleted');

  let otherDownloadCount = 0;
  for (const { download, route } of await findUserDownloads(context, user, transaction)) {
    if (!route) await download.destroy({ transaction });
    else if (route.id !== routeId) otherDownloadCount++;
  }
  if (otherDownloadCount >= MAX_DOWNLOAD_COUNT) {
    throw new ApiError(
      'download_limit_reached',
      `The account has ${MAX_DOWNLOAD_COUNT} downloads, which is the limit. Delete one first.`,
    );
  }
}

/** Creates the download, or points it at the route's current version. A repeat changes nothing. */
export async function requestDownload(
  context: ServerContext,
  routeId: string,
  viewer: MemberViewer,
  coverageMode: CoverageMode,
): Promise<Download> {
  const { database, clock } = context;
  await consumeRateLimit(context, REQUEST_RATE_LIMIT, viewer.user.id);
  const description = await describeArchive(context, routeId, viewer, coverageMode);
  assertWithinSizeLimit(description.bytes, coverageMode);

  return runTransaction(database, async (transaction) => {
    const route = await getVisibleRoute(context, routeId, viewer, transaction);
    await enforceDownloadLimit(context, routeId, viewer.user, transaction);
    const archive = await findOrQueueArchive(context, description, transaction);
    const needsLink = !canViewRoute(route, viewer.user, false);
    await database.models.Download.upsert(
      {
        userId: viewer.user.id,
        routeId,
        archiveId: archive.id,
        shareToken: needsLink ? viewer.shareToken : null,
        createdAt: clock.getNow(),
      },
      { transaction },
    );
    return serializeDownload(archive, route);
  });
}
