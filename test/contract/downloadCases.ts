import {
  downloadEstimateSchema,
  downloadPageSchema,
  MAX_DOWNLOAD_COUNT,
} from '@fernmile/contracts';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { shareRoute } from '../support/routeCalls';
import { buildGeometry } from '../support/routeFixtures';

const UNCOVERED_LINE = buildGeometry([{ bearingDeg: 0, distanceM: 500 }], [135, -25]);

export function defineDownloadCases({ signIn, addRoute }) {
  let owner;
  let member;
  let route;
  let downloadUrl;
  beforeEach(async () => {
    [owner, member] = await Promise.all([signIn(), signIn()]);
    route = await addRoute({ ownerId: owner.id, source: 'imported', geometry: UNCOVERED_LINE });
    downloadUrl = `/downloads/${route.id}`;
  });

  const listDownloads = async () => (await member.get('/downloads')).body.items;

  it('estimates a route outside the map without tiles', async () => {
    const { body } = await member.get(`/routes/${route.id}/download-estimate`);

    expect(downloadEstimateSchema.parse(body)).toMatchObject({
      mapCoverage: 'none',
      bbox: { tileCount: 0 },
      corridor: { tileCount: 0 },
    });
  });

  it('uses the bounding box when the request has no body', async () => {
    const { body } = await member.put(downloadUrl);

    expect(body).toMatchObject({ coverageMode: 'bbox', routeVersion: route.updatedAt });
  });

  it('refuses an unknown coverage mode', async () => {
    const { body } = await member.put(downloadUrl, { coverageMode: 'world' });

    expect(body.code).toBe('invalid_request');
  });

  it('lists a repeated request once, with exactly the fields of the contract', async () => {
    await member.put(downloadUrl);
    await member.put(downloadUrl);

    const { body } = await member.get('/downloads');

    expect(downloadPageSchema.parse(body)).toEqual({ items: [body.items[0]], nextCursor: null });
  });

  it("does not show one member's download to another", async () => {
    await member.put(downloadUrl);

    expect((await owner.get(downloadUrl)).status).toBe(404);
  });

  it('turns stale, with no archive, when the owner edits the route', async () => {
    await member.put(downloadUrl);

    await owner.put(`/routes/${route.id}`, { title: 'Renamed' });

    expect((await member.get(downloadUrl)).body).toMatchObject({
      state: 'stale',
      archiveUrl: null,
    });
  });

  it('takes the new version when a stale download is requested again', async () => {
    await member.put(downloadUrl);
    const { body: editedRoute } = await owner.put(`/routes/${route.id}`, { title: 'Renamed' });

    const { body } = await member.put(downloadUrl);

    expect(body.routeVersion).toBe(editedRoute.updatedAt);
  });

  it('keeps the version when the route is rated', async () => {
    await member.put(`/routes/${route.id}/rating`, { stars: 5 });

    const { body } = await member.get(`/routes/${route.id}/version`);

    expect(body).toEqual({ routeVersion: route.updatedAt, visibility: 'public' });
  });

  it.each([
    ['the member deletes it', () => member.delete(downloadUrl)],
    ['the owner revokes the link', () => owner.delete(`/routes/${route.id}/share`)],
    [
      'the owner makes the route private',
      () => owner.put(`/routes/${route.id}`, { visibility: 'private' }),
    ],
    ['the owner deletes the route', () => owner.delete(`/routes/${route.id}`)],
    ['the owner deletes the account', () => owner.delete('/me')],
  ])("removes a link holder's download when %s", async (_name, endAccess) => {
    await owner.put(`/routes/${route.id}`, { visibility: 'private' });
    await member.put(`${downloadUrl}?shareToken=${await shareRoute(owner, route.id)}`);
    expect(await listDownloads()).toHaveLength(1);

    await endAccess();

    expect(await listDownloads()).toEqual([]);
  });

  describe('at the download limit', () => {
    let fullMember;
    let routeIds;
    beforeAll(async () => {
      fullMember = await signIn();
      const routes = await Promise.all(
        Array.from({ length: MAX_DOWNLOAD_COUNT }, () => addRoute({ geometry: UNCOVERED_LINE })),
      );
      routeIds = routes.map(({ id }) => id);
      for (const routeId of routeIds) await fullMember.put(`/downloads/${routeId}`);
    });

    it('refuses a further route', async () => {
      const { status, body } = await fullMember.put(downloadUrl);

      expect([status, body.code]).toEqual([422, 'download_limit_reached']);
    });

    it('accepts a new request for a downloaded route', async () => {
      const reply = await fullMember.put(`/downloads/${routeIds[0]}`, { coverageMode: 'corridor' });

      expect(reply.status).toBe(200);
    });
  });
}
