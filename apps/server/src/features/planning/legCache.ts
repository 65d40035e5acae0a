import type { PlanRequest } from '@fernmile/contracts';
import {
  createRouter,
  type EdgePath,
  findLegs,
  type MetricsByPreference,
  type Router,
} from '@fernmile/routing-engine';
import { LRUCache } from 'lru-cache';

import type { RegionGraph } from './graphStore';

/** One per thread. A key names an import, so the legs of a replaced region are never read again. */
const legCache = new LRUCache<string, EdgePath>({
  max: 10_000,
  maxSize: 2_000_000,
  sizeCalculation: (leg) => leg.directedEdges.length,
});

export function addLegCache(router: Router, routerKey: string): Router {
  return {
    ...router,
    findLeg(from, to, arrivalEdge) {
      const key = [routerKey, arrivalEdge, from.edge, from.offsetM, to.edge, to.offsetM].join();
      const leg = legCache.get(key) ?? router.findLeg(from, to, arrivalEdge);
      if (leg) legCache.set(key, leg);
      return leg;
    },
  };
}

/** Moving one waypoint changes only the legs beside it, so the others come from the cache. */
export function findCachedLegs(
  { file, network }: RegionGraph,
  { activity, preference, waypoints }: PlanRequest,
  metrics: MetricsByPreference,
): EdgePath[] {
  const router = createRouter(network, activity, preference, metrics);
  return findLegs(addLegCache(router, [file.importId, activity, preference].join()), waypoints);
}
