import { getMercatorX, getMercatorY, getTileAtPosition } from '@fernmile/geometry';
import mapnik from '@mapnik/mapnik';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { createTestServer } from '../../../../../test/support/testServer';
import { RenderProcess } from './rendering/RenderProcess';
import { buildSquare, getOffsetPosition, publishTestMap } from './testing/publishTestMap';
import { createTileService } from './tile.service';

const ZOOM = 15;
const COASTLINE = { natural: 'coastline' };
const LAKE = { tags: { natural: 'water' }, offsets: buildSquare(200) };

const { server, context, close } = await createTestServer();
afterAll(close);

// Each test has an area of its own.
let origin = [-60, 46];
beforeEach(() => {
  origin = [origin[0] + 1, origin[1]];
  vi.restoreAllMocks();
});

const publishMap = (content) => publishTestMap(context, { origin, ...content });

function requestTile(position, headers) {
  const { x, y } = getTileAtPosition(position, ZOOM);
  return server.inject({ url: `/tiles/${ZOOM}/${x}/${y}.png`, headers });
}

async function readPixel(offset) {
  const position = getOffsetPosition(origin, offset);
  const image = mapnik.Image.fromBytesSync((await requestTile(position)).rawPayload);
  const [x, y] = [getMercatorX(position[0]), getMercatorY(position[1])].map(
    (coordinate) => Math.floor(coordinate * 2 ** ZOOM * 256) % 256,
  );
  return image.getPixel(x, y, { get_color: true });
}

async function readSurface(offset) {
  const { r, b, a } = await readPixel(offset);
  if (a === 0) return 'transparent';
  return b - r > 40 ? 'water' : 'land';
}

describe('GET /tiles/:z/:x/:y.png', () => {
  it('is transparent far from any region', async () => {
    expect(await readSurface([0, 0])).toBe('transparent');
  });

  it('is opaque up to the edge of a region, and transparent beyond it', async () => {
    await publishMap({});

    expect([await readSurface([800, 0]), await readSurface([1200, 0])]).toEqual([
      'land',
      'transparent',
    ]);
  });

  it('answers a matching ETag with 304', async () => {
    const { etag } = (await requestTile(origin)).headers;

    expect((await requestTile(origin, { 'if-none-match': etag })).statusCode).toBe(304);
  });

  it.each([
    ['9/1/1', 404],
    ['17/1/1', 404],
    ['10/1024/1', 404],
    ['10/-1/1', 400],
    ['10/1.5/1', 400],
    ['10/..%2F../1', 400],
  ])('answers %s with %i', async (tilePath, expectedStatus) => {
    expect((await server.inject(`/tiles/${tilePath}.png`)).statusCode).toBe(expectedStatus);
  });

  it('draws a name that looks like markup or SQL', async () => {
    const name = `<b>[kind]</b> '); -- !bbox! \\`;
    await publishMap({ areas: [{ ...LAKE, tags: { ...LAKE.tags, name } }] });

    expect(await readSurface([0, 180])).toBe('water');
  });
});

// prettier-ignore
describe.each([
  ['crosses the region', [[[-3000, 0], [3000, 0]]]],
  ['ends inside the region', [[[-300, 0], [300, 0]]]],
  ['has a missing node', [[[-3000, 0], [-100, 0], null, [100, 0], [3000, 0]]]],
  ['consists of unordered ways', [[[100, 0], [300, 0]], [[-300, 0], [-100, 0]], [[-100, 0], [100, 0]]]],
])('an eastward coastline that %s', (_name, offsetLists) => {
  it('has the sea to its south and land to its north', async () => {
    await publishMap({ ways: offsetLists.map((offsets) => ({ tags: COASTLINE, offsets })) });

    expect([await readSurface([600, -100]), await readSurface([600, 100])]).toEqual(['water', 'land']);
  });
});

it('surrounds an island with sea that reaches beyond the coverage', async () => {
  await publishMap({ ways: [{ tags: COASTLINE, offsets: buildSquare(300) }] });

  expect([await readSurface([0, 0]), await readSurface([1500, 0])]).toEqual(['land', 'water']);
});

describe('terrain', () => {
  // A ridge from south to north, whose sides have a gradient of about 50%.
  const getElevationM = (lon) => 1010 - Math.abs(lon - origin[0]) * 40_000;

  it('is darker on the slope that faces away from the north-west', async () => {
    await publishMap({ getElevationM });

    const [westPixel, eastPixel] = [await readPixel([-310, 0]), await readPixel([310, 0])];

    expect(westPixel.r - eastPixel.r).toBeGreaterThan(20);
  });

  it('is not shaded twice where two regions overlap', async () => {
    await publishMap({ getElevationM });
    const { r: expectedRed } = await readPixel([310, 0]);

    await publishMap({ getElevationM, name: 'overlap' });

    expect(Math.abs((await readPixel([310, 0])).r - expectedRed)).toBeLessThan(5);
  });
});

describe('the tile cache', () => {
  it('is invalidated by a re-import', async () => {
    await publishMap({});
    await requestTile(origin);

    await publishMap({ areas: [LAKE] });

    expect(await readSurface([0, 0])).toBe('water');
  });

  it('is invalidated by the removal of a region', async () => {
    await publishMap({ name: 'removed' });
    await requestTile(origin);

    await context.database.models.Region.destroy({ where: { name: 'removed' } });

    expect(await readSurface([0, 0])).toBe('transparent');
  });

  it('lets concurrent requests and another server process share one render', async () => {
    await publishMap({ areas: [LAKE] });
    const renderMetatile = vi.spyOn(RenderProcess.prototype, 'renderMetatile');

    await Promise.all([requestTile(origin), requestTile(origin)]);
    await createTileService(context).getTilePng(getTileAtPosition(origin, ZOOM));

    expect(renderMetatile).toHaveBeenCalledOnce();
  });
});

it('stops a render process that does not reply', async () => {
  const renderProcess = new RenderProcess(context.config);
  vi.useFakeTimers();
  const render = renderProcess.renderMetatile({});

  vi.runAllTimers().useRealTimers();

  await expect(render).rejects.toThrow('a render took over 120000 ms');
});

it('renders the tile in a new process when the render process crashes', async () => {
  await publishMap({ areas: [LAKE] });
  const renderMetatile = vi.spyOn(RenderProcess.prototype, 'renderMetatile');
  const surface = readSurface([0, 0]);
  await vi.waitFor(() => expect(renderMetatile).toHaveBeenCalled(), {
    interval: 1,
    timeout: 30_000,
  });

  renderMetatile.mock.contexts[0].child.kill('SIGKILL');

  expect(await surface).toBe('water');
});
