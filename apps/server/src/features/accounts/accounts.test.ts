import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { createInjectClient } from '../../../../../test/support/apiClient';
import {
  createEmailAddress,
  findSignInCode,
  getIncorrectCode,
  signInMember,
} from '../../../../../test/support/members';
import { createTestServer } from '../../../../../test/support/testServer';
import { grantModerator } from '.';
import { getClientNetwork } from './clientNetwork';
import { deleteExpiredRows } from './expiry';

const { server, context, close } = await createTestServer();
const { models } = context.database;
const visitor = createInjectClient(server);
afterAll(close);

// The rate limiter reads the system time, so these tests move that instead of `context.clock`.
vi.useFakeTimers({ toFake: ['Date'] });
const advanceTime = (durationMs) => vi.setSystemTime(Date.now() + durationMs);

async function requestCode(email = createEmailAddress()) {
  await visitor.post('/auth/code', { email });
  return { email, code: findSignInCode(context.mailer.sentMessages, email) };
}

/** Makes ten incorrect guesses, over two codes. */
async function exhaustGuesses(client, email) {
  for (let codeIndex = 0; codeIndex < 2; codeIndex++) {
    const code = getIncorrectCode((await requestCode(email)).code);
    for (let index = 0; index < 5; index++) await client.post('/auth/verify', { email, code });
  }
}

describe('sign-in code', () => {
  it.each([
    [9, undefined],
    [10, 'expired_code'],
  ])('after %d minutes gives the error %s', async (minutes, expected) => {
    const guess = await requestCode();
    advanceTime(minutes * millisecondsInMinute);

    expect((await visitor.post('/auth/verify', guess)).body.code).toBe(expected);
  });

  it('is replaced by the next code', async () => {
    const firstGuess = await requestCode();
    await requestCode(firstGuess.email);

    expect((await visitor.post('/auth/verify', firstGuess)).body.code).toBe('incorrect_code');
  });

  it('is not valid for another address', async () => {
    const { code } = await requestCode();
    const { email } = await requestCode();

    expect((await visitor.post('/auth/verify', { email, code })).body.code).toBe('incorrect_code');
  });
});

describe('rate limits', () => {
  it('refuses the sixth code of an address in an hour, and says when to retry', async () => {
    const email = createEmailAddress();
    for (let index = 0; index < 5; index++) await requestCode(email);

    expect(await visitor.post('/auth/code', { email })).toMatchObject({
      status: 429,
      headers: { 'retry-after': '3600' },
      body: { code: 'rate_limited', retryAfterS: 3600 },
    });
  });

  it('refuses the 101st code of a client in an hour, whatever X-Forwarded-For says', async () => {
    const client = createInjectClient(server, '192.0.2.200');
    const statuses = [];
    for (let index = 0; index <= 100; index++) {
      const reply = await client
        .withHeaders({ 'x-forwarded-for': `198.51.100.${index}` })
        .post('/auth/code', { email: createEmailAddress() });
      statuses.push(reply.status);
    }

    expect(statuses).toEqual([...Array(100).fill(204), 429]);
  });

  it.each([
    ['that client', '192.0.2.1', 429],
    ['another client', '192.0.2.2', 200],
  ])(
    'after 10 failed guesses of a client, answers %s at %s with %d',
    async (_name, ipAddress, expected) => {
      const email = createEmailAddress();
      await exhaustGuesses(createInjectClient(server, '192.0.2.1'), email);

      const reply = await createInjectClient(server, ipAddress).post(
        '/auth/verify',
        await requestCode(email),
      );

      expect(reply.status).toBe(expected);
    },
  );

  it('refuses every client after 50 failed guesses in a day', async () => {
    const email = createEmailAddress();
    for (let index = 0; index < 5; index++) {
      await exhaustGuesses(createInjectClient(server, `192.0.2.${index}`), email);
      advanceTime(61 * millisecondsInMinute);
    }

    expect((await visitor.post('/auth/verify', await requestCode(email))).status).toBe(429);
  });

  it('accepts guesses again the next day', async () => {
    const email = createEmailAddress();
    await exhaustGuesses(visitor, email);
    advanceTime(millisecondsInDay);

    expect((await visitor.post('/auth/verify', await requestCode(email))).status).toBe(200);
  });

  it.each([
    ['192.0.2.7', '192.0.2.7'],
    ['::ffff:192.0.2.7', '192.0.2.7'],
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
    ['fe80::1%eth0', 'fe80::'],
  ])('counts the client %s as %s', (ipAddress, expected) => {
    expect(getClientNetwork(ipAddress)).toBe(expected);
  });
});

describe('session', () => {
  const createMemberClient = async () => visitor.withHeaders((await signInMember(context)).headers);

  it('expires after 180 days without use', async () => {
    const member = await createMemberClient();
    advanceTime(180 * millisecondsInDay);

    expect((await member.get('/me')).status).toBe(401);
  });

  it('is extended by use', async () => {
    const member = await createMemberClient();
    advanceTime(179 * millisecondsInDay);
    await member.get('/me');
    advanceTime(179 * millisecondsInDay);

    expect((await member.get('/me')).status).toBe(200);
  });
});

describe('deleteExpiredRows', () => {
  it.each([
    ['Session', 1],
    ['SignInCode', 1],
    ['RateLimitCounter', 2],
  ])('keeps only the current %s rows', async (modelName, expectedCount) => {
    await Promise.all([signInMember(context), requestCode()]);
    advanceTime(181 * millisecondsInDay);
    await Promise.all([signInMember(context), requestCode()]);

    await deleteExpiredRows(context);

    expect(await models[modelName].count()).toBe(expectedCount);
  });
});

describe('grantModerator', () => {
  it('applies to an existing session, for an address typed with capitals', async () => {
    const { email, headers } = await signInMember(context);

    await grantModerator(context.database, email.toUpperCase());

    expect((await visitor.withHeaders(headers).get('/me')).body.isModerator).toBe(true);
  });

  it('names an address that has no account', async () => {
    const email = createEmailAddress();

    await expect(grantModerator(context.database, email)).rejects.toThrow(email);
  });
});
