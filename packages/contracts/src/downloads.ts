import { z } from 'zod';

import { VISIBILITIES } from './enums';
import { timestampSchema } from './primitives';
import { createPageSchema } from './queryParameters';

/** An archive is an uncompressed zip that holds this file and `tiles/{z}/{x}/{y}`. */
export const ARCHIVE_ROUTE_PATH = 'route.json';
export const ARCHIVE_TILE_DIRECTORY = 'tiles';
/** A download's map reaches this far beyond the bounding box, or beyond the line of a corridor. */
export const DOWNLOAD_MARGIN_M = 2000;

const coverageModeSchema = z.enum(['bbox', 'corridor']);
export type CoverageMode = z.infer<typeof coverageModeSchema>;

/** `coverageMode` defaults to `bbox`. */
export const downloadRequestSchema = z.object({ coverageMode: coverageModeSchema.optional() });

const downloadSizeSchema = z.object({ tileCount: z.int(), bytes: z.int() });
export type DownloadSize = z.infer<typeof downloadSizeSchema>;

export const downloadEstimateSchema = z.object({
  bbox: downloadSizeSchema,
  corridor: downloadSizeSchema,
  /** How much of the line has an outdoor map. With `none`, the archive holds no tiles. */
  mapCoverage: z.enum(['full', 'partial', 'none']),
});
export type DownloadEstimate = z.infer<typeof downloadEstimateSchema>;

export const downloadSchema = z.object({
  routeId: z.string(),
  /** On the server, `downloading` means that the archive is being packaged. */
  state: z.enum(['queued', 'downloading', 'ready', 'failed', 'stale']),
  coverageMode: coverageModeSchema,
  progressPercent: z.int(),
  /** The exact size of a packaged archive, and an estimate before that. */
  bytes: z.int(),
  tileCount: z.int(),
  /** Directory of the tiles inside the archive. */
  tilePath: z.string(),
  /** `updatedAt` of the route in the archive. */
  routeVersion: timestampSchema,
  /** Relative to the API's origin. `null` unless `ready`, and after the archive has expired. */
  archiveUrl: z.string().nullable(),
  failureCode: z.enum(['download_too_large', 'internal_error']).nullable(),
});
export type Download = z.infer<typeof downloadSchema>;
export type DownloadState = Download['state'];

export const downloadPageSchema = createPageSchema(downloadSchema);

/** Reply of `GET /routes/:id/version`, with which a phone checks its stored copy. */
export const routeVersionSchema = z.object({
  routeVersion: timestampSchema,
  visibility: z.enum(VISIBILITIES),
});
export type RouteVersion = z.infer<typeof routeVersionSchema>;
