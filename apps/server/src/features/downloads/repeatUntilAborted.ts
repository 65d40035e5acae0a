import { setTimeout } from 'node:timers/promises';

interface RepeatOptions {
  /** From the end of one run to the start of the next. */
  intervalMs: number;
  signal: AbortSignal;
  onError: (error: unknown) => void;
}

/** Resolves once `signal` has aborted and the last run has ended. A failed run does not stop it. */
export async function repeatUntilAborted(
  action: () => Promise<void>,
  { intervalMs, signal, onError }: RepeatOptions,
): Promise<void> {
  while (!signal.aborted) {
    await action().catch(onError);
    // The timer rejects only on abort, which the loop condition handles.
    await setTimeout(intervalMs, undefined, { signal }).catch(() => undefined);
  }
}
