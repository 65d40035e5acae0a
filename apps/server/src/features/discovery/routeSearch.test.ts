import { containsPosition, getDistanceM, toPosition } from '@fernmile/geometry';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

import { createInjectClient } from '../../../../../test/support/apiClient';
import { signInMember } from '../../../../../test/support/members';
import { createTestServer } from '../../../../../test/support/testServer';
import {
  findEntriesByKeywordRank,
  findEntriesByScanning,
  findEntriesBySorting,
} from './routeList.repository';
import { resolveRouteSearch } from './routeSearch.service';
import { filterRoutes, getSortKey } from './testing/catalogOracle';
import { createCatalogSampler } from './testing/randomCatalog';

const { server, context, close } = await createTestServer();
afterAll(close);
const { Block, Route, User } = context.database.models;
const [member, blockedMaker, deletedMaker] = await Promise.all(
  [1, 2, 3].map(() => signInMember(context)),
);
await Block.create({ userId: member.id, makerId: blockedMaker.id, createdAt: new Date() });
const visitor = createInjectClient(server);
const { pickRoute, pickQuery } = createCatalogSampler(1, [
  member.id,
  member.id,
  blockedMaker.id,
  deletedMaker.id,
]);

/** Applies every kind of write, so that the comparisons also test the triggers. */
async function storeEditedCatalog() {
  const routes = Array.from({ length: 1500 }, () => pickRoute());
  await Route.bulkCreate(routes);
  for (let index = 0; index < 60; index++) {
    const { id, geometry, activity, title, description } = routes[index];
    routes[index] = pickRoute(
      index % 2 === 0 ? { id } : { id, geometry, activity, title, description },
    );
    await Route.update(routes[index], { where: { id } });
  }
  await Route.destroy({ where: { id: routes.splice(-100).map(({ id }) => id) } });
  await User.destroy({ where: { id: deletedMaker.id } });
  return routes.filter(({ ownerId }) => ownerId !== deletedMaker.id);
}

const routes = await storeEditedCatalog();
const routesById = new Map(routes.map((route) => [route.id, route]));
const pickQueries = (queryCount) => Array.from({ length: queryCount }, pickQuery);

async function fetchBody(client, path, query) {
  return (await client.get(`${path}?${new URLSearchParams(query)}`)).body;
}

async function fetchAllPages(client, query, cursor = '') {
  const { items, nextCursor } = await fetchBody(client, '/routes', { ...query, limit: 70, cursor });
  const pageRoutes = items.map(({ id }) => routesById.get(id));
  return nextCursor
    ? [...pageRoutes, ...(await fetchAllPages(client, query, nextCursor))]
    : pageRoutes;
}

describe.each([
  ['a visitor', visitor, []],
  ['a member who blocks a maker', visitor.withHeaders(member.headers), [blockedMaker.id]],
])('compared with a brute-force search, for %s', (_caller, client, blockedMakerIds) => {
  const findExpectedRoutes = (query) => filterRoutes(routes, query, blockedMakerIds);
  const listSortedIds = (someRoutes) => someRoutes.map(({ id }) => id).sort();

  it('the pages of a list hold every matching route once', async () => {
    for (const query of pickQueries(50)) {
      const listedRoutes = await fetchAllPages(client, query);

      expect(listSortedIds(listedRoutes), JSON.stringify(query)).toEqual(
        listSortedIds(findExpectedRoutes(query)),
      );
    }
  });

  it('a list is in the requested order', async () => {
    for (const query of pickQueries(20)) {
      const sortKeys = (await fetchAllPages(client, query)).map((route) =>
        getSortKey(route, query),
      );

      expect(sortKeys, JSON.stringify(query)).toEqual(
        sortKeys.toSorted((first, second) => first - second),
      );
    }
  });

  it('the count is the number of matching routes', async () => {
    for (const query of pickQueries(80)) {
      const { routeCount } = await fetchBody(client, '/routes/count', query);

      expect(routeCount, JSON.stringify(query)).toBe(findExpectedRoutes(query).length);
    }
  });

  it('the counts of the clusters add up to the number of matching routes', async () => {
    for (const query of pickQueries(80)) {
      const { items } = await fetchBody(client, '/routes/clusters', query);

      const total = items.reduce((sum, { routeCount }) => sum + routeCount, 0);
      expect(total, JSON.stringify(query)).toBe(findExpectedRoutes(query).length);
    }
  });

  it('a cluster of one route in view lies at the start of a matching route, which it names', async () => {
    for (const query of pickQueries(20)) {
      const { items } = await fetchBody(client, '/routes/clusters', query);

      const expectedRoutes = findExpectedRoutes(query);
      const isInView = (pin) => !query.bbox || containsPosition(query.bbox, toPosition(pin));
      for (const pin of items.filter(({ routeCount }) => routeCount === 1).filter(isInView)) {
        const route = expectedRoutes.find(({ id }) => id === pin.routeId);
        expect(pin.activity).toBe(route.activity);
        expect(getDistanceM(toPosition(pin), toPosition(route.start))).toBeLessThan(0.2);
      }
    }
  });
});

