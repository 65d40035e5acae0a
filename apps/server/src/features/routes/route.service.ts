import type { Route } from '@fernmile/contracts';
import type { Transaction } from 'sequelize';

import type { RouteRecord } from '../../database/models/route.model';
import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import { canViewRoute, type RouteAccessColumns } from './route.policy';
import { findRoute, findRouteDetail } from './route.repository';
import { serializeRoute } from './route.serializer';
import type { MemberViewer, RouteViewer } from './routeViewer';

/** A hidden route, a missing route and a revoked link all get this same reply. */
export function createRouteNotFoundError(): ApiError {
  return new ApiError('not_found', 'The route does not exist or is not visible to the caller');
}

/** The viewer's share token if it is the route's active link, otherwise `null`. */
export async function findActiveShareToken(
  { database }: ServerContext,
  routeId: string,
  { shareToken }: RouteViewer,
  transaction?: Transaction,
): Promise<string | null> {
  if (!shareToken) return null;
  const link = await database.models.ShareLink.findByPk(shareToken, { transaction });
  return link?.routeId === routeId ? shareToken : null;
}

async function authorizeViewer<Row extends RouteAccessColumns & { id: string }>(
  context: ServerContext,
  route: Row | null,
  viewer: RouteViewer,
  transaction?: Transaction,
): Promise<Row> {
  if (!route) throw createRouteNotFoundError();
  const activeToken = await findActiveShareToken(context, route.id, viewer, transaction);
  if (!canViewRoute(route, viewer.user, activeToken !== null)) throw createRouteNotFoundError();
  return route;
}

/** The route without its content, or `not_found`. With a `transaction`, its row is locked. */
export async function getVisibleRoute(
  context: ServerContext,
  routeId: string,
  viewer: RouteViewer,
  transaction?: Transaction,
): Promise<RouteRecord> {
  const route = await findRoute(context.database, routeId, transaction);
  return authorizeViewer(context, route, viewer, transaction);
}

export function assertRouteOwner(route: { ownerId: string }, viewer: MemberViewer): void {
  if (route.ownerId !== viewer.user.id) {
    throw new ApiError('forbidden', 'Only the owner of the route may call this endpoint');
  }
}

/** Like `getVisibleRoute`, and throws `forbidden` unless the viewer owns the route. */
export async function getOwnRoute(
  context: ServerContext,
  routeId: string,
  viewer: MemberViewer,
  transaction?: Transaction,
): Promise<RouteRecord> {
  const route = await getVisibleRoute(context, routeId, viewer, transaction);
  assertRouteOwner(route, viewer);
  return route;
}

/** The complete route as the API returns it to `viewer`, or `not_found`. */
export async function getRouteDetail(
  context: ServerContext,
  routeId: string,
  viewer: RouteViewer,
): Promise<Route> {
  const route = await findRouteDetail(context.database, routeId, viewer.user?.id ?? null);
  return serializeRoute(await authorizeViewer(context, route, viewer));
}

/** Applies no visibility policy: the endpoint that serves the archive does. */
export async function findRouteForArchive(
  { database }: Pick<ServerContext, 'database'>,
  routeId: string,
): Promise<Route | null> {
  const route = await findRouteDetail(database, routeId, null);
  return route && serializeRoute(route);
}
