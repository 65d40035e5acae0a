import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSync } from '../../../shared/appContext';
import { Notice } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useRouteFilters } from '../hooks/useDiscoveryState';
import { useOfflineRoutes } from '../hooks/useOfflineRoutes';
import { NO_FILTERS } from '../services/routeFilters';
import { ClearFiltersPrompt, ListPrompt } from './ListPrompt';
import { type ResultListOptions, RouteResultCard } from './RouteResultList';

export function OfflineNotice(): ReactNode {
  const syncApp = useSync();
  return (
    <View style={styles.item}>
      <Notice
        icon="wifi-off"
        message="Search needs a connection"
        action={{ label: 'Try again', onPress: () => void syncApp() }}
      />
    </View>
  );
}

function NoDownloadsPrompt({ searchText }: { searchText: string }): ReactNode {
  const isHiddenByFilters = useOfflineRoutes(NO_FILTERS, searchText).length > 0;
  if (isHiddenByFilters) return <ClearFiltersPrompt hint="They hide your downloaded routes." />;
  return (
    <ListPrompt
      icon="download-outline"
      title={searchText ? 'No downloaded route matches' : 'No downloaded routes'}
      hint="Download a route while you’re online, and it works here without a connection."
    />
  );
}

/** Stands in for search results while the server is unreachable. */
export function OfflineRouteList({
  searchText = '',
  listProps,
  bottomInset = 0,
  onOpenRoute,
}: ResultListOptions & { searchText?: string }): ReactNode {
  const routes = useOfflineRoutes(useRouteFilters(), searchText);
  return (
    <FlashList
      data={routes}
      keyExtractor={(route) => route.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <RouteResultCard route={item} onOpenRoute={onOpenRoute} />
        </View>
      )}
      ListHeaderComponent={OfflineNotice}
      ListEmptyComponent={<NoDownloadsPrompt searchText={searchText} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: spacing.gutter, paddingBottom: bottomInset }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
