import type { Activity } from '@fernmile/contracts';
import { getDistanceM } from '@fernmile/geometry';
import FlatQueue from 'flatqueue';

import { getHeadNode, getNodePosition, getOriginalEdgeCount, toEdge } from '../graph';
import type { RoutingNetwork } from '../search';
import { createEdgeFilter } from './candidates';
import { BEAM_WIDTH, createTransitionCosts, MIN_COST_PER_M, type RoutePrior } from './matchCosts';
import type { Step } from './step';
import type { TrellisColumn } from './trellis';

/** Lowers the cost of each of `states` to that of its cheapest route from `previousStates`. */
export type TransitionSearch = (
  previousStates: Step[],
  states: Step[],
  column: TrellisColumn,
) => void;

/** Bounds the work for one line. While it is used up, the line keeps its own shape. */
const EXPANSION_LIMITS = { initialCount: 500_000, countPerObservation: 60 };

/**
 * The cost of a transition is linear in the length of its route. One bounded A* search from
 * all previous states at once is therefore a whole step of the Viterbi algorithm.
 */
export function createTransitionSearch(
  network: RoutingNetwork,
  activity: Activity,
  prior: RoutePrior,
  noiseM: number,
): TransitionSearch {
  const { graph } = network;
  const { nodeOutgoingOffsets, outgoingEdges, edgeLengthsM } = graph;
  const isMatchable = createEdgeFilter(network, activity);
  const originalEdgeCount = getOriginalEdgeCount(graph);
  const { getTravelCost, getSteeringCost } = createTransitionCosts(graph, activity, prior, noiseM);
  const queue = new FlatQueue<Step>();
  let remainingExpansionCount = EXPANSION_LIMITS.initialCount;

  function relaxState(from: Step, state: Step, maxRouteM: number): void {
    const distanceM = state.offsetM - from.offsetM;
    const cost = from.cost + getTravelCost(from.directedEdge, distanceM) + state.emissionCost;
    if (cost >= state.cost || from.routeM + distanceM > maxRouteM) return;
    state.cost = cost;
    state.previous = from;
  }

  function enqueueNextEdges(
    from: Step,
    { observation, radiusM }: TrellisColumn,
    maxCost: number,
  ): void {
    const { pointIndex, position, maxRouteM } = observation;
    const node = getHeadNode(graph, from.directedEdge);
    const remainingM = edgeLengthsM[toEdge(from.directedEdge)] - from.offsetM;
    const routeM = from.routeM + remainingM;
    const costAtNode = from.cost + getTravelCost(from.directedEdge, remainingM);
    if (routeM > maxRouteM || costAtNode >= maxCost) return;
    const minDistanceM = Math.max(
      0,
      getDistanceM(getNodePosition(graph, node), position) - radiusM,
    );
    if (routeM + minDistanceM > maxRouteM) return;

    for (let index = nodeOutgoingOffsets[node]; index < nodeOutgoingOffsets[node + 1]; index++) {
      const directedEdge = outgoingEdges[index];
      const edge = toEdge(directedEdge);
      if (edge === toEdge(from.directedEdge) || edge >= originalEdgeCount || !isMatchable(edge))
        continue;
      const cost = costAtNode + getSteeringCost(from.directedEdge, directedEdge);
      const step = {
        directedEdge,
        offsetM: 0,
        pointIndex,
        cost,
        emissionCost: 0,
        routeM,
        previous: from,
      };
      queue.push(step, cost + MIN_COST_PER_M * minDistanceM);
    }
  }

  return (previousStates, states, column) => {
    const { pointIndex, maxRouteM } = column.observation;
    remainingExpansionCount += EXPANSION_LIMITS.countPerObservation;
    if (states.length === 0 || remainingExpansionCount < 0) return;
    const stateByEdge = new Map<number, Step>();
    for (const state of states) stateByEdge.set(state.directedEdge, state);
    const enteredEdges = new Set<number>();

    queue.clear();
    for (const state of previousStates) queue.push(state, state.cost);
    let maxPriority = Infinity;
    while ((queue.peekValue() ?? Infinity) < maxPriority) {
      const step = queue.pop() as Step;
      const isEdgeStart = step.pointIndex === pointIndex;
      if (isEdgeStart && enteredEdges.has(step.directedEdge)) continue;
      if (isEdgeStart) enteredEdges.add(step.directedEdge);
      const state = stateByEdge.get(step.directedEdge);
      if (state) {
        relaxState(step, state, maxRouteM);
        maxPriority = Math.min(maxPriority, state.cost + BEAM_WIDTH);
      }
      enqueueNextEdges(step, column, maxPriority);
      remainingExpansionCount--;
    }
  };
}
