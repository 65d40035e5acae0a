import type { RoutePoint } from '@fernmile/contracts';
import {
  getCumulativeDistancesM,
  getDestination,
  getPositionAtDistance,
  type Position,
} from '@fernmile/geometry';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Evenly spaced positions, both ends included. */
export function resampleLine(line: readonly Position[], spacingM: number): Position[] {
  const distancesM = getCumulativeDistancesM(line);
  const length = Math.ceil(distancesM[line.length - 1] / spacingM) + 1;
  return Array.from({ length }, (_, index) =>
    getPositionAtDistance(line, distancesM, index * spacingM),
  );
}

/** A simulated recording, with independent Gaussian noise of `noiseM` on each axis. */
export function createNoisyLine(
  line: readonly Position[],
  { spacingM, noiseM, seed }: { spacingM: number; noiseM: number; seed: number },
): RoutePoint[] {
  const generator = mersenne(seed);
  return resampleLine(line, spacingM).map((position) => {
    const errorM = noiseM * Math.sqrt(-2 * Math.log(1 - uniformFloat64(generator)));
    return [...getDestination(position, 360 * uniformFloat64(generator), errorM), null];
  });
}
