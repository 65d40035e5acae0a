import type { RouteSort } from '@fernmile/contracts';
import type { LatLon } from '@fernmile/geometry';

import { type Database, queryPreparedRows, queryRows } from '../../database';
import { BindParameters } from '../../database/searchSql';
import { PUBLIC_ROUTE_SQL, ROUTE_SUMMARY_COLUMNS_SQL, type RouteSummaryRow } from '../routes';
import { buildSearchSql } from './listingConditions';
import type { KeywordMatch, RouteSearch } from './routeSearch';

/** An outline deviates from the line by at most this share of the route's diagonal. */
const OUTLINE_TOLERANCE_SHARE = 0.01;

export type ListOrder =
  { sort: Exclude<RouteSort, 'proximity'> } | { sort: 'proximity'; origin: LatLon };

/** A route's position in a `ListOrder`. */
export interface ListEntry {
  routeId: string;
  sortKey: number;
}

export interface ListRequest {
  search: RouteSearch;
  order: ListOrder;
  /** The last entry of the previous page. */
  after: ListEntry | undefined;
  limit: number;
}

interface OrderSql {
  sortKey: string;
  /** Refers to `sortKey` by the alias `sort_key`. */
  orderBy: string;
  isAfterCursor: string;
}

function buildSortKey(order: ListOrder, bind: BindParameters): string {
  if (order.sort !== 'proximity') return order.sort === 'score' ? 'rank' : 'distance_m';
  const origin = `ST_Point(${bind.add(order.origin.lon)}, ${bind.add(order.origin.lat)})`;
  return `ST_Point(start_lon, start_lat)::geography <-> ${origin}::geography`;
}

function buildOrderSql({ order, after }: ListRequest, bind: BindParameters): OrderSql {
  const sortKey = buildSortKey(order, bind);
  const sortKeyType = order.sort === 'proximity' ? 'float8' : 'bigint';
  const isDescending = order.sort === 'score' || order.sort === 'length_desc';
  const cursor =
    after && `${bind.add(after.sortKey)}::${sortKeyType}, ${bind.add(after.routeId)}::uuid`;
  return {
    sortKey,
    orderBy: isDescending ? 'sort_key DESC, route_id DESC' : 'sort_key, route_id',
    isAfterCursor: cursor
      ? `(${sortKey}, route_id) ${isDescending ? '<' : '>'} (${cursor})`
      : 'true',
  };
}

/** Whether more than `listingCount` listings pass the filters on their own columns. */
export async function hasMoreListingsThan(
  database: Database,
  search: RouteSearch,
  listingCount: number,
): Promise<boolean> {
  const bind = new BindParameters();
  const { table, columnCondition } = buildSearchSql(search, bind);
  // The order selects a scan of the view index, which can stop early.
  const rows = await queryRows(
    database,
    `SELECT true FROM ${table} listing WHERE ${columnCondition}
     ORDER BY activity, x OFFSET ${bind.add(listingCount)} LIMIT 1`,
    bind.values,
  );
  return rows.length > 0;
}

/** Selects all matches and sorts them, which is fast when they are few. */
export function findEntriesBySorting(
  database: Database,
  request: ListRequest,
): Promise<ListEntry[]> {
  const bind = new BindParameters();
  const { sortKey, orderBy, isAfterCursor } = buildOrderSql(request, bind);
  const { table, columnCondition, keywordCondition, lineCondition } = buildSearchSql(
    request.search,
    bind,
  );
  // The line condition is outside the sort, so that it runs only until the page is full.
  return queryRows<ListEntry>(
    database,
    `SELECT route_id AS "routeId", sort_key AS "sortKey" FROM (
       SELECT route_id, x, y, ${sortKey} AS sort_key FROM ${table} listing
       WHERE ${isAfterCursor} AND ${columnCondition} AND ${keywordCondition}
       ORDER BY ${orderBy} OFFSET 0
     ) listing
     WHERE ${lineCondition} ORDER BY ${orderBy} LIMIT ${bind.add(request.limit)}`,
    bind.values,
  );
}

