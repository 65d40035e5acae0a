import { ACTIVITIES, type Activity } from '@fernmile/contracts';

import type { RoadGraph } from '../graph';
import { computeComponentIds } from './components';
import { buildEdgeIndex, type EdgeIndex } from './edgeIndex';
import { buildContractionHierarchy, type ContractionHierarchy } from './hierarchy/contraction';

/** A road graph with everything that is precomputed for searching it: the content of a graph file. */
export interface RoutingNetwork {
  graph: RoadGraph;
  edgeIndex: EdgeIndex;
  componentIds: Record<Activity, Uint8Array>;
  hierarchy: ContractionHierarchy;
}

export function buildRoutingNetwork(graph: RoadGraph): RoutingNetwork {
  const componentIds = Object.fromEntries(
    ACTIVITIES.map((activity) => [activity, computeComponentIds(graph, activity)]),
  ) as RoutingNetwork['componentIds'];
  return {
    graph,
    edgeIndex: buildEdgeIndex(graph),
    componentIds,
    hierarchy: buildContractionHierarchy(graph),
  };
}

/** A lower id is a longer component. */
export function getComponentId(network: RoutingNetwork, activity: Activity, edge: number): number {
  return network.componentIds[activity][edge];
}
