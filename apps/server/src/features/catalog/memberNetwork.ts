import type { Activity } from '@fernmile/contracts';
import {
  findWayEdges,
  getHeadNode,
  getTailNode,
  isEdgeOpen,
  reverseEdge,
  type RoadGraph,
  toEdge,
} from '@fernmile/routing-engine';
import FlatQueue from 'flatqueue';

import type { RouteRelation } from './RouteRelationCollector';

/** Not infinite, because a single mistagged role would otherwise break the line. */
const WRONG_WAY_COST_FACTOR = 50;

/** An edge of the road graph that belongs to a route relation. */
export interface MemberEdge {
  lengthM: number;
  /** Index of the first member that lists it. */
  memberIndex: number;
  /** Number of members that list it. */
  useCount: number;
  /** Only one direction is right, by its role or by traffic rules. */
  isOneWay: boolean;
}

/** One direction of a member edge. */
export interface Arc {
  edge: MemberEdge;
  directedEdge: number;
  tailNode: number;
  headNode: number;
  isWrongWay: boolean;
}

/** The arcs that leave each node, in member order. */
export type MemberNetwork = Map<number, Arc[]>;

/** The last arc of the shortest path to each node, in order of increasing cost. */
type PathTree = Map<number, Arc | null>;

/** How a relation lists a way: where first, and the role of each listing. */
interface WayListing {
  memberIndex: number;
  roles: string[];
}

export function createArcs(
  graph: RoadGraph,
  activity: Activity,
  forwardEdge: number,
  { memberIndex, roles }: WayListing,
): Arc[] {
  const lengthM = graph.edgeLengthsM[toEdge(forwardEdge)];
  const edge = { lengthM, memberIndex, useCount: roles.length, isOneWay: false };
  const arcs = [forwardEdge, reverseEdge(forwardEdge)].map((directedEdge) => {
    const oppositeRole = directedEdge === forwardEdge ? 'backward' : 'forward';
    const isAgainstTraffic =
      !isEdgeOpen(graph, activity, directedEdge) &&
      isEdgeOpen(graph, activity, reverseEdge(directedEdge));
    return {
      edge,
      directedEdge,
      tailNode: getTailNode(graph, directedEdge),
      headNode: getHeadNode(graph, directedEdge),
      isWrongWay: isAgainstTraffic || roles.every((role) => role === oppositeRole),
    };
  });
  edge.isOneWay = arcs.some(({ isWrongWay }) => isWrongWay);
  return arcs;
}

export function buildMemberNetwork(graph: RoadGraph, { ways, kind }: RouteRelation): MemberNetwork {
  const listingsByWayId = new Map<number, WayListing>();
  for (const [memberIndex, { id, role }] of ways.entries()) {
    const listing = listingsByWayId.get(id) ?? { memberIndex, roles: [] };
    listing.roles.push(role);
    listingsByWayId.set(id, listing);
  }
  const network: MemberNetwork = new Map();
  for (const [wayId, listing] of listingsByWayId) {
    for (const forwardEdge of findWayEdges(graph, wayId)) {
      addArcs(network, createArcs(graph, kind.activity, forwardEdge, listing));
    }
  }
  return network;
}

export function addArcs(network: MemberNetwork, arcs: Arc[]): void {
  for (const arc of arcs) {
    network.set(arc.tailNode, [...getOutgoingArcs(network, arc.tailNode), arc]);
  }
}

export function getOutgoingArcs(network: MemberNetwork, node: number): Arc[] {
  return network.get(node) ?? [];
}

/** Dijkstra's algorithm over the usable edges. It stops when it has reached `targetNode`. */
export function buildPathTree(
  network: MemberNetwork,
  sourceNode: number,
  options: { targetNode?: number; isUsable?: (edge: MemberEdge) => boolean } = {},
): PathTree {
  const tree: PathTree = new Map();
  const queue = new FlatQueue<{ node: number; arc: Arc | null; cost: number }>();
  queue.push({ node: sourceNode, arc: null, cost: 0 }, 0);
  for (let entry = queue.pop(); entry; entry = queue.pop()) {
    if (tree.has(entry.node)) continue;
    tree.set(entry.node, entry.arc);
    if (entry.node === options.targetNode) break;
    for (const arc of getOutgoingArcs(network, entry.node)) {
      if (tree.has(arc.headNode) || options.isUsable?.(arc.edge) === false) continue;
      const cost = entry.cost + arc.edge.lengthM * (arc.isWrongWay ? WRONG_WAY_COST_FACTOR : 1);
      queue.push({ node: arc.headNode, arc, cost }, cost);
    }
  }
  return tree;
}

export function extractPath(tree: PathTree, targetNode: number): Arc[] {
  const arcs: Arc[] = [];
  for (let arc = tree.get(targetNode); arc; arc = tree.get(arc.tailNode)) arcs.push(arc);
  return arcs.reverse();
}

/** The connected components, in the order of their first members. */
export function splitIntoComponents(network: MemberNetwork): MemberNetwork[] {
  const components: MemberNetwork[] = [];
  const unvisitedNodes = new Set(network.keys());
  for (const firstNode of unvisitedNodes) {
    const nodes = [...buildPathTree(network, firstNode).keys()];
    for (const node of nodes) unvisitedNodes.delete(node);
    components.push(new Map(nodes.map((node) => [node, getOutgoingArcs(network, node)])));
  }
  return components;
}

export function listEdges(arcs: Arc[]): MemberEdge[] {
  return [...new Set(arcs.map(({ edge }) => edge))];
}

export function listArcs(network: MemberNetwork): Arc[] {
  return [...network.values()].flat();
}

export function sumLengthsM(edges: MemberEdge[]): number {
  return edges.reduce((sumM, { lengthM }) => sumM + lengthM, 0);
}

export function getWalkLengthM(walk: Arc[]): number {
  return sumLengthsM(walk.map(({ edge }) => edge));
}
