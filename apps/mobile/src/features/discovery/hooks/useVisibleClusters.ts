import type { RouteCluster } from '@fernmile/contracts';
import { containsPosition, toPosition } from '@fernmile/geometry';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { useIsOffline } from '../../../shared/hooks';
import { mergeOverlappingClusters, toRouteCluster } from '../services/clusterMarkers';
import { toFilterQuery } from '../services/routeFilters';
import { useRouteClusters } from './useDiscoveryQueries';
import { useDiscoverViewport, useRouteFilters } from './useDiscoveryState';
import { useOfflineRoutes } from './useOfflineRoutes';

/** The clusters of the view or, without a connection, of the downloaded routes. */
export function useVisibleClusters(): RouteCluster[] {
  const isOffline = useIsOffline();
  const viewport = useDiscoverViewport();
  const filters = useRouteFilters();
  const offlineRoutes = useOfflineRoutes(filters);
  // The native map loses track of markers that change while another screen covers it.
  const isFocused = useIsFocused();
  const onlineClusters = useRouteClusters(
    viewport && isFocused
      ? { ...toFilterQuery(filters), bbox: viewport.bbox, zoom: viewport.zoom }
      : null,
  );

  return useMemo(() => {
    if (!viewport) return [];
    const clusters = isOffline ? offlineRoutes.map(toRouteCluster) : (onlineClusters ?? []);
    // At town scale, a route that crosses the view can start outside it.
    const clustersInView = clusters.filter((cluster) =>
      containsPosition(viewport.bbox, toPosition(cluster)),
    );
    return mergeOverlappingClusters(clustersInView, viewport.zoom);
  }, [viewport, isOffline, offlineRoutes, onlineClusters]);
}
