import { MAX_GUESSES_PER_CODE } from '@fernmile/contracts';

import { type Database, queryRows } from '../../database';

const GUESSABLE_CODE_SQL = `email_hash = $emailHash AND NOT is_used AND expires_at > $now
  AND guess_count < ${MAX_GUESSES_PER_CODE}`;

export type GuessOutcome = 'correct' | 'incorrect' | 'not_compared';

export async function hasGuessableCode(
  database: Database,
  bind: { emailHash: string; now: Date },
): Promise<boolean> {
  const rows = await queryRows(
    database,
    `SELECT 1 FROM sign_in_codes WHERE ${GUESSABLE_CODE_SQL}`,
    bind,
  );
  return rows.length > 0;
}

/** Counts, compares and consumes in one statement, so that concurrent guesses are serialized. */
export async function recordGuess(
  database: Database,
  bind: { emailHash: string; codeHash: string; now: Date },
): Promise<GuessOutcome> {
  const rows = await queryRows<{ isCorrect: boolean }>(
    database,
    `UPDATE sign_in_codes SET guess_count = guess_count + 1, is_used = (code_hash = $codeHash)
     WHERE ${GUESSABLE_CODE_SQL}
     RETURNING is_used AS "isCorrect"`,
    bind,
  );
  if (rows.length === 0) return 'not_compared';
  return rows[0].isCorrect ? 'correct' : 'incorrect';
}
