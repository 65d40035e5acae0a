import type { Position } from '@fernmile/geometry';

import { getEdgePoint } from '../details/routeLine';
import { reverseEdge, type RoadGraph, toEdge } from '../graph';
import type { PathLabel } from './cycleSearch';

/** A position on a cycle that can become a waypoint. */
interface CyclePoint {
  position: Position;
  distanceM: number;
  isUTurn: boolean;
}

/** A planned leg follows its part of the cycle when their lengths differ by at most this share. */
const LEG_LENGTH_TOLERANCE = 0.005;

/** Both ends, each U-turn, and the middle of every other edge, where snapping is unambiguous. */
function listCyclePoints(graph: RoadGraph, start: Position, cycle: PathLabel): CyclePoint[] {
  const points: CyclePoint[] = [{ position: start, distanceM: cycle.distanceM, isUTurn: false }];
  for (let next = cycle; next.previous?.previous; next = next.previous) {
    const { directedEdge, distanceM } = next.previous;
    const isUTurn = next.directedEdge === reverseEdge(directedEdge);
    const lengthM = graph.edgeLengthsM[toEdge(directedEdge)];
    const offsetM = isUTurn ? lengthM : lengthM / 2;
    const position = getEdgePoint(graph, directedEdge, offsetM);
    points.push({ position, distanceM: distanceM - lengthM + offsetM, isUTurn });
  }
  points.push({ position: start, distanceM: 0, isUTurn: false });
  return points.reverse();
}

/** Halves `points` until the planned leg between the ends of each part follows that part. */
function selectWaypoints(
  points: CyclePoint[],
  planLegM: (from: Position, to: Position) => number,
): Position[] {
  if (points.length <= 2) return [];
  const [first, last] = [points[0], points[points.length - 1]];
  const lengthRatio = planLegM(first.position, last.position) / (last.distanceM - first.distanceM);
  if (Math.abs(lengthRatio - 1) <= LEG_LENGTH_TOLERANCE) return [];
  const uTurnIndex = points.slice(1, -1).findIndex(({ isUTurn }) => isUTurn);
  const splitIndex = uTurnIndex >= 0 ? 1 + uTurnIndex : points.length >> 1;
  return [
    ...selectWaypoints(points.slice(0, splitIndex + 1), planLegM),
    points[splitIndex].position,
    ...selectWaypoints(points.slice(splitIndex), planLegM),
  ];
}

/** Waypoints through which the planner follows `cycle`. `planLegM` gives the length of a planned leg. */
export function listCycleWaypoints(
  graph: RoadGraph,
  start: Position,
  cycle: PathLabel,
  planLegM: (from: Position, to: Position) => number,
): Position[] {
  return selectWaypoints(listCyclePoints(graph, start, cycle), planLegM);
}
