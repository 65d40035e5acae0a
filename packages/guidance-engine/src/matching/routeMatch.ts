import { clampNumber, getDistanceM } from '@fernmile/geometry';

import { BACK_ON_ROUTE_DISTANCE_M, OFF_ROUTE_DISTANCE_M } from '../deviation';
import { getIntervalS } from '../fixes/locationFix';
import type { MotionSample } from '../fixes/motion';
import { MAX_REGULAR_INTERVAL_S } from '../fixes/signal';
import type { LinePass, RouteLine } from '../route/routeLine';
import {
  type DistantSection,
  findFollowedSection,
  observeDistantSections,
} from './distantSections';
import {
  createHypothesis,
  estimateNoiseM,
  extendHypotheses,
  type Hypothesis,
  MAX_HYPOTHESIS_COUNT,
} from './hypotheses';
import {
  getLineStepM,
  SEARCH_WINDOW_M,
  sortByProximity,
  updateWrongWayScore,
} from './lineMovement';

const UNEXPECTED_PASS_COST = 2;
/** A hypothesis outside the search window must be better by this cost to become the leader. */
const LEADER_CHANGE_COST = 3;
/** Identical laps fit equally well forever, so following one must gradually exclude the others. */
const DISTANT_HYPOTHESIS_COST_PER_M = 0.2;
/** A distant pass competes with the current one only when it is this much nearer to the fix. */
const MIN_OFFSET_ADVANTAGE_M = 20;
/** A fix that is this unlikely is skipped, unless the one before it was skipped too. */
const OUTLIER_COST = 20;
const MAX_OUTLIER_MISS_COUNT = 3;
const WRONG_WAY_CLEAR_SCORE = 0.5;
const JITTER_SMOOTHING_RATIO = 0.1;
const MAX_SMOOTHING_JITTER_COUNT = 3;
const PROGRESS_ERROR = { accuracyRatio: 1.75, jitterRatio: 40 };

/** Which pass of the line the user is on. */
export interface RouteMatch {
  leader: Hypothesis;
  hypotheses: readonly Hypothesis[];
  /** The last sample that had a pass within the search window. */
  matchedSample: MotionSample;
  /** Samples since `matchedSample`. */
  missCount: number;
  /** The latest sample lies within the off-route distance of the leader. */
  isOnSection: boolean;
  isWrongWay: boolean;
  hasLeftLine: boolean;
  distantSections: readonly DistantSection[];
  /** Mean change of the offset between fixes: the part of the noise that smoothing can remove. */
  jitterM: number;
  progressM: number;
  /** Signed movement along the line since the previous sample. */
  lineStepM: number;
  wrongWayScore: number;
}

interface Observation {
  sample: MotionSample;
  passes: readonly LinePass[];
}

function createMatch(hypotheses: Hypothesis[], sample: MotionSample): RouteMatch {
  return {
    leader: hypotheses[0],
    hypotheses,
    matchedSample: sample,
    missCount: 0,
    isOnSection: true,
    isWrongWay: false,
    hasLeftLine: false,
    distantSections: [],
    jitterM: 0,
    progressM: hypotheses[0].pass.progressM,
    lineStepM: 0,
    wrongWayScore: 0,
  };
}

/** Starts matching, favoring the pass nearest to `expectedM`. `null` while far from the line. */
export function joinRoute(
  line: RouteLine,
  { sample, passes }: Observation,
  expectedM: number,
): RouteMatch | null {
  if (passes.every(({ offsetM }) => offsetM > OFF_ROUTE_DISTANCE_M)) return null;
  const candidates = sortByProximity(passes, expectedM);
  // At the start of a loop, the end must not be a hypothesis that a little noise could promote.
  const isAtStart = expectedM === 0 && candidates[0].progressM <= SEARCH_WINDOW_M;
  const hypotheses = candidates
    .slice(0, isAtStart ? 1 : MAX_HYPOTHESIS_COUNT)
    .map((pass, rank) =>
      createHypothesis(line, pass, sample, UNEXPECTED_PASS_COST * Math.sqrt(rank)),
    )
    .sort((first, second) => first.cost - second.cost);
  return createMatch(hypotheses, sample);
}

function isSameEntry(first: Hypothesis, second: Hypothesis): boolean {
  return first.entryM === second.entryM;
}

function selectLeader(hypotheses: readonly Hypothesis[], previousLeader: Hypothesis): Hypothesis {
  const [best] = hypotheses;
  const successor = hypotheses.find((hypothesis) => isSameEntry(hypothesis, previousLeader));
  return successor && successor.cost - best.cost < LEADER_CHANGE_COST ? successor : best;
}

/** The projected position, smoothed only as far as the fixes jitter, so that clean ones never lag. */
function smoothProgressM({ pass, filter }: Hypothesis, jitterM: number): number {
  const maxShiftM = jitterM * MAX_SMOOTHING_JITTER_COUNT;
  return pass.progressM + clampNumber(filter.progressM - pass.progressM, -maxShiftM, maxShiftM);
}

