import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createShareToken } from '../support/members';
import { shareRoute } from '../support/routeCalls';

/** `link` is the token that the caller adds to the query. */
const CALLERS = {
  'signed out': { isSignedOut: true },
  'signed-out link holder': { isSignedOut: true, link: 'latestToken' },
  'other member': {},
  'link holder': { link: 'latestToken' },
  'revoked link holder': { link: 'revokedToken' },
  owner: { isOwner: true },
  moderator: { isModerator: true },
};

/** `viewers` are the callers who can see a route in that state. */
const ROUTE_STATES = [
  { name: 'private', visibility: 'private', viewers: ['owner'] },
  {
    name: 'shared',
    visibility: 'shared',
    viewers: ['owner', 'link holder', 'signed-out link holder'],
  },
  { name: 'public', visibility: 'public', viewers: Object.keys(CALLERS) },
  {
    name: 'unpublished',
    visibility: 'public',
    isUnpublished: true,
    viewers: ['owner', 'moderator'],
  },
];

const isOwner = (caller) => caller.isOwner;

/**
 * `isAllowed` says which viewers may call the endpoint; the others get 403. A case calls the
 * endpoints in this order, so the ones that end access come last.
 */
export const ROUTE_SCOPED_ENDPOINTS = [
  { method: 'get', path: '/routes/{id}', allowsSignedOut: true },
  { method: 'get', path: '/routes/{id}/version', allowsSignedOut: true },
  { method: 'get', path: '/routes/{id}/export', query: { format: 'gpx' }, allowsSignedOut: true },
  { method: 'get', path: '/routes/{id}/download-estimate', allowsSignedOut: true },
  { method: 'put', path: '/downloads/{routeId}', body: { coverageMode: 'corridor' } },
  { method: 'get', path: '/downloads/{routeId}' },
  { method: 'put', path: '/bookmarks/{routeId}' },
  { method: 'put', path: '/routes/{id}/rating', body: { stars: 4 } },
  { method: 'post', path: '/routes/{id}/reports', body: { reason: 'spam' } },
  {
    method: 'post',
    path: '/routes/{id}/copy',
    buildBody: () => ({ id: randomUUID() }),
    isAllowed: (caller, state) => caller.isOwner || state.visibility === 'public',
  },
  {
    method: 'patch',
    path: '/routes/{id}/moderation',
    body: { verified: true },
    isAllowed: (caller) => caller.isModerator,
  },
  { method: 'put', path: '/routes/{id}', body: { title: 'Renamed' }, isAllowed: isOwner },
  { method: 'get', path: '/routes/{id}/share', isAllowed: isOwner },
  {
    method: 'post',
    path: '/routes/{id}/share',
    buildBody: () => ({ token: createShareToken() }),
    isAllowed: isOwner,
  },
  { method: 'delete', path: '/routes/{id}/share', isAllowed: isOwner },
  { method: 'delete', path: '/routes/{id}', isAllowed: isOwner },
];

function getExpectedOutcome({ allowsSignedOut, isAllowed = () => true }, callerName, state) {
  const caller = CALLERS[callerName];
  if (caller.isSignedOut && !allowsSignedOut) return 'unauthorized';
  if (!state.viewers.includes(callerName)) return 'not_found';
  return isAllowed(caller, state) ? 'success' : 'forbidden';
}

async function callEndpoint(
  client,
  { method, path, query, body, buildBody },
  routeId,
  shareToken = '',
) {
  const url = `${path.replace(/{\w+}/, routeId)}?${new URLSearchParams({ ...query, shareToken })}`;
  const reply = await client[method](url, body ?? buildBody?.());
  return reply.status < 300 ? 'success' : reply.body.code;
}

export function defineVisibilityCases({ visitor, signIn, addRoute }) {
  /** A route in `state` that has had two links. The first is revoked. */
  async function prepareRoute({ visibility, isUnpublished = false }) {
    const owner = await signIn();
    const { id } = await addRoute({ ownerId: owner.id, source: 'imported', isUnpublished });
    const revokedToken = await shareRoute(owner, id);
    await owner.delete(`/routes/${id}/share`);
    const latestToken = await shareRoute(owner, id);
    await owner.put(`/routes/${id}`, { visibility });
    return { id, owner, revokedToken, latestToken };
  }

  function getClient({ isSignedOut, isOwner, isModerator = false }, owner) {
    if (isSignedOut) return visitor;
    return isOwner ? owner : signIn({ isModerator });
  }

  describe.each(ROUTE_STATES)('$name route', (state) => {
    it.each(Object.keys(CALLERS))(
      'applies the policy at every endpoint: %s',
      async (callerName) => {
        const caller = CALLERS[callerName];
        const route = await prepareRoute(state);
        const client = await getClient(caller, route.owner);

        for (const endpoint of ROUTE_SCOPED_ENDPOINTS) {
          const outcome = await callEndpoint(client, endpoint, route.id, route[caller.link]);
          const expected = getExpectedOutcome(endpoint, callerName, state);
          expect.soft(outcome, `${endpoint.method} ${endpoint.path}`).toBe(expected);
        }
      },
    );

    it('appears in search only if everyone can see it', async () => {
      const { owner } = await prepareRoute(state);

      const { items } = (await visitor.get(`/routes?maker=${owner.id}`)).body;

      expect(items).toHaveLength(state.viewers.includes('signed out') ? 1 : 0);
    });

    it('opens from its latest link only if link holders can see it', async () => {
      const { latestToken } = await prepareRoute(state);

      const { status } = await visitor.get(`/shared/${latestToken}`);

      expect(status).toBe(state.viewers.includes('link holder') ? 200 : 404);
    });
  });
}
