import { PlanningError } from '@fernmile/routing-engine';
import { Piscina } from 'piscina';

import type { TaskInput, TaskName, TaskOutput, TaskResult } from './routingTasks';

const IDLE_TIMEOUT_MS = 60_000;

/** Runs routing tasks in worker threads. It starts none before it is needed. */
export class WorkerPool {
  private piscina: Piscina | undefined;

  constructor(private readonly threadCounts: { minThreads: number; maxThreads: number }) {}

  startThreads(): Piscina {
    this.piscina ??= new Piscina({
      filename: new URL('./routingWorker.mjs', import.meta.url).href,
      ...this.threadCounts,
      idleTimeout: IDLE_TIMEOUT_MS,
      // An idle thread must run its timers and collect garbage to release shared memory.
      atomics: 'disabled',
    });
    return this.piscina;
  }

  async runTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    signal?: AbortSignal,
  ): Promise<TaskOutput<Name>> {
    const result = (await this.startThreads().run({ name, input }, { signal })) as TaskResult<
      TaskOutput<Name>
    >;
    if ('output' in result) return result.output;
    const { code, message, ...details } = result.error;
    throw new PlanningError(code, message, details);
  }

  async close(): Promise<void> {
    await this.piscina?.destroy();
  }
}
