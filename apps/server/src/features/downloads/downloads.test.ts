import { rm } from 'node:fs/promises';
import path from 'node:path';

import { MAX_DOWNLOAD_COUNT } from '@fernmile/contracts';
import { getBoxTileSpans } from '@fernmile/geometry';
import { range } from 'd3-array';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { createInjectClient } from '../../../../../test/support/apiClient';
import { insertRoute } from '../../../../../test/support/insertRoute';
import { signInMember } from '../../../../../test/support/members';
import { shareRoute } from '../../../../../test/support/routeCalls';
import { buildGeometry, VADUZ } from '../../../../../test/support/routeFixtures';
import { createTestServer } from '../../../../../test/support/testServer';
import { publishTestMap } from '../tiles/testing/publishTestMap';
import { maintainArchives } from './archiveCleanup.service';
import { waitForArchiveFiles, waitForDownload } from './testing/archiveChecks';

const DAY_MS = 86_400_000;
const COVERED_LINE = buildGeometry([{ bearingDeg: 45, distanceM: 800 }]);
const UNCOVERED_LINE = buildGeometry([{ bearingDeg: 0, distanceM: 500 }], [135, -25]);

const { server, context, close } = await createTestServer();
const { models } = context.database;
await publishTestMap(context, { origin: VADUZ });
const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
afterAll(close);

async function signIn() {
  const { id, headers } = await signInMember(context);
  return { id, headers, ...createInjectClient(server).withHeaders(headers) };
}

let owner;
let member;
beforeEach(async () => {
  [owner, member] = [await signIn(), await signIn()];
});
afterEach(() => models.Download.destroy({ where: {} }));

const addRoute = (overrides) =>
  insertRoute(context.database, {
    ownerId: owner.id,
    source: 'imported',
    geometry: COVERED_LINE,
    ...overrides,
  });
const getEstimate = async (route) =>
  (await member.get(`/routes/${route.id}/download-estimate`)).body;
const fetchArchive = ({ archiveUrl }, headers) => fetch(serverUrl + archiveUrl, { headers });

async function packageRoute(client, route, query = '') {
  await client.put(`/downloads/${route.id}${query}`);
  return waitForDownload(client, route.id);
}

async function readArchiveBytes(download, headers = member.headers) {
  return new Uint8Array(await (await fetchArchive(download, headers)).arrayBuffer());
}

async function packageSharedRoute() {
  const route = await addRoute({ visibility: 'private' });
  const shareToken = await shareRoute(owner, route.id);
  return { route, download: await packageRoute(member, route, `?shareToken=${shareToken}`) };
}

describe('an archive', () => {
  it('holds the route and every tile of its box plus 2 km, from zoom 10 to 16', async () => {
    const expectedTilePaths = range(10, 17)
      .flatMap((zoom) => getBoxTileSpans(COVERED_LINE, 2000, zoom))
      .flatMap(({ zoom, y, minX, maxX }) =>
        range(minX, maxX + 1).map((x) => `tiles/${zoom}/${x}/${y}`),
      );

    const entries = unzipSync(await readArchiveBytes(await packageRoute(member, await addRoute())));

    expect(Object.keys(entries).sort()).toEqual(['route.json', ...expectedTilePaths.sort()]);
  });

  it('has the size and the tile count that the API reports', async () => {
    const route = await addRoute();
    const download = await packageRoute(member, route);

    expect(download).toMatchObject({
      bytes: (await readArchiveBytes(download)).length,
      tileCount: (await getEstimate(route)).bbox.tileCount,
      progressPercent: 100,
    });
  });

  it("holds the route as a signed-out caller sees it, without anyone's own rating", async () => {
    const route = await addRoute();
    await member.put(`/routes/${route.id}/rating`, { stars: 2 });

    const entries = unzipSync(await readArchiveBytes(await packageRoute(member, route)));

    const publicRoute = (await server.inject(`/routes/${route.id}`)).json();
    expect(JSON.parse(strFromU8(entries['route.json']))).toEqual(publicRoute);
  });

  it('holds only the route outside the map', async () => {
    const download = await packageRoute(member, await addRoute({ geometry: UNCOVERED_LINE }));

    expect(Object.keys(unzipSync(await readArchiveBytes(download)))).toEqual(['route.json']);
  });

  it('answers a range request with that part', async () => {
    const download = await packageRoute(member, await addRoute());

    const part = await readArchiveBytes(download, { ...member.headers, range: 'bytes=100-199' });

    expect(part).toEqual((await readArchiveBytes(download)).slice(100, 200));
  });

  it('answers a range beyond its end with a JSON error', async () => {
    const download = await packageRoute(member, await addRoute({ geometry: UNCOVERED_LINE }));

    const reply = await fetchArchive(download, { ...member.headers, range: 'bytes=99999999-' });

    expect([reply.status, (await reply.json()).code]).toEqual([416, 'invalid_request']);
  });

  it('is ready at once for a second member, and outlives the first download', async () => {
    const route = await addRoute();
    await packageRoute(owner, route);

    const { body: download } = await member.put(`/downloads/${route.id}`);
    await owner.delete(`/downloads/${route.id}`);

    expect(await readArchiveBytes(download)).toHaveLength(download.bytes);
  });

  it('is repackaged after a re-import of the map', async () => {
    const route = await addRoute();
    const { archiveUrl } = await packageRoute(member, route);

    await publishTestMap(context, { origin: VADUZ });

    expect((await packageRoute(member, route)).archiveUrl).not.toBe(archiveUrl);
  });

  it('is repackaged when its file has been lost', async () => {
    const route = await addRoute();
    await packageRoute(member, route);
    await rm(path.join(context.config.dataDirectory, 'archives'), { recursive: true, force: true });

    const download = await packageRoute(member, route);

    expect(await readArchiveBytes(download)).toHaveLength(download.bytes);
  });
});

