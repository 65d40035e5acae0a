import type { Route, RouteCluster } from '@fernmile/contracts';
import { intersectsBoundingBox, toPosition } from '@fernmile/geometry';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { AppMap } from '../../../shared/components';
import { useIsOffline } from '../../../shared/hooks';
import type { MapPadding, MapViewProps, TileSource } from '../../../shared/ports';
import { useDownloadedRoutes, useDownloadTileSource } from '../../downloads';
import { buildEndpointMarkers, buildRouteLine } from '../../routes';
import type { DiscoverCamera } from '../hooks/useDiscoverCamera';
import { useDiscoverViewport } from '../hooks/useDiscoveryState';
import { useVisibleClusters } from '../hooks/useVisibleClusters';
import {
  buildClusterMarker,
  buildPlaceMarkers,
  getClusterMarkerId,
} from '../services/clusterMarkers';
import { useDiscoveryService } from '../services/discoveryService';

const WORLD_VIEW: MapViewProps['initialView'] = { center: [10, 30], zoom: 1 };

/** Without a connection: the stored map of the previewed route, or of any download in view. */
function useOfflineTileSource(previewedRouteId: string | undefined): TileSource | null {
  const isOffline = useIsOffline();
  const viewport = useDiscoverViewport();
  const downloadInView = useDownloadedRoutes().find(
    ({ route }) => viewport && intersectsBoundingBox(route.bbox, viewport.bbox),
  );
  return useDownloadTileSource(
    isOffline ? (previewedRouteId ?? downloadInView?.route.id) : undefined,
  );
}

interface DiscoverMapProps {
  camera: DiscoverCamera;
  padding: MapPadding;
  /** Its line replaces the clusters. */
  previewedRoute: Route | undefined;
  onClusterPress: (cluster: RouteCluster) => void;
  onPress: () => void;
}

export function DiscoverMap({
  camera,
  padding,
  previewedRoute,
  onClusterPress,
  onPress,
}: DiscoverMapProps): ReactNode {
  const clusters = useVisibleClusters();
  const searchedPlace = useStore(useDiscoveryService().mapStore, (state) => state.searchedPlace);
  const tileSource = useOfflineTileSource(previewedRoute?.id);
  const lines = useMemo(
    () => previewedRoute && [buildRouteLine(previewedRoute.geometry)],
    [previewedRoute],
  );
  const markers = useMemo(
    () => [
      ...buildPlaceMarkers(searchedPlace),
      ...(previewedRoute ? buildEndpointMarkers(previewedRoute) : clusters.map(buildClusterMarker)),
    ],
    [clusters, previewedRoute, searchedPlace],
  );

  return (
    <AppMap
      ref={camera.mapRef}
      accessibilityLabel="Map of routes"
      initialView={WORLD_VIEW}
      padding={padding}
      lines={lines}
      markers={markers}
      tileSource={tileSource}
      userPosition={
        camera.devicePosition && { position: toPosition(camera.devicePosition), headingDeg: null }
      }
      onViewportChange={camera.handleViewportChange}
      onUserGesture={camera.handleUserGesture}
      onPress={() => onPress()}
      onMarkerPress={(markerId) => {
        const cluster = clusters.find((candidate) => getClusterMarkerId(candidate) === markerId);
        if (cluster) onClusterPress(cluster);
      }}
    />
  );
}
