import type { Activity } from '@fernmile/contracts';
import { clampNumber } from '@fernmile/geometry';

import { getEdgeTurnAngleDeg, type RoadGraph, toEdge } from '../graph';
import { COST_PER_M, createCostModel } from '../profiles';

// The cost of a match is its negative log-likelihood, scaled so that a meter of route costs about 1.

export const MIN_COST_PER_M = 0.85;
export const U_TURN_COST = 80;
/** Keeps a few points beside a redrawn way from forcing a detour on an otherwise exact line. */
export const MAX_EMISSION_COST = 70;
/** Paid on leaving the network for the user's own line, and again on returning. */
export const NETWORK_SWITCH_COST = 150;
/** Above the largest plausible detour, so that the own line wins only where no route fits. */
export const OFF_NETWORK_COST_PER_M = 3;

const CLOSED_EDGE_COST_PER_M = 2.4;
const STEERING_COST_PER_DEG = 0.27;
const COST_PER_LOG_LIKELIHOOD = 7;
const DEGREES_OF_FREEDOM = 16;
/** Small, so that the activity's preference only decides between ways that fit equally well. */
const PREFERENCE_WEIGHT = 0.12;
/** A step backward is measured from the farthest of several noisy points, so it varies more. */
const BACKWARD_NOISE_FACTOR = 1.5;
const MAX_BACKWARD_DEVIATIONS = 10;

/** Student's t-distribution: unlike a normal one, it keeps a few far points from deciding. */
export function getEmissionCost(distanceM: number, noiseM: number): number {
  const logTerm = Math.log1p((distanceM / noiseM) ** 2 / DEGREES_OF_FREEDOM);
  return (COST_PER_LOG_LIKELIHOOD * (DEGREES_OF_FREEDOM + 1) * logTerm) / 2;
}

export function getSteeringCost(graph: RoadGraph, fromEdge: number, nextEdge: number): number {
  return STEERING_COST_PER_DEG * Math.abs(getEdgeTurnAngleDeg(graph, fromEdge, nextEdge));
}

/** The cost of moving along a directed edge. `distanceM` is negative for a step backward. */
export function createTravelCostFunction(
  graph: RoadGraph,
  activity: Activity,
  noiseM: number,
): (directedEdge: number, distanceM: number) => number {
  const { getEdgeCost } = createCostModel(graph, activity, 'scenic');
  return (directedEdge, distanceM) => {
    if (distanceM < -MAX_BACKWARD_DEVIATIONS * noiseM) return Infinity;
    if (distanceM <= 0) return getEmissionCost(distanceM, BACKWARD_NOISE_FACTOR * noiseM);
    const costFactor =
      getEdgeCost(directedEdge) / (COST_PER_M * graph.edgeLengthsM[toEdge(directedEdge)]);
    const costPerM = 1 + PREFERENCE_WEIGHT * Math.log(costFactor);
    return distanceM * clampNumber(costPerM, MIN_COST_PER_M, CLOSED_EDGE_COST_PER_M);
  };
}
