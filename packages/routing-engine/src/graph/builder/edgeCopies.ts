import { getNodeCount, type RoadGraph, toDirectedEdge, toEdge } from '../roadGraph';
import type { NumberArray } from './numberList';
import { buildAdjacency } from './splitWays';

function appendValues<Values extends NumberArray>(array: Values, values: number[]): Values {
  const ArrayType = array.constructor as new (length: number) => Values;
  const extendedArray = new ArrayType(array.length + values.length);
  extendedArray.set(array);
  extendedArray.set(values, array.length);
  return extendedArray;
}

function repeatElements<Values extends NumberArray>(array: Values, indexes: number[]): Values {
  const values = indexes.map((index) => array[index]);
  return appendValues(array, values);
}

/** Returns `graph` with a parallel copy of the edge of each of the sorted `directedEdges`. */
export function appendEdgeCopies(graph: RoadGraph, directedEdges: readonly number[]): RoadGraph {
  const edges = directedEdges.map(toEdge);
  const bothDirections = edges.flatMap((edge) => [
    toDirectedEdge(edge, false),
    toDirectedEdge(edge, true),
  ]);
  const { edgePointOffsets } = graph;
  const points: number[] = [];
  const pointOffsets: number[] = [];
  for (const edge of edges) {
    for (let point = edgePointOffsets[edge]; point < edgePointOffsets[edge + 1]; point++) {
      points.push(point);
    }
    pointOffsets.push(graph.pointLonsE7.length + points.length);
  }
  const headNodes = repeatElements(graph.headNodes, bothDirections);
  return {
    ...graph,
    ...buildAdjacency({ headNodes }, getNodeCount(graph)),
    headNodes,
    departureBearings: repeatElements(graph.departureBearings, bothDirections),
    ascentsM: repeatElements(graph.ascentsM, bothDirections),
    edgeWayIds: repeatElements(graph.edgeWayIds, edges),
    edgeAttributeIds: repeatElements(graph.edgeAttributeIds, edges),
    edgeNameIds: repeatElements(graph.edgeNameIds, edges),
    edgeLengthsM: repeatElements(graph.edgeLengthsM, edges),
    edgeSceneryScores: repeatElements(graph.edgeSceneryScores, edges),
    edgeNuisanceScores: repeatElements(graph.edgeNuisanceScores, edges),
    edgePointOffsets: appendValues(edgePointOffsets, pointOffsets),
    pointLonsE7: repeatElements(graph.pointLonsE7, points),
    pointLatsE7: repeatElements(graph.pointLatsE7, points),
    pointElevationsM: repeatElements(graph.pointElevationsM, points),
    pointDistancesM: repeatElements(graph.pointDistancesM, points),
    copiedDirectedEdges: Uint32Array.from(directedEdges),
  };
}
