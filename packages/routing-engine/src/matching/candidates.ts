import { type Activity, isWaterActivity } from '@fernmile/contracts';
import type { Position } from '@fernmile/geometry';

import type { RoutingNetwork } from '../search';
import { CLOSED_COMPONENT_ID } from '../search/components';
import { type EdgeProjection, findNearbyEdges, projectOntoEdge } from '../search/edgeIndex';

export type CandidateFinder = (position: Position, radiusM: number) => EdgeProjection[];

/**
 * A line shows where someone went, whatever the access rules say. It may therefore also match the
 * ways of walkers or, on water, of canoes. A walk still never matches a motorway or a canal.
 */
export function createEdgeFilter(
  { componentIds }: RoutingNetwork,
  activity: Activity,
): (edge: number) => boolean {
  const ownIds = componentIds[activity];
  const fallbackIds = componentIds[isWaterActivity(activity) ? 'canoe' : 'walk'];
  return (edge) =>
    ownIds[edge] !== CLOSED_COMPONENT_ID || fallbackIds[edge] !== CLOSED_COMPONENT_ID;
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
