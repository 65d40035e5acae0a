import { Platform } from 'react-native';

import {
  appState,
  createGuidanceAdapters,
  createManualClock,
  flushPromises,
  lockScreen,
} from '../testing/guidanceDoubles';

const FIRST_NOTICE = {
  symbol: 'left',
  distanceText: '500 m',
  instructionText: 'Turn left',
  remainingText: '4.2 km · 55 min',
  isAnnouncement: false,
};

let clock;
let notifier;

beforeEach(() => {
  jest.useFakeTimers();
  clock = createManualClock();
  notifier = createGuidanceAdapters(clock).instructionNotifier;
});

afterEach(() => jest.useRealTimers());

const startNotices = () => notifier.startNotices('Castle walk', FIRST_NOTICE);

async function showNoticeAfter(durationMs, changes = {}) {
  clock.advanceTime(durationMs);
  notifier.showNotice({ ...FIRST_NOTICE, ...changes });
  await flushPromises();
}

/** Shows a new distance twice a second. */
async function countDownDistance({ durationS }) {
  for (let step = 1; step <= durationS * 2; step++) {
    await showNoticeAfter(500, { distanceText: `${500 - step} m` });
  }
}

it.each([true, false])('reports %s as the answer to the permission dialog', async (isAllowed) => {
  lockScreen.allowsNotifications = isAllowed;

  expect(await notifier.requestPermission()).toBe(isAllowed);
});

it('shows the first instruction while the app is still in the foreground', async () => {
  await startNotices();

  expect(lockScreen.listTexts()).toEqual(['500 m · Turn left']);
});

it('keeps one silent, current entry on a locked screen', async () => {
  await startNotices();
  appState.setState('background');

  await countDownDistance({ durationS: 10 });
  await showNoticeAfter(3000, { distanceText: '90 m' });

  expect(lockScreen.listTexts()).toEqual(['90 m · Turn left']);
  expect(lockScreen.alertCount).toBe(0);
});

it('shows a new instruction at once, whatever the update rate', async () => {
  await startNotices();

  await showNoticeAfter(0, { symbol: 'paused', distanceText: '', instructionText: 'Paused' });

  expect(lockScreen.listTexts()).toEqual(['Paused']);
});

it('replaces the entry of a previous session', async () => {
  await startNotices();
  await startNotices();

  expect(lockScreen.listTexts()).toHaveLength(1);
});

it('leaves nothing after the end, even when a last update lands late', async () => {
  await startNotices();
  lockScreen.postDelayMs = 200;
  await showNoticeAfter(1000, { instructionText: 'Arrive', isAnnouncement: true });

  await notifier.endNotices();
  await showNoticeAfter(1000, { instructionText: 'Too late', isAnnouncement: true });
  await jest.runAllTimersAsync();

  expect(lockScreen.listTexts()).toEqual([]);
});

it('keeps the entry of a session that starts right after an end', async () => {
  await startNotices();
  await notifier.endNotices();

  await startNotices();
  await jest.runAllTimersAsync();

  expect(lockScreen.listTexts()).toHaveLength(1);
});

function defineAndroidTests() {
  it('posts once a second and renders the widget every 5 s', async () => {
    await startNotices();
    Object.assign(lockScreen, { postCount: 0, widgetRenderCount: 0 });

    await countDownDistance({ durationS: 20 });

    expect(lockScreen).toMatchObject({ postCount: 20, widgetRenderCount: 4 });
  });

  it('shows the current instruction in a widget that is added during guidance', async () => {
    await startNotices();
    lockScreen.widgetText = null;

    await lockScreen.addWidget();

    expect(lockScreen.widgetText).toBe('500 m, Turn left, 4.2 km · 55 min');
  });

  it('clears the widget at the end', async () => {
    await startNotices();

    await notifier.endNotices();

    expect(lockScreen.widgetText).toContain('Start a route');
  });
}

function defineIosTests() {
  it('updates the Live Activity every 3 s and posts no notification', async () => {
    await startNotices();

    await countDownDistance({ durationS: 30 });

    expect(lockScreen.liveActivities[0].updateCount).toBe(10);
    expect(lockScreen.postCount).toBe(0);
  });

  it('keeps the Live Activity from going stale during a long stop', async () => {
    await startNotices();

    for (let minute = 0; minute < 20; minute++) await showNoticeAfter(60_000);

    const { staleDate } = lockScreen.liveActivities[0];
    expect(staleDate.getTime()).toBeGreaterThan(clock.getTimestampMs());
  });

  it('posts only announcements, without sound, when Live Activities are off', async () => {
    lockScreen.allowsLiveActivities = false;
    await startNotices();

    await countDownDistance({ durationS: 10 });
    await showNoticeAfter(1000, { distanceText: '50 m', isAnnouncement: true });

    expect(lockScreen.listTexts()).toEqual(['50 m · Turn left']);
    expect(lockScreen).toMatchObject({ postCount: 2, alertCount: 0 });
  });

  it('falls back to notifications when the system ends the Live Activity', async () => {
    await startNotices();
    lockScreen.liveActivities = [];

    await showNoticeAfter(3000, { distanceText: '50 m', isAnnouncement: true });

    expect(lockScreen.listTexts()).toEqual(['50 m · Turn left']);
  });

  /** Evaluates the layout as the widget extension does: with its own globals, and no app code. */
  function renderActivity(environment) {
    const createNode = (type, props) => ({ type, props });
    const names = 'HStack VStack Image Spacer Text font foregroundStyle lineLimit padding';
    const globalNames = [...names.split(' '), 'activityBackgroundTint', '_jsx', '_jsxs'];
    const getLayout = new Function(...globalNames, `return ${lockScreen.activityLayoutSource}`);
    const layout = getLayout(...globalNames.map(() => createNode));
    return JSON.stringify(layout(lockScreen.liveActivities[0].props, environment).banner);
  }

  it('renders the instruction in the Live Activity until it is stale', async () => {
    await startNotices();

    expect(renderActivity({ isStale: false })).toContain('Turn left');
    expect(renderActivity({ isStale: true })).not.toContain('Turn left');
  });
}

describe(
  `on ${Platform.OS}`,
  Platform.select({ android: defineAndroidTests, ios: defineIosTests }),
);
