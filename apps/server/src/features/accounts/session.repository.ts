import { type Database, queryRows } from '../../database';

/** What every request knows about its caller. */
export interface AuthenticatedUser {
  id: string;
  isModerator: boolean;
}

interface SessionUserRow extends AuthenticatedUser {
  lastUsedAt: Date;
}

/** Raw SQL, because this runs on every signed-in request and a model join takes longer to build. */
export async function findSessionUser(
  database: Database,
  tokenHash: string,
): Promise<SessionUserRow | undefined> {
  const rows = await queryRows<SessionUserRow>(
    database,
    `SELECT users.id, is_moderator AS "isModerator", last_used_at AS "lastUsedAt"
     FROM sessions JOIN users ON users.id = user_id
     WHERE token_hash = $tokenHash`,
    { tokenHash },
  );
  return rows.at(0);
}
