import { routeSummarySchema } from '@fernmile/contracts';

import { canViewRoute } from '../../apps/server/src/features/routes/route.policy';
import { ApiError } from './router';
import { selectRows } from './state';

export function findVisibleRoute({ state, user }, routeId, shareToken) {
  const route = state.routes.get(routeId);
  const holdsActiveLink = Boolean(shareToken) && state.shareTokens.get(routeId) === shareToken;
  return route && canViewRoute(route, user, holdsActiveLink) ? route : null;
}

/** The route that the path's `:id` or `:routeId` names, or `not_found`. */
export function getVisibleRoute(request) {
  const { params, query } = request;
  const route = findVisibleRoute(request, params.id ?? params.routeId, query.shareToken);
  if (!route) throw new ApiError('not_found', 'The route does not exist or is not visible');
  return route;
}

export function getOwnRoute(request) {
  const route = getVisibleRoute(request);
  if (route.ownerId !== request.user.id) throw new ApiError('forbidden', 'Expected the owner');
  return route;
}

export function listPublicRoutes(state) {
  return [...state.routes.values()].filter((route) => canViewRoute(route, null, false));
}

export function serializeRoute({ state, user }, route) {
  const [rating] = selectRows(state.ratings, { routeId: route.id, userId: user?.id });
  return {
    ...route,
    makerName: state.users.get(route.ownerId)?.displayName ?? route.makerName,
    viewerStars: rating?.stars ?? null,
  };
}

export function serializeRouteSummary(request, route) {
  return routeSummarySchema.parse(serializeRoute(request, route));
}
