// Searches run on the turn graph. Its vertices are the directed edges of the road graph, each
// standing for the start of that edge. An arc costs the edge that it leaves, plus the turn.

export interface SearchEndpoint {
  directedEdge: number;
  /** Whole number that is added to a path which starts or ends at this vertex. */
  cost: number;
}

export interface SearchResult {
  /** From one of the sources to one of the targets, both included. */
  directedEdges: number[];
  cost: number;
}

/** Finds the cheapest path from any source to any target, or `null` when there is none. */
export type PathSearch = (
  sources: readonly SearchEndpoint[],
  targets: readonly SearchEndpoint[],
) => SearchResult | null;

export const NO_VERTEX = -1;

/** The vertices from `vertex` back to the source of its search. */
export function tracePredecessors(predecessors: Int32Array, vertex: number): number[] {
  const vertices: number[] = [];
  for (let current = vertex; current !== NO_VERTEX; current = predecessors[current]) {
    vertices.push(current);
  }
  return vertices;
}
