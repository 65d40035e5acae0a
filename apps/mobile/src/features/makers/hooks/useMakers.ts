import type { Maker } from '@fernmile/contracts';
import {
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getErrorMessage, ROUTE_LISTS_QUERY_KEY } from '../../../shared/api';
import { useApiClient, usePagedQuery, useShowToast } from '../../../shared/hooks';

export type MakerRelation = 'follows' | 'blocks';

interface RelationChange {
  relation: MakerRelation;
  isRelated: boolean;
}

export function useMaker(makerId: string): UseQueryResult<Maker> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [...ROUTE_LISTS_QUERY_KEY, 'maker', makerId],
    queryFn: ({ signal }) => apiClient.sendRequest<Maker>('GET', `/makers/${makerId}`, { signal }),
  });
}

export function useRelatedMakers(relation: MakerRelation): UseInfiniteQueryResult<Maker[]> {
  return usePagedQuery({ queryKey: [...ROUTE_LISTS_QUERY_KEY, relation], path: `/${relation}` });
}

/** Following and blocking change what discovery shows, so every route list reloads. */
export function useRelationChange(makerId: string): UseMutationResult<void, Error, RelationChange> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: ({ relation, isRelated }) =>
      apiClient.sendRequest(isRelated ? 'POST' : 'DELETE', `/${relation}/${makerId}`),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ROUTE_LISTS_QUERY_KEY }),
    onError: (error) => showToast(getErrorMessage(error)),
  });
}
