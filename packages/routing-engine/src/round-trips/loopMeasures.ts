import type { Position } from '@fernmile/geometry';

import {
  type EdgePath,
  getHeadNode,
  getNodePosition,
  getOriginalDirectedEdge,
  getTraveledLengthM,
  type RoadGraph,
  toEdge,
} from '../graph';
import { getRingAreaM2 } from '../graph/ringArea';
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

export function measureLoop(
  graph: RoadGraph,
  costModel: CostModel,
  legs: readonly EdgePath[],
): LoopMeasures {
  const edgeLengthsM = new Map<number, number>();
  const outline: Position[] = [];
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
      outline.push(getNodePosition(graph, getHeadNode(graph, directedEdge)));
      distanceM += lengthM;
      repeatedM += excessM;
      cost += (costModel.getEdgeCost(directedEdge) * lengthM) / graph.edgeLengthsM[edge];
    });
  }
  return {
    distanceM,
    repeatedShare: repeatedM / distanceM,
    relativeCost: cost / COST_PER_M / distanceM,
    compactness: (4 * Math.PI * getRingAreaM2(outline)) / distanceM ** 2,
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