describe('access to an archive', () => {
  it.each([
    ['the link holder who requested it', () => member.headers, 200],
    ['a signed-out caller', () => ({}), 401],
    ['another member', async () => (await signIn()).headers, 404],
  ])('answers %s', async (_name, getHeaders, expectedStatus) => {
    const { download } = await packageSharedRoute();

    expect((await fetchArchive(download, await getHeaders())).status).toBe(expectedStatus);
  });

  it.each([
    ['made private', { visibility: 'private' }],
    ['edited', { title: 'Renamed' }],
  ])('ends when the route is %s', async (_name, changes) => {
    const route = await addRoute();
    const download = await packageRoute(member, route);

    await owner.put(`/routes/${route.id}`, changes);

    expect((await fetchArchive(download, member.headers)).status).toBe(404);
  });
});

describe('the archive file', () => {
  it.each([
    ['the download', (routeId) => member.delete(`/downloads/${routeId}`)],
    ['the link', (routeId) => owner.delete(`/routes/${routeId}/share`)],
    ['the route', (routeId) => owner.delete(`/routes/${routeId}`)],
    ["the owner's account", () => owner.delete('/me')],
    ["the member's account", () => member.delete('/me')],
  ])('is deleted with %s', async (_name, deleteCause) => {
    const { route } = await packageSharedRoute();

    await deleteCause(route.id);

    await waitForArchiveFiles(context, []);
  });

  it('is deleted when the server is killed during the last attempt', async () => {
    const route = await addRoute();
    await packageRoute(member, route);
    const abandonedAttempt = { state: 'packaging', attemptCount: 3, heartbeatAt: new Date(0) };
    await models.RouteArchive.update(abandonedAttempt, { where: { routeId: route.id } });

    await maintainArchives(context);

    await waitForDownload(member, route.id, { state: 'failed' });
    await waitForArchiveFiles(context, []);
  });

  it('expires a week after the last request', async () => {
    const route = await addRoute();
    await packageRoute(member, route);

    context.clock.advanceTime(8 * DAY_MS);
    await maintainArchives(context);

    await waitForArchiveFiles(context, []);
    await waitForDownload(member, route.id, { state: 'ready', archiveUrl: null });
  });
});

describe('limits', () => {
  it('reports a route that leaves the map as partly covered', async () => {
    const route = await addRoute({ geometry: buildGeometry([{ bearingDeg: 0, distanceM: 3000 }]) });

    expect((await getEstimate(route)).mapCoverage).toBe('partial');
  });

  it('refuses a box above 200 MB, and accepts the corridor that fits', async () => {
    const route = await addRoute();
    const estimatedBytes = Math.ceil(201e6 / (await getEstimate(route)).bbox.tileCount);
    await models.MapTile.update({ estimatedBytes }, { where: {} });
    onTestFinished(() => models.MapTile.update({ estimatedBytes: 100 }, { where: {} }));

    const boxReply = await member.put(`/downloads/${route.id}`, { coverageMode: 'bbox' });
    const corridorReply = await member.put(`/downloads/${route.id}`, { coverageMode: 'corridor' });

    expect(boxReply.body).toEqual({
      code: 'download_too_large',
      message: expect.stringContaining('corridor'),
    });
    expect(corridorReply.status).toBe(200);
  });

  it('holds the download limit under concurrent requests', async () => {
    const routes = await Promise.all(
      range(MAX_DOWNLOAD_COUNT + 5).map(() => addRoute({ geometry: UNCOVERED_LINE })),
    );

    const replies = await Promise.all(routes.map(({ id }) => member.put(`/downloads/${id}`)));

    const refusalCodes = replies.flatMap(({ body }) => body.code ?? []);
    expect(refusalCodes).toEqual(Array(5).fill('download_limit_reached'));
  });
});
