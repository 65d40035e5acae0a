import {
  downloadRequestSchema,
  MAX_DOWNLOAD_BYTES,
  MAX_DOWNLOAD_COUNT,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  routeAccessQuerySchema,
} from '@fernmile/contracts';
import { containsPosition, getBoxTileSpans } from '@fernmile/geometry';
import { strToU8, zipSync } from 'fflate';

import { findVisibleRoute, getVisibleRoute, serializeRoute } from '../routeAccess';
import { ApiError, CustomReply } from '../router';
import { omitRows, selectRows } from '../state';

const TILE_PNG = Uint8Array.from(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAAA1BMVEXn79RTjwIRAAAAH0lEQVRo3u3BAQ0AAADCoPdPbQ43oAAAAAAAAAAAvg0hAAABfxmcpwAAAABJRU5ErkJggg==',
    'base64',
  ),
);
/** Far smaller than the server's margin, which keeps the archives of tests small. */
const TILE_MARGIN_M = 200;

/** Fields that are added to the fake's `state`. */
export function createDownloadState() {
  return {
    /** `{ userId, routeId, shareToken, coverageMode, routeVersion, zipBytes, tileCount }` */
    downloads: [],
    /** `Download` fields, such as `{ state: 'downloading' }`, that replace those of a ready one. */
    packagingStatus: null,
    /** Sizes by coverage mode that replace the true size in estimates. */
    estimatedBytes: {},
  };
}

function getMapCoverage({ regions }, { geometry }) {
  const isCovered = (position) => regions.some(({ bbox }) => containsPosition(bbox, position));
  if (geometry.every(isCovered)) return 'full';
  return geometry.some(isCovered) ? 'partial' : 'none';
}

function listTilePaths(state, route) {
  if (getMapCoverage(state, route) === 'none') return [];
  const tilePaths = [];
  for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_TILE_ZOOM; zoom++) {
    for (const { y, minX, maxX } of getBoxTileSpans(route.geometry, TILE_MARGIN_M, zoom)) {
      for (let x = minX; x <= maxX; x++) tilePaths.push(`tiles/${zoom}/${x}/${y}`);
    }
  }
  return tilePaths;
}

function buildArchive(state, route) {
  const tilePaths = listTilePaths(state, route);
  const entries = {
    'route.json': strToU8(JSON.stringify(serializeRoute({ state, user: null }, route))),
    ...Object.fromEntries(tilePaths.map((tilePath) => [tilePath, TILE_PNG])),
  };
  return { zipBytes: zipSync(entries, { level: 0 }), tileCount: tilePaths.length };
}

function estimateSize(state, route, coverageMode) {
  const tileCount = listTilePaths(state, route).length;
  const contentBytes = JSON.stringify(route).length + 2 * tileCount * TILE_PNG.length;
  return { tileCount, bytes: state.estimatedBytes[coverageMode] ?? contentBytes };
}

function serializeDownload(state, { routeId, coverageMode, routeVersion, zipBytes, tileCount }) {
  const isStale = state.routes.get(routeId).updatedAt !== routeVersion;
  const status = isStale ? { state: 'stale' } : state.packagingStatus;
  return {
    routeId,
    state: 'ready',
    coverageMode,
    progressPercent: 100,
    bytes: zipBytes.length,
    tileCount,
    tilePath: 'tiles',
    routeVersion,
    archiveUrl: status ? null : `/downloads/${routeId}/archives/${Date.parse(routeVersion)}.zip`,
    failureCode: null,
    ...status,
  };
}

function listVisibleDownloads(request) {
  return selectRows(request.state.downloads, { userId: request.user.id }).filter((download) =>
    findVisibleRoute(request, download.routeId, download.shareToken),
  );
}

function getDownload(request) {
  const [download] = selectRows(listVisibleDownloads(request), { routeId: request.params.routeId });
  if (!download) throw new ApiError('not_found', 'The caller has no download of this route');
  return download;
}

function deleteDownload({ state, user, params }) {
  state.downloads = omitRows(state.downloads, { userId: user.id, routeId: params.routeId });
}

function putDownload(request) {
  const { state, user, query, body } = request;
  const route = getVisibleRoute(request);
  const coverageMode = body?.coverageMode ?? 'bbox';
  if (estimateSize(state, route, coverageMode).bytes > MAX_DOWNLOAD_BYTES) {
    throw new ApiError('download_too_large', 'The archive exceeds the size limit');
  }
  if (omitRows(listVisibleDownloads(request), { routeId: route.id }).length >= MAX_DOWNLOAD_COUNT) {
    throw new ApiError('download_limit_reached', 'The account has reached the download limit');
  }
  const download = {
    userId: user.id,
    routeId: route.id,
    shareToken: query.shareToken,
    coverageMode,
    routeVersion: route.updatedAt,
    ...buildArchive(state, route),
  };
  deleteDownload(request);
  state.downloads.push(download);
  return serializeDownload(state, download);
}

const ROUTE_ENDPOINT = { method: 'GET', query: routeAccessQuerySchema };
const DOWNLOAD_ENDPOINT = { ...ROUTE_ENDPOINT, path: '/downloads/:routeId', requiresUser: true };

export const downloadEndpoints = [
  {
    ...ROUTE_ENDPOINT,
    path: '/routes/:id/version',
    handleRequest(request) {
      const { updatedAt, visibility } = getVisibleRoute(request);
      return { routeVersion: updatedAt, visibility };
    },
  },
  {
    ...ROUTE_ENDPOINT,
    path: '/routes/:id/download-estimate',
    handleRequest(request) {
      const route = getVisibleRoute(request);
      return {
        bbox: estimateSize(request.state, route, 'bbox'),
        corridor: estimateSize(request.state, route, 'corridor'),
        mapCoverage: getMapCoverage(request.state, route),
      };
    },
  },
  {
    ...DOWNLOAD_ENDPOINT,
    path: '/downloads',
    handleRequest: (request) => ({
      items: listVisibleDownloads(request).map((download) =>
        serializeDownload(request.state, download),
      ),
      nextCursor: null,
    }),
  },
  {
    ...DOWNLOAD_ENDPOINT,
    handleRequest: (request) => serializeDownload(request.state, getDownload(request)),
  },
  {
    ...DOWNLOAD_ENDPOINT,
    method: 'PUT',
    body: downloadRequestSchema.nullish(),
    handleRequest: putDownload,
  },
  { ...DOWNLOAD_ENDPOINT, method: 'DELETE', handleRequest: deleteDownload },
  {
    ...DOWNLOAD_ENDPOINT,
    path: '/downloads/:routeId/archives/:fileName',
    handleRequest: (request) =>
      new CustomReply({
        headers: { 'content-type': 'application/zip' },
        body: getDownload(request).zipBytes,
      }),
  },
];
