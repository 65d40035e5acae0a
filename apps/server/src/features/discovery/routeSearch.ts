import type { RouteFilter } from '@fernmile/contracts';
import {
  type BoundingBox,
  getLonSpanDeg,
  getMetersPerDegreeLon,
  METERS_PER_DEGREE_LAT,
} from '@fernmile/geometry';

const MAX_TOWN_VIEW_SIDE_M = 20_000;

export interface KeywordMatch {
  /** A `tsquery` for `route_keywords.words`. */
  textQuery: string;
  /** Few enough routes match to read them all. */
  isRare: boolean;
}

/** A `RouteFilter` whose texts and relations to the caller are resolved. */
export interface RouteSearch extends Omit<RouteFilter, 'q' | 'maker' | 'following'> {
  keywords?: KeywordMatch;
  /** Only routes of these makers match. */
  makerIds?: string[];
  blockedMakerIds: string[];
}

/** At town scale a route is in view when its line crosses `bbox`; otherwise, when its start is inside. */
export function isTownScale(bbox: BoundingBox): boolean {
  const [, south, , north] = bbox;
  const widthM = getLonSpanDeg(bbox) * getMetersPerDegreeLon((south + north) / 2);
  const heightM = (north - south) * METERS_PER_DEGREE_LAT;
  return Math.max(widthM, heightM) <= MAX_TOWN_VIEW_SIDE_M;
}
