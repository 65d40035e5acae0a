import type { Activity } from '@fernmile/contracts';
import { getDistanceM } from '@fernmile/geometry';
import FlatQueue from 'flatqueue';

import {
  getEdgeTurnAngleDeg,
  getHeadNode,
  getNodePosition,
  getOriginalEdgeCount,
  toEdge,
} from '../graph';
import { isEdgeOpen } from '../profiles';
import type { RoutingNetwork } from '../search';
import { createEdgeFilter } from './candidates';
import type { Observation } from './observations';
import type { Step } from './step';
import { P } from './tuning';

/** Lowers the cost of each of `states` to that of its cheapest route from `previousStates`. */
type TransitionSearch = (previousStates: Step[], states: Step[], observation: Observation) => void;

/** Bounds the work for one line. A line that exceeds it keeps its own shape from there on. */
const MAX_EXPANSION_COUNT = 10_000_000;

/**
 * The cost of a transition is linear in the length of its route. One bounded Dijkstra search from
 * all previous states at once is therefore a whole step of the Viterbi algorithm.
 */
export function createTransitionSearch(
  network: RoutingNetwork,
  activity: Activity,
  noiseM: number,
  radiusM: number,
): TransitionSearch {
  const { graph } = network;
  const { nodeOutgoingOffsets, outgoingEdges, edgeLengthsM } = graph;
  const isMatchable = createEdgeFilter(network, activity);
  const originalEdgeCount = getOriginalEdgeCount(graph);
  const queue = new FlatQueue<Step>();
  let expansionCount = 0;

  function getTravelCost(directedEdge: number, distanceM: number): number {
    if (distanceM < -P.back * noiseM) return Infinity;
    if (distanceM < 0) return -distanceM * P.backFactor;
    return distanceM * (isEdgeOpen(graph, activity, directedEdge) ? 1 : P.closedFactor);
  }

  function relaxState(from: Step, state: Step, maxRouteM: number): void {
    const distanceM = state.offsetM - from.offsetM;
    const cost = from.cost + getTravelCost(from.directedEdge, distanceM);
    if (cost >= state.cost || from.routeM + distanceM > maxRouteM) return;
    state.cost = cost;
    state.previous = from;
  }

  function enqueueNextEdges(
    from: Step,
    { pointIndex, position }: Observation,
    maxRouteM: number,
  ): void {
    const node = getHeadNode(graph, from.directedEdge);
    const remainingM = edgeLengthsM[toEdge(from.directedEdge)] - from.offsetM;
    const routeM = from.routeM + remainingM;
    if (routeM > maxRouteM) return;
    if (routeM + getDistanceM(getNodePosition(graph, node), position) - radiusM > maxRouteM) return;

    const costAtNode = from.cost + getTravelCost(from.directedEdge, remainingM);
    for (let index = nodeOutgoingOffsets[node]; index < nodeOutgoingOffsets[node + 1]; index++) {
      const directedEdge = outgoingEdges[index];
      const edge = toEdge(directedEdge);
      if (edge === toEdge(from.directedEdge) || edge >= originalEdgeCount || !isMatchable(edge))
        continue;
      const turnAngleDeg = Math.abs(getEdgeTurnAngleDeg(graph, from.directedEdge, directedEdge));
      const cost = costAtNode + (turnAngleDeg * P.turn) / 90;
      queue.push({ directedEdge, offsetM: 0, pointIndex, cost, routeM, previous: from }, cost);
    }
  }

  return (previousStates, states, observation) => {
    const { maxRouteM } = observation;
    if (states.length === 0 || expansionCount > MAX_EXPANSION_COUNT) return;
    const stateByEdge = new Map<number, Step>();
    for (const state of states) stateByEdge.set(state.directedEdge, state);
    const enteredEdges = new Set<number>();

    for (const state of previousStates) queue.push(state, state.cost);
    for (let step = queue.pop(); step; step = queue.pop()) {
      const isEdgeStart = step.pointIndex === observation.pointIndex;
      if (isEdgeStart && enteredEdges.has(step.directedEdge)) continue;
      if (isEdgeStart) enteredEdges.add(step.directedEdge);
      const state = stateByEdge.get(step.directedEdge);
      if (state) relaxState(step, state, maxRouteM);
      enqueueNextEdges(step, observation, maxRouteM);
      expansionCount++;
    }
  };
}
