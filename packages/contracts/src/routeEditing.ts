import { z } from 'zod';

import { ACTIVITIES, PREFERENCES, ROUTE_TAGS, VISIBILITIES } from './enums';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_IMPORT_POINT_COUNT,
  MAX_TITLE_LENGTH,
  MIN_TITLE_LENGTH,
} from './limits';
import { waypointsInputSchema } from './planning';
import { idSchema, latSchema, lonSchema, userTextSchema } from './primitives';
import type { RoutePoint } from './route';

/** The fields of the Route Editor form. The messages are shown to users. */
export const routeFieldsSchema = z.object({
  title: userTextSchema
    .min(MIN_TITLE_LENGTH, `Enter a title of at least ${MIN_TITLE_LENGTH} characters`)
    .max(MAX_TITLE_LENGTH, `Keep the title within ${MAX_TITLE_LENGTH} characters`),
  description: userTextSchema.max(
    MAX_DESCRIPTION_LENGTH,
    `Keep the description within ${MAX_DESCRIPTION_LENGTH} characters`,
  ),
  tags: z
    .array(z.enum(ROUTE_TAGS))
    .overwrite((tags) => ROUTE_TAGS.filter((tag) => tags.includes(tag))),
  visibility: z.enum(VISIBILITIES),
});
export type RouteFields = z.infer<typeof routeFieldsSchema>;

const inputPointSchema = z
  .tuple([lonSchema, latSchema, z.number().min(-500).max(9000).nullish()])
  .transform(([lon, lat, elevationM]): RoutePoint => [lon, lat, elevationM ?? null]);

/** An omitted field keeps its stored value. */
export const updateRouteRequestSchema = routeFieldsSchema
  .extend({
    id: idSchema,
    activity: z.enum(ACTIVITIES),
    preference: z.enum(PREFERENCES),
    /** The empty list of a route that was not planned counts as omitted. */
    waypoints: z.union(
      [z.tuple([]), waypointsInputSchema],
      'Expected a list of { lat, lon } in degrees',
    ),
    geometry: z.array(inputPointSchema).min(2).max(MAX_IMPORT_POINT_COUNT),
  })
  .partial();
export type UpdateRouteRequest = z.infer<typeof updateRouteRequestSchema>;

/** Needs `waypoints` or `geometry`. An omitted visibility is `private`. */
export const createRouteRequestSchema = updateRouteRequestSchema.required({
  id: true,
  title: true,
  activity: true,
});
export type CreateRouteRequest = z.infer<typeof createRouteRequestSchema>;

/** Body of `POST /routes/:id/copy`: the id of the new route. */
export const copyRouteRequestSchema = z.object({ id: idSchema });
