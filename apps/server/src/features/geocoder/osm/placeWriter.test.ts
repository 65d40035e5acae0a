import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { createPlaceFinder, formatPlace } from '../../../../../../test/support/geocoding';
import { createTestServer } from '../../../../../../test/support/testServer';
import { createPlaceWriter } from './placeWriter';

const { server, context, close } = await createTestServer();
afterAll(close);
const { database } = context;
const findPlaces = createPlaceFinder(server);
const findLabels = async (text) => (await findPlaces(text)).map(formatPlace);

/** Each feature is `[tags, ...positions]`: a node with one position, a way with more. */
function storeRegion(features) {
  const writer = createPlaceWriter();
  for (const [tags, ...positions] of features) {
    if (positions.length === 1) writer.handleNode({ tags, position: positions[0] });
    else writer.handleWay({ tags, positions });
  }
  const bbox = [-180, -80, 180, 80];
  const coverage = { type: 'MultiPolygon', coordinates: [] };
  return database.sequelize.transaction(async (transaction) => {
    const region = await database.models.Region.create(
      { name: randomUUID(), importId: randomUUID(), bbox, coverage, importedAt: new Date() },
      { transaction },
    );
    await writer.publishData({ database, transaction, regionId: region.id, bbox });
    return region;
  });
}

function buildAddressTags(street, houseNumber, city) {
  return { 'addr:street': street, 'addr:housenumber': houseNumber, 'addr:city': city };
}

const VALLEY = [
  [{ place: 'town', name: 'Vaduz' }, [9.521, 47.141]],
  [{ place: 'village', name: 'Schaan' }, [9.51, 47.167]],
  [{ natural: 'peak', name: 'Alpspitz', alt_name: 'Alpspitze', ele: '1942' }, [9.552, 47.148]],
  [{ highway: 'primary', name: 'Landstrasse' }, [9.52, 47.142], [9.518, 47.146]],
  [{ highway: 'primary', name: 'Landstrasse' }, [9.518, 47.146], [9.516, 47.155], null],
  [{ highway: 'primary', name: 'Landstrasse' }, [9.511, 47.164], [9.51, 47.167]],
  [buildAddressTags('Landstrasse', '30b', 'Vaduz'), [9.5191, 47.1442]],
  [buildAddressTags('Landstr.', '5;7'), [9.5195, 47.1431]],
  [buildAddressTags('Landstrasse', '88', 'Schaan'), [9.5105, 47.165]],
];
await storeRegion(VALLEY);
await storeRegion([[buildAddressTags('North River Road', '12', 'Charlottetown'), [-63.14, 46.24]]]);

describe('streets', () => {
  it('gives one result per town for a street of several ways', async () => {
    expect(await findLabels('Landstrasse')).toEqual([
      'Landstrasse, Vaduz, Liechtenstein',
      'Landstrasse, Schaan, Liechtenstein',
    ]);
  });

  it.each([
    'Landstrasse Schaan',
    'Schaan, Landstraße',
    'land str. scha',
    'Landstrase, Schaan',
    'Landstrasse Shcaan',
  ])('keeps to the town in "%s"', async (text) => {
    expect(await findLabels(text)).toEqual(['Landstrasse, Schaan, Liechtenstein']);
  });
});

describe('addresses', () => {
  it.each([
    'Landstrasse 30b, Vaduz',
    'Landstrasse 30-B',
    'landstr. 30 b vaduz',
    'Landstr.30b',
    'Landstrasse30b',
    'Landstrasse Nr. 30b',
    '30b Landstrasse, Vaduz',
    '30 B, Landstrasse, 9490 Vaduz',
    'Landstrasse 30b, FL-9490 Vaduz, Liechtenstein',
    '9490 Vaduz, Landstrasse 30b',
    'Lanstrasse 30b',
  ])('finds the house by "%s"', async (text) => {
    expect((await findPlaces(text))[0]).toMatchObject({
      name: 'Landstrasse 30b',
      featureType: 'address',
      lon: 9.5191,
      lat: 47.1442,
    });
  });

  it('offers the street when it has no such number', async () => {
    expect(await findLabels('Landstrasse 999, Vaduz')).toEqual([
      'Landstrasse, Vaduz, Liechtenstein',
    ]);
  });

  it('prefers the town whose street has the number', async () => {
    expect((await findLabels('Landstrasse 88'))[0]).toBe('Landstrasse 88, Schaan, Liechtenstein');
  });

  it('finds each number of a building that has several', async () => {
    expect((await findLabels('Landstrasse 7'))[0]).toBe('Landstrasse 7, Vaduz, Liechtenstein');
  });

  it('puts the number first where the country does', async () => {
    expect(await findLabels('12 N River Rd')).toEqual([
      '12 North River Road, Charlottetown, Canada',
    ]);
  });
});

describe('regions', () => {
  it('names the nearest town of a peak', async () => {
    expect(await findPlaces('Alpspitze')).toMatchObject([
      { name: 'Alpspitz', featureType: 'peak', regionName: 'Vaduz, Liechtenstein' },
    ]);
  });

  it('gives no duplicates when extracts overlap', async () => {
    const texts = ['Vaduz', 'Alpspitz', 'Landstrasse', 'Landstrasse 88'];
    const expectedLabels = await Promise.all(texts.map(findLabels));

    await storeRegion(VALLEY);

    expect(await Promise.all(texts.map(findLabels))).toEqual(expectedLabels);
  });

  it('forgets the places of a removed region', async () => {
    const region = await storeRegion([[{ natural: 'water', name: 'Gänglesee' }, [9.58, 47.11]]]);

    await region.destroy();

    expect(await findPlaces('Gänglesee')).toEqual([]);
  });

  it('accepts an extract without places', async () => {
    await expect(storeRegion([])).resolves.toBeDefined();
  });
});