it('lists the matches of a keyword in the order of their current scores', async () => {
  const query = { q: 'castle', sort: 'score' };

  const sortKeys = (await fetchAllPages(visitor, query)).map((route) => getSortKey(route, query));

  const expectedKeys = filterRoutes(routes, query).map((route) => getSortKey(route, query));
  expect(sortKeys).toEqual(expectedKeys.sort((first, second) => first - second));
});

// This catalog is too small for the service to choose the scanning plan.
it('gives the same page by scanning as by sorting', async () => {
  const { database } = context;
  for (const query of pickQueries(60)) {
    const search = await resolveRouteSearch(context, query, member);
    const firstPageRequest = { search, order: { sort: query.sort, origin: query }, limit: 10 };
    const after = (await findEntriesBySorting(database, firstPageRequest)).at(4);
    const request = { ...firstPageRequest, after };

    expect(await findEntriesByScanning(database, request, routes.length)).toEqual(
      await findEntriesBySorting(database, request),
    );
  }
});

it('gives the same page for a common keyword by its rank index as by sorting', async () => {
  const { database } = context;
  const search = await resolveRouteSearch(context, { q: 'river', verified: true }, member);
  const firstPageRequest = { search, order: { sort: 'score' }, limit: 10 };
  const after = (await findEntriesBySorting(database, firstPageRequest)).at(4);
  const request = { ...firstPageRequest, after };
  const commonKeywords = { ...search.keywords, isRare: false };

  expect(await findEntriesByKeywordRank(database, request, commonKeywords, routes.length)).toEqual(
    await findEntriesBySorting(database, request),
  );
});

describe('concurrent writes', () => {
  // The seeded catalog has no horse routes.
  const pickHorseRoute = () =>
    pickRoute({
      activity: 'horse',
      ownerId: member.id,
      visibility: 'public',
      isUnpublished: false,
      geometry: routes[0].geometry,
      title: 'castle',
    });
  const countHorseRoutes = async () =>
    (await fetchBody(visitor, '/routes/count', { activity: 'horse' })).routeCount;
  afterEach(() => Route.destroy({ where: { activity: 'horse' } }));

  it('do not wait for an open transaction that changed the same cell and word', async () => {
    await Route.create(pickHorseRoute());

    await context.database.sequelize.transaction(async (transaction) => {
      await Route.create(pickHorseRoute(), { transaction });
      await Route.create(pickHorseRoute());
    });

    expect(await countHorseRoutes()).toBe(3);
  });

  it('keep the counts true', async () => {
    const storedRoutes = await Route.bulkCreate(Array.from({ length: 30 }, pickHorseRoute));

    await Promise.all(
      storedRoutes.flatMap(({ id }, index) => [
        Route.create(pickHorseRoute()),
        Route.update(index < 10 ? { visibility: 'private' } : { startLon: index }, {
          where: { id },
        }),
      ]),
    );

    expect(await countHorseRoutes()).toBe(50);
  });
});
