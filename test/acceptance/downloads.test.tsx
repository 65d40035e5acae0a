import { getCanvasMap } from '@fernmile/fakes/src/canvas-map/testing/getCanvasMap';
import { editRoute } from '@fernmile/mobile/src/features/downloads/testing/startDownloadService';
import { screen, within } from '@testing-library/react-native';

import {
  advanceTime,
  createTestPhone,
  launchApp,
  launchAsMember,
  openLibraryTab,
  openRouteCard,
  pressButton,
  pressDialogButton,
  pullToRefresh,
  settleApp,
  submitSignIn,
} from './support';
import { getBanner, simulateTravel } from './support/guidanceActions';

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

const getDialog = () => within(screen.getByTestId('dialog'));
const getNavigationMap = () => getCanvasMap('Navigation map');

async function openDownloadPrompt() {
  await launchAsMember(phone);
  await openRouteCard('Castle walk');
  await pressButton('Download');
}

async function downloadRoute() {
  await openDownloadPrompt();
  await pressDialogButton('Download');
}

function expectLocalTiles() {
  const tileUris = getNavigationMap()
    .getTiles()
    .map(({ uri }) => uri);
  expect(new Set(tileUris.map((uri) => uri.split(';')[0]))).toEqual(new Set(['data:image/png']));
}

it('acceptance check 5: a downloaded route navigates after a restart in airplane mode', async () => {
  await downloadRoute();
  await settleApp(() => phone.networkMonitor.setConnected(false));
  await launchApp(phone);
  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();

  await openRouteCard('Castle walk');
  expect(screen.getByText('From the old town up to the castle.')).toBeOnTheScreen();
  await pressButton('Navigate');
  await simulateTravel(phone, 1, { speedKmh: 18, distanceM: 880 });

  expectLocalTiles();
  expect(JSON.stringify(getNavigationMap().getMarkers())).toContain('Vaduz Castle');
  expect(getBanner().getByLabelText('120 m, Turn right onto Schlossweg')).toBeOnTheScreen();
  await simulateTravel(phone, 10);
  expect(getBanner().getByLabelText('70 m, Turn right onto Schlossweg')).toBeOnTheScreen();
});

it.each([
  ['turns stale', () => editRoute(phone.api.seededRoutes.castleWalk)],
  ['is deleted on the server', () => phone.api.state.routes.clear()],
])('continues guidance on its stored map when the route %s', async (_name, changeRoute) => {
  await downloadRoute();
  await pressButton('Done');
  await pressButton('Navigate');

  changeRoute();
  await settleApp(() => phone.appLifecycle.setForeground(true));
  await simulateTravel(phone, 1, { speedKmh: 18, distanceM: 880 });

  expectLocalTiles();
  expect(getBanner().getByLabelText(/Turn right onto Schlossweg$/)).toBeOnTheScreen();
});

describe('the download prompt', () => {
  it('opens after a signed-out user has signed in', async () => {
    const { email } = phone.api.addUser();
    await launchApp(phone);
    await openRouteCard('Castle walk');

    await pressButton('Download');
    await submitSignIn(phone, email);

    expect(getDialog().getByText(/^About \d+ kB$/)).toBeOnTheScreen();
  });

  it('offers a corridor when the whole area is above 200 MB', async () => {
    phone.api.state.estimatedBytes = { bbox: 450e6, corridor: 60e6 };
    await openDownloadPrompt();
    expect(getDialog().getByText(/needs 450 MB, which is over the 200 MB limit/)).toBeOnTheScreen();

    await pressDialogButton('Download');

    expect(phone.api.state.downloads).toMatchObject([{ coverageMode: 'corridor' }]);
  });

  it.each([
    [
      /too long to download/,
      () => (phone.api.state.estimatedBytes = { bbox: 900e6, corridor: 250e6 }),
    ],
    [/Free up 40 MB/, () => (phone.fileStore.capacityBytes = 10e6)],
  ])('refuses with %s', async (expectedMessage, arrangeCause) => {
    arrangeCause();

    await openDownloadPrompt();

    expect(getDialog().getByText(expectedMessage)).toBeOnTheScreen();
    expect(getDialog().queryByRole('button', { name: 'Download' })).toBeNull();
  });

  it('says first that a route outside the map comes without one', async () => {
    phone.api.state.regions = [];

    await openDownloadPrompt();

    expect(getDialog().getByText(/downloads without a map/)).toBeOnTheScreen();
  });
});

describe('the progress sheet', () => {
  it("shows the server's progress until the route is available", async () => {
    phone.api.state.packagingStatus = { state: 'downloading', progressPercent: 40 };
    await downloadRoute();
    expect(screen.getByRole('progressbar', { name: 'Preparing the map' })).toHaveAccessibilityValue(
      { now: 40 },
    );

    phone.api.state.packagingStatus = null;
    await advanceTime(600);

    expect(screen.getByText('Available offline')).toBeOnTheScreen();
  });

  it('retries a failed download', async () => {
    phone.api.state.packagingStatus = { state: 'failed', failureCode: 'internal_error' };
    await downloadRoute();
    phone.api.state.packagingStatus = null;

    await pressButton('Try again');

    expect(screen.getByText('Available offline')).toBeOnTheScreen();
  });
});

describe("Library's Downloads tab", () => {
  beforeEach(async () => {
    await downloadRoute();
    await launchApp(phone);
    await openLibraryTab('Downloads');
  });

  it('deletes a download after a confirmation', async () => {
    expect(screen.getByText(/^\d+ kB saved$/)).toBeOnTheScreen();

    await pressButton('Delete download of Castle walk');
    await pressDialogButton('Delete');

    expect(screen.getByText('No downloads yet')).toBeOnTheScreen();
    expect(await phone.fileStore.listDirectory('downloads')).toEqual([]);
  });

  it('offers the update of an edited route', async () => {
    editRoute(phone.api.seededRoutes.castleWalk);
    await pullToRefresh('download-list');

    await pressButton('Update');

    expect(within(screen.getByTestId('download-list')).getByText('Edited walk')).toBeOnTheScreen();
  });
});
