import { z } from 'zod';

import { boundingBoxSchema, timestampSchema } from './primitives';
import { createPageSchema } from './queryParameters';

const regionSchema = z.object({
  name: z.string(),
  /** Bounds of the area that has map data. */
  bbox: boundingBoxSchema,
  importedAt: timestampSchema,
});
export type Region = z.infer<typeof regionSchema>;

export const regionPageSchema = createPageSchema(regionSchema);
