import type { Client } from 'pg';
import { ConnectionError, Sequelize } from 'sequelize';

import { parseDatabaseUrl } from './connectionOptions';
import { defineModels, type Models } from './models';
import { explainSetupError } from './setupErrors';

const MAX_POOL_SIZE = 10;
// Both are below the app's 15 s timeout, so that an outage is reported as `service_unavailable`.
const CONNECT_TIMEOUT_MS = 10_000;
const POOL_ACQUIRE_TIMEOUT_MS = 12_000;

export interface Database {
  sequelize: Sequelize;
  models: Models;
}

/** Without `queryTimeoutMs`, a query may run for any time, as those of an import do. */
export async function connectDatabase(
  databaseUrl: string,
  queryTimeoutMs?: number,
): Promise<Database> {
  const options = parseDatabaseUrl(databaseUrl);
  const { host, port, database, user, password, ...dialectOptions } = options;
  const sequelize = new Sequelize({
    dialect: 'postgres',
    host,
    port,
    database,
    username: user,
    password,
    dialectOptions: {
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: queryTimeoutMs,
      keepAlive: true,
      ...dialectOptions,
    },
    logging: false,
    pool: { max: MAX_POOL_SIZE, acquire: POOL_ACQUIRE_TIMEOUT_MS },
    hooks: {
      // JIT compilation adds hundreds of milliseconds to spatial statements that run in a few.
      async afterConnect(connection) {
        await (connection as Client).query('SET jit = off');
      },
    },
    // Timestamps come from the injected clock.
    define: { underscored: true, timestamps: false },
  });
  try {
    await sequelize.authenticate();
  } catch (error) {
    await sequelize.close();
    throw explainSetupError(error instanceof ConnectionError ? error.parent : error, options);
  }
  return { sequelize, models: defineModels(sequelize) };
}
