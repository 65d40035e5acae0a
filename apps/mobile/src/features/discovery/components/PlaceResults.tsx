import type { Place } from '@fernmile/contracts';
import type { LatLon } from '@fernmile/geometry';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { type AppButtonProps, EmptyState, QueryStatus } from '../../../shared/components';
import { spacing, usePalette } from '../../../shared/design';
import { useIsOffline, useIsSlow } from '../../../shared/hooks';
import { usePlaceSearch, useRegions } from '../hooks/useDiscoveryQueries';
import { useSettledSearchText } from '../hooks/useSettledSearchText';
import { toRegionPlace } from '../services/coverage';
import { useDiscoveryService } from '../services/discoveryService';
import { OfflineNotice } from './OfflineRouteList';
import { PlaceRows, SearchHeading, SearchScrollView } from './SearchRows';

const MAX_SUGGESTED_REGION_COUNT = 10;

type SelectPlace = (place: Place) => void;

function PlaceSuggestions({ onSelect }: { onSelect: SelectPlace }): ReactNode {
  const { searchStore } = useDiscoveryService();
  const recentPlaces = useStore(searchStore, (state) => state.recentPlaces);
  const regions = (useRegions() ?? []).slice(0, MAX_SUGGESTED_REGION_COUNT);
  return (
    <>
      {recentPlaces.length > 0 && (
        <SearchHeading
          title="Recent searches"
          onClear={() => searchStore.setState({ recentPlaces: [] })}
        />
      )}
      <PlaceRows places={recentPlaces} isRecent onSelect={onSelect} />
      {regions.length > 0 && <SearchHeading title="Regions to explore" />}
      <PlaceRows places={regions.map(toRegionPlace)} onSelect={onSelect} />
      {recentPlaces.length + regions.length === 0 && (
        <EmptyState
          icon="map-search-outline"
          title="Where to?"
          hint="Search for a town, region, peak or address."
        />
      )}
    </>
  );
}

function FoundPlaces({
  query,
  emptyStateAction,
  onSelect,
}: {
  query: UseQueryResult<{ items: Place[] }>;
  emptyStateAction: AppButtonProps | undefined;
  onSelect: SelectPlace;
}): ReactNode {
  const isSlow = useIsSlow(query.isPlaceholderData);
  const palette = usePalette();
  const places = query.data?.items ?? [];
  if (places.length > 0) {
    return (
      <>
        <PlaceRows places={places} onSelect={onSelect} />
        {isSlow && (
          <ActivityIndicator color={palette.action} aria-label="Loading" style={styles.spinner} />
        )}
      </>
    );
  }
  if (!query.data || query.isPlaceholderData) return <QueryStatus query={query} />;
  return (
    <EmptyState
      icon="map-marker-question-outline"
      tone="neutral"
      title="No places found"
      hint="Check the spelling, or try the nearest town."
      action={emptyStateAction}
    />
  );
}

interface PlaceResultsProps {
  searchText: string;
  /** Nearer places rank higher. */
  origin: LatLon | null;
  onSelect: SelectPlace;
  /** Replaces the notice that shows while the server is unreachable. */
  offlineState?: ReactNode;
  /** Offered when no place matches. */
  emptyStateAction?: AppButtonProps;
}

/** Searches as the user types, and suggests recent places until they do. */
export function PlaceResults({
  searchText,
  origin,
  onSelect,
  offlineState,
  emptyStateAction,
}: PlaceResultsProps): ReactNode {
  const isOffline = useIsOffline();
  const settledText = useSettledSearchText(searchText);
  const query = usePlaceSearch(settledText, origin);
  if (isOffline) {
    return (
      offlineState ?? (
        <SearchScrollView>
          <OfflineNotice />
        </SearchScrollView>
      )
    );
  }
  return (
    <SearchScrollView>
      {settledText ? (
        <FoundPlaces query={query} emptyStateAction={emptyStateAction} onSelect={onSelect} />
      ) : (
        <PlaceSuggestions onSelect={onSelect} />
      )}
    </SearchScrollView>
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', top: spacing.xxl, right: spacing.gutter },
});
