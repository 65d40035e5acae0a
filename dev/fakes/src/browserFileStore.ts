import { delMany, entries as readAllEntries, setMany } from 'idb-keyval';

import { type FileSystemEntry, InMemoryFileStore } from './InMemoryFileStore';

/** Mirrors every change to IndexedDB, so that the preview's files survive a reload. */
class BrowserFileStore extends InMemoryFileStore {
  private readonly loading = readAllEntries<string, FileSystemEntry>().then((entries) =>
    super.storeEntries(entries),
  );

  override async readText(path: string): Promise<string | null> {
    await this.loading;
    return super.readText(path);
  }

  override async listDirectory(path: string): Promise<string[]> {
    await this.loading;
    return super.listDirectory(path);
  }

  protected override async storeEntries(entries: [string, FileSystemEntry][]): Promise<void> {
    await setMany(entries);
    await super.storeEntries(entries);
  }

  protected override async removeEntries(paths: string[]): Promise<void> {
    await delMany(paths);
    await super.removeEntries(paths);
  }
}

export function createBrowserFileStore(): InMemoryFileStore {
  return new BrowserFileStore({
    async fetchFile(url, options) {
      const response = await fetch(url, options);
      if (!response.ok) throw new Error(`HTTP ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  });
}
