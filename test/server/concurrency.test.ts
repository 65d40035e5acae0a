import { afterAll, expect, it } from 'vitest';

import { startInbox } from '../../dev/server/src/inbox';
import { createHttpClient } from '../support/apiClient';
import { findInexactScores } from '../support/databaseContents';
import { insertRoute } from '../support/insertRoute';
import {
  createEmailAddress,
  createShareToken,
  getIncorrectCode,
  signInMember,
} from '../support/members';
import { buildRouteRequest } from '../support/routeCalls';
import { startServerProcess } from '../support/serverProcess';
import { createTestContext } from '../support/testServer';

const inbox = await startInbox();
const context = await createTestContext({ SMTP_URL: inbox.smtpUrl });
const { database } = context;
const servers = await Promise.all([1, 2].map(() => startServerProcess(context.environment)));
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await Promise.all([context.close(), inbox.close()]);
});

/** Consecutive indexes give clients of alternate processes. */
function getClient(index, member) {
  return createHttpClient(servers[index % servers.length].url).withHeaders(member?.headers);
}

function runConcurrently(count, action) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

/** The number of replies for each error code, and for `success`. */
function countOutcomes(replies) {
  const counts = {};
  for (const { status, body } of replies) {
    const outcome = status < 300 ? 'success' : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

async function requestCode() {
  const email = createEmailAddress();
  await getClient(0).post('/auth/code', { email });
  return { email, code: inbox.findLatestMessage(email).code };
}

it('compares only 5 of 200 concurrent guesses', async () => {
  const { email, code } = await requestCode();
  const guess = { email, code: getIncorrectCode(code) };

  const replies = await runConcurrently(200, (index) =>
    getClient(index).post('/auth/verify', guess),
  );

  expect(countOutcomes(replies).incorrect_code).toBe(5);
});

it('starts one session when the correct code is sent 50 times', async () => {
  const guess = await requestCode();

  const replies = await runConcurrently(50, (index) =>
    getClient(index).post('/auth/verify', guess),
  );

  expect(countOutcomes(replies).success).toBe(1);
});

it('applies the limit of 5 codes across both processes', async () => {
  const email = createEmailAddress();

  const replies = await runConcurrently(20, (index) =>
    getClient(index).post('/auth/code', { email }),
  );

  expect(countOutcomes(replies)).toEqual({ success: 5, rate_limited: 15 });
});

it('keeps scores exact while members rate and delete their accounts', async () => {
  const members = await runConcurrently(12, () => signInMember(context));
  const routes = await runConcurrently(6, (index) =>
    insertRoute(database, { ownerId: members[index].id }),
  );
  const rateAllRoutes = (member, offset) =>
    runConcurrently(routes.length, (index) =>
      getClient(offset + index, member).put(`/routes/${routes[index].id}/rating`, {
        stars: 1 + ((offset + index) % 5),
      }),
    );
  await Promise.all(members.map(rateAllRoutes));

  const replies = await Promise.all([
    ...members.map((member, index) => rateAllRoutes(member, index + 1)),
    ...members.slice(3, 9).map((member, index) => getClient(index, member).delete('/me')),
  ]);

  expect(replies.flat().filter(({ status }) => status >= 500)).toEqual([]);
  expect(await findInexactScores(database)).toEqual([]);
});

it('creates 20 routes from 20 requests that are each sent 10 times', async () => {
  const member = await signInMember(context);

  const replies = await runConcurrently(20, () => {
    const request = buildRouteRequest();
    return runConcurrently(10, (index) => getClient(index, member).post('/routes', request));
  });

  expect(countOutcomes(replies.flat())).toEqual({ success: 200 });
  expect(await database.models.Route.count({ where: { ownerId: member.id } })).toBe(20);
});

it('keeps every acknowledged bookmark of a route that is deleted meanwhile', async () => {
  const [owner, ...members] = await runConcurrently(21, () => signInMember(context));
  const route = await insertRoute(database, { ownerId: owner.id });
  const addBookmark = (member, index) => getClient(index, member).put(`/bookmarks/${route.id}`);
  await addBookmark(members[0], 0);

  const [replies] = await Promise.all([
    Promise.all(members.slice(1).map(addBookmark)),
    getClient(0, owner).delete(`/routes/${route.id}`),
  ]);

  const lists = await Promise.all(members.map((member) => getClient(1, member).get('/bookmarks')));
  const acknowledgedCount = 1 + (countOutcomes(replies).success ?? 0);
  expect(lists.flatMap(({ body }) => body.items)).toMatchObject(
    Array(acknowledgedCount).fill({ isAvailable: false, route: null }),
  );
});

it('gives concurrent requests for a share link the same link', async () => {
  const owner = await signInMember(context);
  const route = await insertRoute(database, { ownerId: owner.id });

  const replies = await runConcurrently(20, (index) =>
    getClient(index, owner).post(`/routes/${route.id}/share`, { token: createShareToken() }),
  );

  expect(replies).toMatchObject(Array(20).fill({ status: 200, body: replies[0].body }));
});
