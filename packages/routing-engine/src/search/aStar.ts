import FlatQueue from 'flatqueue';

import { getHeadNode, getNodeCount, getTailNode, reverseEdge, type RoadGraph } from '../graph';
import type { CostModel } from '../profiles';
import { createLabels, INFINITE_WEIGHT, type Labels } from './labels';
import {
  NO_VERTEX,
  type PathSearch,
  type SearchEndpoint,
  type SearchResult,
  tracePredecessors,
} from './pathSearch';

/** A lower bound of the cost from the start of a directed edge to the cheapest target. */
type Potential = (directedEdge: number) => number;

/** Allocated once per graph and thread. */
interface Workspace {
  labels: Labels;
  nodeCosts: Int32Array;
}

const workspaces = new WeakMap<RoadGraph, Workspace>();

function getWorkspace(graph: RoadGraph): Workspace {
  const workspace = workspaces.get(graph) ?? {
    labels: createLabels(graph.headNodes.length),
    nodeCosts: new Int32Array(getNodeCount(graph)),
  };
  workspaces.set(graph, workspace);
  return workspace;
}

/**
 * Runs Dijkstra's algorithm backward from the targets until it meets a source, on road nodes and
 * without turn costs. That is several times cheaper than a search of the turn graph, and a far
 * tighter bound than the straight-line distance. Returns `null` when it meets no source.
 */
function computePotential(
  graph: RoadGraph,
  { getEdgeCost }: CostModel,
  sources: readonly SearchEndpoint[],
  targets: readonly SearchEndpoint[],
): Potential | null {
  const { nodeOutgoingOffsets, outgoingEdges } = graph;
  const sourceNodes = sources.map(({ directedEdge }) => getTailNode(graph, directedEdge));
  const nodeCosts = getWorkspace(graph).nodeCosts.fill(INFINITE_WEIGHT);
  const queue = new FlatQueue<number>();

  function relaxNode(node: number, cost: number): void {
    if (cost >= nodeCosts[node]) return;
    nodeCosts[node] = cost;
    queue.push(node, cost);
  }

  for (const { directedEdge, cost } of targets) relaxNode(getTailNode(graph, directedEdge), cost);
  while (queue.length > 0) {
    const cost = queue.peekValue() as number;
    const node = queue.pop() as number;
    if (cost > nodeCosts[node]) continue;
    if (sourceNodes.includes(node)) {
      // Every node that is not settled yet costs at least as much as this one.
      return (directedEdge) => Math.min(cost, nodeCosts[getTailNode(graph, directedEdge)]);
    }
    for (let index = nodeOutgoingOffsets[node]; index < nodeOutgoingOffsets[node + 1]; index++) {
      const incomingEdge = reverseEdge(outgoingEdges[index]);
      const neighbor = getTailNode(graph, incomingEdge);
      if (cost < nodeCosts[neighbor]) relaxNode(neighbor, cost + getEdgeCost(incomingEdge));
    }
  }
  return null;
}

function searchAStar(
  graph: RoadGraph,
  costModel: CostModel,
  sources: readonly SearchEndpoint[],
  targets: readonly SearchEndpoint[],
  getPotential: Potential,
): SearchResult | null {
  const { nodeOutgoingOffsets, outgoingEdges } = graph;
  const targetCosts = new Map(targets.map(({ directedEdge, cost }) => [directedEdge, cost]));
  const { costs, predecessors } = getWorkspace(graph).labels;
  costs.fill(INFINITE_WEIGHT);
  const queue = new FlatQueue<number>();

  function relaxVertex(vertex: number, cost: number, predecessor: number): void {
    if (cost >= costs[vertex]) return;
    costs[vertex] = cost;
    predecessors[vertex] = predecessor;
    queue.push(vertex, cost + getPotential(vertex));
  }

  for (const { directedEdge, cost } of sources) relaxVertex(directedEdge, cost, NO_VERTEX);
  let bestCost = Infinity;
  let bestTarget = NO_VERTEX;
  while (queue.length > 0) {
    const priority = queue.peekValue() as number;
    const vertex = queue.pop() as number;
    if (priority >= bestCost) break;
    if (priority > costs[vertex] + getPotential(vertex)) continue;

    const pathCost = costs[vertex] + (targetCosts.get(vertex) ?? Infinity);
    if (pathCost < bestCost) [bestCost, bestTarget] = [pathCost, vertex];

    const node = getHeadNode(graph, vertex);
    const costAtNode = costs[vertex] + costModel.getEdgeCost(vertex);
    for (let index = nodeOutgoingOffsets[node]; index < nodeOutgoingOffsets[node + 1]; index++) {
      const nextEdge = outgoingEdges[index];
      if (costAtNode >= costs[nextEdge]) continue;
      relaxVertex(nextEdge, costAtNode + costModel.getTurnCost(vertex, nextEdge), vertex);
    }
  }
  if (bestTarget === NO_VERTEX) return null;
  return { directedEdges: tracePredecessors(predecessors, bestTarget).reverse(), cost: bestCost };
}

/** Needs no metric, so it answers while the metric of a large graph is being customized. */
export function createAStarSearch(graph: RoadGraph, costModel: CostModel): PathSearch {
  return (sources, targets) => {
    const getPotential = computePotential(graph, costModel, sources, targets);
    return getPotential && searchAStar(graph, costModel, sources, targets, getPotential);
  };
}
