import { z } from 'zod';

import { ACTIVITIES, ROUTE_TAGS } from './enums';
import { MAX_PAGE_SIZE, MAX_QUERY_LENGTH } from './limits';
import { boundingBoxSchema, latSchema, lonSchema, userTextSchema } from './primitives';
import {
  booleanParameterSchema,
  createOptionalParameter,
  createPageSchema,
  listParameterSchema,
  numberParameterSchema,
  pageQuerySchema,
} from './queryParameters';
import { routeSummarySchema } from './route';

const searchTextSchema = userTextSchema.max(MAX_QUERY_LENGTH);

const boundingBoxParameterSchema = listParameterSchema
  .pipe(z.array(numberParameterSchema).length(4, 'Expected west,south,east,north'))
  .pipe(boundingBoxSchema)
  .refine(([, south, , north]) => south <= north, 'Expected south to be at most north');

/** The point that results are ranked from. */
const originShape = {
  lat: createOptionalParameter(numberParameterSchema.pipe(latSchema)),
  lon: createOptionalParameter(numberParameterSchema.pipe(lonSchema)),
};

function checkOrigin(query: { lat?: number; lon?: number }, context: z.RefinementCtx): void {
  if ((query.lat === undefined) === (query.lon === undefined)) return;
  const missingName = query.lat === undefined ? 'lat' : 'lon';
  context.addIssue({ code: 'custom', path: [missingName], message: 'Expected both lat and lon' });
}

/** Query of `GET /routes/count`. A boolean parameter that is false does not filter. */
export const routeFilterSchema = z.object({
  bbox: createOptionalParameter(boundingBoxParameterSchema),
  activity: createOptionalParameter(listParameterSchema.pipe(z.array(z.enum(ACTIVITIES)))),
  minKm: createOptionalParameter(numberParameterSchema.pipe(z.number().min(0))),
  maxKm: createOptionalParameter(numberParameterSchema.pipe(z.number().min(0))),
  minScore: createOptionalParameter(numberParameterSchema.pipe(z.number().min(0).max(5))),
  tags: createOptionalParameter(listParameterSchema.pipe(z.array(z.enum(ROUTE_TAGS)))),
  verified: createOptionalParameter(booleanParameterSchema),
  loop: createOptionalParameter(booleanParameterSchema),
  /** Only routes of makers whom the caller follows. Requires a signed-in caller. */
  following: createOptionalParameter(booleanParameterSchema),
  /** Words of the title or description. */
  q: createOptionalParameter(searchTextSchema),
  /** A maker's id, or words of a maker's display name. */
  maker: createOptionalParameter(searchTextSchema),
});
export type RouteFilter = z.infer<typeof routeFilterSchema>;

export const ROUTE_SORTS = ['score', 'proximity', 'length', 'length_desc'] as const;
export type RouteSort = (typeof ROUTE_SORTS)[number];

/** `proximity` measures from `lat` and `lon`, or else from the center of `bbox`. */
export const routeListQuerySchema = routeFilterSchema
  .extend({
    ...pageQuerySchema.shape,
    ...originShape,
    sort: createOptionalParameter(z.enum(ROUTE_SORTS)),
    /** Adds `outline` to each route. */
    outline: createOptionalParameter(booleanParameterSchema),
  })
  .superRefine(checkOrigin);
export type RouteListQuery = z.infer<typeof routeListQuerySchema>;

const listedRouteSchema = routeSummarySchema.extend({
  /** `[lon, lat]` points of the line, simplified to the detail of a thumbnail. */
  outline: z.array(z.tuple([lonSchema, latSchema])).optional(),
});
export type ListedRoute = z.infer<typeof listedRouteSchema>;

export const listedRoutePageSchema = createPageSchema(listedRouteSchema);

export const routeCountSchema = z.object({ routeCount: z.int() });
export type RouteCount = z.infer<typeof routeCountSchema>;

export const routeClusterQuerySchema = routeFilterSchema.extend({
  /** Map zoom for 256 px tiles. Without it, the cluster size follows from the size of `bbox`. */
  zoom: createOptionalParameter(numberParameterSchema.pipe(z.number().min(0).max(24))),
});
export type RouteClusterQuery = z.infer<typeof routeClusterQuerySchema>;

/** The position is the mean of the routes' starts. A cluster of one route in view identifies it. */
const routeClusterSchema = z.object({
  lat: latSchema,
  lon: lonSchema,
  routeCount: z.int(),
  routeId: z.string().optional(),
  activity: z.enum(ACTIVITIES).optional(),
});
export type RouteCluster = z.infer<typeof routeClusterSchema>;

export const routeClusterPageSchema = createPageSchema(routeClusterSchema);

const PLACE_TYPES = [
  'country',
  'region',
  'city',
  'town',
  'village',
  'neighborhood',
  'locality',
  'street',
  'address',
  'peak',
  'lake',
  'park',
  'landmark',
  'station',
] as const;
export type PlaceType = (typeof PLACE_TYPES)[number];

export const geocodeQuerySchema = z
  .object({
    q: createOptionalParameter(searchTextSchema),
    ...originShape,
    limit: createOptionalParameter(numberParameterSchema.pipe(z.int().min(1).max(MAX_PAGE_SIZE))),
  })
  .superRefine(checkOrigin);
export type GeocodeQuery = z.infer<typeof geocodeQuerySchema>;

const placeSchema = z.object({
  name: z.string(),
  /** The enclosing town, region and country, as far as they apply. */
  regionName: z.string(),
  featureType: z.enum(PLACE_TYPES),
  lat: latSchema,
  lon: lonSchema,
  bbox: boundingBoxSchema,
});
export type Place = z.infer<typeof placeSchema>;

export const placePageSchema = createPageSchema(placeSchema);
