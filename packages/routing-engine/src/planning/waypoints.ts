import { MAX_WAYPOINT_COUNT, MIN_WAYPOINT_COUNT } from '@fernmile/contracts';
import { getDistanceM, type Position } from '@fernmile/geometry';

import {
  getComponentId,
  type Router,
  type SnappedPosition,
  snapPosition,
  snapToLargeComponent,
} from '../search';
import { SMALL_COMPONENT_ID } from '../search/components';
import { MAX_SNAP_DISTANCE_M } from '../search/snapping';
import { getWaypointErrorDetails, PlanningError } from './PlanningError';

const MIN_WAYPOINT_SPACING_M = 1;
/** How much farther a waypoint may snap to leave one large component for another. */
const COMPONENT_CHANGE_TOLERANCE_M = 50;

export function isSamePosition(first: Position, second: Position): boolean {
  return getDistanceM(first, second) < MIN_WAYPOINT_SPACING_M;
}

export function validateWaypoints(positions: readonly Position[]): void {
  if (positions.length < MIN_WAYPOINT_COUNT || positions.length > MAX_WAYPOINT_COUNT) {
    throw new PlanningError(
      'invalid_request',
      `Expected ${MIN_WAYPOINT_COUNT} to ${MAX_WAYPOINT_COUNT} waypoints, received ${positions.length}`,
    );
  }
  for (let index = 1; index < positions.length; index++) {
    if (!isSamePosition(positions[index - 1], positions[index])) continue;
    throw new PlanningError(
      'repeated_waypoint',
      `Waypoint ${index + 1} has the same position as waypoint ${index}`,
      getWaypointErrorDetails(index),
    );
  }
}

export function snapWaypoints(
  { network, activity }: Router,
  positions: readonly Position[],
): SnappedPosition[] {
  return positions.map((position, index) => {
    const snappedPosition = snapPosition(network, activity, position);
    if (snappedPosition) return snappedPosition;
    throw new PlanningError(
      'no_way_nearby',
      `Waypoint ${index + 1} is more than ${MAX_SNAP_DISTANCE_M} m from a way that is open to activity "${activity}"`,
      getWaypointErrorDetails(index),
    );
  });
}

/**
 * Snaps a waypoint again, to a longer component, because it has no connection to `otherEnd`. It
 * leaves a fragment for any large component within reach. It leaves a large component, such as an
 * island or a river above a weir, only for a way that is almost as near.
 */
export function relocateWaypoint(
  { network, activity }: Router,
  position: Position,
  current: SnappedPosition,
  otherEnd: SnappedPosition,
): SnappedPosition | null {
  const componentId = getComponentId(network, activity, current.edge);
  const otherComponentId = getComponentId(network, activity, otherEnd.edge);
  let relocated: SnappedPosition | null = null;
  if (componentId === SMALL_COMPONENT_ID) {
    relocated = snapToLargeComponent(network, activity, position);
  } else if (otherComponentId < componentId) {
    relocated = snapPosition(network, activity, position, {
      maxDistanceM: Math.min(current.distanceM + COMPONENT_CHANGE_TOLERANCE_M, MAX_SNAP_DISTANCE_M),
      acceptsEdge: (edge) => getComponentId(network, activity, edge) === otherComponentId,
    });
  }
  return relocated && !isSamePosition(relocated.position, otherEnd.position) ? relocated : null;
}
