import { randomBytes } from 'node:crypto';

import { inject } from 'vitest';

import { createServer } from '../../apps/server/src/createServer';
import { getTestDatabaseUrl, runAdminQuery } from './databaseAdmin';
import { openTestContext } from './testContext';

/** `openTestContext` on a new, migrated and empty database. */
export async function createTestContext(environmentOverrides = {}) {
  const templateName = inject('templateDatabaseName');
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await runAdminQuery(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
  return openTestContext({
    DATABASE_URL: getTestDatabaseUrl(databaseName),
    ...environmentOverrides,
  });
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
