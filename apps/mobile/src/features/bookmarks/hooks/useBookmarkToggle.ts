import type { RouteReference } from '../../../shared/navigator';
import { useDependencies } from '../../../shared/ports';
import { useMemberAction } from '../../account';
import { useBookmarkChange, useBookmarks } from './useBookmarks';

interface BookmarkToggle {
  /** Shows the requested state while the request is in progress. */
  isBookmarked: boolean;
  toggleBookmark: () => void;
}

export function useBookmarkToggle({ routeId, shareToken }: RouteReference): BookmarkToggle {
  const { haptics } = useDependencies();
  const runAsMember = useMemberAction();
  const { data: bookmarks = [] } = useBookmarks();
  const change = useBookmarkChange();
  const isBookmarked =
    change.isPending && change.variables.routeId === routeId
      ? change.variables.isBookmarked
      : bookmarks.some((bookmark) => bookmark.routeId === routeId && bookmark.isAvailable);

  function toggleBookmark(): void {
    haptics.playFeedback('selection');
    runAsMember('Sign in to bookmark routes', () =>
      change.mutate({ routeId, shareToken, isBookmarked: !isBookmarked }),
    );
  }

  return { isBookmarked, toggleBookmark };
}
