import type { OsmRelation, OsmRelationMember } from '../../osmFeatures';
import { toModeMask } from '../../tags/travelMode';
import { parseRestrictedModes } from '../../tags/turnRestriction';
import { findWayEdges } from '../edgeLookup';
import {
  getHeadNode,
  getOutgoingEdges,
  getTailNode,
  reverseEdge,
  type RoadGraph,
} from '../roadGraph';
import { findSortedIndex } from '../sortedArrays';

/** Two or more directed edges that the modes in `modeMask` may not travel in succession. */
export interface ForbiddenSequence {
  directedEdges: number[];
  modeMask: number;
}

function getMemberIds(
  relation: OsmRelation,
  role: string,
  type: OsmRelationMember['type'],
): number[] {
  return relation.members
    .filter((member) => member.role === role && member.type === type)
    .map((member) => member.id);
}

/** The directed edges of a way from end to end, once for each direction. */
function listTraversals(graph: RoadGraph, wayId: number): number[][] {
  const forwardEdges = findWayEdges(graph, wayId);
  return forwardEdges.length > 0 ? [forwardEdges, forwardEdges.map(reverseEdge).reverse()] : [];
}

function getEndNode(graph: RoadGraph, directedEdges: readonly number[]): number {
  return getHeadNode(graph, directedEdges[directedEdges.length - 1]);
}

/** Extends `directedEdges` over every way of `viaWayIds`, in any order; `null` if they do not join. */
function followViaWays(
  graph: RoadGraph,
  directedEdges: number[],
  viaWayIds: readonly number[],
): number[] | null {
  if (viaWayIds.length === 0) return directedEdges;
  const node = getEndNode(graph, directedEdges);
  for (const wayId of viaWayIds) {
    const traversal = listTraversals(graph, wayId).find(
      ([firstEdge]) => getTailNode(graph, firstEdge) === node,
    );
    const remainingIds = viaWayIds.filter((otherId) => otherId !== wayId);
    if (traversal) return followViaWays(graph, [...directedEdges, ...traversal], remainingIds);
  }
  return null;
}

/** Each mapped maneuver, from the last edge of a `from` way to the first edge of a `to` way. */
function resolveManeuvers(
  graph: RoadGraph,
  junctionIds: Float64Array,
  relation: OsmRelation,
): number[][] {
  const viaWayIds = getMemberIds(relation, 'via', 'way');
  const viaNodes = getMemberIds(relation, 'via', 'node').map((nodeId) =>
    findSortedIndex(junctionIds, nodeId),
  );
  const fromEdges = getMemberIds(relation, 'from', 'way')
    .flatMap((wayId) => listTraversals(graph, wayId))
    .map((traversal) => traversal[traversal.length - 1])
    .filter((fromEdge) => viaWayIds.length > 0 || viaNodes.includes(getHeadNode(graph, fromEdge)));
  const toEdges = getMemberIds(relation, 'to', 'way')
    .flatMap((wayId) => listTraversals(graph, wayId))
    .map(([firstEdge]) => firstEdge);
  return fromEdges.flatMap((fromEdge) => {
    const approach = followViaWays(graph, [fromEdge], viaWayIds);
    if (!approach) return [];
    return toEdges
      .filter((toEdge) => getTailNode(graph, toEdge) === getEndNode(graph, approach))
      .map((toEdge) => [...approach, toEdge]);
  });
}

/** Every sequence that starts like `maneuver` and then leaves it. */
function listDeviations(graph: RoadGraph, maneuver: readonly number[]): number[][] {
  return maneuver.slice(1).flatMap((requiredEdge, index) =>
    Array.from(getOutgoingEdges(graph, getTailNode(graph, requiredEdge)))
      .filter((directedEdge) => directedEdge !== requiredEdge)
      .map((directedEdge) => [...maneuver.slice(0, index + 1), directedEdge]),
  );
}

/** Empty for a restriction whose members are missing or do not join end to end. */
export function listForbiddenSequences(
  graph: RoadGraph,
  junctionIds: Float64Array,
  relation: OsmRelation,
): ForbiddenSequence[] {
  const maneuvers = resolveManeuvers(graph, junctionIds, relation);
  const deviations = maneuvers.flatMap((maneuver) => listDeviations(graph, maneuver));
  const prohibitedMask = toModeMask(parseRestrictedModes(relation.tags, 'no'));
  const mandatoryMask = toModeMask(parseRestrictedModes(relation.tags, 'only'));
  return [
    ...maneuvers.map((directedEdges) => ({ directedEdges, modeMask: prohibitedMask })),
    ...deviations.map((directedEdges) => ({ directedEdges, modeMask: mandatoryMask })),
  ].filter(({ modeMask }) => modeMask !== 0);
}
