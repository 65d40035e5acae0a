import { containsPosition, getDistanceM, toLatLon } from '@fernmile/geometry';
import { getCanvasMap } from '@fernmile/fakes/src/canvas-map/testing/getCanvasMap';
import { screen } from '@testing-library/react-native';

import { planDraft } from '../fake-api/routeDrafts';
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
  pullToRefresh,
  settleApp,
  typeText,
} from './support';

const START = [9.515, 47.135];
const CORNER = [9.515, 47.145];
const FINISH = [9.53, 47.145];
const ON_FIRST_LEG = [9.515, 47.14];
const DETOUR = [9.505, 47.15];
const OUTSIDE_COVERAGE = [9.3, 47.14];
const FAILURE_TEXT = 'Could not calculate this section';

const getMap = () => getCanvasMap('Planner map');
const getSaveButton = () => screen.getByRole('button', { name: 'Save' });
const listPlanRequests = (phone) =>
  phone.network.requests.filter(({ url }) => url.endsWith('/routes/plan'));

/** The fake API joins waypoints with straight lines, so a line's corners are its waypoints. */
function getLine(lineId = 'route') {
  const line = getMap()
    .getLines()
    .find(({ id }) => id === lineId);
  return line?.positions.map((position) => position.slice(0, 2));
}

async function pressMap(...positions) {
  for (const position of positions) getMap().pressPosition(position);
  await settleApp();
}

async function planRoute(...positions) {
  const phone = await launchAsMember();
  await openMainTab('Plan');
  await pressMap(...positions);
  return phone;
}

async function saveRoute(title) {
  await pressButton('Save');
  await typeText('Title', title);
  await pressButton('Save route');
}

it('acceptance check 10: a planned private route is visible through its link until that is revoked', async () => {
  const ownerPhone = await planRoute(START, CORNER, FINISH);
  await saveRoute('Family outing');
  const savedRoute = [...ownerPhone.api.state.routes.values()].at(-1);
  expect(savedRoute).toMatchObject({
    visibility: 'private',
    waypoints: [START, CORNER, FINISH].map(toLatLon),
  });
  await pressButton('Share');
  await pressButton('Create link');
  await pressButton('Send link');

  const recipientPhone = createTestPhone({ api: ownerPhone.api });
  [recipientPhone.linkSource.initialUrl] = /https:\S+/.exec(ownerPhone.shareSheet.sharedTexts[0]);
  await launchAsMember(recipientPhone);
  expect(await screen.findByText('Family outing')).toBeVisible();
  await pressButton('Bookmark');

  await launchApp(ownerPhone);
  await openLibraryTab('My Routes');
  await openRouteCard('Family outing');
  await pressButton('Share');
  await pressButton('Revoke link');
  await pressButton('Revoke');

  await launchApp(recipientPhone);
  expect(await screen.findByText('No longer available')).toBeVisible();
  await pressButton('Back');
  await openLibraryTab('Bookmarks');
  await pullToRefresh('bookmark-list');
  expect(screen.getByText('No longer available')).toBeVisible();
  expect(screen.queryByText('Family outing')).toBeNull();
});

describe('editing', () => {
  it('recalculates the line for another activity and preference', async () => {
    const phone = await planRoute(START, CORNER);

    await pressButton('Activity: Walking');
    await pressControl('radio', 'Gravel');
    await pressControl('radio', 'Quickest');

    const body = JSON.parse(listPlanRequests(phone).at(-1).body);
    expect(body).toMatchObject({ activity: 'gravel', preference: 'quickest' });
    expect(screen.getByLabelText('Distance: 1.1 km')).toBeVisible();
  });

  it('moves the line with a dragged waypoint, and undoes the whole drag at once', async () => {
    await planRoute(START, CORNER, FINISH);

    const releaseMarker = getMap().startMarkerDrag('Waypoint 2', DETOUR);
    await settleApp();
    expect(getLine()).toEqual([START, DETOUR, FINISH]);
    releaseMarker();
    await pressButton('Undo');

    expect(getLine()).toEqual([START, CORNER, FINISH]);
  });

  it('inserts a waypoint into the leg that was tapped', async () => {
    await planRoute(START, CORNER, FINISH);

    await pressMap(ON_FIRST_LEG);
    await pressButton('Insert here');

    const positions = getMap()
      .getMarkers()
      .map(({ position }) => position);
    expect(positions).toEqual([START, ON_FIRST_LEG, CORNER, FINISH]);
  });

  it('aborts a request that a later edit supersedes, and blocks Save until the reply', async () => {
    const phone = await planRoute(START, CORNER);
    phone.network.latencyMs = 1000;

    await pressMap(FINISH);
    await pressMap(DETOUR);
    expect(getSaveButton()).toBeDisabled();
    await advanceTime(1000);

    expect(listPlanRequests(phone).map(({ signal }) => signal.aborted)).toEqual([
      false,
      true,
      false,
    ]);
    expect(getLine()).toEqual([START, CORNER, FINISH, DETOUR]);
  });

  it('restores an unsaved plan after a restart', async () => {
    const phone = await planRoute(START, CORNER, FINISH);
    await pressControl('switch', 'Loop');

    await launchApp(phone);
    await openMainTab('Plan');

    expect(getLine()).toEqual([START, CORNER, FINISH, START]);
  });
});

