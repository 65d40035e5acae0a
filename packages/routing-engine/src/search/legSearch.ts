import { type EdgePath, getHeadNode, getOutgoingEdges, type RoadGraph, toEdge } from '../graph';
import type { CostModel } from '../profiles';
import { type DirectedPosition, listArrivals, listDepartures } from './legEndpoints';
import type { PathSearch, SearchEndpoint } from './pathSearch';
import type { SnappedPosition } from './snapping';

/** A search algorithm with the costs that it minimizes. */
export interface WeightedSearch extends CostModel {
  graph: RoadGraph;
  searchPath: PathSearch;
}

interface Leg extends EdgePath {
  cost: number;
}

interface LegEndpoint extends SearchEndpoint {
  position: DirectedPosition;
}

/** Cost from the tail node of the directed edge to the position. */
function getPartialCost(
  search: WeightedSearch,
  { directedEdge, offsetM }: DirectedPosition,
): number {
  const lengthM = search.graph.edgeLengthsM[toEdge(directedEdge)];
  return offsetM > 0 ? Math.round((search.getEdgeCost(directedEdge) * offsetM) / lengthM) : 0;
}

/** The search starts after the first turn, so that it can return to the departure's own edge. */
function listSources(search: WeightedSearch, departures: DirectedPosition[]): LegEndpoint[] {
  const { graph, getEdgeCost, getTurnCost } = search;
  const sources: LegEndpoint[] = [];
  for (const position of departures) {
    const costToNode = getEdgeCost(position.directedEdge) - getPartialCost(search, position);
    const node = getHeadNode(graph, position.directedEdge);
    for (const directedEdge of getOutgoingEdges(graph, node)) {
      const cost = costToNode + getTurnCost(position.directedEdge, directedEdge);
      const isAllowed = cost + getEdgeCost(directedEdge) < Infinity;
      if (isAllowed) sources.push({ directedEdge, cost, position });
    }
  }
  return sources;
}

function findCheapestPosition(endpoints: LegEndpoint[], directedEdge: number): DirectedPosition {
  return endpoints
    .filter((endpoint) => endpoint.directedEdge === directedEdge)
    .reduce((best, endpoint) => (endpoint.cost < best.cost ? endpoint : best)).position;
}

function findMultiEdgeLeg(
  search: WeightedSearch,
  departures: DirectedPosition[],
  arrivals: DirectedPosition[],
): Leg | null {
  const sources = listSources(search, departures);
  const targets = arrivals.map((position) => ({
    directedEdge: position.directedEdge,
    cost: getPartialCost(search, position),
    position,
  }));
  const result = search.searchPath(sources, targets);
  if (!result) return null;

  const { directedEdges, cost } = result;
  const departure = findCheapestPosition(sources, directedEdges[0]);
  const arrival = findCheapestPosition(targets, directedEdges[directedEdges.length - 1]);
  return {
    directedEdges: [departure.directedEdge].concat(directedEdges),
    startOffsetM: departure.offsetM,
    endOffsetM: arrival.offsetM,
    cost,
  };
}

/** The cheapest leg between two different positions, or `null` when they are not connected. */
export function searchLeg(
  search: WeightedSearch,
  from: SnappedPosition,
  to: SnappedPosition,
  arrivalEdge?: number,
): Leg | null {
  const { graph, getEdgeCost, getTurnCost } = search;
  const [departures, arrivals] = [
    listDepartures(graph, getTurnCost, from, arrivalEdge),
    listArrivals(graph, to),
  ].map((positions) =>
    positions.filter(({ directedEdge }) => getEdgeCost(directedEdge) < Infinity),
  );

  let bestLeg = findMultiEdgeLeg(search, departures, arrivals);
  for (const departure of departures) {
    const { directedEdge, offsetM: startOffsetM } = departure;
    const arrival = arrivals.find((position) => position.directedEdge === directedEdge);
    if (!arrival || arrival.offsetM < startOffsetM) continue;
    const cost = getPartialCost(search, arrival) - getPartialCost(search, departure);
    if (bestLeg && bestLeg.cost < cost) continue;
    bestLeg = { directedEdges: [directedEdge], startOffsetM, endOffsetM: arrival.offsetM, cost };
  }
  return bestLeg;
}
