import type { RoundTripRequest, RouteDraft } from '@fernmile/contracts';
import { toLatLon, toPosition } from '@fernmile/geometry';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import { PlanningError } from '../planning/PlanningError';
import { buildPlannedDraft } from '../planning/planRoute';
import type { Router } from '../search';
import { getLoopPenalty, isAcceptable, isWithinTolerance } from './loopPenalty';
import { createLoopPlanner, type Loop } from './loopPlanner';
import { type LoopSearch, type MoveLimits, refineLoop, sketchInitialLoops } from './loopSearch';

const SUGGESTION_COUNT = 3;
/** Counting moves instead of time makes the answer to a seed repeatable. */
const FIRST_LOOP_MOVE_LIMITS: MoveLimits = { min: 20, max: 40 };
const LATER_LOOP_MOVE_LIMITS: MoveLimits = { min: 10, max: 30 };
/** In a sparse network, hill climbing often ends in a local optimum, so the first loop restarts. */
const MAX_RESTART_COUNT = 4;

function sortByPenalty(loops: Loop[], targetM: number, selectedLoops: readonly Loop[]): Loop[] {
  return loops
    .map((loop) => ({ loop, penalty: getLoopPenalty(loop, targetM, selectedLoops) }))
    .sort((first, second) => first.penalty - second.penalty)
    .map(({ loop }) => loop);
}

/** Each attempt at the first loop, in the order in which they are worth making. */
function* generateFirstLoops(search: LoopSearch, candidates: Loop[]): Generator<Loop | null> {
  for (const candidate of candidates.slice(0, 1 + MAX_RESTART_COUNT)) {
    yield refineLoop(search, candidate, [], FIRST_LOOP_MOVE_LIMITS);
  }
  const cycle = search.planner.planBestCycle();
  if (cycle) yield refineLoop(search, cycle, [], { ...FIRST_LOOP_MOVE_LIMITS, min: 0 });
}

/** The first attempt that is within tolerance, or else the best one. */
function findFirstLoop(search: LoopSearch, candidates: Loop[]): Loop | undefined {
  const loops: Loop[] = [];
  for (const loop of generateFirstLoops(search, candidates)) {
    if (!loop) continue;
    if (isWithinTolerance(loop, search.targetM)) return loop;
    loops.push(loop);
  }
  return sortByPenalty(loops, search.targetM, []).at(0);
}

function selectLoops(search: LoopSearch): Loop[] {
  const { targetM } = search;
  const selectedLoops: Loop[] = [];
  let candidates = sketchInitialLoops(search);
  for (let index = 0; index < SUGGESTION_COUNT && candidates.length > 0; index++) {
    candidates = sortByPenalty(candidates, targetM, selectedLoops);
    const loop =
      index === 0
        ? findFirstLoop(search, candidates)
        : refineLoop(search, candidates[0], selectedLoops, LATER_LOOP_MOVE_LIMITS);
    if (loop && isAcceptable(loop, targetM, selectedLoops)) selectedLoops.push(loop);
    candidates.shift();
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