/** After a gap the search window is so wide that an outlier can land beside some part of it. */
function isOutlierAfterGap(match: RouteMatch, best: Hypothesis, sample: MotionSample): boolean {
  const isFirstAfterGap =
    match.missCount === 0 && getIntervalS(match.matchedSample, sample) > MAX_REGULAR_INTERVAL_S;
  return isFirstAfterGap && best.pass.offsetM > BACK_ON_ROUTE_DISTANCE_M;
}

function followCurrentSection(
  line: RouteLine,
  match: RouteMatch,
  { sample, passes }: Observation,
): RouteMatch {
  const noiseM = estimateNoiseM(sample, match.jitterM);
  const extended = extendHypotheses(match.hypotheses, passes, {
    line,
    matchedSample: match.matchedSample,
    sample,
    // A few misses are outliers. More mean that the user has left the line, which is not a gap.
    gapS: match.missCount <= MAX_OUTLIER_MISS_COUNT ? getIntervalS(match.matchedSample, sample) : 0,
    noiseM,
  });
  const missCount = match.missCount + 1;
  if (extended.length === 0 || isOutlierAfterGap(match, extended[0], sample)) {
    return { ...match, missCount, isOnSection: false };
  }
  const isUnlikely = extended[0].cost - match.leader.cost > OUTLIER_COST;
  if (isUnlikely && missCount === 1) return { ...match, missCount, lineStepM: 0 };

  const leader = selectLeader(extended, match.leader);
  const offsetChangeM = Math.abs(leader.pass.offsetM - match.leader.pass.offsetM);
  const jitterM = match.jitterM + (offsetChangeM - match.jitterM) * JITTER_SMOOTHING_RATIO;
  const progressM = smoothProgressM(leader, jitterM);
  const lineStepM = getLineStepM(
    match.progressM,
    progressM,
    getDistanceM(match.matchedSample.position, sample.position),
  );
  const wrongWayScore = updateWrongWayScore(match.wrongWayScore, lineStepM, noiseM);
  const distantHypothesisCost = wrongWayScore === 0 ? lineStepM * DISTANT_HYPOTHESIS_COST_PER_M : 0;
  return {
    ...match,
    leader,
    hypotheses: extended.map((hypothesis) =>
      Math.abs(hypothesis.pass.progressM - leader.pass.progressM) > SEARCH_WINDOW_M
        ? { ...hypothesis, cost: hypothesis.cost + distantHypothesisCost }
        : hypothesis,
    ),
    matchedSample: sample,
    missCount: 0,
    isOnSection: leader.pass.offsetM <= OFF_ROUTE_DISTANCE_M,
    jitterM,
    progressM,
    lineStepM,
    wrongWayScore,
  };
}

function listCompetingPasses(match: RouteMatch, passes: readonly LinePass[]): readonly LinePass[] {
  if (!match.isOnSection) return passes;
  const leaderPass = match.leader.pass;
  if (match.isWrongWay) return passes.filter((pass) => pass !== leaderPass);
  return passes.filter(({ offsetM }) => offsetM < leaderPass.offsetM - MIN_OFFSET_ADVANTAGE_M);
}

function getWrongWayScore(match: RouteMatch, sections: readonly DistantSection[]): number {
  if (match.isOnSection) return match.wrongWayScore;
  return sections.length > 0 ? Math.min(...sections.map((section) => section.wrongWayScore)) : 0;
}

export function updateMatch(
  line: RouteLine,
  previousMatch: RouteMatch,
  observation: Observation,
): RouteMatch {
  const { sample, passes } = observation;
  const match = followCurrentSection(line, previousMatch, observation);
  const isOffLine = passes.every(({ offsetM }) => offsetM > OFF_ROUTE_DISTANCE_M);
  const hasLeftLine = !match.isOnSection && (match.hasLeftLine || isOffLine);
  const distantSections = observeDistantSections(match.distantSections, {
    passes: listCompetingPasses(match, passes),
    sample,
    currentProgressM: match.leader.pass.progressM,
    hasLeftLine,
  });

  const section = findFollowedSection(distantSections, sample, match.isOnSection);
  if (section) {
    const entryM = section.pass.progressM - section.advanceM;
    return createMatch([{ ...createHypothesis(line, section.pass, sample, 0), entryM }], sample);
  }
  const score = getWrongWayScore(match, distantSections);
  const isWrongWay = match.isWrongWay ? score > WRONG_WAY_CLEAR_SCORE : score === 1;
  return { ...match, hasLeftLine, distantSections, isWrongWay };
}

/** Likely size of the error in `progressM`. Fixes that show no jitter at all are exact. */
export function getProgressErrorM({ matchedSample, jitterM }: RouteMatch): number {
  return Math.min(
    matchedSample.accuracyM * PROGRESS_ERROR.accuracyRatio,
    jitterM * PROGRESS_ERROR.jitterRatio,
  );
}

export function isFollowingRoute(match: RouteMatch | null): boolean {
  return match !== null && match.isOnSection && !match.isWrongWay;
}
