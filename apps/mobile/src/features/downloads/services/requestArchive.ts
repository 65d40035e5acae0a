import type { Download, Page } from '@fernmile/contracts';

import { hasErrorCode } from '../../../shared/api';
import { findEntry, reportProgress } from '../store/downloadStores';
import type { DownloadEntry } from '../types';
import type { DownloadContext } from './downloadContext';
import { DownloadError } from './DownloadError';
import { waitForDelay } from './waitForDelay';

const POLL_INTERVAL_MS = 500;

export type ReadyDownload = Download & { archiveUrl: string };

/** The server also counts downloads that an earlier installation, or another phone, has left. */
async function releaseForeignDownload(
  context: DownloadContext,
  signal: AbortSignal,
): Promise<void> {
  const { apiClient } = context;
  const { items } = await apiClient.sendRequest<Page<Download>>('GET', '/downloads', { signal });
  const foreignDownload = items.find(({ routeId }) => !findEntry(context, routeId));
  if (!foreignDownload) return;
  await apiClient.sendRequest('DELETE', `/downloads/${foreignDownload.routeId}`, { signal });
}

async function putDownload(
  context: DownloadContext,
  { route, shareToken, coverageMode }: DownloadEntry,
  signal: AbortSignal,
): Promise<Download> {
  const sendPut = (): Promise<Download> =>
    context.apiClient.sendRequest('PUT', `/downloads/${route.id}`, {
      query: { shareToken },
      body: { coverageMode },
      signal,
    });
  try {
    return await sendPut();
  } catch (error) {
    if (!hasErrorCode(error, 'download_limit_reached')) throw error;
    await releaseForeignDownload(context, signal);
    return sendPut();
  }
}

/** Repeats the request if the archive is stale or expired, or another phone has deleted it. */
async function pollDownload(
  context: DownloadContext,
  entry: DownloadEntry,
  signal: AbortSignal,
): Promise<Download> {
  try {
    const path = `/downloads/${entry.route.id}`;
    const query = { shareToken: entry.shareToken };
    const download = await context.apiClient.sendRequest<Download>('GET', path, { query, signal });
    const isExpired = download.state === 'ready' && download.archiveUrl === null;
    if (download.state !== 'stale' && !isExpired) return download;
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  return putDownload(context, entry, signal);
}

/** Asks the server for an archive, and waits until it is packaged. */
export async function requestArchive(
  context: DownloadContext,
  entry: DownloadEntry,
  signal: AbortSignal,
): Promise<ReadyDownload> {
  let download = await putDownload(context, entry, signal);
  while (download.state !== 'failed') {
    if (download.archiveUrl !== null) return { ...download, archiveUrl: download.archiveUrl };
    reportProgress(context, 'packaging', download.progressPercent);
    await waitForDelay(POLL_INTERVAL_MS, signal);
    download = await pollDownload(context, entry, signal);
  }
  throw new DownloadError(
    download.failureCode === 'download_too_large' ? 'too_large' : 'server',
    `Packaging failed with ${download.failureCode}`,
  );
}
