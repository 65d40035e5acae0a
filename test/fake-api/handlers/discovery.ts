import {
  geocodeQuerySchema,
  routeClusterQuerySchema,
  routeFilterSchema,
  routeListQuerySchema,
} from '@fernmile/contracts';
import {
  containsPosition,
  expandBoundingBox,
  getBoundingBoxCenter,
  getDistanceM,
  getMercatorX,
  getMercatorY,
  simplifyLine,
  toPosition,
} from '@fernmile/geometry';

import { isTownScale } from '../../../apps/server/src/features/discovery/routeSearch';
import { tokenizeSearchText } from '../../../apps/server/src/shared/searchText';
import { listPublicRoutes, serializeRoute, serializeRouteSummary } from '../routeAccess';
import { ApiError, getPage } from '../router';
import { selectRows } from '../state';

const OUTLINE_TOLERANCE_M = 50;

function buildPlace(name, regionName, featureType, [lon, lat], radiusM) {
  return {
    name,
    regionName,
    featureType,
    lat,
    lon,
    bbox: expandBoundingBox([lon, lat, lon, lat], radiusM),
  };
}

/** Fields that are added to the fake's `state`. */
export function createDiscoveryState() {
  return {
    places: [
      buildPlace('Utrecht', 'Utrecht, Netherlands', 'city', [5.1222, 52.0908], 7000),
      buildPlace('Monaco', 'Monaco', 'town', [7.4246, 43.7384], 2000),
      buildPlace('Vaduz', 'Vaduz, Liechtenstein', 'town', [9.5215, 47.1415], 2200),
      buildPlace('Naafkopf', 'Triesenberg, Liechtenstein', 'peak', [9.6071, 47.0608], 300),
    ],
  };
}

/** Unlike the server, does not correct typos. */
function containsWords(text, searchText) {
  const words = tokenizeSearchText(text);
  const prefixes = tokenizeSearchText(searchText);
  return (
    prefixes.length > 0 && prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)))
  );
}

function isInView({ geometry }, bbox) {
  const points = isTownScale(bbox) ? geometry : geometry.slice(0, 1);
  return points.some((point) => containsPosition(bbox, point));
}

function matchesFilter({ state, user, query }, route) {
  const { bbox, activity, minKm = 0, maxKm = Infinity, minScore = 0, tags = [], q, maker } = query;
  const relation = { userId: user?.id, makerId: route.ownerId };
  return (
    (!bbox || isInView(route, bbox)) &&
    (!activity || activity.includes(route.activity)) &&
    route.distanceM >= minKm * 1000 &&
    route.distanceM <= maxKm * 1000 &&
    (route.scoreAvg ?? 0) >= minScore &&
    tags.every((tag) => route.tags.includes(tag)) &&
    (!query.verified || route.verified) &&
    (!query.loop || route.isLoop) &&
    (!q || containsWords(`${route.title} ${route.description}`, q)) &&
    (!maker || route.ownerId === maker || containsWords(route.makerName, maker)) &&
    (!query.following || selectRows(state.follows, relation).length > 0) &&
    selectRows(state.blocks, relation).length === 0
  );
}

function findRoutes(request) {
  if (request.query.following && !request.user) {
    throw new ApiError('unauthorized', 'Parameter "following" requires a bearer token');
  }
  return listPublicRoutes(request.state)
    .map((route) => serializeRoute(request, route))
    .filter((route) => matchesFilter(request, route));
}

/** Lower keys come first. */
function getSortKey(route, { sort = 'score', lat, lon, bbox }) {
  if (sort === 'score') return -(route.scoreAvg ?? 3);
  if (sort !== 'proximity') return sort === 'length' ? route.distanceM : -route.distanceM;
  return getDistanceM(
    toPosition(route.start),
    lat === undefined ? getBoundingBoxCenter(bbox) : [lon, lat],
  );
}

function listRoutes(request) {
  const { query } = request;
  const routes = findRoutes(request)
    .sort((first, second) => getSortKey(first, query) - getSortKey(second, query))
    .map((route) => ({
      ...serializeRouteSummary(request, route),
      outline: query.outline
        ? simplifyLine(route.geometry, OUTLINE_TOLERANCE_M).map(([lon, lat]) => [lon, lat])
        : undefined,
    }));
  return getPage(routes, query);
}

function buildCluster(routes) {
  const getMean = (axis) => routes.reduce((sum, { start }) => sum + start[axis], 0) / routes.length;
  const identity = routes.length === 1 && { routeId: routes[0].id, activity: routes[0].activity };
  return { lat: getMean('lat'), lon: getMean('lon'), routeCount: routes.length, ...identity };
}

function listClusters(request) {
  const cellsPerSide = 2 ** (Math.round(request.query.zoom ?? 0) + 2);
  const routesByCell = new Map();
  for (const route of findRoutes(request)) {
    const mercatorPoint = [getMercatorX(route.start.lon), getMercatorY(route.start.lat)];
    const cell = mercatorPoint.map((coordinate) => Math.floor(coordinate * cellsPerSide)).join();
    routesByCell.set(cell, [...(routesByCell.get(cell) ?? []), route]);
  }
  return { items: [...routesByCell.values()].map(buildCluster), nextCursor: null };
}

export const discoveryEndpoints = [
  { method: 'GET', path: '/routes', query: routeListQuerySchema, handleRequest: listRoutes },
  {
    method: 'GET',
    path: '/routes/count',
    query: routeFilterSchema,
    handleRequest: (request) => ({ routeCount: findRoutes(request).length }),
  },
  {
    method: 'GET',
    path: '/routes/clusters',
    query: routeClusterQuerySchema,
    handleRequest: listClusters,
  },
  {
    method: 'GET',
    path: '/geocode',
    ignoresToken: true,
    query: geocodeQuerySchema,
    handleRequest: ({ state, query }) => ({
      items: state.places.filter(({ name }) => containsWords(name, query.q ?? '')),
      nextCursor: null,
    }),
  },
];
