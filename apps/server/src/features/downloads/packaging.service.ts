import { ARCHIVE_ROUTE_PATH, ARCHIVE_TILE_DIRECTORY, type Route } from '@fernmile/contracts';
import type { Tile } from '@fernmile/geometry';

import type { RouteArchiveRecord } from '../../database/models/download.model';
import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import { findRouteForArchive } from '../routes';
import type { TileService } from '../tiles';
import { claimArchive, releaseAttempt, updateAttempt } from './archive.repository';
import { deleteUnusedArchive } from './archiveCleanup.service';
import {
  assertWithinSizeLimit,
  listArchiveTiles,
  ZIP_ENTRY_OVERHEAD_BYTES,
} from './archiveContent';
import { type ArchiveEntry, writeArchiveFile } from './archiveFiles';
import { repeatUntilAborted } from './repeatUntilAborted';

const HEARTBEAT_INTERVAL_MS = 500;

export interface PackagingContext extends ServerContext {
  tileService: Pick<TileService, 'generateTileImages'>;
  /** Aborts when the server closes. */
  shutdownSignal: AbortSignal;
}

/** One attempt to write a claimed archive. */
class PackagingAttempt {
  private readonly abortController = new AbortController();
  private progressPercent = 0;

  constructor(
    private readonly context: PackagingContext,
    private readonly archive: RouteArchiveRecord,
  ) {}

  async run(): Promise<void> {
    const heartbeats = repeatUntilAborted(() => this.sendHeartbeat(), {
      intervalMs: HEARTBEAT_INTERVAL_MS,
      signal: this.abortController.signal,
      onError: (error) =>
        this.context.logger.warn({ err: error }, 'Cannot record archive progress'),
    });
    try {
      await this.writeArchive();
    } catch (error) {
      await this.recordFailure(error);
    } finally {
      this.abortController.abort();
      await heartbeats;
    }
  }

  private async writeArchive(): Promise<void> {
    const { context, archive } = this;
    const route = await findRouteForArchive(context, archive.routeId);
    if (route?.updatedAt !== archive.routeVersion.toISOString()) {
      await updateAttempt(context.database, archive, { state: 'expired' });
      return;
    }
    const tiles = await listArchiveTiles(context.database, route, archive.coverageMode);
    const entries = this.generateEntries(route, tiles);
    await updateAttempt(context.database, archive, {
      state: 'ready',
      progressPercent: 100,
      tileCount: tiles.length,
      bytes: await writeArchiveFile(context.config, archive.id, entries),
    });
  }

  private async *generateEntries(route: Route, tiles: Tile[]): AsyncGenerator<ArchiveEntry> {
    const routeContent = Buffer.from(JSON.stringify(route));
    yield { name: ARCHIVE_ROUTE_PATH, content: routeContent };

    let bytes = routeContent.length + ZIP_ENTRY_OVERHEAD_BYTES;
    let writtenTileCount = 0;
    for await (const { tilePath, pngBytes } of this.context.tileService.generateTileImages(tiles)) {
      this.abortController.signal.throwIfAborted();
      this.context.shutdownSignal.throwIfAborted();
      bytes += pngBytes.length + ZIP_ENTRY_OVERHEAD_BYTES;
      assertWithinSizeLimit(bytes, this.archive.coverageMode);
      yield { name: `${ARCHIVE_TILE_DIRECTORY}/${tilePath}`, content: pngBytes };
      this.progressPercent = Math.floor((100 * writtenTileCount++) / tiles.length);
    }
  }

  /** Stores the progress, and aborts the attempt when it is superseded or nobody needs it. */
  private async sendHeartbeat(): Promise<void> {
    const { database, clock } = this.context;
    const changes = { progressPercent: this.progressPercent, heartbeatAt: clock.getNow() };
    const isCurrent = await updateAttempt(database, this.archive, changes);
    const download = await database.models.Download.findOne({
      where: { archiveId: this.archive.id },
    });
    if (!isCurrent || !download) this.abortController.abort();
  }

  private async recordFailure(error: unknown): Promise<void> {
    const { database, clock, logger, shutdownSignal } = this.context;
    if (error instanceof ApiError && error.code === 'download_too_large') {
      await updateAttempt(database, this.archive, { state: 'failed', failureCode: error.code });
      return;
    }
    if (!this.abortController.signal.aborted && !shutdownSignal.aborted) {
      logger.error({ err: error, archiveId: this.archive.id }, 'Cannot package the archive');
    }
    await releaseAttempt(database, this.archive, clock.getNow());
  }
}

export async function packageArchive(context: PackagingContext, archiveId: string): Promise<void> {
  const archive = await claimArchive(context.database, archiveId, context.clock.getNow());
  if (!archive) return;
  await new PackagingAttempt(context, archive).run();
  // A deletion during the attempt may have run before the attempt created its files.
  await deleteUnusedArchive(context, archiveId);
}
