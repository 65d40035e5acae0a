import type { RoutePoint } from '@fernmile/contracts';

import {
  type EdgePath,
  getHeadNode,
  getOriginalDirectedEdge,
  getTailNode,
  reverseEdge,
  type RoadGraph,
  toEdge,
} from '../graph';
import type { ActivityGraph } from '../profiles/activityGraph';
import type { WayRule } from '../profiles/wayRule';
import { getEdgePoint, POINT_TOLERANCE_M, RouteLine } from './routeLine';

/** A part of a route that is not on the graph. Its points and elevations are kept as given. */
interface OffNetworkStretch {
  points: readonly RoutePoint[];
}

export type RouteStretch = EdgePath | OffNetworkStretch;

/** The part of a route that lies on one directed edge. Distances are from the route's start. */
export interface EdgeSpan {
  directedEdge: number;
  rule: WayRule;
  startM: number;
  endM: number;
}

/** A part of a route, by the indexes of its end points in the line. */
export interface PointRange {
  firstIndex: number;
  lastIndex: number;
}

/** The line of a route, and what lies under each part of it. */
export interface RouteTrace {
  line: RouteLine;
  spans: EdgeSpan[];
  offNetworkRanges: PointRange[];
}

export function isEdgePath(stretch: RouteStretch): stretch is EdgePath {
  return 'directedEdges' in stretch;
}

/** The node that the route passes between `spans[index - 1]` and `spans[index]`, or -1. */
export function getPassedNode(graph: RoadGraph, spans: readonly EdgeSpan[], index: number): number {
  if (index === 0) return -1;
  const previous = spans[index - 1];
  const { directedEdge, startM } = spans[index];
  const node = getTailNode(graph, directedEdge);
  const isPassed =
    previous.endM === startM &&
    previous.directedEdge !== reverseEdge(directedEdge) &&
    getHeadNode(graph, previous.directedEdge) === node;
  return isPassed ? node : -1;
}

function appendPoints(trace: RouteTrace, points: readonly RoutePoint[]): void {
  const { line, offNetworkRanges } = trace;
  const firstIndex = Math.max(0, line.points.length - 1);
  for (const point of points) line.appendPoint([point[0], point[1], point[2]]);
  const lastIndex = line.points.length - 1;
  if (lastIndex <= firstIndex) return;
  const previousRange = offNetworkRanges.at(-1);
  if (previousRange?.lastIndex === firstIndex) previousRange.lastIndex = lastIndex;
  else offNetworkRanges.push({ firstIndex, lastIndex });
}

function appendPath(trace: RouteTrace, activityGraph: ActivityGraph, path: EdgePath): void {
  const { line, spans } = trace;
  const { graph } = activityGraph;
  const lastIndex = path.directedEdges.length - 1;
  appendPoints(trace, [getEdgePoint(graph, path.directedEdges[0], path.startOffsetM)]);
  for (let index = 0; index <= lastIndex; index++) {
    const directedEdge = getOriginalDirectedEdge(graph, path.directedEdges[index]);
    const fromM = index === 0 ? path.startOffsetM : 0;
    const toM = index === lastIndex ? path.endOffsetM : graph.edgeLengthsM[toEdge(directedEdge)];
    // A path that starts or ends at a node may name an edge there that it does not travel.
    if ((index === 0 || index === lastIndex) && toM - fromM < POINT_TOLERANCE_M) continue;
    const startM = line.lengthM;
    line.appendEdge(graph, directedEdge, fromM, toM);
    const previousSpan = index === 0 ? spans.at(-1) : undefined;
    if (previousSpan?.directedEdge === directedEdge && previousSpan.endM === startM) {
      previousSpan.endM = line.lengthM;
    } else {
      const rule = activityGraph.getRule(directedEdge);
      spans.push({ directedEdge, rule, startM, endM: line.lengthM });
    }
  }
}

/** Joins `stretches` into one line. A gap between two of them is bridged straight. */
export function traceRoute(
  activityGraph: ActivityGraph | undefined,
  stretches: readonly RouteStretch[],
): RouteTrace {
  const trace: RouteTrace = { line: new RouteLine(), spans: [], offNetworkRanges: [] };
  for (const stretch of stretches) {
    if (!isEdgePath(stretch)) appendPoints(trace, stretch.points);
    else if (activityGraph) appendPath(trace, activityGraph, stretch);
    else throw new TypeError('graph is required when stretches contains an edge path');
  }
  if (trace.line.points.length === 0) throw new RangeError('stretches contains no point');
  return trace;
}
