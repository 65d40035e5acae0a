import { clampNumber } from './coordinates';

export interface ElevationChange {
  ascentM: number;
  descentM: number;
}

const SAMPLE_SPACING_M = 30;
/** 15,000 km. Bounds the memory that an uploaded line with huge jumps can claim. */
const MAX_INTERVAL_COUNT = 500_000;
/** Nine samples span 270 m, which keeps SRTM noise on flat land near 3 m of ascent per km. */
const SMOOTHING_RADIUS = 4;
/** A rise or fall between two turning points counts only when it is larger than this. */
const MIN_STEP_M = 3;

/** Evenly spaced elevations from the first to the last of `knownIndexes`, linear between them. */
function resampleElevations(
  distancesM: ArrayLike<number>,
  elevationsM: ArrayLike<number>,
  knownIndexes: readonly number[],
): Float64Array {
  const startM = distancesM[knownIndexes[0]];
  const lengthM = distancesM[knownIndexes[knownIndexes.length - 1]] - startM;
  const intervalCount = clampNumber(Math.round(lengthM / SAMPLE_SPACING_M), 1, MAX_INTERVAL_COUNT);
  const samples = new Float64Array(intervalCount + 1);
  let cursor = 1;
  for (let sampleIndex = 0; sampleIndex <= intervalCount; sampleIndex++) {
    const distanceM = startM + (lengthM * sampleIndex) / intervalCount;
    while (cursor < knownIndexes.length - 1 && distancesM[knownIndexes[cursor]] < distanceM) {
      cursor++;
    }
    const before = knownIndexes[cursor - 1];
    const after = knownIndexes[cursor];
    const spanM = distancesM[after] - distancesM[before];
    const fraction = spanM > 0 ? (distanceM - distancesM[before]) / spanM : 0;
    samples[sampleIndex] =
      elevationsM[before] + (elevationsM[after] - elevationsM[before]) * fraction;
  }
  return samples;
}

/** Moving average. The window narrows toward both ends, so a steady climb keeps its full height. */
function smoothSamples(samples: Float64Array): Float64Array {
  const smoothed = new Float64Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    const radius = Math.min(SMOOTHING_RADIUS, index, samples.length - 1 - index);
    let sum = 0;
    for (let other = index - radius; other <= index + radius; other++) sum += samples[other];
    smoothed[index] = sum / (2 * radius + 1);
  }
  return smoothed;
}

/** Sum of the rises of more than `MIN_STEP_M`. A smaller dip does not end a rise. */
function sumRises(samples: Float64Array): number {
  let totalM = 0;
  let troughM = samples[0];
  let peakM = samples[0];
  for (const sample of samples) {
    peakM = Math.max(peakM, sample);
    if (sample >= troughM && peakM - sample <= MIN_STEP_M) continue;
    if (peakM - troughM > MIN_STEP_M) totalM += peakM - troughM;
    troughM = peakM = sample;
  }
  return peakM - troughM > MIN_STEP_M ? totalM + peakM - troughM : totalM;
}

/**
 * Ascent and descent of a profile, independent of its point spacing. `elevationsM` is parallel to
 * the cumulative `distancesM`, with NaN where unknown. `null` if fewer than two values are known.
 */
export function getElevationChange(
  distancesM: ArrayLike<number>,
  elevationsM: ArrayLike<number>,
): ElevationChange | null {
  const knownIndexes: number[] = [];
  for (let index = 0; index < elevationsM.length; index++) {
    if (!Number.isNaN(elevationsM[index])) knownIndexes.push(index);
  }
  if (knownIndexes.length < 2) return null;
  const samples = smoothSamples(resampleElevations(distancesM, elevationsM, knownIndexes));
  const ascentM = sumRises(samples);
  return { ascentM, descentM: sumRises(samples.reverse()) };
}
