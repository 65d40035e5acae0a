import type { DownloadState } from '@fernmile/contracts';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStore } from '../../../shared/ports';
import { createPersistedStore, type PersistedStore } from '../../../shared/store/persistedStore';
import type { DownloadEntry, RouteCopy, TransferProgress } from '../types';

/** A claim of running guidance on a route, and on the copy that it started with. */
interface Retention {
  routeId: string;
  copy: RouteCopy | null;
}

interface DownloadActivity {
  /** The one transfer that is running. */
  activeTransfer: { routeId: string; copyId: string; abortController: AbortController } | null;
  progress: TransferProgress;
  retentions: Retention[];
}

export interface DownloadStores {
  /** `entries` is in the order of request, newest first. */
  indexStore: PersistedStore<{ entries: DownloadEntry[] }>;
  activityStore: StoreApi<DownloadActivity>;
}

export const INITIAL_PROGRESS: TransferProgress = { phase: 'packaging', percent: 0 };

export function createDownloadStores(keyValueStore: KeyValueStore): DownloadStores {
  return {
    indexStore: createPersistedStore<{ entries: DownloadEntry[] }>({
      keyValueStore,
      storageKey: 'downloads',
      formatVersion: 1,
      initialState: { entries: [] },
    }),
    activityStore: createStore<DownloadActivity>(() => ({
      activeTransfer: null,
      progress: INITIAL_PROGRESS,
      retentions: [],
    })),
  };
}

export function getDownloadState({ transfer, copy, latestVersion }: DownloadEntry): DownloadState {
  if (transfer) return transfer.state;
  return copy && copy.routeVersion < latestVersion ? 'stale' : 'ready';
}

export function isTransferPending({ transfer }: DownloadEntry): boolean {
  return transfer !== null && transfer.state !== 'failed';
}

export function findEntry(
  { indexStore }: DownloadStores,
  routeId: string,
): DownloadEntry | undefined {
  return indexStore.getState().entries.find((entry) => entry.route.id === routeId);
}

/** Applies at once. Resolves to false when the index cannot be saved, as on a full disk. */
export async function changeEntries(
  { indexStore }: DownloadStores,
  getEntries: (entries: DownloadEntry[]) => DownloadEntry[],
): Promise<boolean> {
  const entries = getEntries(indexStore.getState().entries);
  const [result] = await Promise.allSettled([Promise.resolve(indexStore.setState({ entries }))]);
  return result.status === 'fulfilled';
}

/** Does nothing when the entry has been removed. */
export function updateEntry(
  stores: DownloadStores,
  routeId: string,
  changes: Partial<DownloadEntry>,
): Promise<boolean> {
  return changeEntries(stores, (entries) =>
    entries.map((entry) => (entry.route.id === routeId ? { ...entry, ...changes } : entry)),
  );
}

/** Notifies subscribers once for each whole percent. */
export function reportProgress(
  { activityStore }: DownloadStores,
  phase: TransferProgress['phase'],
  exactPercent: number,
): void {
  const percent = Math.min(100, Math.floor(exactPercent));
  const { progress } = activityStore.getState();
  if (progress.phase === phase && progress.percent === percent) return;
  activityStore.setState({ progress: { phase, percent } });
}

/** Keeps the route's current copy on disk until the returned function is called. */
export function retainCopy(stores: DownloadStores, routeId: string): () => void {
  const { activityStore } = stores;
  const retention = { routeId, copy: findEntry(stores, routeId)?.copy ?? null };
  activityStore.setState(({ retentions }) => ({ retentions: [...retentions, retention] }));
  return () =>
    activityStore.setState(({ retentions }) => ({
      retentions: retentions.filter((other) => other !== retention),
    }));
}
