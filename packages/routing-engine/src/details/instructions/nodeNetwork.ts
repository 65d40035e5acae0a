import { getEdgeTurnAngleDeg, getNodeAttributes, getStreetName, toEdge } from '../../graph';
import type { ActivityGraph } from '../../profiles/activityGraph';
import type { SignpostType } from '../../tags/signposts';
import type { TravelMode } from '../../tags/travelMode';
import { type EdgeSpan, getPassedNode } from '../routeTrace';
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
/** A turn this near a numbered node is the turn at that node. */
const MAX_TURN_OFFSET_M = 20;

function listNodeVisits(
  { graph, profile }: ActivityGraph,
  spans: readonly EdgeSpan[],
): NodeVisit[] {
  const signpost = NETWORK_SIGNPOSTS[profile.mode];
  if (!signpost) return [];
  const visits: NodeVisit[] = [];
  let signpostedM = 0;
  let wasSignposted = false;
  spans.forEach(({ rule, startM, endM }, spanIndex) => {
    const isSignposted = rule.way.signposts.includes(signpost);
    const node = isSignposted || wasSignposted ? getPassedNode(graph, spans, spanIndex) : -1;
    const nodeRef = node < 0 ? undefined : getNodeAttributes(graph, node)?.nodeRefs[profile.mode];
    if (nodeRef !== undefined) {
      const previous = visits.at(-1);
      const isSameJunction =
        previous?.nodeRef === nodeRef && startM - previous.startM <= MAX_JUNCTION_LENGTH_M;
      if (isSameJunction) previous.endM = startM;
      else visits.push({ nodeRef, spanIndex, startM, endM: startM, signpostedM });
    }
    if (isSignposted) signpostedM += endM - startM;
    wasSignposted = isSignposted;
  });
  return visits;
}

/** The first maneuver within `visit`. Adds one to `maneuvers` if the route just carries on. */
function getOrAddManeuver(
  { graph }: ActivityGraph,
  spans: readonly EdgeSpan[],
  visit: NodeVisit,
  maneuvers: Maneuver[],
): Maneuver {
  const existing = maneuvers.find(
    ({ distanceM, exitDistanceM = distanceM, nodeRef }) =>
      nodeRef === undefined &&
      exitDistanceM >= visit.startM - MAX_TURN_OFFSET_M &&
      distanceM <= visit.endM + MAX_TURN_OFFSET_M,
  );
  if (existing) return existing;
  const { directedEdge } = spans[visit.spanIndex];
  const angleDeg = getEdgeTurnAngleDeg(
    graph,
    spans[visit.spanIndex - 1].directedEdge,
    directedEdge,
  );
  const maneuver = {
    distanceM: visit.startM,
    direction: classifyAngle(angleDeg),
    streetName: getStreetName(graph, toEdge(directedEdge)),
  };
  maneuvers.push(maneuver);
  return maneuver;
}

/** Marks the maneuver at each numbered junction of the activity's node network. */
export function addNodeRefs(
  activityGraph: ActivityGraph,
  spans: readonly EdgeSpan[],
  maneuvers: Maneuver[],
): void {
  const visits = listNodeVisits(activityGraph, spans);
  visits.forEach((visit, index) => {
    const maneuver = getOrAddManeuver(activityGraph, spans, visit, maneuvers);
    maneuver.nodeRef = visit.nodeRef;
    const next = visits.at(index + 1);
    if (!next) return;
    const signpostedShare = (next.signpostedM - visit.signpostedM) / (next.startM - visit.startM);
    if (signpostedShare >= MIN_SIGNPOSTED_SHARE) maneuver.nextNodeRef = next.nodeRef;
  });
}
