import { getStreetName, reverseEdge, toEdge } from '../../graph';
import type { ActivityGraph } from '../../profiles/activityGraph';
import { getPassedNode, type RouteTrace } from '../routeTrace';
import { describeJunction } from './junctionChoice';
import { measureTurnDeg } from './lineAngles';
import { classifyAngle, type Maneuver, STRAIGHT, type TurnDirection, U_TURN } from './maneuver';
import { countRoundaboutExits } from './roundaboutExit';

/** Arms are compared over this length, to see past the flares of their entries and exits. */
const ROUNDABOUT_ARM_LENGTH_M = 50;
const MAX_ACROSS_ANGLE_DEG = 40;
const MIN_RETURN_ANGLE_DEG = 155;

function classifyRoundaboutAngle(angleDeg: number): TurnDirection {
  if (Math.abs(angleDeg) <= MAX_ACROSS_ANGLE_DEG) return STRAIGHT;
  return Math.abs(angleDeg) >= MIN_RETURN_ANGLE_DEG
    ? U_TURN
    : { type: classifyAngle(angleDeg).type };
}

/** Index of the span that leaves the roundabout entered with `spans[entryIndex]`, or -1. */
function findExitIndex(
  { graph }: ActivityGraph,
  { spans }: RouteTrace,
  entryIndex: number,
): number {
  for (let index = entryIndex + 1; index < spans.length; index++) {
    if (getPassedNode(graph, spans, index) < 0) break;
    if (!spans[index].rule.way.isRoundabout) return index;
  }
  return -1;
}

function describeRoundabout(
  activityGraph: ActivityGraph,
  { line, spans }: RouteTrace,
  entryIndex: number,
  exitIndex: number,
): Maneuver {
  const distanceM = spans[entryIndex].startM;
  const exitSpan = spans[exitIndex];
  const angleDeg = measureTurnDeg(line, distanceM, exitSpan.startM, ROUNDABOUT_ARM_LENGTH_M);
  const ringSpans = spans.slice(entryIndex, exitIndex);
  return {
    distanceM,
    direction: classifyRoundaboutAngle(angleDeg),
    streetName: getStreetName(activityGraph.graph, toEdge(exitSpan.directedEdge)),
    roundaboutExit: countRoundaboutExits(activityGraph, ringSpans, exitSpan),
    exitDistanceM: exitSpan.startM,
  };
}

/** The maneuver that leads onto `spans[index]`, or `null` if none is needed. */
function describeTransition(
  activityGraph: ActivityGraph,
  { spans }: RouteTrace,
  index: number,
): Maneuver | null {
  const { graph } = activityGraph;
  const fromEdge = spans[index - 1].directedEdge;
  const { directedEdge, startM } = spans[index];
  let direction: TurnDirection | null = null;
  if (getPassedNode(graph, spans, index) >= 0) {
    direction = describeJunction(activityGraph, fromEdge, directedEdge);
  } else if (directedEdge === reverseEdge(fromEdge) && spans[index - 1].endM === startM) {
    direction = U_TURN;
  }
  if (!direction) return null;
  return {
    distanceM: startM,
    direction,
    fromStreetName: getStreetName(graph, toEdge(fromEdge)),
    streetName: getStreetName(graph, toEdge(directedEdge)),
  };
}

/** The maneuvers on the parts of a route that follow the graph, in order. */
export function listNetworkManeuvers(activityGraph: ActivityGraph, trace: RouteTrace): Maneuver[] {
  const { spans } = trace;
  const maneuvers: Maneuver[] = [];
  for (let index = 1; index < spans.length; index++) {
    const entersRoundabout =
      spans[index].rule.way.isRoundabout && !spans[index - 1].rule.way.isRoundabout;
    const exitIndex = entersRoundabout ? findExitIndex(activityGraph, trace, index) : -1;
    if (exitIndex >= 0) {
      maneuvers.push(describeRoundabout(activityGraph, trace, index, exitIndex));
      index = exitIndex;
    } else {
      const maneuver = describeTransition(activityGraph, trace, index);
      if (maneuver) maneuvers.push(maneuver);
    }
  }
  return maneuvers;
}