/**
 * Finds keywords in score order, reading listings only until the page is full. For words that are
 * not rare it gives up after `maxRowCount` routes, so a result shorter than the limit may be incomplete.
 */
export function findEntriesByKeywordRank(
  database: Database,
  request: ListRequest,
  { textQuery, isRare }: KeywordMatch,
  maxRowCount: number,
): Promise<ListEntry[]> {
  const bind = new BindParameters();
  const { sortKey, orderBy, isAfterCursor } = buildOrderSql(request, bind);
  const { columnCondition } = buildSearchSql({ ...request.search, keywords: undefined }, bind);
  const rowLimit = isRare ? '' : `ORDER BY ${orderBy} LIMIT ${bind.add(maxRowCount)}`;
  return queryRows<ListEntry>(
    database,
    `SELECT route_id AS "routeId", sort_key AS "sortKey" FROM (
       SELECT route_id, sort_key FROM (
         SELECT *, ${sortKey} AS sort_key FROM route_keywords WHERE ${isAfterCursor} ${rowLimit}
       ) keywords
       WHERE words @@ ${bind.add(textQuery)}::tsquery
       ORDER BY ${orderBy} OFFSET 0
     ) match
     WHERE (SELECT ${columnCondition} FROM route_listings WHERE route_id = match.route_id)
     ORDER BY ${orderBy} LIMIT ${bind.add(request.limit)}`,
    bind.values,
  );
}

/**
 * Follows a sorted index, which is fast when matches are common. It gives up after reading
 * `maxRowCount` listings, so a result that is shorter than the limit may be incomplete.
 */
export function findEntriesByScanning(
  database: Database,
  request: ListRequest,
  maxRowCount: number,
): Promise<ListEntry[]> {
  const bind = new BindParameters();
  const { sortKey, orderBy, isAfterCursor } = buildOrderSql(request, bind);
  const { table, columnCondition, keywordCondition, lineCondition } = buildSearchSql(
    request.search,
    bind,
    'row',
  );
  // The proximity index holds neither the filter columns nor the id.
  const [indexCondition, indexOrder] =
    request.order.sort === 'proximity' ? ['true', 'sort_key'] : [columnCondition, orderBy];
  return queryRows<ListEntry>(
    database,
    `SELECT route_id AS "routeId", sort_key AS "sortKey" FROM (
       SELECT *, ${sortKey} AS sort_key FROM ${table} listing
       WHERE ${isAfterCursor} AND ${indexCondition}
       ORDER BY ${indexOrder} FETCH FIRST ${bind.add(maxRowCount)} ROWS WITH TIES
     ) listing
     WHERE ${columnCondition} AND ${keywordCondition} AND ${lineCondition}
     ORDER BY ${orderBy} LIMIT ${bind.add(request.limit)}`,
    bind.values,
  );
}

const PUBLIC_ROUTES_SQL = `
  SELECT ${ROUTE_SUMMARY_COLUMNS_SQL},
    CASE WHEN $2 THEN ST_AsGeoJSON(
      ST_Simplify(line, ST_Length(ST_BoundingDiagonal(line)) * ${OUTLINE_TOLERANCE_SHARE}, true), 5
    )::json -> 'coordinates' END AS "outlineParts"
  FROM routes JOIN users ON users.id = owner_id
  WHERE routes.id = ANY ($1) AND ${PUBLIC_ROUTE_SQL}
  ORDER BY array_position($1, routes.id)`;

/** In the order of `routeIds`. Omits a route that has become hidden since its listing was read. */
export function findPublicRoutes(
  database: Database,
  routeIds: string[],
  includesOutline: boolean,
): Promise<(RouteSummaryRow & { outlineParts: [lon: number, lat: number][][] | null })[]> {
  return queryPreparedRows(database, {
    name: 'find_public_routes',
    text: PUBLIC_ROUTES_SQL,
    values: [routeIds, includesOutline],
  });
}
