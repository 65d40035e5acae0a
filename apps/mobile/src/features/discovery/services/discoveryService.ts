import type { Place, RouteSort } from '@fernmile/contracts';
import { createStore, type StoreApi } from 'zustand';

import type { AppContext, FeatureService } from '../../../shared/appContext';
import { createServiceContext } from '../../../shared/hooks';
import type { MapViewport } from '../../../shared/ports';
import { createPersistedStore } from '../../../shared/store/persistedStore';
import { NO_FILTERS, type RouteFilters } from './routeFilters';

const MAX_RECENT_COUNT = 8;

interface SearchState {
  filters: RouteFilters;
  sort: RouteSort;
  /** Newest first. */
  recentPlaces: Place[];
  recentKeywords: string[];
}

interface MapState {
  /** The view whose routes Discover shows. It lags behind the map during a gesture. */
  viewport: MapViewport | null;
  /** The place that the user picked in Search. */
  searchedPlace: Place | null;
}

export interface DiscoveryService extends FeatureService {
  /** Kept across launches. */
  searchStore: StoreApi<SearchState>;
  mapStore: StoreApi<MapState>;
  showPlace: (place: Place) => void;
  rememberKeywords: (keywords: string) => void;
}

export function getPlaceKey({ name, featureType, lat, lon }: Place): string {
  return [name, featureType, lat, lon].join('|');
}

function addRecentItem<Item>(items: Item[], item: Item, getKey: (item: Item) => string): Item[] {
  const otherItems = items.filter((other) => getKey(other) !== getKey(item));
  return [item, ...otherItems].slice(0, MAX_RECENT_COUNT);
}

export function createDiscoveryService({ dependencies }: AppContext): DiscoveryService {
  const searchStore = createPersistedStore<SearchState>({
    keyValueStore: dependencies.keyValueStore,
    storageKey: 'discovery',
    formatVersion: 1,
    initialState: { filters: NO_FILTERS, sort: 'score', recentPlaces: [], recentKeywords: [] },
  });
  const mapStore = createStore<MapState>(() => ({ viewport: null, searchedPlace: null }));

  return {
    searchStore,
    mapStore,

    showPlace: (place) => {
      // A copy, so that picking the same place again moves the map back to it.
      mapStore.setState({ searchedPlace: { ...place } });
      void searchStore.setState(({ recentPlaces }) => ({
        recentPlaces: addRecentItem(recentPlaces, place, getPlaceKey),
      }));
    },

    rememberKeywords: (keywords) => {
      if (keywords === '') return;
      void searchStore.setState(({ recentKeywords }) => ({
        recentKeywords: addRecentItem(recentKeywords, keywords, (text) => text.toLowerCase()),
      }));
    },

    restoreState: async () => searchStore.persist.rehydrate(),

    // Recent searches can reveal a member's home address.
    clearAccountData: async () => {
      mapStore.setState({ searchedPlace: null });
      await searchStore.setState(({ filters }) => ({
        filters: { ...filters, isFollowingOnly: false },
        recentPlaces: [],
        recentKeywords: [],
      }));
    },
  };
}

export const [DiscoveryServiceContext, useDiscoveryService] =
  createServiceContext<DiscoveryService>('DiscoveryServiceContext');
