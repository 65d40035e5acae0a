import type { Route, RoutePoint, UpdateRouteRequest } from '@fernmile/contracts';
import { type LatLon, type Position, toPosition } from '@fernmile/geometry';

import { ApiError } from '../../shared/ApiError';

/** The input from which a route's line is derived. */
export type LineSource =
  { source: 'planned'; waypoints: LatLon[] } | { source: 'imported'; geometry: RoutePoint[] };

type LineFields = Pick<UpdateRouteRequest, 'waypoints' | 'geometry'>;

/** Ignores elevation. */
export function arePositionsEqual(
  first: readonly Position[],
  second: readonly Position[],
): boolean {
  return (
    first.length === second.length &&
    first.every(([lon, lat], index) => lon === second[index][0] && lat === second[index][1])
  );
}

/** Waypoints take precedence, because a client may send a planned route back with both fields. */
function findLineSource({ waypoints, geometry }: LineFields): LineSource | null {
  if (waypoints?.length) return { source: 'planned', waypoints };
  return geometry ? { source: 'imported', geometry } : null;
}

export function getNewLineSource(fields: LineFields): LineSource {
  const lineSource = findLineSource(fields);
  if (!lineSource) {
    throw new ApiError(
      'invalid_request',
      'Invalid request body: Expected "waypoints" or "geometry"',
    );
  }
  return lineSource;
}

function isSourceOfRoute(lineSource: LineSource, route: Route): boolean {
  return lineSource.source === 'planned'
    ? arePositionsEqual(lineSource.waypoints.map(toPosition), route.waypoints.map(toPosition))
    : arePositionsEqual(lineSource.geometry, route.geometry);
}

/** The source of the line that `request` gives `route`, or `null` when the stored line stays. */
export function getChangedLineSource(route: Route, request: UpdateRouteRequest): LineSource | null {
  const requestedSource = findLineSource(request);
  if (requestedSource && !isSourceOfRoute(requestedSource, route)) return requestedSource;

  const { activity = route.activity, preference = route.preference } = request;
  const isProfileChanged =
    activity !== route.activity || (route.source === 'planned' && preference !== route.preference);
  return isProfileChanged ? findLineSource(route) : null;
}
