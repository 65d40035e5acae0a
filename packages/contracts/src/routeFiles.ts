import { z } from 'zod';

import { ACTIVITIES } from './enums';
import { createOptionalParameter } from './queryParameters';
import { routeAccessQuerySchema, routeDraftSchema, routeSectionSchema } from './route';

export const importQuerySchema = z.object({ activity: z.enum(ACTIVITIES) });

/** The title of a draft whose file names no route. */
export const DEFAULT_IMPORT_TITLE = 'Imported route';

export const importedDraftSchema = routeDraftSchema.extend({
  title: z.string(),
  /** Each break over 200 m between segments, joined straight and counted in `distanceM`. */
  gaps: z.array(routeSectionSchema),
});
export type ImportedDraft = z.infer<typeof importedDraftSchema>;

/** The `reason` of an `invalid_file` error. */
export type InvalidFileReason =
  | 'empty'
  | 'unsupported_format'
  | 'unsupported_archive'
  | 'damaged_archive'
  | 'too_large'
  | 'malformed_xml'
  | 'unsafe_xml'
  | 'no_line'
  | 'invalid_coordinate'
  | 'too_many_points';

const exportFormatSchema = z.enum(['gpx', 'tcx']);
export type ExportFormat = z.infer<typeof exportFormatSchema>;

export const exportQuerySchema = routeAccessQuerySchema.extend({
  format: createOptionalParameter(exportFormatSchema).default('gpx'),
});
