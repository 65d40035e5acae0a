import type { Activity } from '@fernmile/contracts';

import {
  getEdgeCount,
  getHeadNode,
  isReversedEdge,
  type RoadGraph,
  toDirectedEdge,
  toEdge,
} from '../graph';
import { createCostModel, isEdgeOpen } from '../profiles';
import { type AdjacencyLists, AdjacencyListsBuilder } from './adjacencyLists';
import { findStronglyConnectedComponents } from './stronglyConnectedComponents';

// Large components have the ids 0, 1, 2, ... in descending order of length.
export const SMALL_COMPONENT_ID = 254;
export const CLOSED_COMPONENT_ID = 255;

/** A component is large from this length, or from this share of the longest component. */
const LARGE_COMPONENT = { minLengthM: 5000, minShare: 0.2 };

/** The vertices are edges without a direction, because a route may reverse at a waypoint. */
function listAllowedTurns(
  graph: RoadGraph,
  activity: Activity,
  isOpen: Uint8Array,
): AdjacencyLists {
  // Which turns are forbidden does not depend on the preference.
  const { getTurnCost } = createCostModel(graph, activity, 'shortest');
  const { nodeOutgoingOffsets, outgoingEdges } = graph;
  const builder = new AdjacencyListsBuilder(getEdgeCount(graph));
  for (let directedEdge = 0; directedEdge < isOpen.length; directedEdge++) {
    const node = getHeadNode(graph, directedEdge);
    for (let index = nodeOutgoingOffsets[node]; index < nodeOutgoingOffsets[node + 1]; index++) {
      const nextEdge = outgoingEdges[index];
      if (
        isOpen[directedEdge] &&
        isOpen[nextEdge] &&
        getTurnCost(directedEdge, nextEdge) < Infinity
      ) {
        builder.addNeighbor(toEdge(nextEdge));
      }
    }
    if (isReversedEdge(directedEdge)) builder.finishList();
  }
  return builder.buildLists();
}

/** The id of each edge's strongly connected component in the network of `activity`. */
export function computeComponentIds(graph: RoadGraph, activity: Activity): Uint8Array {
  const isOpen = new Uint8Array(graph.headNodes.length).map((_, directedEdge) =>
    Number(isEdgeOpen(graph, activity, directedEdge)),
  );
  const representatives = findStronglyConnectedComponents(
    listAllowedTurns(graph, activity, isOpen),
  );

  const componentIds = new Uint8Array(getEdgeCount(graph)).fill(CLOSED_COMPONENT_ID);
  const lengthsM = new Map<number, number>();
  representatives.forEach((representative, edge) => {
    if (!isOpen[toDirectedEdge(edge, false)] && !isOpen[toDirectedEdge(edge, true)]) return;
    lengthsM.set(representative, (lengthsM.get(representative) ?? 0) + graph.edgeLengthsM[edge]);
  });

  const components = [...lengthsM].sort(([, first], [, second]) => second - first);
  components.forEach(([representative, lengthM], index) => {
    const [, maxLengthM] = components[0];
    const { minLengthM, minShare } = LARGE_COMPONENT;
    const isLarge = lengthM >= Math.min(minLengthM, minShare * maxLengthM);
    componentIds[representative] = isLarge
      ? Math.min(index, SMALL_COMPONENT_ID - 1)
      : SMALL_COMPONENT_ID;
  });
  return componentIds.map((_, edge) => componentIds[representatives[edge]]);
}
