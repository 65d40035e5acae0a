import type { RouteVersion } from '@fernmile/contracts';

import { isUnavailableError } from '../../../shared/api';
import { changeEntries, findEntry, isTransferPending, updateEntry } from '../store/downloadStores';
import type { DownloadEntry, DownloadFailure } from '../types';
import type { DownloadContext } from './downloadContext';
import { getCopyDirectory, listStoredDirectories } from './downloadFiles';
import { abortTransfer, processQueue } from './downloadQueue';

/** Each sync retries these by itself. The others wait for the user. */
const TRANSIENT_FAILURES: DownloadFailure[] = ['connection', 'interrupted', 'signed_out'];

export const MISSING_COPY = {
  copy: null,
  transfer: { state: 'failed', failure: 'files_missing' },
} as const;

/** Does not wait for the files to be deleted, which can take minutes. */
async function pruneEntries(
  context: DownloadContext,
  getEntries: (entries: DownloadEntry[]) => DownloadEntry[],
): Promise<void> {
  await changeEntries(context, getEntries);
  void context.deleteUnusedFiles();
}

export function removeEntry(context: DownloadContext, routeId: string): Promise<void> {
  abortTransfer(context, routeId);
  return pruneEntries(context, (entries) => entries.filter(({ route }) => route.id !== routeId));
}

function reconcileEntry(entry: DownloadEntry, storedDirectories: string[]): DownloadEntry {
  if (entry.copy && !storedDirectories.includes(getCopyDirectory(entry.copy.copyId))) {
    return { ...entry, ...MISSING_COPY };
  }
  if (!isTransferPending(entry)) return entry;
  return { ...entry, transfer: { state: 'failed', failure: 'interrupted' } };
}

/**
 * Reads the index, and makes it agree with the files after a killed process or a restored backup.
 * If the read fails, a later call repeats it, so that no write replaces the unread entries.
 */
export async function restoreDownloads(context: DownloadContext): Promise<void> {
  const { persist } = context.indexStore;
  if (persist.hasHydrated()) return;
  await persist.rehydrate();
  if (!persist.hasHydrated()) return;
  const storedDirectories = await listStoredDirectories(context.dependencies.fileStore);
  await pruneEntries(context, (entries) =>
    entries.map((entry) => reconcileEntry(entry, storedDirectories)),
  );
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

function fetchRouteVersion(
  { apiClient }: DownloadContext,
  routeId: string,
  shareToken: string | undefined,
): Promise<RouteVersion> {
  return apiClient.sendRequest('GET', `/routes/${routeId}/version`, { query: { shareToken } });
}

/** Stores `shareToken` if the server accepts it. A revoked one would get the download removed. */
export async function replaceShareToken(
  context: DownloadContext,
  routeId: string,
  shareToken: string,
): Promise<void> {
  const [result] = await Promise.allSettled([fetchRouteVersion(context, routeId, shareToken)]);
  if (result.status === 'fulfilled') await updateEntry(context, routeId, { shareToken });
}

/** Never rejects. Only the server's own 403 or 404 removes a download. */
export async function syncEntry(context: DownloadContext, routeId: string): Promise<void> {
  const entry = findEntry(context, routeId);
  const { session } = context.sessionStore.getState();
  if (!entry || (entry.isOwnRoute && !session)) return;
  const isOwnRoute = entry.route.ownerId === session?.user.id;
  if (isOwnRoute !== entry.isOwnRoute) await updateEntry(context, routeId, { isOwnRoute });
  try {
    const { routeVersion, visibility } = await fetchRouteVersion(
      context,
      routeId,
      entry.shareToken,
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
  await restoreDownloads(context);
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
  await restoreDownloads(context);
  await pruneEntries(context, (entries) =>
    entries
      .filter(({ route, copy }) => cause === 'signed_out' && route.visibility === 'public' && copy)
      .map((entry) => ({ ...entry, shareToken: undefined, isOwnRoute: false, transfer: null })),
  );
}
