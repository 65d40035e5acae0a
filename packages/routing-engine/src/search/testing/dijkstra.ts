import FlatQueue from 'flatqueue';

import { getHeadNode, getOutgoingEdges } from '../../graph';

/** The oracle: textbook Dijkstra on the turn graph. Returns `Infinity` without a path. */
export function findDijkstraCost(graph, { getEdgeCost, getTurnCost }, sources, targets) {
  const settledCosts = new Map();
  const queue = new FlatQueue();
  for (const { directedEdge, cost } of sources) queue.push(directedEdge, cost);
  while (queue.length > 0) {
    const cost = queue.peekValue();
    const directedEdge = queue.pop();
    if (cost === Infinity || settledCosts.has(directedEdge)) continue;
    settledCosts.set(directedEdge, cost);
    for (const nextEdge of getOutgoingEdges(graph, getHeadNode(graph, directedEdge))) {
      queue.push(nextEdge, cost + getEdgeCost(directedEdge) + getTurnCost(directedEdge, nextEdge));
    }
  }
  return Math.min(
    ...targets.map(({ directedEdge, cost }) => cost + (settledCosts.get(directedEdge) ?? Infinity)),
  );
}
