export const OFF_ROUTE_DISTANCE_M = 40;
const OFF_ROUTE_DELAY_MS = 10_000;
export const BACK_ON_ROUTE_DISTANCE_M = 25;
/** An offset below this multiple of a fix's error radius may be the error alone. */
const MIN_OFFSET_ACCURACY_RATIO = 1.5;

export interface Deviation {
  /** No alarm is raised on the way to the line. */
  hasReachedLine: boolean;
  /** Observed time since the first fix beyond the off-route distance; `null` within it. */
  outsideDurationMs: number | null;
  isOffRoute: boolean;
}

export const INITIAL_DEVIATION: Deviation = {
  hasReachedLine: false,
  outsideDurationMs: null,
  isOffRoute: false,
};

const NO_DEVIATION: Deviation = { ...INITIAL_DEVIATION, hasReachedLine: true };

export function updateDeviation(
  deviation: Deviation,
  { offsetM, accuracyM, observedS }: { offsetM: number; accuracyM: number; observedS: number },
): Deviation {
  if (deviation.isOffRoute) return offsetM <= BACK_ON_ROUTE_DISTANCE_M ? NO_DEVIATION : deviation;
  if (offsetM <= OFF_ROUTE_DISTANCE_M) return NO_DEVIATION;
  if (!deviation.hasReachedLine || offsetM < accuracyM * MIN_OFFSET_ACCURACY_RATIO)
    return deviation;
  const outsideDurationMs =
    deviation.outsideDurationMs === null
      ? 0
      : deviation.outsideDurationMs + Math.round(observedS * 1000);
  return { ...deviation, outsideDurationMs, isOffRoute: outsideDurationMs >= OFF_ROUTE_DELAY_MS };
}
