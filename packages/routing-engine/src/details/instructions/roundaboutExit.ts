import {
  getHeadNode,
  getOriginalEdgeCount,
  getOutgoingEdges,
  getTailNode,
  isReversedEdge,
  toEdge,
} from '../../graph';
import type { ActivityGraph } from '../../profiles/activityGraph';
import { allowsDirection } from '../../tags/oneWay';
import { PROMINENCE } from '../../tags/prominence';
import type { EdgeSpan } from '../routeTrace';

/**
 * The arm that leaves the roundabout of `ringSpan` at `node`, if any. Footpaths, cycle tracks and
 * driveways are not arms of a road roundabout. An arm that is split into an entry and an exit
 * counts at the half that comes first, which for a walker going against the traffic is the entry.
 */
function findExitEdge(
  activityGraph: ActivityGraph,
  ringSpan: EdgeSpan,
  node: number,
): number | undefined {
  const { graph } = activityGraph;
  const isWithTraffic = allowsDirection(
    ringSpan.rule.way.trafficDirections,
    isReversedEdge(ringSpan.directedEdge),
  );
  const minProminence = Math.min(PROMINENCE.street, ringSpan.rule.prominence);
  return getOutgoingEdges(graph, node).find((directedEdge) => {
    const { way, prominence } = activityGraph.getRule(directedEdge);
    if (way.isRoundabout || toEdge(directedEdge) >= getOriginalEdgeCount(graph)) return false;
    if (prominence < minProminence && way.roadClass !== 'service') return false;
    return allowsDirection(way.trafficDirections, isReversedEdge(directedEdge) === isWithTraffic);
  });
}

/** The 1-based number of the exit `exitSpan`, which the route reaches over `ringSpans`. */
export function countRoundaboutExits(
  activityGraph: ActivityGraph,
  ringSpans: readonly EdgeSpan[],
  exitSpan: EdgeSpan,
): number {
  const { graph } = activityGraph;
  const [firstSpan, ...laterSpans] = ringSpans;
  // Where both halves of a split arm are mapped as two-way, they lead to the same node.
  const passedArmNodes = new Set(
    laterSpans
      .flatMap(
        (span) =>
          findExitEdge(activityGraph, firstSpan, getTailNode(graph, span.directedEdge)) ?? [],
      )
      .map((directedEdge) => getHeadNode(graph, directedEdge)),
  );
  const { directedEdge, rule } = exitSpan;
  const isOneWaySecondHalf =
    rule.way.trafficDirections !== 'both' &&
    rule.prominence >= PROMINENCE.street &&
    findExitEdge(activityGraph, firstSpan, getTailNode(graph, directedEdge)) === undefined;
  const isArmCounted = isOneWaySecondHalf || passedArmNodes.has(getHeadNode(graph, directedEdge));
  return isArmCounted ? Math.max(1, passedArmNodes.size) : passedArmNodes.size + 1;
}
