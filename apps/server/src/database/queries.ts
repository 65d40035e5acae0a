import type { Client } from 'pg';
import { QueryTypes, type Transaction } from 'sequelize';

import type { Database } from './connection';

/** Runs SQL with `$name` bind parameters and returns its rows. */
export function queryRows<Row extends object>(
  database: Database,
  sql: string,
  bind: Record<string, unknown> = {},
  transaction?: Transaction,
): Promise<Row[]> {
  return database.sequelize.query<Row>(sql, { type: QueryTypes.SELECT, bind, transaction });
}

/**
 * Runs a statement that each connection prepares once, with `$1` parameters. It is for the few
 * statements that most requests run, where parsing and planning cost more than the execution.
 * `name` must be unique, and `text` constant for that name.
 */
export async function queryPreparedRows<Row extends object>(
  { sequelize: { connectionManager } }: Database,
  statement: { name: string; text: string; values: unknown[] },
): Promise<Row[]> {
  // Sequelize 6 cannot prepare statements, so this uses a pg client from its pool.
  const client = (await connectionManager.getConnection({ type: 'read' })) as Client;
  try {
    const { rows } = await client.query<Row>(statement);
    connectionManager.releaseConnection(client);
    return rows;
  } catch (error) {
    // After a timeout the client still waits for its reply, so it must not return to the pool.
    await connectionManager.destroyConnection(client);
    throw error;
  }
}
