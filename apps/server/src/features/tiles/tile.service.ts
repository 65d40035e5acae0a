import { createHash } from 'node:crypto';
import path from 'node:path';
import { Readable } from 'node:stream';

import type { Tile } from '@fernmile/geometry';
import { group } from 'd3-array';
import { unzipSync } from 'fflate';
import { LRUCache } from 'lru-cache';

import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import { FileCache } from './FileCache';
import { getMetatileAncestor, type Metatile } from './metatile';
import { RENDER_CONCURRENCY, RENDER_PRIORITY, RenderQueue } from './rendering/RenderQueue';
import { getStyleVersion } from './style/outdoorStyle';
import { findMetatile } from './tile.repository';
import { formatTilePath } from './webMercator';

/** With a longer queue, a caller would have left the area before its tile is rendered. */
const MAX_WAITING_RENDER_COUNT = 200;
const MEMORY_CACHE_BYTES = 48_000_000;
/** A metatile is then read from the file cache again, which records that it is still in use. */
const MEMORY_CACHE_TTL_MS = 600_000;

/** 256 by 256 transparent pixels. */
const TRANSPARENT_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAAA1BMVEUAAACnej3aAAAAAXRSTlMAQObYZgAAAB9JREFUaN7twQENAAAAwqD3T20ON6AAAAAAAAAAAL4NIQAAAX8ZnKcAAAAASUVORK5CYII=',
  'base64',
);

interface TileImage {
  /** `{z}/{x}/{y}`. */
  tilePath: string;
  pngBytes: Buffer;
}

type TileContext = Pick<ServerContext, 'config' | 'database' | 'logger'>;

/** Supplies outdoor map tiles from memory or the shared file cache, and renders those that it lacks. */
export class TileService {
  private readonly styleVersion = getStyleVersion();
  private readonly fileCache: FileCache;
  private readonly renderQueue: RenderQueue;
  /** A screen requests several tiles of one metatile at once. They share one read or render. */
  private readonly pendingLoads = new Map<string, Promise<Uint8Array>>();

  /** Holds the metatiles of screens only, because one archive would evict them all. */
  private readonly memoryCache = new LRUCache<string, Uint8Array>({
    maxSize: MEMORY_CACHE_BYTES,
    sizeCalculation: (zipBytes) => zipBytes.length,
    ttl: MEMORY_CACHE_TTL_MS,
  });

  constructor(private readonly context: TileContext) {
    const { config } = context;
    const cacheDirectory = path.join(config.dataDirectory, 'tiles');
    this.fileCache = new FileCache(cacheDirectory, config.tileCacheMaxBytes);
    this.renderQueue = new RenderQueue(config);
  }

  /** A PNG that is transparent outside the imported regions. */
  async getTilePng(tile: Tile): Promise<Buffer> {
    const [image] = await this.getMetatileImages([tile], RENDER_PRIORITY.screen);
    return image.pngBytes;
  }

  /** Yields every tile once, holding only a few metatiles in memory. */
  async *generateTileImages(tiles: Tile[]): AsyncGenerator<TileImage> {
    const tileGroups = group(tiles, (tile) => formatTilePath(getMetatileAncestor(tile))).values();
    const imageGroups = Readable.from(tileGroups).map(
      (tileGroup: Tile[]) => this.getMetatileImages(tileGroup, RENDER_PRIORITY.archive),
      { concurrency: RENDER_CONCURRENCY + 1 },
    );
    for await (const images of imageGroups) yield* images as TileImage[];
  }

  async close(): Promise<void> {
    this.renderQueue.close();
    await Promise.allSettled(this.pendingLoads.values());
  }

  /** `tiles` lie in one metatile. */
  private async getMetatileImages(tiles: Tile[], priority: number): Promise<TileImage[]> {
    const tilePaths = tiles.map(formatTilePath);
    const metatile = await findMetatile(this.context.database, tiles[0]);
    if (!metatile) {
      return tilePaths.map((tilePath) => ({ tilePath, pngBytes: TRANSPARENT_PNG }));
    }
    // The import ids are part of the key, so a re-import invalidates the tiles of its area only.
    const cacheKey = JSON.stringify([this.styleVersion, metatile]);
    let zipBytes = this.memoryCache.get(cacheKey);
    if (!zipBytes) {
      zipBytes = await this.loadMetatile(metatile, cacheKey, priority);
      if (priority === RENDER_PRIORITY.screen) this.memoryCache.set(cacheKey, zipBytes);
    }
    const pngsByPath = unzipSync(zipBytes, { filter: ({ name }) => tilePaths.includes(name) });
    return tilePaths.map((tilePath) => {
      const { buffer, byteOffset, length } = pngsByPath[tilePath];
      return { tilePath, pngBytes: Buffer.from(buffer, byteOffset, length) };
    });
  }

  private loadMetatile(
    metatile: Metatile,
    cacheKey: string,
    priority: number,
  ): Promise<Uint8Array> {
    const fileName = `${createHash('sha256').update(cacheKey).digest('hex')}.zip`;
    let pendingLoad = this.pendingLoads.get(fileName);
    if (!pendingLoad) {
      pendingLoad = this.fileCache
        .readEntry(fileName)
        .then((zipBytes) => zipBytes ?? this.renderIntoCache(metatile, fileName, priority))
        .finally(() => this.pendingLoads.delete(fileName));
      this.pendingLoads.set(fileName, pendingLoad);
    }
    return pendingLoad;
  }

  private async renderIntoCache(
    metatile: Metatile,
    fileName: string,
    priority: number,
  ): Promise<Uint8Array> {
    const isQueueFull = this.renderQueue.waitingCount >= MAX_WAITING_RENDER_COUNT;
    if (isQueueFull && priority === RENDER_PRIORITY.screen) {
      throw new ApiError('service_unavailable', 'The tile render queue is full. Retry later.');
    }
    const zipBytes = await this.renderQueue.renderMetatile(metatile, priority);
    await this.fileCache.writeEntry(fileName, zipBytes).catch((error: Error) => {
      this.context.logger.warn({ err: error }, 'Cannot write to the tile cache');
    });
    return zipBytes;
  }
}

export function createTileService(context: TileContext): TileService {
  return new TileService(context);
}
