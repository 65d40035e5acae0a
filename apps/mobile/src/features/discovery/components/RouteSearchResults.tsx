import { toLatLon } from '@fernmile/geometry';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ChoiceChip, EmptyState } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { formatCount, formatInteger } from '../../../shared/format';
import { useIsOffline } from '../../../shared/hooks';
import { useRootNavigation } from '../../../shared/navigator';
import { useRouteCount, useRouteList } from '../hooks/useDiscoveryQueries';
import { useDiscoverViewport, useRouteFilters, useRouteSort } from '../hooks/useDiscoveryState';
import { useSettledSearchText } from '../hooks/useSettledSearchText';
import { useDiscoveryService } from '../services/discoveryService';
import { countActiveFilters, toFilterQuery } from '../services/routeFilters';
import { FiltersButton } from './FiltersButton';
import { ClearFiltersPrompt } from './ListPrompt';
import { ResultsHeader } from './ResultsHeader';
import { type ResultListOptions, RouteResultList } from './RouteResultList';
import { SearchHeading, SearchRow, SearchScrollView } from './SearchRows';

/** The API parameter that receives the search text. */
type SearchScope = 'q' | 'maker';

function formatScopeLabel(label: string, routeCount: number | undefined): string {
  return routeCount === undefined ? label : `${label} · ${formatInteger(routeCount)}`;
}

function RecentKeywords({ onSelect }: { onSelect: (keywords: string) => void }): ReactNode {
  const { searchStore } = useDiscoveryService();
  const recentKeywords = useStore(searchStore, (state) => state.recentKeywords);
  return (
    <SearchScrollView>
      {recentKeywords.length > 0 ? (
        <SearchHeading
          title="Recent searches"
          onClear={() => searchStore.setState({ recentKeywords: [] })}
        />
      ) : (
        <EmptyState
          icon="text-search"
          title="Find a route anywhere"
          hint="Search by a word in its title or description, or by its maker’s name."
        />
      )}
      {recentKeywords.map((keywords) => (
        <SearchRow
          key={keywords}
          icon="history"
          tone="neutral"
          title={keywords}
          onPress={() => onSelect(keywords)}
        />
      ))}
    </SearchScrollView>
  );
}

interface RouteSearchResultsProps {
  searchText: string;
  listOptions: ResultListOptions;
  offlineState: ReactNode;
  onSelectRecent: (keywords: string) => void;
}

/** Searches the whole catalog, by keyword or by maker, under the applied filters. */
export function RouteSearchResults({
  searchText,
  listOptions,
  offlineState,
  onSelectRecent,
}: RouteSearchResultsProps): ReactNode {
  const navigation = useRootNavigation();
  const isOffline = useIsOffline();
  const viewport = useDiscoverViewport();
  const filters = useRouteFilters();
  const sort = useRouteSort();
  const text = useSettledSearchText(searchText);
  const [scopeChoice, setScopeChoice] = useState<{ scope: SearchScope; text: string }>();

  const filter = text ? toFilterQuery(filters) : null;
  const routeCounts = {
    q: useRouteCount(filter && { ...filter, q: text }),
    maker: useRouteCount(filter && { ...filter, maker: text }),
  };
  const defaultScope = routeCounts.q === 0 && routeCounts.maker ? 'maker' : 'q';
  const scope = scopeChoice?.text === text ? scopeChoice.scope : defaultScope;
  const listQuery = filter && {
    ...filter,
    [scope]: text,
    ...(viewport && { sort, ...toLatLon(viewport.center) }),
  };
  const routes = useRouteList(listQuery);
  const routeCount = routeCounts[scope];

  if (isOffline) return offlineState;
  if (!text) return <RecentKeywords onSelect={onSelectRecent} />;
  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.chipBar}
        contentContainerStyle={styles.chips}
      >
        <FiltersButton onPress={() => navigation.navigate('Filters', { [scope]: text })} />
        <ChoiceChip
          role="radio"
          label={formatScopeLabel('Keyword', routeCounts.q)}
          isSelected={scope === 'q'}
          onPress={() => setScopeChoice({ scope: 'q', text })}
        />
        <ChoiceChip
          role="radio"
          label={formatScopeLabel('Maker', routeCounts.maker)}
          isSelected={scope === 'maker'}
          onPress={() => setScopeChoice({ scope: 'maker', text })}
        />
      </ScrollView>
      {Boolean(routeCount) && (
        <ResultsHeader
          title={formatCount(routeCount ?? 0, 'route')}
          isUpdating={routes.isPlaceholderData}
          isSortable
        />
      )}
      <RouteResultList
        query={routes}
        searchKey={JSON.stringify(listQuery)}
        emptyState={
          countActiveFilters(filters) > 0 ? (
            <ClearFiltersPrompt hint="Clear them to search all routes." />
          ) : (
            <EmptyState
              icon="text-search"
              tone="neutral"
              title="No routes found"
              hint="Try other words, or look the place up under Places."
            />
          )
        }
        {...listOptions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chipBar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
