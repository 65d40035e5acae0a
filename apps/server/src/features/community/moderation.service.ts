import type { ModerationRequest, ReportReason, ReportRequest, Route } from '@fernmile/contracts';

import { type Database, runTransaction } from '../../database';
import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import {
  findActiveShareToken,
  getRouteDetail,
  getVisibleRoute,
  type MemberViewer,
} from '../routes';

interface OpenReport {
  reportedAt: Date;
  reason: ReportReason;
  comment: string;
  routeId: string;
  routeTitle: string;
  makerName: string;
  isUnpublished: boolean;
  /** The link with which a moderator can open a shared route. */
  shareToken: string | null;
}

/** Replaces the viewer's earlier report of the same route. */
export async function reportRoute(
  context: ServerContext,
  routeId: string,
  viewer: MemberViewer,
  { reason, comment = '' }: ReportRequest,
): Promise<void> {
  const { database, clock } = context;
  await runTransaction(database, async (transaction) => {
    await getVisibleRoute(context, routeId, viewer, transaction);
    const shareToken = await findActiveShareToken(context, routeId, viewer, transaction);
    await database.models.Report.upsert(
      { routeId, userId: viewer.user.id, reason, comment, shareToken, createdAt: clock.getNow() },
      { transaction },
    );
  });
}

/** `isUnpublished: false` approves the route, which dismisses its reports. */
export async function moderateRoute(
  context: ServerContext,
  routeId: string,
  viewer: MemberViewer,
  changes: ModerationRequest,
): Promise<Route> {
  const { database } = context;
  await runTransaction(database, async (transaction) => {
    const route = await getVisibleRoute(context, routeId, viewer, transaction);
    if (!viewer.user.isModerator)
      throw new ApiError('forbidden', 'Only a moderator may call this endpoint');
    await route.update(changes, { transaction });
    if (changes.isUnpublished === false) {
      await database.models.Report.destroy({ where: { routeId }, transaction });
    }
  });
  return getRouteDetail(context, routeId, viewer);
}

/** Oldest first. */
export async function listReports(database: Database): Promise<OpenReport[]> {
  const reports = await database.models.Report.findAll({ include: 'route', order: ['createdAt'] });
  return reports.map(({ createdAt, reason, comment, shareToken, route }) => ({
    reportedAt: createdAt,
    reason,
    comment,
    routeId: route.id,
    routeTitle: route.title,
    makerName: route.owner.displayName,
    isUnpublished: route.isUnpublished,
    shareToken,
  }));
}
