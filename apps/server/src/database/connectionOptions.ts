import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import type { ClientConfig } from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

import { OperatorError } from '../shared/OperatorError';

const SOCKET_DIRECTORY = '/var/run/postgresql';
const DEFAULT_PORT = 5432;

export interface ConnectionOptions extends ClientConfig {
  host: string;
  port: number;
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
function parseClientConfig(databaseUrl: string): ClientConfig {
  try {
    return parseIntoClientConfig(databaseUrl);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_INVALID_URL') throw error;
    throw new OperatorError(
      'DATABASE_URL is not a valid URL. Percent-encode special characters in its password.',
    );
  }
}

/** Parts that the URL omits default to `PGHOST`, `PGPORT` and `PGUSER`, as they do for psql. */
export function parseDatabaseUrl(databaseUrl: string): ConnectionOptions {
  const { host, port, user, password, database, ...options } = parseClientConfig(databaseUrl);
  if (!database) {
    throw new OperatorError('DATABASE_URL must name a database: postgres://HOST/DATABASE');
  }
  return {
    ...options,
    host: host || (process.env.PGHOST ?? 'localhost'),
    port: port || Number(process.env.PGPORT ?? DEFAULT_PORT),
    database,
    user: user || (process.env.PGUSER ?? userInfo().username),
    password: typeof password === 'string' && password !== '' ? password : undefined,
  };
}
