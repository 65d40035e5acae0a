import type { Position } from '@fernmile/geometry';

import {
  type EdgePath,
  getHeadNode,
  getNodePosition,
  getOriginalDirectedEdge,
  getTraveledLengthM,
  isReversedEdge,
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
  /** The part of each edge that the loop covers. */
  edgeExtents: Map<number, Extent>;
}

/** Offsets from the first point of an edge. Two separate parts of one edge merge into their hull. */
interface Extent {
  minM: number;
  maxM: number;
}

function getTraveledExtent(graph: RoadGraph, leg: EdgePath, index: number): Extent {
  const directedEdge = leg.directedEdges[index];
  const fromM = index === 0 ? leg.startOffsetM : 0;
  const toM = fromM + getTraveledLengthM(graph, leg, index);
  if (!isReversedEdge(directedEdge)) return { minM: fromM, maxM: toM };
  const edgeLengthM = graph.edgeLengthsM[toEdge(directedEdge)];
  return { minM: edgeLengthM - toM, maxM: edgeLengthM - fromM };
}

/** Records `extent` for `edge`, and returns the length of it that was covered before. */
function addExtent(edgeExtents: Map<number, Extent>, edge: number, extent: Extent): number {
  const covered = edgeExtents.get(edge);
  if (!covered) {
    edgeExtents.set(edge, extent);
    return 0;
  }
  const overlapM = Math.min(covered.maxM, extent.maxM) - Math.max(covered.minM, extent.minM);
  covered.minM = Math.min(covered.minM, extent.minM);
  covered.maxM = Math.max(covered.maxM, extent.maxM);
  return Math.max(0, overlapM);
}

export function measureLoop(
  graph: RoadGraph,
  costModel: CostModel,
  legs: readonly EdgePath[],
): LoopMeasures {
  const edgeExtents = new Map<number, Extent>();
  const outline: Position[] = [];
  let distanceM = 0;
  let repeatedM = 0;
  let cost = 0;
  for (const leg of legs) {
    for (let index = 0; index < leg.directedEdges.length; index++) {
      const directedEdge = getOriginalDirectedEdge(graph, leg.directedEdges[index]);
      const edge = toEdge(directedEdge);
      const extent = getTraveledExtent(graph, leg, index);
      const lengthM = extent.maxM - extent.minM;
      if (lengthM === 0) continue;
      outline.push(getNodePosition(graph, getHeadNode(graph, directedEdge)));
      distanceM += lengthM;
      repeatedM += addExtent(edgeExtents, edge, extent);
      cost += (costModel.getEdgeCost(directedEdge) * lengthM) / graph.edgeLengthsM[edge];
    }
  }
  return {
    distanceM,
    repeatedShare: repeatedM / distanceM,
    relativeCost: cost / COST_PER_M / distanceM,
    compactness: (4 * Math.PI * getRingAreaM2(outline)) / distanceM ** 2,
    edgeExtents,
  };
}

/** The largest share of the distinct edges of `loop`, by length, that one of `others` also uses. */
export function getOverlapShare(loop: LoopMeasures, others: readonly LoopMeasures[]): number {
  const sharedLengthsM = others.map((other) => {
    let sharedM = 0;
    loop.edgeExtents.forEach(({ minM, maxM }, edge) => {
      if (other.edgeExtents.has(edge)) sharedM += maxM - minM;
    });
    return sharedM;
  });
  return Math.max(0, ...sharedLengthsM) / (loop.distanceM * (1 - loop.repeatedShare));
}
