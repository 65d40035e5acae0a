import { type RoadGraph, toEdge } from './roadGraph';

/** A walk through the graph. Both offsets are measured from the tail node of their directed edge. */
export interface EdgePath {
  /** At least one. Each starts at the head node of the one before it. */
  directedEdges: readonly number[];
  /** Where the path starts on its first directed edge. */
  startOffsetM: number;
  /** Where the path ends on its last directed edge. */
  endOffsetM: number;
}

/** The path from the tail node of the first directed edge to the head node of the last. */
export function createWholeEdgePath(graph: RoadGraph, directedEdges: readonly number[]): EdgePath {
  const lastEdge = toEdge(directedEdges[directedEdges.length - 1]);
  return { directedEdges, startOffsetM: 0, endOffsetM: graph.edgeLengthsM[lastEdge] };
}

/** Distance that `path` travels on its directed edge at `index`. */
export function getTraveledLengthM(graph: RoadGraph, path: EdgePath, index: number): number {
  const { directedEdges } = path;
  const isLast = index === directedEdges.length - 1;
  const endM = isLast ? path.endOffsetM : graph.edgeLengthsM[toEdge(directedEdges[index])];
  return endM - (index === 0 ? path.startOffsetM : 0);
}

export function getPathDistanceM(graph: RoadGraph, path: EdgePath): number {
  let distanceM = 0;
  for (let index = 0; index < path.directedEdges.length; index++) {
    distanceM += getTraveledLengthM(graph, path, index);
  }
  return distanceM;
}
