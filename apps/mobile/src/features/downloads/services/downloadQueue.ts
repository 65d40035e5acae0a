import { ApiError, type ApiErrorCode } from '../../../shared/api';
import { INITIAL_PROGRESS, retainCopy, updateEntry } from '../store/downloadStores';
import type { DownloadEntry, DownloadFailure } from '../types';
import type { DownloadContext } from './downloadContext';
import { DownloadError } from './DownloadError';
import { getOverallPercent } from './downloadTexts';
import { fetchCopy } from './fetchCopy';
import { RESERVED_SPACE_BYTES } from './receiveArchive';
import { waitForDelay } from './waitForDelay';

/** Together long enough for a change from Wi-Fi to mobile data, or for a server restart. */
const RETRY_DELAYS_MS = [1000, 3000, 8000];

const FAILURE_BY_ERROR_CODE: Partial<Record<ApiErrorCode, DownloadFailure>> = {
  unreachable: 'connection',
  unauthorized: 'signed_out',
  forbidden: 'unavailable',
  not_found: 'unavailable',
  download_too_large: 'too_large',
  download_limit_reached: 'limit_reached',
};

function getFailure({ dependencies }: DownloadContext, error: unknown): DownloadFailure {
  if (error instanceof ApiError) return FAILURE_BY_ERROR_CODE[error.code] ?? 'server';
  // The platforms give a full disk no error code.
  if (dependencies.fileStore.getAvailableBytes() < RESERVED_SPACE_BYTES) return 'no_space';
  return error instanceof DownloadError ? error.failure : 'corrupt';
}

/** Progress renews the retries. A transfer that starts offline has none, and fails at once. */
async function retryOnConnectionLoss<Result>(
  context: DownloadContext,
  signal: AbortSignal,
  action: () => Promise<Result>,
): Promise<Result> {
  let remainingDelaysMs = context.connectivityStore.getState().isOffline
    ? []
    : [...RETRY_DELAYS_MS];
  let maxPercent = 0;
  for (;;) {
    try {
      return await action();
    } catch (error) {
      if (signal.aborted || getFailure(context, error) !== 'connection') throw error;
      const percent = getOverallPercent(context.activityStore.getState().progress);
      if (percent > maxPercent) {
        maxPercent = percent;
        remainingDelaysMs = [...RETRY_DELAYS_MS];
      }
      const delayMs = remainingDelaysMs.shift();
      if (delayMs === undefined) throw error;
      await waitForDelay(delayMs, signal);
    }
  }
}

/** The swap is one write to the index. The previous files stay until that write has succeeded. */
async function swapCopy(
  context: DownloadContext,
  { route, copy }: DownloadEntry,
  replacement: Pick<DownloadEntry, 'route' | 'copy'>,
): Promise<void> {
  const releaseCopy = retainCopy(context, route.id);
  const isSaved = await updateEntry(context, route.id, { ...replacement, transfer: null });
  if (!isSaved) await updateEntry(context, route.id, { route, copy });
  releaseCopy();
  if (!isSaved) throw new DownloadError('no_space', 'The download index could not be saved');
}

async function runTransfer(context: DownloadContext, entry: DownloadEntry): Promise<void> {
  const routeId = entry.route.id;
  const copyId = context.dependencies.randomSource.createUuid();
  const abortController = new AbortController();
  const { signal } = abortController;
  context.activityStore.setState({
    activeTransfer: { routeId, copyId, abortController },
    progress: INITIAL_PROGRESS,
  });
  try {
    await updateEntry(context, routeId, { transfer: { state: 'downloading' } });
    const replacement = await retryOnConnectionLoss(context, signal, () =>
      fetchCopy(context, entry, copyId, signal),
    );
    if (!signal.aborted) await swapCopy(context, entry, replacement);
  } catch (error) {
    if (signal.aborted) return;
    const failure = getFailure(context, error);
    await updateEntry(context, routeId, { transfer: { state: 'failed', failure } });
  } finally {
    context.activityStore.setState({ activeTransfer: null });
    await context.deleteUnusedFiles();
  }
}

/** Runs the queued transfers one at a time, oldest first. Never rejects. */
export async function processQueue(context: DownloadContext): Promise<void> {
  while (!context.activityStore.getState().activeTransfer) {
    const { entries } = context.indexStore.getState();
    const entry = entries.findLast(({ transfer }) => transfer?.state === 'queued');
    if (!entry) return;
    await runTransfer(context, entry);
  }
}

/** An aborted transfer leaves its entry as the caller sets it. */
export function abortTransfer({ activityStore }: DownloadContext, routeId: string): void {
  const { activeTransfer } = activityStore.getState();
  if (activeTransfer?.routeId === routeId) activeTransfer.abortController.abort();
}
