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
