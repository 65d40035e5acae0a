import { containsPosition, getDistanceM } from '@fernmile/geometry';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { createCanvasMapView } from './createCanvasMapView';
import { getCanvasMap } from './testing/getCanvasMap';

const CENTER = [9.52, 47.14];
const NEARBY = [9.524, 47.143];
const LOCAL_TILES = { kind: 'local', directoryPath: 'tiles', hidesProviderMap: true };
const MARKER = {
  id: 'start',
  position: CENTER,
  appearance: { kind: 'waypoint', label: '1', color: 'green' },
  accessibilityLabel: 'Start',
  isDraggable: true,
};

function renderMap({ readLocalTile = () => null, ...props } = {}) {
  const MapView = createCanvasMapView({ readLocalTile });
  const ref = createRef();
  const initialView = { center: CENTER, zoom: 14 };
  render(<MapView ref={ref} accessibilityLabel="Map" initialView={initialView} {...props} />);
  return { map: getCanvasMap('Map'), ref };
}

it('reports the position of a press on a rotated, padded map', () => {
  const onPress = jest.fn();
  const { map, ref } = renderMap({ onPress, padding: { top: 0, right: 0, bottom: 400, left: 90 } });
  act(() => ref.current.moveCamera({ headingDeg: 70 }));

  map.pressPosition(NEARBY);

  expect(getDistanceM(onPress.mock.lastCall[0], NEARBY)).toBeLessThan(0.01);
});

it('reports a press on a pressable line as a line press only', () => {
  const [onPress, onLinePress] = [jest.fn(), jest.fn()];
  const lines = [{ id: 'leg', positions: [CENTER, NEARBY], width: 5, isPressable: true }];
  const { map } = renderMap({ lines, onPress, onLinePress });

  map.pressPosition([9.522, 47.1415]);

  expect(onLinePress).toHaveBeenCalledWith('leg', expect.anything());
  expect(onPress).not.toHaveBeenCalled();
});

it('moves the camera east when the finger moves left', () => {
  const onViewportChange = jest.fn();
  const { map } = renderMap({ onViewportChange });

  map.panByOffset({ x: -256 });

  expect(onViewportChange.mock.lastCall[0].center[0]).toBeCloseTo(CENTER[0] + 360 / 2 ** 14, 6);
});

it('reports no user gesture for a programmatic move', () => {
  const onUserGesture = jest.fn();
  const { map, ref } = renderMap({ onUserGesture });

  act(() => ref.current.changeZoom(1));

  expect(map.getCamera().zoom).toBe(15);
  expect(onUserGesture).not.toHaveBeenCalled();
});

it('fits a box that crosses the antimeridian', () => {
  const { map, ref } = renderMap();

  act(() => ref.current.fitBounds([179.9, -16.9, -179.9, -16.7]));

  expect(containsPosition(map.getViewport().bbox, [-179.9, -16.7])).toBe(true);
  expect(containsPosition(map.getViewport().bbox, [170, -16.8])).toBe(false);
});

it('exposes a marker as a button', () => {
  const onMarkerPress = jest.fn();
  renderMap({ markers: [MARKER], onMarkerPress });

  fireEvent.press(screen.getByRole('button', { name: 'Start' }));

  expect(onMarkerPress).toHaveBeenCalledWith('start');
});

it('reports where a dragged marker is released', () => {
  const onMarkerDragEnd = jest.fn();
  const { map } = renderMap({ markers: [MARKER], onMarkerDragEnd });

  map.dragMarker('Start', NEARBY);

  expect(getDistanceM(onMarkerDragEnd.mock.lastCall[1], NEARBY)).toBeLessThan(0.01);
});

it('scales the local tiles of zoom 16 at higher zoom levels', () => {
  const { map } = renderMap({
    initialView: { center: CENTER, zoom: 18 },
    tileSource: LOCAL_TILES,
    readLocalTile: (path) => (path === 'tiles/16/34501/23013' ? Uint8Array.of(1, 2, 3) : null),
  });

  expect(map.getTileSource()).toEqual(LOCAL_TILES);
  expect(map.getTiles()).toEqual([{ tileId: '16/34501/23013', uri: 'data:image/png;base64,AQID' }]);
});
