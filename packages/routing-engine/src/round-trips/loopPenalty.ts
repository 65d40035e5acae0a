import { getOverlapShare, type LoopMeasures } from './loopMeasures';

/** A share that costs `weight` per unit, and `excessWeight` more per unit above `tolerance`. */
interface ShareCriterion {
  weight: number;
  tolerance: number;
  excessWeight: number;
}

const LENGTH_ERROR: ShareCriterion = { weight: 2, tolerance: 0.04, excessWeight: 20 };
const REPETITION: ShareCriterion = { weight: 4, tolerance: 0.08, excessWeight: 12 };
const OVERLAP: ShareCriterion = { weight: 0.7, tolerance: 0.4, excessWeight: 5 };
const SCENIC_WEIGHT = 1.5;
/** A loop that is less compact than this looks like two parallel lines on the map. */
const SUFFICIENT_COMPACTNESS = 0.35;
const COMPACTNESS_WEIGHT = 1.5;

function getSharePenalty(share: number, criterion: ShareCriterion): number {
  return (
    share * criterion.weight + Math.max(0, share - criterion.tolerance) * criterion.excessWeight
  );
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

/** The objective of the loop search; lower is better. `selectedLoops` are already suggested. */
export function getLoopPenalty(
  loop: LoopMeasures,
  targetM: number,
  selectedLoops: readonly LoopMeasures[],
): number {
  return (
    getSharePenalty(getLengthError(loop, targetM), LENGTH_ERROR) +
    getSharePenalty(loop.repeatedShare, REPETITION) +
    getSharePenalty(getOverlapShare(loop, selectedLoops), OVERLAP) +
    SCENIC_WEIGHT * Math.log(loop.relativeCost) +
    COMPACTNESS_WEIGHT * Math.max(0, SUFFICIENT_COMPACTNESS - loop.compactness)
  );
}
