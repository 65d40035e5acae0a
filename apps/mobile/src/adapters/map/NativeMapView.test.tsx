import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { UserPositionView } from '../../shared/map';
import { mapCommands } from '../testing/mapDouble';
import { NativeMapView } from './NativeMapView';

jest.mock('react-native-maps', () => jest.requireActual('../testing/mapDouble').reactNativeMaps);
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///My%20App/Documents' },
  Directory: class {
    constructor(...pathSegments) {
      this.uri = `${pathSegments.join('/')}/`;
    }
  },
}));

const CENTER = [9.52, 47.14];
const LINE = { id: 'route', positions: [CENTER, [9.53, 47.14]], width: 5, isPressable: true };
const UPPER_LINE = { ...LINE, id: 'turn' };
const LOCAL_TILES = { kind: 'local', directoryPath: 'downloads/a/tiles', hidesProviderMap: true };
/** At zoom 14, a map that is 512 dp wide spans two tiles. */
const REGION = {
  longitude: 9.52,
  latitude: 47.14,
  longitudeDelta: 720 / 2 ** 14,
  latitudeDelta: 0.05,
};

const getNativeMap = () => screen.getByTestId('native-map');
const listChildren = (type) => getNativeMap().findAllByType(type);

function renderMap({ isReady = true, ...initialProps } = {}) {
  const ref = createRef();
  const createMap = (props) => (
    <NativeMapView ref={ref} testID="map" initialView={{ center: CENTER, zoom: 14 }} {...props} />
  );
  render(createMap(initialProps));
  const layout = { width: 512, height: 1024 };
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } });
  if (isReady) fireEvent(getNativeMap(), 'mapReady');
  mapCommands.length = 0;
  return { map: ref.current, setProps: (props) => screen.rerender(createMap(props)) };
}

function endMove(region = REGION) {
  fireEvent(getNativeMap(), 'regionChangeStart', region, { isGesture: false });
  fireEvent(getNativeMap(), 'regionChangeComplete', region, { isGesture: false });
}

describe('the camera', () => {
  it('applies a move that was requested before the map was ready', () => {
    const { map } = renderMap({ isReady: false });
    act(() => map.moveCamera({ center: [5, 52], zoom: 17 }));

    fireEvent(getNativeMap(), 'mapReady');

    const center = { longitude: 5, latitude: 52 };
    expect(mapCommands).toEqual([
      ['setCamera', { center, zoom: 17, altitude: expect.any(Number) }],
    ]);
  });

  it("keeps the user's zoom when it follows a position", () => {
    const { map } = renderMap();
    fireEvent(getNativeMap(), 'doublePress');

    act(() => map.moveCamera({ center: [5, 52], headingDeg: 90 }));

    const center = { longitude: 5, latitude: 52 };
    expect(mapCommands).toEqual([['animateCamera', { center, heading: 90 }]]);
  });

  it('zooms by level on Google Maps and by altitude on Apple Maps', async () => {
    const { map } = renderMap();

    await act(async () => map.changeZoom(1));

    expect(mapCommands).toEqual([['setCamera', { zoom: 15, altitude: 500 }]]);
  });

  it('repeats a fit that a padding change has interrupted', () => {
    const { map, setProps } = renderMap();
    act(() => map.fitBounds([9, 47, 10, 48]));

    setProps({ padding: { top: 0, right: 0, bottom: 300, left: 0 } });

    expect(mapCommands.map(([name]) => name)).toEqual(['fitToCoordinates', 'fitToCoordinates']);
  });
});

describe('the viewport', () => {
  let onViewportChange;
  beforeEach(() => (onViewportChange = jest.fn()));

  it('is reported although the map never becomes ready', () => {
    renderMap({ isReady: false, onViewportChange });

    expect(onViewportChange.mock.lastCall[0].zoom).toBe(14);
  });

  it('has west above east across the antimeridian', () => {
    renderMap({ onViewportChange });
    const longitudeDelta = Platform.OS === 'android' ? -358 : 2;

    endMove({ longitude: 180, latitude: -17, longitudeDelta, latitudeDelta: 2 });

    expect(onViewportChange.mock.lastCall[0].bbox).toEqual([179, -18, -179, -16]);
  });

  it('has the same zoom whatever the heading', () => {
    const { map } = renderMap({ onViewportChange });
    act(() => map.moveCamera({ headingDeg: 90 }));

    endMove({ ...REGION, longitudeDelta: 2 * REGION.longitudeDelta });

    expect(onViewportChange.mock.lastCall[0].zoom).toBeCloseTo(14);
  });
});

