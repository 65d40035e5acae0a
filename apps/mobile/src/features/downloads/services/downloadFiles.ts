import { ARCHIVE_ROUTE_PATH, type Route } from '@fernmile/contracts';

import type { FileStore } from '../../../shared/ports';
import type { DownloadStores } from '../store/downloadStores';

const DOWNLOAD_DIRECTORY = 'downloads';

/** Holds the extracted archive. */
export function getCopyDirectory(copyId: string): string {
  return `${DOWNLOAD_DIRECTORY}/${copyId}`;
}

/** Holds the temporary files of the transfer that produces a copy. */
export function getTransferDirectory(copyId: string): string {
  return `${getCopyDirectory(copyId)}.partial`;
}

export async function listStoredDirectories(fileStore: FileStore): Promise<string[]> {
  const names = await fileStore.listDirectory(DOWNLOAD_DIRECTORY);
  return names.map((name) => `${DOWNLOAD_DIRECTORY}/${name}`);
}

/** `null` when the file is missing or is not valid JSON. */
export async function readRouteFile(
  fileStore: FileStore,
  directory: string,
): Promise<Route | null> {
  const text = await fileStore.readText(`${directory}/${ARCHIVE_ROUTE_PATH}`);
  try {
    return JSON.parse(text ?? '') as Route;
  } catch {
    return null;
  }
}

function listUsedDirectories({ indexStore, activityStore }: DownloadStores): string[] {
  const { activeTransfer, retentions } = activityStore.getState();
  const directories = [...indexStore.getState().entries, ...retentions].flatMap(({ copy }) =>
    copy ? [getCopyDirectory(copy.copyId)] : [],
  );
  if (!activeTransfer) return directories;
  const { copyId } = activeTransfer;
  return [...directories, getCopyDirectory(copyId), getTransferDirectory(copyId)];
}

/** The returned function is the only code that deletes downloaded files. Its calls run in turn. */
export function createFileCleaner(
  fileStore: FileStore,
  stores: DownloadStores,
): () => Promise<void> {
  async function deleteUnusedFiles(): Promise<void> {
    // An index that could not be read does not prove that the files are unused.
    if (!stores.indexStore.persist.hasHydrated()) return;
    for (const directory of await listStoredDirectories(fileStore)) {
      if (!listUsedDirectories(stores).includes(directory)) await fileStore.deletePath(directory);
    }
  }

  let lastRun = Promise.resolve();
  return () => {
    // What a failed run leaves, the next one deletes.
    lastRun = lastRun.then(deleteUnusedFiles).catch(() => undefined);
    return lastRun;
  };
}
