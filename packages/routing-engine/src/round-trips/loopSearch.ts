import {
  clampNumber,
  getBearingDeg,
  getDestination,
  interpolatePosition,
  type Position,
} from '@fernmile/geometry';

import { getLengthError, getLoopPenalty, isWithinTolerance } from './loopPenalty';
import type { Loop, LoopPlanner } from './loopPlanner';

export interface LoopSearch {
  planner: LoopPlanner;
  start: Position;
  targetM: number;
  /** Seeded; uniform from 0 to 1. */
  getRandom: () => number;
}

/** The search stops after `min` moves if the loop is within tolerance, and after `max` in any case. */
export interface MoveLimits {
  min: number;
  max: number;
}

const INITIAL_BEARING_COUNT = 10;
const VIA_COUNT = 3;
const MAX_VIA_COUNT = 6;
/** Typical ratio of a scenic loop's length to the distance of its farthest point from the start. */
const LENGTH_PER_DIAMETER = 3.4;
const MIN_ASPECT_RATIO = 0.45;
const MAX_RESCALE_COUNT = 2;
const ACCEPTABLE_INITIAL_ERROR = 0.1;
/** The largest random move of a waypoint, as a share of the loop's length. */
const MAX_MOVE_SHARE = 0.1;
const INSERTION_PROBABILITY = 0.3;

/** Evenly spaced positions on an ellipse that has one end of its long axis at `start`. */
function listEllipsePositions(
  start: Position,
  bearingDeg: number,
  diameterM: number,
  aspectRatio: number,
): Position[] {
  return Array.from({ length: VIA_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * (index + 1)) / (VIA_COUNT + 1);
    const axisPosition = getDestination(start, bearingDeg, (diameterM * (1 - Math.cos(angle))) / 2);
    const sideOffsetM = (aspectRatio * diameterM * Math.sin(angle)) / 2;
    return getDestination(axisPosition, bearingDeg - 90, sideOffsetM);
  });
}

/** Loops toward one bearing, each rescaled by the length error of the one before. */
function sketchLoopsToward(search: LoopSearch, bearingDeg: number): Loop[] {
  const { planner, start, targetM, getRandom } = search;
  const aspectRatio = MIN_ASPECT_RATIO + (1 - MIN_ASPECT_RATIO) * getRandom();
  const loops: Loop[] = [];
  let diameterM = targetM / LENGTH_PER_DIAMETER;
  while (loops.length <= MAX_RESCALE_COUNT) {
    const loop = planner.sketchLoop(
      listEllipsePositions(start, bearingDeg, diameterM, aspectRatio),
    );
    if (!loop) break;
    loops.push(loop);
    if (getLengthError(loop, targetM) <= ACCEPTABLE_INITIAL_ERROR) break;
    diameterM *= clampNumber(targetM / loop.distanceM, 0.5, 1.5);
  }
  return loops;
}

/** Rough loops in every direction from the start, without duplicates. */
export function sketchInitialLoops(search: LoopSearch): Loop[] {
  const offset = search.getRandom();
  const loops = Array.from({ length: INITIAL_BEARING_COUNT }, (_, index) =>
    sketchLoopsToward(search, (360 * (index + offset)) / INITIAL_BEARING_COUNT),
  ).flat();
  return [...new Map(loops.map((loop) => [loop.viaPositions.join(), loop])).values()];
}

/** Moves or inserts one waypoint: at random, and outward or inward to correct the length. */
function perturbWaypoints({ start, targetM, getRandom }: LoopSearch, loop: Loop): Position[] {
  const ring = [start, ...loop.viaPositions];
  const isInsertion =
    ring.length === 1 || (ring.length <= MAX_VIA_COUNT && getRandom() < INSERTION_PROBABILITY);
  const index = 1 + Math.floor(getRandom() * (isInsertion ? ring.length : ring.length - 1));
  if (isInsertion) {
    ring.splice(index, 0, interpolatePosition(ring[index - 1], ring[index % ring.length], 0.5));
  }
  const oppositePosition = ring[(index + (ring.length >> 1)) % ring.length];
  const outwardDeg = getBearingDeg(oppositePosition, ring[index]);
  const corrected = getDestination(ring[index], outwardDeg, (targetM - loop.distanceM) / 2);
  ring[index] = getDestination(
    corrected,
    360 * getRandom(),
    MAX_MOVE_SHARE * targetM * getRandom(),
  );
  return ring.slice(1);
}

/** Hill climbing from `initialLoop`. The result is a planned loop, never a sketch. */
export function refineLoop(
  search: LoopSearch,
  initialLoop: Loop,
  selectedLoops: readonly Loop[],
  moveLimits: MoveLimits,
): Loop | null {
  const { planner, targetM } = search;
  let bestLoop = planner.planLoop(initialLoop.viaPositions);
  for (let moveCount = 0; bestLoop && moveCount < moveLimits.max; moveCount++) {
    if (moveCount >= moveLimits.min && isWithinTolerance(bestLoop, targetM)) break;
    const bestPenalty = getLoopPenalty(bestLoop, targetM, selectedLoops);
    const sketch = planner.sketchLoop(perturbWaypoints(search, bestLoop));
    if (!sketch) continue;
    let loop: Loop | null = null;
    if (getLoopPenalty(sketch, targetM, selectedLoops) < bestPenalty) {
      loop = planner.planLoop(sketch.viaPositions);
    } else if (!isWithinTolerance(bestLoop, targetM)) {
      // Where the only cycle is too short, a spur is the one way to add length.
      loop = planner.planLoop(sketch.untrimmedPositions);
    }
    if (loop && getLoopPenalty(loop, targetM, selectedLoops) < bestPenalty) bestLoop = loop;
  }
  return bestLoop;
}
