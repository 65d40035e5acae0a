import type { Route, UpdateRouteRequest } from '@fernmile/contracts';

import { runTransaction } from '../../database';
import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import type { RoutingService } from '../planning';
import {
  assertRouteOwner,
  getOwnRoute,
  getRouteDetail,
  getRouteLineColumns,
  type MemberViewer,
} from '../routes';
import { arePositionsEqual, getChangedLineSource } from './lineSource';
import { deriveRouteLine } from './routeLine.service';

/** `updatedAt` is the route's version, so it increases even when the servers' clocks differ. */
function getNextVersion({ clock }: ServerContext, updatedAt: Date): Date {
  return new Date(Math.max(clock.getNow().getTime(), updatedAt.getTime() + 1));
}

/** An omitted field keeps its stored value. */
export async function updateRoute(
  context: ServerContext,
  routingService: RoutingService,
  routeId: string,
  viewer: MemberViewer,
  request: UpdateRouteRequest,
): Promise<Route> {
  const {
    id = routeId,
    visibility,
    activity,
    preference,
    waypoints,
    geometry,
    ...textAndTags
  } = request;
  const stored = await getRouteDetail(context, routeId, viewer);
  assertRouteOwner(stored, viewer);
  if (id !== routeId) {
    throw new ApiError(
      'invalid_request',
      `Invalid body field "id": Expected ${routeId}, as in the path`,
    );
  }

  const profile = {
    activity: activity ?? stored.activity,
    preference: preference ?? stored.preference,
  };
  const lineSource = getChangedLineSource(stored, request);
  const line = lineSource && (await deriveRouteLine(context, routingService, lineSource, profile));

  const { RouteContent, ShareLink } = context.database.models;
  await runTransaction(context.database, async (transaction) => {
    const route = await getOwnRoute(context, routeId, viewer, transaction);
    route.set(textAndTags);
    // The activity is written only with its line, so that concurrent updates cannot separate them.
    if (line) {
      const isSameCourse =
        profile.activity === route.activity && arePositionsEqual(line.geometry, stored.geometry);
      route.set({ ...profile, ...getRouteLineColumns(line), source: line.source });
      route.verified &&= isSameCourse;
      await RouteContent.update(line, { where: { routeId }, transaction });
    } else if (route.source !== 'planned') {
      route.preference = profile.preference;
    }
    if (route.changed()) route.updatedAt = getNextVersion(context, route.updatedAt);

    // Set after the version, because visibility is not part of what a download holds.
    if (visibility) route.visibility = visibility;
    await route.save({ transaction });
    if (visibility === 'private') await ShareLink.destroy({ where: { routeId }, transaction });
  });
  return getRouteDetail(context, routeId, viewer);
}
