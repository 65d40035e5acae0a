import type { Activity } from '@fernmile/contracts';

import { type RoadGraph, toDirectedEdge } from '../graph';
import type { RoutingNetwork } from '../search';
import type { EdgeProjection } from '../search/edgeIndex';
import { createCandidateFinder } from './candidates';
import {
  getEmissionCost,
  NETWORK_SWITCH_COST,
  OFF_NETWORK_COST_PER_M,
  U_TURN_COST,
} from './matchCosts';
import type { Observation } from './observations';
import { findCheapestStep, OFF_NETWORK, type Step } from './step';
import { createTransitionSearch } from './transitions';

/** The base allows for a way that was redrawn after the line was planned on it. */
const CANDIDATE_RADIUS = { baseM: 15, deviations: 4 };
/** A state that costs this much more than the best one is dropped. A U-turn must survive it. */
const BEAM_WIDTH = 1.5 * U_TURN_COST;

const FIRST_STEP: Step = {
  directedEdge: OFF_NETWORK,
  offsetM: 0,
  pointIndex: 0,
  cost: 0,
  routeM: 0,
  previous: null,
};

/** The step that reaches `observation` along the user's own line. */
function followOwnLine(ownLine: Step, states: Step[], { pointIndex, spacingM }: Observation): Step {
  const cheapest = findCheapestStep([ownLine, ...states]);
  const leavesNetwork = cheapest.cost + NETWORK_SWITCH_COST < ownLine.cost;
  return {
    directedEdge: OFF_NETWORK,
    offsetM: 0,
    pointIndex,
    cost:
      Math.min(cheapest.cost + NETWORK_SWITCH_COST, ownLine.cost) +
      spacingM * OFF_NETWORK_COST_PER_M,
    routeM: 0,
    previous: leavesNetwork ? cheapest : ownLine.previous,
  };
}

/** Two states per candidate, one for each direction, at first reached from the user's own line. */
function createStates(graph: RoadGraph, candidates: EdgeProjection[], ownLine: Step): Step[] {
  const { pointIndex } = ownLine;
  const cost = ownLine.cost + (pointIndex > 0 ? NETWORK_SWITCH_COST : 0);
  const states: Step[] = [];
  for (const candidate of candidates) {
    for (const isReversed of [false, true]) {
      const directedEdge = toDirectedEdge(candidate.edge, isReversed);
      const offsetM = isReversed
        ? graph.edgeLengthsM[candidate.edge] - candidate.offsetM
        : candidate.offsetM;
      states.push({ directedEdge, offsetM, pointIndex, cost, routeM: 0, previous: ownLine });
    }
  }
  return states;
}

function addEmission(state: Step, emissionCost: number): void {
  state.cost += emissionCost;
  // A point that lies behind the previous one is noise: only a U-turn moves a state backward.
  if (state.previous?.directedEdge === state.directedEdge) {
    state.offsetM = Math.max(state.offsetM, state.previous.offsetM);
  }
}

function relaxUTurn(from: Step, to: Step, edgeLengthM: number): void {
  if (from.cost + U_TURN_COST >= to.cost) return;
  to.cost = from.cost + U_TURN_COST;
  to.offsetM = edgeLengthM - from.offsetM;
  to.previous = from;
}

function finishStates(
  graph: RoadGraph,
  states: Step[],
  candidates: EdgeProjection[],
  noiseM: number,
): void {
  candidates.forEach(({ edge, distanceM }, index) => {
    const forward = states[2 * index];
    const backward = states[2 * index + 1];
    const emissionCost = getEmissionCost(distanceM, noiseM);
    addEmission(forward, emissionCost);
    addEmission(backward, emissionCost);
    relaxUTurn(forward, backward, graph.edgeLengthsM[edge]);
    relaxUTurn(backward, forward, graph.edgeLengthsM[edge]);
  });
}

function pruneStates(states: Step[]): Step[] {
  if (states.length === 0) return states;
  const maxCost = findCheapestStep(states).cost + BEAM_WIDTH;
  return states.filter(({ cost }) => cost <= maxCost);
}

/** The Viterbi algorithm, with beam pruning. It yields the last step of the most likely match. */
export function createViterbiDecoder(
  network: RoutingNetwork,
  activity: Activity,
  noiseM: number,
): (observations: readonly Observation[]) => Step {
  const radiusM = CANDIDATE_RADIUS.baseM + CANDIDATE_RADIUS.deviations * noiseM;
  const findCandidates = createCandidateFinder(network, activity);
  const searchTransitions = createTransitionSearch(network, activity, noiseM, radiusM);

  return (observations) => {
    let ownLine = FIRST_STEP;
    let previousStates: Step[] = [];
    for (const observation of observations) {
      ownLine = followOwnLine(ownLine, previousStates, observation);
      const candidates = findCandidates(observation.position, radiusM);
      const states = createStates(network.graph, candidates, ownLine);
      searchTransitions(previousStates, states, observation);
      finishStates(network.graph, states, candidates, noiseM);
      ownLine.cost += getEmissionCost(radiusM, noiseM);
      previousStates = pruneStates(states);
    }
    return findCheapestStep([ownLine, ...previousStates]);
  };
}
