import { availableParallelism } from 'node:os';

import PQueue from 'p-queue';

import type { StorageConfig } from '../../../shared/config';
import type { Metatile } from '../metatile';
import { RenderProcess } from './RenderProcess';

/** Each render occupies one of the four threads in the child's libuv pool. */
export const RENDER_CONCURRENCY = Math.min(4, availableParallelism());

/** A map on someone's screen goes before an archive. */
export const RENDER_PRIORITY = { archive: 0, screen: 1 };

/** Orders renders by priority. The render process starts on first use. */
export class RenderQueue {
  private readonly queue = new PQueue({ concurrency: RENDER_CONCURRENCY });
  private renderProcess: RenderProcess | null = null;
  private isClosed = false;

  constructor(private readonly config: StorageConfig) {}

  get waitingCount(): number {
    return this.queue.size;
  }

  renderMetatile(metatile: Metatile, priority: number): Promise<Uint8Array> {
    return this.queue.add(() => this.renderWithRetry(metatile), { priority });
  }

  close(): void {
    this.isClosed = true;
    this.renderProcess?.stop('the server is closing');
  }

  /** A new process recovers from a crash, and from connections that a database restart broke. */
  private async renderWithRetry(metatile: Metatile): Promise<Uint8Array> {
    const renderProcess = this.getRenderProcess();
    try {
      return await renderProcess.renderMetatile(metatile);
    } catch (error) {
      renderProcess.stop((error as Error).message);
      return this.getRenderProcess().renderMetatile(metatile);
    }
  }

  private getRenderProcess(): RenderProcess {
    if (this.isClosed) throw new Error('The render queue is closed');
    if (!this.renderProcess?.isRunning) this.renderProcess = new RenderProcess(this.config);
    return this.renderProcess;
  }
}
