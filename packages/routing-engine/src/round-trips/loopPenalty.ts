import { getOverlapShare, type LoopMeasures } from './loopMeasures';

/** A share that costs `weight` per unit, and `excessWeight` more per unit above `tolerance`. */
interface ShareCriterion {
  weight: number;
  tolerance: number;
  excessWeight: number;
}

export const LENGTH_TOLERANCE = 0.045;
const LENGTH_ERROR: ShareCriterion = { weight: 2, tolerance: LENGTH_TOLERANCE, excessWeight: 40 };
const REPETITION: ShareCriterion = { weight: 4, tolerance: 0.09, excessWeight: 12 };
const OVERLAP: ShareCriterion = { weight: 0.7, tolerance: 0.4, excessWeight: 5 };
/** Keeps scenery from outweighing the requested length and a true loop. */
const OUT_OF_TOLERANCE_PENALTY = 1;
const SCENIC_WEIGHT = 1.5;
/** A loop that is less compact than this looks like two parallel lines on the map. */
const SUFFICIENT_COMPACTNESS = 0.35;
const COMPACTNESS_WEIGHT = 1.5;

/** A loop beyond any of these limits is not what the user asked for. */
const MAX_LENGTH_ERROR = 0.3;
export const MAX_REPEATED_SHARE = 0.4;
const MAX_OVERLAP_SHARE = 0.6;
/** Keeps the search from trading a true loop for an out-and-back of exactly the right length. */
const OUT_AND_BACK_PENALTY = 10;

function getSharePenalty(share: number, criterion: ShareCriterion): number {
  return (
    share * criterion.weight + Math.max(0, share - criterion.tolerance) * criterion.excessWeight
  );
}

export function getRepetitionPenalty(repeatedShare: number): number {
  return getSharePenalty(repeatedShare, REPETITION);
}

export function getLengthError(loop: LoopMeasures, targetM: number): number {
  return Math.abs(loop.distanceM - targetM) / targetM;
}

export function isWithinTolerance(loop: LoopMeasures, targetM: number): boolean {
  return (
    getLengthError(loop, targetM) <= LENGTH_ERROR.tolerance &&
    loop.repeatedShare <= REPETITION.tolerance
  );
}

export function isAcceptable(
  loop: LoopMeasures,
  targetM: number,
  selectedLoops: readonly LoopMeasures[],
): boolean {
  return (
    getLengthError(loop, targetM) <= MAX_LENGTH_ERROR &&
    loop.repeatedShare <= MAX_REPEATED_SHARE &&
    getOverlapShare(loop, selectedLoops) <= MAX_OVERLAP_SHARE
  );
}

/** The objective of the loop search; lower is better. `selectedLoops` are already suggested. */
export function getLoopPenalty(
  loop: LoopMeasures,
  targetM: number,
  selectedLoops: readonly LoopMeasures[],
): number {
  return (
    getSharePenalty(getLengthError(loop, targetM), LENGTH_ERROR) +
    getRepetitionPenalty(loop.repeatedShare) +
    (isWithinTolerance(loop, targetM) ? 0 : OUT_OF_TOLERANCE_PENALTY) +
    getSharePenalty(getOverlapShare(loop, selectedLoops), OVERLAP) +
    (loop.repeatedShare > MAX_REPEATED_SHARE ? OUT_AND_BACK_PENALTY : 0) +
    SCENIC_WEIGHT * Math.log(loop.relativeCost) +
    COMPACTNESS_WEIGHT * Math.max(0, SUFFICIENT_COMPACTNESS - loop.compactness)
  );
}
