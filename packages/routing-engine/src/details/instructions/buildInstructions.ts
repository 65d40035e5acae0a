import type { Instruction } from '@fernmile/contracts';

import { getStreetName, toEdge } from '../../graph';
import type { ActivityGraph } from '../../profiles/activityGraph';
import type { RouteTrace } from '../routeTrace';
import { mergeCompoundJunctions } from './compoundJunctions';
import { formatManeuver } from './instructionText';
import type { Maneuver } from './maneuver';
import { listNetworkManeuvers } from './networkManeuvers';
import { addNodeRefs } from './nodeNetwork';
import { listShapeManeuvers } from './shapeManeuvers';

/** A route that starts or ends this near a junction starts or ends at it, with no turn. */
const END_MARGIN_M = 5;

function toInstruction(maneuver: Maneuver, index: number): Instruction {
  const { direction, streetName, roundaboutExit, nodeRef, nextNodeRef } = maneuver;
  const instruction: Instruction = {
    index,
    type: direction.type,
    text: formatManeuver(maneuver),
    atDistanceM: Math.round(maneuver.distanceM),
  };
  if (streetName !== undefined) instruction.streetName = streetName;
  if (direction.turnModifier !== undefined) instruction.turnModifier = direction.turnModifier;
  if (roundaboutExit !== undefined) instruction.roundaboutExit = roundaboutExit;
  if (nodeRef !== undefined) instruction.nodeRef = nodeRef;
  if (nextNodeRef !== undefined) instruction.nextNodeRef = nextNodeRef;
  return instruction;
}

function getStartStreetName({ graph }: ActivityGraph, { spans }: RouteTrace): string | undefined {
  const span = spans.findLast(({ startM }) => startM < END_MARGIN_M);
  return span && getStreetName(graph, toEdge(span.directedEdge));
}

export function buildInstructions(
  activityGraph: ActivityGraph | undefined,
  trace: RouteTrace,
): Instruction[] {
  const { line } = trace;
  let turns = trace.offNetworkRanges.flatMap((range) => listShapeManeuvers(line, range));
  if (activityGraph) {
    turns = turns.concat(mergeCompoundJunctions(line, listNetworkManeuvers(activityGraph, trace)));
  }
  const innerTurns = turns.filter(
    ({ distanceM }) => Math.min(distanceM, line.lengthM - distanceM) >= END_MARGIN_M,
  );
  const streetName = activityGraph && getStartStreetName(activityGraph, trace);
  const maneuvers: Maneuver[] = [
    { distanceM: 0, direction: { type: 'start' }, streetName },
    ...innerTurns,
    { distanceM: line.lengthM, direction: { type: 'arrive' } },
  ];
  if (activityGraph) addNodeRefs(activityGraph, trace, maneuvers);
  return maneuvers.sort((first, second) => first.distanceM - second.distanceM).map(toInstruction);
}
