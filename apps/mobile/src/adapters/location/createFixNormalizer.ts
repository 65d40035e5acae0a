import { getDistanceM, toPosition } from '@fernmile/geometry';
import type { LocationFix } from '@fernmile/guidance-engine';
import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';

/** Large enough for guidance to treat the fix as too inaccurate to judge. */
const UNKNOWN_ACCURACY_M = 100;
const MAX_FIRST_FIX_AGE_MS = 10_000;
/** A reported speed of 0 is not believed when the position changes faster than this. */
const MAX_STATIONARY_DRIFT_MPS = 0.5;
/** A fix that is later than this may follow a clock change, which guidance detects. */
const MAX_DELIVERY_DELAY_MS = 30_000;
const MIN_LOGGED_GAP_MS = 30_000;

/** Android drops fixes without an error when it refuses a job, so this is the only trace of that. */
function logDeliveryGap(gapMs: number): void {
  if (gapMs > MIN_LOGGED_GAP_MS) console.warn(`No location fix arrived for ${gapMs} ms`);
}

function isDuplicateOrLate(fix: LocationFix, previousFix: LocationFix): boolean {
  const delayMs = previousFix.timestampMs - fix.timestampMs;
  return delayMs >= 0 && delayMs <= MAX_DELIVERY_DELAY_MS;
}

function isMoving(fix: LocationFix, previousFix: LocationFix): boolean {
  const elapsedS = (fix.timestampMs - previousFix.timestampMs) / 1000;
  const distanceM = getDistanceM(toPosition(previousFix), toPosition(fix));
  return distanceM > elapsedS * MAX_STATIONARY_DRIFT_MPS;
}

/** An unknown value is negative on iOS and 0 on Android. The types also allow `null`. */
function convertLocation(location: LocationObject, previousFix: LocationFix | null): LocationFix {
  const { latitude, longitude, accuracy, speed, heading } = location.coords;
  const fix: LocationFix = {
    timestampMs: Math.round(location.timestamp),
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : UNKNOWN_ACCURACY_M,
  };
  const isStationary = speed === 0 && previousFix !== null && !isMoving(fix, previousFix);
  if (speed !== null && (speed > 0 || isStationary)) fix.speedMps = speed;
  const isNorth = heading === 0 && Platform.OS === 'ios';
  if (heading !== null && (heading > 0 || isNorth)) fix.headingDeg = heading;
  return fix;
}

/**
 * Converts the batches of one tracking session to fixes, without duplicate and late ones.
 * Inaccurate fixes are kept, because guidance reports weak GPS from them.
 */
export function createFixNormalizer(
  startTimestampMs: number,
): (locations: LocationObject[]) => LocationFix[] {
  let previousFix: LocationFix | null = null;
  let cachedTimestampMs: number | null = null;

  return (locations) => {
    const fixes: LocationFix[] = [];
    const sortedLocations = [...locations].sort((a, b) => a.timestamp - b.timestamp);
    for (const location of sortedLocations) {
      const fix = convertLocation(location, previousFix);
      if (previousFix && isDuplicateOrLate(fix, previousFix)) continue;
      // Only the first fix can come from the system's cache. Later ones are not compared with the
      // device clock, which may differ from GPS time.
      const isCached = !previousFix && fix.timestampMs < startTimestampMs - MAX_FIRST_FIX_AGE_MS;
      if (isCached) cachedTimestampMs ??= fix.timestampMs;
      // The watcher and the task each deliver the cached fix.
      if (fix.timestampMs === cachedTimestampMs) continue;
      fixes.push(fix);
      logDeliveryGap(fix.timestampMs - Math.max(previousFix?.timestampMs ?? 0, startTimestampMs));
      previousFix = fix;
    }
    return fixes;
  };
}
