// The inner layer of the OSM PBF format. Field numbers are those of its osmformat.proto.

import type { OsmRelation, OsmTags, OsmWay } from '@fernmile/routing-engine';
import { PbfReader } from 'pbf';

/** OpenStreetMap stores coordinates as integers of 100 nanodegrees. */
export const COORDINATE_UNITS_PER_DEGREE = 1e7;
const NANODEGREES_PER_UNIT = 100;

const BLOCK_FIELDS = { stringTable: 1, group: 2, granularity: 17, latOffset: 19, lonOffset: 20 };
const GROUP_FIELDS = { node: 1, denseNodes: 2, way: 3, relation: 4 };
const ELEMENT_FIELDS = { id: 1, keys: 2, values: 3 };
const NODE_FIELDS = { lat: 8, lon: 9, denseTags: 10 };
const WAY_FIELDS = { nodeIds: 8 };
const RELATION_FIELDS = { roles: 8, memberIds: 9, memberTypes: 10 };
const MEMBER_TYPES = ['node', 'way', 'relation'] as const;

/** The tags of every untagged element, so that callers can compare by identity. */
export const NO_TAGS: OsmTags = Object.freeze({});

export interface PrimitiveBlock {
  /** Parallel arrays, because most nodes are untagged and never need an object of their own. */
  nodes: { ids: number[]; lonUnits: number[]; latUnits: number[]; tags: OsmTags[] };
  ways: Omit<OsmWay, 'positions'>[];
  relations: OsmRelation[];
}

function readMessageEnd(reader: PbfReader): number {
  return reader.readVarint() + reader.pos;
}

/** Appends the running sums of a packed, delta-coded field to `values`. */
function readDeltas(reader: PbfReader, values: number[]): void {
  const end = reader.readPackedEnd();
  let value = 0;
  while (reader.pos < end) {
    value += reader.readSVarint();
    values.push(value);
  }
}

function buildTags(strings: string[], keys: number[], values: number[]): OsmTags {
  if (keys.length === 0) return NO_TAGS;
  const tags: Record<string, string> = {};
  for (let index = 0; index < keys.length; index++) {
    tags[strings[keys[index]]] = strings[values[index]];
  }
  return tags;
}

/** The field alternates keys and values, and a 0 ends each node's tags. */
function readDenseTags(reader: PbfReader, strings: string[], tagsByNode: OsmTags[]): void {
  const end = reader.readPackedEnd();
  let tags: Record<string, string> | null = null;
  while (reader.pos < end) {
    const key = reader.readVarint();
    if (key === 0) {
      tagsByNode.push(tags ?? NO_TAGS);
      tags = null;
    } else {
      tags ??= {};
      tags[strings[key]] = strings[reader.readVarint()];
    }
  }
}

function readDenseNodes(reader: PbfReader, strings: string[], { nodes }: PrimitiveBlock): void {
  const end = readMessageEnd(reader);
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === ELEMENT_FIELDS.id) readDeltas(reader, nodes.ids);
    else if (field === NODE_FIELDS.lat) readDeltas(reader, nodes.latUnits);
    else if (field === NODE_FIELDS.lon) readDeltas(reader, nodes.lonUnits);
    else if (field === NODE_FIELDS.denseTags) readDenseTags(reader, strings, nodes.tags);
  }
  // Writers omit the tag field when no node has tags.
  while (nodes.tags.length < nodes.ids.length) nodes.tags.push(NO_TAGS);
}

function readNode(reader: PbfReader, strings: string[], { nodes }: PrimitiveBlock): void {
  const end = readMessageEnd(reader);
  const keys: number[] = [];
  const values: number[] = [];
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === ELEMENT_FIELDS.id) nodes.ids.push(reader.readSVarint());
    else if (field === ELEMENT_FIELDS.keys) reader.readPackedVarint(keys);
    else if (field === ELEMENT_FIELDS.values) reader.readPackedVarint(values);
    else if (field === NODE_FIELDS.lat) nodes.latUnits.push(reader.readSVarint());
    else if (field === NODE_FIELDS.lon) nodes.lonUnits.push(reader.readSVarint());
  }
  nodes.tags.push(buildTags(strings, keys, values));
}

