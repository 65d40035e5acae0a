import { routeListQuerySchema } from '@fernmile/contracts';
import { intersectsBoundingBox } from '@fernmile/geometry';

import { listPublicRoutes, serializeRouteSummary } from '../routeAccess';
import { getPage } from '../router';
import { selectRows } from '../state';

/** Fields that are added to the fake's `state`. */
export function createDiscoveryState() {
  return {};
}

function containsText(text, searchText) {
  return text.toLowerCase().includes(searchText.toLowerCase());
}

function matchesFilter({ state, user, query }, route) {
  const { bbox, activity, minKm = 0, maxKm = Infinity, minScore = 0, tags = [], q, maker } = query;
  const relation = { userId: user?.id, makerId: route.ownerId };
  return (
    (!bbox || intersectsBoundingBox(bbox, route.bbox)) &&
    (!activity || activity.includes(route.activity)) &&
    route.distanceM >= minKm * 1000 &&
    route.distanceM <= maxKm * 1000 &&
    (route.scoreAvg ?? 0) >= minScore &&
    tags.every((tag) => route.tags.includes(tag)) &&
    (!query.verified || route.verified) &&
    (!query.loop || route.isLoop) &&
    (!q || containsText(`${route.title} ${route.makerName}`, q)) &&
    (!maker || route.ownerId === maker || containsText(route.makerName, maker)) &&
    (!query.following || selectRows(state.follows, relation).length > 0) &&
    selectRows(state.blocks, relation).length === 0
  );
}

function findRoutes(request) {
  return listPublicRoutes(request.state)
    .map((route) => serializeRouteSummary(request, route))
    .filter((route) => matchesFilter(request, route));
}

export const discoveryEndpoints = [
  {
    method: 'GET',
    path: '/routes',
    query: routeListQuerySchema,
    handleRequest: (request) => getPage(findRoutes(request), request.query),
  },
];
