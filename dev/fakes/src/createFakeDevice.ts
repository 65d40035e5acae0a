import type { AppDependencies } from '@fernmile/mobile/src/shared/ports';

import { FakeTokenStore, InMemoryKeyValueStore } from './inMemoryStores';
import {
  RecordingHaptics,
  RecordingInstructionNotifier,
  RecordingShareSheet,
  RecordingSpeechOutput,
  RecordingWakeLock,
} from './recordingOutputs';
import {
  InMemoryClipboard,
  ScriptedAppLifecycle,
  ScriptedFilePicker,
  ScriptedLinkSource,
  ScriptedNetworkMonitor,
} from './scriptedSystem';

export interface FakeDevice extends Pick<
  AppDependencies,
  'deviceLocale' | 'randomSource' | 'clock'
> {
  speechOutput: RecordingSpeechOutput;
  instructionNotifier: RecordingInstructionNotifier;
  keyValueStore: InMemoryKeyValueStore;
  tokenStore: FakeTokenStore;
  networkMonitor: ScriptedNetworkMonitor;
  appLifecycle: ScriptedAppLifecycle;
  linkSource: ScriptedLinkSource;
  shareSheet: RecordingShareSheet;
  clipboard: InMemoryClipboard;
  filePicker: ScriptedFilePicker;
  wakeLock: RecordingWakeLock;
  haptics: RecordingHaptics;
}

/** The fakes that need no configuration. The caller adds the map, location, files and HTTP. */
export function createFakeDevice(): FakeDevice {
  return {
    speechOutput: new RecordingSpeechOutput(),
    instructionNotifier: new RecordingInstructionNotifier(),
    keyValueStore: new InMemoryKeyValueStore(),
    tokenStore: new FakeTokenStore(new InMemoryKeyValueStore()),
    networkMonitor: new ScriptedNetworkMonitor(),
    appLifecycle: new ScriptedAppLifecycle(),
    linkSource: new ScriptedLinkSource(),
    shareSheet: new RecordingShareSheet(),
    clipboard: new InMemoryClipboard(),
    filePicker: new ScriptedFilePicker(),
    wakeLock: new RecordingWakeLock(),
    haptics: new RecordingHaptics(),
    deviceLocale: { languageCode: 'en', usesMiles: false },
    randomSource: {
      createUuid: () => globalThis.crypto.randomUUID(),
      getRandomBytes: (byteCount) => globalThis.crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    clock: { getTimestampMs: () => Date.now() },
  };
}
