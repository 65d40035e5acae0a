import type { RouteLine } from '../routeLine';
import { measureTurnDeg } from './lineAngles';
import { classifyAngle, type Maneuver, STRAIGHT, U_TURN } from './maneuver';

/** Nodes within this distance look like one junction: a staggered crossing or a traffic island. */
const MAX_JUNCTION_SIZE_M = 12;
const ARM_LENGTH_M = 20;
const MAX_STRAIGHT_ANGLE_DEG = 30;
const MIN_U_TURN_ANGLE_DEG = 165;

function isPlainTurn(maneuver: Maneuver): boolean {
  return maneuver.roundaboutExit === undefined && maneuver.direction !== U_TURN;
}

function combineManeuvers(line: RouteLine, first: Maneuver, last: Maneuver): Maneuver {
  const angleDeg = measureTurnDeg(line, first.distanceM, last.distanceM, ARM_LENGTH_M);
  let direction = classifyAngle(angleDeg);
  if (Math.abs(angleDeg) <= MAX_STRAIGHT_ANGLE_DEG) direction = STRAIGHT;
  if (Math.abs(angleDeg) >= MIN_U_TURN_ANGLE_DEG) direction = U_TURN;
  return { ...first, direction, streetName: last.streetName };
}

/** Replaces the turns at the several nodes of one junction with their net effect. */
export function mergeCompoundJunctions(line: RouteLine, maneuvers: Maneuver[]): Maneuver[] {
  const merged: Maneuver[] = [];
  for (const maneuver of maneuvers) {
    const previous = merged.at(-1);
    const isSameJunction =
      previous !== undefined &&
      maneuver.distanceM - previous.distanceM <= MAX_JUNCTION_SIZE_M &&
      isPlainTurn(previous) &&
      isPlainTurn(maneuver);
    if (isSameJunction) merged[merged.length - 1] = combineManeuvers(line, previous, maneuver);
    else merged.push(maneuver);
  }
  return merged;
}
