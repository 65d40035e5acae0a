import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { connectDatabase } from '../../apps/server/src/database';
import { readServerConfig } from '../../apps/server/src/shared/config';
import { createLogger } from '../../apps/server/src/shared/logger';

/** A `ServerContext` on `DATABASE_URL`. Its mailer and logger record, and its clock can be advanced. */
export async function openTestContext(variables) {
  const environment = {
    DATA_DIRECTORY:
      variables.DATA_DIRECTORY ?? (await mkdtemp(path.join(tmpdir(), 'fernmile-test-'))),
    HOST: '127.0.0.1',
    PUBLIC_URL: 'https://fernmile.example',
    SMTP_URL: 'smtp://127.0.0.1:1',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    ...variables,
  };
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
