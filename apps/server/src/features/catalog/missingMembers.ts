// A mapper who splits a way, typically to tag a crossing, often leaves the new piece out of the
// relations that use the way. One such piece of 4 m disconnects every route over that crossing.

import type { Activity } from '@fernmile/contracts';
import {
  getHeadNode,
  getOriginalDirectedEdge,
  getOutgoingEdges,
  isEdgeOpen,
  reverseEdge,
  type RoadGraph,
  toEdge,
} from '@fernmile/routing-engine';
import FlatQueue from 'flatqueue';

import {
  addArcs,
  type Arc,
  buildPathTree,
  createArcs,
  getOutgoingArcs,
  type MemberNetwork,
  splitIntoComponents,
} from './memberNetwork';

/** The off-route distance of guidance, so that following the signs instead raises no warning. */
const MAX_CONNECTION_LENGTH_M = 40;

/** A path in the road graph. */
interface Connection {
  sourceNode: number;
  targetNode: number;
  directedEdges: number[];
  lengthM: number;
}

/** Both directions must be open, because the route's direction is not known yet. */
function isUsableEdge(graph: RoadGraph, activity: Activity, directedEdge: number): boolean {
  return (
    directedEdge === getOriginalDirectedEdge(graph, directedEdge) &&
    isEdgeOpen(graph, activity, directedEdge) &&
    isEdgeOpen(graph, activity, reverseEdge(directedEdge))
  );
}

/** The shortest path to a target node, if one is within `MAX_CONNECTION_LENGTH_M`. */
function findConnection(
  graph: RoadGraph,
  activity: Activity,
  sourceNode: number,
  isTargetNode: (node: number) => boolean,
): Connection | null {
  const settledNodes = new Set<number>();
  const queue = new FlatQueue<Connection>();
  queue.push({ sourceNode, targetNode: sourceNode, directedEdges: [], lengthM: 0 }, 0);
  for (let path = queue.pop(); path; path = queue.pop()) {
    if (isTargetNode(path.targetNode)) return path;
    if (settledNodes.has(path.targetNode)) continue;
    settledNodes.add(path.targetNode);
    for (const directedEdge of getOutgoingEdges(graph, path.targetNode)) {
      const lengthM = path.lengthM + graph.edgeLengthsM[toEdge(directedEdge)];
      if (lengthM > MAX_CONNECTION_LENGTH_M) continue;
      if (!isUsableEdge(graph, activity, directedEdge)) continue;
      const targetNode = getHeadNode(graph, directedEdge);
      const directedEdges = [...path.directedEdges, directedEdge];
      queue.push({ sourceNode, targetNode, directedEdges, lengthM }, lengthM);
    }
  }
  return null;
}

function hasArc(network: MemberNetwork, { tailNode, directedEdge }: Arc): boolean {
  return getOutgoingArcs(network, tailNode).some((arc) => arc.directedEdge === directedEdge);
}

/** Adds the short mapped ways that lead from a dead end of one component to another component. */
export function addMissingMembers(
  graph: RoadGraph,
  activity: Activity,
  network: MemberNetwork,
): void {
  const componentIdsByNode = new Map(
    splitIntoComponents(network).flatMap((component, componentId) =>
      [...component.keys()].map((node) => [node, componentId]),
    ),
  );
  const areSeparate = (firstNode: number, secondNode: number): boolean =>
    componentIdsByNode.get(firstNode) !== componentIdsByNode.get(secondNode);

  const connections = [...network.keys()]
    .filter((node) => getOutgoingArcs(network, node).length === 1)
    .flatMap((deadEnd) => {
      const isTargetNode = (node: number): boolean =>
        network.has(node) && areSeparate(deadEnd, node);
      return findConnection(graph, activity, deadEnd, isTargetNode) ?? [];
    })
    .sort((first, second) => first.lengthM - second.lengthM);

  for (const { sourceNode, targetNode, directedEdges } of connections) {
    // Most gaps are found from both sides.
    if (buildPathTree(network, sourceNode, { targetNode }).has(targetNode)) continue;
    const [{ edge: deadEndEdge }] = getOutgoingArcs(network, sourceNode);
    const listing = { memberIndex: deadEndEdge.memberIndex, roles: [''] };
    for (const directedEdge of directedEdges) {
      const arcs = createArcs(graph, activity, directedEdge, listing);
      if (!hasArc(network, arcs[0])) addArcs(network, arcs);
    }
  }
}
