import * as Location from 'expo-location';
import { AppState } from 'react-native';

import type { Clock, LocationSource, TrackingMode, TrackingOptions } from '../../shared/ports';
import { createFixNormalizer } from './createFixNormalizer';
import { getAccess, getCurrentPosition, requestAccess } from './locationAccess';
import { startLocationTask, stopLocationTask, UPDATE_OPTIONS } from './locationTask';

/** A permission dialog counts as background, from where the task cannot start. */
function waitForForeground(signal: AbortSignal): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') stopWaiting();
    });
    function stopWaiting(): void {
      subscription.remove();
      resolve();
    }
    signal.addEventListener('abort', stopWaiting);
  });
}

/** Delivers only while the app is visible, but without Android's job scheduler and its quota. */
async function watchPosition(
  listener: Location.LocationCallback,
  signal: AbortSignal,
): Promise<void> {
  const options = { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false };
  const subscription = await Location.watchPositionAsync(options, listener);
  if (signal.aborted) subscription.remove();
  else signal.addEventListener('abort', () => subscription.remove());
}

export function createLocationSource(clock: Clock): LocationSource {
  let trackingController = new AbortController();

  async function startTracking({ activity, onFixes }: TrackingOptions): Promise<TrackingMode> {
    trackingController.abort();
    trackingController = new AbortController();
    const { signal } = trackingController;
    const normalizeLocations = createFixNormalizer(clock.getTimestampMs());

    function deliverLocations(locations: Location.LocationObject[]): void {
      const fixes = normalizeLocations(locations);
      if (fixes.length > 0 && !signal.aborted) onFixes(fixes);
    }

    await waitForForeground(signal);
    if (signal.aborted) return 'foreground';
    const hasStartedTask = await startLocationTask(activity, deliverLocations);
    await watchPosition((location) => deliverLocations([location]), signal);
    return hasStartedTask ? 'background' : 'foreground';
  }

  function stopTracking(): Promise<void> {
    trackingController.abort();
    return stopLocationTask();
  }

  return { getAccess, requestAccess, getCurrentPosition, startTracking, stopTracking };
}