function readWay(reader: PbfReader, strings: string[], { ways }: PrimitiveBlock): void {
  const end = readMessageEnd(reader);
  let id = 0;
  const keys: number[] = [];
  const values: number[] = [];
  const nodeIds: number[] = [];
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === ELEMENT_FIELDS.id) id = reader.readVarint(true);
    else if (field === ELEMENT_FIELDS.keys) reader.readPackedVarint(keys);
    else if (field === ELEMENT_FIELDS.values) reader.readPackedVarint(values);
    else if (field === WAY_FIELDS.nodeIds) readDeltas(reader, nodeIds);
  }
  ways.push({ id, tags: buildTags(strings, keys, values), nodeIds });
}

function readRelation(reader: PbfReader, strings: string[], { relations }: PrimitiveBlock): void {
  const end = readMessageEnd(reader);
  let id = 0;
  const [keys, values, roles, memberIds, memberTypes]: number[][] = [[], [], [], [], []];
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === ELEMENT_FIELDS.id) id = reader.readVarint(true);
    else if (field === ELEMENT_FIELDS.keys) reader.readPackedVarint(keys);
    else if (field === ELEMENT_FIELDS.values) reader.readPackedVarint(values);
    else if (field === RELATION_FIELDS.roles) reader.readPackedVarint(roles);
    else if (field === RELATION_FIELDS.memberIds) readDeltas(reader, memberIds);
    else if (field === RELATION_FIELDS.memberTypes) reader.readPackedVarint(memberTypes);
  }
  const members = memberIds.map((memberId, index) => ({
    type: MEMBER_TYPES[memberTypes[index]],
    id: memberId,
    role: strings[roles[index]],
  }));
  relations.push({ id, tags: buildTags(strings, keys, values), members });
}

function readGroup(reader: PbfReader, strings: string[], block: PrimitiveBlock): void {
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field === GROUP_FIELDS.way) readWay(reader, strings, block);
    else if (field === GROUP_FIELDS.relation) readRelation(reader, strings, block);
    else if (field === GROUP_FIELDS.denseNodes) readDenseNodes(reader, strings, block);
    else if (field === GROUP_FIELDS.node) readNode(reader, strings, block);
  }
}

function readStringTable(reader: PbfReader, strings: string[]): void {
  const end = readMessageEnd(reader);
  while (reader.nextField(end)) strings.push(reader.readString());
}

function scaleCoordinates(values: number[], granularity: number, offset: number): void {
  for (let index = 0; index < values.length; index++) {
    values[index] = Math.round((offset + values[index] * granularity) / NANODEGREES_PER_UNIT);
  }
}

export function decodePrimitiveBlock(content: Uint8Array): PrimitiveBlock {
  const reader = new PbfReader(content);
  const strings: string[] = [];
  const groups: Uint8Array[] = [];
  let [granularity, lonOffset, latOffset] = [NANODEGREES_PER_UNIT, 0, 0];
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field === BLOCK_FIELDS.stringTable) readStringTable(reader, strings);
    else if (field === BLOCK_FIELDS.group) groups.push(reader.readBytes());
    else if (field === BLOCK_FIELDS.granularity) granularity = reader.readVarint();
    else if (field === BLOCK_FIELDS.lonOffset) lonOffset = reader.readVarint(true);
    else if (field === BLOCK_FIELDS.latOffset) latOffset = reader.readVarint(true);
  }
  const block: PrimitiveBlock = {
    nodes: { ids: [], lonUnits: [], latUnits: [], tags: [] },
    ways: [],
    relations: [],
  };
  for (const group of groups) readGroup(new PbfReader(group), strings, block);
  scaleCoordinates(block.nodes.lonUnits, granularity, lonOffset);
  scaleCoordinates(block.nodes.latUnits, granularity, latOffset);
  return block;
}
