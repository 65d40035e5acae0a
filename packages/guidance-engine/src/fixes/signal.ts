import { getIntervalS, isAccurateFix, type LocationFix } from './locationFix';

/** A longer time between two fixes is a gap. */
export const MAX_REGULAR_INTERVAL_S = 5;
const WEAK_SIGNAL_DELAY_S = 5;
/** A fix that is this much older than the last one follows a clock change, and is not a late one. */
const CLOCK_CHANGE_MS = 24 * 3600 * 1000;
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

/** True for duplicate, out-of-order and stale fixes. */
export function isOutdatedFix(signal: Signal | null, fix: LocationFix): boolean {
  if (!signal) return false;
  const ageMs = signal.timestampMs - fix.timestampMs;
  return ageMs >= 0 && ageMs < CLOCK_CHANGE_MS;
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
