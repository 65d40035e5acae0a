import type { Units } from '@fernmile/contracts';

import type { DistanceUnit } from './phrasebook';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
/** From this many meters or feet on, the larger unit is used. */
const LARGE_UNIT_THRESHOLD = 1000;

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** Rounds to a figure that is quick to hear or read, and no more exact than GPS. */
export function roundDistance(
  distanceM: number,
  units: Units,
): { amount: number; unit: DistanceUnit } {
  const isMetric = units === 'km';
  const smallAmount = isMetric ? distanceM : distanceM / METERS_PER_FOOT;
  const fineStepLimit = isMetric ? 300 : 100;
  const amount = roundToStep(smallAmount, smallAmount < fineStepLimit ? 10 : 50);
  if (amount < LARGE_UNIT_THRESHOLD) return { amount, unit: isMetric ? 'm' : 'ft' };

  const largeAmount = distanceM / (isMetric ? 1000 : METERS_PER_MILE);
  return { amount: Number(largeAmount.toFixed(largeAmount < 10 ? 1 : 0)), unit: units };
}
