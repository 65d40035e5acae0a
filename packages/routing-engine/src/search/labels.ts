import type { AdjacencyLists } from './adjacencyLists';

/** The sum of two weights still fits a 32-bit integer. */
export const INFINITE_WEIGHT = 2 ** 30 - 1;

/** Per vertex, the tentative cost of a search and the vertex that it was reached from. */
export interface Labels {
  costs: Int32Array;
  predecessors: Int32Array;
}

export function createLabels(vertexCount: number): Labels {
  return {
    costs: new Int32Array(vertexCount).fill(INFINITE_WEIGHT),
    predecessors: new Int32Array(vertexCount),
  };
}

/**
 * Lowers the cost of each neighbor that is cheaper to reach through `vertex`. The inner loop of both
 * customization and queries.
 */
export function relaxArcs(
  { offsets, neighbors }: AdjacencyLists,
  weights: Int32Array,
  { costs, predecessors }: Labels,
  vertex: number,
): void {
  const vertexCost = costs[vertex];
  const endArc = offsets[vertex + 1];
  for (let arc = offsets[vertex]; arc < endArc; arc++) {
    const neighbor = neighbors[arc];
    const cost = vertexCost + weights[arc];
    if (cost < costs[neighbor]) {
      costs[neighbor] = cost;
      predecessors[neighbor] = vertex;
    }
  }
}
