import type { Bookmark } from '@fernmile/contracts';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState, PagedList } from '../../../shared/components';
import { useRootNavigation } from '../../../shared/navigator';
import { BookmarkableRouteCard, UnavailableBookmarkCard, useBookmarks } from '../../bookmarks';

function renderBookmark(bookmark: Bookmark): ReactElement {
  if (!bookmark.route) return <UnavailableBookmarkCard bookmark={bookmark} />;
  return (
    <BookmarkableRouteCard route={bookmark.route} shareToken={bookmark.shareToken ?? undefined} />
  );
}

export function BookmarksScreen(): ReactNode {
  const navigation = useRootNavigation();
  const query = useBookmarks();
  return (
    <PagedList
      testID="bookmark-list"
      query={query}
      getKey={(bookmark) => bookmark.routeId}
      renderItem={renderBookmark}
      emptyState={
        <EmptyState
          icon="bookmark-outline"
          title="No bookmarks yet — tap the bookmark on any route"
          action={{
            label: 'Discover routes',
            onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
          }}
        />
      }
    />
  );
}
