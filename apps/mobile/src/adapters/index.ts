import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppDependencies } from '../shared/ports';
import { getAppConfig } from './buildConfig';
import { createFileStore } from './fileStore';
import { createLocationSource } from './location/locationSource';
import { canShowNativeMap, MissingMapKeyNotice } from './map/MissingMapKeyNotice';
import { NativeMapView } from './map/NativeMapView';
import { createInstructionNotifier } from './notices/instructionNotifier';
import { clipboard, filePicker, shareSheet } from './sharing';
import { createSpeechOutput } from './speech/speechOutput';
import * as system from './system';
import { createTokenStore } from './tokenStore';

export { canShowNativeMap };

export function createPhoneDependencies(): AppDependencies {
  return {
    config: getAppConfig(),
    httpAdapter: 'xhr',
    MapView: canShowNativeMap() ? NativeMapView : MissingMapKeyNotice,
    locationSource: createLocationSource(system.clock),
    speechOutput: createSpeechOutput(system.clock),
    instructionNotifier: createInstructionNotifier(system.clock),
    fileStore: createFileStore(),
    keyValueStore: AsyncStorage,
    tokenStore: createTokenStore(AsyncStorage),
    networkMonitor: system.networkMonitor,
    appLifecycle: system.appLifecycle,
    linkSource: system.linkSource,
    shareSheet,
    clipboard,
    filePicker,
    wakeLock: system.wakeLock,
    haptics: system.haptics,
    deviceLocale: system.getDeviceLocale(),
    randomSource: system.randomSource,
    clock: system.clock,
  };
}
