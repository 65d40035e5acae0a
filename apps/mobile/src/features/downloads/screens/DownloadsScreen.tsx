import { MAX_DOWNLOAD_COUNT, type RouteSummary } from '@fernmile/contracts';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText, EmptyState } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { formatBytes } from '../../../shared/format';
import { usePullToRefresh } from '../../../shared/hooks';
import { useRootNavigation } from '../../../shared/navigator';
import { DeleteDownloadDialog } from '../components/DeleteDownloadDialog';
import { DownloadCard } from '../components/DownloadCard';
import { useDownloadEntries, useDownloadUsage } from '../hooks/useDownloads';

/** The body of Library's Downloads tab. It needs no network. */
export function DownloadsScreen(): ReactNode {
  const navigation = useRootNavigation();
  const entries = useDownloadEntries();
  const { byteCount } = useDownloadUsage();
  const pullToRefresh = usePullToRefresh();
  const [routeToDelete, setRouteToDelete] = useState<RouteSummary | null>(null);

  return (
    <>
      <FlatList
        testID="download-list"
        data={entries}
        keyExtractor={({ route }) => route.id}
        renderItem={({ item }) => (
          <DownloadCard entry={item} onDelete={() => setRouteToDelete(item.route)} />
        )}
        ListHeaderComponent={
          entries.length > 0 ? (
            <AppText color="textMuted">
              {`${entries.length} of ${MAX_DOWNLOAD_COUNT} routes · ${formatBytes(byteCount)} on this phone`}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="download-outline"
            title="No downloads yet"
            hint="Download a route to keep its map and directions for places with no signal."
            action={{
              label: 'Find a route',
              onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
            }}
          />
        }
        contentContainerStyle={styles.content}
        {...pullToRefresh}
      />
      {routeToDelete && (
        <DeleteDownloadDialog
          route={routeToDelete}
          isVisible
          onDismiss={() => setRouteToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.gutter } });
