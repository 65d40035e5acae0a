import type { ReactNode } from 'react';

import { RoundAction } from '../../../shared/components';
import type { RouteReference } from '../../../shared/navigator';
import { useBookmarkToggle } from '../hooks/useBookmarkToggle';

/** The bookmark among Route Detail's round actions. */
export function BookmarkAction(reference: RouteReference): ReactNode {
  const { isBookmarked, toggleBookmark } = useBookmarkToggle(reference);
  return isBookmarked ? (
    <RoundAction
      icon="bookmark-check"
      label="Bookmarked"
      accessibilityLabel="Bookmarked. Remove bookmark"
      tone="selection"
      onPress={toggleBookmark}
    />
  ) : (
    <RoundAction icon="bookmark-outline" label="Bookmark" onPress={toggleBookmark} />
  );
}
