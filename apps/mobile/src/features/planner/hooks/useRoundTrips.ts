import type { RoundTripRequest, RouteDraft } from '@fernmile/contracts';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../../../shared/hooks';

/** Sends nothing while `body` is `null`. */
export function useRoundTrips(body: RoundTripRequest | null): UseQueryResult<RouteDraft[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['roundTrips', body],
    queryFn: body
      ? ({ signal }) =>
          apiClient.sendRequest<{ items: RouteDraft[] }>('POST', '/routes/round-trips', {
            body,
            signal,
          })
      : skipToken,
    select: (reply) => reply.items,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    structuralSharing: false,
  });
}
