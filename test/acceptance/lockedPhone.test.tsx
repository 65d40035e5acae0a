// These tests run the production adapters, on doubles of the device libraries.
import {
  appState,
  audio,
  createGuidanceAdapters,
  createManualClock,
  flushPromises,
  location,
  lockScreen,
} from '@fernmile/mobile/src/adapters/testing/guidanceDoubles';
import { createApp } from '@fernmile/mobile/src/bootstrap';
import { act, render } from '@testing-library/react-native';

import { simulateTrace } from '../../packages/guidance-engine/src/testing/simulateTrace';
import { buildGeometry, buildRoute } from '../support/routeFixtures';
import { createTestPhone, openRouteCard, pressButton, settleApp } from './support';

const route = buildRoute();
const listAudibleTexts = () => audio.audibleUtterances.map(({ text }) => text);

let clock;
let phone;

beforeEach(() => {
  clock = createManualClock();
  phone = createTestPhone({ clock, ...createGuidanceAdapters(clock) });
});

function simulateFixes(path, options) {
  return simulateTrace(path, {
    speedKmh: 14,
    startTimestampMs: clock.getTimestampMs() + 1000,
    ...options,
  });
}

/** Delivers `fixes` in real time on the manual clock. Each utterance ends before the next batch. */
async function deliverFixes(fixes, batchSize = 1) {
  for (let index = 0; index < fixes.length; index += batchSize) {
    audio.finishSpeech();
    await flushPromises();
    clock.advanceTime(1000 * batchSize);
    await location.emitFixes(fixes.slice(index, index + batchSize));
    await flushPromises();
  }
}

it('acceptance check 9: music lowers during an instruction and continues afterwards', async () => {
  const { App } = createApp(phone);
  render(<App />);
  await settleApp();
  await openRouteCard('Castle walk');
  await pressButton('Navigate');
  const fixes = simulateFixes(route.geometry.slice(18, 21));

  await act(() => deliverFixes(fixes.slice(0, 13)));
  expect(audio.isMusicDucked()).toBe(false);

  await act(() => deliverFixes(fixes.slice(13, 14)));
  expect(listAudibleTexts().at(-1)).toBe('In 50 meters, turn right onto Schlossweg.');
  expect(audio.isMusicDucked()).toBe(true);

  await settleApp(() => audio.finishSpeech());
  expect(audio.isMusicDucked()).toBe(false);
});

it('does not say that navigation has started while a locked phone delays the start', async () => {
  const { services } = createApp(phone);
  appState.setState('background');

  void services.guidanceService.startGuidance({ route, isReversed: false });
  await flushPromises();

  expect(listAudibleTexts()).toEqual([]);
});

describe('with the phone locked, timers frozen and no React tree', () => {
  async function startLockedTrip(preferences = {}) {
    const { context, services } = createApp(phone);
    context.preferencesStore.setState(preferences);
    await services.guidanceService.startGuidance({ route, isReversed: false });
    await flushPromises();
    appState.setState('background');
    phone.appLifecycle.setForeground(false);
    return services.guidanceService;
  }

  it('speaks a whole 30 minute trip from noisy batches without speed or heading', async () => {
    await startLockedTrip();

    await deliverFixes(simulateFixes(route.geometry, { speedKmh: 4, noiseM: 4 }), 3);

    expect(listAudibleTexts()).toEqual([
      'Navigation started.',
      'In 50 meters, turn right onto Schlossweg.',
      'Turn right onto Schlossweg.',
      'In 50 meters, arrive at your destination.',
      'You have arrived.',
    ]);
  });

  it('lowers music for the arrival, and only then stops the location task', async () => {
    await startLockedTrip();

    await deliverFixes(simulateFixes(route.geometry.slice(-4)));

    expect(audio.audibleUtterances.at(-1)).toMatchObject({
      text: 'You have arrived.',
      wasMusicDucked: true,
    });
    expect(location.registeredTask).toBeNull();
  });

  it('updates the screen only when the phone is unlocked', async () => {
    const { session } = (await startLockedTrip()).store.getState();
    const shownProgressM = [];
    session.store.subscribe(({ guidance }) => shownProgressM.push(guidance.trip.progressM));

    await deliverFixes(simulateFixes(route.geometry.slice(0, 3)));
    phone.appLifecycle.setForeground(true);

    expect(shownProgressM).toEqual([expect.closeTo(100, 0)]);
  });

  it('speaks the off-route warning after 10 s', async () => {
    await startLockedTrip();
    await deliverFixes(simulateFixes(route.geometry.slice(0, 2)));
    const besideLine = buildGeometry(
      [
        { bearingDeg: 270, distanceM: 50 },
        { bearingDeg: 0, distanceM: 50 },
      ],
      route.geometry[1],
    );
    const fixes = simulateFixes(besideLine.slice(1));

    await deliverFixes(fixes.slice(0, 10));
    expect(listAudibleTexts()).toHaveLength(1);

    await deliverFixes(fixes.slice(10, 11));
    expect(listAudibleTexts().at(-1)).toMatch(/^You are off route/);
  });

  it('keeps the next turn on the lock screen, without a sound', async () => {
    await startLockedTrip();

    await deliverFixes(simulateFixes(route.geometry.slice(0, 5)));

    expect(lockScreen.listTexts()).toEqual(['800 m · Turn right onto Schlossweg']);
    expect(lockScreen.alertCount).toBe(0);
  });

  it('speaks the chosen language and units', async () => {
    await startLockedTrip({ voiceLanguage: 'nl', units: 'mi' });

    await deliverFixes(simulateFixes(route.geometry.slice(18, 21)));

    expect(listAudibleTexts()).toContain('Over 150 voet rechts afslaan naar Schlossweg.');
  });

  it('vibrates at a turn, and does not speak it, in the alerts-only mode', async () => {
    await startLockedTrip({ voiceMode: 'alerts' });

    await deliverFixes(simulateFixes(route.geometry.slice(18)));

    expect(listAudibleTexts()).toEqual(['Navigation started.', 'You have arrived.']);
    expect(phone.haptics.playedFeedback).toEqual(['turn', 'turn']);
  });

  it('continues when progress cannot be saved', async () => {
    jest.spyOn(phone.fileStore, 'writeFile').mockRejectedValue(new Error('No space left'));
    await startLockedTrip();
    jest.spyOn(phone.keyValueStore, 'setItem').mockRejectedValue(new Error('No space left'));

    await deliverFixes(simulateFixes(route.geometry.slice(18, 21)));

    expect(listAudibleTexts()).toContain('Turn right onto Schlossweg.');
  });

  it('leaves no task, notice, audio focus or timer when ended during an utterance', async () => {
    const guidanceService = await startLockedTrip();
    expect(audio.isMusicDucked()).toBe(true);

    await guidanceService.endGuidance();
    await jest.advanceTimersByTimeAsync(5000);

    expect(location.registeredTask).toBeNull();
    expect(location.watchers.size).toBe(0);
    expect(lockScreen.listTexts()).toEqual([]);
    expect(audio.isMusicDucked()).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });
});
