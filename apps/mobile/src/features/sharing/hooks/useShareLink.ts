import type { ShareLink } from '@fernmile/contracts';
import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../../../shared/hooks';
import { useDependencies } from '../../../shared/ports';
import { refreshRoute } from '../../routes';
import { generateShareToken } from '../services/shareToken';

interface ActiveShareLink {
  link: ShareLink | null;
}

function getShareLinkQueryKey(routeId: string): QueryKey {
  return ['shareLink', routeId];
}

export function useShareLink(routeId: string): UseQueryResult<ActiveShareLink> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: getShareLinkQueryKey(routeId),
    queryFn: ({ signal }) =>
      apiClient.sendRequest<ActiveShareLink>('GET', `/routes/${routeId}/share`, { signal }),
    // Making the route private elsewhere ends the link, so it is not kept after the screen closes.
    gcTime: 0,
  });
}

export function useShareLinkChange(
  routeId: string,
): UseMutationResult<ActiveShareLink, Error, 'create' | 'revoke'> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { randomSource } = useDependencies();
  const path = `/routes/${routeId}/share`;

  async function changeLink(change: 'create' | 'revoke'): Promise<ActiveShareLink> {
    if (change === 'create') {
      const body = { token: generateShareToken(randomSource) };
      return { link: await apiClient.sendRequest<ShareLink>('POST', path, { body }) };
    }
    await apiClient.sendRequest('DELETE', path);
    return { link: null };
  }

  return useMutation({
    mutationFn: changeLink,
    onSuccess: async (activeLink) => {
      const queryKey = getShareLinkQueryKey(routeId);
      // A read that began before this change would otherwise overwrite it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, activeLink);
      refreshRoute(queryClient, routeId);
    },
  });
}
