import { getMetersPerDegreeLon, METERS_PER_DEGREE_LAT, wrapDegrees } from '@fernmile/geometry';

import {
  type EdgePath,
  getHeadNode,
  getNodePosition,
  getOriginalDirectedEdge,
  getTraveledLengthM,
  type RoadGraph,
  toEdge,
} from '../graph';
import { COST_PER_M, type CostModel } from '../profiles';

export interface LoopMeasures {
  distanceM: number;
  /** Share of the distance on which the loop travels an edge that it has traveled before. */
  repeatedShare: number;
  /** Scenic cost per meter; 1 on a level, unremarkable way. */
  relativeCost: number;
  /** Enclosed area relative to a circle of the same length; near 0 for an out-and-back shape. */
  compactness: number;
  /** Distance on each distinct edge. */
  edgeLengthsM: Map<number, number>;
}

/** Shoelace formula over the nodes of the loop. */
function getEnclosedAreaM2(graph: RoadGraph, legs: readonly EdgePath[]): number {
  const [originLon, originLat] = getNodePosition(
    graph,
    getHeadNode(graph, legs[0].directedEdges[0]),
  );
  let doubledArea = 0;
  let previousX = 0;
  let previousY = 0;
  for (const leg of legs) {
    for (const directedEdge of leg.directedEdges) {
      const position = getNodePosition(graph, getHeadNode(graph, directedEdge));
      const x = wrapDegrees(position[0] - originLon);
      const y = position[1] - originLat;
      doubledArea += previousX * y - x * previousY;
      previousX = x;
      previousY = y;
    }
  }
  return (Math.abs(doubledArea) / 2) * getMetersPerDegreeLon(originLat) * METERS_PER_DEGREE_LAT;
}

export function measureLoop(
  graph: RoadGraph,
  costModel: CostModel,
  legs: readonly EdgePath[],
): LoopMeasures {
  const edgeLengthsM = new Map<number, number>();
  let distanceM = 0;
  let repeatedM = 0;
  let cost = 0;
  for (const leg of legs) {
    leg.directedEdges.forEach((directedEdge, index) => {
      const lengthM = getTraveledLengthM(graph, leg, index);
      if (lengthM === 0) return;
      const edge = toEdge(getOriginalDirectedEdge(graph, directedEdge));
      const totalM = (edgeLengthsM.get(edge) ?? 0) + lengthM;
      const excessM = Math.max(0, totalM - graph.edgeLengthsM[edge]);
      edgeLengthsM.set(edge, totalM - excessM);
      distanceM += lengthM;
      repeatedM += excessM;
      cost += (costModel.getEdgeCost(directedEdge) * lengthM) / graph.edgeLengthsM[edge];
      if (index > 0) cost += costModel.getTurnCost(leg.directedEdges[index - 1], directedEdge);
    });
  }
  return {
    distanceM,
    repeatedShare: repeatedM / distanceM,
    relativeCost: cost / COST_PER_M / distanceM,
    compactness: (4 * Math.PI * getEnclosedAreaM2(graph, legs)) / distanceM ** 2,
    edgeLengthsM,
  };
}

/** The largest share of the distinct edges of `loop`, by length, that one of `others` also uses. */
export function getOverlapShare(loop: LoopMeasures, others: readonly LoopMeasures[]): number {
  const sharedLengthsM = others.map((other) => {
    let sharedM = 0;
    loop.edgeLengthsM.forEach((lengthM, edge) => {
      if (other.edgeLengthsM.has(edge)) sharedM += lengthM;
    });
    return sharedM;
  });
  return Math.max(0, ...sharedLengthsM) / (loop.distanceM * (1 - loop.repeatedShare));
}
