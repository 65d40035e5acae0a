import {
  clampNumber,
  getMetersPerDegreeLon,
  METERS_PER_DEGREE_LAT,
  type Position,
  wrapDegrees,
} from './coordinates';

export interface SegmentProjection {
  /** Location of the nearest point, from 0 at the segment's start to 1 at its end. */
  fraction: number;
  /** Distance from the projected position to the nearest point. */
  offsetM: number;
}

export interface LineProjection extends SegmentProjection {
  segmentIndex: number;
  distanceAlongM: number;
}

/** Nearest point of a segment, in a plane that is tangent at `position`. */
export function projectOntoSegment(
  position: Position,
  start: Position,
  end: Position,
): SegmentProjection {
  const metersPerDegreeLon = getMetersPerDegreeLon(position[1]);
  const startX = wrapDegrees(start[0] - position[0]) * metersPerDegreeLon;
  const startY = (start[1] - position[1]) * METERS_PER_DEGREE_LAT;
  const deltaX = wrapDegrees(end[0] - start[0]) * metersPerDegreeLon;
  const deltaY = (end[1] - start[1]) * METERS_PER_DEGREE_LAT;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const fraction =
    squaredLength > 0 ? clampNumber(-(startX * deltaX + startY * deltaY) / squaredLength, 0, 1) : 0;
  const nearestX = startX + deltaX * fraction;
  const nearestY = startY + deltaY * fraction;
  return { fraction, offsetM: Math.sqrt(nearestX * nearestX + nearestY * nearestY) };
}

/** Nearest point of a line of at least two points, by linear scan. The earliest of equals wins. */
export function projectOntoLine(
  position: Position,
  line: readonly Position[],
  cumulativeDistancesM: ArrayLike<number>,
): LineProjection {
  let segmentIndex = 0;
  let nearest: SegmentProjection = { fraction: 0, offsetM: Infinity };
  for (let index = 0; index < line.length - 1; index++) {
    const projection = projectOntoSegment(position, line[index], line[index + 1]);
    if (projection.offsetM < nearest.offsetM) {
      nearest = projection;
      segmentIndex = index;
    }
  }
  const startM = cumulativeDistancesM[segmentIndex];
  const endM = cumulativeDistancesM[segmentIndex + 1];
  return { ...nearest, segmentIndex, distanceAlongM: startM + (endM - startM) * nearest.fraction };
}
