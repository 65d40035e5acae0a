import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, RefAttributes } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../design';
import { usePullToRefresh } from '../hooks';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { QueryStatus } from './QueryStatus';

type PagingField = 'hasNextPage' | 'fetchNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError';

interface PagedListProps<Item> {
  /** The result of `usePagedQuery`, or of a query that reads the whole list. */
  query: Pick<UseInfiniteQueryResult<Item[]>, 'data' | 'error' | 'isFetching' | 'refetch'> &
    Partial<Pick<UseInfiniteQueryResult, PagingField>>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  /** The safe area inset, for a list that reaches the bottom of the screen. */
  bottomInset?: number;
  testID?: string;
  /** Overrides of the underlying list's props. */
  listProps?: Partial<FlashListProps<Item>> & RefAttributes<FlashListRef<Item>>;
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/** An endless list with its loading, empty and error states. Pulling it down syncs the app. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  header,
  bottomInset = 0,
  testID,
  listProps,
}: PagedListProps<Item>): ReactNode {
  const pullToRefresh = usePullToRefresh();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
  }

  return (
    <FlashList
      testID={testID}
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? emptyState : <QueryStatus query={query} />}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <LoadingState />}
          {query.isFetchNextPageError && !query.isFetching && (
            <ErrorState error={query.error} onRetry={loadNextPage} />
          )}
        </>
      }
      onEndReached={loadNextPage}
      {...pullToRefresh}
      // Otherwise a new first item would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        padding: spacing.gutter,
        paddingBottom: spacing.gutter + bottomInset,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: spacing.md } });
