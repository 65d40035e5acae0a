import { gunzipSync } from 'node:zlib';

import { MAX_IMPORT_BYTES } from '@fernmile/contracts';
import { Unzip, UnzipInflate } from 'fflate';

import { InvalidFileError } from './routeFile';

const ZIP_SIGNATURE = '504b';
const GZIP_SIGNATURE = '1f8b';
/** macOS adds a metadata entry named `._NAME` for each file. */
const ROUTE_ENTRY_PATTERN = /(^|\/)(?!\._)[^/]*\.(gpx|tcx|kml)$/i;
/** DEFLATE expands at most 1,032 times, so one chunk cannot exceed the size limit by much. */
const CHUNK_BYTES = 4096;

function createSizeError(): InvalidFileError {
  return new InvalidFileError(
    'too_large',
    `The unpacked file is larger than ${MAX_IMPORT_BYTES / 1e6} MB. Split or simplify it.`,
  );
}

/** Counts the bytes while inflating, because the sizes that an archive declares can be false. */
function extractRouteEntry(archive: Buffer): Buffer {
  const chunks: Uint8Array[] = [];
  let entryCount = 0;
  let byteCount = 0;
  const unzip = new Unzip((entry) => {
    if (!ROUTE_ENTRY_PATTERN.test(entry.name) || ++entryCount > 1) return;
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      chunks.push(chunk);
      byteCount += chunk.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    unzip.push(archive.subarray(offset, endOffset), endOffset >= archive.length);
    if (byteCount > MAX_IMPORT_BYTES) throw createSizeError();
  }
  if (entryCount === 1) return Buffer.concat(chunks);
  throw new InvalidFileError(
    'unsupported_archive',
    `The archive holds ${entryCount} GPX, TCX or KML files. It must hold exactly one.`,
  );
}

/** Unpacks a KMZ, ZIP or gzip file, and returns any other file unchanged. */
export function decompressFile(file: Buffer): Buffer {
  const signature = file.toString('hex', 0, 2);
  try {
    if (signature === ZIP_SIGNATURE) return extractRouteEntry(file);
    if (signature === GZIP_SIGNATURE)
      return gunzipSync(file, { maxOutputLength: MAX_IMPORT_BYTES });
    return file;
  } catch (error) {
    if (error instanceof InvalidFileError) throw error;
    if ((error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE') throw createSizeError();
    throw new InvalidFileError('damaged_archive', 'The archive is damaged or incomplete.');
  }
}
