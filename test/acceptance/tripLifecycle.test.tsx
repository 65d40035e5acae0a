import { getCanvasMap } from '@fernmile/fakes/src/canvas-map/testing/getCanvasMap';
import { cleanupAsync, screen } from '@testing-library/react-native';

import {
  createTestPhone,
  launchApp,
  launchAsMember,
  openRouteCard,
  pressButton,
  pressDialogButton,
  settleApp,
  advanceTime,
} from './support';
import {
  getBanner,
  listSpokenTexts,
  simulateTravel,
  startNavigation,
} from './support/guidanceActions';

function startWithLocation(locationFields) {
  const phone = createTestPhone();
  Object.assign(phone.locationSource, locationFields);
  return startNavigation(phone);
}

describe('permissions', () => {
  it('asks a user who was never asked, and starts once they allow it', async () => {
    const phone = await startWithLocation({ access: 'undetermined' });

    expect(phone.locationSource.isTracking).toBe(true);
  });

  it.each([
    ['denied', 'Allow location to navigate'],
    ['blocked', 'Location is off for Fernmile'],
    ['approximate', 'Turn on precise location'],
    ['services_off', 'Location is off on this phone'],
  ])('explains what to do when access is %s', async (access, expectedTitle) => {
    const phone = await startWithLocation({ access, accessAfterRequest: access });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(phone.locationSource.isTracking).toBe(false);
  });

  it('starts when the user comes back from the system settings with access', async () => {
    const phone = await startWithLocation({ access: 'blocked' });
    await pressButton('Open Settings');

    phone.locationSource.access = 'precise';
    await settleApp(() => phone.appLifecycle.setForeground(true));

    expect(phone.appLifecycle.settingsOpenCount).toBe(1);
    expect(getBanner().getByText('Finding you')).toBeOnTheScreen();
  });

  it('says on the screen and the lock screen that background updates were refused', async () => {
    const phone = await startWithLocation({ trackingMode: 'foreground' });

    const message = 'Navigation works only while Fernmile is on the screen.';
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(phone.instructionNotifier.currentNotice.instructionText).toBe(message);
  });

  it('navigates, with a notice, when notifications are refused', async () => {
    const phone = createTestPhone();
    phone.instructionNotifier.isPermitted = false;

    await startNavigation(phone);

    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
    expect(phone.locationSource.isTracking).toBe(true);
  });

  it('offers another try when location updates fail to start', async () => {
    const phone = createTestPhone();
    jest
      .spyOn(phone.locationSource, 'startTracking')
      .mockRejectedValueOnce(new Error('Provider unavailable'));
    await startNavigation(phone);
    expect(phone.instructionNotifier.currentNotice).toBeNull();

    await pressButton('Try again');

    expect(phone.locationSource.isTracking).toBe(true);
  });
});

it('warns of one-way sections, then guides in reverse', async () => {
  const phone = createTestPhone();
  phone.api.addRoute({ title: 'Town ride', oneWaySections: [{ atDistanceM: 100, lengthM: 350 }] });
  await launchApp(phone);
  await openRouteCard('Town ride');
  await pressButton('More');
  await pressButton('Navigate in reverse');
  expect(screen.getByText(/350 m of it runs against one-way traffic/)).toBeOnTheScreen();

  await pressButton('Start in reverse');
  await simulateTravel(phone, 1, { distanceM: 990 });

  expect(listSpokenTexts(phone).at(-1)).toBe('Turn left.');
});

describe('end of a trip', () => {
  it('shows the distance and the duration without pauses, then returns to Route Detail', async () => {
    const phone = await startNavigation();
    await simulateTravel(phone, 61, { speedKmh: 18 });
    await pressButton('Pause');
    jest.setSystemTime(Date.now() + 3_600_000);

    await pressButton('End');
    await pressDialogButton('End');
    expect(screen.getByLabelText('Distance: 300 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration: 1 min')).toBeOnTheScreen();

    await pressButton('Done');
    expect(screen.getByRole('button', { name: 'Navigate' })).toBeOnTheScreen();
  });

  it('releases location and notices when the app is swiped away', async () => {
    const phone = await startNavigation();

    await cleanupAsync();

    expect(phone.locationSource.isTracking).toBe(false);
    expect(phone.instructionNotifier.currentNotice).toBeNull();
  });

  it('releases location, notices, audio and the wake lock on arrival', async () => {
    const phone = await startNavigation();
    expect(phone.wakeLock.isHeld).toBe(true);

    await simulateTravel(phone, 13, { speedKmh: 60, distanceM: 1800 });

    expect(screen.getByRole('heading', { name: 'You have arrived' })).toBeOnTheScreen();
    expect(phone.locationSource.isTracking).toBe(false);
    expect(phone.instructionNotifier.currentNotice).toBeNull();
    expect(phone.speechOutput.isSessionActive).toBe(false);
    expect(phone.wakeLock.isHeld).toBe(false);
  });
});

