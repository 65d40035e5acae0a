import { POI_CATEGORIES } from '@fernmile/contracts';
import { getDestination } from '@fernmile/geometry';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { importExtract, removeTestRegion } from '../../../../../test/support/regions';
import { buildTrailExtract, writeExtract } from '../../../../../test/support/regionsExtract';
import { createTestContext } from '../../../../../test/support/testServer';
import { findRoutePois } from './poi.service';
import { listSightNames } from './poiSelection';

const START = [10, 50.01];
const LINE = [START, getDestination(START, 0, 10_000)];
const CAFE = { amenity: 'cafe', name: 'Café Linde' };

let context;

beforeAll(async () => {
  context = await createTestContext();
});
afterAll(() => context.close());

/** Each node is `[distanceAlongM, offsetM, tags]`, and has the id 100 plus its index. */
function importNodes(nodes, { ways = [], name = 'Test region' } = {}) {
  const extract = buildTrailExtract();
  extract.nodes.push(
    ...nodes.map(([distanceAlongM, offsetM, tags], index) => ({
      id: 100 + index,
      position: getDestination(getDestination(START, 0, distanceAlongM), 90, offsetM),
      tags,
    })),
  );
  extract.ways.push(...ways);
  return importExtract(context, writeExtract(extract), { name });
}

function findPois(line = LINE) {
  return findRoutePois(context.database, line);
}

it('lists the six categories in travel order', async () => {
  await importNodes([
    [6000, 10, { amenity: 'drinking_water' }],
    [5000, 10, CAFE],
    [4000, 10, { railway: 'station', name: 'Nord' }],
    [3000, 10, { tourism: 'picnic_site' }],
    [2000, 10, { historic: 'castle', name: 'Burg' }],
    [1000, 10, { tourism: 'viewpoint' }],
  ]);

  expect((await findPois()).map(({ category }) => category)).toEqual(POI_CATEGORIES);
});

it('describes a POI with its distance along the line', async () => {
  await importNodes([[4321.5, 30, { natural: 'peak', name: 'Spitz', ele: '2123.4' }]]);

  expect(await findPois()).toMatchObject([
    {
      id: 'n100',
      name: 'Spitz',
      subtype: 'peak',
      distanceAlongM: 4321,
      description: 'Elevation 2123 m',
    },
  ]);
});

it('reaches farther for a castle than for a cafe', async () => {
  await importNodes([
    [1000, 180, { historic: 'castle', name: 'Burg' }],
    [2000, 180, CAFE],
  ]);

  expect(await findPois()).toMatchObject([{ name: 'Burg' }]);
});

it('lists a park whose edge the line passes', async () => {
  const corners = [
    [1000, 20],
    [1600, 20],
    [1600, 620],
    [1000, 620],
  ];
  const park = {
    id: 100,
    tags: { leisure: 'park', name: 'Stadtpark' },
    nodeIds: [100, 101, 102, 103, 100],
  };
  await importNodes(corners, { ways: [park] });

  expect(await findPois()).toMatchObject([{ id: 'w100', name: 'Stadtpark' }]);
});

it('lists at most 4 of 200 benches along 10 km', async () => {
  await importNodes(
    Array.from({ length: 200 }, (_value, index) => [index * 50, 5, { amenity: 'bench' }]),
  );

  expect((await findPois()).length).toBeOneOf([3, 4]);
});

it('prefers the notable one of two neighboring churches', async () => {
  await importNodes([
    [1000, 10, { amenity: 'place_of_worship', name: 'Kapelle' }],
    [1100, 50, { amenity: 'place_of_worship', name: 'Dom', wikidata: 'Q1' }],
  ]);

  expect(await findPois()).toMatchObject([{ name: 'Dom' }]);
});

it('counts a castle as a sight, but no cafe, station or unnamed viewpoint', async () => {
  await importNodes([
    [1000, 10, CAFE],
    [2000, 10, { railway: 'station', name: 'Nord' }],
    [3000, 10, { historic: 'castle', name: 'Burg' }],
    [4000, 10, { tourism: 'viewpoint' }],
  ]);

  expect(listSightNames(await findPois())).toEqual(['Burg']);
});

it('omits private facilities', async () => {
  await importNodes([[1000, 10, { amenity: 'toilets', access: 'private' }]]);

  expect(await findPois()).toEqual([]);
});

it('lists a POI of an out-and-back line once, at its first pass', async () => {
  await importNodes([[1000.5, 10, CAFE]]);

  expect(await findPois([...LINE, START])).toMatchObject([{ distanceAlongM: 1000 }]);
});

it('lists a POI once where regions overlap', async ({ onTestFinished }) => {
  await importNodes([[1000, 10, CAFE]]);
  await importNodes([[1000, 10, CAFE]], { name: 'Other' });
  onTestFinished(() => removeTestRegion(context, 'Other'));

  expect(await findPois()).toHaveLength(1);
});
