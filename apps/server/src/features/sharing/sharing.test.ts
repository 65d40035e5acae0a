import { getTileAtPosition } from '@fernmile/geometry';
import { afterAll, describe, expect, it } from 'vitest';

import { insertRoute } from '../../../../../test/support/insertRoute';
import {
  createShareToken,
  insertShareLink,
  signInMember,
} from '../../../../../test/support/members';
import { buildGeometry, buildRoute, VADUZ } from '../../../../../test/support/routeFixtures';
import { createTestServer } from '../../../../../test/support/testServer';
import { buildMapPicture } from './mapPicture';

const FINGERPRINT = Array(32).fill('AB').join(':');

const { server, context, close } = await createTestServer({
  IOS_APP_ID: 'ABCDE12345.app.fernmile',
  ANDROID_PACKAGE_NAME: 'app.fernmile',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
});
afterAll(close);

async function openSharePage(routeOverrides) {
  const route = await insertRoute(context.database, { visibility: 'shared', ...routeOverrides });
  const token = await insertShareLink(context.database, route.id);
  const { statusCode, headers, body } = await server.inject(`/s/${token}`);
  return { token, statusCode, headers, body };
}

describe('share page', () => {
  it.each(['Castle walk', 'Walking', '2.0 km', '1.2 mi', 'openstreetmap.org/copyright'])(
    'shows "%s"',
    async (text) => {
      expect((await openSharePage()).body).toContain(text);
    },
  );

  it('links to the app', async () => {
    const { body, token } = await openSharePage();

    expect(body).toContain(`href="fernmile://s/${token}"`);
  });

  it.each([
    ['GPX file', /href="(\/routes\/[^"]+)"/, 'gpx'],
    ['map tile', /href="(\/tiles\/[^"]+)"/, 'image/png'],
  ])('links to a %s that needs no account', async (_name, urlPattern, expectedType) => {
    const [, url] = urlPattern.exec((await openSharePage()).body);

    const response = await server.inject(url.replaceAll('&amp;', '&'));

    expect(response.headers['content-type']).toContain(expectedType);
  });

  it('is not indexed or cached, and sends no referrer', async () => {
    expect((await openSharePage()).headers).toMatchObject({
      'x-robots-tag': 'noindex, nofollow',
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it("escapes the owner's text", async () => {
    const text = '"><script>alert(1)</script>';
    const owner = await signInMember(context, { displayName: text });

    const { body } = await openSharePage({ ownerId: owner.id, title: text, description: text });

    expect(body).toContain('&quot;&gt;&lt;script&gt;');
    expect(body).not.toContain('<script');
  });

  it('omits ascent and the profile when the elevation is unknown', async () => {
    const geometry = buildGeometry([{ bearingDeg: 0, distanceM: 500 }], VADUZ, null);

    const { body } = await openSharePage({ geometry, ascentM: null, descentM: null });

    expect(body).not.toMatch(/Ascent|Elevation/);
  });

  it('is the same for a revoked and an unknown token', async () => {
    const { token } = await openSharePage();
    await context.database.models.ShareLink.destroy({ where: { token } });

    const { statusCode, body } = await server.inject(`/s/${token}`);

    expect(body).toContain('No longer available');
    expect(await server.inject(`/s/${createShareToken()}`)).toMatchObject({ statusCode, body });
  });

  it('hides an unpublished route', async () => {
    expect((await openSharePage({ isUnpublished: true })).statusCode).toBe(404);
  });
});

describe.each([
  ['Vaduz', VADUZ],
  ['the antimeridian', [179.99, -16.8]],
])('map picture at %s', (_name, start) => {
  const geometry = buildGeometry([{ bearingDeg: 80, distanceM: 3000 }], start);
  const { width, height, line, tiles } = buildMapPicture(buildRoute({ geometry }));

  it('contains the whole line', () => {
    expect(line.filter(([x, y]) => x > 0 && x < width && y > 0 && y < height)).toEqual(line);
  });

  it('draws the end of the line over the tile that contains it', () => {
    const [endX, endY] = line.at(-1);

    const { url } = tiles.findLast(({ x, y }) => x <= endX && y <= endY);

    const { zoom, x, y } = getTileAtPosition(geometry.at(-1), Number(url.split('/')[2]));
    expect(url).toBe(`/tiles/${zoom}/${x}/${y}.png`);
  });
});

it('draws a 2,000 km route without map tiles', () => {
  const route = buildRoute({
    geometry: [
      [0, 40, null],
      [20, 52, null],
    ],
  });

  expect(buildMapPicture(route).tiles).toEqual([]);
});

describe('app link association', () => {
  it('gives iOS the share paths', async () => {
    const { applinks } = (await server.inject('/.well-known/apple-app-site-association')).json();

    expect(applinks.details).toEqual([
      { appIDs: ['ABCDE12345.app.fernmile'], components: [{ '/': '/s/*' }] },
    ]);
  });

  it('gives Android the package and its certificate', async () => {
    const [{ target }] = (await server.inject('/.well-known/assetlinks.json')).json();

    expect(target).toMatchObject({
      package_name: 'app.fernmile',
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });
});
