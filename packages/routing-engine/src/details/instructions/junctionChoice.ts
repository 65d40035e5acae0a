import {
  getEdgeTurnAngleDeg,
  getHeadNode,
  getNodeDegree,
  getOriginalEdgeCount,
  isSameStreet,
  reverseEdge,
  toEdge,
} from '../../graph';
import type { ActivityGraph } from '../../profiles/activityGraph';
import { PROMINENCE } from '../../tags/prominence';
import { isWaterwayClass } from '../../tags/roadClass';
import {
  classifyAngle,
  MIN_SLIGHT_ANGLE_DEG,
  MIN_TURN_ANGLE_DEG,
  STRAIGHT,
  type TurnDirection,
} from './maneuver';

/** A way out of a junction, as seen from the way in. */
interface Branch {
  angleDeg: number;
  prominence: number;
  isOpen: boolean;
  isSameStreet: boolean;
  isSlipRoad: boolean;
}

/** From this angle, a slight turn is announced even where it is not one side of a fork. */
const MIN_ANNOUNCED_ANGLE_DEG = 40;
/** A branch that diverges this much more than a nearly straight route is a side road. */
const MIN_SIDE_ROAD_MARGIN_DEG = 35;

function describeBranch(activityGraph: ActivityGraph, fromEdge: number, nextEdge: number): Branch {
  const { graph } = activityGraph;
  const rule = activityGraph.getRule(nextEdge);
  return {
    angleDeg: getEdgeTurnAngleDeg(graph, fromEdge, nextEdge),
    prominence: rule.prominence,
    isOpen: activityGraph.isOpen(nextEdge) && !rule.isDismounted,
    isSameStreet: isSameStreet(graph, toEdge(fromEdge), toEdge(nextEdge)),
    isSlipRoad: rule.way.isSlipRoad,
  };
}

/** The other branches that could be taken for the route: open ones, and closed ones of its size. */
function listAlternatives(
  activityGraph: ActivityGraph,
  fromEdge: number,
  takenEdge: number,
  routeProminence: number,
): Branch[] {
  const { graph } = activityGraph;
  const node = getHeadNode(graph, fromEdge);
  const isOnWater = isWaterwayClass(activityGraph.getRule(fromEdge).way.roadClass);
  const alternatives: Branch[] = [];
  const endOffset = graph.nodeOutgoingOffsets[node + 1];
  for (let offset = graph.nodeOutgoingOffsets[node]; offset < endOffset; offset++) {
    const directedEdge = graph.outgoingEdges[offset];
    if (directedEdge === takenEdge || directedEdge === reverseEdge(fromEdge)) continue;
    if (toEdge(directedEdge) >= getOriginalEdgeCount(graph)) continue;
    const branch = describeBranch(activityGraph, fromEdge, directedEdge);
    const isAlternative =
      branch.prominence >= routeProminence
        ? isWaterwayClass(activityGraph.getRule(directedEdge).way.roadClass) === isOnWater
        : branch.isOpen && branch.prominence > PROMINENCE.driveway;
    if (isAlternative) alternatives.push(branch);
  }
  return alternatives;
}

/** A marked change of direction needs no instruction where it is only the bend of a larger way. */
function describeTurn(
  taken: Branch,
  alternatives: Branch[],
  isContinuation: boolean,
): TurnDirection | null {
  const isBend =
    isContinuation &&
    alternatives.every(
      (branch) =>
        branch.prominence < taken.prominence - 1 ||
        (branch.prominence < taken.prominence && Math.abs(branch.angleDeg) >= MIN_TURN_ANGLE_DEG),
    );
  return isBend ? null : classifyAngle(taken.angleDeg);
}

function isForkBranch(taken: Branch, branch: Branch, isContinuation: boolean): boolean {
  if (!branch.isOpen) return false;
  const marginDeg = Math.abs(branch.angleDeg) - Math.abs(taken.angleDeg);
  if (marginDeg >= MIN_SIDE_ROAD_MARGIN_DEG) return false;
  const passesExit = branch.isSlipRoad && !taken.isSlipRoad && marginDeg > -MIN_SLIGHT_ANGLE_DEG;
  if (passesExit && isContinuation) return false;
  if (!isContinuation || branch.prominence >= taken.prominence) return true;
  // A slightly smaller way competes only where it is clearly the straighter one.
  return branch.prominence === taken.prominence - 1 && marginDeg < -MIN_SLIGHT_ANGLE_DEG;
}

/** Going roughly ahead needs an instruction at a fork, and where the way followed turns off. */
function describeWayAhead(
  taken: Branch,
  alternatives: Branch[],
  isContinuation: boolean,
  fromProminence: number,
): TurnDirection | null {
  let hasForkOnLeft = false;
  let hasForkOnRight = false;
  let leavesMainWay = false;
  for (const branch of alternatives) {
    if (isForkBranch(taken, branch, isContinuation)) {
      hasForkOnLeft ||= branch.angleDeg <= taken.angleDeg;
      hasForkOnRight ||= branch.angleDeg >= taken.angleDeg;
    }
    leavesMainWay ||=
      branch.prominence === fromProminence &&
      (taken.prominence < fromProminence ||
        (branch.isSameStreet && fromProminence >= PROMINENCE.road));
  }
  if (hasForkOnLeft && hasForkOnRight) return STRAIGHT;
  if (hasForkOnLeft) return { type: 'slight_right', turnModifier: 'keep' };
  if (hasForkOnRight) return { type: 'slight_left', turnModifier: 'keep' };
  return leavesMainWay && !taken.isSameStreet ? classifyAngle(taken.angleDeg) : null;
}

/** The instruction for going from `fromEdge` to `takenEdge`; `null` if there is no real choice. */
export function describeJunction(
  activityGraph: ActivityGraph,
  fromEdge: number,
  takenEdge: number,
): TurnDirection | null {
  const { graph } = activityGraph;
  if (getNodeDegree(graph, getHeadNode(graph, fromEdge)) <= 2) return null;
  const fromProminence = activityGraph.getRule(fromEdge).prominence;
  const taken = describeBranch(activityGraph, fromEdge, takenEdge);
  const routeProminence = Math.min(fromProminence, taken.prominence);
  const alternatives = listAlternatives(activityGraph, fromEdge, takenEdge, routeProminence);
  if (alternatives.length === 0) return null;
  const isContinuation = taken.isSameStreet || taken.prominence === fromProminence;
  if (Math.abs(taken.angleDeg) < MIN_TURN_ANGLE_DEG) {
    const direction = describeWayAhead(taken, alternatives, isContinuation, fromProminence);
    if (direction || Math.abs(taken.angleDeg) < MIN_ANNOUNCED_ANGLE_DEG) return direction;
  }
  return describeTurn(taken, alternatives, isContinuation);
}
