import {
  clampNumber,
  findSegmentIndex,
  getDistanceM,
  interpolatePosition,
  type Position,
} from '@fernmile/geometry';

import type { CandidateFinder } from './candidates';

/** How a line relates to the ways that it follows, estimated from a sample of its segments. */
export interface LineModel {
  /** Standard deviation of a point's distance from its way. */
  noiseM: number;
  /** The points are via points, as in a GPX `rte`: the way between two of them need not be straight. */
  isSparse: boolean;
}

const SAMPLE_COUNT = 100;
const MAX_SEGMENT_WEIGHT_M = 200;
const SAMPLE_RADIUS_M = 40;
const MIN_NOISE_M = 0.5;
const MAX_NOISE_M = 15;
/** Ratio of a normal distribution's standard deviation to its median absolute deviation. */
const DEVIATIONS_PER_MEDIAN = 1.4826;
const MIN_SPARSE_SPACING_M = 50;

function getMedian(values: readonly number[]): number {
  return values.toSorted((first, second) => first - second)[values.length >> 1] ?? 0;
}

/** Samples by length, so that the many points of a pause do not dominate. Nor does one long gap. */
function sampleSegmentIndexes(line: readonly Position[]): number[] {
  const cumulativeWeights = new Float64Array(line.length);
  for (let index = 1; index < line.length; index++) {
    const weight = Math.min(getDistanceM(line[index - 1], line[index]), MAX_SEGMENT_WEIGHT_M);
    cumulativeWeights[index] = cumulativeWeights[index - 1] + weight;
  }
  const sampleSpacing = cumulativeWeights[line.length - 1] / SAMPLE_COUNT;
  return Array.from({ length: SAMPLE_COUNT }, (_, sampleIndex) =>
    findSegmentIndex(cumulativeWeights, (sampleIndex + 0.5) * sampleSpacing),
  );
}

export function estimateLineModel(
  line: readonly Position[],
  findCandidates: CandidateFinder,
): LineModel {
  function getOffsetM(position: Position): number {
    return Math.min(...findCandidates(position, SAMPLE_RADIUS_M).map(({ distanceM }) => distanceM));
  }

  const segments = sampleSegmentIndexes(line)
    .map((index) => ({
      start: line[index],
      end: line[index + 1],
      offsetM: getOffsetM(line[index]),
    }))
    .filter(({ offsetM }) => offsetM < Infinity);

  const noiseM = DEVIATIONS_PER_MEDIAN * getMedian(segments.map(({ offsetM }) => offsetM));
  const spacingM = getMedian(segments.map(({ start, end }) => getDistanceM(start, end)));
  // A line that was matched before also has long segments, but they lie on straight ways.
  const isSparse =
    spacingM > MIN_SPARSE_SPACING_M &&
    getMedian(segments.map(({ start, end }) => getOffsetM(interpolatePosition(start, end, 0.5)))) >
      MIN_NOISE_M;
  return { noiseM: clampNumber(noiseM, MIN_NOISE_M, MAX_NOISE_M), isSparse };
}
