import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, afterEach, beforeEach, it, vi } from 'vitest';

import { createInjectClient } from '../../../../../test/support/apiClient';
import { runAdminQuery } from '../../../../../test/support/databaseAdmin';
import { insertRoute } from '../../../../../test/support/insertRoute';
import { signInMember } from '../../../../../test/support/members';
import { VADUZ } from '../../../../../test/support/routeFixtures';
import { startServerProcess } from '../../../../../test/support/serverProcess';
import { createTestServer } from '../../../../../test/support/testServer';
import { queryRows } from '../../database';
import { publishTestMap } from '../tiles/testing/publishTestMap';
import { waitForArchiveFiles, waitForDownload } from './testing/archiveChecks';

// Recovery includes the heartbeat timeout.
vi.setConfig({ testTimeout: 120_000 });

// Until this server listens, only `workerProcess` runs jobs.
const { server, context, close } = await createTestServer();
const { database } = context;
const member = createInjectClient(server).withHeaders((await signInMember(context)).headers);
await publishTestMap(context, { origin: VADUZ });
const workerProcess = await startServerProcess(context.environment);

let route;
beforeEach(async () => {
  route = await insertRoute(database);
});
afterEach(() => member.delete(`/downloads/${route.id}`));
afterAll(async () => {
  await workerProcess.stop();
  await close();
});

/** Starts a job that waits at its first tile, until the returned transaction ends. */
async function startBlockedJob() {
  const transaction = await database.sequelize.transaction();
  await queryRows(database, 'LOCK TABLE regions', {}, transaction);
  await member.put(`/downloads/${route.id}`);
  await waitForArchiveFiles(context, ['.tmp']);
  return transaction;
}

it('finishes a job after the database has dropped and refused all connections', async () => {
  const transaction = await startBlockedJob();
  const allowConnections = (isAllowed) =>
    runAdminQuery(
      `ALTER DATABASE ${database.sequelize.config.database} ALLOW_CONNECTIONS ${isAllowed}`,
    );

  await allowConnections(false);
  await queryRows(
    database,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid()`,
    {},
    transaction,
  );
  await workerProcess.waitForLog(/Archive maintenance failed/);
  await transaction.rollback();
  await allowConnections(true);

  await waitForDownload(member, route.id, { state: 'ready' });
  await waitForArchiveFiles(context, ['.zip']);
});

it('fails a job that cannot write its file, and runs it again on request', async () => {
  const archivesPath = path.join(context.config.dataDirectory, 'archives');
  await rm(archivesPath, { recursive: true, force: true });
  await writeFile(archivesPath, 'a file in place of the directory');
  await member.put(`/downloads/${route.id}`);
  await waitForDownload(member, route.id, { state: 'failed', failureCode: 'internal_error' });

  await rm(archivesPath);
  await member.put(`/downloads/${route.id}`);

  await waitForDownload(member, route.id, { state: 'ready' });
});

// Runs last, because it ends `workerProcess`.
it('finishes the job of a killed server, and leaves no temporary file', async () => {
  const transaction = await startBlockedJob();

  await workerProcess.stop('SIGKILL');
  await transaction.rollback();
  context.clock.advanceTime(60_000);
  await server.listen({ host: '127.0.0.1', port: 0 });

  await waitForDownload(member, route.id, { state: 'ready' });
  await waitForArchiveFiles(context, ['.zip']);
});
