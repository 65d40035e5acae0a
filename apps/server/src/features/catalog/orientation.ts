import { getDistanceM, type Position } from '@fernmile/geometry';
import { getNodePosition, reverseEdge, type RoadGraph } from '@fernmile/routing-engine';

import { isClosedWalk } from './mainLine';
import type { Arc } from './memberNetwork';
import type { RouteRelation } from './RouteRelationCollector';

/** A namesake farther than this from both ends of a line says nothing about its direction. */
const MAX_LANDMARK_DISTANCE_M = 5000;

/** A loop starts in its first member: at the dead end of a stem, or else where it enters it. */
function findFirstMemberStart(loop: Arc[]): number {
  const firstMemberIndex = Math.min(...loop.map(({ edge }) => edge.memberIndex));
  const steps = loop
    .map(({ edge }, index) => ({ index, edge, previousEdge: loop.at(index - 1)?.edge }))
    .filter(({ edge }) => edge.memberIndex === firstMemberIndex);
  const deadEnd = steps.find(({ edge, previousEdge }) => previousEdge === edge);
  const entry = steps.find(({ previousEdge }) => previousEdge?.memberIndex !== firstMemberIndex);
  return (deadEnd ?? entry ?? steps[0]).index;
}

function findNearestStart(graph: RoadGraph, loop: Arc[], position: Position): number {
  const distancesM = loop.map(({ tailNode }) =>
    getDistanceM(position, getNodePosition(graph, tailNode)),
  );
  return distancesM.indexOf(Math.min(...distancesM));
}

/** How much nearer to `start` than to `end` the nearest of `positions` lies. */
function getStartAffinityM(positions: Position[], start: Position, end: Position): number {
  const [startM, endM] = [start, end].map((lineEnd) =>
    Math.min(...positions.map((position) => getDistanceM(position, lineEnd))),
  );
  return Math.min(startM, endM) > MAX_LANDMARK_DISTANCE_M ? 0 : endM - startM;
}

export function reverseWalk(walk: Arc[]): Arc[] {
  return walk.toReversed().map((arc) => ({
    ...arc,
    directedEdge: reverseEdge(arc.directedEdge),
    tailNode: arc.headNode,
    headNode: arc.tailNode,
  }));
}

/** Makes a walk start where its relation says. Member order is often the reverse of the name. */
export function orientWalk(
  graph: RoadGraph,
  { startPosition, namedEnds }: RouteRelation,
  walk: Arc[],
): Arc[] {
  if (isClosedWalk(walk)) {
    const startIndex = startPosition
      ? findNearestStart(graph, walk, startPosition)
      : findFirstMemberStart(walk);
    return [...walk.slice(startIndex), ...walk.slice(0, startIndex)];
  }
  if (walk.some(({ edge }) => edge.isOneWay)) return walk;
  const start = getNodePosition(graph, walk[0].tailNode);
  const end = getNodePosition(graph, walk[walk.length - 1].headNode);
  const isAgainstName =
    getStartAffinityM(namedEnds.from, start, end) < getStartAffinityM(namedEnds.to, start, end);
  return isAgainstName ? reverseWalk(walk) : walk;
}
