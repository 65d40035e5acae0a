import type { InstructionType } from '@fernmile/contracts';

import type { Maneuver, TurnDirection } from './maneuver';

const ACTIONS: Record<InstructionType, string> = {
  start: 'Start',
  left: 'Turn left',
  right: 'Turn right',
  slight_left: 'Bear left',
  slight_right: 'Bear right',
  straight: 'Continue straight',
  u_turn: 'Make a U-turn',
  arrive: 'Arrive at your destination',
};

function formatAction({ type, turnModifier }: TurnDirection): string {
  if (turnModifier === 'sharp') return `Turn sharp ${type}`;
  if (turnModifier === 'keep') return type === 'slight_left' ? 'Keep left' : 'Keep right';
  return ACTIONS[type];
}

function formatTarget({ direction, fromStreetName, streetName, nextNodeRef }: Maneuver): string {
  if (nextNodeRef !== undefined) return `, toward ${nextNodeRef}`;
  if (streetName === undefined) return '';
  if (direction.type === 'start') return ` on ${streetName}`;
  return streetName === fromStreetName ? ` to stay on ${streetName}` : ` onto ${streetName}`;
}

/** The English sentence for a maneuver, such as "At 52 turn left, toward 47". */
export function formatManeuver(maneuver: Maneuver): string {
  const { direction, roundaboutExit, nodeRef } = maneuver;
  const target = formatTarget(maneuver);
  if (roundaboutExit !== undefined) {
    return nodeRef === undefined
      ? `At the roundabout take exit ${roundaboutExit}${target}`
      : `At ${nodeRef} take exit ${roundaboutExit} of the roundabout${target}`;
  }
  const action = formatAction(direction);
  if (nodeRef === undefined) return action + target;
  if (direction.type === 'start') return `Start at ${nodeRef}${target}`;
  if (direction.type === 'arrive') return `Arrive at ${nodeRef}`;
  return `At ${nodeRef} ${action[0].toLowerCase()}${action.slice(1)}${target}`;
}
