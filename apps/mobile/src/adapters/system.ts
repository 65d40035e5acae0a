import { reloadAppAsync } from 'expo';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, Platform, Vibration } from 'react-native';

import type {
  AppLifecycle,
  Clock,
  DeviceLocale,
  Haptics,
  LinkSource,
  NetworkMonitor,
  RandomSource,
  WakeLock,
} from '../shared/ports';
import { tryOperation } from './tryOperation';

/** Development builds hold the default tag themselves. */
const WAKE_LOCK_TAG = 'fernmile-guidance';

/**
 * One pulse for a turn and two for a warning. Android reads alternating pauses and pulses; iOS reads
 * the delay before each 400 ms pulse. expo-haptics would play nothing in the background on iOS.
 */
const VIBRATION_PATTERNS_MS =
  Platform.OS === 'ios'
    ? { turn: [0], warning: [0, 700] }
    : { turn: [0, 400], warning: [0, 400, 300, 400] };

export const clock: Clock = { getTimestampMs: () => Date.now() };

export const randomSource: RandomSource = {
  createUuid: randomUUID,
  // expo-crypto's `getRandomBytes` uses `Math.random` in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` for a system dialog over an app that is still visible.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
  reloadApp: () => reloadAppAsync(),
};

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // `isInternetReachable` is false on a LAN without internet, where the server may still answer.
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    const refreshState = (): void => void getNetworkStateAsync().then(reportState);

    refreshState();
    const subscription = addNetworkStateListener(reportState);
    const unsubscribeFromLifecycle = appLifecycle.subscribe((isForeground) => {
      if (isForeground) refreshState();
    });
    return () => {
      subscription.remove();
      unsubscribeFromLifecycle();
    };
  },
};

export const linkSource: LinkSource = {
  getInitialUrl: () => Linking.getLinkingURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

/** On Android, both calls reject while there is no activity. */
export const wakeLock: WakeLock = {
  async acquire() {
    await tryOperation(() => activateKeepAwakeAsync(WAKE_LOCK_TAG));
  },
  async release() {
    await tryOperation(() => deactivateKeepAwake(WAKE_LOCK_TAG));
  },
};

export const haptics: Haptics = {
  playFeedback(feedback) {
    if (feedback === 'selection') void tryOperation(selectionAsync);
    else Vibration.vibrate(VIBRATION_PATTERNS_MS[feedback]);
  },
};

export function getDeviceLocale(): DeviceLocale {
  const [{ languageCode, measurementSystem }] = getLocales();
  return {
    languageCode: languageCode ?? 'en',
    usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
  };
}
