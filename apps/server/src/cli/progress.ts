import type { ProgressReporter } from '../features/region-import';

const MIN_PRINT_INTERVAL_MS = 2000;

/** Prints whole lines, so that a terminal and a log file show the same. */
export function createProgressPrinter(): ProgressReporter {
  const startMs = performance.now();
  let previous = { stage: '', elapsedMs: 0 };
  return (stage, progress) => {
    const elapsedMs = performance.now() - startMs;
    if (stage === previous.stage && elapsedMs - previous.elapsedMs < MIN_PRINT_INTERVAL_MS) return;
    previous = { stage, elapsedMs };
    const percentage = progress ? ` ${Math.round(progress * 100)}%` : '';
    console.log(`${(elapsedMs / 1000).toFixed(1).padStart(7)} s  ${stage}${percentage}`);
  };
}
