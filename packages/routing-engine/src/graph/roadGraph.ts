/**
 * The road and waterway network of one region. Every field is a typed array, so that the graph
 * can be a set of views on one shared buffer.
 *
 * - A node is a junction, a dead end, or a point with attributes, such as a gate.
 * - An edge is the part of one OSM way between two different nodes, stored in the way's direction.
 * - A directed edge is `2 * edge` along the way and `2 * edge + 1` against it.
 * - The last edges are copies, which encode via-way turn restrictions (see `builder/turnTable.ts`).
 */
export interface RoadGraph {
  nodeLonsE7: Int32Array;
  nodeLatsE7: Int32Array;
  /** Id of the node's `NodeAttributes`; 0 for a node without attributes. */
  nodeAttributeIds: Uint32Array;
  /** Mask of the travel modes for which some turn at the node is forbidden. */
  nodeRestrictionMasks: Uint8Array;
  /** Range of each node in `outgoingEdges`. One element longer than the node count. */
  nodeOutgoingOffsets: Uint32Array;
  /** Every directed edge, open or closed, grouped by its tail node. */
  outgoingEdges: Uint32Array;

  /** Head node of each directed edge. */
  headNodes: Uint32Array;
  /** Direction in which each directed edge leaves its tail node, in 256ths of a circle. */
  departureBearings: Uint8Array;

  /** Ascending, copies aside. Negative for an edge that is not part of an OSM way. */
  edgeWayIds: Float64Array;
  /** Id of the edge's `WayAttributes`. */
  edgeAttributeIds: Uint32Array;
  /** Id of the street name; 0 for an unnamed edge. */
  edgeNameIds: Uint32Array;
  edgeLengthsM: Float32Array;
  /** Smoothed ascent of each directed edge; 0 where the elevation is unknown. */
  ascentsM: Float32Array;
  /** Exposure to water, woodland, parks and viewpoints, from 0 to `MAX_EXPOSURE`. */
  edgeSceneryScores: Uint8Array;
  /** Exposure to busy roads and industrial land, from 0 to `MAX_EXPOSURE`. */
  edgeNuisanceScores: Uint8Array;
  /** Range of each edge's points, both ends included. One element longer than the edge count. */
  edgePointOffsets: Uint32Array;

  pointLonsE7: Int32Array;
  pointLatsE7: Int32Array;
  /** NaN where the elevation is unknown. */
  pointElevationsM: Float32Array;
  /** Distance from the first point of the edge. */
  pointDistancesM: Float32Array;

  /** For each copied edge, the directed edge that it stands for. */
  copiedDirectedEdges: Uint32Array;
  /** Forbidden turns, as three parallel arrays sorted by the first. */
  restrictionFromEdges: Uint32Array;
  restrictionToEdges: Uint32Array;
  restrictionModeMasks: Uint8Array;

  /** String table of the street names. */
  nameBytes: Uint8Array;
  nameOffsets: Uint32Array;
  /** String table of the distinct way and node attributes, each as JSON. */
  attributeBytes: Uint8Array;
  attributeOffsets: Uint32Array;
}

/** Increment when the layout or the meaning of a `RoadGraph` field or attribute changes. */
export const ROAD_GRAPH_VERSION = 1;

/** Coordinates are stored as integer multiples of 1e-7 degrees, the precision of OSM. */
export const E7_PER_DEGREE = 1e7;
export const MAX_EXPOSURE = 255;
export const DEGREES_PER_BEARING_UNIT = 360 / 256;

export function getNodeCount(graph: RoadGraph): number {
  return graph.nodeLonsE7.length;
}

/** Number of edges, copies included. */
export function getEdgeCount(graph: RoadGraph): number {
  return graph.edgeLengthsM.length;
}

/** Number of edges without the copies. Only these belong in a spatial index. */
export function getOriginalEdgeCount(graph: RoadGraph): number {
  return graph.edgeLengthsM.length - graph.copiedDirectedEdges.length;
}

export function toDirectedEdge(edge: number, isReversed: boolean): number {
  return 2 * edge + (isReversed ? 1 : 0);
}

export function toEdge(directedEdge: number): number {
  return directedEdge >>> 1;
}

export function isReversedEdge(directedEdge: number): boolean {
  return (directedEdge & 1) === 1;
}

export function reverseEdge(directedEdge: number): number {
  return directedEdge ^ 1;
}

export function getHeadNode(graph: Pick<RoadGraph, 'headNodes'>, directedEdge: number): number {
  return graph.headNodes[directedEdge];
}

export function getTailNode(graph: Pick<RoadGraph, 'headNodes'>, directedEdge: number): number {
  return graph.headNodes[reverseEdge(directedEdge)];
}

export function getNodeDegree(graph: RoadGraph, node: number): number {
  return graph.nodeOutgoingOffsets[node + 1] - graph.nodeOutgoingOffsets[node];
}

/** Allocates a view, so inner loops read `nodeOutgoingOffsets` instead. */
export function getOutgoingEdges(graph: RoadGraph, node: number): Uint32Array {
  const { nodeOutgoingOffsets } = graph;
  return graph.outgoingEdges.subarray(nodeOutgoingOffsets[node], nodeOutgoingOffsets[node + 1]);
}

export function getNodePosition(graph: RoadGraph, node: number): [lon: number, lat: number] {
  return [graph.nodeLonsE7[node] / E7_PER_DEGREE, graph.nodeLatsE7[node] / E7_PER_DEGREE];
}

export function getPointPosition(
  graph: Pick<RoadGraph, 'pointLonsE7' | 'pointLatsE7'>,
  point: number,
): [lon: number, lat: number] {
  return [graph.pointLonsE7[point] / E7_PER_DEGREE, graph.pointLatsE7[point] / E7_PER_DEGREE];
}

/** Change of direction from `fromEdge` onto `toEdge`, from -180 to 180; positive is to the right. */
export function getEdgeTurnAngleDeg(graph: RoadGraph, fromEdge: number, toEdge: number): number {
  const backwardBearing = graph.departureBearings[reverseEdge(fromEdge)];
  const clockwiseUnits = (graph.departureBearings[toEdge] - backwardBearing) & 0xff;
  return clockwiseUnits * DEGREES_PER_BEARING_UNIT - 180;
}

/** The directed edge that `directedEdge` is a copy of, or `directedEdge` itself. */
export function getOriginalDirectedEdge(graph: RoadGraph, directedEdge: number): number {
  const copyIndex = toEdge(directedEdge) - getOriginalEdgeCount(graph);
  if (copyIndex < 0) return directedEdge;
  return toDirectedEdge(toEdge(graph.copiedDirectedEdges[copyIndex]), isReversedEdge(directedEdge));
}
