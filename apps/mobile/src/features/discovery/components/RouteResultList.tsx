import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ComponentProps, memo, type ReactNode, useEffect, useRef } from 'react';

import { PagedList, RouteCard } from '../../../shared/components';
import { useRootNavigation } from '../../../shared/navigator';
import { BookmarkButton } from '../../bookmarks';
import type { RouteResult } from '../hooks/useOfflineRoutes';
import { RouteThumbnail } from './RouteThumbnail';

/** How a list of results fits into the sheet or the screen that holds it. */
export interface ResultListOptions {
  listProps?: Partial<FlashListProps<RouteResult>>;
  bottomInset?: number;
  onOpenRoute?: () => void;
}

interface RouteResultCardProps extends Pick<ResultListOptions, 'onOpenRoute'> {
  route: RouteResult;
  footer?: ReactNode;
}

export const RouteResultCard = memo(function RouteResultCard({
  route,
  footer,
  onOpenRoute,
}: RouteResultCardProps): ReactNode {
  const navigation = useRootNavigation();
  const reference = { routeId: route.id, shareToken: route.shareToken };
  return (
    <RouteCard
      route={route}
      thumbnail={
        route.outline?.length ? (
          <RouteThumbnail outline={route.outline} activity={route.activity} />
        ) : undefined
      }
      accessory={<BookmarkButton {...reference} routeTitle={route.title} />}
      footer={footer}
      onPress={() => {
        onOpenRoute?.();
        navigation.navigate('RouteDetail', reference);
      }}
    />
  );
});

interface RouteResultListProps
  extends
    ResultListOptions,
    Pick<ComponentProps<typeof PagedList<RouteResult>>, 'query' | 'emptyState' | 'header'> {
  /** The list returns to its top when this changes. */
  searchKey: string;
}

export function RouteResultList({
  searchKey,
  listProps,
  onOpenRoute,
  ...pagedListProps
}: RouteResultListProps): ReactNode {
  const listRef = useRef<FlashListRef<RouteResult>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  return (
    <PagedList
      testID="route-results"
      getKey={(route) => route.id}
      renderItem={(route) => <RouteResultCard route={route} onOpenRoute={onOpenRoute} />}
      listProps={{ ...listProps, ref: listRef }}
      {...pagedListProps}
    />
  );
}
