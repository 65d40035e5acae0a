import { getCanvasMap } from '@fernmile/fakes/src/canvas-map/testing/getCanvasMap';
import { getDistanceM, toPosition } from '@fernmile/geometry';
import { ButtonRow, MapZoomButtons } from '@fernmile/mobile/src/shared/components';
import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildGeometry } from '../support/routeFixtures';
import { advanceTime, createTestPhone, pressButton, pressDialogButton, settleApp } from './support';
import {
  getBanner,
  listSpokenTexts,
  simulateTravel,
  startNavigation,
} from './support/guidanceActions';

const getMap = () => getCanvasMap('Navigation map');
const findMapLine = (lineId) =>
  getMap()
    .getLines()
    .find(({ id }) => id === lineId);

function getCameraOffsetM(phone) {
  return getDistanceM(getMap().getCamera().center, toPosition(phone.locationSource.position));
}

describe('instructions', () => {
  it.each([
    { speedKmh: 4, expectedM: 50 },
    { speedKmh: 60, expectedM: 200 },
  ])(
    'acceptance check 6: at $speedKmh km/h the first announcement comes $expectedM m before a turn',
    async ({ speedKmh, expectedM }) => {
      const phone = await startNavigation();
      const distanceM = 1000 - expectedM - (10 * speedKmh) / 3.6 + 0.5;

      await simulateTravel(phone, 10, { speedKmh, distanceM });
      expect(listSpokenTexts(phone)).toEqual(['Navigation started.']);

      await simulateTravel(phone, 1);
      expect(listSpokenTexts(phone).at(-1)).toBe(
        `In ${expectedM} meters, turn right onto Schlossweg.`,
      );
    },
  );

  it('shows the next turn, the speed and what remains', async () => {
    const phone = await startNavigation();

    await simulateTravel(phone, 1, { speedKmh: 4.5, distanceM: 880 });

    expect(getBanner().getByLabelText('120 m, Turn right onto Schlossweg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed: 4.5 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remaining: 1.1 km')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Arrive .+: \d+ min$/)).toBeOnTheScreen();
  });

  it('shows a hazard beneath the turn and on the map', async () => {
    const phone = createTestPhone();
    phone.api.addRoute({
      title: 'Stream path',
      hazards: [{ type: 'ford', atDistanceM: 300, lengthM: 0 }],
    });
    await startNavigation(phone, 'Stream path');

    await simulateTravel(phone, 1, { speedKmh: 4, distanceM: 220 });

    expect(getBanner().getByText('Ford in 80 m')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Ford' })).toBeOnTheScreen();
  });

  it('is silent with the voice off', async () => {
    const phone = await startNavigation();
    await pressButton('Turn voice off');

    await simulateTravel(phone, 3, { distanceM: 960 });

    expect(listSpokenTexts(phone)).toEqual(['Navigation started.']);
  });
});

describe('warnings', () => {
  it('acceptance check 8: 50 m off the line for 12 s gives a banner and a warning, and returning clears it', async () => {
    const phone = await startNavigation();
    await simulateTravel(phone, 3, { speedKmh: 4 });

    await simulateTravel(phone, 12, { offsetM: 50 });
    expect(screen.getByRole('alert', { name: 'Off route, Head 50 m west' })).toBeOnTheScreen();
    expect(listSpokenTexts(phone).at(-1)).toBe('You are off route. The route is 50 meters away.');
    expect(findMapLine('return').isDashed).toBe(true);

    await simulateTravel(phone, 1, { offsetM: 0 });
    expect(screen.queryByText('Off route')).toBeNull();
    expect(findMapLine('return')).toBeUndefined();
  });

  it('leads to the route without an alarm when started far from it', async () => {
    const phone = await startNavigation();

    await simulateTravel(phone, 15, { speedKmh: 0, offsetM: -400 });

    expect(getBanner().getByLabelText('400 m, Head east to the route')).toBeOnTheScreen();
    expect(listSpokenTexts(phone)).toEqual(['Navigation started.']);
  });

  it('says to turn around when the user goes backward', async () => {
    const phone = await startNavigation();

    await simulateTravel(phone, 10, { speedKmh: -20, distanceM: 500 });

    expect(screen.getByRole('alert', { name: 'Wrong way, Turn around' })).toBeOnTheScreen();
  });

  it('reports weak GPS while no fixes arrive', async () => {
    const phone = await startNavigation();
    await simulateTravel(phone, 1);

    await advanceTime(16_000);
    expect(screen.getByText('Weak GPS signal')).toBeOnTheScreen();

    await simulateTravel(phone, 1);
    expect(screen.queryByText('Weak GPS signal')).toBeNull();
  });
});

