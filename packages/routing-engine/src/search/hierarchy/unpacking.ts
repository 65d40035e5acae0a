import type { AdjacencyLists } from '../adjacencyLists';
import { NO_VERTEX } from '../pathSearch';
import type { ContractionHierarchy } from './contraction';
import type { Metric } from './customization';

/** The arc must exist. */
function findArc({ offsets, neighbors }: AdjacencyLists, vertex: number, neighbor: number): number {
  let arc = offsets[vertex];
  while (neighbors[arc] < neighbor) arc++;
  return arc;
}

/** Replaces each shortcut of a path by its two halves, until only turns remain. */
export function unpackPath(
  { order, forwardArcs, backwardArcs }: ContractionHierarchy,
  { forward, backward }: Metric,
  vertices: readonly number[],
): number[] {
  let [tail] = vertices;
  const directedEdges = [order[tail]];
  const pendingHeads = vertices.slice(1).reverse();
  while (pendingHeads.length > 0) {
    const head = pendingHeads[pendingHeads.length - 1];
    const middleVertex =
      tail < head
        ? forward.middleVertices[findArc(forwardArcs, tail, head)]
        : backward.middleVertices[findArc(backwardArcs, head, tail)];
    if (middleVertex === NO_VERTEX) {
      directedEdges.push(order[head]);
      pendingHeads.pop();
      tail = head;
    } else {
      pendingHeads.push(middleVertex);
    }
  }
  return directedEdges;
}
