import pg from 'pg';

import {
  getLocalDatabaseUrl,
  parseDatabaseUrl,
} from '../../apps/server/src/database/connectionOptions';

/** URL of `databaseName` on the server that `DATABASE_URL` names, or on the local server. */
export function getTestDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || getLocalDatabaseUrl(databaseName));
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runAdminQuery<Row extends object>(
  sql: string,
  values: unknown[] = [],
  databaseName = 'postgres',
): Promise<Row[]> {
  const client = new pg.Client(parseDatabaseUrl(getTestDatabaseUrl(databaseName)));
  await client.connect();
  const { rows } = await client.query<Row>(sql, values).finally(() => client.end());
  return rows;
}

export async function dropDatabases(namePrefix: string): Promise<void> {
  const databases = await runAdminQuery<{ datname: string }>(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [namePrefix],
  );
  for (const { datname } of databases) await runAdminQuery(`DROP DATABASE ${datname} WITH (FORCE)`);
}
