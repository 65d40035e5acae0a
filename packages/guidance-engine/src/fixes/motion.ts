import { getBearingDeg, getDistanceM, type Position, toPosition } from '@fernmile/geometry';

import { getIntervalS, type LocationFix, readMeasurement } from './locationFix';
import { MAX_REGULAR_INTERVAL_S } from './signal';

const SPEED_AVERAGE_WINDOW_S = 10;
export const MAX_SPEED_MPS = 70;
/** Below this speed a receiver's heading is noise. */
export const MIN_MOVING_SPEED_MPS = 0.5;
const MIN_CONTRADICTING_SPEED_MPS = 1;
const MIN_COURSE_DISPLACEMENT_M = 8;

const OUTLIER_SIGMA_COUNT = 3;
const OUTLIER_SPEED_MARGIN_MPS = 10;
/** This many outliers in a row that agree with each other are the true position. */
const JUMP_CONFIRMATION_COUNT = 4;

export interface MotionSample {
  timestampMs: number;
  position: Position;
  accuracyM: number;
  speedMps: number | null;
  headingDeg: number | null;
  /** Straight-line distance from the previous sample; 0 after a jump. */
  stepM: number;
}

export interface Motion {
  /** The samples of the averaging window and the one before it, oldest first. */
  samples: readonly (MotionSample & { lineStepM: number | null })[];
  pendingJump: { sample: MotionSample; fixCount: number } | null;
  averageSpeedMps: number;
}

export const INITIAL_MOTION: Motion = { samples: [], pendingJump: null, averageSpeedMps: 0 };

function createSample(fix: LocationFix, previous?: MotionSample): MotionSample {
  const position = toPosition(fix);
  const stepM = previous ? getDistanceM(previous.position, position) : 0;
  const reportedSpeedMps = readMeasurement(fix.speedMps);
  // Android reports an unknown speed as 0.
  const isContradicted =
    reportedSpeedMps === 0 &&
    previous !== undefined &&
    stepM > MIN_CONTRADICTING_SPEED_MPS * getIntervalS(previous, fix);
  const isSpeedUsable = reportedSpeedMps !== null && reportedSpeedMps <= MAX_SPEED_MPS;
  const isStationary = reportedSpeedMps !== null && reportedSpeedMps < MIN_MOVING_SPEED_MPS;
  return {
    timestampMs: fix.timestampMs,
    position,
    accuracyM: fix.accuracyM,
    speedMps: isSpeedUsable && !isContradicted ? reportedSpeedMps : null,
    headingDeg: isStationary ? null : readMeasurement(fix.headingDeg),
    stepM,
  };
}

function isReachable(from: MotionSample, to: MotionSample, speedMps: number): boolean {
  const noiseM = OUTLIER_SIGMA_COUNT * Math.hypot(from.accuracyM, to.accuracyM);
  return getDistanceM(from.position, to.position) <= noiseM + speedMps * getIntervalS(from, to);
}

function getSpeedLimitMps(
  { samples, averageSpeedMps }: Motion,
  { speedMps }: MotionSample,
): number {
  if (samples.length < 2 && speedMps === null) return MAX_SPEED_MPS;
  return Math.max(averageSpeedMps, speedMps ?? 0) + OUTLIER_SPEED_MARGIN_MPS;
}

/** A small outlier, or any outlier after a gap, is within reach, and only the next fix reveals it. */
function wasPreviousOutlier({ samples }: Motion, sample: MotionSample, speedMps: number): boolean {
  if (samples.length < 2) return false;
  const [earlier, previous] = samples.slice(-2);
  const isUnmatchedAfterGap =
    !previous.lineStepM && getIntervalS(earlier, previous) > MAX_REGULAR_INTERVAL_S;
  const isBackNearEarlier = getDistanceM(earlier.position, sample.position) < sample.stepM / 2;
  return (isUnmatchedAfterGap || isBackNearEarlier) && isReachable(earlier, sample, speedMps);
}

/** Returns no sample for a fix that the user cannot have reached in the time since the last ones. */
export function screenFix(
  motion: Motion,
  fix: LocationFix,
): { motion: Motion; sample: MotionSample | null } {
  const previous = motion.samples.at(-1);
  const sample = createSample(fix, previous);
  const speedLimitMps = getSpeedLimitMps(motion, sample);
  if (!previous || isReachable(previous, sample, speedLimitMps)) return { motion, sample };

  const { pendingJump } = motion;
  const continuesJump = pendingJump && isReachable(pendingJump.sample, sample, MAX_SPEED_MPS);
  const fixCount = continuesJump ? pendingJump.fixCount + 1 : 1;
  if (wasPreviousOutlier(motion, sample, speedLimitMps) || fixCount >= JUMP_CONFIRMATION_COUNT) {
    return { motion: { ...motion, samples: [] }, sample: createSample(fix) };
  }
  return { motion: { ...motion, pendingJump: { sample, fixCount } }, sample: null };
}

/** Each reported speed counts for the time since the sample before it. */
function getReportedAverageMps(samples: Motion['samples']): number | null {
  const newest = samples[samples.length - 1];
  const windowStartMs = newest.timestampMs - SPEED_AVERAGE_WINDOW_S * 1000;
  let weightedSum = 0;
  let totalWeightMs = 0;
  for (let index = 1; index < samples.length; index++) {
    const { speedMps, timestampMs } = samples[index];
    if (speedMps === null) continue;
    const weightMs = timestampMs - Math.max(samples[index - 1].timestampMs, windowStartMs);
    weightedSum += speedMps * weightMs;
    totalWeightMs += weightMs;
  }
  return totalWeightMs > 0 ? weightedSum / totalWeightMs : newest.speedMps;
}

/**
 * Uses net distances, in which noise cancels; a sum of the steps between fixes would grow with it.
 * The distance along the line stays correct around corners, where the straight one falls short.
 */
function getDerivedAverageMps(samples: Motion['samples']): number | null {
  const oldest = samples[0];
  const newest = samples[samples.length - 1];
  const durationS = getIntervalS(oldest, newest);
  if (durationS === 0) return null;
  let alongLineM = 0;
  for (let index = 1; index < samples.length; index++) {
    const { lineStepM } = samples[index];
    if (lineStepM === null) return getDistanceM(oldest.position, newest.position) / durationS;
    alongLineM += lineStepM;
  }
  return Math.abs(alongLineM) / durationS;
}

/** `lineStepM` is the signed movement along the line, or `null` when the user is not on it. */
export function addMotionSample(
  motion: Motion,
  sample: MotionSample,
  lineStepM: number | null,
): Motion {
  const oldestIndex = motion.samples.findLastIndex(
    (older) => getIntervalS(older, sample) >= SPEED_AVERAGE_WINDOW_S,
  );
  const samples = [...motion.samples.slice(Math.max(0, oldestIndex)), { ...sample, lineStepM }];
  const averageSpeedMps =
    getReportedAverageMps(samples) ?? getDerivedAverageMps(samples) ?? motion.averageSpeedMps;
  return { samples, pendingJump: null, averageSpeedMps };
}

/** Direction of the latest movement that exceeds the noise; `null` at a standstill. */
export function getCourseDeg({ samples }: Motion): number | null {
  const { position, accuracyM } = samples[samples.length - 1];
  const minDisplacementM = Math.max(MIN_COURSE_DISPLACEMENT_M, accuracyM);
  const origin = samples.findLast(
    (older) => getDistanceM(older.position, position) >= minDisplacementM,
  );
  return origin ? getBearingDeg(origin.position, position) : null;
}
