import { type Database, queryPreparedRows } from '../../database';

/** What every request knows about its caller. */
export interface AuthenticatedUser {
  id: string;
  isModerator: boolean;
}

interface SessionUserRow extends AuthenticatedUser {
  lastUsedAt: Date;
}

/** Runs on every signed-in request. */
export async function findSessionUser(
  database: Database,
  tokenHash: string,
): Promise<SessionUserRow | undefined> {
  const rows = await queryPreparedRows<SessionUserRow>(database, {
    name: 'find_session_user',
    text: `SELECT users.id, is_moderator AS "isModerator", last_used_at AS "lastUsedAt"
           FROM sessions JOIN users ON users.id = user_id
           WHERE token_hash = $1`,
    values: [tokenHash],
  });
  return rows.at(0);
}
