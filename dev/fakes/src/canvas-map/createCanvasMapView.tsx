import {
  dispatchMapPress,
  getViewport,
  type MapScene,
  type Point,
  unprojectPoint,
} from '@fernmile/mobile/src/shared/map';
import type {
  MapViewComponent,
  MapViewport,
  MapViewProps,
} from '@fernmile/mobile/src/shared/ports';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CanvasMarker, UserPositionMarker } from './CanvasMarker';
import { GestureSurface } from './GestureSurface';
import { LineLayer } from './LineLayer';
import { type LocalTileReader, MIN_TILE_DISPLAY_ZOOM, TileLayer } from './TileLayer';
import { useCanvasScene } from './useCanvasScene';
import { LAND_COLOR, WorldLayer } from './WorldLayer';

interface CanvasMapOptions {
  readLocalTile: LocalTileReader;
}

/** A map without a provider, for the browser preview, tests, and phones with no Google Maps key. */
export function createCanvasMapView({ readLocalTile }: CanvasMapOptions): MapViewComponent {
  return function CanvasMapView(props: MapViewProps): ReactElement {
    const { lines = [], markers = [], userPosition, tileSource, isInteractive = true } = props;
    const { scene, padding, setScene, handleLayout } = useCanvasScene(props);
    const [isMoving, setIsMoving] = useState(false);
    const isAtTileZoom = scene.camera.zoom >= MIN_TILE_DISPLAY_ZOOM;

    const reportViewport = useEffectEvent((viewport: MapViewport) =>
      props.onViewportChange?.(viewport),
    );
    useEffect(() => {
      if (!isMoving) reportViewport(getViewport(scene, padding));
    }, [scene, padding, isMoving]);

    function handleMove(movedScene: MapScene): void {
      setIsMoving(true);
      setScene(movedScene);
      props.onUserGesture?.();
    }

    function handleTap(point: Point): void {
      dispatchMapPress(props, unprojectPoint(scene, point), scene.camera.zoom);
    }

    return (
      <View
        role="group"
        aria-label={props.accessibilityLabel}
        testID={props.testID}
        style={[styles.map, !isInteractive && styles.inactive]}
        onLayout={handleLayout}
      >
        {!isAtTileZoom && <WorldLayer scene={scene} />}
        {isAtTileZoom && tileSource && (
          <TileLayer scene={scene} tileSource={tileSource} readLocalTile={readLocalTile} />
        )}
        <LineLayer lines={lines} scene={scene} />
        <GestureSurface
          scene={scene}
          onMove={handleMove}
          onMoveEnd={() => setIsMoving(false)}
          onTap={handleTap}
        />
        {userPosition?.headingDeg === null && (
          <UserPositionMarker userPosition={userPosition} scene={scene} />
        )}
        {markers.map((marker) => (
          <CanvasMarker
            key={marker.id}
            marker={marker}
            scene={scene}
            onMarkerPress={props.onMarkerPress}
            onMarkerDrag={props.onMarkerDrag}
            onMarkerDragEnd={props.onMarkerDragEnd}
          />
        ))}
        {userPosition && userPosition.headingDeg !== null && (
          <UserPositionMarker userPosition={userPosition} scene={scene} />
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: LAND_COLOR },
  inactive: { pointerEvents: 'none' },
});
