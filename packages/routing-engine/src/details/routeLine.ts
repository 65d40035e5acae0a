import type { RoutePoint } from '@fernmile/contracts';
import { getDistanceM, interpolatePosition } from '@fernmile/geometry';

import { E7_PER_DEGREE, getPointPosition, isReversedEdge, type RoadGraph, toEdge } from '../graph';

/** Points that are closer together than this are one point. */
export const POINT_TOLERANCE_M = 0.05;

/** An elevation as the API reports it: to a decimeter, and `null` for NaN. */
export function toReportedElevation(elevationM: number): number | null {
  return Number.isNaN(elevationM) ? null : Math.round(elevationM * 10) / 10;
}

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * E7_PER_DEGREE) / E7_PER_DEGREE;
}

function getStoredPoint(graph: RoadGraph, point: number): RoutePoint {
  return [
    graph.pointLonsE7[point] / E7_PER_DEGREE,
    graph.pointLatsE7[point] / E7_PER_DEGREE,
    toReportedElevation(graph.pointElevationsM[point]),
  ];
}

/** The point `offsetM` from the tail node of `directedEdge`. */
export function getEdgePoint(graph: RoadGraph, directedEdge: number, offsetM: number): RoutePoint {
  const { pointDistancesM, pointElevationsM } = graph;
  const edge = toEdge(directedEdge);
  const distanceM = isReversedEdge(directedEdge) ? graph.edgeLengthsM[edge] - offsetM : offsetM;
  let after = graph.edgePointOffsets[edge] + 1;
  while (after < graph.edgePointOffsets[edge + 1] - 1 && pointDistancesM[after] < distanceM)
    after++;
  const before = after - 1;
  if (distanceM - pointDistancesM[before] < POINT_TOLERANCE_M) return getStoredPoint(graph, before);
  if (pointDistancesM[after] - distanceM < POINT_TOLERANCE_M) return getStoredPoint(graph, after);
  const segmentLengthM = pointDistancesM[after] - pointDistancesM[before];
  const fraction = (distanceM - pointDistancesM[before]) / segmentLengthM;
  const start = getPointPosition(graph, before);
  const [lon, lat] = interpolatePosition(start, getPointPosition(graph, after), fraction);
  const riseM = pointElevationsM[after] - pointElevationsM[before];
  const elevationM = toReportedElevation(pointElevationsM[before] + riseM * fraction);
  return [roundCoordinate(lon), roundCoordinate(lat), elevationM];
}

/** The geometry of a route under construction, with the distance of each point from its start. */
export class RouteLine {
  readonly points: RoutePoint[] = [];
  readonly distancesM: number[] = [];
  lengthM = 0;

  /** Extends the line straight to `point`, unless it ends there already. */
  appendPoint(point: RoutePoint): void {
    const lastPoint = this.points.at(-1);
    const stepM = lastPoint ? getDistanceM(lastPoint, point) : 0;
    if (!lastPoint || stepM >= POINT_TOLERANCE_M) this.pushPoint(point, this.lengthM + stepM);
  }

  /** Extends the line, which must end at `fromM` on `directedEdge`, along that edge to `toM`. */
  appendEdge(graph: RoadGraph, directedEdge: number, fromM: number, toM: number): void {
    const edge = toEdge(directedEdge);
    const isReversed = isReversedEdge(directedEdge);
    const edgeLengthM = graph.edgeLengthsM[edge];
    const firstPoint = graph.edgePointOffsets[edge];
    const lastPoint = graph.edgePointOffsets[edge + 1] - 1;
    const tailDistanceM = this.lengthM - fromM;
    for (let step = 1; step <= lastPoint - firstPoint; step++) {
      const point = isReversed ? lastPoint - step : firstPoint + step;
      const distanceM = graph.pointDistancesM[point];
      const offsetM = isReversed ? edgeLengthM - distanceM : distanceM;
      if (offsetM > toM + POINT_TOLERANCE_M) break;
      if (tailDistanceM + offsetM - this.lengthM < POINT_TOLERANCE_M) continue;
      this.pushPoint(getStoredPoint(graph, point), tailDistanceM + offsetM);
    }
    if (tailDistanceM + toM - this.lengthM >= POINT_TOLERANCE_M) {
      this.pushPoint(getEdgePoint(graph, directedEdge, toM), tailDistanceM + toM);
    }
  }

  private pushPoint(point: RoutePoint, distanceM: number): void {
    this.points.push(point);
    this.distancesM.push(distanceM);
    this.lengthM = distanceM;
  }
}
