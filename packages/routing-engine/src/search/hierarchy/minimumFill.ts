import FlatQueue from 'flatqueue';

import { getHeadNode, type RoadGraph } from '../../graph';

/** Road nodes that are joined by edges which already have their rank. */
interface Cluster {
  nodes: number[];
  /** The directed edges that leave the cluster. */
  boundaryEdges: number[];
  isMerged: boolean;
}

interface Merge {
  first: Cluster;
  second: Cluster;
  /** The directed edges from `first` to `second`. */
  cutEdges: number[];
}

/** A cluster has a shortcut for each pair of boundary edges, so the count grows by this much. */
function getFill({ first, second, cutEdges }: Merge): number {
  const firstSize = first.boundaryEdges.length;
  const secondSize = second.boundaryEdges.length;
  const mergedSize = firstSize + secondSize - 2 * cutEdges.length;
  return mergedSize ** 2 - firstSize ** 2 - secondSize ** 2;
}

/**
 * Orders the edges inside a small cell greedily: it always merges the two clusters that add the
 * fewest shortcuts. Returns the cut of each merge, least important first.
 */
export function orderByMinimumFill(graph: RoadGraph, nodes: Uint32Array): number[][] {
  const clusterByNode = new Map<number, Cluster>();
  const queue = new FlatQueue<Merge>();

  function addCluster(clusterNodes: number[], outgoingEdges: Iterable<number>): void {
    const cluster: Cluster = { nodes: clusterNodes, boundaryEdges: [], isMerged: false };
    for (const node of clusterNodes) clusterByNode.set(node, cluster);
    const merges: Merge[] = [];
    for (const directedEdge of outgoingEdges) {
      const neighbor = clusterByNode.get(getHeadNode(graph, directedEdge));
      if (neighbor === cluster) continue;
      cluster.boundaryEdges.push(directedEdge);
      if (!neighbor) continue;
      const merge = merges.find(({ second }) => second === neighbor);
      if (merge) merge.cutEdges.push(directedEdge);
      else merges.push({ first: cluster, second: neighbor, cutEdges: [directedEdge] });
    }
    for (const merge of merges) queue.push(merge, getFill(merge));
  }

  for (const node of nodes) {
    addCluster(
      [node],
      graph.outgoingEdges.subarray(
        graph.nodeOutgoingOffsets[node],
        graph.nodeOutgoingOffsets[node + 1],
      ),
    );
  }
  const cuts: number[][] = [];
  for (let merge = queue.pop(); merge; merge = queue.pop()) {
    const { first, second, cutEdges } = merge;
    if (first.isMerged || second.isMerged) continue;
    first.isMerged = second.isMerged = true;
    cuts.push(cutEdges);
    addCluster(first.nodes.concat(second.nodes), first.boundaryEdges.concat(second.boundaryEdges));
  }
  return cuts;
}
