import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Each eviction leaves this share of the limit free, and the next runs when half of it is used. */
const HEADROOM_SHARE = 0.1;
const TEMPORARY_SUFFIX = '.tmp';
/** A temporary file of this age belongs to a process that was killed. */
const MAX_TEMPORARY_AGE_MS = 60_000;

interface CacheFile {
  filePath: string;
  bytes: number;
  lastUsedMs: number;
}

/** Another process may evict any file at any time. */
function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** A least-recently-used cache in a directory that several processes can share. */
export class FileCache {
  /** Starts at infinity, so that the first write measures what earlier processes left. */
  private bytesSinceEviction = Infinity;

  constructor(
    private readonly directory: string,
    private readonly maxBytes: number,
  ) {}

  async readEntry(fileName: string): Promise<Uint8Array | null> {
    const filePath = path.join(this.directory, fileName);
    const content = await readFile(filePath).catch(ignoreMissingFile);
    if (content) await utimes(filePath, new Date(), new Date()).catch(ignoreMissingFile);
    return content;
  }

  async writeEntry(fileName: string, content: Uint8Array): Promise<void> {
    const temporaryPath = path.join(this.directory, randomUUID() + TEMPORARY_SUFFIX);
    await mkdir(this.directory, { recursive: true });
    try {
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, path.join(this.directory, fileName));
    } finally {
      await rm(temporaryPath, { force: true });
    }
    this.bytesSinceEviction += content.length;
    if (this.bytesSinceEviction >= (this.maxBytes * HEADROOM_SHARE) / 2) await this.evictEntries();
  }

  private async evictEntries(): Promise<void> {
    this.bytesSinceEviction = 0;
    const files = await this.listFiles();
    files.sort((first, second) => second.lastUsedMs - first.lastUsedMs);
    let totalBytes = 0;
    for (const { filePath, bytes, lastUsedMs } of files) {
      totalBytes += bytes;
      const isEvicted = filePath.endsWith(TEMPORARY_SUFFIX)
        ? Date.now() - lastUsedMs > MAX_TEMPORARY_AGE_MS
        : totalBytes > this.maxBytes * (1 - HEADROOM_SHARE);
      if (isEvicted) await rm(filePath, { force: true });
    }
  }

  private async listFiles(): Promise<CacheFile[]> {
    const files: CacheFile[] = [];
    for (const fileName of await readdir(this.directory)) {
      const filePath = path.join(this.directory, fileName);
      const stats = await stat(filePath).catch(ignoreMissingFile);
      if (stats) files.push({ filePath, bytes: stats.size, lastUsedMs: stats.mtimeMs });
    }
    return files;
  }
}
