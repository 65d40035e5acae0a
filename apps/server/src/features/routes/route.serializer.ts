import { MIN_SCORE_COUNT, type Route, type RouteSummary, type Score } from '@fernmile/contracts';

import type { RouteRecord } from '../../database/models/route.model';
import type { RouteWithContent } from './route.repository';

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

export function serializeRoute(route: RouteWithContent, viewerStars: number | null): Route {
  const { content } = route;
  return {
    ...serializeRouteSummary(route),
    description: route.description,
    preference: route.preference,
    source: route.source,
    isUnpublished: route.isUnpublished,
    viewerStars,
    geometry: content.geometry,
    waypoints: content.waypoints,
    instructions: content.instructions,
    pois: content.pois,
    hazards: content.hazards,
    surfaces: content.surfaces,
    oneWaySections: content.oneWaySections,
  };
}