describe('a failed calculation', () => {
  it('keeps the previous line, marks the leg and blocks Save until the waypoint is removed', async () => {
    await planRoute(START, CORNER);

    await pressMap(OUTSIDE_COVERAGE);

    expect(screen.getByText(FAILURE_TEXT)).toBeVisible();
    expect(screen.getByText(/Waypoint 3 is outside the areas/)).toBeVisible();
    expect(getLine()).toEqual([START, CORNER]);
    expect(getLine('failed-leg')).toEqual([CORNER, OUTSIDE_COVERAGE]);
    expect(getSaveButton()).toBeDisabled();
    await pressButton('Remove waypoint 3');
    expect(getSaveButton()).toBeEnabled();
  });

  it('is repeated when the connection returns', async () => {
    const phone = await planRoute(START, CORNER);
    await settleApp(() => phone.networkMonitor.setConnected(false));
    await pressMap(FINISH);
    expect(screen.getByText(FAILURE_TEXT)).toBeVisible();

    await settleApp(() => phone.networkMonitor.setConnected(true));

    expect(getLine()).toEqual([START, CORNER, FINISH]);
  });
});

describe('reopening an own route', () => {
  async function editLine(phone, fields) {
    const route = phone.api.addRoute({ title: 'My route', ownerId: phone.user.id, ...fields });
    await openLibraryTab('My Routes');
    await openRouteCard('My route');
    await pressButton('More');
    await pressButton('Edit line');
    return route;
  }

  it('replaces its line, and leaves the Planner empty', async () => {
    const phone = await launchAsMember();
    const { id } = await editLine(phone, planDraft(phone.api.state, [START, CORNER].map(toLatLon)));

    await pressMap(FINISH);
    await saveRoute('My longer route');
    await pressButton('Back');

    expect(phone.api.state.routes.get(id).waypoints).toHaveLength(3);
    expect(getMap().getMarkers()).toEqual([]);
  });

  it('derives waypoints from an imported line, and warns that the line may change', async () => {
    const route = await editLine(await launchAsMember(), { source: 'imported', waypoints: [] });

    expect(screen.getByText('The line may change')).toBeVisible();
    expect(getDistanceM(getLine().at(-1), route.geometry.at(-1))).toBeLessThan(1);
  });

  it('keeps an unsaved plan unless the user agrees to replace it', async () => {
    await editLine(await planRoute(START, DETOUR), {});

    await pressButton('Keep it');

    expect(getLine()).toEqual([START, DETOUR]);
  });
});

it('leads from an area without map data to the nearest region', async () => {
  await planRoute();
  getMap().panByOffset({ x: 20_000 });

  await pressButton('Go there');

  expect(containsPosition(getMap().getViewport().bbox, START)).toBe(true);
});

it('offers no round trip for a water activity', async () => {
  await planRoute(START);

  await pressButton('Activity: Walking');
  await pressControl('radio', 'Kayak');

  expect(screen.getByText('Where to next?')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Round trip' })).toBeNull();
});

describe('round trips', () => {
  beforeEach(async () => {
    await planRoute(START);
    await pressButton('Round trip');
  });

  it('opens the chosen loop in the Planner, as waypoints', async () => {
    await pressButton('Longer');
    await pressControl('radio', /^Loop 2: 6.0 km/);
    const chosenLine = getCanvasMap('Round trip map').getLines().at(-1);

    await pressButton('Use this loop');

    expect(getDistanceM(getLine()[1], chosenLine.positions[1])).toBe(0);
    expect(screen.getByRole('switch', { name: 'Loop' })).toBeChecked();
  });

  it('explains a start outside coverage', async () => {
    getCanvasMap('Round trip map').pressPosition(OUTSIDE_COVERAGE);

    expect(await screen.findByText(/has not mapped this area/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Use this loop' })).toBeDisabled();
  });
});
