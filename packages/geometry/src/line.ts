import simplify from 'simplify-js';

import {
  clampNumber,
  getMetersPerDegreeLon,
  METERS_PER_DEGREE_LAT,
  type Position,
  wrapDegrees,
} from './coordinates';
import { getDistanceM } from './distance';

/** Douglas-Peucker is recursive, and quadratic on a sawtooth. Chunks bound its depth and time. */
const SIMPLIFICATION_CHUNK_LENGTH = 1000;

/** Element `i` is the distance from the start of `line` to its point `i`. */
export function getCumulativeDistancesM(line: readonly Position[]): Float64Array {
  const distancesM = new Float64Array(line.length);
  for (let index = 1; index < line.length; index++) {
    distancesM[index] = distancesM[index - 1] + getDistanceM(line[index - 1], line[index]);
  }
  return distancesM;
}

export function getLineLengthM(line: readonly Position[]): number {
  return getCumulativeDistancesM(line).at(-1) ?? 0;
}

/** Index of the segment that contains `distanceM`, clamped to the first and last segment. */
export function findSegmentIndex(
  cumulativeDistancesM: ArrayLike<number>,
  distanceM: number,
): number {
  let low = 0;
  let high = cumulativeDistancesM.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (cumulativeDistancesM[middle] <= distanceM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function interpolatePosition(
  from: Position,
  to: Position,
  fraction: number,
): [lon: number, lat: number] {
  return [
    wrapDegrees(from[0] + wrapDegrees(to[0] - from[0]) * fraction),
    from[1] + (to[1] - from[1]) * fraction,
  ];
}

/** The position `distanceM` along a line of at least two points, clamped to its ends. */
export function getPositionAtDistance(
  line: readonly Position[],
  cumulativeDistancesM: ArrayLike<number>,
  distanceM: number,
): [lon: number, lat: number] {
  const index = findSegmentIndex(cumulativeDistancesM, distanceM);
  const segmentLengthM = cumulativeDistancesM[index + 1] - cumulativeDistancesM[index];
  const fraction =
    segmentLengthM > 0 ? (distanceM - cumulativeDistancesM[index]) / segmentLengthM : 0;
  return interpolatePosition(line[index], line[index + 1], clampNumber(fraction, 0, 1));
}

function simplifyChunk<Point extends Position>(
  line: readonly Point[],
  toleranceM: number,
): Point[] {
  const [originLon, originLat] = line[0];
  const metersPerDegreeLon = getMetersPerDegreeLon(originLat);
  const planarPoints = line.map((point) => ({
    x: wrapDegrees(point[0] - originLon) * metersPerDegreeLon,
    y: (point[1] - originLat) * METERS_PER_DEGREE_LAT,
    point,
  }));
  const keptPoints = simplify(planarPoints, toleranceM, true) as typeof planarPoints;
  return keptPoints.map(({ point }) => point);
}

/** Douglas-Peucker simplification. The result holds the original point objects. */
export function simplifyLine<Point extends Position>(
  line: readonly Point[],
  toleranceM: number,
): Point[] {
  const keptPoints = line.slice(0, 1);
  for (let start = 0; start < line.length - 1; start += SIMPLIFICATION_CHUNK_LENGTH) {
    const chunk = line.slice(start, start + SIMPLIFICATION_CHUNK_LENGTH + 1);
    keptPoints.push(...simplifyChunk(chunk, toleranceM).slice(1));
  }
  return keptPoints;
}
