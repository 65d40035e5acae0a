import Flatbush from 'flatbush';

import { ROAD_GRAPH_VERSION, type RoadGraph } from '../graph';
import { buildRoutingNetwork, type RoutingNetwork } from '../search';

// Layout: a text header of fixed length, then the arrays. The header's first line is the signature.
// Its second line is the `RoutingNetwork` as JSON, with a `Section` in place of each array.

/**
 * Increment when the layout or the meaning of a `RoutingNetwork` field changes. That includes a
 * change in which ways an activity may use, because the stored components depend on it.
 */
const FILE_FORMAT_VERSION = 1;
const SIGNATURE = `fernmile-graph ${FILE_FORMAT_VERSION}.${ROAD_GRAPH_VERSION}`;
const HEADER_BYTE_LENGTH = 16_384;
const SECTION_ALIGNMENT = 8;

const ARRAY_TYPES = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};

interface Section {
  sectionType: keyof typeof ARRAY_TYPES | 'Flatbush';
  byteOffset: number;
  byteLength: number;
}

/** The file was written in another format, or is incomplete. */
export class GraphFileError extends Error {
  override readonly name = 'GraphFileError';
}

function getSectionBytes(value: unknown): Uint8Array | null {
  if (value instanceof Flatbush) return new Uint8Array(value.data);
  if (!ArrayBuffer.isView(value)) return null;
  return new Uint8Array(value.buffer, value.byteOffset, value.byteLength);
}

/** Precomputes the search structures of `graph`, and returns the bytes of its graph file. */
export function createGraphFile(graph: RoadGraph): Uint8Array {
  const bytesByOffset = new Map<number, Uint8Array>();
  let fileByteLength = HEADER_BYTE_LENGTH;
  const layout = JSON.stringify(buildRoutingNetwork(graph), (_key, value: object | null) => {
    const bytes = getSectionBytes(value);
    if (!bytes) return value;
    const byteOffset = Math.ceil(fileByteLength / SECTION_ALIGNMENT) * SECTION_ALIGNMENT;
    bytesByOffset.set(byteOffset, bytes);
    fileByteLength = byteOffset + bytes.byteLength;
    return { sectionType: value?.constructor.name, byteOffset, byteLength: bytes.byteLength };
  });

  const file = new Uint8Array(fileByteLength);
  file.subarray(0, HEADER_BYTE_LENGTH).set(new TextEncoder().encode(`${SIGNATURE}\n${layout}\n`));
  for (const [byteOffset, bytes] of bytesByOffset) file.set(bytes, byteOffset);
  return file;
}

function assertByteLength(buffer: ArrayBufferLike, minByteLength: number): void {
  if (buffer.byteLength >= minByteLength) return;
  throw new GraphFileError(
    `The graph file is truncated: it has ${buffer.byteLength} bytes, expected at least ${minByteLength}`,
  );
}

function createSectionView(buffer: ArrayBufferLike, section: Section): object {
  const { sectionType, byteOffset, byteLength } = section;
  assertByteLength(buffer, byteOffset + byteLength);
  if (sectionType === 'Flatbush') return Flatbush.from(buffer, byteOffset);
  const ArrayType = ARRAY_TYPES[sectionType] as Uint8ArrayConstructor;
  return new ArrayType(buffer, byteOffset, byteLength / ArrayType.BYTES_PER_ELEMENT);
}

/** Creates views on `buffer` and copies nothing, so threads can share one `SharedArrayBuffer`. */
export function loadGraphFile(buffer: ArrayBufferLike): RoutingNetwork {
  assertByteLength(buffer, HEADER_BYTE_LENGTH);
  const header = new TextDecoder().decode(new Uint8Array(buffer, 0, HEADER_BYTE_LENGTH));
  const [signature, layout] = header.split('\n');
  if (signature !== SIGNATURE) {
    const foundSignature = JSON.stringify(signature.slice(0, 2 * SIGNATURE.length));
    throw new GraphFileError(
      `The graph file has format ${foundSignature}, expected "${SIGNATURE}"`,
    );
  }
  return JSON.parse(layout, (_key, value: Partial<Section> | null) =>
    value?.sectionType ? createSectionView(buffer, value as Section) : value,
  ) as RoutingNetwork;
}
