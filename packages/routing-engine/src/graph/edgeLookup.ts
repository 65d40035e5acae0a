import {
  getHeadNode,
  getOriginalEdgeCount,
  isReversedEdge,
  type RoadGraph,
  toDirectedEdge,
} from './roadGraph';
import { findSortedIndexes } from './sortedArrays';

/**
 * The directed edges of an OSM way, in the way's order and direction. Consecutive edges do not
 * meet where the extract lacks a node of the way. Empty when the way is not in the graph.
 */
export function findWayEdges(graph: RoadGraph, wayId: number): number[] {
  const edges = findSortedIndexes(graph.edgeWayIds, wayId, getOriginalEdgeCount(graph));
  return edges.map((edge) => toDirectedEdge(edge, false));
}

/** The copies of `directedEdge`. A search that ends on `directedEdge` may end on any of them. */
export function findEdgeCopies(graph: RoadGraph, directedEdge: number): number[] {
  return findSortedIndexes(graph.copiedDirectedEdges, directedEdge).map((copyIndex) =>
    toDirectedEdge(getOriginalEdgeCount(graph) + copyIndex, isReversedEdge(directedEdge)),
  );
}

/** Whether a turn restriction forbids the turn for a mode in `modeMask`. */
export function isTurnRestricted(
  graph: RoadGraph,
  fromEdge: number,
  toEdge: number,
  modeMask: number,
): boolean {
  if ((graph.nodeRestrictionMasks[getHeadNode(graph, fromEdge)] & modeMask) === 0) return false;
  for (const index of findSortedIndexes(graph.restrictionFromEdges, fromEdge)) {
    if (graph.restrictionToEdges[index] !== toEdge) continue;
    return (graph.restrictionModeMasks[index] & modeMask) !== 0;
  }
  return false;
}
