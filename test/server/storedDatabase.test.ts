import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';

import { createServer } from '../../apps/server/src/createServer';
import { migrateDatabase } from '../../apps/server/src/database';
import { createInjectClient } from '../support/apiClient';
import { getTestDatabaseUrl, runAdminQuery } from '../support/databaseAdmin';
import { saveRoute } from '../support/routeCalls';
import { openTestContext } from '../support/testContext';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../stored-data/fixtures');

const fixtureNames = readdirSync(FIXTURE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql.gz'))
  .map((fileName) => path.basename(fileName, '.sql.gz'));

const readFixture = (fileName) => readFileSync(path.join(FIXTURE_DIRECTORY, fileName));

/** Returns the URL of a new database. Its name makes the global teardown drop it. */
async function restoreDump(fixtureName) {
  const databaseName = `${inject('templateDatabaseName')}_${fixtureName.replace(/\W/g, '_')}`;
  await runAdminQuery(`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`);
  await runAdminQuery(
    gunzipSync(readFixture(`${fixtureName}.sql.gz`)).toString(),
    [],
    databaseName,
  );
  return getTestDatabaseUrl(databaseName);
}

describe.each(fixtureNames)('%s, restored and migrated', (fixtureName) => {
  const { createdAt, replies } = JSON.parse(readFixture(`${fixtureName}.json`));
  let context;
  let server;

  beforeAll(async () => {
    const databaseUrl = await restoreDump(fixtureName);
    await migrateDatabase(databaseUrl);
    context = await openTestContext({ DATABASE_URL: databaseUrl });
    // The fixture's sessions would otherwise expire as it ages.
    context.clock.advanceTime(Date.parse(createdAt) - Date.now());
    server = await createServer(context);
  });

  afterAll(async () => {
    await server.close();
    await context.close();
  });

  it.each(replies)('answers $url as its release did', async ({ url, headers, body }) => {
    const reply = await createInjectClient(server).withHeaders(headers).get(url);

    expect(reply).toMatchObject({ status: 200, body });
  });

  it('loads every row through its model', async () => {
    const loads = Object.values(context.database.models).map((model) => model.unscoped().findAll());

    await expect(Promise.all(loads)).resolves.toBeDefined();
  });

  it('accepts a new route', async () => {
    const owner = createInjectClient(server).withHeaders(replies[0].headers);

    expect(await saveRoute(owner, { visibility: 'public' })).toHaveProperty('id');
  });
});
