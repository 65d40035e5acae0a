import { getDistanceM } from '@fernmile/geometry';
import FlatQueue from 'flatqueue';

import { getHeadNode, getNodePosition, getTailNode, type RoadGraph, toEdge } from '../graph';
import type { CostModel } from '../profiles';
import {
  NO_VERTEX,
  type PathSearch,
  type SearchEndpoint,
  type SearchResult,
  tracePredecessors,
} from './pathSearch';

interface CostTable {
  edgeCosts: Float64Array;
  minCostPerM: number;
  getTurnCost: CostModel['getTurnCost'];
}

const UNREACHED = 0;
const QUEUED = 1;
const SETTLED = 2;

/** Edge lengths are rounded to 32 bits, so they can be slightly below the great-circle distance. */
const ROUNDING_MARGIN = 0.9999;

/** A lower bound of the cost to the nearest target: the distance to a circle around all targets. */
function createPotential(
  graph: RoadGraph,
  minCostPerM: number,
  targets: readonly SearchEndpoint[],
): (directedEdge: number) => number {
  const positions = targets.map(({ directedEdge }) =>
    getNodePosition(graph, getTailNode(graph, directedEdge)),
  );
  const [center] = positions;
  const radiusM = Math.max(...positions.map((position) => getDistanceM(center, position)));
  return (directedEdge) => {
    const position = getNodePosition(graph, getTailNode(graph, directedEdge));
    return Math.max(0, getDistanceM(center, position) - radiusM) * minCostPerM * ROUNDING_MARGIN;
  };
}

function searchAStar(
  graph: RoadGraph,
  { edgeCosts, getTurnCost, minCostPerM }: CostTable,
  sources: readonly SearchEndpoint[],
  targets: readonly SearchEndpoint[],
): SearchResult | null {
  const { nodeOutgoingOffsets, outgoingEdges } = graph;
  const getPotential = createPotential(graph, minCostPerM, targets);
  const targetCosts = new Map(targets.map(({ directedEdge, cost }) => [directedEdge, cost]));
  // These stay zero-filled, so that a short search touches few of their memory pages.
  const states = new Uint8Array(edgeCosts.length);
  const costs = new Float64Array(edgeCosts.length);
  const predecessors = new Int32Array(edgeCosts.length);
  const queue = new FlatQueue<number>();

  function isImprovement(vertex: number, cost: number): boolean {
    return cost < (states[vertex] === UNREACHED ? Infinity : costs[vertex]);
  }

  function relaxVertex(vertex: number, cost: number, predecessor: number): void {
    if (!isImprovement(vertex, cost)) return;
    states[vertex] = QUEUED;
    costs[vertex] = cost;
    predecessors[vertex] = predecessor;
    queue.push(vertex, cost + getPotential(vertex));
  }

  for (const { directedEdge, cost } of sources) relaxVertex(directedEdge, cost, NO_VERTEX);
  let bestCost = Infinity;
  let bestTarget = NO_VERTEX;
  while ((queue.peekValue() ?? Infinity) < bestCost) {
    const vertex = queue.pop() as number;
    if (states[vertex] === SETTLED) continue;
    states[vertex] = SETTLED;

    const pathCost = costs[vertex] + (targetCosts.get(vertex) ?? Infinity);
    if (pathCost < bestCost) [bestCost, bestTarget] = [pathCost, vertex];

    const node = getHeadNode(graph, vertex);
    const costAtNode = costs[vertex] + edgeCosts[vertex];
    for (let index = nodeOutgoingOffsets[node]; index < nodeOutgoingOffsets[node + 1]; index++) {
      const nextEdge = outgoingEdges[index];
      if (edgeCosts[nextEdge] === Infinity || !isImprovement(nextEdge, costAtNode)) continue;
      relaxVertex(nextEdge, costAtNode + getTurnCost(vertex, nextEdge), vertex);
    }
  }
  if (bestTarget === NO_VERTEX) return null;
  return { directedEdges: tracePredecessors(predecessors, bestTarget).reverse(), cost: bestCost };
}

/** Needs no metric, so it answers while the metric of a large graph is being customized. */
export function createAStarSearch(
  graph: RoadGraph,
  { getEdgeCost, getTurnCost }: CostModel,
): PathSearch {
  const edgeCosts = new Float64Array(graph.headNodes.length);
  let minCostPerM = Infinity;
  for (let directedEdge = 0; directedEdge < edgeCosts.length; directedEdge++) {
    edgeCosts[directedEdge] = getEdgeCost(directedEdge);
    const costPerM = edgeCosts[directedEdge] / graph.edgeLengthsM[toEdge(directedEdge)];
    minCostPerM = Math.min(minCostPerM, costPerM);
  }
  return (sources, targets) =>
    searchAStar(graph, { edgeCosts, minCostPerM, getTurnCost }, sources, targets);
}
