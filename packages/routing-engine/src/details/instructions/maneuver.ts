import type { Instruction } from '@fernmile/contracts';

export type TurnDirection = Pick<Instruction, 'type' | 'turnModifier'>;

/** An instruction before it is numbered and put into words. */
export interface Maneuver {
  distanceM: number;
  direction: TurnDirection;
  /** Name of the way before the maneuver. */
  fromStreetName?: string;
  streetName?: string;
  roundaboutExit?: number;
  /** Where the route leaves the roundabout. */
  exitDistanceM?: number;
  nodeRef?: string;
  nextNodeRef?: string;
}

export const MIN_SLIGHT_ANGLE_DEG = 20;
export const MIN_TURN_ANGLE_DEG = 50;
const MIN_SHARP_ANGLE_DEG = 130;

export const STRAIGHT: TurnDirection = { type: 'straight' };
export const U_TURN: TurnDirection = { type: 'u_turn' };

/** Positive is to the right. Never a U-turn: however sharp, a turn onto another way has a side. */
export function classifyAngle(angleDeg: number): TurnDirection {
  const magnitudeDeg = Math.abs(angleDeg);
  if (magnitudeDeg < MIN_SLIGHT_ANGLE_DEG) return STRAIGHT;
  if (magnitudeDeg < MIN_TURN_ANGLE_DEG) {
    return { type: angleDeg > 0 ? 'slight_right' : 'slight_left' };
  }
  const type = angleDeg > 0 ? 'right' : 'left';
  return magnitudeDeg < MIN_SHARP_ANGLE_DEG ? { type } : { type, turnModifier: 'sharp' };
}
