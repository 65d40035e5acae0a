import { MAX_PAGE_SIZE, type Page, type RouteCluster } from '@fernmile/contracts';
import { expandBoundingBox, getBoundingBox, getDistanceM, toPosition } from '@fernmile/geometry';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { getErrorMessage } from '../../../shared/api';
import { useApiClient, useIsOffline, useShowToast } from '../../../shared/hooks';
import type { RouteReference } from '../../../shared/navigator';
import { useDiscoveryService } from '../services/discoveryService';
import { toFilterQuery } from '../services/routeFilters';
import type { DiscoverCamera } from './useDiscoverCamera';
import { useDiscoverViewport, useRouteFilters } from './useDiscoveryState';
import { type RouteResult, useOfflineRoutes } from './useOfflineRoutes';

const CLUSTER_ZOOM_STEP = 2;
/** After this time, the map zooms in on a cluster without waiting for its routes. */
const SLOW_LOOKUP_MS = 400;
/** Routes that start this close together share a trailhead, which no zoom would separate. */
const TRAILHEAD_RADIUS_M = 100;

interface RouteSelection {
  /** The previewed routes: none, one, or all that share a trailhead. */
  references: RouteReference[];
  selectCluster: (cluster: RouteCluster) => void;
  clearSelection: () => void;
}

function getStartDistanceM(route: RouteResult, cluster: RouteCluster): number {
  return getDistanceM(toPosition(route.start), toPosition(cluster));
}

/** A pin previews its route. A cluster zooms in on its routes' starts. */
export function useRouteSelection(camera: DiscoverCamera): RouteSelection {
  const apiClient = useApiClient();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const { mapStore } = useDiscoveryService();
  const viewport = useDiscoverViewport();
  const filters = useRouteFilters();
  const offlineRoutes = useOfflineRoutes(filters);
  const [references, setReferences] = useState<RouteReference[]>([]);

  useEffect(
    () =>
      mapStore.subscribe((state, previousState) => {
        if (state.searchedPlace !== previousState.searchedPlace) setReferences([]);
      }),
    [mapStore],
  );

  /** The routes that start nearest to a cluster stand for its members. */
  const memberLookup = useMutation({
    mutationFn: async (cluster: RouteCluster): Promise<RouteResult[]> => {
      const { lat, lon, routeCount } = cluster;
      if (isOffline) {
        return [...offlineRoutes]
          .sort(
            (first, second) =>
              getStartDistanceM(first, cluster) - getStartDistanceM(second, cluster),
          )
          .slice(0, routeCount);
      }
      const query = {
        ...toFilterQuery(filters),
        bbox: viewport?.bbox,
        sort: 'proximity',
        lat,
        lon,
        limit: routeCount,
      };
      return (await apiClient.sendRequest<Page<RouteResult>>('GET', '/routes', { query })).items;
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });

  function zoomToCluster(cluster: RouteCluster): void {
    camera.moveCamera({
      center: toPosition(cluster),
      zoom: (viewport?.zoom ?? 0) + CLUSTER_ZOOM_STEP,
    });
  }
  const scheduleZoom = useDebouncedCallback(zoomToCluster, SLOW_LOOKUP_MS);

  function showMembers(routes: RouteResult[], cluster: RouteCluster): void {
    scheduleZoom.cancel();
    if (routes.every((route) => getStartDistanceM(route, cluster) <= TRAILHEAD_RADIUS_M)) {
      setReferences(routes.map(({ id, shareToken }) => ({ routeId: id, shareToken })));
    } else {
      const startsBox = getBoundingBox(routes.map(({ start }) => toPosition(start)));
      camera.fitBounds(expandBoundingBox(startsBox, TRAILHEAD_RADIUS_M));
    }
  }

  return {
    references,
    clearSelection: () => setReferences([]),
    selectCluster: (cluster) => {
      const { routeId, routeCount } = cluster;
      memberLookup.reset();
      scheduleZoom.cancel();
      if (routeId) {
        const shareToken = isOffline
          ? offlineRoutes.find(({ id }) => id === routeId)?.shareToken
          : undefined;
        setReferences([{ routeId, shareToken }]);
      } else if (routeCount <= MAX_PAGE_SIZE) {
        scheduleZoom(cluster);
        memberLookup.mutate(cluster, { onSuccess: showMembers });
      } else {
        zoomToCluster(cluster);
      }
    },
  };
}
