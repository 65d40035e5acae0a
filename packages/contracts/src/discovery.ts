import { z } from 'zod';

import { ACTIVITIES, ROUTE_TAGS } from './enums';
import { MAX_QUERY_LENGTH } from './limits';
import { boundingBoxSchema, latSchema, lonSchema, userTextSchema } from './primitives';
import {
  booleanParameterSchema,
  createOptionalParameter,
  listParameterSchema,
  numberParameterSchema,
  pageQuerySchema,
} from './queryParameters';

const searchTextSchema = userTextSchema.max(MAX_QUERY_LENGTH);

const boundingBoxParameterSchema = listParameterSchema
  .pipe(z.array(numberParameterSchema).length(4, 'Expected west,south,east,north'))
  .pipe(boundingBoxSchema)
  .refine(([, south, , north]) => south <= north, 'Expected south to be at most north');

const routeFilterSchema = z.object({
  bbox: createOptionalParameter(boundingBoxParameterSchema),
  activity: createOptionalParameter(listParameterSchema.pipe(z.array(z.enum(ACTIVITIES)))),
  minKm: createOptionalParameter(numberParameterSchema.pipe(z.number().min(0))),
  maxKm: createOptionalParameter(numberParameterSchema.pipe(z.number().min(0))),
  minScore: createOptionalParameter(numberParameterSchema.pipe(z.number().min(0).max(5))),
  tags: createOptionalParameter(listParameterSchema.pipe(z.array(z.enum(ROUTE_TAGS)))),
  verified: createOptionalParameter(booleanParameterSchema),
  loop: createOptionalParameter(booleanParameterSchema),
  following: createOptionalParameter(booleanParameterSchema),
  q: createOptionalParameter(searchTextSchema),
  /** A maker's id, or words of a maker's display name. */
  maker: createOptionalParameter(searchTextSchema),
});
export type RouteFilter = z.infer<typeof routeFilterSchema>;

export const routeListQuerySchema = routeFilterSchema.extend(pageQuerySchema.shape);

export const routeClusterSchema = z.object({ lat: latSchema, lon: lonSchema, routeCount: z.int() });

export const placeSchema = z.object({
  name: z.string(),
  regionName: z.string(),
  featureType: z.string(),
  lat: latSchema,
  lon: lonSchema,
  bbox: boundingBoxSchema,
});
