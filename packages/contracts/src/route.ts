import { z } from 'zod';

import {
  ACTIVITIES,
  HAZARD_TYPES,
  INSTRUCTION_TYPES,
  POI_CATEGORIES,
  PREFERENCES,
  ROUTE_SOURCES,
  ROUTE_TAGS,
  SURFACE_TYPES,
  VISIBILITIES,
} from './enums';
import {
  boundingBoxSchema,
  idSchema,
  latLonSchema,
  latSchema,
  lonSchema,
  shareTokenSchema,
  timestampSchema,
} from './primitives';
import { createOptionalParameter, createPageSchema } from './queryParameters';

/** `[lon, lat, elevationM]`; unknown elevation is `null`. */
const routePointSchema = z.tuple([lonSchema, latSchema, z.number().nullable()]);
export type RoutePoint = z.infer<typeof routePointSchema>;

const waypointSchema = latLonSchema.extend({ order: z.int() });
export type Waypoint = z.infer<typeof waypointSchema>;

const instructionSchema = z.object({
  index: z.int(),
  type: z.enum(INSTRUCTION_TYPES),
  /** English sentence. The phone composes speech from the other fields. */
  text: z.string(),
  atDistanceM: z.int(),
  /** Name of the way after the maneuver. */
  streetName: z.string().optional(),
  /** `sharp` refines `left` and `right`; `keep` refines `slight_left` and `slight_right`. */
  turnModifier: z.enum(['sharp', 'keep']).optional(),
  /** 1-based exit number. `atDistanceM` is then the entry, and `type` the overall direction. */
  roundaboutExit: z.int().optional(),
  /** Number of the node-network junction at this instruction. */
  nodeRef: z.string().optional(),
  /** Number of the next node-network junction on the route. */
  nextNodeRef: z.string().optional(),
});
export type Instruction = z.infer<typeof instructionSchema>;

const poiSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(POI_CATEGORIES),
  subtype: z.string(),
  lat: latSchema,
  lon: lonSchema,
  distanceAlongM: z.int(),
  description: z.string().optional(),
});
export type Poi = z.infer<typeof poiSchema>;

/** A part of the line. `lengthM` is 0 for a single point. */
export const routeSectionSchema = z.object({ atDistanceM: z.int(), lengthM: z.int() });
export type RouteSection = z.infer<typeof routeSectionSchema>;

const hazardSchema = routeSectionSchema.extend({
  type: z.enum(HAZARD_TYPES),
  /** Operating period of a seasonal ferry, as mapped. */
  season: z.string().optional(),
  /** When the section is closed to the activity, as mapped: `Nov-Apr` or `Sa,Su`. */
  closedTimes: z.string().optional(),
});
export type Hazard = z.infer<typeof hazardSchema>;

const surfaceShareSchema = z.object({ surface: z.enum(SURFACE_TYPES), distanceM: z.int() });
export type SurfaceShare = z.infer<typeof surfaceShareSchema>;

const routeFiguresSchema = z.object({
  distanceM: z.int(),
  durationS: z.int(),
  /** `null` when the elevation is unknown. */
  ascentM: z.int().nullable(),
  descentM: z.int().nullable(),
});

/** Everything derived from a line. Every `atDistanceM` is measured along `geometry`. */
export const routeDetailsSchema = routeFiguresSchema.extend({
  geometry: z.array(routePointSchema),
  instructions: z.array(instructionSchema),
  hazards: z.array(hazardSchema),
  surfaces: z.array(surfaceShareSchema),
  /** Sections that the activity may not travel in the opposite direction. */
  oneWaySections: z.array(routeSectionSchema),
});
export type RouteDetails = z.infer<typeof routeDetailsSchema>;

export const routeDraftSchema = routeDetailsSchema.extend({
  /** Empty for a line that was not planned from waypoints. */
  waypoints: z.array(waypointSchema),
  suggestedTags: z.array(z.enum(ROUTE_TAGS)),
});
export type RouteDraft = z.infer<typeof routeDraftSchema>;

export const routeSummarySchema = routeFiguresSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  makerName: z.string(),
  title: z.string(),
  activity: z.enum(ACTIVITIES),
  visibility: z.enum(VISIBILITIES),
  verified: z.boolean(),
  isLoop: z.boolean(),
  tags: z.array(z.enum(ROUTE_TAGS)),
  scoreAvg: z.number().nullable(),
  scoreCount: z.int(),
  start: latLonSchema,
  bbox: boundingBoxSchema,
  createdAt: timestampSchema,
  /** Changes with the route's content only, so it is the version that a download records. */
  updatedAt: timestampSchema,
});
export type RouteSummary = z.infer<typeof routeSummarySchema>;

export const routeSummaryPageSchema = createPageSchema(routeSummarySchema);

export const routeSchema = routeSummarySchema.extend({
  ...routeDetailsSchema.shape,
  description: z.string(),
  preference: z.enum(PREFERENCES),
  source: z.enum(ROUTE_SOURCES),
  waypoints: z.array(waypointSchema),
  pois: z.array(poiSchema),
  /** A moderator has withdrawn the route from other members. */
  isUnpublished: z.boolean(),
  /** The caller's own rating. */
  viewerStars: z.int().nullable(),
});
export type Route = z.infer<typeof routeSchema>;

export const routeParamsSchema = z.object({ id: idSchema });

/** Query of every route-scoped call. */
export const routeAccessQuerySchema = z.object({
  shareToken: createOptionalParameter(shareTokenSchema),
});
