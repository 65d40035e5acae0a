import {
  findEdgeCopies,
  getHeadNode,
  getOriginalDirectedEdge,
  getOutgoingEdges,
  getTailNode,
  reverseEdge,
  type RoadGraph,
  toDirectedEdge,
  toEdge,
} from '../graph';
import type { CostModel } from '../profiles';
import type { SnappedPosition } from './snapping';

/** A position with a direction of travel. */
export interface DirectedPosition {
  directedEdge: number;
  /** Distance from the tail node. */
  offsetM: number;
}

function findNode(graph: RoadGraph, { edge, offsetM }: SnappedPosition): number | null {
  const forwardEdge = toDirectedEdge(edge, false);
  if (offsetM === 0) return getTailNode(graph, forwardEdge);
  return offsetM === graph.edgeLengthsM[edge] ? getHeadNode(graph, forwardEdge) : null;
}

function listDirections(graph: RoadGraph, { edge, offsetM }: SnappedPosition): DirectedPosition[] {
  return [
    { directedEdge: toDirectedEdge(edge, false), offsetM },
    { directedEdge: toDirectedEdge(edge, true), offsetM: graph.edgeLengthsM[edge] - offsetM },
  ];
}

/**
 * The ways to leave `from`. A route that reached it on `arrivalEdge` may reverse, but otherwise
 * obeys the same barriers and turn restrictions as a route without this waypoint.
 */
export function listDepartures(
  graph: RoadGraph,
  getTurnCost: CostModel['getTurnCost'],
  from: SnappedPosition,
  arrivalEdge: number | undefined,
): DirectedPosition[] {
  const node = findNode(graph, from);
  const departures =
    node === null
      ? listDirections(graph, from)
      : Array.from(getOutgoingEdges(graph, node), (directedEdge) => ({ directedEdge, offsetM: 0 }));
  if (arrivalEdge === undefined) return departures;

  const originalEdge = getOriginalDirectedEdge(graph, arrivalEdge);
  if (node === null) {
    return departures.map(({ directedEdge, offsetM }) => ({
      directedEdge: directedEdge === originalEdge ? arrivalEdge : directedEdge,
      offsetM,
    }));
  }
  return departures.filter(
    ({ directedEdge }) =>
      directedEdge === reverseEdge(originalEdge) ||
      getTurnCost(arrivalEdge, directedEdge) < Infinity,
  );
}

/** The ways to reach `to`. */
export function listArrivals(graph: RoadGraph, to: SnappedPosition): DirectedPosition[] {
  const node = findNode(graph, to);
  if (node !== null) {
    return Array.from(getOutgoingEdges(graph, node), (directedEdge) => ({
      directedEdge: reverseEdge(directedEdge),
      offsetM: graph.edgeLengthsM[toEdge(directedEdge)],
    }));
  }
  const arrivals = listDirections(graph, to);
  for (const { directedEdge, offsetM } of [...arrivals]) {
    for (const copy of findEdgeCopies(graph, directedEdge)) {
      arrivals.push({ directedEdge: copy, offsetM });
    }
  }
  return arrivals;
}
