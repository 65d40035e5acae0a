import { randomUUID } from 'node:crypto';

import { routeSchema } from '@fernmile/contracts';
import { beforeEach, expect, it } from 'vitest';

import { buildRouteRequest, saveRoute } from '../support/routeCalls';

export function defineRouteCreationCases({ signIn, addRoute, coveredWaypoints }) {
  let owner;
  beforeEach(async () => {
    owner = await signIn();
  });

  it('saves a route as private by default', async () => {
    const reply = await owner.post('/routes', buildRouteRequest());

    expect(reply).toMatchObject({
      status: 201,
      body: { ownerId: owner.id, visibility: 'private' },
    });
  });

  it('replies with exactly the fields of the contract', async () => {
    const route = await saveRoute(owner);

    expect(routeSchema.parse(route)).toEqual(route);
  });

  it('saves the line that the planner gives for the waypoints', async () => {
    const plan = { activity: 'walk', preference: 'shortest', waypoints: coveredWaypoints };
    const { geometry, waypoints } = (await owner.post('/routes/plan', plan)).body;

    expect(await saveRoute(owner, plan)).toMatchObject({ geometry, waypoints, source: 'planned' });
  });

  it('saves nothing when planning fails', async () => {
    const waypoints = [coveredWaypoints[0], { lat: 0, lon: 0 }];

    const reply = await owner.post('/routes', buildRouteRequest({ waypoints }));

    expect(reply).toMatchObject({ status: 422, body: { code: 'outside_coverage', legIndex: 0 } });
    expect((await owner.get('/me/routes')).body.items).toEqual([]);
  });

  it('ignores figures and flags that the caller supplies', async () => {
    const route = await saveRoute(owner, {
      distanceM: 1,
      verified: true,
      scoreCount: 9,
      ownerId: randomUUID(),
    });

    expect(route).toMatchObject({
      distanceM: 500,
      verified: false,
      scoreCount: 0,
      ownerId: owner.id,
    });
  });

  it.each([
    ['title', { title: ' ab ' }],
    ['description', { description: 'a'.repeat(5001) }],
    ['activity', { activity: 'ski' }],
    ['waypoints', { waypoints: [{ lat: 47, lon: 9 }] }],
    ['geometry', { geometry: undefined }],
  ])('names the field when %s is invalid', async (fieldName, overrides) => {
    const reply = await owner.post('/routes', buildRouteRequest(overrides));

    expect(reply).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(fieldName) },
    });
  });

  it('stores text unchanged', async () => {
    const text = `'); DROP TABLE routes; -- $1 $$ :id ? \\ "<b>" {a,b} Zürich 🚲`;

    const route = await saveRoute(owner, { title: text, description: text });

    expect(route).toMatchObject({ title: text, description: text });
  });

  it('stores a repeated tag once', async () => {
    expect((await saveRoute(owner, { tags: ['unpaved', 'unpaved'] })).tags).toEqual(['unpaved']);
  });

  it('answers a retry with the stored route', async () => {
    const route = await saveRoute(owner);

    const reply = await owner.post('/routes', buildRouteRequest({ id: route.id, title: 'Retry' }));

    expect(reply).toMatchObject({ status: 200, body: route });
  });

  it("refuses the id of another member's route", async () => {
    const { id } = await saveRoute(await signIn());

    expect((await owner.post('/routes', buildRouteRequest({ id }))).status).toBe(409);
  });

  it('lists each own route once, page by page', async () => {
    const routes = await Promise.all([1, 2, 3].map(() => addRoute({ ownerId: owner.id })));

    const firstPage = (await owner.get('/me/routes?limit=2')).body;
    const lastPage = (await owner.get(`/me/routes?limit=2&cursor=${firstPage.nextCursor}`)).body;

    const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(routes.map(({ id }) => id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  it('lists the newest own route first', async () => {
    await addRoute({ ownerId: owner.id });
    const { id } = await saveRoute(owner);

    expect((await owner.get('/me/routes')).body.items[0].id).toBe(id);
  });

  it('refuses a malformed cursor', async () => {
    expect((await owner.get('/me/routes?cursor=abc')).status).toBe(400);
  });

  it('copies a public route as a private, unverified route of the caller', async () => {
    const { id, title, geometry, instructions } = await addRoute({ verified: true });

    const reply = await owner.post(`/routes/${id}/copy`, { id: randomUUID() });

    expect(reply.body).toMatchObject({
      title,
      geometry,
      instructions,
      ownerId: owner.id,
      visibility: 'private',
      verified: false,
      source: 'imported',
    });
  });

  it('creates one route for a retried copy', async () => {
    const original = await addRoute();
    const request = { id: randomUUID() };
    await owner.post(`/routes/${original.id}/copy`, request);
    await owner.post(`/routes/${original.id}/copy`, request);

    expect((await owner.get('/me/routes')).body.items).toHaveLength(1);
  });
}
