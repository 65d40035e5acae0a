import { getHeadNode, reverseEdge, type RoadGraph } from '../../graph';
import { type AdjacencyLists, AdjacencyListsBuilder, transposeLists } from '../adjacencyLists';
import { NO_VERTEX } from '../pathSearch';
import { buildEliminationTree } from './eliminationTree';
import { computeContractionOrder } from './nestedDissection';

/**
 * The turn graph plus its shortcuts, without weights, so that it serves every metric. A vertex is
 * identified by its rank. docs/contraction-hierarchy.md explains the algorithm.
 */
export interface ContractionHierarchy {
  /** The directed edge of each rank. */
  order: Uint32Array;
  /** The rank of each directed edge. */
  ranks: Uint32Array;
  /** The parent of each rank in the elimination tree. */
  parents: Int32Array;
  /** Per vertex, the arcs that leave it for a higher rank. The forward search follows them. */
  forwardArcs: AdjacencyLists;
  /** Per vertex, the arcs that enter it from a higher rank. The backward search follows them. */
  backwardArcs: AdjacencyLists;
  /** Per vertex, the arcs that leave it for a lower rank: `backwardArcs` transposed. */
  downwardArcs: AdjacencyLists;
}

/**
 * Contracting `v` adds a shortcut `u -> w` for each pair of arcs `u -> v -> w` with both ends above
 * `v`. Seen from `u`: it inherits the upward arcs of each lower vertex that it has an arc to.
 */
function contractVertices(
  graph: RoadGraph,
  order: Uint32Array,
  ranks: Uint32Array,
): { upward: AdjacencyLists; downward: AdjacencyLists } {
  const { nodeOutgoingOffsets, outgoingEdges } = graph;
  const upward = new AdjacencyListsBuilder(order.length);
  const downward = new AdjacencyListsBuilder(order.length);
  // Per head, the last tail that got an arc to it, so that no arc is added twice.
  const latestTails = new Int32Array(order.length).fill(NO_VERTEX);
  const pendingVertices: number[] = [];

  function addArc(tail: number, head: number): void {
    if (latestTails[head] === tail || head === tail) return;
    latestTails[head] = tail;
    if (head > tail) {
      upward.addNeighbor(head);
    } else {
      downward.addNeighbor(head);
      pendingVertices.push(head);
    }
  }

  order.forEach((directedEdge, tail) => {
    const node = getHeadNode(graph, directedEdge);
    for (let index = nodeOutgoingOffsets[node]; index < nodeOutgoingOffsets[node + 1]; index++) {
      const isUTurn = outgoingEdges[index] === reverseEdge(directedEdge);
      if (!isUTurn) addArc(tail, ranks[outgoingEdges[index]]);
    }
    for (let lower = pendingVertices.pop(); lower !== undefined; lower = pendingVertices.pop()) {
      const { offsets, neighbors } = upward;
      for (let arc = offsets[lower]; arc < offsets[lower + 1]; arc++) addArc(tail, neighbors[arc]);
    }
    upward.finishList();
    downward.finishList();
  });
  return { upward: upward.buildLists(), downward: downward.buildLists() };
}

export function buildContractionHierarchy(graph: RoadGraph): ContractionHierarchy {
  const order = computeContractionOrder(graph);
  const ranks = new Uint32Array(order.length);
  for (let rank = 0; rank < order.length; rank++) ranks[order[rank]] = rank;

  const { upward, downward } = contractVertices(graph, order, ranks);
  const backwardArcs = transposeLists(downward);
  return {
    order,
    ranks,
    parents: buildEliminationTree(graph, order),
    // Transposing twice sorts each list.
    forwardArcs: transposeLists(transposeLists(upward)),
    backwardArcs,
    downwardArcs: transposeLists(backwardArcs),
  };
}
