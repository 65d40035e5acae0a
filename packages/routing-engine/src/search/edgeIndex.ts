import {
  clampNumber,
  expandBoundingBox,
  getMetersPerDegreeLon,
  METERS_PER_DEGREE_LAT,
  type Position,
  splitAtAntimeridian,
  wrapDegrees,
} from '@fernmile/geometry';
import Flatbush from 'flatbush';

import { E7_PER_DEGREE, getOriginalEdgeCount, type RoadGraph } from '../graph';

/** An R-tree of the edges' bounding boxes; `null` for a graph without edges. */
export type EdgeIndex = Flatbush | null;

/** The point of an edge that is nearest to a position. */
export interface EdgeProjection {
  edge: number;
  /** Distance along the edge from its first point. */
  offsetM: number;
  /** Distance from the projected position. */
  distanceM: number;
}

const HALF_CIRCLE_E7 = 180 * E7_PER_DEGREE;

export function buildEdgeIndex(graph: RoadGraph): EdgeIndex {
  const { edgePointOffsets, pointLonsE7, pointLatsE7 } = graph;
  const edgeCount = getOriginalEdgeCount(graph);
  if (edgeCount === 0) return null;
  const edgeIndex = new Flatbush(edgeCount, undefined, Int32Array);
  for (let edge = 0; edge < edgeCount; edge++) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let point = edgePointOffsets[edge]; point < edgePointOffsets[edge + 1]; point++) {
      west = Math.min(west, pointLonsE7[point]);
      east = Math.max(east, pointLonsE7[point]);
      south = Math.min(south, pointLatsE7[point]);
      north = Math.max(north, pointLatsE7[point]);
    }
    const crossesAntimeridian = east - west > HALF_CIRCLE_E7;
    if (crossesAntimeridian) edgeIndex.add(-HALF_CIRCLE_E7, south, HALF_CIRCLE_E7, north);
    else edgeIndex.add(west, south, east, north);
  }
  edgeIndex.finish();
  return edgeIndex;
}

/** The edges whose bounding boxes lie within `radiusM` of `position`. */
export function findNearbyEdges(
  edgeIndex: EdgeIndex,
  position: Position,
  radiusM: number,
): number[] {
  if (!edgeIndex) return [];
  const [lon, lat] = position;
  const [edges, edgesPastAntimeridian] = splitAtAntimeridian(
    expandBoundingBox([lon, lat, lon, lat], radiusM),
  ).map(([west, south, east, north]) =>
    edgeIndex.search(
      west * E7_PER_DEGREE,
      south * E7_PER_DEGREE,
      east * E7_PER_DEGREE,
      north * E7_PER_DEGREE,
    ),
  );
  return edgesPastAntimeridian ? [...new Set([...edges, ...edgesPastAntimeridian])] : edges;
}

/** Like `projectOntoLine`, but on the graph's arrays: map matching calls it millions of times. */
export function projectOntoEdge(
  graph: RoadGraph,
  edge: number,
  position: Position,
): EdgeProjection {
  const { edgePointOffsets, pointLonsE7, pointLatsE7, pointDistancesM } = graph;
  const metersPerDegreeLon = getMetersPerDegreeLon(position[1]);
  const firstPoint = edgePointOffsets[edge];
  let minSquaredDistance = Infinity;
  let offsetM = 0;
  let startX = 0;
  let startY = 0;
  for (let point = firstPoint; point < edgePointOffsets[edge + 1]; point++) {
    const endX = wrapDegrees(pointLonsE7[point] / E7_PER_DEGREE - position[0]) * metersPerDegreeLon;
    const endY = (pointLatsE7[point] / E7_PER_DEGREE - position[1]) * METERS_PER_DEGREE_LAT;
    if (point > firstPoint) {
      const deltaX = endX - startX;
      const deltaY = endY - startY;
      const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;
      const fraction = clampNumber(-(startX * deltaX + startY * deltaY) / squaredLength, 0, 1);
      const squaredDistance = (startX + deltaX * fraction) ** 2 + (startY + deltaY * fraction) ** 2;
      if (squaredDistance < minSquaredDistance) {
        const startM = pointDistancesM[point - 1];
        minSquaredDistance = squaredDistance;
        offsetM = startM + (pointDistancesM[point] - startM) * fraction;
      }
    }
    startX = endX;
    startY = endY;
  }
  return { edge, offsetM, distanceM: Math.sqrt(minSquaredDistance) };
}
