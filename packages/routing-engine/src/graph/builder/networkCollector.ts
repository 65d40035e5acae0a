import { LRUCache } from 'lru-cache';

import type { OsmNode, OsmPosition, OsmRelation, OsmTags, OsmWay } from '../../osmFeatures';
import { isWaterBarrier } from '../../tags/navigability';
import { type NodeAttributes, parseNodeAttributes } from '../../tags/nodeAttributes';
import { isWaterwayClass, parseRoadClass, type RoadClass } from '../../tags/roadClass';
import { parseSignpostTypes, SIGNPOST_TYPES } from '../../tags/signposts';
import { parseStreetName } from '../../tags/streetName';
import { addSignposts, parseWayAttributes, type WayAttributes } from '../../tags/wayAttributes';
import { StringTableBuilder } from '../stringTable';
import { createCountryLookup } from './countryLookup';
import { type OsmIdLookup, OsmIdTable } from './osmIdTable';
import { findLooseEnds, WaterwayNetwork } from './waterwayNetwork';
import { type NodeLine, splitAtMissingNodes, type StoredWay, WayStore } from './wayStore';

/** Way id of the links between portages and the water. */
const LANDING_WAY_ID = Number.MIN_SAFE_INTEGER;
const TAG_CACHE_SIZE = 10_000;

/** Parses and stores the ways and nodes that routes can use, until the relations have been read. */
export class NetworkCollector {
  readonly nameTable = new StringTableBuilder();
  readonly attributeTable = new StringTableBuilder();
  private readonly attributesById: (WayAttributes | NodeAttributes)[] = [];
  private readonly attributeIdsByTags = new LRUCache<string, number>({ max: TAG_CACHE_SIZE });
  private readonly findCountry = createCountryLookup();
  private readonly candidateWays = new WayStore();
  private readonly nodeAttributeIds = new OsmIdTable();
  private readonly waySignposts = new OsmIdTable();
  private readonly waterBarriers: (NodeLine & { attributeId: number })[] = [];

  addNode(node: OsmNode): void {
    const attributes = parseNodeAttributes(node.tags);
    if (attributes) this.nodeAttributeIds.addValue(node.id, this.internAttributes(attributes));
  }

  addWay(way: OsmWay): void {
    if (isWaterBarrier(way.tags)) this.addWaterBarrier(way);
    const roadClass = parseRoadClass(way.tags);
    if (!roadClass) return;
    const nameId = this.nameTable.internString(parseStreetName(way.tags));
    for (const { nodeIds, positions } of splitAtMissingNodes(way)) {
      const attributeId = this.internWayTags(way.tags, roadClass, positions[0]);
      this.candidateWays.addWay({ wayId: way.id, attributeId, nameId, nodeIds, positions });
    }
  }

  addRelation(relation: OsmRelation): void {
    for (const signpostType of parseSignpostTypes(relation.tags)) {
      for (const member of relation.members) {
        if (member.type !== 'way') continue;
        this.waySignposts.addValue(member.id, SIGNPOST_TYPES.indexOf(signpostType));
      }
    }
  }

  /** The ways that are open to some mode or part of a signposted route, and their nodes' attributes. */
  buildNetwork(): { ways: WayStore; findNodeAttributeIds: OsmIdLookup } {
    const findSignposts = this.waySignposts.buildLookup();
    const ways = new WayStore();
    const waterways: StoredWay[] = [];
    const portages: StoredWay[] = [];
    for (const way of this.candidateWays.iterateWays()) {
      this.applySignposts(way, findSignposts(way.wayId));
      const { access, roadClass, signposts } = this.getAttributes(way);
      const isOpen = Object.values(access).some((level) => level !== 'unconfirmed');
      if (!isOpen && signposts.length === 0) continue;
      if (isWaterwayClass(roadClass)) {
        waterways.push(way);
      } else {
        ways.addWay(way);
        if (access.canoe) portages.push(way);
      }
    }
    for (const way of this.completeWaterways(waterways, portages)) ways.addWay(way);
    return { ways, findNodeAttributeIds: this.nodeAttributeIds.buildLookup() };
  }

  private addWaterBarrier(way: OsmWay): void {
    // Only these tags, because the others may describe a road along the crest.
    const { waterway, natural, lock, canoe, portage } = way.tags;
    const attributes = parseNodeAttributes({ waterway, natural, lock, canoe, portage });
    if (!attributes) return;
    const attributeId = this.internAttributes(attributes);
    for (const line of splitAtMissingNodes(way)) this.waterBarriers.push({ ...line, attributeId });
  }

  private applySignposts(way: StoredWay, typeIndexes: readonly number[]): void {
    if (typeIndexes.length === 0) return;
    const signposts = SIGNPOST_TYPES.filter((_, index) => typeIndexes.includes(index));
    way.attributeId = this.internAttributes(addSignposts(this.getAttributes(way), signposts));
  }

  /** `waterways` with a node at each barrier, and the links that join `portages` to them. */
  private completeWaterways(waterways: StoredWay[], portages: StoredWay[]): StoredWay[] {
    if (waterways.length === 0) return [];
    const network = new WaterwayNetwork(waterways);
    for (const barrier of this.waterBarriers) {
      const crossingIds = network.insertCrossings(barrier, (way) => this.getAttributes(way).isLock);
      for (const nodeId of [...barrier.nodeIds, ...crossingIds]) {
        this.nodeAttributeIds.addValue(nodeId, barrier.attributeId);
      }
    }
    const landings = findLooseEnds(portages).flatMap(([nodeId, position]) => {
      const line = network.connectLanding(nodeId, position);
      if (!line) return [];
      const attributeId = this.internWayTags({ canoe: 'portage' }, 'other', position);
      return { ...line, wayId: LANDING_WAY_ID, attributeId, nameId: 0 };
    });
    return [...waterways, ...landings];
  }

  /** Most ways differ from an earlier one only in their name, so they need no parsing. */
  private internWayTags(tags: OsmTags, roadClass: RoadClass, position: OsmPosition): number {
    const country = this.findCountry(position);
    const cacheKey = JSON.stringify([country, { ...tags, name: undefined }]);
    let attributeId = this.attributeIdsByTags.get(cacheKey);
    if (attributeId === undefined) {
      attributeId = this.internAttributes(parseWayAttributes(tags, roadClass, country));
      this.attributeIdsByTags.set(cacheKey, attributeId);
    }
    return attributeId;
  }

  private internAttributes(attributes: WayAttributes | NodeAttributes): number {
    const attributeId = this.attributeTable.internString(JSON.stringify(attributes));
    this.attributesById[attributeId] ??= attributes;
    return attributeId;
  }

  private getAttributes(way: StoredWay): WayAttributes {
    return this.attributesById[way.attributeId] as WayAttributes;
  }
}
