import type { Activity } from '@fernmile/contracts';
import { getDistanceM, getMetersPerDegreeLon } from '@fernmile/geometry';
import { getLinePosition } from '@fernmile/guidance-engine';
import { type ReactNode, type RefObject, useEffect, useState } from 'react';

import { AppMap } from '../../../shared/components';
import { usePreference, useShowToast } from '../../../shared/hooks';
import type { MapPadding, MapViewHandle } from '../../../shared/ports';
import { useDownloadTileSource } from '../../downloads';
import { useGuidanceSession, useGuidanceState } from '../hooks/useGuidanceSession';
import { useMapFeatures } from '../hooks/useMapFeatures';
import { formatCueDistance } from '../services/describeDirections';

const TILE_SIZE = 256;
const DEFAULT_ZOOM = 16;
const INITIAL_ZOOMS: Partial<Record<Activity, number>> = {
  walk: 17,
  horse: 17,
  motorcycle: 15,
  antique_car: 15,
};

interface GuidanceMapProps {
  mapRef: RefObject<MapViewHandle | null>;
  padding: MapPadding;
}

export function GuidanceMap({ mapRef, padding }: GuidanceMapProps): ReactNode {
  const session = useGuidanceSession();
  const { route, guidanceRoute } = session.plan;
  const units = usePreference('units');
  const showToast = useShowToast();
  const tileSource = useDownloadTileSource(route.id);
  const location = useGuidanceState((state) => state.location);
  const isFollowing = useGuidanceState((state) => state.recenterAtMs === null);
  const progressM = useGuidanceState((state) => state.trip.progressM);
  const [initialView] = useState(() => ({
    center: getLinePosition(guidanceRoute.line, progressM),
    zoom: INITIAL_ZOOMS[route.activity] ?? DEFAULT_ZOOM,
  }));
  const [zoomLevel, setZoomLevel] = useState(initialView.zoom);
  const metersPerDp = (getMetersPerDegreeLon(route.start.lat) * 360) / (TILE_SIZE * 2 ** zoomLevel);
  const { lines, markers } = useMapFeatures(metersPerDp);

  useEffect(() => {
    if (!isFollowing || !location) return;
    // The zoom is omitted, so that the user's own stays.
    mapRef.current?.moveCamera({ center: location.position, headingDeg: location.headingDeg ?? 0 });
  }, [isFollowing, location, mapRef]);

  function describeMarker(markerId: string): void {
    const marker = markers.find(({ id }) => id === markerId);
    if (!marker) return;
    const distanceText =
      location && formatCueDistance(getDistanceM(location.position, marker.position), units);
    showToast(
      distanceText
        ? `${marker.accessibilityLabel}, ${distanceText} away`
        : marker.accessibilityLabel,
    );
  }

  return (
    <AppMap
      ref={mapRef}
      accessibilityLabel="Navigation map"
      initialView={initialView}
      padding={padding}
      tileSource={tileSource}
      lines={lines}
      markers={markers}
      userPosition={location}
      onUserGesture={() => session.reportMapGesture()}
      onViewportChange={({ zoom }) => setZoomLevel(Math.round(zoom))}
      onMarkerPress={describeMarker}
    />
  );
}
