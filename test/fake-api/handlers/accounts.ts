import { randomInt, randomUUID } from 'node:crypto';

import {
  codeRequestSchema,
  MAX_GUESSES_PER_CODE,
  updateUserRequestSchema,
  verifyRequestSchema,
} from '@fernmile/contracts';

import { ApiError } from '../router';
import { addUser, deleteRoute, findUserByEmail, omitRows, selectRows, updateScore } from '../state';

export function createSession(state, user) {
  const token = randomUUID();
  state.sessions.set(token, user.id);
  return { token, user };
}

function consumeCode(state, { email, code }) {
  const signInCode = state.signInCodes.get(email);
  if (!signInCode || signInCode.guessCount >= MAX_GUESSES_PER_CODE) {
    throw new ApiError('expired_code', 'The address has no valid code');
  }
  signInCode.guessCount++;
  if (signInCode.code !== code) throw new ApiError('incorrect_code', 'The code is incorrect');
  state.signInCodes.delete(email);
}

function deleteUser(state, userId) {
  for (const route of selectRows([...state.routes.values()], { ownerId: userId })) {
    deleteRoute(state, route);
  }
  const ratings = selectRows(state.ratings, { userId });
  for (const tableName of ['ratings', 'bookmarks', 'follows', 'blocks', 'reports']) {
    state[tableName] = omitRows(omitRows(state[tableName], { userId }), { makerId: userId });
  }
  for (const { routeId } of ratings) updateScore(state, state.routes.get(routeId));
  state.users.delete(userId);
}

export const accountEndpoints = [
  {
    method: 'POST',
    path: '/auth/code',
    ignoresToken: true,
    body: codeRequestSchema,
    handleRequest({ state, body }) {
      const code = String(randomInt(100_000, 1_000_000));
      state.signInCodes.set(body.email, { code, guessCount: 0 });
    },
  },
  {
    method: 'POST',
    path: '/auth/verify',
    ignoresToken: true,
    body: verifyRequestSchema,
    handleRequest({ state, body }) {
      consumeCode(state, body);
      const { email } = body;
      return createSession(
        state,
        findUserByEmail(state, email) ?? addUser(state, { email, displayName: '' }),
      );
    },
  },
  {
    method: 'POST',
    path: '/auth/logout',
    requiresUser: true,
    handleRequest({ state, token }) {
      state.sessions.delete(token);
    },
  },
  { method: 'GET', path: '/me', requiresUser: true, handleRequest: ({ user }) => user },
  {
    method: 'PATCH',
    path: '/me',
    requiresUser: true,
    body: updateUserRequestSchema,
    handleRequest: ({ user, body }) => Object.assign(user, body),
  },
  {
    method: 'DELETE',
    path: '/me',
    requiresUser: true,
    handleRequest: ({ state, user }) => deleteUser(state, user.id),
  },
];
