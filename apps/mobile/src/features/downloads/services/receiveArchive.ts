import type { DownloadSize } from '@fernmile/contracts';

import type { FileStore } from '../../../shared/ports';
import { reportProgress } from '../store/downloadStores';
import type { DownloadContext } from './downloadContext';
import { DownloadError } from './DownloadError';
import type { ReadyDownload } from './requestArchive';

const DISK_BLOCK_BYTES = 4096;
/** Android counts space that only the system may use as available. */
export const RESERVED_SPACE_BYTES = 50_000_000;

/** The archive and its extracted files exist side by side for a moment. */
export function getMissingBytes(fileStore: FileStore, { bytes, tileCount }: DownloadSize): number {
  const requiredBytes = 2 * bytes + tileCount * DISK_BLOCK_BYTES + RESERVED_SPACE_BYTES;
  return Math.max(0, requiredBytes - fileStore.getAvailableBytes());
}

/** Each request writes one part, whose path is `pathPrefix` plus its offset in the archive. */
function findReceivedParts(
  fileStore: FileStore,
  pathPrefix: string,
): { partPaths: string[]; receivedBytes: number } {
  const partPaths: string[] = [];
  let receivedBytes = 0;
  for (;;) {
    const partPath = `${pathPrefix}${receivedBytes}`;
    const partBytes = fileStore.getFileSizeBytes(partPath);
    if (partBytes === 0) return { partPaths, receivedBytes };
    partPaths.push(partPath);
    receivedBytes += partBytes;
  }
}

/**
 * Stores the archive in `outputDirectory`, and returns the paths of its parts in order. After a
 * failed call, the next one requests only the bytes that are not stored yet.
 */
export async function receiveArchive(
  context: DownloadContext,
  download: ReadyDownload,
  outputDirectory: string,
  signal: AbortSignal,
): Promise<string[]> {
  const { fileStore, config } = context.dependencies;
  // The URL identifies the content, so the parts of two route versions are never joined.
  const pathPrefix = `${outputDirectory}/${download.archiveUrl.replace(/\W/g, '')}-`;
  const { partPaths, receivedBytes } = findReceivedParts(fileStore, pathPrefix);
  if (receivedBytes >= download.bytes) return partPaths;
  const missingBytes = getMissingBytes(fileStore, download) - receivedBytes;
  if (missingBytes > 0) throw new DownloadError('no_space', `The disk lacks ${missingBytes} bytes`);

  const onProgress = (writtenBytes: number): void =>
    reportProgress(context, 'receiving', (100 * (receivedBytes + writtenBytes)) / download.bytes);
  const headers = {
    Authorization: `Bearer ${context.sessionStore.getState().session?.token}`,
    ...(receivedBytes > 0 && { Range: `bytes=${receivedBytes}-` }),
  };
  const path = `${pathPrefix}${receivedBytes}`;
  onProgress(0);
  await fileStore
    .downloadFile({ url: config.apiUrl + download.archiveUrl, headers, path, signal, onProgress })
    .catch((error: unknown) => {
      throw new DownloadError('connection', `The transfer failed: ${String(error)}`);
    });
  return [...partPaths, path];
}