describe('map', () => {
  it('acceptance check 7: panning shows a countdown, and the map re-centers after 15 s without a touch', async () => {
    const phone = await startNavigation();
    await simulateTravel(phone, 1, { speedKmh: 4 });

    getMap().panByOffset({ x: 200 });
    expect(screen.getByText('15 s')).toBeOnTheScreen();

    await simulateTravel(phone, 14);
    expect(screen.getByText('1 s')).toBeOnTheScreen();
    expect(getCameraOffsetM(phone)).toBeGreaterThan(100);

    await simulateTravel(phone, 1);
    expect(screen.queryByRole('button', { name: 'Re-center' })).toBeNull();
    expect(getCameraOffsetM(phone)).toBeLessThan(1);
  });

  it('keeps the zoom of the user when it re-centers', async () => {
    const phone = await startNavigation();
    await simulateTravel(phone, 1);
    await pressButton('Zoom out');
    getMap().panByOffset({ x: 200 });

    await pressButton('Re-center');

    expect(getCameraOffsetM(phone)).toBeLessThan(1);
    expect(getMap().getCamera().zoom).toBe(16);
  });

  it('turns so that the heading is up', async () => {
    const phone = await startNavigation();

    await simulateTravel(phone, 1, { distanceM: 1500 });

    expect(getMap().getCamera().headingDeg).toBeCloseTo(90, 0);
  });

  it('shows and hides the elevation profile', async () => {
    await startNavigation();

    await pressButton('Show elevation profile');
    expect(screen.getByTestId('elevation-chart')).toBeOnTheScreen();

    await pressButton('Hide elevation profile');
    expect(screen.queryByTestId('elevation-chart')).toBeNull();
  });
});

describe('rotation', () => {
  const portraitSize = Dimensions.get('window');
  const setWindowSize = (size) => settleApp(() => Dimensions.set({ window: size, screen: size }));

  afterEach(() => setWindowSize(portraitSize));

  it('acceptance check 12: the landscape layout keeps the banner, the map and the controls usable', async () => {
    const phone = await startNavigation();
    await pressButton('Zoom in');

    await setWindowSize({ ...portraitSize, width: 800, height: 360 });
    await simulateTravel(phone, 1, { distanceM: 900 });

    const sideColumn = screen.getByTestId('guidance-side-column');
    expect(sideColumn).toHaveStyle({ width: 380 });
    expect(
      within(sideColumn).getByLabelText('100 m, Turn right onto Schlossweg'),
    ).toBeOnTheScreen();
    expect(getMap().getCamera().zoom).toBe(18);
    expect(getCameraOffsetM(phone)).toBeLessThan(1);

    for (const buttonName of ['Turn voice off', 'Show elevation profile', 'Pause', 'Resume', 'End'])
      await pressButton(buttonName);
    await pressDialogButton('End');
    expect(screen.getByText('Trip ended')).toBeOnTheScreen();
  });
});

describe('work per fix on a 100 km route', () => {
  const FIX_COUNT = 20;

  async function startLongRide() {
    const phone = createTestPhone();
    const legs = Array.from({ length: 1000 }, (_, index) => ({
      bearingDeg: index % 2 ? 60 : 0,
      distanceM: 100,
    }));
    phone.api.addRoute({ title: 'Long ride', geometry: buildGeometry(legs) });
    const { MapView } = phone;
    const mapRenders = [];
    phone.MapView = function RecordingMapView(props) {
      if (props.accessibilityLabel === 'Navigation map') mapRenders.push(props);
      return <MapView {...props} />;
    };
    await startNavigation(phone, 'Long ride');
    await simulateTravel(phone, 1, { speedKmh: 30 });
    mapRenders.length = 0;
    return { phone, mapRenders };
  }

  it('renders the map once, and rebuilds only the line just ahead', async () => {
    const { phone, mapRenders } = await startLongRide();

    await simulateTravel(phone, FIX_COUNT);

    const [firstRender] = mapRenders;
    const rebuiltLines = mapRenders
      .flatMap(({ lines }) => lines)
      .filter((line) => !firstRender.lines.includes(line));
    expect(mapRenders).toHaveLength(FIX_COUNT);
    expect(Math.max(...rebuiltLines.map(({ positions }) => positions.length))).toBeLessThan(50);
    expect(mapRenders.at(-1).markers).toBe(firstRender.markers);
  });

  it('does not render the controls', async () => {
    const { phone } = await startLongRide();
    const listControlProps = () =>
      [ButtonRow, MapZoomButtons]
        .flatMap((type) => screen.UNSAFE_getAllByType(type))
        .map(({ props }) => props);
    const propsBefore = listControlProps();

    await simulateTravel(phone, FIX_COUNT);

    expect(listControlProps().filter((props) => !propsBefore.includes(props))).toHaveLength(0);
  });
});
