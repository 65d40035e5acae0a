import { getBearingDeg, getDistanceM, getTurnAngleDeg, simplifyLine } from '@fernmile/geometry';

import type { RouteLine } from '../routeLine';
import type { PointRange } from '../routeTrace';
import { classifyAngle, type Maneuver, U_TURN } from './maneuver';

type Vertex = [lon: number, lat: number, pointIndex: number];

/** Above the noise of a GPS recording, and below the size of a street corner. */
const SIMPLIFICATION_TOLERANCE_M = 10;
/** Straight-line distance, so that the scribble of a pause in a recording has no effect. */
const ARM_LENGTH_M = 30;
/** Bounds the search for the end of an arm through a long pause. */
const MAX_ARM_POINT_COUNT = 250;
const MIN_CORNER_ANGLE_DEG = 40;
const MIN_U_TURN_ANGLE_DEG = 165;
/** Douglas-Peucker takes quadratic time on some lines, so a long line is simplified in parts. */
const MAX_SIMPLIFIED_POINT_COUNT = 1000;

/** Indexes of the points that define the shape of `range`, with both of its ends. */
function listVertexIndexes({ points }: RouteLine, { firstIndex, lastIndex }: PointRange): number[] {
  const indexes = [firstIndex];
  for (let start = firstIndex; start < lastIndex; start += MAX_SIMPLIFIED_POINT_COUNT) {
    const vertices = points
      .slice(start, Math.min(lastIndex, start + MAX_SIMPLIFIED_POINT_COUNT) + 1)
      .map(([lon, lat], offset): Vertex => [lon, lat, start + offset]);
    const keptVertices = simplifyLine(vertices, SIMPLIFICATION_TOLERANCE_M).slice(1);
    indexes.push(...keptVertices.map(([, , pointIndex]) => pointIndex));
  }
  return indexes;
}

/** Bearing to the nearest point in direction `step` that is an arm's length away, or `null`. */
function getArmBearingDeg({ points }: RouteLine, index: number, step: 1 | -1): number | null {
  for (let count = 1; count <= MAX_ARM_POINT_COUNT; count++) {
    const armIndex = index + count * step;
    if (armIndex < 0 || armIndex >= points.length) break;
    if (getDistanceM(points[index], points[armIndex]) < ARM_LENGTH_M) continue;
    return getBearingDeg(points[index], points[armIndex]);
  }
  return null;
}

function measureCornerDeg(line: RouteLine, index: number): number {
  const backwardDeg = getArmBearingDeg(line, index, -1);
  const forwardDeg = getArmBearingDeg(line, index, 1);
  if (backwardDeg === null || forwardDeg === null) return 0;
  return getTurnAngleDeg(backwardDeg + 180, forwardDeg);
}

/** Without junctions to go by, each distinct corner of the line is a maneuver. */
export function listShapeManeuvers(line: RouteLine, range: PointRange): Maneuver[] {
  const corners: { index: number; angleDeg: number }[] = [];
  for (const index of listVertexIndexes(line, range)) {
    const angleDeg = measureCornerDeg(line, index);
    if (Math.abs(angleDeg) < MIN_CORNER_ANGLE_DEG) continue;
    const previous = corners.at(-1);
    if (
      !previous ||
      getDistanceM(line.points[previous.index], line.points[index]) >= ARM_LENGTH_M
    ) {
      corners.push({ index, angleDeg });
    } else if (Math.abs(angleDeg) > Math.abs(previous.angleDeg)) {
      corners[corners.length - 1] = { index, angleDeg };
    }
  }
  return corners.map(({ index, angleDeg }) => ({
    distanceM: line.distancesM[index],
    direction: Math.abs(angleDeg) >= MIN_U_TURN_ANGLE_DEG ? U_TURN : classifyAngle(angleDeg),
  }));
}
