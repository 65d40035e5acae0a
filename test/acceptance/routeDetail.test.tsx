import { getCanvasMap } from '@fernmile/fakes/src/canvas-map/testing/getCanvasMap';
import { getDistanceM, toPosition } from '@fernmile/geometry';
import { screen } from '@testing-library/react-native';

import { buildGeometry, VADUZ } from '../support/routeFixtures';
import {
  advanceTime,
  createTestPhone,
  launchApp,
  launchAsMember,
  openLibraryTab,
  openMainTab,
  openRouteCard,
  pressButton,
  pressControl,
  pressDialogButton,
  pullToRefresh,
  settleApp,
  typeText,
} from './support';

async function openAddedRoute(overrides) {
  const phone = createTestPhone();
  phone.api.addRoute({ title: 'Added route', ...overrides });
  await launchApp(phone);
  await openRouteCard('Added route');
}

async function rateRoute(starsLabel) {
  await pressButton(/^Rate$|Change rating/);
  await pressControl('radio', starsLabel);
  await pressButton('Save rating');
}

describe('Route Detail', () => {
  it('shows the figures of the route', async () => {
    await launchApp();

    await openRouteCard('Castle walk');

    expect(screen.getByLabelText('Distance: 2.0 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ascent: 120 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Elevation profile, between 455 m and 575 m')).toBeOnTheScreen();
  });

  it('shows figures in miles once Settings says so', async () => {
    await launchApp();
    await openMainTab('Settings');
    await pressControl('radio', 'Miles');
    await openMainTab('Discover');

    await openRouteCard('Castle walk');

    expect(screen.getByLabelText('Distance: 1.2 mi')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ascent: 394 ft')).toBeOnTheScreen();
  });

  it('shows unknown elevation as unknown', async () => {
    const geometry = buildGeometry([{ bearingDeg: 0, distanceM: 500 }], VADUZ, null);

    await openAddedRoute({ geometry, ascentM: null, descentM: null });

    expect(screen.getByLabelText('Ascent: –')).toBeOnTheScreen();
    expect(screen.getByText('Elevation is unknown for this route')).toBeOnTheScreen();
  });

  it('lists a hazard with its distance', async () => {
    await launchApp();

    await openRouteCard('Ridge trail');

    expect(screen.getByText('Ford')).toBeOnTheScreen();
    expect(screen.getByText('at 4.0 km')).toBeOnTheScreen();
  });

  it('shows the sequence of junction numbers', async () => {
    const instructions = ['52', '52', '47', '3'].map((nodeRef, index) => ({
      index,
      type: 'straight',
      text: 'Continue',
      atDistanceM: index * 500,
      nodeRef,
    }));

    await openAddedRoute({ instructions });

    expect(screen.getByLabelText('Junction numbers: 52, 47, 3')).toBeOnTheScreen();
  });

  it('opens the whole list of directions', async () => {
    await launchApp();
    await openRouteCard('Forest loop');

    await pressButton('Show all 5 directions');

    expect(screen.getByText(/^Arrive/)).toBeOnTheScreen();
  });

  it('centers the full map on a chosen point of interest', async () => {
    const phone = await launchApp();
    const castle = phone.api.seededRoutes.castleWalk.pois[1];
    await openRouteCard('Castle walk');

    await pressButton(/Vaduz Castle/);
    await pressButton('Show on map');

    expect(
      getDistanceM(getCanvasMap('Route map').getCamera().center, toPosition(castle)),
    ).toBeLessThan(5);
  });

  it('shows a spinner only after 400 ms', async () => {
    const phone = await launchApp();
    await screen.findByText('Castle walk');
    phone.network.latencyMs = 5000;

    await openRouteCard('Castle walk');
    expect(screen.queryByLabelText('Loading')).toBeNull();
    await advanceTime(100);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads by itself when the connection returns', async () => {
    const phone = await launchApp();
    await screen.findByText('Castle walk');
    phone.networkMonitor.isConnected = false;
    await openRouteCard('Castle walk');
    expect(screen.getByText('No connection')).toBeOnTheScreen();

    await settleApp(() => phone.networkMonitor.setConnected(true));

    expect(screen.getByRole('button', { name: 'Navigate' })).toBeOnTheScreen();
  });

  it('keeps a withdrawn route hidden when a later reload fails', async () => {
    const phone = await launchApp();
    await openRouteCard('Castle walk');
    phone.api.state.routes.delete(phone.api.seededRoutes.castleWalk.id);
    await pullToRefresh('route-detail');

    phone.network.interceptRequest = () => ({ status: 503, body: '' });
    await settleApp(() => phone.networkMonitor.setConnected(false));
    await settleApp(() => phone.networkMonitor.setConnected(true));

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  it('offers no Share on another maker’s route', async () => {
    await launchAsMember();

    await openRouteCard('Castle walk');

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });
});

describe('a member on Route Detail', () => {
  it('acceptance check 11: rating a route again replaces the rating and keeps the count', async () => {
    await launchAsMember();
    await openRouteCard('Castle walk');
    await rateRoute('4 stars');
    expect(screen.getByText('4.5')).toBeOnTheScreen();
    expect(screen.getByText('(4)')).toBeOnTheScreen();

    await rateRoute('2 stars');

    expect(screen.getByText('4.0')).toBeOnTheScreen();
    expect(screen.getByText('(4)')).toBeOnTheScreen();
  });

  it('keeps a new rating when an earlier reload answers after it', async () => {
    const phone = await launchAsMember();
    await openRouteCard('Castle walk');
    phone.network.interceptRequest = (request) => {
      if (request.method !== 'GET') return undefined;
      const response = phone.api.handleRequest(request);
      return new Promise((resolve) => setTimeout(() => resolve(response), 2000));
    };
    await pullToRefresh('route-detail');

    await rateRoute('4 stars');
    await advanceTime(2000);

    expect(screen.getByText('You gave 4')).toBeOnTheScreen();
  });

  it('copies a public route to My Routes as a private route', async () => {
    await launchAsMember();
    await openRouteCard('Castle walk');

    await pressButton('More');
    await pressButton('Copy to my routes');
    await pressButton('Back');
    await pressButton('Back');
    await openLibraryTab('My Routes');

    expect(screen.getByTestId('own-route-list')).toHaveTextContent(/Castle walk.*Private/);
  });

  it('reports a route', async () => {
    const phone = await launchAsMember();
    await openRouteCard('Ridge trail');
    await pressButton('More');
    await pressButton('Report route');

    await pressControl('radio', 'It is dangerous');
    await typeText('Details', 'The bridge is gone');
    await pressButton('Send report');

    expect(phone.api.state.reports).toMatchObject([
      { reason: 'dangerous', comment: 'The bridge is gone' },
    ]);
  });

  it('is offered no moderation', async () => {
    await launchAsMember();
    await openRouteCard('Ridge trail');

    await pressButton('More');

    expect(screen.queryByText(/Mark as verified|Unpublish/)).toBeNull();
  });

  it.each([
    ['Mark as verified', 'Verified'],
    ['Unpublish', /A moderator has unpublished/],
  ])('who is a moderator can choose "%s"', async (actionLabel, expectedText) => {
    await launchAsMember(createTestPhone(), { isModerator: true });
    await openRouteCard('Ridge trail');

    await pressButton('More');
    await pressButton(actionLabel);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Maker Profile', () => {
  beforeEach(async () => {
    await launchAsMember();
    await openRouteCard('Ridge trail');
    await pressControl('link', 'By Valley Cycling Club');
  });

  it('lists the maker’s public routes', () => {
    expect(screen.getByText('2 routes · 0 followers')).toBeOnTheScreen();
    expect(screen.getAllByTestId('route-card')).toHaveLength(2);
  });

  it('follows the maker', async () => {
    await pressButton('Follow');

    expect(screen.getByText('2 routes · 1 follower')).toBeOnTheScreen();
  });

  it('hides a blocked maker’s routes from Discover', async () => {
    await pressButton('Block this maker');
    await pressDialogButton('Block');
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText('Castle walk')).toBeOnTheScreen();
    expect(screen.queryByText('Ridge trail')).toBeNull();
  });
});
