import { ARCHIVE_TILE_DIRECTORY } from '@fernmile/contracts';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useIsOffline } from '../../../shared/hooks';
import type { TileSource } from '../../../shared/ports';
import { getCopyDirectory } from '../services/downloadFiles';
import { useDownloadService } from '../services/downloadService';
import { INITIAL_PROGRESS } from '../store/downloadStores';
import type { DownloadEntry, TransferProgress } from '../types';

export function useDownloadEntries(): DownloadEntry[] {
  return useStore(useDownloadService().indexStore, ({ entries }) => entries);
}

export function useDownloadEntry(routeId: string | undefined): DownloadEntry | undefined {
  return useStore(useDownloadService().indexStore, ({ entries }) =>
    entries.find(({ route }) => route.id === routeId),
  );
}

export function useTransferProgress(routeId: string): TransferProgress {
  return useStore(useDownloadService().activityStore, ({ activeTransfer, progress }) =>
    activeTransfer?.routeId === routeId ? progress : INITIAL_PROGRESS,
  );
}

/** The routes that open without a network. */
export function useDownloadedRoutes(): Pick<DownloadEntry, 'route' | 'shareToken'>[] {
  const entries = useDownloadEntries();
  return useMemo(() => entries.filter(({ copy }) => copy), [entries]);
}

export function useDownloadUsage(): { routeCount: number; byteCount: number } {
  const copies = useDownloadEntries().flatMap(({ copy }) => copy ?? []);
  return {
    routeCount: copies.length,
    byteCount: copies.reduce((sum, copy) => sum + copy.byteCount, 0),
  };
}

/** The route's stored map. During guidance it stays the one that guidance started with. */
export function useDownloadTileSource(routeId: string | undefined): TileSource | null {
  const isOffline = useIsOffline();
  const currentCopy = useDownloadEntry(routeId)?.copy;
  const retainedCopy = useStore(
    useDownloadService().activityStore,
    ({ retentions }) => retentions.find((retention) => retention.routeId === routeId)?.copy,
  );
  const copy = retainedCopy ?? currentCopy;
  return useMemo(() => {
    if (!copy || copy.tileCount === 0) return null;
    const directoryPath = `${getCopyDirectory(copy.copyId)}/${ARCHIVE_TILE_DIRECTORY}`;
    return { kind: 'local', directoryPath, hidesProviderMap: isOffline };
  }, [copy, isOffline]);
}
