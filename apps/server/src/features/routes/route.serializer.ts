import { MIN_SCORE_COUNT, type Route, type RouteSummary, type Score } from '@fernmile/contracts';

import type { RouteRecord } from '../../database/models/route.model';

/** A `RouteRecord`, or a raw query row with the same fields. */
export type RouteSummaryRow = Pick<
  RouteRecord,
  | 'id'
  | 'owner'
  | 'title'
  | 'activity'
  | 'visibility'
  | 'verified'
  | 'distanceM'
  | 'durationS'
  | 'ascentM'
  | 'descentM'
  | 'isLoop'
  | 'tags'
  | 'scoreSum'
  | 'scoreCount'
  | 'startLon'
  | 'startLat'
  | 'bbox'
  | 'createdAt'
  | 'updatedAt'
>;

export type RouteDetailRow = RouteSummaryRow &
  Pick<Route, 'ownerId'> &
  Omit<Route, keyof RouteSummary>;

export function serializeScore({
  scoreSum,
  scoreCount,
}: Pick<RouteRecord, 'scoreSum' | 'scoreCount'>): Score {
  return { scoreAvg: scoreCount >= MIN_SCORE_COUNT ? scoreSum / scoreCount : null, scoreCount };
}

export function serializeRouteSummary(route: RouteSummaryRow): RouteSummary {
  return {
    id: route.id,
    ownerId: route.owner.id,
    makerName: route.owner.displayName,
    title: route.title,
    activity: route.activity,
    visibility: route.visibility,
    verified: route.verified,
    distanceM: route.distanceM,
    durationS: route.durationS,
    ascentM: route.ascentM,
    descentM: route.descentM,
    isLoop: route.isLoop,
    tags: route.tags,
    ...serializeScore(route),
    start: { lat: route.startLat, lon: route.startLon },
    bbox: route.bbox,
    createdAt: route.createdAt.toISOString(),
    updatedAt: route.updatedAt.toISOString(),
  };
}

export function serializeRoute(route: RouteDetailRow): Route {
  return {
    ...serializeRouteSummary(route),
    description: route.description,
    preference: route.preference,
    source: route.source,
    isUnpublished: route.isUnpublished,
    viewerStars: route.viewerStars,
    geometry: route.geometry,
    waypoints: route.waypoints,
    instructions: route.instructions,
    pois: route.pois,
    hazards: route.hazards,
    surfaces: route.surfaces,
    oneWaySections: route.oneWaySections,
  };
}
