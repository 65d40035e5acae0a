import { getDistanceM, RADIANS_PER_DEGREE } from '@fernmile/geometry';

import { getIntervalS } from '../fixes/locationFix';
import type { MotionSample } from '../fixes/motion';
import { getSegmentBearingDeg, type LinePass, type RouteLine } from '../route/routeLine';
import {
  getLineStepM,
  MAX_DETOUR_RATIO,
  SEARCH_WINDOW_M,
  updateWrongWayScore,
} from './lineMovement';
import {
  correctProgress,
  createProgressFilter,
  predictProgress,
  type ProgressFilter,
} from './progressFilter';

// A beam search over the passes near each fix. Costs are negative log likelihoods.

export const MAX_HYPOTHESIS_COUNT = 5;
const MAX_RELATIVE_COST = 40;
const MIN_NOISE_M = 6;
/** GPS error persists for many seconds, so consecutive offsets are not independent evidence. */
const OFFSET_COST_WEIGHT = 0.3;
const OPPOSITE_HEADING_COST = 3;
/** During a gap the user may have traveled this many times faster than before it. */
const MAX_SPEED_RATIO = 2;

/** One explanation of the fixes so far. */
export interface Hypothesis {
  pass: LinePass;
  filter: ProgressFilter;
  cost: number;
  /** Where this explanation started to follow the line. */
  entryM: number;
  lineStepM: number;
  wrongWayScore: number;
}

export interface Transition {
  line: RouteLine;
  /** The last sample that the hypotheses matched. */
  matchedSample: MotionSample;
  sample: MotionSample;
  /** Time since the last good fix, whether it matched or not. */
  gapS: number;
}

function getNoiseM(sample: MotionSample): number {
  return Math.max(MIN_NOISE_M, sample.accuracyM);
}

function getObservationCost(line: RouteLine, pass: LinePass, sample: MotionSample): number {
  const offsetCost = (OFFSET_COST_WEIGHT * (pass.offsetM / getNoiseM(sample)) ** 2) / 2;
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
    cost: priorCost + getObservationCost(line, pass, sample),
    entryM: pass.progressM,
    lineStepM: 0,
    wrongWayScore: 0,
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
  { line, sample }: Transition,
): Hypothesis | null {
  const noiseM = getNoiseM(sample);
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
  const lineStepM = getLineStepM(best.parent.pass.progressM, pass.progressM, sample);
  return {
    pass,
    filter: correctProgress(best.filter, pass.progressM, noiseM),
    cost: bestCost + getObservationCost(line, pass, sample),
    entryM: best.parent.entryM,
    lineStepM,
    wrongWayScore: updateWrongWayScore(best.parent.wrongWayScore, lineStepM, sample.accuracyM),
  };
}

/** The likely continuations to `passes`, best first. Empty when no pass is within reach. */
export function extendHypotheses(
  hypotheses: readonly Hypothesis[],
  passes: readonly LinePass[],
  transition: Transition,
): Hypothesis[] {
  const { matchedSample, sample, gapS } = transition;
  const intervalS = getIntervalS(matchedSample, sample);
  const displacementM = getDistanceM(matchedSample.position, sample.position);
  const predictions = hypotheses.map((parent) => ({
    parent,
    filter: predictProgress(parent.filter, intervalS, sample.speedMps),
    windowM:
      SEARCH_WINDOW_M +
      Math.max(displacementM * MAX_DETOUR_RATIO, parent.filter.speedMps * MAX_SPEED_RATIO * gapS),
  }));
  const extended = passes
    .map((pass) => extendToPass(predictions, pass, transition))
    .filter((hypothesis) => hypothesis !== null)
    .sort((first, second) => first.cost - second.cost);
  return extended
    .slice(0, MAX_HYPOTHESIS_COUNT)
    .filter(({ cost }) => cost - extended[0].cost <= MAX_RELATIVE_COST);
}
