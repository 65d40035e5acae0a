import {
  getBearingDeg,
  getCumulativeDistancesM,
  getDestination,
  getPositionAtDistance,
  type Position,
  toLatLon,
} from '@fernmile/geometry';
import { randomLcg, randomNormal } from 'd3-random';

import type { LocationFix } from '../fixes/locationFix';

const SPEED_NOISE_MPS = 0.3;
const HEADING_NOISE_DEG = 15;

export interface SimulatedFix extends LocationFix {
  /** True distance along the simulated path. */
  traveledM: number;
}

interface TraceOptions {
  speedKmh: number;
  /** Share of `speedKmh` at each time since the start. Constant by default. */
  getSpeedRatio?: (elapsedS: number) => number;
  startTimestampMs?: number;
  intervalS?: number;
  /** Standard deviation of the error on each axis. */
  noiseM?: number;
  /** Time in which the error's correlation falls to 1/e. With 0, each error is independent. */
  noiseCorrelationS?: number;
  accuracyM?: number;
  /** Adds speed and heading to each fix, as most receivers do. */
  hasVelocity?: boolean;
  seed?: number;
}

function simulateMovement(
  lengthM: number,
  options: TraceOptions,
): { traveledM: number; speedMps: number }[] {
  const { speedKmh, intervalS = 1, getSpeedRatio = () => 1 } = options;
  const steps = [];
  for (let traveledM = 0; ;) {
    const speedMps: number = (speedKmh / 3.6) * getSpeedRatio(steps.length * intervalS);
    const stepM = speedMps * intervalS;
    if (traveledM + stepM / 2 >= lengthM) return [...steps, { traveledM: lengthM, speedMps }];
    steps.push({ traveledM, speedMps });
    traveledM += stepM;
  }
}

/** Fixes along `path`, from its first point to its last. */
export function simulateTrace(path: readonly Position[], options: TraceOptions): SimulatedFix[] {
  const { startTimestampMs = 0, intervalS = 1, seed = 1 } = options;
  const { noiseM = 0, noiseCorrelationS = 0, accuracyM = Math.max(5, noiseM) } = options;
  const sampleNormal = randomNormal.source(randomLcg(seed))(0, noiseM > 0 ? 1 : 0);
  const distancesM = getCumulativeDistancesM(path);
  const lengthM = distancesM[path.length - 1];
  const correlation = Math.exp(-intervalS / noiseCorrelationS);
  const innovationM = noiseM * Math.sqrt(1 - correlation ** 2);
  let northErrorM = noiseM * sampleNormal();
  let eastErrorM = noiseM * sampleNormal();

  return simulateMovement(lengthM, options).map(({ traveledM, speedMps }, index) => {
    const position = getPositionAtDistance(path, distancesM, traveledM);
    northErrorM = correlation * northErrorM + innovationM * sampleNormal();
    eastErrorM = correlation * eastErrorM + innovationM * sampleNormal();
    const fix = {
      timestampMs: startTimestampMs + index * intervalS * 1000,
      ...toLatLon(getDestination(getDestination(position, 0, northErrorM), 90, eastErrorM)),
      accuracyM,
      traveledM,
    };
    if (!options.hasVelocity) return fix;
    const bearingDeg = getBearingDeg(
      getPositionAtDistance(path, distancesM, traveledM - 1),
      getPositionAtDistance(path, distancesM, Math.max(1, traveledM)),
    );
    return {
      ...fix,
      speedMps: Math.abs(speedMps + SPEED_NOISE_MPS * sampleNormal()),
      headingDeg: (bearingDeg + HEADING_NOISE_DEG * sampleNormal() + 360) % 360,
    };
  });
}
