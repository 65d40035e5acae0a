import {
  type Activity,
  MAX_ROUND_TRIP_DISTANCE_M,
  MIN_ROUND_TRIP_DISTANCE_M,
  type Units,
} from '@fernmile/contracts';

import { METERS_PER_UNIT } from '../../../shared/format';

/** In the user's unit. */
const DISTANCE_STEPS = [
  1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 15, 18, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90, 100, 120,
  150, 180, 200, 250, 300,
];

interface DistanceRange {
  minM: number;
  defaultM: number;
  maxM: number;
}

const WALKING_RANGE = { minM: MIN_ROUND_TRIP_DISTANCE_M, defaultM: 5000, maxM: 50_000 };
const CYCLING_RANGE = { minM: 3000, defaultM: 25_000, maxM: 200_000 };
const DRIVING_RANGE = { minM: 5000, defaultM: 60_000, maxM: MAX_ROUND_TRIP_DISTANCE_M };

const RANGES: Partial<Record<Activity, DistanceRange>> = {
  walk: WALKING_RANGE,
  horse: { ...WALKING_RANGE, defaultM: 12_000 },
  rollerblade: { ...WALKING_RANGE, defaultM: 12_000 },
  motorcycle: DRIVING_RANGE,
  antique_car: DRIVING_RANGE,
};

interface DistanceChoices {
  /** Ascending. Each is a round number in the user's unit. */
  distancesM: number[];
  defaultIndex: number;
}

export function getDistanceChoices(activity: Activity, units: Units): DistanceChoices {
  const { minM, defaultM, maxM } = RANGES[activity] ?? CYCLING_RANGE;
  const distancesM = DISTANCE_STEPS.map((step) => Math.round(step * METERS_PER_UNIT[units])).filter(
    (distanceM) => distanceM >= minM && distanceM <= maxM,
  );
  return {
    distancesM,
    defaultIndex: distancesM.findLastIndex((distanceM) => distanceM <= defaultM),
  };
}
