import { appendFileSync, writeFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';

import type { OsmTags } from '@fernmile/routing-engine';
import { PbfWriter } from 'pbf';

import type { PrimitiveBlock } from '../../apps/server/src/features/region-import/osm/primitiveBlock';

// Field numbers are those of fileformat.proto and osmformat.proto.

const MEMBER_TYPES = ['node', 'way', 'relation'];

type StringIds = Map<string, number>;

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function toDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (index === 0 ? 0 : values[index - 1]));
}

function toStringIds(stringIds: StringIds, texts: (string | undefined)[]): number[] {
  return texts.map((text = '') => {
    const stringId = stringIds.get(text) ?? stringIds.size;
    stringIds.set(text, stringId);
    return stringId;
  });
}

function writeIdAndTags(writer: PbfWriter, stringIds: StringIds, id: number, tags: OsmTags): void {
  writer.writeVarintField(1, id);
  writer.writePackedVarint(2, toStringIds(stringIds, Object.keys(tags)));
  writer.writePackedVarint(3, toStringIds(stringIds, Object.values(tags)));
}

function encodeGroups(
  { nodes, ways, relations }: PrimitiveBlock,
  stringIds: StringIds,
): Uint8Array[] {
  const denseNodes = encodeMessage((writer) => {
    writer.writePackedSVarint(1, toDeltas(nodes.ids));
    writer.writePackedSVarint(8, toDeltas(nodes.latUnits));
    writer.writePackedSVarint(9, toDeltas(nodes.lonUnits));
    writer.writePackedVarint(
      10,
      toStringIds(
        stringIds,
        nodes.tags.flatMap((tags) => [...Object.entries(tags).flat(), '']),
      ),
    );
  });
  const wayMessages = ways.map(({ id, tags, nodeIds }) =>
    encodeMessage((writer) => {
      writeIdAndTags(writer, stringIds, id, tags);
      writer.writePackedSVarint(8, toDeltas(nodeIds));
    }),
  );
  const relationMessages = relations.map(({ id, tags, members }) =>
    encodeMessage((writer) => {
      writeIdAndTags(writer, stringIds, id, tags);
      writer.writePackedVarint(
        8,
        toStringIds(
          stringIds,
          members.map(({ role }) => role),
        ),
      );
      writer.writePackedSVarint(9, toDeltas(members.map((member) => member.id)));
      writer.writePackedVarint(
        10,
        members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
      );
    }),
  );
  return [[denseNodes], wayMessages, relationMessages].map((messages, index) =>
    encodeMessage((writer) =>
      messages.forEach((message) => writer.writeBytesField(2 + index, message)),
    ),
  );
}

function encodePrimitiveBlock(block: PrimitiveBlock): Uint8Array {
  const stringIds = new Map([['', 0]]);
  const groups = encodeGroups(block, stringIds);
  const stringTable = encodeMessage((writer) => {
    for (const text of stringIds.keys()) writer.writeStringField(1, text);
  });
  return encodeMessage((writer) => {
    writer.writeBytesField(1, stringTable);
    for (const group of groups) writer.writeBytesField(2, group);
  });
}

function encodeFileBlock(type: string, content: Uint8Array): Buffer {
  const blob = encodeMessage((writer) => {
    writer.writeVarintField(2, content.length);
    writer.writeBytesField(3, deflateSync(content, { level: 1 }));
  });
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const lengthPrefix = Buffer.alloc(4);
  lengthPrefix.writeUInt32BE(header.length);
  return Buffer.concat([lengthPrefix, header, blob]);
}

/** Writes an `.osm.pbf` file. The import benchmark uses it too. */
export function writeOsmPbf(
  filePath: string,
  blocks: Iterable<PrimitiveBlock>,
  requiredFeatures = ['OsmSchema-V0.6', 'DenseNodes'],
): void {
  const header = encodeMessage((writer) => {
    for (const feature of requiredFeatures) writer.writeStringField(4, feature);
  });
  writeFileSync(filePath, encodeFileBlock('OSMHeader', header));
  for (const block of blocks)
    appendFileSync(filePath, encodeFileBlock('OSMData', encodePrimitiveBlock(block)));
}
