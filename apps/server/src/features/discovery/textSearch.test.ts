import { afterAll, describe, expect, it } from 'vitest';

import { createInjectClient } from '../../../../../test/support/apiClient';
import { insertRoute } from '../../../../../test/support/insertRoute';
import { signInMember } from '../../../../../test/support/members';
import { createTestServer } from '../../../../../test/support/testServer';

const { server, context, close } = await createTestServer();
afterAll(close);
const { database } = context;
const visitor = createInjectClient(server);

const maker = await signInMember(context, { displayName: 'Alpenverein Zürich' });
for (const overrides of [
  { title: 'Fürstensteig – Drei Schwestern', description: 'An exposed ridge', ownerId: maker.id },
  { title: 'Liechtensteiner Panoramaweg' },
  { title: 'King’s Lake', activity: 'walk' },
  { title: 'Schönbühl' },
  { title: 'Green Lane', activity: 'horse' },
  { title: 'Coast path, stage 1' },
  { title: 'Coast path, stage 12' },
  { title: '100% gravel_ride' },
  { title: '東京タワー散歩' },
  { title: 'Золотое кольцо' },
]) {
  await insertRoute(database, overrides);
}

async function findTitles(query) {
  const { body } = await visitor.get(`/routes?${new URLSearchParams(query)}`);
  return body.items.map(({ title }) => title);
}

describe('keyword search', () => {
  it.each([
    ['a word of the title', 'Fürstensteig'],
    ['a word of the description', 'ridge'],
    ['words of both, in any order', 'ridge schwestern'],
    ['capitals, no accents and extra spaces', '  FURSTENSTEIG   drei '],
    ['a spelled-out umlaut', 'Fuerstensteig'],
    ['an unfinished word', 'fürst'],
    ['a wrong letter', 'schwastern'],
    ['a missing letter', 'schwstern'],
    ['an extra letter', 'schwesstern'],
    ['two swapped letters', 'schewstern'],
    ['a typo in an unfinished word', 'fursdens'],
  ])('finds a route by %s', async (_description, q) => {
    expect(await findTitles({ q })).toEqual(['Fürstensteig – Drei Schwestern']);
  });

  it.each([
    ["king's", 'King’s Lake'],
    ['Schoenbuehl', 'Schönbühl'],
    ['panorama weg', 'Liechtensteiner Panoramaweg'],
    ['kings', 'King’s Lake'],
    ['タワー', '東京タワー散歩'],
    ['залотое', 'Золотое кольцо'],
    ['100%', '100% gravel_ride'],
    ['"gravel_ride"', '100% gravel_ride'],
    ['stage 1', 'Coast path, stage 1'],
  ])('finds by %s only the route "%s"', async (q, expectedTitle) => {
    expect(await findTitles({ q })).toEqual([expectedTitle]);
  });

  it.each(['%', '_', "'", '\\', 'x:* | !y', 'panoramaweg ridge'])(
    'finds nothing for %s',
    async (q) => {
      expect(await findTitles({ q })).toEqual([]);
    },
  );

  it('does not treat a correct word as a typo of another', async () => {
    expect(await findTitles({ q: 'lake' })).toEqual(['King’s Lake']);
  });

  it('does not start correcting a word when a filter removes its matches', async () => {
    expect(await findTitles({ q: 'lake', activity: 'horse' })).toEqual([]);
  });

  it('corrects a typo that forms another word, by the words beside it', async () => {
    expect(await findTitles({ q: 'kings lane' })).toEqual(['King’s Lake']);
  });

  it('corrects a typo that one route among many also contains', async () => {
    for (let index = 0; index < 50; index++) await insertRoute(database, { title: 'Windmill' });
    await insertRoute(database, { title: 'Windmull' });

    expect(await findTitles({ q: 'windmull' })).toContain('Windmill');
  });

  it('follows a changed title', async () => {
    const { id } = await insertRoute(database, { title: 'Orchard' });

    await database.models.Route.update({ title: 'Meadow' }, { where: { id } });

    expect(await findTitles({ q: 'orchard' })).toEqual([]);
    expect(await findTitles({ q: 'meadow' })).toEqual(['Meadow']);
  });

  it('is not influenced by the words of a private route', async () => {
    await insertRoute(database, { title: 'Panoramawek', visibility: 'private' });

    expect(await findTitles({ q: 'panoramawek' })).toEqual(['Liechtensteiner Panoramaweg']);
  });
});

describe('maker search', () => {
  it.each(['Alpenverein Zürich', 'zurich', 'ALPEN', 'alpenverien'])(
    'finds the routes of a maker by %s',
    async (name) => {
      expect(await findTitles({ maker: name })).toEqual(['Fürstensteig – Drei Schwestern']);
    },
  );

  it('does not find a maker by email address', async () => {
    expect(await findTitles({ maker: maker.email })).toEqual([]);
  });

  it('treats % as text', async () => {
    expect(await findTitles({ maker: '%' })).toEqual([]);
  });
});

describe('parameters', () => {
  it.each([
    ['bbox', '/routes?bbox=1,2,3'],
    ['bbox', '/routes/count?bbox=9,48,10,47'],
    ['activity', '/routes?activity=swim'],
    ['minKm', '/routes?minKm=ten'],
    ['sort', '/routes?sort=proximity'],
    ['lon', '/routes?lat=47'],
    ['cursor', '/routes?cursor=abc'],
    ['zoom', '/routes/clusters?zoom=-1'],
  ])('names an invalid %s in %s', async (name, url) => {
    const { status, body } = await visitor.get(url);

    expect(status).toBe(400);
    expect(body.message).toContain(`"${name}`);
  });

  it('refuses the cursor of another sort order', async () => {
    const { nextCursor } = (await visitor.get('/routes?limit=1&sort=length')).body;

    expect((await visitor.get(`/routes?cursor=${nextCursor}`)).status).toBe(400);
  });

  it('ignores empty values', async () => {
    const emptyValues = {
      bbox: '',
      activity: '',
      maxKm: '',
      tags: '',
      verified: '',
      q: ' ',
      maker: '',
    };

    expect(await findTitles(emptyValues)).toEqual(await findTitles({}));
  });

  it('accepts a distance beyond the range of the column', async () => {
    expect(await findTitles({ q: 'lake', maxKm: '1e30' })).toEqual(['King’s Lake']);
  });
});
