import type { CreateRouteRequest, Route, RouteFields } from '@fernmile/contracts';

import { runTransaction } from '../../database';
import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import type { AuthenticatedUser } from '../accounts';
import type { RoutingService } from '../planning';
import { getRouteDetail, getRouteLineColumns, type MemberViewer } from '../routes';
import { getNewLineSource } from './lineSource';
import { deriveRouteLine, type RouteLine } from './routeLine.service';

interface NewRoute {
  fields: RouteFields & Pick<Route, 'activity' | 'preference'>;
  line: Omit<RouteLine, 'suggestedTags'>;
}

interface RouteCreation {
  route: Route;
  /** `false` when an earlier request with the same id created the route. */
  isCreated: boolean;
}

function createIdConflictError(routeId: string): ApiError {
  return new ApiError('conflict', `Route id ${routeId} is in use. Generate a new id.`);
}

/** Returns `false` when a concurrent request of the same owner inserted the route first. */
function insertRoute(
  { database, clock }: ServerContext,
  id: string,
  ownerId: string,
  { fields, line }: NewRoute,
): Promise<boolean> {
  const { models } = database;
  const now = clock.getNow();
  const columns = { ...fields, ...getRouteLineColumns(line), source: line.source };
  return runTransaction(database, async (transaction) => {
    const [route, isCreated] = await models.Route.findCreateFind({
      where: { id },
      defaults: { ...columns, id, ownerId, createdAt: now, updatedAt: now },
      returning: false,
      transaction,
    });
    if (route.ownerId !== ownerId) throw createIdConflictError(id);
    if (!isCreated) return false;

    // The bookmarks of a deleted route must never show another route.
    const tombstone = await models.Bookmark.findOne({ where: { routeId: id }, transaction });
    if (tombstone) throw createIdConflictError(id);
    await models.RouteContent.create({ ...line, routeId: id }, { returning: false, transaction });
    return true;
  });
}

/** A retry returns the stored route, without calling `buildRoute`. */
async function createRouteOnce(
  context: ServerContext,
  id: string,
  user: AuthenticatedUser,
  buildRoute: () => Promise<NewRoute>,
): Promise<RouteCreation> {
  const storedRoute = await context.database.models.Route.findByPk(id);
  if (storedRoute && storedRoute.ownerId !== user.id) throw createIdConflictError(id);
  const isCreated = !storedRoute && (await insertRoute(context, id, user.id, await buildRoute()));
  return { route: await getRouteDetail(context, id, { user }), isCreated };
}

export function createRoute(
  context: ServerContext,
  routingService: RoutingService,
  user: AuthenticatedUser,
  request: CreateRouteRequest,
): Promise<RouteCreation> {
  const {
    title,
    description = '',
    activity,
    preference = 'scenic',
    visibility = 'private',
  } = request;
  return createRouteOnce(context, request.id, user, async () => {
    const lineSource = getNewLineSource(request);
    const line = await deriveRouteLine(context, routingService, lineSource, {
      activity,
      preference,
    });
    const tags = request.tags ?? line.suggestedTags;
    return { fields: { title, description, activity, preference, visibility, tags }, line };
  });
}

/** Stores a private copy. A link holder may not copy, because the copy would outlive the link. */
export function copyRoute(
  context: ServerContext,
  originalId: string,
  viewer: MemberViewer,
  copyId: string,
): Promise<RouteCreation> {
  return createRouteOnce(context, copyId, viewer.user, async () => {
    const original = await getRouteDetail(context, originalId, viewer);
    if (original.visibility !== 'public' && original.ownerId !== viewer.user.id) {
      throw new ApiError(
        'forbidden',
        "Only a public route or the caller's own route can be copied",
      );
    }
    const { title, description, activity, preference, tags } = original;
    return {
      fields: { title, description, activity, preference, tags, visibility: 'private' },
      line: { ...original, source: original.source === 'planned' ? 'planned' : 'imported' },
    };
  });
}
