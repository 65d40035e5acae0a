import { ARCHIVE_ROUTE_PATH, ARCHIVE_TILE_DIRECTORY, type DownloadSize } from '@fernmile/contracts';
import { Unzip, type UnzipFile } from 'fflate';

import type { FileReader, FileStore } from '../../../shared/ports/fileStore';

const READ_CHUNK_BYTES = 256 * 1024;
const MAX_ENTRY_BYTES = 32_000_000;
/** Only these names are accepted, so no entry can leave the output directory. */
const TILE_PATH_PATTERN = new RegExp(`^${ARCHIVE_TILE_DIRECTORY}/\\d+/\\d+/\\d+$`);

interface ArchiveEntry {
  name: string;
  content: Uint8Array;
}

interface ExtractionOptions {
  fileStore: Pick<FileStore, 'openFile' | 'createDirectory' | 'writeFile'>;
  /** The files that, joined in this order, form the archive. */
  partPaths: string[];
  outputDirectory: string;
  expectedSize: DownloadSize;
  signal: AbortSignal;
  onProgress: (readBytes: number) => void;
}

function collectEntry(file: UnzipFile, onComplete: (entry: ArchiveEntry) => void): void {
  const { name, size = Infinity } = file;
  if (name !== ARCHIVE_ROUTE_PATH && !TILE_PATH_PATTERN.test(name)) {
    throw new Error(`Unexpected archive entry ${JSON.stringify(name)}`);
  }
  if (size > MAX_ENTRY_BYTES) {
    throw new Error(`Archive entry ${name} has ${size} bytes; the limit is ${MAX_ENTRY_BYTES}`);
  }
  const content = new Uint8Array(size);
  let offset = 0;
  file.ondata = (error, chunk, isFinal) => {
    if (error) throw error;
    content.set(chunk, offset);
    offset += chunk.length;
    if (isFinal) onComplete({ name, content });
  };
  file.start();
}

/** Holds one chunk of the archive in memory at a time. Returns what the archive contained. */
async function extractEntries(options: ExtractionOptions): Promise<DownloadSize> {
  const { fileStore, partPaths, outputDirectory, signal, onProgress } = options;
  const size = { bytes: 0, tileCount: 0 };
  const createdDirectories = new Set<string>();
  const completeEntries: ArchiveEntry[] = [];
  const unzip = new Unzip((file) => collectEntry(file, (entry) => completeEntries.push(entry)));

  async function writeEntry({ name, content }: ArchiveEntry): Promise<void> {
    const filePath = `${outputDirectory}/${name}`;
    const directory = filePath.slice(0, filePath.lastIndexOf('/'));
    if (!createdDirectories.has(directory)) await fileStore.createDirectory(directory);
    createdDirectories.add(directory);
    await fileStore.writeFile(filePath, content);
    if (name !== ARCHIVE_ROUTE_PATH) size.tileCount++;
  }

  async function extractPart(reader: FileReader): Promise<void> {
    while (!signal.aborted) {
      const chunk = await reader.readBytes(READ_CHUNK_BYTES);
      if (chunk.length === 0) return;
      unzip.push(chunk);
      for (const entry of completeEntries.splice(0)) await writeEntry(entry);
      size.bytes += chunk.length;
      onProgress(size.bytes);
    }
    throw new Error('The extraction was aborted');
  }

  for (const partPath of partPaths) {
    const reader = fileStore.openFile(partPath);
    await extractPart(reader).finally(() => reader.close());
  }
  return size;
}

/** Extracts an uncompressed zip. Rejects, leaving partial output, unless it is whole and valid. */
export async function extractArchive(options: ExtractionOptions): Promise<void> {
  const { bytes, tileCount } = await extractEntries(options);
  const expected = options.expectedSize;
  if (bytes !== expected.bytes || tileCount !== expected.tileCount) {
    throw new Error(
      `The archive has ${bytes} bytes and ${tileCount} tiles; expected ${expected.bytes} and ${expected.tileCount}`,
    );
  }
}
