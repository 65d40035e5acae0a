import {
  appState,
  createGuidanceAdapters,
  createManualClock,
  flushPromises,
  location,
} from '../testing/guidanceDoubles';

const START_MS = createManualClock().getTimestampMs();
let locationSource;
let fixes;

beforeEach(() => {
  jest.useFakeTimers();
  ({ locationSource } = createGuidanceAdapters(createManualClock()));
  fixes = [];
});

afterEach(async () => {
  await locationSource.stopTracking();
  jest.useRealTimers();
});

/** A fix of a user who moves north at about 1.1 m/s. */
function createFix(elapsedS, fields = {}) {
  const timestampMs = START_MS + elapsedS * 1000;
  return { timestampMs, lat: 47 + elapsedS * 1e-5, lon: 9.5, accuracyM: 5, ...fields };
}

function startTracking() {
  return locationSource.startTracking({
    activity: 'walk',
    onFixes: (batch) => fixes.push(...batch),
  });
}

describe('access', () => {
  it.each(['undetermined', 'denied', 'blocked', 'approximate', 'precise'])(
    'reports the %s state',
    async (permission) => {
      location.permission = permission;

      expect(await locationSource.getAccess()).toBe(permission);
    },
  );

  it('reports the answer to the permission dialog', async () => {
    Object.assign(location, { permission: 'undetermined', dialogAnswer: 'approximate' });

    expect(await locationSource.requestAccess()).toBe('approximate');
  });

  it('reports location services that stay off', async () => {
    location.areServicesEnabled = false;

    expect(await locationSource.requestAccess()).toBe('services_off');
  });
});

describe('the current position', () => {
  it('is the last known one, without waiting for a fix', async () => {
    location.lastKnownFix = createFix(0);

    expect(await locationSource.getCurrentPosition()).toEqual({ lat: 47, lon: 9.5 });
  });

  it('is null when no fix arrives in time', async () => {
    const position = locationSource.getCurrentPosition();

    await jest.advanceTimersByTimeAsync(8000);

    expect(await position).toBeNull();
  });
});

describe('tracking', () => {
  it('delivers every fix of a 30-minute stop with the screen locked', async () => {
    expect(await startTracking()).toBe('background');
    appState.setState('background');

    for (let elapsedS = 0; elapsedS < 1800; elapsedS++) {
      await location.emitFixes([createFix(elapsedS, { lat: 47, speedMps: 0 })]);
    }

    expect(fixes).toHaveLength(1800);
  });

  it('waits for a permission dialog to close before it starts the task', async () => {
    appState.setState('background');
    const mode = startTracking();
    await flushPromises();

    appState.setState('active');

    expect(await mode).toBe('background');
  });

  it('falls back to foreground updates when the task is refused', async () => {
    location.refusesBackgroundUpdates = true;

    expect(await startTracking()).toBe('foreground');
    await location.emitFixes([createFix(1)]);

    expect(fixes).toEqual([createFix(1)]);
  });

  it('continues after a task error', async () => {
    await startTracking();
    appState.setState('background');

    await location.emitTaskError();
    await location.emitFixes([createFix(1)]);

    expect(fixes).toEqual([createFix(1)]);
  });
});

describe('stopping', () => {
  it.each([
    ['after the start', () => startTracking()],
    ['during the start', async () => void startTracking()],
  ])('leaves no task or watcher %s', async (_description, start) => {
    await start();

    await locationSource.stopTracking();
    await flushPromises();

    expect(location).toMatchObject({ registeredTask: null, watchers: new Set() });
  });

  it('cancels a start that waits for the foreground', async () => {
    appState.setState('background');
    void startTracking();

    await locationSource.stopTracking();
    appState.setState('active');
    await flushPromises();

    expect(location.registeredTask).toBeNull();
    expect(appState.getListenerCount()).toBe(0);
  });

  it('unregisters a task of an earlier process at its first event', async () => {
    location.registeredTask = { name: 'fernmile-guidance-location', options: {} };

    await location.emitFixes([createFix(1)]);

    expect(location.registeredTask).toBeNull();
  });
});

describe('fixes', () => {
  beforeEach(startTracking);

  it('arrive once although both the watcher and the task report them', async () => {
    await location.emitFixes([createFix(1, { speedMps: 1.1, headingDeg: 5 })]);

    expect(fixes).toEqual([createFix(1, { speedMps: 1.1, headingDeg: 5 })]);
  });

  it('arrive in time order, without those of an overtaken batch', async () => {
    appState.setState('background');

    await location.emitFixes([createFix(4), createFix(3), createFix(3)]);
    await location.emitFixes([createFix(2)]);

    expect(fixes).toEqual([createFix(3), createFix(4)]);
  });

  it('continue after one that is dated in the future', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await location.emitFixes([createFix(3600)]);

    await location.emitFixes([createFix(1)]);

    expect(fixes.at(-1)).toEqual(createFix(1));
  });

  it('exclude a first fix from the cache', async () => {
    await location.emitFixes([createFix(-600), createFix(1)]);

    expect(fixes).toEqual([createFix(1)]);
  });

  it.each([0, -1, null])('have no speed when a moving phone reports %s', async (speedMps) => {
    await location.emitFixes([createFix(1), createFix(2, { speedMps })]);

    expect(fixes[1]).not.toHaveProperty('speedMps');
  });

  it('keep a speed of 0 at a standstill', async () => {
    await location.emitFixes([createFix(0), createFix(1, { lat: 47, speedMps: 0 })]);

    expect(fixes[1].speedMps).toBe(0);
  });
});
