import {
  type CoverageMode,
  DOWNLOAD_MARGIN_M,
  type DownloadEstimate,
  type DownloadSize,
  MAX_DOWNLOAD_BYTES,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  type Route,
} from '@fernmile/contracts';
import {
  getBoxTileSpans,
  getCorridorTileSpans,
  type Tile,
  type TileSpan,
} from '@fernmile/geometry';
import { range } from 'd3-array';

import type { Database } from '../../database';
import { ApiError } from '../../shared/ApiError';
import { findRouteMapCoverage, listMapTiles, measureMapTiles } from '../tiles';

/** A local header and a central directory record, each with the entry's path. */
export const ZIP_ENTRY_OVERHEAD_BYTES = 116;

function listTileSpans(
  { geometry }: Route,
  coverageMode: CoverageMode,
  mapCoverage: DownloadEstimate['mapCoverage'],
): TileSpan[] {
  if (mapCoverage === 'none') return [];
  const getSpans = coverageMode === 'bbox' ? getBoxTileSpans : getCorridorTileSpans;
  return range(MIN_TILE_ZOOM, MAX_TILE_ZOOM + 1).flatMap((zoom) =>
    getSpans(geometry, DOWNLOAD_MARGIN_M, zoom),
  );
}

export async function estimateArchiveSize(
  database: Database,
  route: Route,
  coverageMode: CoverageMode,
  mapCoverage: DownloadEstimate['mapCoverage'],
): Promise<DownloadSize> {
  const spans = listTileSpans(route, coverageMode, mapCoverage);
  const { tileCount, estimatedBytes } = await measureMapTiles(database, spans);
  const routeBytes = Buffer.byteLength(JSON.stringify(route));
  const overheadBytes = (tileCount + 1) * ZIP_ENTRY_OVERHEAD_BYTES;
  return { tileCount, bytes: routeBytes + estimatedBytes + overheadBytes };
}

export async function listArchiveTiles(
  database: Database,
  route: Route,
  coverageMode: CoverageMode,
): Promise<Tile[]> {
  const { mapCoverage } = await findRouteMapCoverage(database, route.id);
  return listMapTiles(database, listTileSpans(route, coverageMode, mapCoverage));
}

export function assertWithinSizeLimit(bytes: number, coverageMode: CoverageMode): void {
  if (bytes <= MAX_DOWNLOAD_BYTES) return;
  const advice = coverageMode === 'bbox' ? ' Try coverageMode "corridor", which is smaller.' : '';
  throw new ApiError(
    'download_too_large',
    `The archive needs ${Math.ceil(bytes / 1e6)} MB; the limit is ${MAX_DOWNLOAD_BYTES / 1e6} MB.${advice}`,
  );
}
