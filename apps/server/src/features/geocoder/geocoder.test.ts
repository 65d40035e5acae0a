import { containsPosition, getLonSpanDeg } from '@fernmile/geometry';
import { afterAll, describe, expect, it } from 'vitest';

import { createPlaceFinder, formatPlace } from '../../../../../test/support/geocoding';
import { importSampleRegion } from '../../../../../test/support/regions';
import { createTestServer } from '../../../../../test/support/testServer';
import { loadWorldGazetteer } from './index';

const VADUZ = { lat: 47.14, lon: 9.52 };
const MONACO = { lat: 43.74, lon: 7.42 };

const { server, context, close } = await createTestServer();
afterAll(close);
await loadWorldGazetteer(context.database);
await importSampleRegion(context, 'monaco');
const findPlaces = createPlaceFinder(server);
const findFirstPlace = async (text, origin) => (await findPlaces(text, origin))[0];

describe('world gazetteer', () => {
  it.each([
    ['München', 'Munich, Bavaria, Germany'],
    ['Den Haag', 'The Hague, South Holland, Netherlands'],
    ['Toscana', 'Tuscany, Italy'],
    ['東京', 'Tokyo, Tokyo, Japan'],
    ['Москва', 'Moscow, Moscow, Russia'],
    ['Αθήνα', 'Athens, Attica, Greece'],
    ['القاهرة', 'Cairo, Cairo, Egypt'],
    ['서울', 'Seoul, Seoul, South Korea'],
    ['กรุงเทพมหานคร', 'Bangkok, Bangkok, Thailand'],
    ['Lisboa', 'Lisbon, Lisbon, Portugal'],
    ['Genève', 'Genève, Geneva, Switzerland'],
    ['Den Bosch', "'s-Hertogenbosch, North Brabant, Netherlands"],
    ['Zuid-Holland', 'South Holland, Netherlands'],
    ['Małopolskie', 'Lesser Poland, Poland'],
    ['Bretagne', 'Brittany, France'],
    ['Kärnten', 'Carinthia, Austria'],
    ['Andalucía', 'Andalusia, Spain'],
    ['Wallis', 'Valais, Switzerland'],
    ['केरल', 'Kerala, India'],
    ['Львівська область', 'Lviv, Ukraine'],
    ['South Tyrol', 'Bolzano, Trentino-Alto Adige, Italy'],
    ['Utrecht province', 'Utrecht, Netherlands'],
    ['Kanton Zürich', 'Zurich, Switzerland'],
    ['Dordogne', 'Dordogne, New Aquitaine, France'],
    ['Cornwall', 'Cornwall, England, United Kingdom'],
    ['Schweiz', 'Switzerland'],
    ['Suomi', 'Finland'],
    ['USA', 'United States'],
    ['Paris, Texas', 'Paris, Texas, United States'],
    ['Cambridge MA', 'Cambridge, Massachusetts, United States'],
    ['Charlottetown PEI', 'Charlottetown, Prince Edward Island, Canada'],
    ['Siena (SI)', 'Siena, Tuscany, Italy'],
    ['Amsterdam centrum', 'Amsterdam, North Holland, Netherlands'],
    ['Firenze, Toscana, Italia', 'Florence, Tuscany, Italy'],
    ['Hasselt Overijssel', 'Hasselt, Overijssel, Netherlands'],
    ['Scotland, Perth', 'Perth, Scotland, United Kingdom'],
    ['Frankfurt Main', 'Frankfurt am Main, Hesse, Germany'],
    ['New York', 'New York City, New York, United States'],
  ])('gives for %s first %s', async (text, expectedPlace) => {
    expect(formatPlace(await findFirstPlace(text))).toBe(expectedPlace);
    expect(formatPlace(await findFirstPlace(text, VADUZ))).toBe(expectedPlace);
  });

  it.each([
    ['MÜNCHEN', 'München'],
    ['Muenchen', 'München'],
    ['Belabre', 'Bélâbre'],
    ['Vendoeuvres', 'Vendœuvres'],
    ['Giessen', 'Gießen'],
    ['L’Aquila', "L'Aquila"],
    ['Laquila', "L'Aquila"],
    ['  den    haag ', 'Den Haag'],
    ['st etienne', 'Saint-Étienne'],
    ['St. Gallen', 'Sankt Gallen'],
    ['"Vaduz"', 'Vaduz'],
    ['FL-9490 Vaduz', 'Vaduz'],
    ['Innsbrock', 'Innsbruck'],
    ['Lubljana', 'Ljubljana'],
    ['Uttrecht', 'Utrecht'],
    ['Amsterdma', 'Amsterdam'],
    ['Моксва', 'Москва'],
    ['Vaduz, Lichtenstein', 'Vaduz'],
    ['Vaduz, Rheintal', 'Vaduz'],
    ['Garmish-Parten', 'Garmisch-Partenkirchen'],
  ])('gives for "%s" the same place as for "%s"', async (text, cleanText) => {
    const expectedPlace = await findFirstPlace(cleanText);

    expect(expectedPlace).toBeDefined();
    expect(await findFirstPlace(text)).toEqual(expectedPlace);
  });

  it.each(['Ams', 'Amste', 'Amsterda', 'Amsterdam, Neth'])(
    'suggests Amsterdam for %s',
    async (text) => {
      expect((await findFirstPlace(text)).name).toBe('Amsterdam');
    },
  );

  it('prefers the nearer of two towns with one name', async () => {
    const place = await findFirstPlace('Portland', { lat: 43.9, lon: -70 });

    expect(place.regionName).toBe('Maine, United States');
  });

  it('gives a region a box that holds its towns and not those of its neighbors', async () => {
    const { bbox } = await findFirstPlace('Toscana');

    const [pisa, siena, rome] = [
      [10.4, 43.72],
      [11.33, 43.32],
      [12.5, 41.9],
    ];
    expect([pisa, siena, rome].map((town) => containsPosition(bbox, town))).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('leaves overseas territories out of the box of a country', async () => {
    expect(getLonSpanDeg((await findFirstPlace('France')).bbox)).toBeLessThan(20);
  });

  it('gives a country on the antimeridian a narrow box', async () => {
    const { bbox } = await findFirstPlace('Fiji');

    expect(bbox[0]).toBeGreaterThan(bbox[2]);
    expect(getLonSpanDeg(bbox)).toBeLessThan(10);
  });

  it.each(['', '%', '_', '%%_', "'", '"', '\\', 'qxzqxzqxz'])(
    'finds nothing for "%s"',
    async (text) => {
      expect(await findPlaces(text)).toEqual([]);
    },
  );

  it('is stored once when it is loaded again', async () => {
    const placeCount = await context.database.models.Place.count();

    await loadWorldGazetteer(context.database);

    expect(await context.database.models.Place.count()).toBe(placeCount);
  });
});

describe('imported region', () => {
  it.each(['Boulevard des Moulins', 'bd des moulins', 'Blvd Moulins, Monaco'])(
    'finds a street by %s',
    async (text) => {
      expect(await findFirstPlace(text)).toMatchObject({
        name: 'Boulevard des Moulins',
        featureType: 'street',
      });
    },
  );

  it.each([
    ['10 Downing Street, London', 'London'],
    ['Marienplatz 1, 80331 München, Deutschland', 'Munich'],
    ['4 rue Grimaldi, Nice', 'Nice'],
  ])('gives for the address "%s", which is outside it, the town %s', async (text, expectedName) => {
    expect((await findFirstPlace(text, MONACO)).name).toBe(expectedName);
  });

  it('lists a town once although the gazetteer and the region both have it', async () => {
    const places = await findPlaces('Monte-Carlo, Monaco');

    expect(places.filter(({ name }) => /^Monte.Carlo$/.test(name))).toHaveLength(1);
  });
});
