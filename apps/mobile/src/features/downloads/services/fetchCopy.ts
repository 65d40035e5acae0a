import { type RouteSummary, routeSummarySchema } from '@fernmile/contracts';

import { reportProgress } from '../store/downloadStores';
import type { DownloadEntry, RouteCopy } from '../types';
import type { DownloadContext } from './downloadContext';
import { getCopyDirectory, getTransferDirectory, readRouteFile } from './downloadFiles';
import { extractArchive } from './extractArchive';
import { receiveArchive } from './receiveArchive';
import { requestArchive } from './requestArchive';

/** Produces a verified copy in its final directory. The caller adds it to the index. */
export async function fetchCopy(
  context: DownloadContext,
  entry: DownloadEntry,
  copyId: string,
  signal: AbortSignal,
): Promise<{ route: RouteSummary; copy: RouteCopy }> {
  const { fileStore } = context.dependencies;
  const transferDirectory = getTransferDirectory(copyId);
  const outputDirectory = `${transferDirectory}/content`;

  const download = await requestArchive(context, entry, signal);
  const { bytes, tileCount } = download;
  await fileStore.createDirectory(outputDirectory);
  const partPaths = await receiveArchive(context, download, transferDirectory, signal);
  await extractArchive({
    fileStore,
    partPaths,
    outputDirectory,
    expectedSize: download,
    signal,
    onProgress: (readBytes) => reportProgress(context, 'extracting', (100 * readBytes) / bytes),
  });
  const route = routeSummarySchema.parse(await readRouteFile(fileStore, outputDirectory));
  if (route.id !== entry.route.id) {
    throw new Error(`The archive holds route ${route.id}; expected ${entry.route.id}`);
  }

  await fileStore.moveDirectory(outputDirectory, getCopyDirectory(copyId));
  return { route, copy: { copyId, routeVersion: route.updatedAt, byteCount: bytes, tileCount } };
}
