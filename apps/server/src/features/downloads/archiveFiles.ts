import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import ZipStream from 'zip-stream';

import type { StorageConfig } from '../../shared/config';

export const ARCHIVE_FILE_NAME = 'archive.zip';
/** zip-stream emits each header field as a buffer, and a queue of those takes much memory. */
const FRAGMENTS_PER_CHUNK = 256;

type FileConfig = Pick<StorageConfig, 'dataDirectory'>;

export interface ArchiveEntry {
  name: string;
  content: Buffer;
}

/** Holds the archive, or the temporary file of the attempt that is writing it. */
export function getArchiveDirectory({ dataDirectory }: FileConfig, archiveId: string): string {
  return path.join(dataDirectory, 'archives', archiveId);
}

export function deleteArchiveFiles(config: FileConfig, archiveId: string): Promise<void> {
  return rm(getArchiveDirectory(config, archiveId), { recursive: true, force: true });
}

/** An uncompressed zip. Each entry's header holds its size, so a reader can stream it too. */
async function* generateZipChunks(entries: AsyncIterable<ArchiveEntry>): AsyncGenerator<Buffer> {
  const zip = new ZipStream({ store: true });
  const fragments: Buffer[] = [];
  const chunks: Buffer[] = [];
  zip.on('data', (fragment: Buffer) => {
    fragments.push(fragment);
    if (fragments.length === FRAGMENTS_PER_CHUNK) chunks.push(Buffer.concat(fragments.splice(0)));
  });

  const appendEntry = promisify(zip.entry.bind(zip));
  for await (const { name, content } of entries) {
    await appendEntry(content, { name });
    yield* chunks.splice(0);
  }
  zip.finalize();
  await once(zip, 'end');
  yield* [...chunks, Buffer.concat(fragments)];
}

/** Publishes the archive by an atomic rename, and returns its size. */
export async function writeArchiveFile(
  config: FileConfig,
  archiveId: string,
  entries: AsyncIterable<ArchiveEntry>,
): Promise<number> {
  const directory = getArchiveDirectory(config, archiveId);
  const temporaryPath = path.join(directory, `${randomUUID()}.tmp`);
  // Removes the temporary file of an attempt whose process was killed.
  await deleteArchiveFiles(config, archiveId);
  await mkdir(directory, { recursive: true });
  try {
    await writeFile(temporaryPath, generateZipChunks(entries), { flush: true });
    const { size } = await stat(temporaryPath);
    await rename(temporaryPath, path.join(directory, ARCHIVE_FILE_NAME));
    return size;
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
