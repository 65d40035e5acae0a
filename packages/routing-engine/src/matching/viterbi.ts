import { type RoadGraph, toDirectedEdge, toEdge } from '../graph';
import { BEAM_WIDTH, NETWORK_SWITCH_COST, OFF_NETWORK_COST_PER_M, U_TURN_COST } from './matchCosts';
import { findCheapestStep, OFF_NETWORK, type Step } from './step';
import type { TransitionSearch } from './transitions';
import type { TrellisColumn } from './trellis';

const FIRST_STEP: Step = {
  directedEdge: OFF_NETWORK,
  offsetM: 0,
  pointIndex: 0,
  cost: 0,
  emissionCost: 0,
  routeM: 0,
  previous: null,
};

/** The step that reaches the observation of `column` along the user's own line. */
function followOwnLine(
  ownLine: Step,
  states: Step[],
  { observation, ownLineEmissionCost }: TrellisColumn,
): Step {
  const cheapest = findCheapestStep([ownLine, ...states]);
  const switchedCost = cheapest.cost + NETWORK_SWITCH_COST;
  const travelCost = observation.spacingM * OFF_NETWORK_COST_PER_M;
  return {
    directedEdge: OFF_NETWORK,
    offsetM: 0,
    pointIndex: observation.pointIndex,
    cost: Math.min(switchedCost, ownLine.cost) + travelCost + ownLineEmissionCost,
    emissionCost: ownLineEmissionCost,
    routeM: 0,
    previous: switchedCost < ownLine.cost ? cheapest : ownLine,
  };
}

/** Two states per candidate, one for each direction, at first reached from the user's own line. */
function createStates(graph: RoadGraph, { candidates }: TrellisColumn, ownLine: Step): Step[] {
  const { pointIndex } = ownLine;
  const entryCost =
    ownLine.cost - ownLine.emissionCost + (pointIndex > 0 ? NETWORK_SWITCH_COST : 0);
  const states: Step[] = [];
  for (const { edge, offsetM, emissionCost } of candidates) {
    for (const isReversed of [false, true]) {
      states.push({
        directedEdge: toDirectedEdge(edge, isReversed),
        offsetM: isReversed ? graph.edgeLengthsM[edge] - offsetM : offsetM,
        pointIndex,
        cost: entryCost + emissionCost,
        emissionCost,
        routeM: 0,
        previous: ownLine,
      });
    }
  }
  return states;
}

/** A point that lies behind the previous one is noise: only a U-turn moves a state backward. */
function undoBackwardSteps(states: Step[]): void {
  for (const state of states) {
    if (state.previous?.directedEdge === state.directedEdge) {
      state.offsetM = Math.max(state.offsetM, state.previous.offsetM);
    }
  }
}

function relaxUTurn(from: Step, to: Step, edgeLengthM: number): void {
  if (from.cost + U_TURN_COST >= to.cost) return;
  to.cost = from.cost + U_TURN_COST;
  to.emissionCost = 0;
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

/** The Viterbi algorithm, with beam pruning. It returns the last step of the most likely match. */
export function decodeTrellis(
  graph: RoadGraph,
  trellis: readonly TrellisColumn[],
  searchTransitions: TransitionSearch,
): Step {
  let ownLine = FIRST_STEP;
  let previousStates: Step[] = [];
  for (const column of trellis) {
    ownLine = followOwnLine(ownLine, previousStates, column);
    const states = createStates(graph, column, ownLine);
    searchTransitions(previousStates, states, column);
    undoBackwardSteps(states);
    if (column.canReverse) relaxUTurns(graph, states);
    previousStates = pruneStates(states);
  }
  return findCheapestStep([ownLine, ...previousStates]);
}
