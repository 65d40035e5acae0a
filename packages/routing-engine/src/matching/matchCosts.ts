import type { Activity, Preference } from '@fernmile/contracts';
import { clampNumber } from '@fernmile/geometry';

import { getEdgeTurnAngleDeg, type RoadGraph, toEdge } from '../graph';
import { COST_PER_M, createCostModel } from '../profiles';

// The cost of a match is its negative log-likelihood, scaled so that a meter of route costs about 1.

/** An assumption about how the line's author chose between ways. */
export interface RoutePrior {
  preference: Preference;
  /** Applied to the preference's cost per meter: 0 ignores that cost, and 1 takes it in full. */
  costExponent: number;
  /** Share of the preference's turn costs that applies. */
  turnCostShare: number;
  steeringCostPerDeg: number;
}

/** Weak, so that it only decides between ways that fit equally well. */
export const DIRECT_PRIOR: RoutePrior = {
  preference: 'shortest',
  costExponent: 0.25,
  turnCostShare: 0,
  steeringCostPerDeg: 0.17,
};
/** For a line without noise. Its turns cost more, so that a detour cannot undercut a U-turn. */
export const EXACT_PRIOR: RoutePrior = { ...DIRECT_PRIOR, steeringCostPerDeg: 0.27 };
/** Strong: someone who avoids traffic takes the path beside a road, also where it adds turns. */
export const SCENIC_PRIOR: RoutePrior = {
  preference: 'scenic',
  costExponent: 1,
  turnCostShare: 1,
  steeringCostPerDeg: 0.04,
};

/** With less noise, the points alone distinguish a road from the path beside it. */
export const MIN_AMBIGUOUS_NOISE_M = 1.5;
export const MIN_COST_PER_M = 0.5;
export const U_TURN_COST = 80;
/** A state that costs this much more than the best one is dropped. A U-turn must survive it. */
export const BEAM_WIDTH = 1.75 * U_TURN_COST;
/** Keeps a few points beside a redrawn way from forcing a detour on an otherwise exact line. */
export const MAX_EMISSION_COST = 70;
/** Paid on leaving the network for the user's own line, and again on returning. */
export const NETWORK_SWITCH_COST = 150;
/** Above the largest plausible detour, so that the own line wins only where no route fits. */
export const OFF_NETWORK_COST_PER_M = 3;

const CLOSED_EDGE_COST_PER_M = 2.4;
/** Also the cost of a forbidden turn. */
const MAX_TURN_COST = 60;
/** The distance to the nearest way underestimates the noise, so noisy points weigh less. */
const COST_PER_LOG_LIKELIHOOD = { exact: 7, noisy: 5 };
const DEGREES_OF_FREEDOM = 16;
/** A step backward is measured from the farthest of several noisy points, so it varies more. */
const BACKWARD_NOISE_FACTOR = 1.5;
const MAX_BACKWARD_DEVIATIONS = 10;

/** Student's t-distribution: unlike a normal one, it keeps a few far points from deciding. */
export function getEmissionCost(distanceM: number, noiseM: number): number {
  const logTerm = Math.log1p((distanceM / noiseM) ** 2 / DEGREES_OF_FREEDOM);
  const weight = COST_PER_LOG_LIKELIHOOD[noiseM < MIN_AMBIGUOUS_NOISE_M ? 'exact' : 'noisy'];
  return (weight * (DEGREES_OF_FREEDOM + 1) * logTerm) / 2;
}

interface TransitionCosts {
  getSteeringCost: (fromEdge: number, nextEdge: number) => number;
  /** `distanceM` is negative for a step backward. */
  getTravelCost: (directedEdge: number, distanceM: number) => number;
}

export function createTransitionCosts(
  graph: RoadGraph,
  activity: Activity,
  { preference, costExponent, turnCostShare, steeringCostPerDeg }: RoutePrior,
  noiseM: number,
): TransitionCosts {
  const { getEdgeCost, getTurnCost } = createCostModel(graph, activity, preference);
  const costsPerMByEdge = new Map<number, number>();

  function getCostPerM(directedEdge: number): number {
    let costPerM = costsPerMByEdge.get(directedEdge);
    if (costPerM === undefined) {
      const lengthM = graph.edgeLengthsM[toEdge(directedEdge)];
      const costFactor = getEdgeCost(directedEdge) / (COST_PER_M * lengthM);
      costPerM = clampNumber(costFactor ** costExponent, MIN_COST_PER_M, CLOSED_EDGE_COST_PER_M);
      costsPerMByEdge.set(directedEdge, costPerM);
    }
    return costPerM;
  }

  return {
    getSteeringCost(fromEdge, nextEdge) {
      const angleCost =
        steeringCostPerDeg * Math.abs(getEdgeTurnAngleDeg(graph, fromEdge, nextEdge));
      if (turnCostShare === 0) return angleCost;
      const turnCost = Math.min(getTurnCost(fromEdge, nextEdge) / COST_PER_M, MAX_TURN_COST);
      return angleCost + turnCostShare * turnCost;
    },
    getTravelCost(directedEdge, distanceM) {
      if (distanceM < -MAX_BACKWARD_DEVIATIONS * noiseM) return Infinity;
      if (distanceM <= 0) return getEmissionCost(distanceM, BACKWARD_NOISE_FACTOR * noiseM);
      return distanceM * getCostPerM(directedEdge);
    },
  };
}
