import { getDistanceM, type Position, toPosition } from '@fernmile/geometry';

import { getIntervalS, isAccurateFix, type LocationFix } from './locationFix';

/** A longer time between two fixes is a gap. */
export const MAX_REGULAR_INTERVAL_S = 5;
const WEAK_SIGNAL_DELAY_S = 5;
const CLOCK_CHANGE = { minAgeS: 60, maxDistanceM: 40 };
const MIN_WARNING_INTERVAL_MS = 120_000;

export interface Signal {
  /** Of the last fix of any accuracy. */
  timestampMs: number;
  intervalS: number;
  /** The part of `intervalS` that counts toward a delay: a gap counts as one regular interval. */
  observedS: number;
  inaccurateDurationS: number;
  isWeak: boolean;
  warnedAtMs: number | null;
}

/**
 * True for duplicate, out-of-order and stale fixes. A much older fix at the current position is
 * none of those: the clock was set back, or the last fix was dated in the future.
 */
export function isOutdatedFix(
  signal: Signal | null,
  fix: LocationFix,
  recentSamples: readonly { position: Position }[],
): boolean {
  if (!signal || fix.timestampMs > signal.timestampMs) return false;
  if (getIntervalS(signal, fix) <= CLOCK_CHANGE.minAgeS) return true;
  const isPositionKnown = recentSamples.length > 1;
  return (
    isPositionKnown &&
    recentSamples.every(
      ({ position }) => getDistanceM(position, toPosition(fix)) > CLOCK_CHANGE.maxDistanceM,
    )
  );
}

export function updateSignal(signal: Signal | null, fix: LocationFix): Signal {
  const intervalS = signal ? getIntervalS(signal, fix) : 0;
  const observedS =
    intervalS <= MAX_REGULAR_INTERVAL_S
      ? intervalS
      : Math.min(signal?.intervalS ?? 0, MAX_REGULAR_INTERVAL_S);
  const isAccurate = isAccurateFix(fix);
  const inaccurateDurationS = isAccurate ? 0 : (signal?.inaccurateDurationS ?? 0) + observedS;
  return {
    timestampMs: fix.timestampMs,
    intervalS,
    observedS,
    inaccurateDurationS,
    isWeak: !isAccurate && (signal?.isWeak === true || inaccurateDurationS >= WEAK_SIGNAL_DELAY_S),
    warnedAtMs: signal?.warnedAtMs ?? null,
  };
}

/** Limits warnings where the signal comes and goes, as under trees. */
export function isSignalWarningAllowed({ warnedAtMs, timestampMs }: Signal): boolean {
  return warnedAtMs === null || Math.abs(timestampMs - warnedAtMs) >= MIN_WARNING_INTERVAL_MS;
}
