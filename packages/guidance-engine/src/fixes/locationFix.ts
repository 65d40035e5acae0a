/** A fix with a larger error radius cannot tell on route from off route. */
const MAX_USABLE_ACCURACY_M = 40;

export interface LocationFix {
  timestampMs: number;
  lat: number;
  lon: number;
  accuracyM: number;
  speedMps?: number;
  headingDeg?: number;
}

export function isValidFix({ timestampMs, lat, lon }: LocationFix): boolean {
  return Number.isFinite(timestampMs) && Math.abs(lat) <= 90 && Number.isFinite(lon);
}

export function isAccurateFix({ accuracyM }: LocationFix): boolean {
  return accuracyM >= 0 && accuracyM <= MAX_USABLE_ACCURACY_M;
}

/** Receivers report an unknown speed or heading as a negative number, or omit it. */
export function readMeasurement(value: number | undefined): number | null {
  return value !== undefined && Number.isFinite(value) && value >= 0 ? value : null;
}

export function getIntervalS(from: { timestampMs: number }, to: { timestampMs: number }): number {
  return Math.abs(to.timestampMs - from.timestampMs) / 1000;
}
