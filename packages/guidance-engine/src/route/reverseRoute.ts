import type { InstructionType, RoutePoint } from '@fernmile/contracts';
import { getCumulativeDistancesM } from '@fernmile/geometry';

import type { GuidanceInstruction, NavigableRoute } from './guidanceRoute';
import { getCumulativeDurationsS } from './travelTime';

/** A way can change its name with no instruction, so a name is carried over only this far. */
const MAX_STREET_NAME_RANGE_M = 300;
/** An instruction marks a roundabout's entry. Its exit is the entry of the reversed route. */
const ROUNDABOUT_ARC_PER_EXIT_M = 15;

const MIRRORED_TYPES: Record<InstructionType, InstructionType> = {
  start: 'arrive',
  left: 'right',
  right: 'left',
  slight_left: 'slight_right',
  slight_right: 'slight_left',
  straight: 'straight',
  u_turn: 'u_turn',
  arrive: 'start',
};

function mirrorInstruction(route: NavigableRoute, arrayIndex: number): GuidanceInstruction {
  const { instructions, distanceM } = route;
  const { type, atDistanceM, turnModifier, roundaboutExit, nodeRef } = instructions[arrayIndex];
  const previous = arrayIndex > 0 ? instructions[arrayIndex - 1] : undefined;
  const isNameReliable = previous && atDistanceM - previous.atDistanceM <= MAX_STREET_NAME_RANGE_M;
  const maneuverEndM = Math.min(
    atDistanceM + (roundaboutExit ?? 0) * ROUNDABOUT_ARC_PER_EXIT_M,
    instructions.at(arrayIndex + 1)?.atDistanceM ?? distanceM,
  );
  const previousNode = nodeRef
    ? instructions
        .slice(0, arrayIndex)
        .findLast((other) => other.nodeRef && other.nodeRef !== nodeRef)
    : undefined;
  return {
    index: instructions.length - 1 - arrayIndex,
    type: MIRRORED_TYPES[type],
    atDistanceM: distanceM - maneuverEndM,
    streetName: isNameReliable ? previous.streetName : undefined,
    turnModifier,
    isRoundabout: roundaboutExit !== undefined,
    nodeRef,
    // Only a link that is signposted in the forward direction has signs toward the earlier node.
    nextNodeRef: previousNode?.nextNodeRef === nodeRef ? previousNode?.nodeRef : undefined,
  };
}

function estimateDurationS(route: NavigableRoute, geometry: RoutePoint[]): number {
  const distancesM = getCumulativeDistancesM(geometry);
  return getCumulativeDurationsS(route.activity, geometry, distancesM)[geometry.length - 1];
}

type ReversibleRoute = NavigableRoute & { ascentM: number | null; descentM: number | null };

/** The same line from its end to its start, computed from the route alone so that it works offline. */
export function reverseRoute(route: ReversibleRoute): ReversibleRoute {
  const geometry = route.geometry.toReversed();
  const durationRatio =
    estimateDurationS(route, geometry) / estimateDurationS(route, route.geometry);
  return {
    activity: route.activity,
    isLoop: route.isLoop,
    geometry,
    distanceM: route.distanceM,
    durationS: route.durationS && Math.round(route.durationS * durationRatio),
    ascentM: route.descentM,
    descentM: route.ascentM,
    instructions: route.instructions.map((_, index) => mirrorInstruction(route, index)).reverse(),
    hazards: route.hazards
      .map((hazard) => ({
        ...hazard,
        atDistanceM: route.distanceM - hazard.atDistanceM - hazard.lengthM,
      }))
      .reverse(),
  };
}
