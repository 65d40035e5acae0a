import { gzipSync } from 'node:zlib';

import { MAX_IMPORT_BYTES } from '@fernmile/contracts';
import { zipSync } from 'fflate';
import { expect, it } from 'vitest';

import { decompressFile } from './decompressFile';

const CONTENT = Buffer.from('<kml><Document/></kml>');
const OTHER_CONTENT = Buffer.from('other');
const OVERSIZED_CONTENT = Buffer.alloc(MAX_IMPORT_BYTES + 1);

function buildZip(entries) {
  return Buffer.from(zipSync(entries, { level: 1 }));
}

it.each([
  ['an uncompressed file', CONTENT],
  ['a gzip file', gzipSync(CONTENT)],
  ['a KMZ file with an icon', buildZip({ 'files/icon.png': OTHER_CONTENT, 'doc.kml': CONTENT })],
  [
    'a ZIP file from macOS',
    buildZip({ 'Ride.GPX': CONTENT, '__MACOSX/._Ride.GPX': OTHER_CONTENT }),
  ],
])('returns the content of %s', (_description, file) => {
  expect(decompressFile(file)).toEqual(CONTENT);
});

it.each([
  ['a ZIP file without a route', buildZip({ 'ride.fit': CONTENT }), 'unsupported_archive'],
  [
    'a ZIP file with two routes',
    buildZip({ 'a.gpx': CONTENT, 'b.gpx': CONTENT }),
    'unsupported_archive',
  ],
  ['a truncated ZIP file', buildZip({ 'doc.kml': CONTENT }).subarray(0, 45), 'damaged_archive'],
  ['a truncated gzip file', gzipSync(CONTENT).subarray(0, 20), 'damaged_archive'],
  [
    'a ZIP file that exceeds the size limit',
    buildZip({ 'doc.kml': OVERSIZED_CONTENT }),
    'too_large',
  ],
  ['a gzip file that exceeds the size limit', gzipSync(OVERSIZED_CONTENT), 'too_large'],
])('refuses %s', (_description, file, reason) => {
  expect(() => decompressFile(file)).toThrow(expect.objectContaining({ reason }));
});
