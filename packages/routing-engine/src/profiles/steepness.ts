import { isReversedEdge, reverseEdge, type RoadGraph, toDirectedEdge, toEdge } from '../graph';
import { isWaterwayClass } from '../tags/roadClass';
import type { WayAttributes } from '../tags/wayAttributes';
import type { ActivityProfile } from './activityProfile';

// Noise in a terrain model makes level ways look like short, steep slopes. Each limit therefore
// tolerates some extra height.

const SMOOTHED_TOLERANCE_M = 1;
const UNSMOOTHED_TOLERANCE_M = 5;
const TRAIL_TOLERANCE_M = 10;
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

function isUngradedTrail({ roadClass, surface, difficulty }: WayAttributes): boolean {
  return roadClass === 'path' && surface === 'ground' && difficulty.mtbScale === 0;
}

/** Many mountain paths and rivers have no mapped grade, so the terrain decides. */
export function isTooSteep(
  graph: RoadGraph,
  { safety: { maxDescentGradient, maxTrailGradient } }: ActivityProfile,
  way: WayAttributes,
  directedEdge: number,
): boolean {
  if (isWaterwayClass(way.roadClass)) {
    const downstreamEdge = toDirectedEdge(toEdge(directedEdge), false);
    return getExcessDescentM(graph, downstreamEdge, MAX_WATERWAY_GRADIENT) > WATERWAY_TOLERANCE_M;
  }
  if (maxTrailGradient !== undefined && isUngradedTrail(way)) {
    return [directedEdge, reverseEdge(directedEdge)].some(
      (direction) => getExcessDescentM(graph, direction, maxTrailGradient) > TRAIL_TOLERANCE_M,
    );
  }
  return (
    maxDescentGradient !== undefined &&
    (getExcessDescentM(graph, directedEdge, maxDescentGradient) > SMOOTHED_TOLERANCE_M ||
      getLocalExcessDescentM(graph, directedEdge, maxDescentGradient) > UNSMOOTHED_TOLERANCE_M)
  );
}
