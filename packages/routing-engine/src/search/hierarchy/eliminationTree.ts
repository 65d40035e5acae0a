import { getHeadNode, getNodeCount, getTailNode, type RoadGraph } from '../../graph';
import { NO_VERTEX } from '../pathSearch';

/**
 * The parent of each rank, or `NO_VERTEX` for a root (Liu's algorithm, with path compression). Two
 * directed edges count as adjacent when they share a node, so every arc of the hierarchy joins a
 * vertex to one of its ancestors.
 */
export function buildEliminationTree(graph: RoadGraph, order: Uint32Array): Int32Array {
  const parents = new Int32Array(order.length).fill(NO_VERTEX);
  const ancestors = new Int32Array(order.length).fill(NO_VERTEX);
  const latestRankByNode = new Int32Array(getNodeCount(graph)).fill(NO_VERTEX);

  function attachSubtree(node: number, rank: number): void {
    let vertex = latestRankByNode[node];
    while (vertex !== NO_VERTEX && vertex !== rank) {
      const ancestor = ancestors[vertex];
      ancestors[vertex] = rank;
      if (ancestor === NO_VERTEX) parents[vertex] = rank;
      vertex = ancestor;
    }
    latestRankByNode[node] = rank;
  }

  order.forEach((directedEdge, rank) => {
    attachSubtree(getTailNode(graph, directedEdge), rank);
    attachSubtree(getHeadNode(graph, directedEdge), rank);
  });
  return parents;
}
