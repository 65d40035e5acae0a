import type { ModerationRequest, Route, Score } from '@fernmile/contracts';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '../../../shared/api';
import { useApiClient, useShowToast } from '../../../shared/hooks';
import type { RouteReference } from '../../../shared/navigator';
import { useDependencies } from '../../../shared/ports';
import { applyRouteChanges, cacheSavedRoute } from '../../routes';

export function useRateRoute({
  routeId,
  shareToken,
}: RouteReference): UseMutationResult<Score, Error, number> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (stars) =>
      apiClient.sendRequest<Score>('PUT', `/routes/${routeId}/rating`, {
        query: { shareToken },
        body: { stars },
      }),
    onSuccess: (score, stars) =>
      applyRouteChanges(queryClient, routeId, { ...score, viewerStars: stars }),
  });
}

export function useCopyRoute(routeId: string): UseMutationResult<Route, Error, void> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { randomSource } = useDependencies();
  // The id changes only after a success, so a retry cannot create a second copy.
  const [copyId, setCopyId] = useState(() => randomSource.createUuid());
  return useMutation({
    mutationFn: () =>
      apiClient.sendRequest<Route>('POST', `/routes/${routeId}/copy`, { body: { id: copyId } }),
    onSuccess: (copy) => {
      setCopyId(randomSource.createUuid());
      cacheSavedRoute(queryClient, copy);
      showToast('Copied to My Routes');
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });
}

export function useModerateRoute({
  routeId,
  shareToken,
}: RouteReference): UseMutationResult<Route, Error, ModerationRequest> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (body) =>
      apiClient.sendRequest<Route>('PATCH', `/routes/${routeId}/moderation`, {
        query: { shareToken },
        body,
      }),
    onSuccess: (route) => applyRouteChanges(queryClient, routeId, route),
    onError: (error) => showToast(getErrorMessage(error)),
  });
}
