import type { RoutePoint } from '@fernmile/contracts';
import {
  findSegmentIndex,
  getBearingDeg,
  getMetersPerDegreeLon,
  getPositionAtDistance,
  METERS_PER_DEGREE_LAT,
  type Position,
  projectOntoSegment,
  wrapDegrees,
} from '@fernmile/geometry';
import Flatbush from 'flatbush';

/** The index ranks segments by bounding box, so several are measured to find the nearest. */
const NEAREST_SEGMENT_COUNT = 24;

export interface RouteLine {
  /** No two consecutive points are equal. */
  points: readonly RoutePoint[];
  cumulativeDistancesM: Float64Array;
  spatialIndex: Flatbush;
}

/** A point of the line that is nearer to a position than the points before and after it. */
export interface LinePass {
  segmentIndex: number;
  progressM: number;
  offsetM: number;
}

/** Meters east and north of `origin`. Relative longitudes keep the antimeridian continuous. */
function toIndexCoordinates(origin: Position, position: Position): { x: number; y: number } {
  return {
    x: wrapDegrees(position[0] - origin[0]) * getMetersPerDegreeLon(origin[1]),
    y: (position[1] - origin[1]) * METERS_PER_DEGREE_LAT,
  };
}

export function createRouteLine(
  points: readonly RoutePoint[],
  cumulativeDistancesM: Float64Array,
): RouteLine {
  const spatialIndex = new Flatbush(points.length - 1);
  let start = { x: 0, y: 0 };
  for (let index = 1; index < points.length; index++) {
    const end = toIndexCoordinates(points[0], points[index]);
    spatialIndex.add(
      Math.min(start.x, end.x),
      Math.min(start.y, end.y),
      Math.max(start.x, end.x),
      Math.max(start.y, end.y),
    );
    start = end;
  }
  spatialIndex.finish();
  return { points, cumulativeDistancesM, spatialIndex };
}

export function getLinePosition(line: RouteLine, progressM: number): Position {
  return getPositionAtDistance(line.points, line.cumulativeDistancesM, progressM);
}

export function getLineBearingDeg(line: RouteLine, fromM: number, toM: number): number {
  return getBearingDeg(getLinePosition(line, fromM), getLinePosition(line, toM));
}

export function sliceLine(line: RouteLine, fromM: number, toM: number): Position[] {
  const innerPoints = line.points.slice(
    findSegmentIndex(line.cumulativeDistancesM, fromM) + 1,
    findSegmentIndex(line.cumulativeDistancesM, toM) + 1,
  );
  return [getLinePosition(line, fromM), ...innerPoints, getLinePosition(line, toM)];
}

export function getSegmentBearingDeg({ points }: RouteLine, segmentIndex: number): number {
  return getBearingDeg(points[segmentIndex], points[segmentIndex + 1]);
}

function projectOntoLineSegment(
  { points, cumulativeDistancesM }: RouteLine,
  position: Position,
  segmentIndex: number,
): LinePass & { fraction: number } {
  const { fraction, offsetM } = projectOntoSegment(
    position,
    points[segmentIndex],
    points[segmentIndex + 1],
  );
  const startM = cumulativeDistancesM[segmentIndex];
  const progressM = startM + (cumulativeDistancesM[segmentIndex + 1] - startM) * fraction;
  return { segmentIndex, progressM, offsetM, fraction };
}

/** Every pass within `radiusM` of `position` and before `maxProgressM`, in route order. */
export function findPasses(
  line: RouteLine,
  position: Position,
  radiusM: number,
  maxProgressM: number,
): LinePass[] {
  const origin = line.points[0];
  const { x, y } = toIndexCoordinates(origin, position);
  const radiusX = (radiusM * getMetersPerDegreeLon(origin[1])) / getMetersPerDegreeLon(position[1]);
  const projections = line.spatialIndex
    .search(x - radiusX, y - radiusM, x + radiusX, y + radiusM)
    .filter((segmentIndex) => line.cumulativeDistancesM[segmentIndex] < maxProgressM)
    .sort((first, second) => first - second)
    .map((segmentIndex) => projectOntoLineSegment(line, position, segmentIndex));

  return projections.filter(({ segmentIndex, fraction, offsetM }, index) => {
    if (offsetM > radiusM) return false;
    // A vertex belongs to the segment that it ends, and counts if the line leads away after it.
    if (fraction === 0) return projections[index - 1]?.segmentIndex !== segmentIndex - 1;
    const next = projections.at(index + 1);
    return fraction < 1 || next?.segmentIndex !== segmentIndex + 1 || next.fraction === 0;
  });
}

export function selectNearestPass(passes: readonly LinePass[]): LinePass {
  return passes.reduce((nearest, pass) => (pass.offsetM < nearest.offsetM ? pass : nearest));
}

/** The nearest point before `maxProgressM`, at any distance from `position`. */
export function findNearestPass(
  line: RouteLine,
  position: Position,
  maxProgressM: number,
): LinePass {
  const { x, y } = toIndexCoordinates(line.points[0], position);
  const segmentIndexes = line.spatialIndex.neighbors(
    x,
    y,
    NEAREST_SEGMENT_COUNT,
    Infinity,
    (segmentIndex) => line.cumulativeDistancesM[segmentIndex] < maxProgressM,
  );
  return selectNearestPass(
    segmentIndexes.map((segmentIndex) => projectOntoLineSegment(line, position, segmentIndex)),
  );
}
