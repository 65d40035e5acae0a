import { listedRoutePageSchema, placePageSchema } from '@fernmile/contracts';
import { beforeAll, expect, it } from 'vitest';

import { buildGeometry } from '../support/routeFixtures';

const TAVEUNI = [179.99, -16.8];
/** Crosses the antimeridian. No other case has routes here. */
const FIJI = '177,-19,-178,-15';

export function defineDiscoveryCases({ visitor, signIn, addRoute }) {
  let maker;
  let ride;
  beforeAll(async () => {
    maker = await signIn({ displayName: 'Island guides' });
    const addEastboundRoute = (start, distanceM, overrides) =>
      addRoute({ geometry: buildGeometry([{ bearingDeg: 90, distanceM }], start), ...overrides });
    ride = await addEastboundRoute(TAVEUNI, 12_000, {
      title: 'Dateline ride',
      activity: 'cycle',
      tags: ['unpaved'],
      ownerId: maker.id,
    });
    await addEastboundRoute([178.4, -18.1], 3000, {
      title: 'Harbor walk',
      description: 'Past the mangroves',
      verified: true,
    });
    await addEastboundRoute(TAVEUNI, 1000, {
      title: 'Hidden cove',
      visibility: 'private',
      ownerId: maker.id,
    });
  });

  async function findTitles(query, client = visitor) {
    const { body } = await client.get(
      `/routes?${new URLSearchParams({ bbox: FIJI, sort: 'length', ...query })}`,
    );
    return body.items.map(({ title }) => title);
  }

  it('lists the public routes that start in a wide view, even for the owner of a private one', async () => {
    expect(await findTitles({}, maker)).toEqual(['Harbor walk', 'Dateline ride']);
  });

  it('lists a route whose line crosses a town view', async () => {
    expect(await findTitles({ bbox: '-179.96,-16.81,-179.94,-16.79' })).toEqual(['Dateline ride']);
  });

  it('does not list a route that only crosses a wide view', async () => {
    expect(await findTitles({ bbox: '-179.96,-19,-178,-15' })).toEqual([]);
  });

  it.each([
    [{ activity: 'cycle,mtb' }, 'Dateline ride'],
    [{ minKm: 10, maxKm: 30 }, 'Dateline ride'],
    [{ tags: 'unpaved' }, 'Dateline ride'],
    [{ maker: 'island' }, 'Dateline ride'],
    [{ verified: true }, 'Harbor walk'],
    [{ q: 'MANGROVE' }, 'Harbor walk'],
  ])('filters by %o', async (query, expectedTitle) => {
    expect(await findTitles(query)).toEqual([expectedTitle]);
  });

  it.each([{ sort: 'length_desc' }, { sort: 'proximity', lat: -17, lon: -179 }])(
    'sorts by %o',
    async (query) => {
      expect(await findTitles(query)).toEqual(['Dateline ride', 'Harbor walk']);
    },
  );

  it('continues a list at its cursor', async () => {
    const { nextCursor } = (await visitor.get(`/routes?bbox=${FIJI}&sort=length&limit=1`)).body;

    expect(await findTitles({ cursor: nextCursor })).toEqual(['Dateline ride']);
  });

  it('adds an outline on request', async () => {
    const { body } = await visitor.get(`/routes?maker=${maker.id}&outline=true`);

    expect(listedRoutePageSchema.parse(body).items[0].outline[0]).toEqual(TAVEUNI);
  });

  it('filters by the makers that a member follows', async () => {
    const member = await signIn();
    await member.post(`/follows/${maker.id}`);

    expect(await findTitles({ following: true }, member)).toEqual(['Dateline ride']);
  });

  it('answers the Following filter of a visitor with 401', async () => {
    expect((await visitor.get('/routes?following=true')).status).toBe(401);
  });

  it('counts the routes of a view', async () => {
    expect((await visitor.get(`/routes/count?bbox=${FIJI}`)).body).toEqual({ routeCount: 2 });
  });

  it('groups nearby starts into one cluster', async () => {
    const { body } = await visitor.get(`/routes/clusters?bbox=${FIJI}&zoom=1`);

    expect(body.items).toEqual([
      { lat: expect.closeTo(-17.45, 1), lon: expect.closeTo(179.2, 1), routeCount: 2 },
    ]);
  });

  it('names the route of a cluster of one', async () => {
    const { body } = await visitor.get(`/routes/clusters?bbox=${FIJI}&zoom=1&activity=cycle`);

    expect(body.items).toEqual([
      { ...ride.start, routeCount: 1, routeId: ride.id, activity: 'cycle' },
    ]);
  });

  it('answers a place search with a page of places', async () => {
    const { body } = await visitor.get('/geocode?q=monac&lat=47&lon=9');

    expect(placePageSchema.parse(body).items).not.toEqual([]);
  });
}
