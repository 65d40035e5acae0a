import { MAX_LOOP_GAP_M, type RouteDetails, type RoutePoint } from '@fernmile/contracts';
import { getBoundingBox, getDistanceM, simplifyLine, wrapDegrees } from '@fernmile/geometry';
import type { MultiLineString } from 'geojson';

import type { RouteRecord } from '../../database/models/route.model';

const SEARCH_LINE_TOLERANCE_M = 15;

type RouteLineColumns = Pick<
  RouteRecord,
  | 'distanceM'
  | 'durationS'
  | 'ascentM'
  | 'descentM'
  | 'isLoop'
  | 'startLon'
  | 'startLat'
  | 'bbox'
  | 'line'
>;

/** Splits at the antimeridian, where PostGIS would otherwise draw a segment around the world. */
function buildSearchLine(geometry: RoutePoint[]): MultiLineString {
  const parts: number[][][] = [[]];
  let [previousLon, previousLat] = geometry[0];
  for (const [lon, lat] of simplifyLine(geometry, SEARCH_LINE_TOLERANCE_M)) {
    if (Math.abs(lon - previousLon) > 180) {
      const edgeLon = Math.sign(previousLon) * 180;
      const deltaLon = wrapDegrees(lon - previousLon);
      const fraction = deltaLon === 0 ? 0 : (edgeLon - previousLon) / deltaLon;
      const edgeLat = previousLat + (lat - previousLat) * fraction;
      parts[parts.length - 1].push([edgeLon, edgeLat]);
      parts.push([[-edgeLon, edgeLat]]);
    }
    parts[parts.length - 1].push([lon, lat]);
    [previousLon, previousLat] = [lon, lat];
  }
  return { type: 'MultiLineString', coordinates: parts };
}

/** The `routes` columns that follow from a line. */
export function getRouteLineColumns(details: RouteDetails): RouteLineColumns {
  const { geometry, distanceM, durationS, ascentM, descentM } = details;
  const [startLon, startLat] = geometry[0];
  return {
    distanceM,
    durationS,
    ascentM,
    descentM,
    startLon,
    startLat,
    isLoop: getDistanceM(geometry[0], geometry[geometry.length - 1]) <= MAX_LOOP_GAP_M,
    bbox: getBoundingBox(geometry),
    line: buildSearchLine(geometry),
  };
}
