import { getDistanceM, toPosition } from '@fernmile/geometry';
import { afterAll, expect, it } from 'vitest';

import { loadWorldGazetteer } from '../../apps/server/src/features/geocoder';
import { readOsmExtract } from '../../apps/server/src/features/region-import/osm/readOsmExtract';
import { getTestDataPath } from '../../bench/support/inputs';
import { createPlaceFinder, formatPlace } from '../support/geocoding';
import { importRealRegion } from '../support/regions';
import { Sampler } from '../support/Sampler';
import { createTestServer } from '../support/testServer';

const { server, context, close } = await createTestServer();
afterAll(close);
await loadWorldGazetteer(context.database);
await importRealRegion(context, 'liechtenstein');
const findPlaces = createPlaceFinder(server);
const sampler = new Sampler(1);

async function readAddresses() {
  const addresses = [];
  const addAddress = (tags, position) => {
    const [street, number, city] = ['street', 'housenumber', 'city'].map(
      (key) => tags[`addr:${key}`],
    );
    if (street && number && city) addresses.push({ street, number, city, position });
  };
  await readOsmExtract(getTestDataPath('osm', 'liechtenstein.osm.pbf'), [
    {
      handleNode: ({ tags, position }) => addAddress(tags, position),
      handleArea: ({ tags, polygons }) => addAddress(tags, polygons[0][0].positions[0]),
    },
  ]);
  return addresses;
}

const addresses = await readAddresses();

it.each([
  ['Städtle 32, Vaduz', 'address', /^Städtle 32, Vaduz, Liechtenstein$/],
  ['32 Staedtle, 9490 Vaduz', 'address', /^Städtle 32, Vaduz/],
  ['Fürst-Franz-Josef-Str., Vaduz', 'street', /^Fürst-Franz-Josef-Strasse, Vaduz/],
  ['Malbun', 'village', /^Malbun, Triesenberg/],
  ['Naafkopf', 'peak', /^Naafkopf/],
  ['Ganglesee', 'lake', /^Gänglesee/],
  ['Ruggeller Riet', 'park', /Ruggeller Riet/],
  ['Schloss Vaduz', 'landmark', /^Schloss Vaduz/],
])('gives for "%s" first the %s', async (text, expectedType, expectedLabel) => {
  const [place] = await findPlaces(text);

  expect(formatPlace(place)).toMatch(expectedLabel);
  expect(place.featureType).toBe(expectedType);
});

it.each([
  ['street, number and town', ({ street, number, city }) => `${street} ${number}, ${city}`],
  ['the number first', ({ street, number, city }) => `${number} ${street} ${city}`.toLowerCase()],
  [
    'a typo in the street',
    ({ street, number, city }) => `${sampler.addTypo(street)} ${number}, ${city}`,
  ],
])('finds 97%% of random addresses by %s', async (_form, formatAddress) => {
  const missedTexts = [];
  for (let index = 0; index < 200; index++) {
    const address = sampler.pickItem(addresses);
    const text = formatAddress(address);
    const [place] = await findPlaces(text);
    const isFound =
      place?.featureType === 'address' && getDistanceM(toPosition(place), address.position) < 150;
    if (!isFound) missedTexts.push(text);
  }

  expect(missedTexts.length, missedTexts.join('; ')).toBeLessThanOrEqual(6);
});
