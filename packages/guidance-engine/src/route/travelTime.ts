import type { Activity, RoutePoint } from '@fernmile/contracts';
import { clampNumber, findSegmentIndex } from '@fernmile/geometry';

interface ActivityPace {
  levelSpeedKmh: number;
  /** Extra time for each meter of ascent. */
  climbSPerM: number;
}

const ACTIVITY_PACES: Record<Activity, ActivityPace> = {
  walk: { levelSpeedKmh: 4.5, climbSPerM: 6 },
  cycle: { levelSpeedKmh: 17, climbSPerM: 5 },
  mtb: { levelSpeedKmh: 15, climbSPerM: 5 },
  race_bike: { levelSpeedKmh: 26, climbSPerM: 3.5 },
  gravel: { levelSpeedKmh: 20, climbSPerM: 4 },
  motorcycle: { levelSpeedKmh: 55, climbSPerM: 0 },
  antique_car: { levelSpeedKmh: 45, climbSPerM: 0 },
  horse: { levelSpeedKmh: 7, climbSPerM: 3 },
  rollerblade: { levelSpeedKmh: 14, climbSPerM: 6 },
  boat: { levelSpeedKmh: 9, climbSPerM: 0 },
  canoe: { levelSpeedKmh: 4.5, climbSPerM: 0 },
  kayak: { levelSpeedKmh: 5.5, climbSPerM: 0 },
};

/** Element `i` is the usual travel time from the start to point `i`. */
export function getCumulativeDurationsS(
  activity: Activity,
  points: readonly RoutePoint[],
  cumulativeDistancesM: Float64Array,
): Float64Array {
  const { levelSpeedKmh, climbSPerM } = ACTIVITY_PACES[activity];
  const levelSpeedMps = levelSpeedKmh / 3.6;
  const durationsS = new Float64Array(points.length);
  for (let index = 1; index < points.length; index++) {
    const lengthM = cumulativeDistancesM[index] - cumulativeDistancesM[index - 1];
    const startElevationM = points[index - 1][2];
    const endElevationM = points[index][2];
    const isElevationKnown = startElevationM !== null && endElevationM !== null;
    const ascentM = isElevationKnown ? Math.max(0, endElevationM - startElevationM) : 0;
    durationsS[index] = durationsS[index - 1] + lengthM / levelSpeedMps + ascentM * climbSPerM;
  }
  return durationsS;
}

export function interpolateDurationS(
  cumulativeDistancesM: Float64Array,
  cumulativeDurationsS: Float64Array,
  progressM: number,
): number {
  const index = findSegmentIndex(cumulativeDistancesM, progressM);
  const lengthM = cumulativeDistancesM[index + 1] - cumulativeDistancesM[index];
  const fraction = clampNumber((progressM - cumulativeDistancesM[index]) / lengthM, 0, 1);
  const startS = cumulativeDurationsS[index];
  return startS + (cumulativeDurationsS[index + 1] - startS) * fraction;
}
