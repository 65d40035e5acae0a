// Writes the database fixture of the current release. Needs pg_dump. See docs/testing.md.
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { createServer } from '../../apps/server/src/createServer';
import { migrateDatabase, queryRows } from '../../apps/server/src/database';
import packageJson from '../../package.json';
import { createInjectClient } from '../support/apiClient';
import { dropDatabases, getTestDatabaseUrl } from '../support/databaseAdmin';
import { signInMember } from '../support/members';
import { importSampleRegion } from '../support/regions';
import { MONACO_WAYPOINTS, saveRoute, shareRoute } from '../support/routeCalls';
import { openTestContext } from '../support/testContext';

const FIXTURE_PATH = path.join(import.meta.dirname, 'fixtures', `database-${packageJson.version}`);

/** Uses every feature that stores data. Returns the requests that read the data back. */
async function populateDatabase(context, visitor) {
  await importSampleRegion(context);
  const ownerAccount = await signInMember(context, { displayName: 'Société de randonnée' });
  const memberAccount = await signInMember(context, { units: 'mi', isModerator: true });
  const [owner, member] = [ownerAccount, memberAccount].map(({ headers }) =>
    visitor.withHeaders(headers),
  );
  await visitor.post('/auth/code', { email: ownerAccount.email });

  const publicRoute = await saveRoute(owner, {
    title: 'Harbor promenade',
    description: 'Two lines,\nand a café ☕',
    visibility: 'public',
    waypoints: MONACO_WAYPOINTS,
  });
  await member.put(`/routes/${publicRoute.id}/rating`, { stars: 4 });
  await member.post(`/routes/${publicRoute.id}/reports`, {
    reason: 'other',
    comment: 'Road works',
  });
  await member.patch(`/routes/${publicRoute.id}/moderation`, { verified: true });
  await member.put(`/downloads/${publicRoute.id}`, { coverageMode: 'corridor' });
  await member.post(`/follows/${ownerAccount.id}`);
  await owner.post(`/blocks/${memberAccount.id}`);

  const links = {};
  for (const title of ['Shared', 'Revoked', 'Deleted']) {
    const { id } = await saveRoute(owner, { title });
    links[title] = { id, token: await shareRoute(owner, id) };
    await member.put(`/bookmarks/${id}?shareToken=${links[title].token}`);
  }
  await owner.delete(`/routes/${links.Revoked.id}/share`);
  await owner.delete(`/routes/${links.Deleted.id}`);

  const listRequests = ({ headers }, urls) => urls.map((url) => ({ url, headers }));
  return [
    ...listRequests(ownerAccount, ['/me/routes', '/blocks']),
    ...listRequests(memberAccount, [
      '/me',
      '/bookmarks',
      '/follows',
      '/downloads',
      `/routes/${publicRoute.id}`,
    ]),
    ...listRequests({ headers: {} }, [
      '/regions',
      '/routes?q=promenade',
      '/routes/count',
      '/geocode?q=rue+grimaldi&limit=1',
      `/shared/${links.Shared.token}`,
    ]),
  ];
}

/** The map is most of the database, and a few rows of each layer show its format. */
function trimMapFeatures(database) {
  return queryRows(
    database,
    `DELETE FROM map_features WHERE ctid NOT IN
       (SELECT DISTINCT ON (layer, kind) ctid FROM map_features ORDER BY layer, kind, ST_NPoints(geometry))`,
  );
}

/** Plain SQL without COPY or psql commands, so that a test can restore it with the pg client. */
function dumpDatabase(databaseUrl) {
  const dumpArguments = ['--no-owner', '--no-privileges', '--rows-per-insert=1000', databaseUrl];
  const sql = execFileSync('pg_dump', dumpArguments, { encoding: 'utf8', maxBuffer: Infinity });
  return sql.replace(/^\\(un)?restrict .*$/gm, '');
}

const databaseName = `fernmile_fixture_${randomBytes(4).toString('hex')}`;
const databaseUrl = getTestDatabaseUrl(databaseName);
await migrateDatabase(databaseUrl);
const context = await openTestContext({ DATABASE_URL: databaseUrl });
const server = await createServer(context);
try {
  const visitor = createInjectClient(server);
  const replies = [];
  for (const { url, headers } of await populateDatabase(context, visitor)) {
    replies.push({ url, headers, body: (await visitor.withHeaders(headers).get(url)).body });
  }
  await trimMapFeatures(context.database);
  writeFileSync(`${FIXTURE_PATH}.sql.gz`, gzipSync(dumpDatabase(databaseUrl)));
  writeFileSync(`${FIXTURE_PATH}.json`, `${JSON.stringify({ createdAt: new Date(), replies })}\n`);
} finally {
  await server.close();
  await context.close();
  await dropDatabases(databaseName);
}
