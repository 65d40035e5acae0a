import { randomUUID } from 'node:crypto';

import { serializeScore } from '../../apps/server/src/features/routes/route.serializer';
import { buildRoute } from '../support/routeFixtures';

export function createMemberState() {
  return {
    /** `User` by id. */
    users: new Map(),
    /** User id by bearer token. Clear it to make every token invalid. */
    sessions: new Map(),
    /** `{ code, guessCount }` by email address. Delete an entry to make its code expire. */
    signInCodes: new Map(),
    /** `Route` by id, oldest first. */
    routes: new Map(),
    /** Active share token by route id. */
    shareTokens: new Map(),
    usedShareTokens: new Set(),
    /** `{ userId, routeId, stars }` */
    ratings: [],
    /** `{ userId, routeId, shareToken, createdAt }`, newest first. */
    bookmarks: [],
    /** `{ userId, makerId }`, newest first. */
    follows: [],
    blocks: [],
    /** `{ userId, routeId, reason, comment }` */
    reports: [],
    regions: [],
  };
}

export function getTimestamp() {
  return new Date().toISOString();
}

export function addUser(state, overrides = {}) {
  const id = randomUUID();
  const user = {
    id,
    email: `${id}@fernmile.example`,
    displayName: 'Test member',
    units: 'km',
    isModerator: false,
    createdAt: getTimestamp(),
    ...overrides,
  };
  state.users.set(user.id, user);
  return user;
}

export function findUserByEmail(state, email) {
  return [...state.users.values()].find((user) => user.email === email);
}

export function updateScore(state, route) {
  const ratings = state.ratings.filter((rating) => rating.routeId === route.id);
  const scoreSum = ratings.reduce((sum, rating) => sum + rating.stars, 0);
  Object.assign(route, serializeScore({ scoreSum, scoreCount: ratings.length }));
}

/** Stores `buildRoute(overrides)`. `ratings` lists the stars that other members gave it. */
export function addRoute(state, { ratings = [], ...overrides } = {}) {
  const route = buildRoute(overrides);
  state.routes.set(route.id, route);
  for (const stars of ratings)
    state.ratings.push({ userId: randomUUID(), routeId: route.id, stars });
  if (ratings.length > 0) updateScore(state, route);
  return route;
}

/** Other members' bookmarks remain, as tombstones. */
export function deleteRoute(state, { id, ownerId }) {
  state.routes.delete(id);
  state.shareTokens.delete(id);
  state.ratings = state.ratings.filter((rating) => rating.routeId !== id);
  state.bookmarks = omitRows(state.bookmarks, { routeId: id, userId: ownerId });
}

function hasFields(row, fields) {
  return Object.entries(fields).every(([name, value]) => row[name] === value);
}

export function selectRows(rows, fields) {
  return rows.filter((row) => hasFields(row, fields));
}

export function omitRows(rows, fields) {
  return rows.filter((row) => !hasFields(row, fields));
}
