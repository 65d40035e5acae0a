import { getHeadNode, type RoadGraph } from '../../graph';
import type { CostModel } from '../../profiles';
import { createLabels, INFINITE_WEIGHT, type Labels, relaxArcs } from '../labels';
import { NO_VERTEX } from '../pathSearch';
import type { ContractionHierarchy } from './contraction';

/** Parallel to the arcs of one `AdjacencyLists`. */
export interface ArcWeights {
  weights: Int32Array;
  /** The vertex that a shortcut skips, or `NO_VERTEX` where the arc is a single turn. */
  middleVertices: Int32Array;
}

/** The weights of a hierarchy for one cost model, in memory that threads share. */
export interface Metric {
  forward: ArcWeights;
  backward: ArcWeights;
}

const BYTES_PER_ARC = 2 * Int32Array.BYTES_PER_ELEMENT;

function createSharedIntegers(length: number): Int32Array {
  return new Int32Array(new SharedArrayBuffer(length * Int32Array.BYTES_PER_ELEMENT));
}

function createArcWeights(arcCount: number): ArcWeights {
  return {
    weights: createSharedIntegers(arcCount),
    middleVertices: createSharedIntegers(arcCount),
  };
}

/** Stores the finished label of `head` in `arc`, and clears the label. */
function storeLabel(labels: Labels, head: number, arcWeights: ArcWeights, arc: number): void {
  arcWeights.weights[arc] = labels.costs[head];
  arcWeights.middleVertices[arc] = labels.predecessors[head];
  labels.costs[head] = INFINITE_WEIGHT;
}

/**
 * Gives each arc `u -> w` the least weight of its own turn and its lower triangles `u -> v -> w`.
 * The loops take `u` (`tail`) and `v` (`lower`) in ascending rank, so `u -> v` and `v -> w` are final
 * when their triangle is relaxed. Meanwhile, the label of `w` holds the tentative weight of `u -> w`.
 */
export function customizeHierarchy(
  graph: RoadGraph,
  { order, ranks, forwardArcs, backwardArcs, downwardArcs }: ContractionHierarchy,
  { getEdgeCost, getTurnCost }: CostModel,
): Metric {
  const { nodeOutgoingOffsets, outgoingEdges } = graph;
  const forward = createArcWeights(forwardArcs.neighbors.length);
  const backward = createArcWeights(backwardArcs.neighbors.length);
  const edgeCosts = new Float64Array(order.length).map((_, directedEdge) =>
    getEdgeCost(directedEdge),
  );
  const labels = createLabels(order.length);
  // The arc `u -> v` is stored with `v`, whose backward arcs are sorted by `u` and so fill in order.
  const nextBackwardArcs = backwardArcs.offsets.slice();

  function labelTurns(directedEdge: number): void {
    if (edgeCosts[directedEdge] === Infinity) return;
    const node = getHeadNode(graph, directedEdge);
    for (let index = nodeOutgoingOffsets[node]; index < nodeOutgoingOffsets[node + 1]; index++) {
      const nextEdge = outgoingEdges[index];
      if (edgeCosts[nextEdge] === Infinity) continue;
      const weight = edgeCosts[directedEdge] + getTurnCost(directedEdge, nextEdge);
      labels.costs[ranks[nextEdge]] = Math.min(weight, INFINITE_WEIGHT);
      labels.predecessors[ranks[nextEdge]] = NO_VERTEX;
    }
  }

  order.forEach((directedEdge, tail) => {
    labelTurns(directedEdge);
    for (let arc = downwardArcs.offsets[tail]; arc < downwardArcs.offsets[tail + 1]; arc++) {
      const lower = downwardArcs.neighbors[arc];
      if (labels.costs[lower] < INFINITE_WEIGHT) {
        relaxArcs(forwardArcs, forward.weights, labels, lower);
      }
      storeLabel(labels, lower, backward, nextBackwardArcs[lower]++);
    }
    for (let arc = forwardArcs.offsets[tail]; arc < forwardArcs.offsets[tail + 1]; arc++) {
      storeLabel(labels, forwardArcs.neighbors[arc], forward, arc);
    }
    labels.costs[tail] = INFINITE_WEIGHT;
  });
  return { forward, backward };
}

/** Every metric of a hierarchy has the same size. */
export function getMetricByteLength({ forwardArcs, backwardArcs }: ContractionHierarchy): number {
  return BYTES_PER_ARC * (forwardArcs.neighbors.length + backwardArcs.neighbors.length);
}
