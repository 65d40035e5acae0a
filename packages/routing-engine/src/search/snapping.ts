import type { Activity } from '@fernmile/contracts';
import { findSegmentIndex, interpolatePosition, type Position } from '@fernmile/geometry';

import { getPointPosition, getWayAttributes, type RoadGraph } from '../graph';
import { isLastResortEdge } from '../profiles';
import { CLOSED_COMPONENT_ID, SMALL_COMPONENT_ID } from './components';
import { type EdgeProjection, findNearbyEdges, projectOntoEdge } from './edgeIndex';
import { getComponentId, type RoutingNetwork } from './routingNetwork';

/** At a node, `offsetM` is exactly 0 or exactly the edge's length. */
export interface SnappedPosition extends EdgeProjection {
  position: [lon: number, lat: number];
}

export interface SnapOptions {
  maxDistanceM?: number;
  acceptsEdge?: (edge: number) => boolean;
}

export const MAX_SNAP_DISTANCE_M = 1000;
const INITIAL_RADIUS_M = 20;
const RADIUS_GROWTH_FACTOR = 3;
/** A position this close to a node may leave it, or reach it, on any of its edges. */
const NODE_TOLERANCE_M = 2;
/** A tap on the map means the way on the surface, so these count as farther away than they are. */
const FERRY_PENALTY_M = 100;
const TUNNEL_PENALTY_M = 15;
/** A cyclist's tap beside a street means the street, not its sidewalk. */
const LAST_RESORT_PENALTY_M = 30;

function getPenaltyM(graph: RoadGraph, activity: Activity, edge: number): number {
  const { roadClass, structure } = getWayAttributes(graph, edge);
  if (roadClass === 'ferry') return FERRY_PENALTY_M;
  if (isLastResortEdge(graph, activity, edge)) return LAST_RESORT_PENALTY_M;
  return structure === 'tunnel' ? TUNNEL_PENALTY_M : 0;
}

function roundOffsetToNode(offsetM: number, lengthM: number): number {
  const nodeOffsetM = offsetM < lengthM / 2 ? 0 : lengthM;
  return Math.abs(offsetM - nodeOffsetM) <= NODE_TOLERANCE_M ? nodeOffsetM : offsetM;
}

function toSnappedPosition(graph: RoadGraph, projection: EdgeProjection): SnappedPosition {
  const { edge, distanceM } = projection;
  const offsetM = roundOffsetToNode(projection.offsetM, graph.edgeLengthsM[edge]);
  const firstPoint = graph.edgePointOffsets[edge];
  const distancesM = graph.pointDistancesM.subarray(firstPoint, graph.edgePointOffsets[edge + 1]);
  const index = findSegmentIndex(distancesM, offsetM);
  const position = interpolatePosition(
    getPointPosition(graph, firstPoint + index),
    getPointPosition(graph, firstPoint + index + 1),
    (offsetM - distancesM[index]) / (distancesM[index + 1] - distancesM[index] || 1),
  );
  return { edge, offsetM, distanceM, position };
}

/** The nearest point of an edge that is open to `activity`, or `null` when none is within reach. */
export function snapPosition(
  network: RoutingNetwork,
  activity: Activity,
  position: Position,
  { maxDistanceM = MAX_SNAP_DISTANCE_M, acceptsEdge }: SnapOptions = {},
): SnappedPosition | null {
  const { graph, edgeIndex } = network;
  let nearest: EdgeProjection | null = null;
  let nearestScoreM = Infinity;
  let radiusM = 0;
  while (radiusM < Math.min(nearestScoreM, maxDistanceM)) {
    const grownRadiusM = Math.max(INITIAL_RADIUS_M, radiusM * RADIUS_GROWTH_FACTOR);
    radiusM = Math.min(grownRadiusM, nearestScoreM, maxDistanceM);
    for (const edge of findNearbyEdges(edgeIndex, position, radiusM)) {
      if (getComponentId(network, activity, edge) === CLOSED_COMPONENT_ID) continue;
      if (acceptsEdge && !acceptsEdge(edge)) continue;
      const projection = projectOntoEdge(graph, edge, position);
      if (projection.distanceM > Math.min(nearestScoreM, maxDistanceM)) continue;
      const scoreM = projection.distanceM + getPenaltyM(graph, activity, edge);
      if (scoreM < nearestScoreM) [nearest, nearestScoreM] = [projection, scoreM];
    }
  }
  return nearest && toSnappedPosition(graph, nearest);
}

/** Like `snapPosition`, but ignores isolated paths and other fragments of the network. */
export function snapToLargeComponent(
  network: RoutingNetwork,
  activity: Activity,
  position: Position,
  { maxDistanceM, acceptsEdge }: SnapOptions = {},
): SnappedPosition | null {
  return snapPosition(network, activity, position, {
    maxDistanceM,
    acceptsEdge: (edge) =>
      getComponentId(network, activity, edge) < SMALL_COMPONENT_ID && (acceptsEdge?.(edge) ?? true),
  });
}
