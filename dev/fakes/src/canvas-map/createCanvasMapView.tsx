import {
  dispatchMapPress,
  type MapScene,
  type Point,
  unprojectPoint,
  useComputedScene,
} from '@fernmile/mobile/src/shared/map';
import type { MapViewComponent, MapViewProps } from '@fernmile/mobile/src/shared/ports';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CanvasMarker, UserPositionMarker } from './CanvasMarker';
import { GestureSurface } from './GestureSurface';
import { LineLayer } from './LineLayer';
import { type LocalTileReader, MIN_TILE_DISPLAY_ZOOM, TileLayer } from './TileLayer';
import { LAND_COLOR, WorldLayer } from './WorldLayer';

interface CanvasMapOptions {
  readLocalTile: LocalTileReader;
}

/** A map without a provider, for the browser preview, tests, and phones with no Google Maps key. */
export function createCanvasMapView({ readLocalTile }: CanvasMapOptions): MapViewComponent {
  return function CanvasMapView(props: MapViewProps): ReactElement {
    const { lines = [], markers = [], userPosition, tileSource, isInteractive = true } = props;
    const { scene, moveScene, endMove, handleLayout } = useComputedScene(props);
    const isAtTileZoom = scene.camera.zoom >= MIN_TILE_DISPLAY_ZOOM;

    function handleMove(movedScene: MapScene): void {
      moveScene(movedScene);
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
        <GestureSurface scene={scene} onMove={handleMove} onMoveEnd={endMove} onTap={handleTap} />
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
