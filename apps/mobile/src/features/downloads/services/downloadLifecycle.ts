import type { RouteVersion } from '@fernmile/contracts';

import { isUnavailableError } from '../../../shared/api';
import { changeEntries, findEntry, updateEntry } from '../store/downloadStores';
import type { DownloadEntry, DownloadFailure } from '../types';
import type { DownloadContext } from './downloadContext';
import { getCopyDirectory, listStoredDirectories } from './downloadFiles';
import { abortTransfer, processQueue } from './downloadQueue';

/** Each sync retries these by itself. The others wait for the user. */
const TRANSIENT_FAILURES: DownloadFailure[] = ['connection', 'interrupted'];

export const MISSING_COPY = {
  copy: null,
  transfer: { state: 'failed', failure: 'files_missing' },
} as const;

export async function removeEntry(context: DownloadContext, routeId: string): Promise<void> {
  abortTransfer(context, routeId);
  await changeEntries(context, (entries) => entries.filter(({ route }) => route.id !== routeId));
  await context.deleteUnusedFiles();
}

function reconcileEntry(entry: DownloadEntry, storedDirectories: string[]): DownloadEntry {
  const { copy, transfer } = entry;
  if (copy && !storedDirectories.includes(getCopyDirectory(copy.copyId))) {
    return { ...entry, ...MISSING_COPY };
  }
  if (!transfer || transfer.state === 'failed') return entry;
  return { ...entry, transfer: { state: 'failed', failure: 'interrupted' } };
}

/** Makes the index and the files agree after a killed process or a restored backup. */
export async function restoreDownloads(context: DownloadContext): Promise<void> {
  const { persist } = context.indexStore;
  await persist.rehydrate();
  if (!persist.hasHydrated()) return;
  const storedDirectories = await listStoredDirectories(context.dependencies.fileStore);
  await changeEntries(context, (entries) =>
    entries.map((entry) => reconcileEntry(entry, storedDirectories)),
  );
  void context.deleteUnusedFiles();
}

/** Running guidance keeps its download. The sync that follows its end removes it. */
async function removeUnavailableEntry(context: DownloadContext, routeId: string): Promise<void> {
  const entry = findEntry(context, routeId);
  const { retentions } = context.activityStore.getState();
  if (!entry || retentions.some((retention) => retention.routeId === routeId)) return;
  const { showToast } = context.toastStore.getState();
  showToast(`“${entry.route.title}” is no longer available, so its download was removed.`);
  await removeEntry(context, routeId);
}

/** Never rejects. Only the server's own 403 or 404 removes a download. */
export async function syncEntry(context: DownloadContext, routeId: string): Promise<void> {
  const entry = findEntry(context, routeId);
  const isSignedOut = !context.sessionStore.getState().session;
  if (!entry || (entry.isOwnRoute && isSignedOut)) return;
  try {
    const { routeVersion, visibility } = await context.apiClient.sendRequest<RouteVersion>(
      'GET',
      `/routes/${routeId}/version`,
      { query: { shareToken: entry.shareToken } },
    );
    const { route, latestVersion } = findEntry(context, routeId) ?? entry;
    if (routeVersion === latestVersion && visibility === route.visibility) return;
    await updateEntry(context, routeId, {
      latestVersion: routeVersion,
      route: { ...route, visibility },
    });
  } catch (error) {
    const hasNewLink = findEntry(context, routeId)?.shareToken !== entry.shareToken;
    if (isUnavailableError(error) && !hasNewLink) await removeUnavailableEntry(context, routeId);
  }
}

export async function syncDownloads(context: DownloadContext): Promise<void> {
  const { indexStore, sessionStore, connectivityStore } = context;
  await Promise.all(indexStore.getState().entries.map(({ route }) => syncEntry(context, route.id)));
  if (!sessionStore.getState().session || connectivityStore.getState().isOffline) return;
  for (const { route, transfer } of indexStore.getState().entries) {
    if (transfer?.state === 'failed' && TRANSIENT_FAILURES.includes(transfer.failure)) {
      void updateEntry(context, route.id, { transfer: { state: 'queued' } });
    }
  }
  void processQueue(context);
}

/** After a sign-out, the finished copies of public routes stay. A deleted account leaves nothing. */
export async function clearAccountDownloads(
  context: DownloadContext,
  cause: 'signed_out' | 'deleted',
): Promise<void> {
  context.activityStore.getState().activeTransfer?.abortController.abort();
  await changeEntries(context, (entries) =>
    entries
      .filter(({ route, copy }) => cause === 'signed_out' && route.visibility === 'public' && copy)
      .map((entry) => ({ ...entry, shareToken: undefined, isOwnRoute: false, transfer: null })),
  );
  await context.deleteUnusedFiles();
}
