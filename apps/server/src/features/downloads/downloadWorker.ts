import { once } from 'node:events';

import { Logger, run as runJobs } from 'graphile-worker';
import { z } from 'zod';

import { createJobPool } from '../../database/jobPool';
import type { HttpServer, ServerContext } from '../../shared/context';
import type { TileService } from '../tiles';
import { deleteUnusedArchive, maintainArchives } from './archiveCleanup.service';
import { packageArchive, type PackagingContext } from './packaging.service';
import { repeatUntilAborted } from './repeatUntilAborted';

/** Running jobs share the render queue in turn, so one long route does not block a short one. */
const JOB_CONCURRENCY = 4;
const MAINTENANCE_INTERVAL_MS = 3000;
const RUNNER_RESTART_DELAY_MS = 2000;

const jobPayloadSchema = z.object({ archiveId: z.string() });

function createJobLogger({ logger }: ServerContext): Logger {
  return new Logger(() => (level: string, message) => {
    if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}

/** Resolves at shutdown. Also ends when the runner gives up, as it does in a database outage. */
async function runJobRunner(context: PackagingContext): Promise<void> {
  const shutdown = once(context.shutdownSignal, 'abort');
  const pgPool = createJobPool(context.database.sequelize);
  try {
    const runner = await runJobs({
      pgPool,
      concurrency: JOB_CONCURRENCY,
      noHandleSignals: true,
      parsedCronItems: [],
      // Only batched job releases are retried. An unbatched one that fails ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: createJobLogger(context),
      taskList: {
        package_archive: (payload) =>
          packageArchive(context, jobPayloadSchema.parse(payload).archiveId),
        delete_unused_archive: (payload) =>
          deleteUnusedArchive(context, jobPayloadSchema.parse(payload).archiveId),
      },
    });
    await Promise.race([runner.promise, shutdown]);
    if (context.shutdownSignal.aborted) await runner.stop();
  } finally {
    await pgPool.end();
  }
}

async function runWorker(context: PackagingContext): Promise<void> {
  const { logger, shutdownSignal: signal } = context;
  await Promise.all([
    repeatUntilAborted(() => runJobRunner(context), {
      intervalMs: RUNNER_RESTART_DELAY_MS,
      signal,
      onError: (error) => logger.error({ err: error }, 'The job runner stopped'),
    }),
    repeatUntilAborted(() => maintainArchives(context), {
      intervalMs: MAINTENANCE_INTERVAL_MS,
      signal,
      onError: (error) => logger.error({ err: error }, 'Archive maintenance failed'),
    }),
  ]);
}

/** Runs the background jobs from the time that `server` listens until it closes. */
export function registerDownloadWorker(
  server: HttpServer,
  context: ServerContext,
  tileService: TileService,
): void {
  const shutdownController = new AbortController();
  let worker: Promise<void> | undefined;
  server.addHook('onListen', (done) => {
    worker = runWorker({ ...context, tileService, shutdownSignal: shutdownController.signal });
    done();
  });
  server.addHook('onClose', async () => {
    shutdownController.abort();
    await worker;
  });
}
