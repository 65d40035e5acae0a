import { randomBytes, randomUUID } from 'node:crypto';

import { SHARE_TOKEN_LENGTH } from '@fernmile/contracts';

import { createSession } from '../../apps/server/src/features/accounts/session.service';

export function createEmailAddress() {
  return `${randomUUID()}@fernmile.example`;
}

export function createShareToken() {
  return randomBytes(SHARE_TOKEN_LENGTH).toString('base64url').slice(0, SHARE_TOKEN_LENGTH);
}

/** Stores a new user and a session directly. `overrides` are `User` columns. */
export async function signInMember(context, overrides = {}) {
  const { id, email, displayName } = await context.database.models.User.create({
    email: createEmailAddress(),
    displayName: 'Test member',
    createdAt: context.clock.getNow(),
    ...overrides,
  });
  const token = await createSession(context, id);
  return { id, email, displayName, token, headers: { authorization: `Bearer ${token}` } };
}

/** Stores an active link directly, and returns its token. The route's visibility is unchanged. */
export async function insertShareLink(database, routeId) {
  const token = createShareToken();
  await database.models.ShareLink.create({ token, routeId, createdAt: new Date() });
  return token;
}

/** The code in the latest of `messages`, each `{ to, text }`, that went to `email`. */
export function findSignInCode(messages, email) {
  return messages.findLast(({ to }) => to === email)?.text.match(/code is (\d{6})/)[1];
}

export function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}
