import {
  idSchema,
  type ListedRoute,
  type Page,
  type RouteListQuery,
  type RouteSort,
} from '@fernmile/contracts';
import { getBoundingBoxCenter, toLatLon } from '@fernmile/geometry';
import { z } from 'zod';

import type { Database } from '../../database';
import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import type { AuthenticatedUser } from '../accounts';
import { serializeRouteSummary } from '../routes';
import {
  findEntriesByKeywordRank,
  findEntriesByScanning,
  findEntriesBySorting,
  findPublicRoutes,
  hasMoreListingsThan,
  type ListEntry,
  type ListOrder,
  type ListRequest,
} from './routeList.repository';
import { isTownScale } from './routeSearch';
import { resolveRouteSearch } from './routeSearch.service';

// In a catalog of a million routes, sorting and scanning cost about the same at these numbers.
const MAX_SORTED_LISTING_COUNT = 1500;
const MAX_SCANNED_LISTING_COUNT = 15_000;

function formatCursor(sort: RouteSort, { sortKey, routeId }: ListEntry): string {
  return Buffer.from([sort, sortKey, routeId].join(' ')).toString('base64url');
}

function parseCursor(sort: RouteSort, cursor: string): ListEntry {
  const [cursorSort, sortKey, routeId] = Buffer.from(cursor, 'base64url').toString().split(' ');
  const entry = z
    .object({ sortKey: sort === 'proximity' ? z.number() : z.int(), routeId: idSchema })
    .safeParse({ sortKey: Number(sortKey), routeId }).data;
  if (entry && cursorSort === sort) return entry;
  throw new ApiError(
    'invalid_request',
    `Invalid parameter "cursor": Expected the nextCursor of a list with sort=${sort}`,
  );
}

function getListOrder({ sort = 'score', lat, lon, bbox }: RouteListQuery): ListOrder {
  if (sort !== 'proximity') return { sort };
  if (lat !== undefined && lon !== undefined) return { sort, origin: { lat, lon } };
  if (bbox) return { sort, origin: toLatLon(getBoundingBoxCenter(bbox)) };
  throw new ApiError(
    'invalid_request',
    'Invalid parameter "sort": proximity requires lat and lon, or bbox',
  );
}

/** Chooses the plan by real numbers, since PostgreSQL's estimates of combined filters are far off. */
async function findPageEntries(database: Database, request: ListRequest): Promise<ListEntry[]> {
  const { search, order, limit } = request;
  const { bbox, keywords } = search;
  if (bbox && isTownScale(bbox)) return findEntriesBySorting(database, request);
  if (keywords && order.sort === 'score') {
    const entries = await findEntriesByKeywordRank(
      database,
      request,
      keywords,
      MAX_SCANNED_LISTING_COUNT,
    );
    if (entries.length === limit || keywords.isRare) return entries;
  }
  if (
    !keywords?.isRare &&
    (await hasMoreListingsThan(database, search, MAX_SORTED_LISTING_COUNT))
  ) {
    const readsOnlyMatches = !keywords && order.sort !== 'proximity';
    const entries = await findEntriesByScanning(
      database,
      request,
      readsOnlyMatches ? limit : MAX_SCANNED_LISTING_COUNT,
    );
    if (entries.length === limit || readsOnlyMatches) return entries;
  }
  return findEntriesBySorting(database, request);
}

export async function listRoutes(
  context: ServerContext,
  query: RouteListQuery,
  user: AuthenticatedUser | null,
): Promise<Page<ListedRoute>> {
  const { database } = context;
  const order = getListOrder(query);
  const after = query.cursor ? parseCursor(order.sort, query.cursor) : undefined;
  const search = await resolveRouteSearch(context, query, user);

  // The extra entry tells whether another page follows.
  const entries = await findPageEntries(database, { search, order, after, limit: query.limit + 1 });
  if (entries.length === 0) return { items: [], nextCursor: null };
  const routeIds = entries.slice(0, query.limit).map(({ routeId }) => routeId);
  const routes = await findPublicRoutes(database, routeIds, query.outline ?? false);

  const hasNextPage = entries.length > query.limit;
  return {
    items: routes.map((route) => ({
      ...serializeRouteSummary(route),
      outline: route.outlineParts?.flat(),
    })),
    nextCursor: hasNextPage ? formatCursor(order.sort, entries[query.limit - 1]) : null,
  };
}
