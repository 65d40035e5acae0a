// Replaces the device libraries that guidance uses with doubles that behave as the current Jest
// preset's platform does. Import this module before any adapter.
import { createLocationSource } from '../location/locationSource';
import { createInstructionNotifier } from '../notices/instructionNotifier';
import { createSpeechOutput } from '../speech/speechOutput';
import { appState } from './appStateDouble';
import { audio } from './audioDouble';
import { location } from './locationDouble';
import { lockScreen } from './lockScreenDouble';

jest.mock('expo-audio', () => jest.requireActual('./audioDouble').expoAudio);
jest.mock('expo-speech', () => jest.requireActual('./audioDouble').expoSpeech);
jest.mock('expo-location', () => jest.requireActual('./locationDouble').expoLocation);
jest.mock('expo-task-manager', () => jest.requireActual('./locationDouble').expoTaskManager);
jest.mock('expo-notifications', () => jest.requireActual('./lockScreenDouble').expoNotifications);
jest.mock('expo-widgets', () => jest.requireActual('./lockScreenDouble').expoWidgets);
jest.mock(
  'react-native-android-widget',
  () => jest.requireActual('./lockScreenDouble').androidWidget,
);
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...pathSegments) {
      this.uri = pathSegments.join('/');
    }
    write() {}
  },
}));

const { setImmediate: waitForImmediate } = jest.requireActual('node:timers/promises');

export { appState, audio, location, lockScreen };

/** Lets every pending native call settle. Advances no fake timer. */
export function flushPromises() {
  return waitForImmediate();
}

/** Resets the doubles, and returns production adapters that run on them. */
export function createGuidanceAdapters(clock) {
  for (const double of [appState, audio, location, lockScreen]) double.resetState();
  return {
    locationSource: createLocationSource(clock),
    speechOutput: createSpeechOutput(clock),
    instructionNotifier: createInstructionNotifier(clock),
  };
}

/** A clock that moves independently of timers, which Android suspends in the background. */
export function createManualClock() {
  let timestampMs = Date.UTC(2026, 5, 1);
  return {
    getTimestampMs: () => timestampMs,
    advanceTime: (durationMs) => (timestampMs += durationMs),
  };
}
