import type { Activity } from '@fernmile/contracts';
import type { Position } from '@fernmile/geometry';

import type { RoutingNetwork } from '../search';
import { createCandidateFinder } from './candidates';
import { estimateLineModel } from './lineModel';
import { DIRECT_PRIOR, EXACT_PRIOR, MIN_AMBIGUOUS_NOISE_M, SCENIC_PRIOR } from './matchCosts';
import { selectObservations } from './observations';
import { type Step, sumEmissionCosts } from './step';
import { createTransitionSearch } from './transitions';
import { buildTrellis } from './trellis';
import { decodeTrellis } from './viterbi';

/** A weak prior also fits the noise, so the scenic match may lie this much farther from the points. */
const MAX_SCENIC_EMISSION_RATIO = 1.002;

/**
 * Returns a function that gives the last step of the best match for a part of `wholeLine`. A noisy
 * part is decoded under both priors, and the scenic match wins if it fits the points about as well.
 */
export function createLineDecoder(
  network: RoutingNetwork,
  activity: Activity,
  wholeLine: readonly Position[],
): (points: readonly Position[]) => Step {
  const findCandidates = createCandidateFinder(network, activity);
  const lineModel = estimateLineModel(wholeLine, findCandidates);
  const { noiseM } = lineModel;
  const isExact = noiseM < MIN_AMBIGUOUS_NOISE_M;
  const directPrior = isExact ? EXACT_PRIOR : DIRECT_PRIOR;
  const directSearch = createTransitionSearch(network, activity, directPrior, noiseM);
  const scenicSearch = createTransitionSearch(network, activity, SCENIC_PRIOR, noiseM);

  return (points) => {
    const trellis = buildTrellis(selectObservations(points, lineModel), findCandidates, noiseM);
    const directMatch = decodeTrellis(network.graph, trellis, directSearch);
    if (isExact) return directMatch;
    const scenicMatch = decodeTrellis(network.graph, trellis, scenicSearch);
    const maxEmissionCost = MAX_SCENIC_EMISSION_RATIO * sumEmissionCosts(directMatch);
    return sumEmissionCosts(scenicMatch) <= maxEmissionCost ? scenicMatch : directMatch;
  };
}