describe('touches', () => {
  it.each([
    ['a pan', 'panDrag', []],
    ['a double tap', 'doublePress', []],
    ['a pinch', 'touchMove', [{ nativeEvent: { touches: [{}, {}] } }]],
    ['a gesture that Google Maps detects', 'regionChangeStart', [REGION, { isGesture: true }]],
  ])('reports %s as a user gesture', (_description, eventName, eventArguments) => {
    const onUserGesture = jest.fn();
    renderMap({ onUserGesture });

    fireEvent(getNativeMap(), eventName, ...eventArguments);

    expect(onUserGesture).toHaveBeenCalled();
  });

  it('does not take a programmatic move for a gesture', () => {
    const onUserGesture = jest.fn();
    renderMap({ onUserGesture });

    endMove();

    expect(onUserGesture).not.toHaveBeenCalled();
  });

  it('does not take a marker press for a map press', () => {
    const onPress = jest.fn();
    renderMap({ onPress });

    const nativeEvent = { action: 'marker-press', coordinate: REGION };
    fireEvent(getNativeMap(), 'press', { nativeEvent });

    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports a press beside a pressable line', () => {
    const onLinePress = jest.fn();
    renderMap({ lines: [LINE], onLinePress });

    const coordinate = { longitude: 9.525, latitude: 47.1405 };
    fireEvent(getNativeMap(), 'press', { nativeEvent: { coordinate } });

    expect(onLinePress).toHaveBeenCalledWith('route', [9.525, 47.1405]);
  });
});

describe('layers', () => {
  it('reads downloaded tiles from a plain path, offline, and scales them above zoom 16', () => {
    renderMap({ tileSource: LOCAL_TILES });

    expect(listChildren('UrlTile')[0].props).toEqual({
      tileCachePath: '/My App/Documents/downloads/a/tiles',
      urlTemplate: 'file:///My%20App/Documents/downloads/a/tiles/{z}/{x}/{y}',
      offlineMode: true,
      maximumNativeZ: 16,
      tileSize: 256,
      shouldReplaceMapContent: true,
      zIndex: -1,
    });
  });

  it("shows the provider's map below the lowest tile zoom", () => {
    renderMap({ tileSource: LOCAL_TILES });

    endMove({ ...REGION, longitudeDelta: 5 });

    expect(listChildren('UrlTile')).toEqual([]);
    expect(getNativeMap().props.mapType).toBe('standard');
  });

  it.each([
    ['a tile layer appears', { lines: [LINE, UPPER_LINE], tileSource: LOCAL_TILES }],
    ['a lower line changes', { lines: [{ ...LINE, positions: [[9, 47], CENTER] }, UPPER_LINE] }],
  ])('remounts a line on iOS only, to keep it on top, when %s', (_description, changedProps) => {
    const { setProps } = renderMap({ lines: [LINE, UPPER_LINE] });
    const upperPolyline = listChildren('Polyline')[1];

    setProps(changedProps);

    const isRemounted = !listChildren('Polyline').includes(upperPolyline);
    expect(isRemounted).toBe(Platform.OS === 'ios');
  });

  it('simplifies a very long line', () => {
    const positions = Array.from({ length: 20_000 }, (_, index) => [
      9 + index * 1e-4,
      47 + Math.sin(index / 20) * 1e-3,
    ]);

    renderMap({ lines: [{ ...LINE, positions }] });

    expect(listChildren('Polyline')[0].props.coordinates.length).toBeLessThanOrEqual(5000);
  });

  it('points the arrow along the course on a rotated map', () => {
    const { map } = renderMap({ userPosition: { position: CENTER, headingDeg: 100 } });

    act(() => map.moveCamera({ headingDeg: 70 }));

    const [marker] = listChildren('Marker');
    const markerRotationDeg = Platform.OS === 'android' ? marker.props.rotation - 70 : 0;
    expect(markerRotationDeg + marker.findByType(UserPositionView).props.rotationDeg).toBe(30);
  });
});
