import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { createInjectClient } from '../../../../../test/support/apiClient';
import { signInMember } from '../../../../../test/support/members';
import {
  importExtract,
  removeAllRegions,
  removeTestRegion,
} from '../../../../../test/support/regions';
import { buildTrailExtract, writeExtract } from '../../../../../test/support/regionsExtract';
import { createTestServer } from '../../../../../test/support/testServer';

const TRAIL = buildTrailExtract();
const NO_TRAIL = { ...TRAIL, relations: [] };
const MOVED_TRAIL = buildTrailExtract({ lon: 10.0005 });
const SOUTHERN_PART = buildTrailExtract({ lastWay: 4 });
const NORTHERN_PART = buildTrailExtract({ firstWay: 6 });

let testServer, context, member;

beforeAll(async () => {
  testServer = await createTestServer();
  context = testServer.context;
  member = createInjectClient(testServer.server).withHeaders((await signInMember(context)).headers);
});
afterEach(async () => {
  await removeAllRegions(context);
  await context.database.models.Route.destroy({ where: {} });
});
afterAll(() => testServer.close());

async function listRoutes() {
  return (await member.get('/routes')).body.items;
}

/** Returns the published routes. */
async function importRoutes(extract, options) {
  await importExtract(context, writeExtract(extract), options);
  return listRoutes();
}

function moderateRoute({ id }, changes) {
  return context.database.models.Route.update(changes, { where: { id } });
}

describe('importing again', () => {
  it('leaves an unchanged route unchanged', async () => {
    const routes = await importRoutes(TRAIL);

    expect(routes).toMatchObject([
      { title: 'Ridge Trail', makerName: 'OpenStreetMap contributors' },
    ]);
    expect(await importRoutes(TRAIL)).toEqual(routes);
  });

  it('gives a changed route its new line and a new version under the same id', async () => {
    const [{ id, updatedAt }] = await importRoutes(TRAIL);

    await importRoutes(MOVED_TRAIL);

    const { body: route } = await member.get(`/routes/${id}`);
    expect(route.geometry[0][0]).toBe(10.0005);
    expect(route.updatedAt).not.toBe(updatedAt);
  });

  it('makes a renamed route searchable by its new title', async () => {
    const [{ id }] = await importRoutes(TRAIL);

    await importRoutes(buildTrailExtract({ name: 'Valley Trail' }));

    expect((await member.get('/routes?q=valley')).body.items).toMatchObject([{ id }]);
  });

  it('withdraws a route that disappears', async () => {
    const [{ id }] = await importRoutes(TRAIL);

    expect(await importRoutes(NO_TRAIL)).toEqual([]);
    expect((await member.get(`/routes/${id}`)).status).toBe(404);
  });

  it('restores a returning route with its ratings and bookmarks', async () => {
    const [{ id }] = await importRoutes(TRAIL);
    await member.put(`/routes/${id}/rating`, { stars: 5 });
    await member.put(`/bookmarks/${id}`);
    await removeAllRegions(context);

    expect(await importRoutes(TRAIL)).toMatchObject([{ id, scoreCount: 1 }]);
    expect((await member.get('/bookmarks')).body.items).toMatchObject([
      { routeId: id, isAvailable: true },
    ]);
  });

  it('does not restore a route that a moderator unpublished', async () => {
    const [route] = await importRoutes(TRAIL);
    await moderateRoute(route, { isUnpublished: true });
    await importRoutes(NO_TRAIL);

    expect(await importRoutes(MOVED_TRAIL)).toEqual([]);
  });
});

describe('verification', () => {
  const MARK_VERIFIED = { markVerified: true };

  it('verifies a published route only when asked', async () => {
    expect(await importRoutes(TRAIL)).toMatchObject([{ verified: false }]);
    expect(await importRoutes(TRAIL, MARK_VERIFIED)).toMatchObject([{ verified: true }]);
  });

  it('does not verify a route with a closed way', async () => {
    const extract = buildTrailExtract();
    extract.ways[5].tags.foot = 'no';

    expect(await importRoutes(extract, MARK_VERIFIED)).toMatchObject([{ verified: false }]);
  });

  it.each([
    ['keeps it while the line is the same', buildTrailExtract({ name: 'Valley Trail' }), true],
    ['clears it when the line changes', MOVED_TRAIL, false],
  ])('%s', async (_behavior, laterExtract, verified) => {
    await importRoutes(TRAIL, MARK_VERIFIED);

    expect(await importRoutes(laterExtract)).toMatchObject([{ verified }]);
  });

  it('does not verify a line again after a moderator removed its badge', async () => {
    const [route] = await importRoutes(TRAIL, MARK_VERIFIED);
    await moderateRoute(route, { verified: false });

    expect(await importRoutes(TRAIL, MARK_VERIFIED)).toMatchObject([{ verified: false }]);
  });
});

describe('overlapping regions', () => {
  it('keeps the published version of a route that both hold', async () => {
    const routes = await importRoutes(TRAIL);

    expect(await importRoutes(MOVED_TRAIL, { name: 'Other' })).toEqual(routes);
  });

  it('extends a section to the whole route under the same id', async () => {
    const [{ id }] = await importRoutes(SOUTHERN_PART);

    expect(await importRoutes(TRAIL, { name: 'Other' })).toMatchObject([
      { id, title: 'Ridge Trail' },
    ]);
  });

  it('falls back to the section when the larger region is removed', async () => {
    const [{ id }] = await importRoutes(TRAIL, { name: 'Other' });
    await importRoutes(SOUTHERN_PART);

    await removeTestRegion(context, 'Other');

    expect(await listRoutes()).toMatchObject([{ id, title: 'Ridge Trail (section)' }]);
  });

  it('omits a section that lies within a longer one', async () => {
    const routes = await importRoutes(buildTrailExtract({ lastWay: 7 }));

    expect(await importRoutes(SOUTHERN_PART, { name: 'Other' })).toEqual(routes);
  });

  it('publishes the different sections of neighboring regions', async () => {
    await importRoutes(SOUTHERN_PART);

    expect(await importRoutes(NORTHERN_PART, { name: 'Other' })).toHaveLength(2);
  });
});
