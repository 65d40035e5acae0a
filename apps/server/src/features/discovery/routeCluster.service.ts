import type { RouteCluster, RouteClusterQuery, RouteFilter } from '@fernmile/contracts';
import { type BoundingBox, containsPosition, toPosition } from '@fernmile/geometry';

import type { Database } from '../../database';
import type { ServerContext } from '../../shared/context';
import type { AuthenticatedUser } from '../accounts';
import { getLatLonFromGrid, getLevelForCellCount, partitionBoundingBox } from './grid';
import {
  type CellGroup,
  findRouteStarts,
  groupListings,
  groupStoredCounts,
} from './routeCluster.repository';
import { isTownScale, type RouteSearch } from './routeSearch';
import { resolveRouteSearch } from './routeSearch.service';

const WORLD: BoundingBox = [-180, -90, 180, 90];

/** The levels that `route_cell_counts` holds. */
const MIN_STORED_LEVEL = 2;
const MAX_STORED_LEVEL = 13;
/** Beyond this many cells along a side of the view, reading the listings of the edge is cheaper. */
const MAX_EDGE_CELL_COUNT = 1024;

/** A cell of level `zoom + 2` is 64 px wide. */
const CLUSTER_LEVEL_OFFSET = 2;
const DEFAULT_CLUSTERS_PER_SIDE = 16;
/** Bounds the reply when `zoom` is far too high for `bbox`. */
const MAX_CLUSTERS_PER_SIDE = 64;

function canUseStoredCounts(search: RouteSearch): boolean {
  const { bbox, minKm, maxKm, minScore, tags, verified, loop, keywords, makerIds } = search;
  const hasOtherFilter = [minKm, minScore, tags, verified, loop, keywords, makerIds].some(Boolean);
  return !hasOtherFilter && maxKm === undefined && !isTownScale(bbox ?? WORLD);
}

/** Groups the matching routes by the cell of `level` in which they start. */
function groupRoutes(database: Database, search: RouteSearch, level: number): Promise<CellGroup[]> {
  if (!canUseStoredCounts(search)) return groupListings(database, search, level);
  const bbox = search.bbox ?? WORLD;
  const viewPartition = partitionBoundingBox(
    bbox,
    Math.max(level, MIN_STORED_LEVEL),
    Math.min(getLevelForCellCount(bbox, MAX_EDGE_CELL_COUNT), MAX_STORED_LEVEL),
  );
  return groupStoredCounts(database, search, level, viewPartition);
}

function getClusterLevel({ bbox = WORLD, zoom }: RouteClusterQuery): number {
  if (zoom === undefined) return getLevelForCellCount(bbox, DEFAULT_CLUSTERS_PER_SIDE);
  const maxLevel = getLevelForCellCount(bbox, MAX_CLUSTERS_PER_SIDE);
  return Math.min(Math.round(zoom) + CLUSTER_LEVEL_OFFSET, maxLevel);
}

export async function countRoutes(
  context: ServerContext,
  filter: RouteFilter,
  user: AuthenticatedUser | null,
): Promise<number> {
  const search = await resolveRouteSearch(context, filter, user);
  const worldGroups = await groupRoutes(context.database, search, 0);
  return worldGroups.at(0)?.routeCount ?? 0;
}

export async function listClusters(
  context: ServerContext,
  query: RouteClusterQuery,
  user: AuthenticatedUser | null,
): Promise<RouteCluster[]> {
  const { database } = context;
  const search = await resolveRouteSearch(context, query, user);
  const groups = await groupRoutes(database, search, getClusterLevel(query));

  // A start outside the view is not drawn, and identifying its route would read the line again.
  const singleGroups = groups.filter(
    ({ routeCount, x, y }) =>
      routeCount === 1 &&
      containsPosition(query.bbox ?? WORLD, toPosition(getLatLonFromGrid(x, y))),
  );
  const starts =
    singleGroups.length > 0 ? await findRouteStarts(database, search, singleGroups) : [];
  const startsByPoint = new Map(starts.map((start) => [`${start.x},${start.y}`, start]));
  return groups.map(({ routeCount, x, y }) => {
    const start = startsByPoint.get(`${x},${y}`);
    return {
      ...getLatLonFromGrid(x, y),
      routeCount,
      routeId: start?.routeId,
      activity: start?.activity,
    };
  });
}
