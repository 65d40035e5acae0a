import type { Clock, InstructionNotice } from '../../shared/ports';

interface ThrottleOptions {
  /** Minimum time between updates that change only the figures. */
  minIntervalMs: number;
  /** Time after which even an unchanged notice is sent again. */
  refreshIntervalMs: number;
}

/**
 * Returns a predicate that accepts the notices worth an update. It compares timestamps, because
 * Android suspends timers in the background.
 */
export function createNoticeThrottle(
  clock: Clock,
  { minIntervalMs, refreshIntervalMs }: ThrottleOptions,
): (notice: InstructionNotice) => boolean {
  let lastNotice: InstructionNotice | null = null;
  let lastTimestampMs = 0;

  function isUpdateDue(notice: InstructionNotice): boolean {
    if (notice.instructionText !== lastNotice?.instructionText) return true;
    const hasNewFigures =
      notice.distanceText !== lastNotice.distanceText ||
      notice.remainingText !== lastNotice.remainingText;
    // The clock can be set back.
    const elapsedMs = Math.abs(clock.getTimestampMs() - lastTimestampMs);
    return elapsedMs >= (hasNewFigures ? minIntervalMs : refreshIntervalMs);
  }

  return (notice) => {
    if (!isUpdateDue(notice)) return false;
    lastNotice = notice;
    lastTimestampMs = clock.getTimestampMs();
    return true;
  };
}
