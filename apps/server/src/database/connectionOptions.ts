import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import type { ClientConfig } from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

import { OperatorError } from '../shared/OperatorError';

const SOCKET_DIRECTORY = '/var/run/postgresql';

export interface ConnectionOptions extends ClientConfig {
  user: string;
  database: string;
  password?: string;
}

/** URL of a database on the local server, as the current OS user. */
export function getLocalDatabaseUrl(databaseName: string): string {
  return existsSync(SOCKET_DIRECTORY)
    ? `postgres:///${databaseName}?host=${SOCKET_DIRECTORY}`
    : `postgres://localhost/${databaseName}`;
}

/** Uses pg's parser, because Sequelize misreads socket URLs. */
export function parseDatabaseUrl(databaseUrl: string): ConnectionOptions {
  const { user, password, database, ...options } = parseIntoClientConfig(databaseUrl);
  if (!database) {
    throw new OperatorError('DATABASE_URL must name a database: postgres://HOST/DATABASE');
  }
  return {
    ...options,
    database,
    user: user || (process.env.PGUSER ?? userInfo().username),
    password: typeof password === 'string' && password !== '' ? password : undefined,
  };
}
