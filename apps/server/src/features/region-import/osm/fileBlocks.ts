// The outer layer of the OSM PBF format. Field numbers are those of its fileformat.proto.

import type { FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';

import { PbfReader } from 'pbf';

import { ExtractError } from './ExtractError';

const LENGTH_PREFIX_BYTES = 4;
const MAX_BLOB_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const SUPPORTED_FEATURES = new Set(['OsmSchema-V0.6', 'DenseNodes']);

const BLOB_HEADER_FIELDS = { type: 1, dataSize: 3 };
const BLOB_FIELDS = { raw: 1, zlibData: 3 };
const HEADER_BLOCK_FIELDS = { requiredFeatures: 4 };

interface BlobHeader {
  type: string;
  blobOffset: number;
  blobBytes: number;
}

interface DataBlock {
  /** An uncompressed `PrimitiveBlock` message. */
  content: Uint8Array;
  /** Share of the file that has been read, from 0 to 1. */
  progress: number;
}

async function readRange(file: FileHandle, offset: number, byteCount: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(
    Buffer.allocUnsafe(byteCount),
    0,
    byteCount,
    offset,
  );
  if (bytesRead === byteCount) return buffer;
  throw new ExtractError(
    `the file is truncated: it ends at byte ${offset + bytesRead}, inside a block. Download it again.`,
  );
}

async function readBlobHeader(file: FileHandle, offset: number): Promise<BlobHeader> {
  const headerBytes = (await readRange(file, offset, LENGTH_PREFIX_BYTES)).readUInt32BE();
  if (headerBytes > MAX_BLOB_HEADER_BYTES) throw new Error('invalid block header length');
  const headerOffset = offset + LENGTH_PREFIX_BYTES;
  const reader = new PbfReader(await readRange(file, headerOffset, headerBytes));
  const header = { type: '', blobOffset: headerOffset + headerBytes, blobBytes: 0 };
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field === BLOB_HEADER_FIELDS.type) header.type = reader.readString();
    else if (field === BLOB_HEADER_FIELDS.dataSize) header.blobBytes = reader.readVarint();
  }
  if (header.blobBytes > 0 && header.blobBytes <= MAX_BLOB_BYTES) return header;
  throw new Error('invalid block length');
}

function decompressBlob(blob: Uint8Array): Uint8Array {
  const reader = new PbfReader(blob);
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field === BLOB_FIELDS.raw) return reader.readBytes();
    if (field === BLOB_FIELDS.zlibData) {
      return inflateSync(reader.readBytes(), { maxOutputLength: MAX_BLOB_BYTES });
    }
  }
  throw new ExtractError(
    'its blocks use a compression other than zlib. Convert it with: osmium cat FILE -o converted.osm.pbf',
  );
}

function checkRequiredFeatures(headerBlock: Uint8Array): void {
  const reader = new PbfReader(headerBlock);
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field !== HEADER_BLOCK_FIELDS.requiredFeatures) continue;
    const feature = reader.readString();
    if (!SUPPORTED_FEATURES.has(feature)) {
      throw new ExtractError(`it requires the unsupported PBF feature "${feature}".`);
    }
  }
}

async function checkFileSignature(file: FileHandle): Promise<void> {
  const firstHeader = await readBlobHeader(file, 0).catch(() => null);
  if (firstHeader?.type === 'OSMHeader') return;
  throw new ExtractError(
    'it is not an OpenStreetMap PBF file. To convert OSM XML, run: osmium cat FILE -o converted.osm.pbf',
  );
}

export async function* readDataBlocks(file: FileHandle): AsyncGenerator<DataBlock> {
  const { size: fileBytes } = await file.stat();
  if (fileBytes === 0) throw new ExtractError('the file is empty.');
  await checkFileSignature(file);
  let offset = 0;
  while (offset < fileBytes) {
    const { type, blobOffset, blobBytes } = await readBlobHeader(file, offset);
    const content = decompressBlob(await readRange(file, blobOffset, blobBytes));
    offset = blobOffset + blobBytes;
    if (type === 'OSMData') yield { content, progress: offset / fileBytes };
    else if (type === 'OSMHeader') checkRequiredFeatures(content);
    else throw new Error('invalid block type');
  }
}
