import type { Activity } from '@fernmile/contracts';

import { type Database, queryRows } from '../../database';
import { BindParameters } from '../../database/searchSql';
import { GRID_LEVEL, type GridPartition } from './grid';
import { buildMatchClauses, buildSearchSql, buildStartCondition } from './listingConditions';
import type { RouteSearch } from './routeSearch';

/** The routes that start in one cell. `x` and `y` are the mean of their starts, in grid units. */
export interface CellGroup {
  routeCount: number;
  x: number;
  y: number;
}

interface RouteStart {
  routeId: string;
  activity: Activity;
  x: number;
  y: number;
}

/** Selects one row per cell of `level`, with the columns that `sumCellRows` expects. */
function buildListingCellQuery(matchClauses: string, level: number, sign = '+'): string {
  const shift = GRID_LEVEL - level;
  return `SELECT x >> ${shift}, y >> ${shift}, ${sign}count(*), ${sign}sum(x), ${sign}sum(y)
    ${matchClauses} GROUP BY 1, 2`;
}

function sumCellRows(
  database: Database,
  cellQueries: string[],
  bind: BindParameters,
): Promise<CellGroup[]> {
  return queryRows<CellGroup>(
    database,
    `SELECT sum(route_count)::integer AS "routeCount",
       (sum(x_sum) / sum(route_count))::integer AS x, (sum(y_sum) / sum(route_count))::integer AS y
     FROM (${cellQueries.join(' UNION ALL ')}) cell (cell_x, cell_y, route_count, x_sum, y_sum)
     GROUP BY cell_x, cell_y HAVING sum(route_count) > 0
     ORDER BY 1 DESC, 2, 3`,
    bind.values,
  );
}

/** Reads every matching listing. */
export function groupListings(
  database: Database,
  search: RouteSearch,
  level: number,
): Promise<CellGroup[]> {
  const bind = new BindParameters();
  return sumCellRows(
    database,
    [buildListingCellQuery(buildMatchClauses(search, bind), level)],
    bind,
  );
}

/**
 * Gives the result of `groupListings` from the stored counts of the cells of `viewPartition`, none
 * of which may be larger than a cell of `level`. `search` may filter by activity and blocked makers only.
 */
export function groupStoredCounts(
  database: Database,
  { bbox, activity, blockedMakerIds }: RouteSearch,
  level: number,
  viewPartition: GridPartition,
): Promise<CellGroup[]> {
  const bind = new BindParameters();
  const activityMatches = buildMatchClauses({ activity, blockedMakerIds: [] }, bind);
  const isInRemainder = buildStartCondition(viewPartition.remainder, bind);
  const cellQueries = [
    // One index scan per column of cells. OFFSET 0 keeps the planner from joining in another way.
    `SELECT cell_x >> (level - ${level}), cell_y >> (level - ${level}), route_count, x_sum, y_sum
     FROM json_to_recordset(${bind.add(JSON.stringify(viewPartition.cellRanges))})
         AS range (level integer, "minX" integer, "minY" integer, "maxX" integer, "maxY" integer),
       LATERAL (
         SELECT cell_x, cell_y, route_count, x_sum, y_sum FROM route_cell_counts
         WHERE level = range.level AND cell_x = ANY (ARRAY(SELECT generate_series("minX", "maxX")))
           AND activity = ANY (${bind.add(activity ?? ['all'])}) AND cell_y BETWEEN "minY" AND "maxY"
         OFFSET 0
       ) stored`,
    buildListingCellQuery(`${activityMatches} AND ${isInRemainder}`, level),
  ];
  if (blockedMakerIds.length > 0) {
    const blockedSearch = { bbox, activity, makerIds: blockedMakerIds, blockedMakerIds: [] };
    cellQueries.push(buildListingCellQuery(buildMatchClauses(blockedSearch, bind), level, '-'));
  }
  return sumCellRows(database, cellQueries, bind);
}

/** The routes that match `search` and start exactly at one of `points`. */
export function findRouteStarts(
  database: Database,
  search: RouteSearch,
  points: { x: number; y: number }[],
): Promise<RouteStart[]> {
  const bind = new BindParameters();
  const xValues = bind.add(points.map(({ x }) => x));
  const yValues = bind.add(points.map(({ y }) => y));
  const { columnCondition, keywordCondition, lineCondition } = buildSearchSql(search, bind, 'row');
  return queryRows<RouteStart>(
    database,
    `SELECT route_id AS "routeId", activity, x, y
     FROM unnest(${xValues}::integer[], ${yValues}::integer[]) AS point (point_x, point_y),
       LATERAL (SELECT * FROM route_listings WHERE x = point_x AND y = point_y OFFSET 0) listing
     WHERE ${columnCondition} AND ${keywordCondition} AND ${lineCondition}`,
    bind.values,
  );
}
