import { POI_CATEGORIES, routeSchema } from '@fernmile/contracts';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createInjectClient } from '../support/apiClient';
import { importRealRegion } from '../support/regions';
import { createTestServer } from '../support/testServer';

let testServer, client;

beforeAll(async () => {
  testServer = await createTestServer();
  client = createInjectClient(testServer.server);
});
afterAll(() => testServer.close());

async function listRoutes(query) {
  return (await client.get(`/routes?limit=200&${query}`)).body.items;
}

describe('Liechtenstein', () => {
  const routes = [];
  const findRoute = (title) => routes.find((route) => route.title === title);

  beforeAll(async () => {
    await importRealRegion(testServer.context, 'liechtenstein', { markVerified: true });
    for (const { id } of await listRoutes(''))
      routes.push((await client.get(`/routes/${id}`)).body);
  });

  it('gives at least 100 valid routes', () => {
    expect(routes.map((route) => routeSchema.parse(route)).length).toBeGreaterThanOrEqual(100);
  });

  it('gives cycling routes of 10 to 30 km', async () => {
    expect((await listRoutes('activity=cycle&minKm=10&maxKm=30')).length).toBeGreaterThanOrEqual(2);
  });

  it('verifies most routes, but none over an alpine path', () => {
    expect(routes.filter(({ verified }) => verified).length).toBeGreaterThan(routes.length / 2);
    expect(findRoute('Falknis – Lawena').verified).toBe(false);
  });

  it('runs a route in the direction of its name', () => {
    const { ascentM, descentM } = findRoute('Nendeln – Planken');

    expect(ascentM - descentM).toBeGreaterThan(300);
  });

  it('gives a route its signposted length', () => {
    expect(
      findRoute('Landstrasse-Saege – Wilda Bongert – Triesenberg').distanceM / 7760,
    ).toBeCloseTo(1, 1);
  });

  it('publishes a route whole although its relation omits a crossing', () => {
    expect(findRoute('Fürstin-Gina-Weg Malbun').distanceM).toBeGreaterThan(10_000);
  });

  it('returns along an out-and-back route', () => {
    expect(findRoute('Gafadura-Tour').distanceM / 22_000).toBeCloseTo(1, 1);
  });

  it('knows the elevation of every route, despite voids', () => {
    expect(routes.filter(({ ascentM }) => ascentM === null)).toEqual([]);
  });

  it('lists POIs of all six categories', () => {
    const categories = routes.flatMap(({ pois }) => pois.map(({ category }) => category));

    expect(new Set(categories)).toEqual(new Set(POI_CATEGORIES));
  });

  it('changes no route when it is imported again', async () => {
    const { catalogChanges } = await importRealRegion(testServer.context, 'liechtenstein');

    expect(catalogChanges).toEqual({
      added: 0,
      updated: 0,
      unchanged: routes.length,
      withdrawn: 0,
    });
  });
});

describe('with the other four extracts in the same database', () => {
  const UTRECHT_VIEW = 'bbox=4.9,51.9,5.4,52.2';

  beforeAll(async () => {
    for (const name of ['north-bayreuth', 'prince-edward-island', 'utrecht', 'utrecht-region']) {
      await importRealRegion(testServer.context, name);
    }
  });

  it('publishes each route of the overlapping Utrecht extracts once', async () => {
    const titles = (await listRoutes(UTRECHT_VIEW)).map(({ title }) => title);

    expect(titles.length).toBeGreaterThan(50);
    expect(titles.filter((title, index) => titles.indexOf(title) !== index)).toEqual([]);
  });

  it('labels a cut route as a section although its outside members were removed', async () => {
    expect(await listRoutes('q=Oeverlandroute')).toMatchObject([
      { title: 'Oeverlandroute (section)' },
    ]);
  });

  it('leaves ascent unknown where it has no elevation tile', async () => {
    expect(new Set((await listRoutes(UTRECHT_VIEW)).map(({ ascentM }) => ascentM))).toEqual(
      new Set([null]),
    );
  });

  it('reads elevation across two zipped tiles', async () => {
    const ascentsM = (await listRoutes('bbox=11.3,49.8,11.8,50.2')).map(({ ascentM }) => ascentM);

    expect(ascentsM.length).toBeGreaterThan(10);
    expect(ascentsM).not.toContain(null);
  });

  it('splits the 273 km Confederation Trail into stages', async () => {
    const titles = (await listRoutes('q=Confederation+Main+Trail')).map(({ title }) => title);

    expect(titles).toContain('Confederation Trail – Main Trail (stage 5 of 5)');
  });

  it("keeps Prince Edward Island's coverage far inside its node bounds, which reach 52° N", async () => {
    const { items } = (await client.get('/regions')).body;

    expect(items.find(({ name }) => name === 'prince-edward-island').bbox[3]).toBeLessThan(48);
  });
});
