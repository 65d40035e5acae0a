import type { ReactNode } from 'react';

import { AppIconButton } from '../../../shared/components';
import type { RouteReference } from '../../../shared/navigator';
import { useBookmarkToggle } from '../hooks/useBookmarkToggle';

/** The bookmark in the corner of a route card. */
export function BookmarkButton({
  routeTitle,
  ...reference
}: RouteReference & { routeTitle: string }): ReactNode {
  const { isBookmarked, toggleBookmark } = useBookmarkToggle(reference);
  return (
    <AppIconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'action' : 'textMuted'}
      accessibilityLabel={
        isBookmarked ? `Remove bookmark from ${routeTitle}` : `Bookmark ${routeTitle}`
      }
      onPress={toggleBookmark}
    />
  );
}
