import type { Position } from '@fernmile/geometry';
import {
  getMarkerFrame,
  type MapScene,
  type MarkerFrame,
  MarkerView,
  type Point,
  projectPosition,
  unprojectPoint,
  USER_POSITION_FRAME,
  USER_POSITION_LABEL,
  UserPositionView,
} from '@fernmile/mobile/src/shared/map';
import type { MapMarker, MapUserPosition, MapViewProps } from '@fernmile/mobile/src/shared/ports';
import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, View, type ViewStyle } from 'react-native';

import { getPagePoint, getPointDistance, MAX_PRESS_MOVEMENT, subtractPoints } from './points';

type MarkerHandlers = Pick<MapViewProps, 'onMarkerPress' | 'onMarkerDrag' | 'onMarkerDragEnd'>;

interface CanvasMarkerProps extends MarkerHandlers {
  marker: MapMarker;
  scene: MapScene;
}

interface MarkerTouch {
  startPagePoint: Point;
  /** The touch's page point minus the marker's point on the map. */
  offset: Point;
  isDrag: boolean;
}

function getFrameStyle({ width, height, anchorY }: MarkerFrame, { x, y }: Point): ViewStyle {
  return { position: 'absolute', left: x - width / 2, top: y - height * anchorY };
}

export function CanvasMarker({ marker, scene, ...handlers }: CanvasMarkerProps): ReactElement {
  const [dragPosition, setDragPosition] = useState<Position | null>(null);
  const touchRef = useRef<MarkerTouch | null>(null);
  const point = projectPosition(scene, dragPosition ?? marker.position);

  function recordTouchStart(event: GestureResponderEvent): boolean {
    const startPagePoint = getPagePoint(event.nativeEvent);
    const offset = subtractPoints(startPagePoint, point);
    touchRef.current = { startPagePoint, offset, isDrag: false };
    return false;
  }

  function detectDrag(event: GestureResponderEvent): boolean {
    const touch = touchRef.current;
    if (!touch || !marker.isDraggable) return false;
    const movement = getPointDistance(touch.startPagePoint, getPagePoint(event.nativeEvent));
    touch.isDrag ||= movement > MAX_PRESS_MOVEMENT;
    return touch.isDrag;
  }

  function getDragPosition(event: GestureResponderEvent): Position {
    const offset = touchRef.current?.offset ?? { x: 0, y: 0 };
    return unprojectPoint(scene, subtractPoints(getPagePoint(event.nativeEvent), offset));
  }

  function updateDrag(event: GestureResponderEvent): void {
    const position = getDragPosition(event);
    setDragPosition(position);
    handlers.onMarkerDrag?.(marker.id, position);
  }

  function endDrag(event: GestureResponderEvent): void {
    setDragPosition(null);
    handlers.onMarkerDragEnd?.(marker.id, getDragPosition(event));
  }

  function handlePress(): void {
    // A browser also emits a click when a drag ends.
    if (!touchRef.current?.isDrag) handlers.onMarkerPress?.(marker.id);
    touchRef.current = null;
  }

  return (
    <View
      style={getFrameStyle(getMarkerFrame(marker.appearance), point)}
      onStartShouldSetResponderCapture={recordTouchStart}
      onMoveShouldSetResponderCapture={detectDrag}
      onResponderTerminationRequest={() => false}
      onResponderMove={updateDrag}
      onResponderRelease={endDrag}
      onResponderTerminate={endDrag}
    >
      <Pressable role="button" aria-label={marker.accessibilityLabel} onPress={handlePress}>
        <MarkerView appearance={marker.appearance} />
      </Pressable>
    </View>
  );
}

interface UserPositionMarkerProps {
  userPosition: MapUserPosition;
  scene: MapScene;
}

export function UserPositionMarker({ userPosition, scene }: UserPositionMarkerProps): ReactElement {
  const { position, headingDeg } = userPosition;
  const frameStyle = getFrameStyle(USER_POSITION_FRAME, projectPosition(scene, position));
  return (
    <View
      accessible
      role="img"
      aria-label={USER_POSITION_LABEL}
      style={[frameStyle, { pointerEvents: 'none' }]}
    >
      <UserPositionView
        rotationDeg={headingDeg === null ? null : headingDeg - scene.camera.headingDeg}
      />
    </View>
  );
}
