import { type Bookmark, MAX_PAGE_SIZE, type Page } from '@fernmile/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ApiClient, getErrorMessage, ROUTE_LISTS_QUERY_KEY } from '../../../shared/api';
import { useApiClient, useCurrentUser, useShowToast } from '../../../shared/hooks';
import type { RouteReference } from '../../../shared/navigator';

const BOOKMARKS_QUERY_KEY = [...ROUTE_LISTS_QUERY_KEY, 'bookmarks'];

interface BookmarkChange extends RouteReference {
  isBookmarked: boolean;
}

/** Reads every page, because each route card shows whether its route is bookmarked. */
async function fetchAllBookmarks(apiClient: ApiClient, signal: AbortSignal): Promise<Bookmark[]> {
  const bookmarks: Bookmark[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Bookmark> = await apiClient.sendRequest('GET', '/bookmarks', {
      query: { limit: MAX_PAGE_SIZE, cursor },
      signal,
    });
    bookmarks.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return bookmarks;
}

export function useBookmarks(): UseQueryResult<Bookmark[]> {
  const apiClient = useApiClient();
  const userId = useCurrentUser()?.id;
  return useQuery({
    queryKey: [...BOOKMARKS_QUERY_KEY, userId],
    queryFn: ({ signal }) => fetchAllBookmarks(apiClient, signal),
    enabled: userId !== undefined,
    // Changes and sync refresh the list. Otherwise each card that scrolls into view would.
    staleTime: Infinity,
    retryOnMount: false,
  });
}

/** Stays pending until the list shows the change. A failure is shown as a toast. */
export function useBookmarkChange(): UseMutationResult<void, Error, BookmarkChange> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: ({ routeId, shareToken, isBookmarked }) =>
      apiClient.sendRequest(isBookmarked ? 'PUT' : 'DELETE', `/bookmarks/${routeId}`, {
        query: { shareToken },
      }),
    // Quick taps reach the server in the order in which they were made.
    scope: { id: 'bookmarks' },
    onSuccess: async () => {
      // Invalidation alone would reuse a first request that began before this change.
      await queryClient.cancelQueries({ queryKey: BOOKMARKS_QUERY_KEY });
      await queryClient.invalidateQueries({ queryKey: BOOKMARKS_QUERY_KEY });
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });
}
