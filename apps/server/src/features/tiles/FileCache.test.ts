import { mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, expect, it } from 'vitest';

import { FileCache } from './FileCache';

const ENTRY = new Uint8Array(400);

let directory;
let cache;
beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'fernmile-test-'));
  cache = new FileCache(directory, 1000);
});
afterEach(() => rm(directory, { recursive: true }));

async function writeOldFile(fileName, ageS) {
  const timeS = Date.now() / 1000 - ageS;
  await writeFile(path.join(directory, fileName), ENTRY);
  await utimes(path.join(directory, fileName), timeS, timeS);
}

it('returns null for a missing entry', async () => {
  expect(await cache.readEntry('missing')).toBeNull();
});

it('evicts the least recently read entry when it exceeds its limit', async () => {
  await writeOldFile('first', 20);
  await writeOldFile('second', 10);
  await cache.readEntry('first');

  await cache.writeEntry('third', ENTRY);

  expect(await readdir(directory)).toEqual(['first', 'third']);
});

it("deletes the temporary file of a killed process, and keeps a running one's", async () => {
  await writeOldFile('killed.tmp', 120);
  await writeOldFile('running.tmp', 0);

  await cache.writeEntry('entry', ENTRY);

  expect(await readdir(directory)).toEqual(['entry', 'running.tmp']);
});
