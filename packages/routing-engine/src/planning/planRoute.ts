import type { Activity, RouteDraft } from '@fernmile/contracts';
import { type LatLon, type Position, toPosition } from '@fernmile/geometry';

import { buildRouteDetails } from '../details';
import type { EdgePath, RoadGraph } from '../graph';
import type { Router } from '../search';
import { getWaypointErrorDetails, PlanningError } from './PlanningError';
import { trimWaypointSpurs } from './spurs';
import { isSamePosition, relocateWaypoint, snapWaypoints, validateWaypoints } from './waypoints';

/** Omits a leg whose two waypoints snap to the same position. */
function connectWaypoints(router: Router, positions: readonly Position[]): EdgePath[] {
  const snappedPositions = snapWaypoints(router, positions);

  function tryRelocation(index: number, otherIndex: number): boolean {
    const [current, otherEnd] = [snappedPositions[index], snappedPositions[otherIndex]];
    const relocated = relocateWaypoint(router, positions[index], current, otherEnd);
    if (relocated) snappedPositions[index] = relocated;
    return relocated !== null;
  }

  // Each relocation moves a waypoint to a longer component, so the loop ends.
  const legs: (EdgePath | null)[] = [];
  while (legs.length < positions.length - 1) {
    const legIndex = legs.length;
    const [from, to] = snappedPositions.slice(legIndex, legIndex + 2);
    if (isSamePosition(from.position, to.position)) {
      legs.push(null);
      continue;
    }
    const leg = router.findLeg(from, to, legs.findLast(Boolean)?.directedEdges.at(-1));
    if (leg) {
      legs.push(leg);
    } else if (tryRelocation(legIndex + 1, legIndex) || tryRelocation(legIndex, legIndex + 1)) {
      // The previous leg may end at the waypoint that moved.
      legs.pop();
    } else {
      throw new PlanningError(
        'no_connection',
        `No route for activity "${router.activity}" connects waypoint ${legIndex + 1} to waypoint ${legIndex + 2}`,
        { legIndex },
      );
    }
  }
  return legs.filter((leg) => leg !== null);
}

/** Snaps the waypoints and searches the legs between them. Throws a `PlanningError`. */
export function findLegs(router: Router, waypoints: readonly LatLon[]): EdgePath[] {
  const positions = waypoints.map(toPosition);
  validateWaypoints(positions);
  const legs = connectWaypoints(router, positions);
  if (legs.length > 0) return trimWaypointSpurs(router, legs);
  throw new PlanningError(
    'repeated_waypoint',
    'All waypoints snap to the same position on the nearest way',
    getWaypointErrorDetails(1),
  );
}

/** The draft keeps the waypoints as given, so that planning them again gives the same line. */
export function buildPlannedDraft(
  graph: RoadGraph,
  activity: Activity,
  waypoints: readonly LatLon[],
  legs: EdgePath[],
): RouteDraft {
  return {
    waypoints: waypoints.map(({ lat, lon }, order) => ({ lat, lon, order })),
    ...buildRouteDetails({ graph, activity, stretches: legs }),
  };
}

export function planRoute(router: Router, waypoints: readonly LatLon[]): RouteDraft {
  const legs = findLegs(router, waypoints);
  return buildPlannedDraft(router.network.graph, router.activity, waypoints, legs);
}
