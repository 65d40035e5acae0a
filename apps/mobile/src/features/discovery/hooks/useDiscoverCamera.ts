import { type BoundingBox, type LatLon, toPosition } from '@fernmile/geometry';
import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useStore } from 'zustand';

import {
  type LocationSource,
  type MapCamera,
  type MapViewHandle,
  type MapViewport,
  useDependencies,
} from '../../../shared/ports';
import { useDiscoveryService } from '../services/discoveryService';

const PAN_DEBOUNCE_MS = 600;
const NEARBY_ZOOM = 12;

export interface DiscoverCamera {
  mapRef: RefObject<MapViewHandle | null>;
  devicePosition: LatLon | null;
  moveCamera: (camera: Partial<MapCamera>) => void;
  fitBounds: (bbox: BoundingBox) => void;
  showDevicePosition: (position: LatLon) => void;
  handleViewportChange: (viewport: MapViewport) => void;
  handleUserGesture: () => void;
}

/** Asks for access at the first launch only. Later, the locate button asks again. */
async function findStartPosition(locationSource: LocationSource): Promise<LatLon | null> {
  if ((await locationSource.getAccess()) === 'undetermined') await locationSource.requestAccess();
  return locationSource.getCurrentPosition();
}

/** Moves the map, and publishes its viewport: at once after the app's moves, debounced after the user's. */
export function useDiscoverCamera(): DiscoverCamera {
  const { locationSource } = useDependencies();
  const { mapStore } = useDiscoveryService();
  const mapRef = useRef<MapViewHandle>(null);
  const lastMoverRef = useRef<'app' | 'user' | null>(null);
  const [devicePosition, setDevicePosition] = useState<LatLon | null>(null);

  const publishViewport = useDebouncedCallback(
    (viewport: MapViewport) => mapStore.setState({ viewport }),
    PAN_DEBOUNCE_MS,
  );
  const moveCamera = useCallback((camera: Partial<MapCamera>) => {
    lastMoverRef.current = 'app';
    mapRef.current?.moveCamera(camera);
  }, []);
  const fitBounds = useCallback((bbox: BoundingBox) => {
    lastMoverRef.current = 'app';
    mapRef.current?.fitBounds(bbox);
  }, []);

  useEffect(() => {
    void findStartPosition(locationSource).then((position) => {
      if (!position) return;
      setDevicePosition(position);
      // A late fix must not pull the map away from where the user has gone.
      if (!lastMoverRef.current) moveCamera({ center: toPosition(position), zoom: NEARBY_ZOOM });
    });
  }, [locationSource, moveCamera]);

  // A native map ignores camera moves while another screen covers it.
  const isFocused = useIsFocused();
  const searchedPlace = useStore(mapStore, (state) => state.searchedPlace);
  const shownPlaceRef = useRef(searchedPlace);
  useEffect(() => {
    if (!isFocused || searchedPlace === shownPlaceRef.current) return;
    shownPlaceRef.current = searchedPlace;
    if (searchedPlace) fitBounds(searchedPlace.bbox);
  }, [isFocused, searchedPlace, fitBounds]);

  return {
    mapRef,
    devicePosition,
    moveCamera,
    fitBounds,
    showDevicePosition: (position) => {
      const zoom = Math.max(mapStore.getState().viewport?.zoom ?? 0, NEARBY_ZOOM);
      mapStore.setState({ searchedPlace: null });
      setDevicePosition(position);
      moveCamera({ center: toPosition(position), zoom });
    },
    handleViewportChange: (viewport) => {
      publishViewport(viewport);
      if (lastMoverRef.current === 'app') publishViewport.flush();
    },
    handleUserGesture: () => {
      lastMoverRef.current = 'user';
    },
  };
}
