import { vi } from 'vitest';

import { queryRows } from '../../apps/server/src/database';

/** Blocks writes to a table, so that a test can act while a request is inside its transaction. */
export async function lockTable(database, tableName) {
  const transaction = await database.sequelize.transaction();
  await queryRows(database, `LOCK TABLE ${tableName} IN SHARE MODE`, {}, transaction);

  async function hasBlockedWriter() {
    const rows = await queryRows(
      database,
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
      {},
      transaction,
    );
    return rows.length > 0;
  }

  return {
    waitForBlockedWriter: () => vi.waitUntil(hasBlockedWriter, { timeout: 30_000 }),
    release: () => transaction.rollback(),
  };
}
