import { getNodeCount, getTailNode, reverseEdge, type RoadGraph } from '../../graph';

export interface Cut {
  /** The edges between the two sides, each directed away from the source side. */
  directedEdges: number[];
  sourceSideNodes: Uint32Array;
}

const UNVISITED = 0;
const VISITED = 1;
const SOURCE = 2;
const SINK = 3;

/**
 * Minimum edge cuts by augmenting paths, with a capacity of 1 on every edge. A search stays inside
 * one cell because the edges of earlier cuts are removed.
 */
export class MinimumCutFinder {
  /** Per directed edge: 1 without flow, 0 or 2 with flow, and 0 in both directions once removed. */
  private readonly residualCapacities: Uint8Array;
  private readonly nodeStates: Uint8Array;
  private readonly parentEdges: Uint32Array;
  private readonly queue: Uint32Array;
  private queueLength = 0;

  constructor(private readonly graph: RoadGraph) {
    this.residualCapacities = new Uint8Array(graph.headNodes.length).fill(1);
    this.nodeStates = new Uint8Array(getNodeCount(graph));
    this.parentEdges = new Uint32Array(getNodeCount(graph));
    this.queue = new Uint32Array(getNodeCount(graph));
  }

  /** Separates the first `terminalCount` of a cell's `nodes` from the last `terminalCount`. */
  findCut(nodes: Uint32Array, terminalCount: number): Cut {
    const { nodeStates, queue, residualCapacities } = this;
    for (let index = 0; index < nodes.length; index++) nodeStates[nodes[index]] = UNVISITED;
    for (let index = 0; index < terminalCount; index++) {
      nodeStates[nodes[index]] = SOURCE;
      nodeStates[nodes[nodes.length - 1 - index]] = SINK;
      queue[index] = nodes[index];
    }
    this.queueLength = terminalCount;

    const flowEdges: number[] = [];
    let sinkEdges: number[];
    do {
      sinkEdges = this.searchResidualGraph(terminalCount);
      for (const sinkEdge of sinkEdges) this.augmentPath(sinkEdge, flowEdges);
    } while (sinkEdges.length > 0);

    for (const directedEdge of flowEdges) {
      residualCapacities[directedEdge] = residualCapacities[reverseEdge(directedEdge)] = 1;
    }
    return {
      directedEdges: [...new Set(flowEdges.filter((edge) => this.leavesSourceSide(edge)))],
      sourceSideNodes: queue.slice(0, this.queueLength),
    };
  }

  removeEdges(directedEdges: readonly number[]): void {
    for (const directedEdge of directedEdges) {
      this.residualCapacities[directedEdge] = 0;
      this.residualCapacities[reverseEdge(directedEdge)] = 0;
    }
  }

  /** Breadth-first search from all sources. Returns the directed edges on which it met a sink. */
  private searchResidualGraph(sourceCount: number): number[] {
    const { nodeStates, parentEdges, queue, residualCapacities } = this;
    const { nodeOutgoingOffsets, outgoingEdges, headNodes } = this.graph;
    for (let index = sourceCount; index < this.queueLength; index++) {
      nodeStates[queue[index]] = UNVISITED;
    }

    const sinkEdges: number[] = [];
    let queueLength = sourceCount;
    for (let queueIndex = 0; queueIndex < queueLength; queueIndex++) {
      const node = queue[queueIndex];
      for (let index = nodeOutgoingOffsets[node]; index < nodeOutgoingOffsets[node + 1]; index++) {
        const directedEdge = outgoingEdges[index];
        if (residualCapacities[directedEdge] === 0) continue;
        const headNode = headNodes[directedEdge];
        if (nodeStates[headNode] === SINK) sinkEdges.push(directedEdge);
        if (nodeStates[headNode] !== UNVISITED) continue;
        nodeStates[headNode] = VISITED;
        parentEdges[headNode] = directedEdge;
        queue[queueLength++] = headNode;
      }
    }
    this.queueLength = queueLength;
    return sinkEdges;
  }

  /** Sends one unit along the search tree, unless another path of this search saturated an edge. */
  private augmentPath(sinkEdge: number, flowEdges: number[]): void {
    const path = [sinkEdge];
    let node = getTailNode(this.graph, sinkEdge);
    while (this.nodeStates[node] !== SOURCE) {
      const parentEdge = this.parentEdges[node];
      if (this.residualCapacities[parentEdge] === 0) return;
      path.push(parentEdge);
      node = getTailNode(this.graph, parentEdge);
    }
    for (const directedEdge of path) {
      this.residualCapacities[directedEdge]--;
      this.residualCapacities[reverseEdge(directedEdge)]++;
      flowEdges.push(directedEdge);
    }
  }

  private leavesSourceSide(directedEdge: number): boolean {
    const tailNode = getTailNode(this.graph, directedEdge);
    return (
      this.isOnSourceSide(tailNode) && !this.isOnSourceSide(this.graph.headNodes[directedEdge])
    );
  }

  private isOnSourceSide(node: number): boolean {
    return this.nodeStates[node] === SOURCE || this.nodeStates[node] === VISITED;
  }
}
