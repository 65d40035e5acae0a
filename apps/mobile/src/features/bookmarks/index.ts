export { BookmarkableRouteCard } from './components/BookmarkableRouteCard';
export { BookmarkAction } from './components/BookmarkAction';
export { BookmarkButton } from './components/BookmarkButton';
export { UnavailableBookmarkCard } from './components/UnavailableBookmarkCard';
export { useBookmarks } from './hooks/useBookmarks';
