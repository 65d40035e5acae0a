import { getDistanceM } from '@fernmile/geometry';
import FlatQueue from 'flatqueue';

import {
  getHeadNode,
  getNodePosition,
  getOriginalDirectedEdge,
  getOutgoingEdges,
  reverseEdge,
  type RoadGraph,
  toDirectedEdge,
  toEdge,
} from '../graph';
import { COST_PER_M, type CostModel } from '../profiles';
import type { SnappedPosition } from '../search';
import { getRepetitionPenalty, LENGTH_TOLERANCE, MAX_REPEATED_SHARE } from './loopPenalty';

/** A path from the start to the head node of `directedEdge`, or back to the start. */
export interface PathLabel {
  directedEdge: number;
  distanceM: number;
  repeatedM: number;
  /** Scenic cost, with that of the U-turns. */
  cost: number;
  previous: PathLabel | null;
}

interface CycleRequest {
  graph: RoadGraph;
  costModel: CostModel;
  start: SnappedPosition;
  targetM: number;
}

/** Of the paths that end on one directed edge within one bucket of length, only the best is kept. */
const LENGTH_BUCKET_COUNT = 40;
/** Bounds the work in a dense network, where moving waypoints is the better method. */
const MAX_SETTLED_COUNT = 30_000;
/** A U-turn costs as much as this share of the loop's length. */
const U_TURN_COST_SHARE = 0.4;
/** Small, so that avoiding repetition comes first. */
const COST_WEIGHT = 0.1;

function isTraveled(graph: RoadGraph, path: PathLabel, directedEdge: number): boolean {
  const edge = toEdge(getOriginalDirectedEdge(graph, directedEdge));
  for (let label: PathLabel | null = path; label; label = label.previous) {
    if (toEdge(label.directedEdge) === edge) return true;
  }
  return false;
}

function getFirstLabel(path: PathLabel): PathLabel {
  let label = path;
  while (label.previous) label = label.previous;
  return label;
}

/** Distance from the tail node of `directedEdge`, a direction of the start's edge, to the start. */
function getStartOffsetM({ graph, start }: CycleRequest, directedEdge: number): number {
  const isForward = directedEdge === toDirectedEdge(start.edge, false);
  return isForward ? start.offsetM : graph.edgeLengthsM[start.edge] - start.offsetM;
}

function listDepartures(request: CycleRequest): PathLabel[] {
  return [false, true]
    .map((isReversed) => toDirectedEdge(request.start.edge, isReversed))
    .filter((directedEdge) => request.costModel.getEdgeCost(directedEdge) < Infinity)
    .map((directedEdge) => {
      const distanceM = getStartOffsetM(request, reverseEdge(directedEdge));
      return { directedEdge, distanceM, repeatedM: 0, cost: 0, previous: null };
    });
}

function extendPath(request: CycleRequest, path: PathLabel, directedEdge: number): PathLabel {
  const { graph, costModel, start, targetM } = request;
  const isReturn = toEdge(directedEdge) === start.edge;
  const lengthM = isReturn
    ? getStartOffsetM(request, directedEdge)
    : graph.edgeLengthsM[toEdge(directedEdge)];
  const isRepeated = isReturn
    ? directedEdge === reverseEdge(getFirstLabel(path).directedEdge)
    : isTraveled(graph, path, directedEdge);
  const turnCost =
    directedEdge === reverseEdge(path.directedEdge)
      ? U_TURN_COST_SHARE * targetM * COST_PER_M
      : costModel.getTurnCost(path.directedEdge, directedEdge);
  return {
    directedEdge,
    distanceM: path.distanceM + lengthM,
    repeatedM: path.repeatedM + (isRepeated ? lengthM : 0),
    cost: path.cost + turnCost + costModel.getEdgeCost(directedEdge),
    previous: path,
  };
}

/**
 * The path of the requested length that returns to the start with the least repetition, or `null`.
 * It is Dijkstra's algorithm on pairs of a directed edge and a bucket of path length.
 */
export function searchCycle(request: CycleRequest): PathLabel | null {
  const { graph, start, targetM } = request;
  const queue = new FlatQueue<PathLabel>();
  const settledKeys = new Set<number>();

  function enqueuePath(path: PathLabel): void {
    const repeatedShare = path.repeatedM / targetM;
    if (path.cost === Infinity || repeatedShare > MAX_REPEATED_SHARE) return;
    queue.push(
      path,
      getRepetitionPenalty(repeatedShare) + (COST_WEIGHT * path.cost) / COST_PER_M / targetM,
    );
  }

  listDepartures(request).forEach(enqueuePath);
  for (let path = queue.pop(); path && settledKeys.size < MAX_SETTLED_COUNT; path = queue.pop()) {
    const { directedEdge, distanceM } = path;
    if (path.previous && toEdge(directedEdge) === start.edge) {
      if (Math.abs(distanceM / targetM - 1) <= LENGTH_TOLERANCE) return path;
      continue;
    }
    const node = getHeadNode(graph, directedEdge);
    const minLoopM = distanceM + getDistanceM(getNodePosition(graph, node), start.position);
    const bucket = Math.floor((LENGTH_BUCKET_COUNT * distanceM) / targetM);
    const key = bucket * graph.headNodes.length + directedEdge;
    if (minLoopM > (1 + LENGTH_TOLERANCE) * targetM || settledKeys.has(key)) continue;
    settledKeys.add(key);
    for (const nextEdge of getOutgoingEdges(graph, node))
      enqueuePath(extendPath(request, path, nextEdge));
  }
  return null;
}
