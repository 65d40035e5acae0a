import type { CandidateFinder } from './candidates';
import { getEmissionCost, MAX_EMISSION_COST } from './matchCosts';
import type { Observation } from './observations';
import { canReverseAt } from './reversals';

/** The point of an edge that is nearest to an observation. */
interface Candidate {
  edge: number;
  offsetM: number;
  emissionCost: number;
}

/** What the Viterbi algorithm needs of one observation, whatever the prior. */
export interface TrellisColumn {
  observation: Observation;
  candidates: Candidate[];
  /** Every candidate lies within this distance of the observation. */
  radiusM: number;
  ownLineEmissionCost: number;
  canReverse: boolean;
}

/** The base allows for a way that was redrawn after the line was planned on it. */
const CANDIDATE_RADIUS = { baseM: 15, deviations: 4 };

export function buildTrellis(
  observations: readonly Observation[],
  findCandidates: CandidateFinder,
  noiseM: number,
): TrellisColumn[] {
  const radiusM = CANDIDATE_RADIUS.baseM + CANDIDATE_RADIUS.deviations * noiseM;
  return observations.map((observation, index) => {
    const projections = findCandidates(observation.position, radiusM);
    const canReverse = projections.length > 0 && canReverseAt(observations, index, noiseM);
    // The turning point can be the only evidence of a short spur, so it counts in full.
    const maxCost = canReverse ? Infinity : MAX_EMISSION_COST;
    const candidates = projections.map(({ edge, offsetM, distanceM }) => ({
      edge,
      offsetM,
      emissionCost: Math.min(getEmissionCost(distanceM, noiseM), maxCost),
    }));
    const ownLineEmissionCost = Math.min(getEmissionCost(radiusM, noiseM), maxCost);
    return { observation, candidates, radiusM, ownLineEmissionCost, canReverse };
  });
}
