import path from 'node:path';

import { afterAll, afterEach, describe, expect, it } from 'vitest';

import { createServer } from '../../apps/server/src/createServer';
import { connectDatabase, parseDatabaseUrl } from '../../apps/server/src/database';
import { createSmtpMailer } from '../../apps/server/src/shared/mailer';
import { startInbox } from '../../dev/server/src/inbox';
import { createInjectClient } from '../support/apiClient';
import { createEmailAddress, createShareToken, signInMember } from '../support/members';
import { buildRouteRequest } from '../support/routeCalls';
import { lockTable } from '../support/tableLock';
import { startTcpProxy } from '../support/tcpProxy';
import { createTestContext } from '../support/testServer';

function startDatabaseProxy(databaseUrl) {
  const { host, port } = parseDatabaseUrl(databaseUrl);
  const isSocketDirectory = host.startsWith('/');
  return startTcpProxy(
    isSocketDirectory ? { path: path.join(host, `.s.PGSQL.${port}`) } : { host, port },
  );
}

const context = await createTestContext();
const inbox = await startInbox();
const smtpProxy = await startTcpProxy({ host: '127.0.0.1', port: new URL(inbox.smtpUrl).port });
const databaseProxy = await startDatabaseProxy(context.config.databaseUrl);
const proxiedUrl = new URL(context.config.databaseUrl);
proxiedUrl.searchParams.set('host', '127.0.0.1');
proxiedUrl.searchParams.set('port', databaseProxy.port);

const proxiedDatabase = await connectDatabase(proxiedUrl.href);
const server = await createServer({
  ...context,
  config: { ...context.config, databaseUrl: proxiedUrl.href },
  database: proxiedDatabase,
  mailer: createSmtpMailer(`smtp://127.0.0.1:${smtpProxy.port}`, context.config.mailFrom),
});
const visitor = createInjectClient(server);
const member = visitor.withHeaders((await signInMember(context)).headers);

afterEach(() => {
  databaseProxy.resumeForwarding();
  smtpProxy.resumeForwarding();
});

afterAll(async () => {
  await server.close();
  await Promise.all([proxiedDatabase.sequelize.close(), context.close()]);
  await Promise.all([databaseProxy.close(), smtpProxy.close(), inbox.close()]);
});

describe('PostgreSQL outage', () => {
  it.each(['/health', '/me', '/routes'])('answers %s with 503', async (url) => {
    databaseProxy.stopForwarding();

    expect(await member.get(url)).toMatchObject({
      status: 503,
      body: { code: 'service_unavailable' },
    });
  });

  it('does not tell a recipient that the link has ended', async () => {
    databaseProxy.stopForwarding();

    const reply = await visitor.get(`/s/${createShareToken()}`);

    expect(reply).toMatchObject({ status: 503, body: expect.stringContaining('Try again') });
  });

  it('rolls back an interrupted save, and accepts its retry afterward', async () => {
    const request = buildRouteRequest();
    const lock = await lockTable(context.database, 'route_contents');
    const interruptedReply = member.post('/routes', request);
    await lock.waitForBlockedWriter();

    databaseProxy.stopForwarding();
    expect((await interruptedReply).status).toBe(503);

    databaseProxy.resumeForwarding();
    await lock.release();
    expect((await member.post('/routes', request)).status).toBe(201);
  });
});

describe('SMTP outage', () => {
  it('answers a code request with mail_unavailable', async () => {
    smtpProxy.stopForwarding();

    const reply = await visitor.post('/auth/code', { email: createEmailAddress() });

    expect(reply).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });

  it('keeps the previous code valid when a new one cannot be sent', async () => {
    const email = createEmailAddress();
    await visitor.post('/auth/code', { email });
    const { code } = inbox.findLatestMessage(email);
    smtpProxy.stopForwarding();

    await visitor.post('/auth/code', { email });

    expect((await visitor.post('/auth/verify', { email, code })).status).toBe(200);
  });

  it('lets a member sign in afterward, however often the request failed', async () => {
    const email = createEmailAddress();
    smtpProxy.stopForwarding();
    for (let attempt = 0; attempt < 6; attempt++) await visitor.post('/auth/code', { email });
    smtpProxy.resumeForwarding();

    await visitor.post('/auth/code', { email });
    const code = inbox.findLatestMessage(email).code;

    expect((await visitor.post('/auth/verify', { email, code })).status).toBe(200);
  });
});
