import type {
  OsmFeatureHandler,
  OsmGeometryLookup,
  OsmNode,
  OsmPosition,
  OsmRelation,
  OsmRelationMember,
  OsmTags,
} from '@fernmile/routing-engine';

import { LandmarkIndex, type NamedEnds } from './LandmarkIndex';
import { ROUTE_KINDS_BY_TAG, type RouteKind } from './routeKinds';
import { getRelationName } from './routeText';

/** Roles of members beside the main line. */
const SIDE_ROLE_PATTERN =
  /alternat|variant|approach|excursion|connection|link|shortcut|detour|spur|abstecher/i;
const INACTIVE_STATES = new Set([
  'proposed',
  'planned',
  'construction',
  'disused',
  'abandoned',
  'connection',
]);
const LINK_NETWORK_TYPES = new Set(['node_network', 'basic_network']);
/** The two junction numbers that label a node-network link, such as "52-47". */
const LINK_LABEL_PATTERN = /^[a-z]?\d{1,3}[a-z]?\s*[-–]\s*[a-z]?\d{1,3}[a-z]?$/i;

interface Member extends OsmRelationMember {
  /** A way that the extract lacks, wholly or in part. */
  isCut: boolean;
  /** A way of which clipping left a single node. */
  isClipped: boolean;
}

interface CollectedRelation {
  id: number;
  tags: OsmTags;
  kind: RouteKind;
  /** `null` when the relation is no catalog route, although it may be part of one. */
  name: string | null;
  members: Member[];
  startPosition: OsmPosition | null;
}

/** A signposted route, with the ways of its child relations in their place among its own. */
export interface RouteRelation extends Omit<CollectedRelation, 'name' | 'members'> {
  name: string;
  namedEnds: NamedEnds;
  ways: Pick<OsmRelationMember, 'id' | 'role'>[];
  /** The extract lacks a part of the route. */
  isCut: boolean;
  hasClippedWay: boolean;
}

function isNetworkLink(tags: OsmTags): boolean {
  const isRegional = tags.network?.startsWith('r') ?? false;
  return (
    LINK_NETWORK_TYPES.has(tags['network:type'] ?? '') ||
    (isRegional && LINK_LABEL_PATTERN.test(tags.name ?? tags.ref ?? tags.note ?? ''))
  );
}

function isSignpostedRoute(tags: OsmTags): boolean {
  const isUnsigned = tags.signed === 'no' || tags.unsigned === 'yes';
  return !isUnsigned && !INACTIVE_STATES.has(tags.state ?? '') && !isNetworkLink(tags);
}

function inspectMember(member: OsmRelationMember, geometry: OsmGeometryLookup): Member {
  if (member.type !== 'way') return { ...member, isCut: false, isClipped: false };
  const positions = geometry.findWayGeometry(member.id)?.positions ?? [];
  const isCut = positions.length < 2 || positions.includes(null);
  return { ...member, isCut, isClipped: positions.length === 1 };
}

/** Collects the route relations that the catalog publishes. */
export class RouteRelationCollector implements OsmFeatureHandler {
  private readonly relationsById = new Map<number, CollectedRelation>();
  private readonly landmarks = new LandmarkIndex();

  handleNode(node: OsmNode): void {
    this.landmarks.addNode(node);
  }

  handleRelation({ id, tags, members }: OsmRelation, geometry: OsmGeometryLookup): void {
    const kind = ROUTE_KINDS_BY_TAG.get(tags.route?.split(';')[0].trim());
    if (!kind || (tags.type !== 'route' && tags.type !== 'superroute')) return;
    const startNode = members.find(({ type, role }) => type === 'node' && role.startsWith('start'));
    this.relationsById.set(id, {
      id,
      tags,
      kind,
      name: isSignpostedRoute(tags) ? getRelationName(tags, kind) : null,
      startPosition: startNode ? geometry.findNodePosition(startNode.id) : null,
      members: members
        .filter(({ type, role }) => type !== 'node' && !SIDE_ROLE_PATTERN.test(role))
        .map((member) => inspectMember(member, geometry)),
    });
  }

  getRelations(): RouteRelation[] {
    return [...this.relationsById.values()].flatMap((relation) => {
      const { members, name, ...fields } = relation;
      if (name === null || this.isCollection(relation)) return [];
      const flatMembers = this.flattenMembers(relation, new Set());
      return {
        ...fields,
        name,
        namedEnds: this.findNamedEnds(relation.tags),
        ways: flatMembers.filter(({ type }) => type === 'way'),
        isCut: flatMembers.some(({ type, isCut }) => type === 'relation' || isCut),
        hasClippedWay: flatMembers.some(({ isClipped }) => isClipped),
      };
    });
  }

  /** The name comes first, because users read it: "Nendeln - Planken" must start in Nendeln. */
  private findNamedEnds({ name = '', from, to }: OsmTags): NamedEnds {
    const stops = name.split(/ [-–] /);
    const [fromName, toName] = stops.length > 1 ? [stops[0], stops.at(-1)] : [from, to];
    return {
      from: this.landmarks.findPositions(fromName),
      to: this.landmarks.findPositions(toName),
    };
  }

  /** A relation that only groups named routes, which the catalog publishes by themselves. */
  private isCollection({ members }: CollectedRelation): boolean {
    return members.every(({ type, id }) => {
      const child = this.relationsById.get(id);
      return type === 'relation' && (!child || Boolean(child.name && child.tags.name));
    });
  }

  /** A child relation that the extract lacks stays in the result. */
  private flattenMembers(relation: CollectedRelation, visitedIds: Set<number>): Member[] {
    if (visitedIds.has(relation.id)) return [];
    visitedIds.add(relation.id);
    return relation.members.flatMap((member) => {
      const child = member.type === 'relation' && this.relationsById.get(member.id);
      return child ? this.flattenMembers(child, visitedIds) : member;
    });
  }
}
