import { createLabels, INFINITE_WEIGHT, type Labels, relaxArcs } from '../labels';
import {
  NO_VERTEX,
  type SearchEndpoint,
  type SearchResult,
  tracePredecessors,
} from '../pathSearch';
import type { ContractionHierarchy } from './contraction';
import type { Metric } from './customization';
import { unpackPath } from './unpacking';

/** Allocated once per hierarchy and thread. Each query clears the entries that it wrote. */
interface Workspace {
  forward: Labels;
  backward: Labels;
  isInSearchSpace: Uint8Array;
}

const workspaces = new WeakMap<ContractionHierarchy, Workspace>();

function getWorkspace(hierarchy: ContractionHierarchy): Workspace {
  const vertexCount = hierarchy.order.length;
  const workspace = workspaces.get(hierarchy) ?? {
    forward: createLabels(vertexCount),
    backward: createLabels(vertexCount),
    isInSearchSpace: new Uint8Array(vertexCount),
  };
  workspaces.set(hierarchy, workspace);
  return workspace;
}

function labelEndpoints(
  ranks: Uint32Array,
  { costs, predecessors }: Labels,
  endpoints: readonly SearchEndpoint[],
): void {
  for (const { directedEdge, cost } of endpoints) {
    const vertex = ranks[directedEdge];
    costs[vertex] = Math.min(costs[vertex], cost);
    predecessors[vertex] = NO_VERTEX;
  }
}

/**
 * The endpoints and their ancestors in the elimination tree, as branches that list every vertex
 * before its ancestors. A branch ends where it meets one that was found earlier.
 */
function collectSearchSpace(
  { ranks, parents }: ContractionHierarchy,
  isInSearchSpace: Uint8Array,
  endpoints: readonly SearchEndpoint[],
): number[][] {
  const branches = endpoints.map(({ directedEdge }) => {
    const branch: number[] = [];
    let vertex = ranks[directedEdge];
    while (vertex !== NO_VERTEX && !isInSearchSpace[vertex]) {
      isInSearchSpace[vertex] = 1;
      branch.push(vertex);
      vertex = parents[vertex];
    }
    return branch;
  });
  return branches.reverse();
}

/**
 * The elimination tree query. Every arc leads to an ancestor, so the costs of a vertex are final once
 * its descendants are done, and neither search needs a priority queue. The cheapest path passes the
 * vertex with the least sum of forward and backward cost.
 */
export function queryHierarchy(
  hierarchy: ContractionHierarchy,
  metric: Metric,
  sources: readonly SearchEndpoint[],
  targets: readonly SearchEndpoint[],
): SearchResult | null {
  const { forward, backward, isInSearchSpace } = getWorkspace(hierarchy);
  labelEndpoints(hierarchy.ranks, forward, sources);
  labelEndpoints(hierarchy.ranks, backward, targets);

  let bestCost = INFINITE_WEIGHT;
  let meetingVertex = NO_VERTEX;
  for (const branch of collectSearchSpace(hierarchy, isInSearchSpace, [...sources, ...targets])) {
    for (const vertex of branch) {
      const forwardCost = forward.costs[vertex];
      const backwardCost = backward.costs[vertex];
      if (forwardCost + backwardCost < bestCost) {
        bestCost = forwardCost + backwardCost;
        meetingVertex = vertex;
      }
      if (forwardCost < bestCost) {
        relaxArcs(hierarchy.forwardArcs, metric.forward.weights, forward, vertex);
      }
      if (backwardCost < bestCost) {
        relaxArcs(hierarchy.backwardArcs, metric.backward.weights, backward, vertex);
      }
      forward.costs[vertex] = backward.costs[vertex] = INFINITE_WEIGHT;
      isInSearchSpace[vertex] = 0;
    }
  }
  if (meetingVertex === NO_VERTEX) return null;

  const vertices = [
    ...tracePredecessors(forward.predecessors, meetingVertex).reverse(),
    ...tracePredecessors(backward.predecessors, meetingVertex).slice(1),
  ];
  return { directedEdges: unpackPath(hierarchy, metric, vertices), cost: bestCost };
}
