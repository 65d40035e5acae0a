import type { Route, ShareLink } from '@fernmile/contracts';
import type { Transaction } from 'sequelize';

import { runTransaction } from '../../database';
import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import { hashToken } from '../../shared/hashes';
import type { AuthenticatedUser } from '../accounts';
import {
  createRouteNotFoundError,
  getOwnRoute,
  getRouteDetail,
  type MemberViewer,
} from '../routes';

function serializeShareLink({ config }: ServerContext, token: string): ShareLink {
  return { token, url: `${config.publicUrl}/s/${token}` };
}

export async function findShareLink(
  context: ServerContext,
  routeId: string,
  viewer: MemberViewer,
): Promise<ShareLink | null> {
  await getOwnRoute(context, routeId, viewer);
  const link = await context.database.models.ShareLink.findOne({ where: { routeId } });
  return link && serializeShareLink(context, link.token);
}

async function reserveToken(
  { database }: ServerContext,
  token: string,
  transaction: Transaction,
): Promise<void> {
  const [, isCreated] = await database.models.UsedShareToken.findCreateFind({
    where: { tokenHash: hashToken(token) },
    transaction,
  });
  if (!isCreated)
    throw new ApiError('conflict', 'The token was registered before. Generate a new token.');
}

/** Returns the route's active link if it has one, and otherwise registers `token`. */
export function createShareLink(
  context: ServerContext,
  routeId: string,
  viewer: MemberViewer,
  token: string,
): Promise<ShareLink> {
  const { database, clock } = context;
  return runTransaction(database, async (transaction) => {
    const route = await getOwnRoute(context, routeId, viewer, transaction);
    const activeLink = await database.models.ShareLink.findOne({ where: { routeId }, transaction });
    if (activeLink) return serializeShareLink(context, activeLink.token);

    await reserveToken(context, token, transaction);
    await database.models.ShareLink.create(
      { token, routeId, createdAt: clock.getNow() },
      { transaction },
    );
    if (route.visibility === 'private')
      await route.update({ visibility: 'shared' }, { transaction });
    return serializeShareLink(context, token);
  });
}

/** A shared route becomes private; a public route stays public. */
export async function revokeShareLink(
  context: ServerContext,
  routeId: string,
  viewer: MemberViewer,
): Promise<void> {
  const { database } = context;
  await runTransaction(database, async (transaction) => {
    const route = await getOwnRoute(context, routeId, viewer, transaction);
    await database.models.ShareLink.destroy({ where: { routeId }, transaction });
    if (route.visibility === 'shared')
      await route.update({ visibility: 'private' }, { transaction });
  });
}

export async function getSharedRoute(
  context: ServerContext,
  shareToken: string,
  user: AuthenticatedUser | null,
): Promise<Route> {
  const link = await context.database.models.ShareLink.findByPk(shareToken);
  if (!link) throw createRouteNotFoundError();
  return getRouteDetail(context, link.routeId, { user, shareToken });
}
