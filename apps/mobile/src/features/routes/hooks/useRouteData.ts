import type { Route } from '@fernmile/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isUnavailableError } from '../../../shared/api';
import { useApiClient, useCurrentUser } from '../../../shared/hooks';
import type { RouteReference } from '../../../shared/navigator';
import { useDownloadService } from '../../downloads';
import { getRouteQueryKey } from '../services/routeQueries';

interface RouteData {
  /** The server's route or, until that arrives, the downloaded copy. */
  route: Route | undefined;
  /** The request to the server, for `QueryStatus`. */
  query: UseQueryResult<Route>;
}

export function useRouteData({ routeId, shareToken }: RouteReference): RouteData {
  const apiClient = useApiClient();
  const downloadService = useDownloadService();
  const isSignedIn = useCurrentUser() !== null;
  const query = useQuery({
    queryKey: getRouteQueryKey({ routeId, shareToken }),
    queryFn: async ({ client, queryKey, signal }) => {
      const previousError = client.getQueryState(queryKey)?.error;
      try {
        return await apiClient.sendRequest<Route>('GET', `/routes/${routeId}`, {
          query: { shareToken },
          signal,
        });
      } catch (error) {
        // Otherwise a failed reload would show the cached copy of a revoked route again.
        throw previousError && isUnavailableError(previousError) ? previousError : error;
      }
    },
  });
  const { data: downloadedRoute } = useQuery({
    queryKey: ['downloadedRoute', routeId],
    queryFn: () => downloadService.readRoute(routeId),
    staleTime: 0,
    gcTime: 0,
  });

  if (!isUnavailableError(query.error))
    return { route: query.data ?? downloadedRoute ?? undefined, query };
  // After a token expires, the member's own private routes give 404 too; their downloads still open.
  return { route: isSignedIn ? undefined : (downloadedRoute ?? undefined), query };
}
