import {
  appState,
  createGuidanceAdapters,
  createManualClock,
  flushPromises,
  lockScreen,
} from '../testing/guidanceDoubles';

const NOTICE = { symbol: 'left', distanceText: '500 m', instructionText: 'Turn left' };

let clock;
let notifier;

async function showNotice(changes = {}) {
  notifier.showNotice({ ...NOTICE, ...changes });
  await flushPromises();
}

function advanceTime(durationS) {
  clock.advanceTime(durationS * 1000);
  lockScreen.advanceScheduler(durationS);
}

beforeEach(async () => {
  jest.useFakeTimers();
  clock = createManualClock();
  notifier = createGuidanceAdapters(clock).instructionNotifier;
  await notifier.startNotices('Castle walk', NOTICE);
  appState.setState('background');
  await showNotice();
});

afterEach(() => jest.useRealTimers());

it('is the only notification 3 minutes after the process was killed', () => {
  advanceTime(180);

  expect([...lockScreen.notifications.values()]).toMatchObject([
    { title: 'Directions have stopped', sound: true },
  ]);
});

it('does not fire while an unchanged notice keeps coming', async () => {
  for (let elapsedS = 0; elapsedS < 600; elapsedS += 20) {
    advanceTime(20);
    await showNotice();
  }

  expect(lockScreen.alertCount).toBe(0);
});

it('does not fire during a pause', async () => {
  await showNotice({ symbol: 'paused', instructionText: 'Paused' });

  advanceTime(600);

  expect(lockScreen.alertCount).toBe(0);
});

it('does not fire after the end', async () => {
  await notifier.endNotices();

  advanceTime(600);

  expect(lockScreen.alertCount).toBe(0);
});
