import type { DownloadEstimate, RouteSummary } from '@fernmile/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../../../shared/hooks';
import { useDownloadEntry } from './useDownloads';

/** Requested only while the route has no download. */
export function useDownloadEstimate(
  route: RouteSummary,
  shareToken: string | undefined,
): UseQueryResult<DownloadEstimate> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['downloadEstimate', route.id, route.updatedAt, shareToken],
    queryFn: ({ signal }) =>
      apiClient.sendRequest<DownloadEstimate>('GET', `/routes/${route.id}/download-estimate`, {
        query: { shareToken },
        signal,
      }),
    enabled: useDownloadEntry(route.id) === undefined,
  });
}
