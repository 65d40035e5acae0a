import type { Activity } from '@fernmile/contracts';

import { type RoadGraph, toDirectedEdge } from '../graph';
import type { RoutingNetwork } from '../search';
import type { EdgeProjection } from '../search/edgeIndex';
import { createCandidateFinder } from './candidates';
import type { Observation } from './observations';
import { findCheapestStep, OFF_NETWORK, type Step } from './step';
import { createTransitionSearch } from './transitions';
import { P } from './tuning';

const FIRST_STEP: Step = {
  directedEdge: OFF_NETWORK,
  offsetM: 0,
  pointIndex: 0,
  cost: 0,
  routeM: 0,
  previous: null,
};

/** Student's t-distribution: unlike a normal one, it lets a few far points not decide the match. */
function getEmissionCost(distanceM: number, noiseM: number): number {
  return ((P.beta * (P.nu + 1)) / 2) * Math.log1p((distanceM / noiseM) ** 2 / P.nu);
}

/** The step that reaches `observation` along the user's own line. */
function followOwnLine(ownLine: Step, states: Step[], { pointIndex, spacingM }: Observation): Step {
  const cheapest = findCheapestStep([ownLine, ...states]);
  const leavesNetwork = cheapest.cost + P.switchCost < ownLine.cost;
  return {
    directedEdge: OFF_NETWORK,
    offsetM: 0,
    pointIndex,
    cost: Math.min(cheapest.cost + P.switchCost, ownLine.cost) + spacingM * P.offFactor,
    routeM: 0,
    previous: leavesNetwork ? cheapest : ownLine.previous,
  };
}

/** Two states per candidate, one for each direction, at first reached from the user's own line. */
function createStates(graph: RoadGraph, candidates: EdgeProjection[], ownLine: Step): Step[] {
  const { pointIndex } = ownLine;
  const cost = ownLine.cost + (pointIndex > 0 ? P.switchCost : 0);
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

function relaxUTurn(from: Step, to: Step): void {
  if (from.cost + P.uturn >= to.cost) return;
  to.cost = from.cost + P.uturn;
  to.previous = from;
}

function addEmissionCosts(states: Step[], candidates: EdgeProjection[], noiseM: number): void {
  candidates.forEach(({ distanceM }, index) => {
    const forward = states[2 * index];
    const backward = states[2 * index + 1];
    const emissionCost = getEmissionCost(distanceM, noiseM);
    forward.cost += emissionCost;
    backward.cost += emissionCost;
    relaxUTurn(forward, backward);
    relaxUTurn(backward, forward);
  });
}

/** The Viterbi algorithm, with beam pruning. It yields the last step of the most likely match. */
export function createViterbiDecoder(
  network: RoutingNetwork,
  activity: Activity,
  noiseM: number,
): (observations: readonly Observation[]) => Step {
  const radiusM = P.radiusBase + P.radiusK * noiseM;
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
      addEmissionCosts(states, candidates, noiseM);
      ownLine.cost += getEmissionCost(radiusM, noiseM);

      const maxCost = findCheapestStep([ownLine, ...states]).cost + P.beam;
      previousStates = states.filter(({ cost }) => cost <= maxCost);
    }
    return findCheapestStep([ownLine, ...previousStates]);
  };
}
