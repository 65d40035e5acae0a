import {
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
 * Whether an arm leaves the roundabout of `ringSpan` at `node`. Footpaths, cycle tracks and
 * driveways are not arms of a road roundabout. An arm that is split into an entry and an exit
 * counts at the half that comes first, which for a walker going against the traffic is the entry.
 */
function hasExit(activityGraph: ActivityGraph, ringSpan: EdgeSpan, node: number): boolean {
  const { graph } = activityGraph;
  const isWithTraffic = allowsDirection(
    ringSpan.rule.way.trafficDirections,
    isReversedEdge(ringSpan.directedEdge),
  );
  const minProminence = Math.min(PROMINENCE.street, ringSpan.rule.prominence);
  return getOutgoingEdges(graph, node).some((directedEdge) => {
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
  const passedCount = laterSpans.filter((span) =>
    hasExit(activityGraph, firstSpan, getTailNode(graph, span.directedEdge)),
  ).length;
  const isSecondHalfOfArm =
    exitSpan.rule.way.trafficDirections !== 'both' &&
    exitSpan.rule.prominence >= PROMINENCE.street &&
    !hasExit(activityGraph, firstSpan, getTailNode(graph, exitSpan.directedEdge));
  return isSecondHalfOfArm ? Math.max(1, passedCount) : passedCount + 1;
}
