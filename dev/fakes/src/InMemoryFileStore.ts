import type { FileDownloadOptions, FileReader, FileStore } from '@fernmile/mobile/src/shared/ports';

const DEFAULT_CAPACITY_BYTES = 8_000_000_000;

/** A file's bytes, or the marker of a directory. */
export type FileSystemEntry = Uint8Array | 'directory';

interface InMemoryFileStoreOptions {
  fetchFile: (
    url: string,
    options: Pick<FileDownloadOptions, 'headers' | 'signal'>,
  ) => Promise<Uint8Array>;
}

function getParentPath(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}

/** As strict as a real disk: a write needs its parent directory, and the capacity is finite. */
export class InMemoryFileStore implements FileStore {
  readonly entries = new Map<string, FileSystemEntry>([['', 'directory']]);
  capacityBytes = DEFAULT_CAPACITY_BYTES;
  private readonly fetchFile: InMemoryFileStoreOptions['fetchFile'];

  constructor({ fetchFile }: InMemoryFileStoreOptions) {
    this.fetchFile = fetchFile;
  }

  /** Synchronous, because the canvas map reads tiles while it renders. */
  readLocalTile(path: string): Uint8Array | null {
    return this.findFile(path);
  }

  readText(path: string): Promise<string | null> {
    const bytes = this.findFile(path);
    return Promise.resolve(bytes && new TextDecoder().decode(bytes));
  }

  async writeFile(path: string, content: string | Uint8Array): Promise<void> {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content.slice();
    if (this.entries.get(getParentPath(path)) !== 'directory') {
      throw new Error(`The parent directory of ${path} does not exist`);
    }
    if (bytes.length > this.getAvailableBytes()) throw new Error('No space left on device');
    await this.storeEntries([[path, bytes]]);
  }

  openFile(path: string): FileReader {
    const bytes = this.findFile(path);
    if (!bytes) throw new Error(`File ${path} does not exist`);
    let offset = 0;
    return {
      readBytes: (maxByteCount) => {
        const chunk = bytes.slice(offset, offset + maxByteCount);
        offset += chunk.length;
        return Promise.resolve(chunk);
      },
      close: () => undefined,
    };
  }

  getFileSizeBytes(path: string): number {
    return this.findFile(path)?.length ?? 0;
  }

  async createDirectory(path: string): Promise<void> {
    if (this.entries.has(path)) return;
    await this.createDirectory(getParentPath(path));
    await this.storeEntries([[path, 'directory']]);
  }

  listDirectory(path: string): Promise<string[]> {
    const childPaths = [...this.entries.keys()].filter((other) => getParentPath(other) === path);
    return Promise.resolve(childPaths.map((childPath) => childPath.slice(path.length + 1)));
  }

  async moveDirectory(sourcePath: string, destinationPath: string): Promise<void> {
    if (this.entries.has(destinationPath)) throw new Error(`${destinationPath} already exists`);
    await this.storeEntries(
      this.listSubtree(sourcePath).map(([path, entry]) => [
        destinationPath + path.slice(sourcePath.length),
        entry,
      ]),
    );
    await this.deletePath(sourcePath);
  }

  deletePath(path: string): Promise<void> {
    return this.removeEntries(this.listSubtree(path).map(([entryPath]) => entryPath));
  }

  getAvailableBytes(): number {
    let availableBytes = this.capacityBytes;
    for (const entry of this.entries.values()) {
      if (entry !== 'directory') availableBytes -= entry.length;
    }
    return availableBytes;
  }

  async downloadFile({
    url,
    headers,
    path,
    signal,
    onProgress,
  }: FileDownloadOptions): Promise<void> {
    // Like Android, leaves a partial file behind when the transfer fails.
    await this.writeFile(path, '');
    const bytes = await this.fetchFile(url, { headers, signal });
    await this.writeFile(path, bytes);
    onProgress(bytes.length);
  }

  protected storeEntries(entries: [string, FileSystemEntry][]): Promise<void> {
    for (const [path, entry] of entries) this.entries.set(path, entry);
    return Promise.resolve();
  }

  protected removeEntries(paths: string[]): Promise<void> {
    for (const path of paths) this.entries.delete(path);
    return Promise.resolve();
  }

  private findFile(path: string): Uint8Array | null {
    const entry = this.entries.get(path);
    return entry === undefined || entry === 'directory' ? null : entry;
  }

  private listSubtree(rootPath: string): [string, FileSystemEntry][] {
    return [...this.entries].filter(([path]) => `${path}/`.startsWith(`${rootPath}/`));
  }
}
