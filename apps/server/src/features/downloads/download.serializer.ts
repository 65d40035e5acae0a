import { ARCHIVE_TILE_DIRECTORY, type Download, type DownloadState } from '@fernmile/contracts';

import type { RouteArchiveRecord } from '../../database/models/download.model';
import type { RouteRecord } from '../../database/models/route.model';

const DOWNLOAD_STATE_BY_ARCHIVE_STATE: Record<RouteArchiveRecord['state'], DownloadState> = {
  queued: 'queued',
  packaging: 'downloading',
  ready: 'ready',
  failed: 'failed',
  expired: 'ready',
};

export function getArchiveUrl(routeId: string, archiveId: string): string {
  return `/downloads/${routeId}/archives/${archiveId}.zip`;
}

export function serializeDownload(archive: RouteArchiveRecord, route: RouteRecord): Download {
  const isStale = archive.routeVersion.getTime() !== route.updatedAt.getTime();
  const state = isStale ? 'stale' : DOWNLOAD_STATE_BY_ARCHIVE_STATE[archive.state];
  return {
    routeId: route.id,
    state,
    coverageMode: archive.coverageMode,
    progressPercent: archive.progressPercent,
    bytes: archive.bytes,
    tileCount: archive.tileCount,
    tilePath: ARCHIVE_TILE_DIRECTORY,
    routeVersion: archive.routeVersion.toISOString(),
    archiveUrl: archive.state === 'ready' && !isStale ? getArchiveUrl(route.id, archive.id) : null,
    failureCode: state === 'failed' ? (archive.failureCode ?? 'internal_error') : null,
  };
}
