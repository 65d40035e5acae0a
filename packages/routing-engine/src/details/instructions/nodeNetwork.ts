import {
  getHeadNode,
  getNodeAttributes,
  getStreetName,
  getTailNode,
  type RoadGraph,
  toEdge,
} from '../../graph';
import type { ActivityGraph } from '../../profiles/activityGraph';
import type { SignpostType } from '../../tags/signposts';
import type { TravelMode } from '../../tags/travelMode';
import { type EdgeSpan, getPassedNode, type RouteTrace } from '../routeTrace';
import { measureTurnDeg } from './lineAngles';
import { classifyAngle, type Maneuver } from './maneuver';

/** A passage through a numbered junction. A large one has several nodes with the same number. */
interface NodeVisit {
  nodeRef: string;
  spanIndex: number;
  startM: number;
  endM: number;
  /** Length of the route's signposted ways before `startM`. */
  signpostedM: number;
}

const NETWORK_SIGNPOSTS: Partial<Record<TravelMode, SignpostType>> = {
  foot: 'walking',
  bicycle: 'cycling',
  horse: 'riding',
  inline_skates: 'skating',
  canoe: 'paddling',
  boat: 'boating',
};

const MAX_JUNCTION_LENGTH_M = 400;
/** "Toward 47" tells users to follow the signs, so the route must nearly do the same. */
const MIN_SIGNPOSTED_SHARE = 0.85;
/** A turn, start or arrival this near a numbered node is at that node. */
const MAX_NODE_OFFSET_M = 25;
const ARM_LENGTH_M = 20;

/**
 * The node before `spans[index]`, or -1. `spans.length` gives the node after the last span. A
 * route that starts or ends near a node counts as visiting it, since a tap is rarely exact.
 */
function getVisitedNode(graph: RoadGraph, spans: readonly EdgeSpan[], index: number): number {
  if (index > 0 && index < spans.length) return getPassedNode(graph, spans, index);
  const { directedEdge, startM, endM } = spans[index === 0 ? 0 : index - 1];
  const untraveledM = graph.edgeLengthsM[toEdge(directedEdge)] - (endM - startM);
  if (untraveledM > MAX_NODE_OFFSET_M) return -1;
  return index === 0 ? getTailNode(graph, directedEdge) : getHeadNode(graph, directedEdge);
}

function listNodeVisits(
  { graph, profile }: ActivityGraph,
  spans: readonly EdgeSpan[],
): NodeVisit[] {
  const signpost = NETWORK_SIGNPOSTS[profile.mode];
  if (!signpost || spans.length === 0) return [];
  const visits: NodeVisit[] = [];
  let signpostedM = 0;
  let wasSignposted = false;
  for (let spanIndex = 0; spanIndex <= spans.length; spanIndex++) {
    const span = spans.at(spanIndex);
    const isSignposted = span !== undefined && span.rule.way.signposts.includes(signpost);
    const node = isSignposted || wasSignposted ? getVisitedNode(graph, spans, spanIndex) : -1;
    const nodeRef = node < 0 ? undefined : getNodeAttributes(graph, node)?.nodeRefs[profile.mode];
    if (nodeRef !== undefined) {
      const startM = span?.startM ?? spans[spanIndex - 1].endM;
      const previous = visits.at(-1);
      const isSameJunction =
        previous?.nodeRef === nodeRef && startM - previous.startM <= MAX_JUNCTION_LENGTH_M;
      if (isSameJunction) previous.endM = startM;
      else visits.push({ nodeRef, spanIndex, startM, endM: startM, signpostedM });
    }
    if (isSignposted) signpostedM += span.endM - span.startM;
    wasSignposted = isSignposted;
  }
  return visits;
}

/** The first maneuver within `visit`. Adds one to `maneuvers` if the route just carries on. */
function getOrAddManeuver(
  { graph }: ActivityGraph,
  { line, spans }: RouteTrace,
  visit: NodeVisit,
  maneuvers: Maneuver[],
): Maneuver {
  const existing = maneuvers.find(
    ({ distanceM, exitDistanceM = distanceM, nodeRef }) =>
      nodeRef === undefined &&
      exitDistanceM >= visit.startM - MAX_NODE_OFFSET_M &&
      distanceM <= visit.endM + MAX_NODE_OFFSET_M,
  );
  if (existing) return existing;
  const span = spans.at(visit.spanIndex);
  const maneuver = {
    distanceM: visit.startM,
    direction: classifyAngle(measureTurnDeg(line, visit.startM, visit.startM, ARM_LENGTH_M)),
    streetName: span && getStreetName(graph, toEdge(span.directedEdge)),
  };
  maneuvers.push(maneuver);
  return maneuver;
}

/** Marks the maneuver at each numbered junction of the activity's node network. */
export function addNodeRefs(
  activityGraph: ActivityGraph,
  trace: RouteTrace,
  maneuvers: Maneuver[],
): void {
  const visits = listNodeVisits(activityGraph, trace.spans);
  visits.forEach((visit, index) => {
    const maneuver = getOrAddManeuver(activityGraph, trace, visit, maneuvers);
    maneuver.nodeRef = visit.nodeRef;
    const next = visits.at(index + 1);
    if (!next || next.nodeRef === visit.nodeRef) return;
    const signpostedShare = (next.signpostedM - visit.signpostedM) / (next.startM - visit.startM);
    if (signpostedShare >= MIN_SIGNPOSTED_SHARE) maneuver.nextNodeRef = next.nodeRef;
  });
}
