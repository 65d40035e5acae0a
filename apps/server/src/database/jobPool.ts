import pg from 'pg';
import type { Sequelize } from 'sequelize';

/** The pool discards a broken connection, and the query that was using it rejects. */
function ignoreConnectionError(): void {}

/** A pool on the database of `sequelize` for graphile-worker, which cannot use Sequelize's own. */
export function createJobPool(sequelize: Sequelize): pg.Pool {
  const { host, port, database, username, password, dialectOptions } = sequelize.config;
  const pool = new pg.Pool({
    ...dialectOptions,
    host,
    port: Number(port),
    database,
    user: username,
    password: password ?? undefined,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}
