import { getDistanceM, interpolatePosition } from '@fernmile/geometry';
import FlatQueue from 'flatqueue';

import type { ElevationSource, OsmPosition } from '../../osmFeatures';
import { followsTerrain } from '../../tags/wayAttributes';
import { getWayAttributes } from '../attributeLookup';
import {
  getEdgeCount,
  getHeadNode,
  getNodeCount,
  getNodePosition,
  getOutgoingEdges,
  getPointPosition,
  getTailNode,
  type RoadGraph,
  toDirectedEdge,
  toEdge,
} from '../roadGraph';

/** The resolution of 3-arc-second SRTM. */
const MAX_POINT_SPACING_M = 90;
/** Longer than any road tunnel. */
const MAX_STRUCTURE_LENGTH_M = 30_000;

/** Subdivides long segments where the terrain is known, so that a straight road shows its hills. */
export function densifyLine(line: OsmPosition[], elevationSource: ElevationSource): OsmPosition[] {
  const denseLine = [line[0]];
  for (let index = 1; index < line.length; index++) {
    const [from, to] = [line[index - 1], line[index]];
    const partCount = Math.ceil(getDistanceM(from, to) / MAX_POINT_SPACING_M);
    if (partCount > 1 && elevationSource.getElevationM(...from) !== null) {
      for (let part = 1; part < partCount; part++) {
        denseLine.push(interpolatePosition(from, to, part / partCount));
      }
    }
    denseLine.push(to);
  }
  return denseLine;
}

/** 1 for each node that touches a way at ground level; 0 inside a tunnel or on a bridge. */
function findGroundNodes(graph: RoadGraph): Uint8Array {
  const groundFlags = new Uint8Array(getNodeCount(graph));
  graph.headNodes.forEach((node, directedEdge) => {
    if (getWayAttributes(graph, toEdge(directedEdge)).structure === 'none') groundFlags[node] = 1;
  });
  return groundFlags;
}

/** Distance from `portalNode` to each node of the bridges and tunnels that begin there. */
function measureStructure(
  graph: RoadGraph,
  portalNode: number,
  groundFlags: Uint8Array,
): Map<number, number> {
  const distancesM = new Map<number, number>();
  const queue = new FlatQueue<[node: number, distanceM: number]>();
  queue.push([portalNode, 0], 0);
  for (let entry = queue.pop(); entry; entry = queue.pop()) {
    const [node, distanceM] = entry;
    if (distancesM.has(node) || distanceM > MAX_STRUCTURE_LENGTH_M) continue;
    distancesM.set(node, distanceM);
    for (const directedEdge of getOutgoingEdges(graph, node)) {
      const headNode = getHeadNode(graph, directedEdge);
      const headDistanceM = distanceM + graph.edgeLengthsM[toEdge(directedEdge)];
      if (!groundFlags[headNode]) queue.push([headNode, headDistanceM], headDistanceM);
    }
  }
  return distancesM;
}

/**
 * Terrain height of each node. A node on a bridge or in a tunnel takes the inverse-distance mean
 * of the portals, which between two portals is linear. NaN where unknown.
 */
export function getNodeElevations(
  graph: RoadGraph,
  elevationSource: ElevationSource,
): Float32Array {
  const groundFlags = findGroundNodes(graph);
  const terrainM = new Float32Array(getNodeCount(graph)).map(
    (_, node) => elevationSource.getElevationM(...getNodePosition(graph, node)) ?? NaN,
  );
  const portalNodes = graph.headNodes.filter(
    (node, directedEdge) => groundFlags[node] && !groundFlags[getTailNode(graph, directedEdge)],
  );
  const weightedSums = new Float64Array(terrainM.length);
  const weights = new Float64Array(terrainM.length);
  for (const portalNode of new Set(portalNodes)) {
    if (Number.isNaN(terrainM[portalNode])) continue;
    for (const [node, distanceM] of measureStructure(graph, portalNode, groundFlags)) {
      const weight = 1 / Math.max(1, distanceM);
      weightedSums[node] += weight * terrainM[portalNode];
      weights[node] += weight;
    }
  }
  return terrainM.map((elevationM, node) =>
    groundFlags[node] || weights[node] === 0 ? elevationM : weightedSums[node] / weights[node],
  );
}

/** Terrain height of each point, but linear between the nodes of a bridge, tunnel or waterway. */
export function getPointElevations(
  graph: RoadGraph,
  nodeElevationsM: Float32Array,
  elevationSource: ElevationSource,
): Float32Array {
  const elevationsM = new Float32Array(graph.pointLonsE7.length);
  const { edgePointOffsets } = graph;
  for (let edge = 0; edge < getEdgeCount(graph); edge++) {
    const isOnTerrain = followsTerrain(getWayAttributes(graph, edge));
    const startM = nodeElevationsM[getTailNode(graph, toDirectedEdge(edge, false))];
    const endM = nodeElevationsM[getHeadNode(graph, toDirectedEdge(edge, false))];
    const gradient = (endM - startM) / (graph.edgeLengthsM[edge] || 1);
    for (let point = edgePointOffsets[edge]; point < edgePointOffsets[edge + 1]; point++) {
      elevationsM[point] = isOnTerrain
        ? (elevationSource.getElevationM(...getPointPosition(graph, point)) ?? NaN)
        : startM + gradient * graph.pointDistancesM[point];
    }
  }
  return elevationsM;
}
