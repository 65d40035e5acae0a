import { type CoverageMode, type Route, routeSummarySchema } from '@fernmile/contracts';

import type { AppContext, FeatureService } from '../../../shared/appContext';
import { createServiceContext } from '../../../shared/hooks';
import type { Unsubscribe } from '../../../shared/ports';
import {
  changeEntries,
  createDownloadStores,
  type DownloadStores,
  findEntry,
  isTransferPending,
  retainCopy,
  updateEntry,
} from '../store/downloadStores';
import type { DownloadEntry } from '../types';
import type { DownloadContext } from './downloadContext';
import { createFileCleaner, getCopyDirectory, readRouteFile } from './downloadFiles';
import {
  clearAccountDownloads,
  MISSING_COPY,
  removeEntry,
  replaceShareToken,
  restoreDownloads,
  syncDownloads,
  syncEntry,
} from './downloadLifecycle';
import { abortTransfer, processQueue } from './downloadQueue';

type RouteAccess = Pick<DownloadEntry, 'route' | 'shareToken'>;

export interface DownloadService extends Required<FeatureService>, DownloadStores {
  /** Queues a first download, a retry or an update. */
  startDownload(access: RouteAccess, coverageMode: CoverageMode): void;
  /** Ends the transfer, or dismisses its failure. A previous copy stays. */
  cancelDownload(routeId: string): Promise<void>;
  /** Does nothing when the route is not downloaded. */
  deleteDownload(routeId: string): Promise<void>;
  /** Notes a newer version of a downloaded route, or a new link to it, ahead of the next sync. */
  recordRouteAccess(access: RouteAccess): void;
  /** The downloaded copy, or `null`. */
  readRoute(routeId: string): Promise<Route | null>;
  /** Keeps the download and its files in place until the returned function is called. */
  retainDownload(routeId: string): Unsubscribe;
}

export const [DownloadServiceContext, useDownloadService] =
  createServiceContext<DownloadService>('DownloadServiceContext');

async function startDownload(
  context: DownloadContext,
  { route, shareToken }: RouteAccess,
  coverageMode: CoverageMode,
): Promise<void> {
  await restoreDownloads(context);
  const existingEntry = findEntry(context, route.id);
  if (existingEntry && isTransferPending(existingEntry)) return;
  const request = {
    shareToken: shareToken ?? existingEntry?.shareToken,
    isOwnRoute: route.ownerId === context.sessionStore.getState().session?.user.id,
    coverageMode,
    transfer: { state: 'queued' as const },
  };
  if (existingEntry) {
    void updateEntry(context, route.id, request);
  } else {
    const summary = routeSummarySchema.parse(route);
    const entry = { ...request, route: summary, latestVersion: route.updatedAt, copy: null };
    void changeEntries(context, (entries) => [entry, ...entries]);
  }
  void processQueue(context);
}

async function deleteDownload(context: DownloadContext, routeId: string): Promise<void> {
  if (!findEntry(context, routeId)) return;
  if (context.sessionStore.getState().session) {
    // If this fails, the server's row is released when the member reaches the download limit.
    void Promise.allSettled([context.apiClient.sendRequest('DELETE', `/downloads/${routeId}`)]);
  }
  await removeEntry(context, routeId);
}

async function cancelDownload(context: DownloadContext, routeId: string): Promise<void> {
  if (!findEntry(context, routeId)?.copy) return deleteDownload(context, routeId);
  abortTransfer(context, routeId);
  await updateEntry(context, routeId, { transfer: null });
}

function recordRouteAccess(context: DownloadContext, { route, shareToken }: RouteAccess): void {
  const entry = findEntry(context, route.id);
  if (!entry) return;
  if (route.updatedAt > entry.latestVersion) {
    void updateEntry(context, route.id, { latestVersion: route.updatedAt });
  }
  if (shareToken && shareToken !== entry.shareToken) {
    void replaceShareToken(context, route.id, shareToken);
  }
}

async function readRoute(context: DownloadContext, routeId: string): Promise<Route | null> {
  const copy = findEntry(context, routeId)?.copy;
  if (!copy) return null;
  const route = await readRouteFile(context.dependencies.fileStore, getCopyDirectory(copy.copyId));
  const isCurrentCopy = findEntry(context, routeId)?.copy === copy;
  if (!route && isCurrentCopy) await updateEntry(context, routeId, MISSING_COPY);
  return route;
}

export function createDownloadService(appContext: AppContext): DownloadService {
  const { fileStore, keyValueStore } = appContext.dependencies;
  const stores = createDownloadStores(keyValueStore);
  const deleteUnusedFiles = createFileCleaner(fileStore, stores);
  const context: DownloadContext = { ...appContext, ...stores, deleteUnusedFiles };

  return {
    ...stores,
    restoreState: () => restoreDownloads(context),
    syncState: () => syncDownloads(context),
    clearAccountData: (cause) => clearAccountDownloads(context, cause),
    startDownload: (access, coverageMode) => void startDownload(context, access, coverageMode),
    cancelDownload: (routeId) => cancelDownload(context, routeId),
    deleteDownload: (routeId) => deleteDownload(context, routeId),
    recordRouteAccess: (access) => recordRouteAccess(context, access),
    readRoute: (routeId) => readRoute(context, routeId),
    retainDownload(routeId) {
      const releaseCopy = retainCopy(stores, routeId);
      return () => {
        releaseCopy();
        void deleteUnusedFiles();
        void syncEntry(context, routeId);
      };
    },
  };
}
