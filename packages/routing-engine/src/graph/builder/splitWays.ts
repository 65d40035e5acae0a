import type { OsmPosition } from '../../osmFeatures';
import { getHeadNode, getTailNode, type RoadGraph, toDirectedEdge } from '../roadGraph';
import { findSortedIndex } from '../sortedArrays';
import { type EdgeArrays, EdgeStore } from './edgeStore';
import type { StoredWay } from './wayStore';

type Adjacency = Pick<RoadGraph, 'nodeOutgoingOffsets' | 'outgoingEdges'>;
type NodeCoordinates = Pick<RoadGraph, 'nodeLonsE7' | 'nodeLatsE7'>;

/** Groups the directed edges by tail node, with a counting sort. */
export function buildAdjacency(edges: Pick<RoadGraph, 'headNodes'>, nodeCount: number): Adjacency {
  const nodeOutgoingOffsets = new Uint32Array(nodeCount + 1);
  // Every edge has both directions, so a node is as often a head as a tail.
  for (const node of edges.headNodes) nodeOutgoingOffsets[node + 1]++;
  for (let node = 0; node < nodeCount; node++) {
    nodeOutgoingOffsets[node + 1] += nodeOutgoingOffsets[node];
  }
  const nextOffsets = nodeOutgoingOffsets.slice();
  const outgoingEdges = new Uint32Array(edges.headNodes.length);
  for (let directedEdge = 0; directedEdge < outgoingEdges.length; directedEdge++) {
    outgoingEdges[nextOffsets[getTailNode(edges, directedEdge)]++] = directedEdge;
  }
  return { nodeOutgoingOffsets, outgoingEdges };
}

function getNodeCoordinates(edges: EdgeArrays, nodeCount: number): NodeCoordinates {
  const nodePoints = new Uint32Array(nodeCount);
  for (let edge = 0; edge < edges.edgeLengthsM.length; edge++) {
    const directedEdge = toDirectedEdge(edge, false);
    nodePoints[getTailNode(edges, directedEdge)] = edges.edgePointOffsets[edge];
    nodePoints[getHeadNode(edges, directedEdge)] = edges.edgePointOffsets[edge + 1] - 1;
  }
  return {
    nodeLonsE7: new Int32Array(nodeCount).map((_, node) => edges.pointLonsE7[nodePoints[node]]),
    nodeLatsE7: new Int32Array(nodeCount).map((_, node) => edges.pointLatsE7[nodePoints[node]]),
  };
}

/**
 * Cuts `ways` into edges at `junctionIds`. The index of an id in `junctionIds` is its node.
 * `refineLine` may add points to the line of each edge.
 */
export function splitWays(
  ways: Iterable<StoredWay>,
  junctionIds: Float64Array,
  refineLine: (line: OsmPosition[]) => OsmPosition[],
): EdgeArrays & Adjacency & NodeCoordinates {
  const edgeStore = new EdgeStore();
  let nodeCount = junctionIds.length;
  for (const way of ways) {
    let startIndex = 0;
    let tailNode = findSortedIndex(junctionIds, way.nodeIds[0]);
    for (let index = 1; index < way.nodeIds.length; index++) {
      const headNode = findSortedIndex(junctionIds, way.nodeIds[index]);
      if (headNode < 0) continue;
      if (headNode === tailNode) {
        // An extra node divides a loop, so that every edge joins two different nodes.
        const middleIndex = (startIndex + index) >> 1;
        const firstHalf = way.positions.slice(startIndex, middleIndex + 1);
        edgeStore.addEdge(way, tailNode, nodeCount, refineLine(firstHalf));
        [tailNode, startIndex] = [nodeCount++, middleIndex];
      }
      const line = way.positions.slice(startIndex, index + 1);
      edgeStore.addEdge(way, tailNode, headNode, refineLine(line));
      [tailNode, startIndex] = [headNode, index];
    }
  }
  const edges = edgeStore.toArrays();
  return { ...edges, ...buildAdjacency(edges, nodeCount), ...getNodeCoordinates(edges, nodeCount) };
}
