import { getViewport, NO_PADDING, projectPosition } from '@fernmile/mobile/src/shared/map';
import { act, screen, within } from '@testing-library/react-native';

import { CanvasMarker } from '../CanvasMarker';
import { GestureSurface } from '../GestureSurface';

const TILE_ID_PREFIX = /^map-tile-/;

function createTouchEvent({ x, y }) {
  const touch = { pageX: x, pageY: y, locationX: x, locationY: y };
  return { nativeEvent: { ...touch, touches: [touch] } };
}

/** Calls the responder handlers of a component's root view in order, rendering after each. */
function fireTouchEvents(component, steps) {
  for (const [handlerName, point] of steps) {
    act(() => void component.children[0].props[handlerName](createTouchEvent(point)));
  }
}

/** Drives and inspects the visible canvas map that has this accessibility label. */
export function getCanvasMap(accessibilityLabel) {
  const element = screen.getByLabelText(accessibilityLabel);
  const getSurface = () => element.findByType(GestureSurface);
  const getScene = () => getSurface().props.scene;
  const getProps = () => element.parent.parent.props;
  const getMapViewport = () => getViewport(getScene(), getProps().padding ?? NO_PADDING);

  /** Drags a marker without releasing it. Returns the function that releases it. */
  function startMarkerDrag(markerLabel, position) {
    const marker = element.find(
      ({ type, props }) => type === CanvasMarker && props.marker.accessibilityLabel === markerLabel,
    );
    if (!marker.props.marker.isDraggable) throw new Error(`"${markerLabel}" is not draggable`);
    const point = projectPosition(getScene(), position);
    const startPoint = projectPosition(getScene(), marker.props.marker.position);
    fireTouchEvents(marker, [
      ['onStartShouldSetResponderCapture', startPoint],
      ['onResponderMove', point],
    ]);
    return () => fireTouchEvents(marker, [['onResponderRelease', point]]);
  }

  return {
    getViewport: getMapViewport,
    getCamera: () => ({ ...getScene().camera, center: getMapViewport().center }),
    getLines: () => getProps().lines ?? [],
    getMarkers: () => getProps().markers ?? [],
    getUserPosition: () => getProps().userPosition ?? null,
    getTileSource: () => getProps().tileSource ?? null,

    /** The tiles on the screen. A local tile whose file is missing is not among them. */
    getTiles: () =>
      within(element)
        .queryAllByTestId(TILE_ID_PREFIX)
        .map(({ props }) => ({
          tileId: props.testID.replace(TILE_ID_PREFIX, ''),
          uri: props.source.uri,
        })),

    pressPosition(position) {
      const point = projectPosition(getScene(), position);
      fireTouchEvents(getSurface(), [
        ['onResponderGrant', point],
        ['onResponderRelease', point],
      ]);
    },

    /** Moves a finger by `x` and `y` dp. */
    panByOffset({ x = 0, y = 0 }) {
      fireTouchEvents(getSurface(), [
        ['onResponderGrant', { x: 0, y: 0 }],
        ['onResponderMove', { x, y }],
        ['onResponderRelease', { x, y }],
      ]);
    },

    startMarkerDrag,
    dragMarker: (markerLabel, position) => startMarkerDrag(markerLabel, position)(),
  };
}
