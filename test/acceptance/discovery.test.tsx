import { getCanvasMap } from '@fernmile/fakes/src/canvas-map/testing/getCanvasMap';
import { containsPosition, getDistanceM, getLonSpanDeg, toLatLon } from '@fernmile/geometry';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildGeometry, VADUZ } from '../support/routeFixtures';
import {
  advanceTime,
  createTestPhone,
  launchApp,
  launchAsMember,
  openMainTab,
  pressButton,
  pressControl,
  settleApp,
} from './support';
import { addUtrechtRoute, listCardTitles, UTRECHT } from './support/discovery';

const getMap = () => getCanvasMap('Map of routes');

function countListRequests(phone) {
  return phone.network.requests.filter(({ url }) => url.includes('/routes?')).length;
}

function createPhoneWithRoutes(titles) {
  const phone = createTestPhone();
  phone.api.state.routes.clear();
  const geometry = buildGeometry([{ bearingDeg: 0, distanceM: 500 }]);
  for (const title of titles) phone.api.addRoute({ title, geometry });
  return phone;
}

describe('start', () => {
  it('acceptance check 1: a new install opens on the map at the device position, with routes, and Library asks to sign in', async () => {
    const phone = createTestPhone();
    phone.locationSource.access = 'undetermined';

    await launchApp(phone);

    expect(getDistanceM(getMap().getViewport().center, VADUZ)).toBeLessThan(50);
    expect(listCardTitles()).toHaveLength(6);
    await openMainTab('Library');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('does not present the results sheet to screen readers as a slider', async () => {
    await launchApp();

    expect(screen.queryAllByRole('adjustable')).toHaveLength(0);
  });

  it('shows the world and its routes when location is denied', async () => {
    const phone = createTestPhone();
    phone.locationSource.access = 'denied';
    addUtrechtRoute(phone);

    await launchApp(phone);

    expect(await screen.findByText('7 routes in view')).toBeOnTheScreen();
    expect(getLonSpanDeg(getMap().getViewport().bbox)).toBeGreaterThan(180);
  });
});

describe('map', () => {
  it('searches once, 600 ms after the last pan', async () => {
    const phone = await launchApp();
    const requestCount = countListRequests(phone);

    await settleApp(() => getMap().panByOffset({ x: 50, y: 0 }));
    await settleApp(() => getMap().panByOffset({ x: 50, y: 0 }));
    await advanceTime(200);
    expect(countListRequests(phone)).toBe(requestCount);

    await advanceTime(200);
    expect(countListRequests(phone)).toBe(requestCount + 1);
  });

  it('zooms in on a cluster', async () => {
    const phone = createTestPhone();
    phone.locationSource.access = 'denied';
    await launchApp(phone);

    await pressButton('6 routes');

    expect(getMap().getViewport().zoom).toBeGreaterThan(10);
    expect(containsPosition(getMap().getViewport().bbox, VADUZ)).toBe(true);
  });

  it('zooms in on a cluster without waiting for a slow server', async () => {
    const phone = await launchApp(createPhoneWithRoutes(['First walk', 'Second walk']));
    const { zoom } = getMap().getViewport();
    phone.network.latencyMs = 10_000;

    await pressButton('2 routes');
    await advanceTime(1000);

    expect(getMap().getViewport().zoom).toBeGreaterThan(zoom);
  });

  it('previews the line and the card of a pin', async () => {
    await launchApp(createPhoneWithRoutes(['Short walk']));

    await pressButton('Walking route');

    expect(getMap().getLines()).toHaveLength(1);
    expect(within(screen.getByTestId('route-preview')).getByText('Short walk')).toBeOnTheScreen();
  });

  it('steps through the routes that share a trailhead', async () => {
    await launchApp(createPhoneWithRoutes(['First walk', 'Second walk']));
    await pressButton('2 routes');

    await pressButton('Next route');

    expect(listCardTitles()).toEqual(['Second walk']);
  });
});

describe('list', () => {
  it('keeps the chosen sort order across launches', async () => {
    const phone = await launchApp();

    await pressButton('Sort: Top rated');
    await pressControl('radio', 'Longest');
    await launchApp(phone);

    expect(listCardTitles()[0]).toBe('Valley grand tour');
  });

  it('loads the next page at its end', async () => {
    const phone = await launchApp(
      createPhoneWithRoutes(Array.from({ length: 35 }, (_, index) => `Walk ${index}`)),
    );

    await settleApp(() => fireEvent(screen.getByTestId('route-results'), 'endReached'));

    expect(phone.network.requests.at(-1).url).toContain('cursor=30');
  });

  it('offers the nearest covered region where none is imported', async () => {
    const phone = createTestPhone();
    phone.locationSource.position = toLatLon(UTRECHT);
    await launchApp(phone);

    await pressButton('Go to Liechtenstein');

    expect(listCardTitles()).toHaveLength(6);
  });

  it('offers a round trip where a covered area has no routes', async () => {
    await launchAsMember(createPhoneWithRoutes([]));

    await pressButton('Plan a round trip');

    expect(screen.getByRole('button', { name: 'Longer' })).toBeOnTheScreen();
  });

  it('says that search needs a connection, until the connection returns', async () => {
    const phone = await launchApp();

    await settleApp(() => phone.networkMonitor.setConnected(false));
    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
    expect(listCardTitles()).toEqual([]);

    await settleApp(() => phone.networkMonitor.setConnected(true));
    expect(listCardTitles()).toHaveLength(6);
  });
});
