import { getDistanceM, RADIANS_PER_DEGREE } from '@fernmile/geometry';

import { getIntervalS } from '../fixes/locationFix';
import { MAX_SPEED_MPS, type MotionSample } from '../fixes/motion';
import { MAX_REGULAR_INTERVAL_S } from '../fixes/signal';
import { getSegmentBearingDeg, type LinePass, type RouteLine } from '../route/routeLine';
import { MAX_DETOUR_RATIO, SEARCH_WINDOW_M } from './lineMovement';
import {
  correctProgress,
  createProgressFilter,
  predictProgress,
  type ProgressFilter,
} from './progressFilter';

// A beam search over the passes near each fix. Costs are negative log likelihoods.

export const MAX_HYPOTHESIS_COUNT = 6;
const MAX_RELATIVE_COST = 60;
const MIN_NOISE_M = 6;
const NOISE_TO_JITTER_RATIO = 2;
/** GPS error persists for many seconds, so consecutive offsets are not independent evidence. */
const OFFSET_COST_WEIGHT = 0.35;
/** The part of an offset beyond this range is too large to be such an error. */
const PERSISTENT_ERROR_SIGMA_COUNT = 2.5;
const OPPOSITE_HEADING_COST = 3;
const BACKWARD_COST_PER_M = 0.5;
/** During a gap the user may have traveled this many times faster than before it. */
const MAX_SPEED_RATIO = 2;
/** For a user who was standing still when the gap began. */
const MIN_GAP_SPEED_MPS = 5;

/** One explanation of the fixes so far. */
export interface Hypothesis {
  pass: LinePass;
  filter: ProgressFilter;
  cost: number;
  /** Where this explanation started to follow the line. */
  entryM: number;
}

interface Transition {
  line: RouteLine;
  /** The last sample that the hypotheses matched. */
  matchedSample: MotionSample;
  sample: MotionSample;
  /** Time in which the user may have followed the line unobserved. */
  gapS: number;
  noiseM: number;
}

/** Receivers can overstate their accuracy, so the observed jitter sets a second lower bound. */
export function estimateNoiseM(sample: MotionSample, jitterM: number): number {
  return Math.max(MIN_NOISE_M, sample.accuracyM, jitterM * NOISE_TO_JITTER_RATIO);
}

function getObservationCost(
  line: RouteLine,
  pass: LinePass,
  sample: MotionSample,
  noiseM: number,
): number {
  const sigmaCount = pass.offsetM / noiseM;
  const excessSigmaCount = Math.max(0, sigmaCount - PERSISTENT_ERROR_SIGMA_COUNT);
  const offsetCost = (OFFSET_COST_WEIGHT * sigmaCount ** 2) / 2 + excessSigmaCount ** 2;
  if (sample.headingDeg === null) return offsetCost;
  const angleDeg = sample.headingDeg - getSegmentBearingDeg(line, pass.segmentIndex);
  return offsetCost + (OPPOSITE_HEADING_COST * (1 - Math.cos(angleDeg * RADIANS_PER_DEGREE))) / 2;
}

export function createHypothesis(
  line: RouteLine,
  pass: LinePass,
  sample: MotionSample,
  priorCost: number,
): Hypothesis {
  return {
    pass,
    filter: createProgressFilter(pass.progressM, sample.speedMps),
    cost: priorCost + getObservationCost(line, pass, sample, estimateNoiseM(sample, 0)),
    entryM: pass.progressM,
  };
}

interface Prediction {
  parent: Hypothesis;
  filter: ProgressFilter;
  windowM: number;
}

/** Continues the most likely of `predictions` to `pass`; `null` when it is outside every window. */
function extendToPass(
  predictions: readonly Prediction[],
  pass: LinePass,
  { line, sample, noiseM, gapS }: Transition,
): Hypothesis | null {
  let best: Prediction | null = null;
  let bestCost = Infinity;
  for (const prediction of predictions) {
    const { parent, filter, windowM } = prediction;
    if (Math.abs(pass.progressM - parent.pass.progressM) > windowM) continue;
    const residualM = pass.progressM - filter.progressM;
    const cost = parent.cost + residualM ** 2 / (2 * (filter.progressVariance + noiseM ** 2));
    if (cost < bestCost) {
      best = prediction;
      bestCost = cost;
    }
  }
  if (!best) return null;
  const filter = correctProgress(best.filter, pass.progressM, noiseM);
  const backwardM =
    gapS > MAX_REGULAR_INTERVAL_S
      ? 0
      : Math.max(0, best.parent.filter.progressM - filter.progressM);
  return {
    pass,
    filter,
    cost:
      bestCost + backwardM * BACKWARD_COST_PER_M + getObservationCost(line, pass, sample, noiseM),
    entryM: best.parent.entryM,
  };
}

function predictHypothesis(parent: Hypothesis, transition: Transition): Prediction {
  const { matchedSample, sample, gapS } = transition;
  const { filter } = parent;
  const displacementM = getDistanceM(matchedSample.position, sample.position);
  const intervalS = getIntervalS(matchedSample, sample);
  const predicted = predictProgress(filter, intervalS, sample.speedMps);
  // A prediction that ran on while the user stands would carry them round a nearby hairpin.
  const maxAdvanceM =
    intervalS > MAX_REGULAR_INTERVAL_S
      ? Infinity
      : Math.max(displacementM, matchedSample.stepM) * MAX_DETOUR_RATIO;
  return {
    parent,
    filter: {
      ...predicted,
      progressM: Math.min(predicted.progressM, filter.progressM + maxAdvanceM),
    },
    windowM:
      SEARCH_WINDOW_M +
      Math.max(
        Math.min(displacementM * MAX_DETOUR_RATIO, MAX_SPEED_MPS * intervalS),
        Math.max(MIN_GAP_SPEED_MPS, filter.speedMps, predicted.speedMps) * MAX_SPEED_RATIO * gapS,
      ),
  };
}

/** The likely continuations to `passes`, best first. Empty when no pass is within reach. */
export function extendHypotheses(
  hypotheses: readonly Hypothesis[],
  passes: readonly LinePass[],
  transition: Transition,
): Hypothesis[] {
  const predictions = hypotheses.map((parent) => predictHypothesis(parent, transition));
  const extended = passes
    .map((pass) => extendToPass(predictions, pass, transition))
    .filter((hypothesis) => hypothesis !== null)
    .sort((first, second) => first.cost - second.cost);
  return extended
    .slice(0, MAX_HYPOTHESIS_COUNT)
    .filter(({ cost }) => cost - extended[0].cost <= MAX_RELATIVE_COST);
}
