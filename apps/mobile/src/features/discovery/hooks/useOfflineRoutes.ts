import type { ListedRoute } from '@fernmile/contracts';
import { useMemo } from 'react';

import { useDownloadedRoutes } from '../../downloads';
import { matchesFilters, matchesSearchText, type RouteFilters } from '../services/routeFilters';

/** A downloaded route can be one that only a share link gives access to. */
export type RouteResult = ListedRoute & { shareToken?: string };

export function useOfflineRoutes(filters: RouteFilters, searchText = ''): RouteResult[] {
  const downloads = useDownloadedRoutes();
  return useMemo(
    () =>
      downloads
        .map(({ route, shareToken }) => ({ ...route, shareToken }))
        .filter((route) => matchesFilters(route, filters) && matchesSearchText(route, searchText)),
    [downloads, filters, searchText],
  );
}
