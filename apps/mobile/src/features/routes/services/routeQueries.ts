import type { Route } from '@fernmile/contracts';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { ROUTE_LISTS_QUERY_KEY } from '../../../shared/api';
import type { RouteReference } from '../../../shared/navigator';

export function getRouteQueryKey({ routeId, shareToken }: RouteReference): QueryKey {
  return ['route', routeId, shareToken ?? null];
}

/** Shows a change that the server has confirmed on every screen that holds the route. */
export function applyRouteChanges(
  queryClient: QueryClient,
  routeId: string,
  changes: Partial<Route>,
): void {
  // A reload that began before the change would overwrite it. A first load has nothing to overwrite.
  void queryClient.cancelQueries({
    queryKey: ['route', routeId],
    predicate: ({ state }) => state.data !== undefined,
  });
  queryClient.setQueriesData<Route>(
    { queryKey: ['route', routeId] },
    (route) => route && { ...route, ...changes },
  );
  void queryClient.invalidateQueries({ queryKey: ROUTE_LISTS_QUERY_KEY });
}

/** Caches a route that the server has just created or replaced. */
export function cacheSavedRoute(queryClient: QueryClient, route: Route): void {
  queryClient.setQueryData(getRouteQueryKey({ routeId: route.id }), route);
  applyRouteChanges(queryClient, route.id, route);
}

/** Reloads a route that changed or was deleted on the server, and the lists that show it. */
export function refreshRoute(queryClient: QueryClient, routeId: string): void {
  void queryClient.invalidateQueries({ queryKey: ['route', routeId] });
  void queryClient.invalidateQueries({ queryKey: ROUTE_LISTS_QUERY_KEY });
}
