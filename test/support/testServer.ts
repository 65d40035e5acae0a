import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { inject } from 'vitest';

import { createServer } from '../../apps/server/src/createServer';
import { connectDatabase } from '../../apps/server/src/database';
import { readServerConfig } from '../../apps/server/src/shared/config';
import { createLogger } from '../../apps/server/src/shared/logger';
import { getTestDatabaseUrl, runAdminQuery } from './databaseAdmin';

/** Environment of a server with its own migrated, empty database and data directory. */
export async function createTestEnvironment() {
  const templateName = inject('templateDatabaseName');
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await runAdminQuery(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
  return {
    DATABASE_URL: getTestDatabaseUrl(databaseName),
    DATA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'fernmile-test-')),
    HOST: '127.0.0.1',
    PUBLIC_URL: 'https://fernmile.example',
    SMTP_URL: 'smtp://127.0.0.1:1',
    AUTH_SECRET: randomBytes(32).toString('hex'),
  };
}

/** A `ServerContext` whose mailer and logger record, and whose clock can be advanced. */
export async function createTestContext(environmentOverrides = {}) {
  const environment = { ...(await createTestEnvironment()), ...environmentOverrides };
  const config = readServerConfig(environment);
  const database = await connectDatabase(config.databaseUrl);
  const sentMessages = [];
  const logLines = [];
  let clockOffsetMs = 0;
  return {
    /** Starts a server process on the same database and data directory. */
    environment,
    config,
    database,
    logLines,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    mailer: {
      sentMessages,
      async sendMail(message) {
        sentMessages.push(message);
      },
    },
    clock: {
      getNow: () => new Date(Date.now() + clockOffsetMs),
      advanceTime(durationMs) {
        clockOffsetMs += durationMs;
      },
    },
    async close() {
      await database.sequelize.close();
      await rm(config.dataDirectory, { recursive: true, force: true });
    },
  };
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
