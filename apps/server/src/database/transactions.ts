import { DatabaseError, type Transaction } from 'sequelize';

import type { Database } from './connection';

const DEADLOCK_CODE = '40P01';
const MAX_ATTEMPT_COUNT = 3;

function isDeadlock(error: unknown): boolean {
  return (
    error instanceof DatabaseError && 'code' in error.parent && error.parent.code === DEADLOCK_CODE
  );
}

/**
 * Runs `action` in a transaction, and again if PostgreSQL aborts it to resolve a deadlock. Every
 * query of `action` must use the transaction: one that waits for a second connection can exhaust
 * the pool.
 */
export async function runTransaction<Result>(
  { sequelize }: Database,
  action: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await sequelize.transaction(action);
    } catch (error) {
      if (!isDeadlock(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
