import {
  containsPosition,
  getDistanceM,
  splitAtAntimeridian,
  toPosition,
} from '@fernmile/geometry';

import { isTownScale } from '../routeSearch';

// The search rules, applied to every route in turn. A route is `buildRoute` plus its table columns.

/** Liang-Barsky clipping. */
function crossesBox(from, to, [west, south, east, north]) {
  let [entry, exit] = [0, 1];
  for (const [axis, min, max] of [
    [0, west, east],
    [1, south, north],
  ]) {
    const fractions = [min, max].map((bound) => (bound - from[axis]) / (to[axis] - from[axis]));
    entry = Math.max(entry, Math.min(...fractions));
    exit = Math.min(exit, Math.max(...fractions));
  }
  return entry <= exit;
}

function isInView({ start, line }, bbox) {
  if (!isTownScale(bbox)) return containsPosition(bbox, toPosition(start));
  const segments = line.coordinates.flatMap((part) =>
    part.slice(1).map((to, index) => [part[index], to]),
  );
  return splitAtAntimeridian(bbox).some((box) =>
    segments.some(([from, to]) => crossesBox(from, to, box)),
  );
}

export function filterRoutes(routes, query, blockedMakerIds = []) {
  const { bbox, activity, minKm = 0, maxKm = Infinity, minScore = 0, tags = [], q } = query;
  return routes.filter(
    (route) =>
      route.visibility === 'public' &&
      !route.isUnpublished &&
      !blockedMakerIds.includes(route.ownerId) &&
      (!bbox || isInView(route, bbox)) &&
      (!activity || activity.includes(route.activity)) &&
      route.distanceM >= minKm * 1000 &&
      route.distanceM <= maxKm * 1000 &&
      (route.scoreCount >= 3 ? route.scoreSum / route.scoreCount : 0) >= minScore &&
      tags.every((tag) => route.tags.includes(tag)) &&
      (!query.verified || route.verified) &&
      (!query.loop || route.isLoop) &&
      (!q || `${route.title} ${route.description}`.includes(q)),
  );
}

/** Lower keys come first. */
export function getSortKey(route, { sort, lat, lon }) {
  if (sort === 'length') return route.distanceM;
  if (sort === 'length_desc') return -route.distanceM;
  if (sort === 'proximity') return Math.round(getDistanceM(toPosition(route.start), [lon, lat]));
  const weightedScore = route.scoreCount >= 3 ? (route.scoreSum + 9) / (route.scoreCount + 3) : 3;
  return -Math.round(weightedScore * 1000) - (route.verified ? 0.5 : 0);
}
