import type { Page } from '@fernmile/contracts';
import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { RequestOptions } from '../api';
import { useApiClient } from './useSharedState';

interface PagedQueryOptions {
  queryKey: QueryKey;
  path: string;
  query?: RequestOptions['query'];
  isEnabled?: boolean;
  /** Keeps the previous key's items while a new key loads. */
  keepsPreviousData?: boolean;
}

function getLoadedItems<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads a list endpoint page by page. `data` holds the items of every loaded page. */
export function usePagedQuery<Item>({
  queryKey,
  path,
  query,
  isEnabled = true,
  keepsPreviousData = false,
}: PagedQueryOptions): UseInfiniteQueryResult<Item[]> {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      apiClient.sendRequest<Page<Item>>('GET', path, {
        query: { ...query, cursor: pageParam },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: getLoadedItems<Item>,
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
