import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { expect, vi } from 'vitest';

const WAIT_OPTIONS = { timeout: 110_000, interval: 100 };

export function waitForDownload(client, routeId, expectedFields = { state: 'ready' }) {
  return vi.waitFor(async () => {
    const { body } = await client.get(`/downloads/${routeId}`);
    expect(body).toMatchObject(expectedFields);
    return body;
  }, WAIT_OPTIONS);
}

/** Waits until the files of all archives have exactly `expectedExtensions`. */
export function waitForArchiveFiles({ config }, expectedExtensions) {
  return vi.waitFor(async () => {
    const filePaths = await readdir(path.join(config.dataDirectory, 'archives'), {
      recursive: true,
    });
    expect(filePaths.map((filePath) => path.extname(filePath)).filter(Boolean)).toEqual(
      expectedExtensions,
    );
  }, WAIT_OPTIONS);
}
