import { clampNumber } from '@fernmile/geometry';

import { MAX_REGULAR_INTERVAL_S } from '../fixes/signal';

// A constant-velocity Kalman filter on the distance along the line. It assumes forward travel, so
// a pass that the user follows backward keeps large residuals.

const INITIAL_PROGRESS_VARIANCE = 25;
const INITIAL_SPEED_VARIANCE = 25;
const REPORTED_SPEED_VARIANCE = 0.25;
/** The speed may drift by this much in a second: a constant part, and a share of the speed. */
const SPEED_DRIFT = { baseMps: 0.005, speedRatio: 0.015 };
/** The user can start or stop unobserved during a gap. */
const GAP_SPEED_ERROR = { baseMps: 0.6, speedRatio: 0.2 };
/** Cut corners and an imprecise line change the distance without changing the speed. */
const PROGRESS_VARIANCE_PER_S = 0.25;
/** Beyond this interval the user is as likely to have stopped as to have continued. */
const MAX_EXTRAPOLATION_S = 180;
/** Without a floor, a few noisy fixes would stop the filter, and backward travel would cost little. */
const MIN_ESTIMATED_SPEED_MPS = 1;
/** Lets the filter catch up at once after a cut corner or a change of pass. */
const MAX_LAG_SIGMA_COUNT = 1.75;
/** Added with each fix at the maximum lag, so that the speed follows a hard start or stop. */
const CATCH_UP_SPEED_STEP_MPS = 0.3;

export interface ProgressFilter {
  progressM: number;
  speedMps: number;
  progressVariance: number;
  speedVariance: number;
  covariance: number;
}

export function createProgressFilter(progressM: number, speedMps: number | null): ProgressFilter {
  return {
    progressM,
    speedMps: speedMps ?? 0,
    progressVariance: INITIAL_PROGRESS_VARIANCE,
    speedVariance: speedMps === null ? INITIAL_SPEED_VARIANCE : REPORTED_SPEED_VARIANCE,
    covariance: 0,
  };
}

export function predictProgress(
  filter: ProgressFilter,
  intervalS: number,
  reportedSpeedMps: number | null,
): ProgressFilter {
  const durationS = Math.min(intervalS, MAX_EXTRAPOLATION_S);
  const endSpeedMps = reportedSpeedMps ?? filter.speedMps;
  const meanSpeedMps = intervalS > MAX_EXTRAPOLATION_S ? 0 : (filter.speedMps + endSpeedMps) / 2;
  const driftVariance =
    (SPEED_DRIFT.baseMps + SPEED_DRIFT.speedRatio * filter.speedMps) ** 2 * durationS;
  const gapSpeedErrorMps =
    intervalS > MAX_REGULAR_INTERVAL_S
      ? GAP_SPEED_ERROR.baseMps + GAP_SPEED_ERROR.speedRatio * meanSpeedMps
      : 0;
  const isSpeedKnown = reportedSpeedMps !== null;
  return {
    progressM: filter.progressM + meanSpeedMps * durationS,
    speedMps: endSpeedMps,
    progressVariance:
      filter.progressVariance +
      (2 * filter.covariance + PROGRESS_VARIANCE_PER_S) * durationS +
      (filter.speedVariance + driftVariance / 3 + gapSpeedErrorMps ** 2) * durationS ** 2,
    speedVariance: isSpeedKnown ? REPORTED_SPEED_VARIANCE : filter.speedVariance + driftVariance,
    covariance: isSpeedKnown
      ? 0
      : filter.covariance + (filter.speedVariance + driftVariance / 2) * durationS,
  };
}

export function correctProgress(
  predicted: ProgressFilter,
  measuredM: number,
  noiseM: number,
): ProgressFilter {
  const residualM = measuredM - predicted.progressM;
  const residualVariance = predicted.progressVariance + noiseM ** 2;
  const progressGain = predicted.progressVariance / residualVariance;
  const speedGain = predicted.covariance / residualVariance;
  const maxLagM = MAX_LAG_SIGMA_COUNT * noiseM;
  const lagM = (1 - progressGain) * residualM;
  const catchUpMps = Math.abs(lagM) > maxLagM ? Math.sign(lagM) * CATCH_UP_SPEED_STEP_MPS : 0;
  return {
    progressM: measuredM - clampNumber(lagM, -maxLagM, maxLagM),
    speedMps: Math.max(
      MIN_ESTIMATED_SPEED_MPS,
      predicted.speedMps + speedGain * residualM + catchUpMps,
    ),
    progressVariance: (1 - progressGain) * predicted.progressVariance,
    speedVariance: predicted.speedVariance - speedGain * predicted.covariance,
    covariance: (1 - progressGain) * predicted.covariance,
  };
}
