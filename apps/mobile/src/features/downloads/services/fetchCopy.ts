import { type DownloadSize, type RouteSummary, routeSummarySchema } from '@fernmile/contracts';

import type { FileStore } from '../../../shared/ports';
import type { DownloadEntry, RouteCopy, TransferProgress } from '../types';
import type { DownloadContext } from './downloadContext';
import { DownloadError } from './DownloadError';
import { getCopyDirectory, getTransferDirectory, readRouteFile } from './downloadFiles';
import { extractArchive } from './extractArchive';
import { requestArchive } from './requestArchive';

const DISK_BLOCK_BYTES = 4096;
/** Android counts space that only the system may use as available. */
export const RESERVED_SPACE_BYTES = 50_000_000;

/** The archive and its extracted files exist side by side for a moment. */
export function getMissingBytes(fileStore: FileStore, { bytes, tileCount }: DownloadSize): number {
  const requiredBytes = 2 * bytes + tileCount * DISK_BLOCK_BYTES + RESERVED_SPACE_BYTES;
  return Math.max(0, requiredBytes - fileStore.getAvailableBytes());
}

function reportProgress(
  { activityStore }: DownloadContext,
  phase: TransferProgress['phase'],
  exactPercent: number,
): void {
  const percent = Math.min(100, Math.floor(exactPercent));
  const { progress } = activityStore.getState();
  if (progress.phase === phase && progress.percent === percent) return;
  activityStore.setState({ progress: { phase, percent } });
}

/** Produces a verified copy in its final directory. The caller adds it to the index. */
export async function fetchCopy(
  context: DownloadContext,
  entry: DownloadEntry,
  copyId: string,
  signal: AbortSignal,
): Promise<{ route: RouteSummary; copy: RouteCopy }> {
  const { fileStore, config } = context.dependencies;
  const archivePath = `${getTransferDirectory(copyId)}/archive.zip`;
  const outputDirectory = `${getTransferDirectory(copyId)}/content`;

  const { archiveUrl, bytes, tileCount } = await requestArchive(context, entry, signal, (reply) => {
    const missingBytes = getMissingBytes(fileStore, reply);
    if (missingBytes > 0) throw new DownloadError('no_space', `${missingBytes} bytes are missing`);
    reportProgress(context, 'packaging', reply.progressPercent);
  });

  await fileStore.createDirectory(outputDirectory);
  reportProgress(context, 'receiving', 0);
  await fileStore
    .downloadFile({
      url: config.apiUrl + archiveUrl,
      headers: { Authorization: `Bearer ${context.sessionStore.getState().session?.token}` },
      path: archivePath,
      signal,
      onProgress: (writtenBytes) =>
        reportProgress(context, 'receiving', (100 * writtenBytes) / bytes),
    })
    .catch((error: unknown) => {
      throw new DownloadError('connection', `The transfer failed: ${String(error)}`);
    });

  await extractArchive({
    fileStore,
    archivePath,
    outputDirectory,
    expectedSize: { bytes, tileCount },
    signal,
    onProgress: (readBytes) => reportProgress(context, 'extracting', (100 * readBytes) / bytes),
  });
  const route = routeSummarySchema.parse(await readRouteFile(fileStore, outputDirectory));
  if (route.id !== entry.route.id) throw new Error(`The archive holds route ${route.id}`);

  await fileStore.moveDirectory(outputDirectory, getCopyDirectory(copyId));
  return { route, copy: { copyId, routeVersion: route.updatedAt, byteCount: bytes, tileCount } };
}
