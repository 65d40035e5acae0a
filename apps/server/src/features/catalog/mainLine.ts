// Finds the line that a route relation describes. Members may be unordered, listed twice, split by
// direction, or overshoot a junction, so the line comes from their topology: a path between the
// ends, or a cycle, with every further cycle spliced in as in Hierholzer's algorithm.

import { isReversedEdge } from '@fernmile/routing-engine';

import {
  type Arc,
  buildPathTree,
  extractPath,
  getOutgoingArcs,
  getWalkLengthM,
  listArcs,
  listEdges,
  type MemberEdge,
  type MemberNetwork,
  sumLengthsM,
} from './memberNetwork';

/** Members that no single line covers to this share are a trail network, not a route. */
const MIN_COVERED_SHARE = 0.75;
/** Walks that cover this share of what the best one covers count as the same line. */
const EQUIVALENT_COVERED_SHARE = 0.97;
const CYCLE_SEED_COUNT = 3;

/** The shortest cycle that starts with `firstArc` and uses no edge more often than it is listed. */
function findCycle(
  network: MemberNetwork,
  firstArc: Arc,
  useCounts: Map<MemberEdge, number>,
): Arc[] {
  const tree = buildPathTree(network, firstArc.headNode, {
    targetNode: firstArc.tailNode,
    isUsable: (edge) => (useCounts.get(edge) ?? 0) + Number(edge === firstArc.edge) < edge.useCount,
  });
  return tree.has(firstArc.tailNode) ? [firstArc, ...extractPath(tree, firstArc.tailNode)] : [];
}

function countUses(useCounts: Map<MemberEdge, number>, arcs: Arc[]): void {
  for (const { edge } of arcs) useCounts.set(edge, (useCounts.get(edge) ?? 0) + 1);
}

/** Adds side loops, and spurs whose ways are listed twice. */
function spliceCycles(network: MemberNetwork, baseWalk: Arc[]): Arc[] {
  const walk = [...baseWalk];
  const useCounts = new Map<MemberEdge, number>();
  countUses(useCounts, walk);
  for (let index = 0; walk.length > 0 && index <= walk.length; index++) {
    const node = index < walk.length ? walk[index].tailNode : walk[index - 1].headNode;
    for (const arc of getOutgoingArcs(network, node)) {
      if (arc.isWrongWay || useCounts.has(arc.edge)) continue;
      const cycle = findCycle(network, arc, useCounts);
      countUses(useCounts, cycle);
      walk.splice(index, 0, ...cycle);
    }
  }
  return walk;
}

/** Where a route ends on a divided road, a path to one carriageway's end runs against the other. */
function trimWrongWayEnds(walk: Arc[]): Arc[] {
  const isRightWay = walk.map(({ isWrongWay }) => !isWrongWay);
  return walk.slice(isRightWay.indexOf(true), isRightWay.lastIndexOf(true) + 1);
}

/** A walk that ends on itself is a loop with a stem, and returns along the stem. */
function retraceStem(network: MemberNetwork, walk: Arc[]): Arc[] {
  if (walk.length === 0) return walk;
  const startNode = walk[0].tailNode;
  const endNode = walk[walk.length - 1].headNode;
  if (!walk.some(({ tailNode }) => tailNode === endNode)) return walk;
  const stem = extractPath(buildPathTree(network, endNode, { targetNode: startNode }), startNode);
  return 2 * getWalkLengthM(stem) < getWalkLengthM(walk) ? [...walk, ...stem] : walk;
}

/** Only a node with an odd number of listed edges can be the end of a line. */
function findFarthestEnd(network: MemberNetwork, sourceNode: number): number | undefined {
  return [...buildPathTree(network, sourceNode).keys()].findLast(
    (node) =>
      getOutgoingArcs(network, node).reduce((degree, { edge }) => degree + edge.useCount, 0) % 2 ===
      1,
  );
}

function findOpenWalks(network: MemberNetwork): Arc[][] {
  // The ends are the farthest apart by length, whatever the directions between them.
  const twoWayNetwork: MemberNetwork = new Map(
    [...network].map(([node, arcs]) => [node, arcs.map((arc) => ({ ...arc, isWrongWay: false }))]),
  );
  const [anyNode] = network.keys();
  const firstEnd = findFarthestEnd(twoWayNetwork, anyNode);
  if (firstEnd === undefined) return [];
  const secondEnd = findFarthestEnd(twoWayNetwork, firstEnd) ?? firstEnd;
  return [
    [firstEnd, secondEnd],
    [secondEnd, firstEnd],
  ].map(([sourceNode, targetNode]) => {
    const path = extractPath(buildPathTree(network, sourceNode, { targetNode }), targetNode);
    return retraceStem(network, spliceCycles(network, trimWrongWayEnds(path)));
  });
}

/** Starts from long edges, which are more likely on the main loop than on a spur or a carriageway. */
function findClosedWalks(network: MemberNetwork): Arc[][] {
  const arcs = listArcs(network).filter(({ isWrongWay }) => !isWrongWay);
  const edges = listEdges(arcs).sort((first, second) => second.lengthM - first.lengthM);
  const seedEdges = [
    ...edges.filter(({ isOneWay }) => !isOneWay).slice(0, CYCLE_SEED_COUNT),
    ...edges.filter(({ isOneWay }) => isOneWay).slice(0, CYCLE_SEED_COUNT),
  ];
  return arcs
    .filter(({ edge }) => seedEdges.includes(edge))
    .map((arc) => spliceCycles(network, findCycle(network, arc, new Map())));
}

/** Positive when the walk mostly follows the member order, negative when it runs against it. */
function getOrderAgreement(walk: Arc[]): number {
  return walk
    .slice(1)
    .reduce(
      (sum, { edge }, index) => sum + Math.sign(edge.memberIndex - walk[index].edge.memberIndex),
      0,
    );
}

function countReversedArcs(walk: Arc[]): number {
  return walk.filter(({ directedEdge }) => isReversedEdge(directedEdge)).length;
}

export function isClosedWalk(walk: Arc[]): boolean {
  return walk.length > 0 && walk[0].tailNode === walk[walk.length - 1].headNode;
}

/** One-way edges count half, because they mostly come in pairs of which a line uses one. */
export function getExpectedLengthM(network: MemberNetwork): number {
  const edges = listEdges(listArcs(network));
  return sumLengthsM(edges) - sumLengthsM(edges.filter(({ isOneWay }) => isOneWay)) / 2;
}

/** The continuous line through a connected network, or `null` when it branches too much. */
export function findMainLine(network: MemberNetwork): Arc[] | null {
  const options = [...findOpenWalks(network), ...findClosedWalks(network)].map((walk) => ({
    walk,
    coveredM: sumLengthsM(listEdges(walk)),
    wrongWayM: Math.round(getWalkLengthM(walk.filter(({ isWrongWay }) => isWrongWay))),
  }));
  const maxCoveredM = Math.max(0, ...options.map(({ coveredM }) => coveredM));
  if (maxCoveredM <= MIN_COVERED_SHARE * getExpectedLengthM(network)) return null;
  const [best] = options
    .filter(({ coveredM }) => coveredM >= EQUIVALENT_COVERED_SHARE * maxCoveredM)
    .sort(
      (first, second) =>
        first.wrongWayM - second.wrongWayM ||
        Number(isClosedWalk(second.walk)) - Number(isClosedWalk(first.walk)) ||
        getOrderAgreement(second.walk) - getOrderAgreement(first.walk) ||
        countReversedArcs(first.walk) - countReversedArcs(second.walk),
    );
  return best.walk;
}
