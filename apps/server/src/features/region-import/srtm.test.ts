import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { zipSync } from 'fflate';
import { expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../../../../test/support/regionsExtract';
import { createSrtmElevationSource } from './srtm';

const SAMPLE_SPACING_DEG = 1 / 1200;

/** A tile at sea level, with `centerM` at its central sample. */
function buildTile(centerM, sideSampleCount = 1201) {
  const tile = Buffer.alloc(sideSampleCount ** 2 * 2);
  tile.writeInt16BE(centerM, sideSampleCount ** 2 - 1);
  return tile;
}

function createSource(fileName, content) {
  const directory = createTemporaryDirectory();
  mkdirSync(path.dirname(path.join(directory, fileName)), { recursive: true });
  writeFileSync(path.join(directory, fileName), content);
  return createSrtmElevationSource(directory);
}

it.each([
  ['N47E009.hgt', () => buildTile(800)],
  ['n47e009.HGT', () => buildTile(800)],
  ['N47/N47E009.hgt.gz', () => gzipSync(buildTile(800))],
  ['N47E009.SRTMGL1.hgt.zip', () => zipSync({ 'N47E009.hgt': buildTile(800, 3601) }, { level: 0 })],
])('reads %s', (fileName, buildContent) => {
  expect(createSource(fileName, buildContent()).getElevationM(9.5, 47.5)).toBe(800);
});

it('locates a tile south and west of the origin', () => {
  expect(createSource('S05W064.hgt', buildTile(800)).getElevationM(-63.5, -4.5)).toBe(800);
});

it('reads rows from north to south', () => {
  const tile = buildTile(0);
  tile.writeInt16BE(300, 1200 * 1201 * 2);

  expect(createSource('N47E009.hgt', tile).getElevationM(9, 47)).toBe(300);
});

it('interpolates between samples', () => {
  const source = createSource('N47E009.hgt', buildTile(800));

  expect(source.getElevationM(9.5 + SAMPLE_SPACING_DEG / 4, 47.5)).toBeCloseTo(600);
});

it('has no elevation beside a void', () => {
  const source = createSource('N47E009.hgt', buildTile(-32_768));

  expect(source.getElevationM(9.5 + SAMPLE_SPACING_DEG / 2, 47.5)).toBeNull();
});

it('has no elevation outside its tiles', () => {
  expect(createSource('N47E009.hgt', buildTile(800)).getElevationM(10.5, 47.5)).toBeNull();
});

it.each([
  ['N47E009.hgt', /N47E009.hgt: its size is 9 bytes/],
  ['N47E009.hgt.zip', /N47E009.hgt.zip: .*Invalid or unsupported zip format/],
  ['N47E009.hgt.gz', /N47E009.hgt.gz: incorrect header check/],
])('names an unreadable %s and the cause', (fileName, expectedMessage) => {
  const source = createSource(fileName, 'Not found');

  expect(() => source.getElevationM(9.5, 47.5)).toThrow(expectedMessage);
});

it('refuses a zipped tile with a damaged byte', () => {
  const archive = zipSync({ 'N47E009.hgt': buildTile(800) }, { level: 0 });
  archive[5000] = 0xff;

  const source = createSource('N47E009.hgt.zip', archive);

  expect(() => source.getElevationM(9.5, 47.5)).toThrow(/N47E009.hgt.zip: .*checksum/);
});

it('refuses a directory without tiles', () => {
  expect(() => createSource('heights.tif', '')).toThrow('holds no SRTM tile');
});
