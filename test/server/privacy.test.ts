import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { createInjectClient } from '../support/apiClient';
import { findInexactScores, findTablesContaining } from '../support/databaseContents';
import { insertRoute } from '../support/insertRoute';
import { findSignInCode, signInMember } from '../support/members';
import { saveRoute, shareRoute } from '../support/routeCalls';
import { buildGeometry } from '../support/routeFixtures';
import { createTestServer } from '../support/testServer';

const { server, context, close } = await createTestServer();
const { database } = context;
afterAll(close);

const personalData = {
  'email address': 'private.person@fernmile.example',
  'display name': 'quillfeather',
  'route title': 'marshwiggle',
  'route description': 'thistledown',
  'report comment': 'brackenridge',
  coordinate: '51.23456',
};
const CLIENT_IP = '198.51.100.23';
const credentials = {};
let member;
let userId;

async function signInByCode(visitor, email) {
  await visitor.post('/auth/code', { email });
  const code = findSignInCode(context.mailer.sentMessages, email);
  return { code, ...(await visitor.post('/auth/verify', { email, code })).body };
}

/** Uses every feature that stores or receives personal data. */
beforeAll(async () => {
  const visitor = createInjectClient(server, CLIENT_IP);
  const email = personalData['email address'];
  vi.spyOn(context.mailer, 'sendMail').mockRejectedValueOnce(
    new Error(`550 No such user ${email}`),
  );
  await visitor.post('/auth/code', { email });
  const { code, token, user } = await signInByCode(visitor, email);
  member = visitor.withHeaders({ authorization: `Bearer ${token}` });
  userId = user.id;
  await member.patch('/me', { displayName: personalData['display name'] });

  const lat = Number(personalData.coordinate);
  const ownRoute = await saveRoute(member, {
    title: personalData['route title'],
    description: personalData['route description'],
    visibility: 'public',
    geometry: buildGeometry([{ bearingDeg: 0, distanceM: 500 }], [4, lat]),
  });
  const shareToken = await shareRoute(member, ownRoute.id);
  Object.assign(credentials, { code, token, shareToken });
  await visitor.get(`/s/${shareToken}`);
  await visitor.get(`/unknown/${shareToken}`);
  await visitor.get(`/routes/${randomUUID()}?shareToken=${shareToken}`);
  await visitor.get(`/geocode?q=home&lat=${lat}&lon=4`);
  await member.put(`/downloads/${ownRoute.id}`, { coverageMode: 'corridor' });

  const otherMember = await signInMember(context);
  const otherRoute = await insertRoute(database, { ownerId: otherMember.id });
  const otherClient = visitor.withHeaders(otherMember.headers);
  for (const [client, route] of [
    [member, otherRoute],
    [otherClient, ownRoute],
  ]) {
    await client.put(`/bookmarks/${route.id}?shareToken=${shareToken}`);
    await client.put(`/routes/${route.id}/rating`, { stars: 2 });
    await client.post(`/routes/${route.id}/reports`, {
      reason: 'other',
      comment: personalData['report comment'],
    });
  }
  await member.post(`/follows/${otherMember.id}`);
  await otherClient.post(`/blocks/${userId}`);
});

describe('log', () => {
  it.each(Object.entries(personalData))('holds no %s', (_name, value) => {
    expect(context.logLines.join('')).not.toContain(value);
  });

  it.each(['code', 'token', 'shareToken'])('holds no %s', (name) => {
    // The boundaries keep a code from matching six digits of a timestamp or a duration.
    expect(context.logLines.join('')).not.toMatch(
      new RegExp(`(?<![\\d.])${credentials[name]}(?!\\d)`),
    );
  });
});

describe('database', () => {
  it.each(Object.entries(personalData))(
    'holds the %s while the account exists',
    async (_name, value) => {
      expect(await findTablesContaining(database, value)).not.toEqual([]);
    },
  );

  it('holds no bearer token', async () => {
    expect(await findTablesContaining(database, credentials.token)).toEqual([]);
  });

  it('holds no client IP address', async () => {
    expect(await findTablesContaining(database, CLIENT_IP)).toEqual([]);
  });
});

describe('after account deletion', () => {
  beforeAll(() => member.delete('/me'));

  it.each(Object.entries(personalData))('no row holds the %s', async (_name, value) => {
    expect(await findTablesContaining(database, value)).toEqual([]);
  });

  it('no row refers to the user', async () => {
    expect(await findTablesContaining(database, userId)).toEqual([]);
  });

  it('no row holds the share token', async () => {
    expect(await findTablesContaining(database, credentials.shareToken)).toEqual([]);
  });

  it('every score equals its remaining ratings', async () => {
    expect(await findInexactScores(database)).toEqual([]);
  });
});
