import type { RoundTripRequest, RouteDraft } from '@fernmile/contracts';
import { toLatLon, toPosition } from '@fernmile/geometry';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import { PlanningError } from '../planning/PlanningError';
import { buildPlannedDraft } from '../planning/planRoute';
import type { Router } from '../search';
import { getOverlapShare } from './loopMeasures';
import { getLengthError, getLoopPenalty } from './loopPenalty';
import { createLoopPlanner, type Loop } from './loopPlanner';
import { type LoopSearch, type MoveBudget, refineLoop, sketchInitialLoops } from './loopSearch';

/** One for each suggestion. Counting moves instead of time makes a seed repeatable. */
const MOVE_BUDGETS: MoveBudget[] = [
  { min: 20, max: 70 },
  { min: 10, max: 30 },
  { min: 10, max: 30 },
];

/** A loop beyond any of these limits is not what the user asked for. */
const MAX_LENGTH_ERROR = 0.3;
const MAX_REPEATED_SHARE = 0.4;
const MAX_OVERLAP_SHARE = 0.6;

function sortByPenalty(loops: Loop[], targetM: number, selectedLoops: readonly Loop[]): Loop[] {
  return loops
    .map((loop) => ({ loop, penalty: getLoopPenalty(loop, targetM, selectedLoops) }))
    .sort((first, second) => first.penalty - second.penalty)
    .map(({ loop }) => loop);
}

function isAcceptable(loop: Loop, targetM: number, selectedLoops: readonly Loop[]): boolean {
  return (
    getLengthError(loop, targetM) <= MAX_LENGTH_ERROR &&
    loop.repeatedShare <= MAX_REPEATED_SHARE &&
    getOverlapShare(loop, selectedLoops) <= MAX_OVERLAP_SHARE
  );
}

function selectLoops(search: LoopSearch): Loop[] {
  const { targetM } = search;
  const selectedLoops: Loop[] = [];
  let candidates = sketchInitialLoops(search);
  for (const budget of MOVE_BUDGETS) {
    candidates = sortByPenalty(candidates, targetM, selectedLoops);
    const candidate = candidates.shift();
    const loop = candidate && refineLoop(search, candidate, selectedLoops, budget);
    if (loop && isAcceptable(loop, targetM, selectedLoops)) selectedLoops.push(loop);
  }
  return sortByPenalty(selectedLoops, targetM, []);
}

/**
 * Up to three different loops, best first. `router` must have the scenic preference, so that
 * planning a draft's waypoints again gives the same line. Throws a `PlanningError` if there is none.
 */
export function suggestRoundTrips(
  router: Router,
  { start, distanceM, seed = 0 }: Omit<RoundTripRequest, 'activity'>,
): RouteDraft[] {
  const generator = mersenne(seed);
  const loops = selectLoops({
    planner: createLoopPlanner(router, toPosition(start), distanceM),
    start: toPosition(start),
    targetM: distanceM,
    getRandom: () => uniformFloat64(generator),
  });
  if (loops.length === 0) {
    throw new PlanningError(
      'no_round_trip',
      `No loop of about ${distanceM} m for activity "${router.activity}" passes through start`,
    );
  }
  return loops.map(({ viaPositions, legs }) => {
    const waypoints = [start, ...viaPositions.map(toLatLon), start];
    return buildPlannedDraft(router.network.graph, router.activity, waypoints, legs);
  });
}
