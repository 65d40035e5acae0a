import type { Activity } from '@fernmile/contracts';

import { type RoadGraph, toDirectedEdge, toEdge } from '../graph';
import type { RoutingNetwork } from '../search';
import type { EdgeProjection } from '../search/edgeIndex';
import { createCandidateFinder } from './candidates';
import {
  getEmissionCost,
  MAX_EMISSION_COST,
  NETWORK_SWITCH_COST,
  OFF_NETWORK_COST_PER_M,
  U_TURN_COST,
} from './matchCosts';
import type { Observation } from './observations';
import { canReverseAt } from './reversals';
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

function addEmissionCosts(
  states: Step[],
  candidates: EdgeProjection[],
  noiseM: number,
  maxCost: number,
): void {
  states.forEach((state, index) => {
    const { distanceM } = candidates[Math.floor(index / 2)];
    state.cost += Math.min(getEmissionCost(distanceM, noiseM), maxCost);
    // A point that lies behind the previous one is noise: only a U-turn moves a state backward.
    if (state.previous?.directedEdge === state.directedEdge) {
      state.offsetM = Math.max(state.offsetM, state.previous.offsetM);
    }
  });
}

function relaxUTurn(from: Step, to: Step, edgeLengthM: number): void {
  if (from.cost + U_TURN_COST >= to.cost) return;
  to.cost = from.cost + U_TURN_COST;
  to.offsetM = edgeLengthM - from.offsetM;
  to.previous = from;
}

function relaxUTurns(graph: RoadGraph, states: Step[]): void {
  for (let index = 0; index < states.length; index += 2) {
    const edgeLengthM = graph.edgeLengthsM[toEdge(states[index].directedEdge)];
    relaxUTurn(states[index], states[index + 1], edgeLengthM);
    relaxUTurn(states[index + 1], states[index], edgeLengthM);
  }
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
    for (const [index, observation] of observations.entries()) {
      ownLine = followOwnLine(ownLine, previousStates, observation);
      const candidates = findCandidates(observation.position, radiusM);
      const states = createStates(network.graph, candidates, ownLine);
      searchTransitions(previousStates, states, observation);
      const canReverse = states.length > 0 && canReverseAt(observations, index, noiseM);
      // The turning point can be the only evidence of a short spur, so it counts in full.
      const maxEmissionCost = canReverse ? Infinity : MAX_EMISSION_COST;
      addEmissionCosts(states, candidates, noiseM, maxEmissionCost);
      if (canReverse) relaxUTurns(network.graph, states);
      ownLine.cost += Math.min(getEmissionCost(radiusM, noiseM), maxEmissionCost);
      previousStates = pruneStates(states);
    }
    return findCheapestStep([ownLine, ...previousStates]);
  };
}
