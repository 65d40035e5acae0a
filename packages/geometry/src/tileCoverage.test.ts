import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getDestination } from './distance';
import { interpolatePosition } from './line';
import { getBoxTileSpans, getCorridorTileSpans, getTileAtPosition } from './tileCoverage';

const MARGIN_M = 2000;
const ZOOM = 16;

const countTiles = (spans) => spans.reduce((sum, span) => sum + span.maxX - span.minX + 1, 0);
const countSpansWithTile = (spans, { x, y }) =>
  spans.filter((span) => span.y === y && span.minX <= x && x <= span.maxX).length;
const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });

const lineArbitrary = fc
  .record({
    lon: fc.oneof(createNumberArbitrary(-180, 180), fc.constant(179.99)),
    lat: createNumberArbitrary(-70, 70),
    bearingDeg: createNumberArbitrary(0, 360),
    lengthM: createNumberArbitrary(10, 20_000),
  })
  .map(({ lon, lat, bearingDeg, lengthM }) => [
    [lon, lat],
    getDestination([lon, lat], bearingDeg, lengthM),
  ]);

it('finds the tile of a position', () => {
  expect(getTileAtPosition([9.5209, 47.141], 10)).toEqual({ zoom: 10, x: 539, y: 359 });
});

describe.each([
  ['getBoxTileSpans', getBoxTileSpans],
  ['getCorridorTileSpans', getCorridorTileSpans],
])('%s', (_name, getSpans) => {
  it('covers each point within the margin exactly once', () => {
    const property = fc.property(
      lineArbitrary,
      createNumberArbitrary(0, 1),
      createNumberArbitrary(0, 360),
      (line, fraction, bearingDeg) => {
        const linePosition = interpolatePosition(line[0], line[1], fraction);
        const tile = getTileAtPosition(getDestination(linePosition, bearingDeg, 1999), ZOOM);

        expect(countSpansWithTile(getSpans(line, MARGIN_M, ZOOM), tile)).toBe(1);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it('stays narrow across the antimeridian', () => {
    const line = [
      [179.99, -16.8],
      [-179.99, -16.8],
    ];

    expect(countTiles(getSpans(line, MARGIN_M, ZOOM))).toBeLessThan(120);
  });
});

describe('a corridor', () => {
  it('never has more tiles than the box', () => {
    const property = fc.property(lineArbitrary, (line) => {
      expect(countTiles(getCorridorTileSpans(line, MARGIN_M, ZOOM))).toBeLessThanOrEqual(
        countTiles(getBoxTileSpans(line, MARGIN_M, ZOOM)),
      );
    });
    fc.assert(property, { seed: 1 });
  });

  it('stays narrow when the line reaches a pole', () => {
    const line = [
      [0, 90],
      [0, 85],
    ];

    expect(countTiles(getCorridorTileSpans(line, MARGIN_M, ZOOM))).toBeLessThan(20_000);
  });

  it('needs under a tenth of the box for a 150 km diagonal', () => {
    const line = [[4, 51], getDestination([4, 51], 45, 150_000)];

    expect(countTiles(getCorridorTileSpans(line, MARGIN_M, ZOOM))).toBeLessThan(
      countTiles(getBoxTileSpans(line, MARGIN_M, ZOOM)) / 10,
    );
  });
});
