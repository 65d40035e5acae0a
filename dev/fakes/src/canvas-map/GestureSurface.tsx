import {
  createAnchoredScene,
  type MapScene,
  type Point,
  unprojectPoint,
} from '@fernmile/mobile/src/shared/map';
import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { getPagePoint, getPointDistance, MAX_PRESS_MOVEMENT, subtractPoints } from './points';

const ZOOM_PER_WHEEL_PIXEL = 1 / 240;

interface GestureSurfaceProps {
  scene: MapScene;
  onMove: (scene: MapScene) => void;
  onMoveEnd: () => void;
  onTap: (point: Point) => void;
}

/** The midpoint of the first two touches, and their distance, which is 0 for a single touch. */
interface TouchState {
  focus: Point;
  span: number;
}

interface Gesture {
  /** Page coordinates of the surface's top left corner. */
  origin: Point;
  startTouches: TouchState;
  startScene: MapScene;
  hasMoved: boolean;
}

interface BrowserWheelEvent {
  nativeEvent: { offsetX: number; offsetY: number; deltaY: number };
}

function getTouchState({ nativeEvent }: GestureResponderEvent, origin: Point): TouchState {
  const [first, second = first] = nativeEvent.touches.map(getPagePoint);
  const midpoint = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
  return { focus: subtractPoints(midpoint, origin), span: getPointDistance(first, second) };
}

/** Moves the position that `scene` shows at `from` to `to`, and zooms around it. */
function transformScene(scene: MapScene, from: Point, to: Point, deltaZoom: number): MapScene {
  const center = unprojectPoint(scene, from);
  const zoom = scene.camera.zoom + deltaZoom;
  return createAnchoredScene(scene, { ...scene.camera, center, zoom }, to);
}

/** Turns touches into pans, pinches and taps, and a browser's wheel events into zooms. */
export function GestureSurface({
  scene,
  onMove,
  onMoveEnd,
  onTap,
}: GestureSurfaceProps): ReactElement {
  const gestureRef = useRef<Gesture | null>(null);

  function startGesture(event: GestureResponderEvent): void {
    const { locationX, locationY } = event.nativeEvent;
    const origin = subtractPoints(getPagePoint(event.nativeEvent), { x: locationX, y: locationY });
    const startTouches = getTouchState(event, origin);
    gestureRef.current = { origin, startTouches, startScene: scene, hasMoved: false };
  }

  function updateGesture(event: GestureResponderEvent): void {
    const gesture = gestureRef.current;
    if (!gesture) return;
    const { startTouches, startScene } = gesture;
    const touches = getTouchState(event, gesture.origin);
    const isPinch = touches.span > 0;
    if (isPinch !== startTouches.span > 0) {
      gestureRef.current = { ...gesture, startTouches: touches, startScene: scene, hasMoved: true };
      return;
    }
    gesture.hasMoved ||= getPointDistance(startTouches.focus, touches.focus) > MAX_PRESS_MOVEMENT;
    if (!gesture.hasMoved) return;
    const deltaZoom = isPinch ? Math.log2(touches.span / startTouches.span) : 0;
    onMove(transformScene(startScene, startTouches.focus, touches.focus, deltaZoom));
  }

  function endGesture(): void {
    const gesture = gestureRef.current;
    if (gesture?.hasMoved) onMoveEnd();
    else if (gesture) onTap(gesture.startTouches.focus);
  }

  // React Native's types have no `onWheel`; react-native-web forwards it to the DOM.
  const browserProps = {
    onWheel: ({ nativeEvent }: BrowserWheelEvent): void => {
      const point = { x: nativeEvent.offsetX, y: nativeEvent.offsetY };
      onMove(transformScene(scene, point, point, -nativeEvent.deltaY * ZOOM_PER_WHEEL_PIXEL));
      onMoveEnd();
    },
  };

  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startGesture}
      onResponderMove={updateGesture}
      onResponderRelease={endGesture}
      onResponderTerminate={onMoveEnd}
      {...browserProps}
    />
  );
}
