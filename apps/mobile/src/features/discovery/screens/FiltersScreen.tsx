import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { AppButton, FormScreen } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { formatCount } from '../../../shared/format';
import { useIsOffline } from '../../../shared/hooks';
import type { RootScreenProps } from '../../../shared/navigator';
import { FilterFields } from '../components/FilterFields';
import { useRouteCount } from '../hooks/useDiscoveryQueries';
import { useDiscoverViewport, useRouteFilters } from '../hooks/useDiscoveryState';
import { useOfflineRoutes } from '../hooks/useOfflineRoutes';
import { useDiscoveryService } from '../services/discoveryService';
import { NO_FILTERS, routeFiltersSchema, toFilterQuery } from '../services/routeFilters';

const COUNT_DEBOUNCE_MS = 200;

/** Edits stay a draft until they are applied. The count is of the map's view, or of the search in `params`. */
export function FiltersScreen({
  navigation,
  route: { params },
}: RootScreenProps<'Filters'>): ReactNode {
  const { searchStore } = useDiscoveryService();
  const isOffline = useIsOffline();
  const viewport = useDiscoverViewport();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(routeFiltersSchema),
    defaultValues: useRouteFilters(),
  });

  const [draft] = useDebounce(
    useWatch({ control, compute: (values) => values }),
    COUNT_DEBOUNCE_MS,
  );
  const onlineCount = useRouteCount({
    ...toFilterQuery(draft),
    ...(params ?? { bbox: viewport?.bbox }),
  });
  const offlineCount = useOfflineRoutes(draft).length;
  const routeCount = isOffline ? offlineCount : onlineCount;

  const applyFilters = handleSubmit((filters) => {
    searchStore.setState({ filters });
    navigation.goBack();
  });

  return (
    <FormScreen
      title="Filters"
      footer={
        <View style={styles.buttons}>
          <AppButton
            label="Reset"
            variant="outlined"
            isLarge
            onPress={() => reset(NO_FILTERS)}
            style={styles.resetButton}
          />
          <AppButton
            label={
              routeCount === undefined ? 'Apply' : `Apply · ${formatCount(routeCount, 'route')}`
            }
            isLarge
            onPress={() => void applyFilters()}
            style={styles.applyButton}
          />
        </View>
      }
    >
      <FilterFields control={control} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  resetButton: { minWidth: 96 },
  applyButton: { flex: 1 },
});
