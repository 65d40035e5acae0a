import { isReversedEdge, reverseEdge, type RoadGraph, toDirectedEdge, toEdge } from '../graph';

// Noise in a terrain model makes level ways look like short, steep slopes. Each limit therefore
// tolerates some extra height.

const SMOOTHED_TOLERANCE_M = 1;
const UNSMOOTHED_TOLERANCE_M = 5;
/** Over a river, the model often gives the height of the banks or their trees. */
const WATERWAY_TOLERANCE_M = 25;
/** 20 m per km is continuous whitewater. */
const MAX_WATERWAY_GRADIENT = 0.02;

/** Smoothed descent of `directedEdge` beyond what `gradient` gives over its whole length. */
function getExcessDescentM(graph: RoadGraph, directedEdge: number, gradient: number): number {
  return (
    graph.ascentsM[reverseEdge(directedEdge)] - gradient * graph.edgeLengthsM[toEdge(directedEdge)]
  );
}

/** The largest descent beyond `gradient` between any two points of `directedEdge`. */
function getLocalExcessDescentM(graph: RoadGraph, directedEdge: number, gradient: number): number {
  const { edgePointOffsets, pointDistancesM, pointElevationsM } = graph;
  const edge = toEdge(directedEdge);
  let excessM = 0;
  let maxExcessM = 0;
  for (let point = edgePointOffsets[edge] + 1; point < edgePointOffsets[edge + 1]; point++) {
    const riseM = pointElevationsM[point] - pointElevationsM[point - 1];
    if (Number.isNaN(riseM)) continue;
    const descentM = isReversedEdge(directedEdge) ? riseM : -riseM;
    const allowedM = gradient * (pointDistancesM[point] - pointDistancesM[point - 1]);
    excessM = Math.max(0, excessM + descentM - allowedM);
    maxExcessM = Math.max(maxExcessM, excessM);
  }
  return maxExcessM;
}

/** Whether `directedEdge`, or a part of it, descends more steeply than `maxGradient`. */
export function exceedsDescentGradient(
  graph: RoadGraph,
  directedEdge: number,
  maxGradient: number,
): boolean {
  return (
    getExcessDescentM(graph, directedEdge, maxGradient) > SMOOTHED_TOLERANCE_M ||
    getLocalExcessDescentM(graph, directedEdge, maxGradient) > UNSMOOTHED_TOLERANCE_M
  );
}

/** Whether a waterway falls too steeply for any craft. Few mountain rivers have a mapped grade. */
export function isTorrent(graph: RoadGraph, edge: number): boolean {
  const downstreamEdge = toDirectedEdge(edge, false);
  return getExcessDescentM(graph, downstreamEdge, MAX_WATERWAY_GRADIENT) > WATERWAY_TOLERANCE_M;
}
