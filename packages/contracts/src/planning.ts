import { z } from 'zod';

import { ACTIVITIES, isWaterActivity, PREFERENCES } from './enums';
import { MAX_WAYPOINT_COUNT, MIN_WAYPOINT_COUNT } from './limits';
import { latLonSchema } from './primitives';
import { routeDraftSchema } from './route';

export const MIN_ROUND_TRIP_DISTANCE_M = 1000;
export const MAX_ROUND_TRIP_DISTANCE_M = 300_000;

export const waypointsInputSchema = z
  .array(latLonSchema)
  .min(MIN_WAYPOINT_COUNT, `Expected at least ${MIN_WAYPOINT_COUNT} waypoints`)
  .max(MAX_WAYPOINT_COUNT, `Expected at most ${MAX_WAYPOINT_COUNT} waypoints`);

export const planRequestSchema = z.object({
  activity: z.enum(ACTIVITIES),
  preference: z.enum(PREFERENCES),
  waypoints: waypointsInputSchema,
});
export type PlanRequest = z.infer<typeof planRequestSchema>;

export const roundTripRequestSchema = z.object({
  activity: z
    .enum(ACTIVITIES)
    .refine((activity): boolean => !isWaterActivity(activity), 'Expected a land activity'),
  start: latLonSchema,
  distanceM: z.number().min(MIN_ROUND_TRIP_DISTANCE_M).max(MAX_ROUND_TRIP_DISTANCE_M),
  seed: z.int().optional(),
});
export type RoundTripRequest = z.infer<typeof roundTripRequestSchema>;

export const roundTripsSchema = z.object({ items: z.array(routeDraftSchema) });
