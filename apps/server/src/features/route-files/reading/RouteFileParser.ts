import { Piscina } from 'piscina';

import { ApiError } from '../../../shared/ApiError';
import type { ParseResult } from './parseTask';
import type { RouteFile } from './routeFile';

const MAX_THREAD_COUNT = 2;
const MAX_HEAP_MEGABYTES = 256;
const IDLE_TIMEOUT_MS = 600_000;

/** Parses uploads in worker threads with a capped heap, so that no file can stall the server. */
export class RouteFileParser {
  private readonly pool = new Piscina<Uint8Array, ParseResult>({
    filename: new URL('./parseWorker.mjs', import.meta.url).href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });

  async parseFile(fileBytes: Uint8Array): Promise<RouteFile> {
    const result = await this.pool
      .run(fileBytes)
      .catch((error: NodeJS.ErrnoException): ParseResult => {
        if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
        return { reason: 'unsafe_xml', message: 'The file is too complex to read.' };
      });
    if ('geometry' in result) return result;
    throw new ApiError('invalid_file', result.message, { reason: result.reason });
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
