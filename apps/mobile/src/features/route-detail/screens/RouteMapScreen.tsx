import type { Route } from '@fernmile/contracts';
import { getCumulativeDistancesM, getPositionAtDistance, toPosition } from '@fernmile/geometry';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppMap,
  AppText,
  ElevationChart,
  MapLayerButton,
  MapZoomButtons,
  ScreenFooter,
} from '../../../shared/components';
import { mapColors, spacing } from '../../../shared/design';
import { useIsOffline, usePreference } from '../../../shared/hooks';
import type { RootScreenProps } from '../../../shared/navigator';
import type { MapMarker, MapViewHandle } from '../../../shared/ports';
import { useDownloadTileSource } from '../../downloads';
import { buildEndpointMarkers, buildPoiMarker, buildRouteLine, useRouteData } from '../../routes';
import { FloatingBackButton } from '../components/FloatingBackButton';
import { PoiSummary } from '../components/PoiSummary';
import { RouteStatus } from '../components/RouteStatus';

const POI_ZOOM = 16;

function RouteMap({ route, initialPoiId }: { route: Route; initialPoiId?: string }): ReactNode {
  const insets = useSafeAreaInsets();
  const prefersProviderMap = usePreference('mapLayer') === 'standard';
  const isOffline = useIsOffline();
  const tileSource = useDownloadTileSource(prefersProviderMap && !isOffline ? undefined : route.id);
  const mapRef = useRef<MapViewHandle>(null);
  const [selectedMarkerId, setSelectedMarkerId] = useState(initialPoiId);
  const [profilePositionM, setProfilePositionM] = useState<number>();
  const lines = useMemo(() => [buildRouteLine(route.geometry)], [route.geometry]);
  const distancesM = useMemo(() => getCumulativeDistancesM(route.geometry), [route.geometry]);
  const selectedPoi = route.pois.find((poi) => poi.id === selectedMarkerId);

  const markers: MapMarker[] = [
    ...route.pois.map((poi) => buildPoiMarker(poi, poi === selectedPoi ? 'pin' : 'dot')),
    ...buildEndpointMarkers(route),
  ];
  if (profilePositionM !== undefined) {
    markers.push({
      id: 'profile-position',
      position: getPositionAtDistance(route.geometry, distancesM, profilePositionM),
      appearance: { kind: 'dot', color: mapColors.selectedPin },
      accessibilityLabel: 'Position on the elevation profile',
    });
  }

  return (
    <>
      <AppMap
        ref={mapRef}
        accessibilityLabel="Route map"
        initialView={
          selectedPoi ? { center: toPosition(selectedPoi), zoom: POI_ZOOM } : { bbox: route.bbox }
        }
        padding={{ top: insets.top, right: spacing.section, bottom: 0, left: 0 }}
        lines={lines}
        markers={markers}
        tileSource={tileSource}
        onMarkerPress={setSelectedMarkerId}
        onPress={() => setSelectedMarkerId(undefined)}
      />
      <FloatingBackButton />
      <View style={[styles.controls, { top: insets.top + spacing.sm }]}>
        <MapLayerButton />
        <MapZoomButtons onZoom={(deltaZoom) => mapRef.current?.changeZoom(deltaZoom)} />
      </View>
      <ScreenFooter>
        {selectedPoi ? (
          <PoiSummary poi={selectedPoi} />
        ) : (
          <>
            <AppText variant="subtitle" numberOfLines={1}>
              {route.title}
            </AppText>
            <ElevationChart
              geometry={route.geometry}
              height={80}
              positionM={profilePositionM}
              onScrub={setProfilePositionM}
              showsDistanceAxis
            />
          </>
        )}
      </ScreenFooter>
    </>
  );
}

export function RouteMapScreen({ route: { params } }: RootScreenProps<'RouteMap'>): ReactNode {
  const { route, query } = useRouteData(params);
  return route ? (
    <RouteMap route={route} initialPoiId={params.poiId} />
  ) : (
    <RouteStatus query={query} />
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: spacing.gutter, gap: spacing.sm },
});
