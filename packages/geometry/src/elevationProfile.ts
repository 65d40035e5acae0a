import { findSegmentIndex, getCumulativeDistancesM } from './line';

const SAMPLE_COUNT = 160;
/** Keeps a flat route from looking like a mountain range. */
const MIN_AXIS_SPAN_M = 60;

type ElevatedPosition = readonly [lon: number, lat: number, elevationM: number | null];

export interface ElevationProfile {
  lengthM: number;
  /** At equal distances from the start to the end; `null` where unknown. */
  elevationsM: (number | null)[];
  lowestM: number;
  highestM: number;
  /** The chart's vertical axis runs from `lowestM` to this. */
  axisTopM: number;
}

/** `null` when the line has no known elevation. */
export function buildElevationProfile(
  geometry: readonly ElevatedPosition[],
): ElevationProfile | null {
  if (geometry.length < 2) return null;
  const distancesM = getCumulativeDistancesM(geometry);
  const lengthM = distancesM[distancesM.length - 1];
  const elevationsM = Array.from({ length: SAMPLE_COUNT }, (_, sampleIndex) => {
    const distanceM = (lengthM * sampleIndex) / (SAMPLE_COUNT - 1);
    const index = findSegmentIndex(distancesM, distanceM);
    const [fromM, toM] = [geometry[index][2], geometry[index + 1][2]];
    if (fromM === null || toM === null) return null;
    const segmentLengthM = distancesM[index + 1] - distancesM[index];
    return segmentLengthM > 0
      ? fromM + ((toM - fromM) * (distanceM - distancesM[index])) / segmentLengthM
      : fromM;
  });
  if (elevationsM.every((elevationM) => elevationM === null)) return null;
  const lowestM = geometry.reduce((minM, point) => Math.min(minM, point[2] ?? Infinity), Infinity);
  const highestM = geometry.reduce(
    (maxM, point) => Math.max(maxM, point[2] ?? -Infinity),
    -Infinity,
  );
  return {
    lengthM,
    elevationsM,
    lowestM,
    highestM,
    axisTopM: Math.max(highestM, lowestM + MIN_AXIS_SPAN_M),
  };
}

/** Height on the chart, from 0 at the lowest point to at most 1. */
export function getRelativeHeight(
  { lowestM, axisTopM }: ElevationProfile,
  elevationM: number,
): number {
  return (elevationM - lowestM) / (axisTopM - lowestM);
}

/** Elevation of the sample nearest to `fraction` of the length. */
export function getElevationAtFraction(
  { elevationsM }: ElevationProfile,
  fraction: number,
): number | null {
  return elevationsM[Math.round(fraction * (elevationsM.length - 1))] ?? null;
}
