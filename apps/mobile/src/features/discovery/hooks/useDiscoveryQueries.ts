import {
  type ListedRoute,
  MAX_PAGE_SIZE,
  type Page,
  type Place,
  type Region,
  type RouteCluster,
  type RouteClusterQuery,
  type RouteCount,
  type RouteFilter,
  type RouteListQuery,
} from '@fernmile/contracts';
import type { LatLon } from '@fernmile/geometry';
import {
  keepPreviousData,
  type QueryKey,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type RequestOptions, ROUTE_LISTS_QUERY_KEY } from '../../../shared/api';
import { useApiClient, usePagedQuery } from '../../../shared/hooks';

// Each hook keeps its previous result while a changed query loads. A `null` query sends nothing.

const ROUTE_PAGE_SIZE = 30;

function useGetRequest<Reply>(
  keyPrefix: QueryKey,
  path: string,
  query: RequestOptions['query'] | null,
): UseQueryResult<Reply> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [...keyPrefix, path, query],
    queryFn: ({ signal }) =>
      apiClient.sendRequest<Reply>('GET', path, { query: query ?? {}, signal }),
    placeholderData: keepPreviousData,
    enabled: query !== null,
  });
}

export function useRouteList(
  query: Partial<RouteListQuery> | null,
): UseInfiniteQueryResult<ListedRoute[]> {
  return usePagedQuery<ListedRoute>({
    queryKey: [...ROUTE_LISTS_QUERY_KEY, '/routes', query],
    path: '/routes',
    query: { ...query, outline: true, limit: ROUTE_PAGE_SIZE },
    isEnabled: query !== null,
    keepsPreviousData: true,
  });
}

export function useRouteCount(filter: RouteFilter | null): number | undefined {
  return useGetRequest<RouteCount>(ROUTE_LISTS_QUERY_KEY, '/routes/count', filter).data?.routeCount;
}

export function useRouteClusters(query: RouteClusterQuery | null): RouteCluster[] | undefined {
  return useGetRequest<Page<RouteCluster>>(ROUTE_LISTS_QUERY_KEY, '/routes/clusters', query).data
    ?.items;
}

export function usePlaceSearch(
  searchText: string,
  origin: LatLon | null,
): UseQueryResult<Page<Place>> {
  return useGetRequest(['places'], '/geocode', searchText ? { q: searchText, ...origin } : null);
}

/** The imported regions; `undefined` until they have loaded. */
export function useRegions(): Region[] | undefined {
  return useGetRequest<Page<Region>>(['regions'], '/regions', { limit: MAX_PAGE_SIZE }).data?.items;
}
