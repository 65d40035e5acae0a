import { randomBytes } from 'node:crypto';

import { inject } from 'vitest';

import { createServer } from '../../apps/server/src/createServer';
import { getTestDatabaseUrl, runAdminQuery } from './databaseAdmin';
import { completeEnvironment, openTestContext } from './testContext';

/** Environment of a server with its own migrated, empty database and data directory. */
export async function createTestEnvironment(overrides = {}) {
  const templateName = inject('templateDatabaseName');
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await runAdminQuery(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
  return completeEnvironment({ DATABASE_URL: getTestDatabaseUrl(databaseName), ...overrides });
}

/** `openTestContext` on a new database. */
export async function createTestContext(environmentOverrides = {}) {
  return openTestContext(await createTestEnvironment(environmentOverrides));
}

/** The real server on a test context. Call it through `server.inject`. */
export async function createTestServer(environmentOverrides = {}) {
  const context = await createTestContext(environmentOverrides);
  const server = await createServer(context);
  return {
    server,
    context,
    async close() {
      await server.close();
      await context.close();
    },
  };
}
