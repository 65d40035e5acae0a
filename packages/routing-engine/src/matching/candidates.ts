import { type Activity, isWaterActivity } from '@fernmile/contracts';
import type { Position } from '@fernmile/geometry';

import { getWayAttributes } from '../graph';
import type { RoutingNetwork } from '../search';
import { CLOSED_COMPONENT_ID } from '../search/components';
import { type EdgeProjection, findNearbyEdges, projectOntoEdge } from '../search/edgeIndex';
import { isWaterwayClass } from '../tags/roadClass';

export type CandidateFinder = (position: Position, radiusM: number) => EdgeProjection[];

/**
 * A line shows where someone went, whatever the access and safety rules say, and a hike over a via
 * ferrata needs its hazard. A line on land may therefore match any closed way but a motorway or a
 * waterway, and a line on water any way that is open to canoes.
 */
export function createEdgeFilter(
  { graph, componentIds }: RoutingNetwork,
  activity: Activity,
): (edge: number) => boolean {
  const ownIds = componentIds[activity];
  return (edge) => {
    if (ownIds[edge] !== CLOSED_COMPONENT_ID) return true;
    if (isWaterActivity(activity)) return componentIds.canoe[edge] !== CLOSED_COMPONENT_ID;
    const { roadClass } = getWayAttributes(graph, edge);
    return roadClass !== 'motorway' && !isWaterwayClass(roadClass);
  };
}

export function createCandidateFinder(
  network: RoutingNetwork,
  activity: Activity,
): CandidateFinder {
  const isMatchable = createEdgeFilter(network, activity);
  return (position, radiusM) =>
    findNearbyEdges(network.edgeIndex, position, radiusM)
      .filter(isMatchable)
      .map((edge) => projectOntoEdge(network.graph, edge, position))
      .filter(({ distanceM }) => distanceM <= radiusM);
}
