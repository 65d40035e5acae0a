import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dropDatabases, getTestDatabaseUrl } from '../../support/databaseAdmin';
import { startApi, startPreview } from './servers';

/** Starts the API on a new database, and the preview, unless the environment names running ones. */
export default async function startServers() {
  if (process.env.E2E_API_URL && process.env.E2E_PREVIEW_URL) return undefined;

  const databaseName = `fernmile_e2e_${randomBytes(4).toString('hex')}`;
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'fernmile-e2e-'));
  const [api, preview] = await Promise.all([
    startApi({ DATABASE_URL: getTestDatabaseUrl(databaseName), DATA_DIRECTORY: dataDirectory }),
    startPreview(),
  ]);
  process.env.E2E_API_URL = api.url;
  process.env.E2E_PREVIEW_URL = preview.url;

  return async function stopServers() {
    await Promise.all([api.stop(), preview.stop()]);
    await dropDatabases(databaseName);
    await rm(dataDirectory, { recursive: true, force: true });
  };
}
