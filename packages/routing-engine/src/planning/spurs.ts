import {
  type EdgePath,
  getOriginalDirectedEdge,
  getTraveledLengthM,
  reverseEdge,
  type RoadGraph,
  toEdge,
} from '../graph';
import type { Router } from '../search';

/** A longer out-and-back section is a stop that the user intends, not an inaccurate tap. */
const MAX_SPUR_LENGTH_M = 30;

/** The section at the start of `departure` that retraces the end of `arrival`. */
function measureSpur(
  graph: RoadGraph,
  arrival: EdgePath,
  departure: EdgePath,
): { edgeCount: number; lengthM: number } {
  const maxEdgeCount = Math.min(arrival.directedEdges.length, departure.directedEdges.length) - 1;
  let edgeCount = 0;
  let lengthM = 0;
  while (edgeCount < maxEdgeCount) {
    const inboundEdge = arrival.directedEdges[arrival.directedEdges.length - 1 - edgeCount];
    const returnEdge = reverseEdge(getOriginalDirectedEdge(graph, inboundEdge));
    if (getOriginalDirectedEdge(graph, departure.directedEdges[edgeCount]) !== returnEdge) break;
    lengthM += getTraveledLengthM(graph, departure, edgeCount);
    edgeCount++;
  }
  return { edgeCount, lengthM };
}

function trimSpur(
  router: Router,
  arrival: EdgePath,
  departure: EdgePath,
  maxSpurLengthM: number,
): [EdgePath, EdgePath] {
  const { graph } = router.network;
  const { edgeCount, lengthM } = measureSpur(graph, arrival, departure);
  if (edgeCount === 0 || lengthM > maxSpurLengthM) return [arrival, departure];

  const arrivalEdges = arrival.directedEdges.slice(0, -edgeCount);
  const departureEdges = departure.directedEdges.slice(edgeCount);
  const lastEdge = arrivalEdges[arrivalEdges.length - 1];
  if (!router.isTurnAllowed(lastEdge, departureEdges[0])) return [arrival, departure];
  return [
    { ...arrival, directedEdges: arrivalEdges, endOffsetM: graph.edgeLengthsM[toEdge(lastEdge)] },
    { ...departure, directedEdges: departureEdges, startOffsetM: 0 },
  ];
}

/** Removes each short detour into a side street that only serves to touch a waypoint. */
export function trimWaypointSpurs(
  router: Router,
  legs: readonly EdgePath[],
  maxSpurLengthM = MAX_SPUR_LENGTH_M,
): EdgePath[] {
  const trimmedLegs = [...legs];
  for (let index = 1; index < legs.length; index++) {
    const [arrival, departure] = trimmedLegs.slice(index - 1, index + 1);
    trimmedLegs.splice(index - 1, 2, ...trimSpur(router, arrival, departure, maxSpurLengthM));
  }
  return trimmedLegs;
}
