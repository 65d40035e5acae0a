import type { Transaction } from 'sequelize';

import { type Database, queryRows } from '../../database';

/** Locks in id order, so that the deletions of two users who rated the same routes cannot deadlock. */
export async function lockOwnedAndRatedRoutes(
  database: Database,
  userId: string,
  transaction: Transaction,
): Promise<void> {
  await queryRows(
    database,
    `SELECT FROM routes
     WHERE id IN (SELECT id FROM routes WHERE owner_id = $userId
                  UNION SELECT route_id FROM ratings WHERE user_id = $userId)
     ORDER BY id FOR NO KEY UPDATE`,
    { userId },
    transaction,
  );
}
