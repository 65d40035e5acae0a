import type { RouteSort } from '@fernmile/contracts';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useCurrentUser } from '../../../shared/hooks';
import type { MapViewport } from '../../../shared/ports';
import { useDiscoveryService } from '../services/discoveryService';
import type { RouteFilters } from '../services/routeFilters';

/** The applied filters. "Following" rests while the session is expired, so that browsing still works. */
export function useRouteFilters(): RouteFilters {
  const filters = useStore(useDiscoveryService().searchStore, (state) => state.filters);
  const isSignedIn = useCurrentUser() !== null;
  return useMemo(
    () => (isSignedIn ? filters : { ...filters, isFollowingOnly: false }),
    [filters, isSignedIn],
  );
}

export function useRouteSort(): RouteSort {
  return useStore(useDiscoveryService().searchStore, (state) => state.sort);
}

/** What Discover's map shows; `null` until it has been laid out. */
export function useDiscoverViewport(): MapViewport | null {
  return useStore(useDiscoveryService().mapStore, (state) => state.viewport);
}
