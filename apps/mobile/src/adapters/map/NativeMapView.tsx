import { MIN_TILE_ZOOM } from '@fernmile/contracts';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type Camera, type MapPressEvent, type Region } from 'react-native-maps';

import {
  createCenteredScene,
  dispatchMapPress,
  getContentSize,
  getViewCamera,
  getViewport,
  useMapSize,
  useStablePadding,
} from '../../shared/map';
import type { MapViewport, MapViewProps } from '../../shared/ports';
import { convertRegion, fromLatLng, getZoomFields, toLatLng } from './nativeCamera';
import { NativeCameraController } from './NativeCameraController';
import { getLineKey, NativeLine } from './NativeLine';
import { getMarkerKey, NativeMarker, NativeUserPosition } from './NativeMarker';
import { getTileLayerKey, NativeTileLayer } from './NativeTileLayer';

const FIXED_PROPS = {
  style: StyleSheet.absoluteFill,
  // The outdoor tiles, and the colors of lines and markers, are made for a light map.
  userInterfaceStyle: 'light',
  rotateEnabled: false,
  pitchEnabled: false,
  showsCompass: false,
  showsIndoors: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  // Otherwise Google Maps consumes a press on the label of a point of interest.
  poiClickEnabled: false,
} as const;

/** Google Maps on Android, Apple Maps on iOS. */
export function NativeMapView(props: MapViewProps): ReactElement {
  const { lines = [], markers = [], userPosition, isInteractive = true } = props;
  const padding = useStablePadding(props.padding);
  const { size, hasLayout, handleLayout } = useMapSize();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [headingDeg, setHeadingDeg] = useState(0);
  const [controller] = useState(
    () =>
      new NativeCameraController({
        initialTarget: props.initialView,
        initialCamera: getViewCamera(props.initialView, size, padding),
        onHeadingChange: setHeadingDeg,
      }),
  );
  // Constant, because iOS applies a changed value again. Android requires every field.
  const [initialCamera] = useState<Camera>(() => ({
    center: toLatLng(controller.camera.center),
    heading: 0,
    pitch: 0,
    ...getZoomFields(controller.camera, size.height),
  }));
  const [isAtTileZoom, setIsAtTileZoom] = useState(controller.camera.zoom >= MIN_TILE_ZOOM);

  useImperativeHandle(props.ref, () => controller, [controller]);

  function reportViewport(viewport: MapViewport): void {
    setIsAtTileZoom(viewport.zoom >= MIN_TILE_ZOOM);
    props.onViewportChange?.(viewport);
  }

  // The native map does not always emit a region event for its initial view.
  const reportInitialViewport = useEffectEvent(() => {
    const camera = getViewCamera(props.initialView, size, padding);
    reportViewport(getViewport(createCenteredScene(size, camera, padding), padding));
  });

  useEffect(() => {
    if (hasLayout) reportInitialViewport();
  }, [hasLayout]);

  useEffect(() => {
    if (isReady && hasLayout && mapRef.current) controller.attachMap(mapRef.current, size.height);
  }, [controller, isReady, hasLayout, size, padding]);

  function handleMoveEnd(region: Region): void {
    // A map without a layout reports an empty region.
    if (region.latitudeDelta <= 0) return;
    const viewport = convertRegion(region, getContentSize(size, padding), headingDeg);
    controller.handleMoveEnd(viewport);
    reportViewport(viewport);
  }

  function handleGesture(): void {
    controller.cancelTarget();
    props.onUserGesture?.();
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === 'marker-press') return;
    dispatchMapPress(props, fromLatLng(nativeEvent.coordinate), controller.camera.zoom);
  }

  // `minimumZ` would do the same, but makes Android dereference a null URL.
  const tileSource = isAtTileZoom ? props.tileSource : null;
  const tileLayerKey = tileSource ? getTileLayerKey(tileSource) : '';
  const hidesProviderMap = tileSource?.kind === 'local' && tileSource.hidesProviderMap;

  return (
    <View
      style={[StyleSheet.absoluteFill, { pointerEvents: isInteractive ? 'auto' : 'none' }]}
      testID={props.testID}
      onLayout={handleLayout}
      // Apple Maps never sets `isGesture`, and `onPanDrag` misses some pinches.
      onTouchMove={({ nativeEvent }) => nativeEvent.touches.length > 1 && handleGesture()}
    >
      <MapView
        {...FIXED_PROPS}
        ref={mapRef}
        accessibilityLabel={props.accessibilityLabel}
        initialCamera={initialCamera}
        mapPadding={padding}
        mapType={hidesProviderMap ? 'none' : 'standard'}
        onMapReady={() => setIsReady(true)}
        onRegionChangeStart={(_region, { isGesture }) => isGesture && handleGesture()}
        onRegionChangeComplete={handleMoveEnd}
        onPanDrag={handleGesture}
        onDoublePress={handleGesture}
        onPress={handlePress}
      >
        {tileSource && <NativeTileLayer key={tileLayerKey} tileSource={tileSource} />}
        {lines.map((line, index) => (
          <NativeLine
            key={getLineKey(line, lines.slice(0, index), tileLayerKey)}
            line={line}
            index={index}
          />
        ))}
        {markers.map((marker, index) => (
          <NativeMarker
            key={getMarkerKey(marker)}
            marker={marker}
            zIndex={index + 1}
            handlers={props}
          />
        ))}
        {userPosition && (
          <NativeUserPosition
            userPosition={userPosition}
            cameraHeadingDeg={headingDeg}
            // The arrow covers markers. The dot stays beneath them, so that they can be pressed.
            zIndex={userPosition.headingDeg === null ? 0 : markers.length + 1}
          />
        )}
      </MapView>
    </View>
  );
}