describe('after a restart', () => {
  async function interruptTrip() {
    const phone = await startNavigation();
    await simulateTravel(phone, 11, { speedKmh: 36, distanceM: 400 });
    return phone;
  }

  it('resumes the trip, without a connection or a download', async () => {
    const phone = await interruptTrip();
    phone.networkMonitor.isConnected = false;
    await launchApp(phone);
    expect(screen.getByText('You had 1.5 km to go on “Castle walk”.')).toBeOnTheScreen();

    await pressDialogButton('Resume');
    await simulateTravel(phone, 1);

    expect(getBanner().getByLabelText('500 m, Turn right onto Schlossweg')).toBeOnTheScreen();
  });

  it('stops the location task and the notice of the previous process', async () => {
    const phone = createTestPhone();
    await phone.locationSource.startTracking({ activity: 'walk' });
    phone.instructionNotifier.showNotice({ instructionText: 'Turn left' });

    await launchApp(phone);

    expect(phone.locationSource.isTracking).toBe(false);
    expect(phone.instructionNotifier.currentNotice).toBeNull();
  });

  it('does not offer a discarded trip again', async () => {
    const phone = await launchApp(await interruptTrip());

    await pressDialogButton('Discard');
    await launchApp(phone);

    expect(screen.queryByText('Resume navigation?')).toBeNull();
  });

  it('does not offer a trip from two days ago', async () => {
    const phone = await interruptTrip();

    jest.setSystemTime(Date.now() + 48 * 3_600_000);
    await launchApp(phone);

    expect(screen.queryByText('Resume navigation?')).toBeNull();
  });
});

describe('guidance on a downloaded route continues', () => {
  const getStoredRoute = (api) => api.state.routes.get(api.seededRoutes.castleWalk.id);

  async function startOnDownload() {
    const phone = await launchAsMember();
    await openRouteCard('Castle walk');
    await pressButton('Download');
    await pressDialogButton('Download');
    await advanceTime(3000);
    await pressButton('Done');
    await pressButton('Navigate');
    return phone;
  }

  it('when the route is deleted before a restart', async () => {
    const phone = await startOnDownload();
    await simulateTravel(phone, 1);
    phone.api.state.routes.delete(getStoredRoute(phone.api).id);

    await launchApp(phone);
    await pressDialogButton('Resume');
    await settleApp(() => phone.networkMonitor.setConnected(false));

    expect(getCanvasMap('Navigation map').getTileSource().kind).toBe('local');
  });

  it.each([
    [
      'the download turns stale',
      (api) => (getStoredRoute(api).updatedAt = '2030-01-01T00:00:00.000Z'),
    ],
    ['the route is deleted', (api) => api.state.routes.delete(getStoredRoute(api).id)],
    ['the token expires', (api) => api.state.sessions.clear()],
  ])('when %s', async (_description, changeServerState) => {
    const phone = await startOnDownload();

    changeServerState(phone.api);
    await settleApp(() => phone.appLifecycle.setForeground(true));
    await settleApp(() => phone.networkMonitor.setConnected(false));
    await simulateTravel(phone, 1, { distanceM: 990 });

    expect(listSpokenTexts(phone).at(-1)).toBe('Turn right onto Schlossweg.');
    expect(getCanvasMap('Navigation map').getTileSource().kind).toBe('local');
    expect(getCanvasMap('Navigation map').getTiles()).not.toHaveLength(0);
  });
});

it('does not start a second trip from a link that opens during the first', async () => {
  const phone = await startNavigation();
  const owner = phone.api.createSession();
  const route = phone.api.addRoute({
    title: 'Shared walk',
    ownerId: owner.user.id,
    visibility: 'private',
  });
  const { body: link } = phone.api.handleRequest({
    method: 'POST',
    url: `/routes/${route.id}/share`,
    headers: { authorization: `Bearer ${owner.token}` },
    body: { token: 'a'.repeat(21) },
  });
  await settleApp(() => phone.linkSource.openUrl(link.url));

  await pressButton('Navigate');
  await pressButton('Back to navigation');

  expect(screen.getByLabelText('Progress on Castle walk')).toBeOnTheScreen();
});
