import { z } from 'zod';

import { boundingBoxSchema, latLonSchema, timestampSchema } from './primitives';
import { createPageSchema } from './queryParameters';

const regionSchema = z.object({
  name: z.string(),
  /** The area that has map data, as simplified GeoJSON. */
  coverage: z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(z.array(z.array(z.array(z.number())))),
  }),
  /** Bounds of the coverage. */
  bbox: boundingBoxSchema,
  /** A point inside the largest part of the coverage. The center of `bbox` may be at sea. */
  center: latLonSchema,
  importedAt: timestampSchema,
});
export type Region = z.infer<typeof regionSchema>;

export const regionPageSchema = createPageSchema(regionSchema);
