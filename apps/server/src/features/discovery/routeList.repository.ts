import type { RouteSort } from '@fernmile/contracts';
import type { LatLon } from '@fernmile/geometry';
import { literal, Op } from 'sequelize';

import { type Database, queryRows } from '../../database';
import { BindParameters } from '../../database/searchSql';
import { PUBLIC_ROUTE_SQL, type RouteSummaryRow } from '../routes';
import { buildFilterCondition, buildViewConditions } from './listingConditions';
import type { RouteSearch } from './routeSearch';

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
  sortKeyType: string;
  direction: 'ASC' | 'DESC';
  /** The part of the order that an index provides. */
  indexOrder: string;
}

function buildOrderSql(order: ListOrder, bind: BindParameters): OrderSql {
  if (order.sort === 'proximity') {
    const origin = `ST_Point(${bind.add(order.origin.lon)}, ${bind.add(order.origin.lat)})`;
    return {
      sortKey: `ST_Point(start_lon, start_lat)::geography <-> ${origin}::geography`,
      sortKeyType: 'float8',
      direction: 'ASC',
      indexOrder: 'sort_key',
    };
  }
  const direction = order.sort === 'length' ? 'ASC' : 'DESC';
  return {
    sortKey: order.sort === 'score' ? 'rank' : 'distance_m',
    sortKeyType: 'bigint',
    direction,
    indexOrder: `sort_key ${direction}, route_id ${direction}`,
  };
}

/**
 * Without `scanLimit`, selects the matching listings and sorts them, which is fast when few match.
 * With it, reads that many listings in sort order and keeps the matches, which is fast when many
 * match; a result shorter than `limit` may then be incomplete.
 */
export function findListEntries(
  database: Database,
  { search, order, after, limit }: ListRequest,
  scanLimit?: number,
): Promise<ListEntry[]> {
  const bind = new BindParameters();
  const { sortKey, sortKeyType, direction, indexOrder } = buildOrderSql(order, bind);
  const { indexCondition, lineCondition } = buildViewConditions(search.bbox, bind);
  const isMatch = `${buildFilterCondition(search, bind)} AND ${indexCondition}`;
  const fullOrder = `sort_key ${direction}, route_id ${direction}`;
  const comparison = direction === 'ASC' ? '>' : '<';
  const isAfterCursor = after
    ? `(${sortKey}, route_id) ${comparison}
       (${bind.add(after.sortKey)}::${sortKeyType}, ${bind.add(after.routeId)}::uuid)`
    : 'true';

  // OFFSET 0 keeps the line condition outside the sort, so that it runs only until the page is full.
  const sortedMatches =
    scanLimit === undefined
      ? `SELECT route_id, x, y, ${sortKey} AS sort_key FROM route_listings listing
         WHERE ${isAfterCursor} AND ${isMatch} ORDER BY ${fullOrder} OFFSET 0`
      : `SELECT * FROM (
           SELECT *, ${sortKey} AS sort_key FROM route_listings WHERE ${isAfterCursor}
           ORDER BY ${indexOrder} FETCH FIRST ${bind.add(scanLimit)} ROWS WITH TIES
         ) listing WHERE ${isMatch}`;
  return queryRows<ListEntry>(
    database,
    `SELECT route_id AS "routeId", sort_key AS "sortKey" FROM (${sortedMatches}) listing
     WHERE ${lineCondition} ORDER BY ${fullOrder} LIMIT ${bind.add(limit)}`,
    bind.values,
  );
}

const OUTLINE_PARTS_SQL = `ST_AsGeoJSON(
  ST_Simplify(line, ST_Length(ST_BoundingDiagonal(line)) * ${OUTLINE_TOLERANCE_SHARE}, true), 5
)::json -> 'coordinates'`;

/** In no particular order. Omits a route that has become hidden since its listing was read. */
export function findPublicRoutes(
  database: Database,
  routeIds: string[],
  includesOutline: boolean,
): Promise<(RouteSummaryRow & { outlineParts?: [lon: number, lat: number][][] })[]> {
  return database.models.Route.findAll({
    where: { [Op.and]: [{ id: routeIds }, literal(PUBLIC_ROUTE_SQL)] },
    attributes: {
      exclude: ['description'],
      include: includesOutline ? [[literal(OUTLINE_PARTS_SQL), 'outlineParts']] : [],
    },
    raw: true,
    nest: true,
  });
}
