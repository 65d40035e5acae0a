import { getElevationChange } from '@fernmile/geometry';

import {
  getEdgeCount,
  getHeadNode,
  getTailNode,
  reverseEdge,
  type RoadGraph,
  toDirectedEdge,
  toEdge,
} from '../roadGraph';

/** Relief that is narrower than about twice this is treated as noise in the terrain model. */
const SMOOTHING_LENGTH_M = 40;
const SMOOTHING_PASS_COUNT = 8;
/** A shorter edge cannot hold both a rise and a fall that survive smoothing. */
const MIN_UNDULATING_LENGTH_M = 200;

/**
 * Moves each node toward the heights of its neighbors, the more so the nearer they are. A steady
 * slope is unchanged, while the false gradients of short edges between buildings level out.
 */
function smoothNodeElevations(graph: RoadGraph, measuredM: Float32Array): Float32Array {
  const smoothedM = measuredM.slice();
  const { nodeOutgoingOffsets: offsets } = graph;
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    for (let node = 0; node < measuredM.length; node++) {
      let weightedSum = 0;
      let totalWeight = 0;
      for (let offset = offsets[node]; offset < offsets[node + 1]; offset++) {
        const directedEdge = graph.outgoingEdges[offset];
        const neighborM = smoothedM[getHeadNode(graph, directedEdge)];
        if (Number.isNaN(neighborM)) continue;
        const lengthM = Math.max(1, graph.edgeLengthsM[toEdge(directedEdge)]);
        const measurementWeight = lengthM / 2;
        const neighborWeight = SMOOTHING_LENGTH_M ** 2 / lengthM;
        weightedSum += measurementWeight * measuredM[node] + neighborWeight * neighborM;
        totalWeight += measurementWeight + neighborWeight;
      }
      if (totalWeight > 0) smoothedM[node] = weightedSum / totalWeight;
    }
  }
  return smoothedM;
}

/** Height that is gained and lost again between the two nodes of `edge`. */
function getUndulationM(graph: RoadGraph, edge: number): number {
  if (graph.edgeLengthsM[edge] < MIN_UNDULATING_LENGTH_M) return 0;
  const [start, end] = graph.edgePointOffsets.subarray(edge, edge + 2);
  const change = getElevationChange(
    graph.pointDistancesM.subarray(start, end),
    graph.pointElevationsM.subarray(start, end),
  );
  return change ? Math.min(change.ascentM, change.descentM) : 0;
}

/** Ascent of each directed edge. `graph.pointElevationsM` must be filled in. */
export function getEdgeAscents(graph: RoadGraph, nodeElevationsM: Float32Array): Float32Array {
  const smoothedM = smoothNodeElevations(graph, nodeElevationsM);
  const ascentsM = new Float32Array(graph.headNodes.length);
  for (let edge = 0; edge < getEdgeCount(graph); edge++) {
    const forwardEdge = toDirectedEdge(edge, false);
    const riseM =
      smoothedM[getHeadNode(graph, forwardEdge)] - smoothedM[getTailNode(graph, forwardEdge)];
    if (Number.isNaN(riseM)) continue;
    const undulationM = getUndulationM(graph, edge);
    ascentsM[forwardEdge] = undulationM + Math.max(0, riseM);
    ascentsM[reverseEdge(forwardEdge)] = undulationM + Math.max(0, -riseM);
  }
  return ascentsM;
}
