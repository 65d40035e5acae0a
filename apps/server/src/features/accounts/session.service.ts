import { randomBytes } from 'node:crypto';

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import { hashToken } from '../../shared/hashes';
import { type AuthenticatedUser, findSessionUser } from './session.repository';

const TOKEN_BYTE_COUNT = 32;
export const MAX_SESSION_IDLE_MS = 180 * millisecondsInDay;
/** `lastUsedAt` is written at most this often, so that most requests only read. */
const LAST_USE_RESOLUTION_MS = millisecondsInHour;

/** Returns the new session's bearer token. */
export async function createSession(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  userId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database.models.Session.create({
    tokenHash: hashToken(token),
    userId,
    lastUsedAt: clock.getNow(),
  });
  return token;
}

export async function authenticateToken(
  { database, clock }: ServerContext,
  token: string,
): Promise<AuthenticatedUser> {
  const tokenHash = hashToken(token);
  const session = await findSessionUser(database, tokenHash);
  if (!session) throw new ApiError('unauthorized', 'The bearer token is not valid');

  const now = clock.getNow();
  const idleMs = now.getTime() - session.lastUsedAt.getTime();
  if (idleMs >= MAX_SESSION_IDLE_MS)
    throw new ApiError('unauthorized', 'The bearer token has expired');
  if (idleMs >= LAST_USE_RESOLUTION_MS) {
    await database.models.Session.update({ lastUsedAt: now }, { where: { tokenHash } });
  }
  return { id: session.id, isModerator: session.isModerator };
}

export async function deleteSession({ database }: ServerContext, token: string): Promise<void> {
  await database.models.Session.destroy({ where: { tokenHash: hashToken(token) } });
}
