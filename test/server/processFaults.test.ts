import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createHttpClient } from '../support/apiClient';
import { signInMember } from '../support/members';
import { buildRouteRequest } from '../support/routeCalls';
import { startServerProcess } from '../support/serverProcess';
import { lockTable } from '../support/tableLock';
import { createTestContext } from '../support/testServer';

const context = await createTestContext();
const { database } = context;
const [firstServer, secondServer] = await Promise.all(
  [1, 2].map(() => startServerProcess(context.environment)),
);
const member = await signInMember(context);
const [firstClient, secondClient] = [firstServer, secondServer].map(({ url }) =>
  createHttpClient(url).withHeaders(member.headers),
);
afterAll(async () => {
  await Promise.all([firstServer.stop(), secondServer.stop()]);
  await context.close();
});

async function listRouteIds() {
  const { items } = (await secondClient.get('/me/routes')).body;
  return items.map(({ id }) => id).sort();
}

const getSortedIds = (requests) => requests.map(({ id }) => id).sort();

describe('a process that is killed during writes', () => {
  const acknowledgedRequests = Array.from({ length: 5 }, () => buildRouteRequest());
  const interruptedRequests = Array.from({ length: 5 }, () => buildRouteRequest());

  beforeAll(async () => {
    await Promise.all(acknowledgedRequests.map((request) => firstClient.post('/routes', request)));
    // Each of these saves stops between its two inserts.
    const lock = await lockTable(database, 'route_contents');
    const replies = Promise.allSettled(
      interruptedRequests.map((request) => firstClient.post('/routes', request)),
    );
    await lock.waitForBlockedWriter();
    await firstServer.stop('SIGKILL');
    await Promise.all([replies, lock.release()]);
  });

  it('leaves exactly the acknowledged routes', async () => {
    expect(await listRouteIds()).toEqual(getSortedIds(acknowledgedRequests));
  });

  it('lets another process apply each retry once', async () => {
    const requests = [...acknowledgedRequests, ...interruptedRequests];

    await Promise.all(requests.map((request) => secondClient.post('/routes', request)));

    expect(await listRouteIds()).toEqual(getSortedIds(requests));
  });
});

describe('a process that receives SIGTERM during a request', () => {
  let reply;
  let exitCode;

  beforeAll(async () => {
    const lock = await lockTable(database, 'route_contents');
    const pendingReply = secondClient.post('/routes', buildRouteRequest());
    await lock.waitForBlockedWriter();
    const shutdownStart = secondServer.waitForLog(/Shutting down/);
    const exit = secondServer.stop('SIGTERM');
    await shutdownStart;
    await lock.release();
    [reply, exitCode] = await Promise.all([pendingReply, exit]);
  });

  it('finishes the request', () => {
    expect(reply.status).toBe(201);
  });

  it('exits with code 0', () => {
    expect(exitCode).toBe(0);
  });
});
