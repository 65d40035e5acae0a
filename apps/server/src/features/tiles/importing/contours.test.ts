import { getDistanceM, getLatFromMercatorY, getLonFromMercatorX } from '@fernmile/geometry';
import { expect, it } from 'vitest';

import { WORLD_SIZE_M } from '../webMercator';
import { traceContours } from './contours';
import { sampleElevationGrid } from './elevationGrid';

const TILE = { zoom: 12, x: 2156, y: 1438 };
const TILE_CENTER = [getLonFromMercatorX(2156.5 / 4096), getLatFromMercatorY(1438.5 / 4096)];

/** A cone whose 100 m contour has a radius of 1 km. */
const getConeElevationM = (summit, position) =>
  Math.max(1, 150 - getDistanceM(summit, position) / 20);

/** The lines of the 100 m contour in `tile`, as positions. */
function traceIndexContour(getElevationM, tile = TILE) {
  return traceContours(sampleElevationGrid({ getElevationM }, tile))
    .filter(({ featureClass }) => featureClass.name === '100')
    .map(({ line }) =>
      line.map(([x, y]) => [
        getLonFromMercatorX(0.5 + x / WORLD_SIZE_M),
        getLatFromMercatorY(0.5 - y / WORLD_SIZE_M),
      ]),
    );
}

it('has no grid where there is no elevation', () => {
  expect(sampleElevationGrid({ getElevationM: () => null }, TILE)).toBeNull();
});

it('traces a contour within 5 m of its true position', () => {
  const [ring] = traceIndexContour((...position) => getConeElevationM(TILE_CENTER, position));

  const errorsM = ring.map((position) => Math.abs(getDistanceM(TILE_CENTER, position) - 1000));

  expect(Math.max(...errorsM)).toBeLessThan(5);
});

it('continues a contour through a void', () => {
  const voidCenter = [TILE_CENTER[0], TILE_CENTER[1] + 0.009];

  const [ring] = traceIndexContour((...position) =>
    getDistanceM(voidCenter, position) < 200 ? null : getConeElevationM(TILE_CENTER, position),
  );

  expect(ring.at(-1)).toEqual(ring[0]);
});

it('draws no contour beyond the end of the elevation data', () => {
  const lines = traceIndexContour((lon, lat) =>
    lon > TILE_CENTER[0] ? null : getConeElevationM(TILE_CENTER, [lon, lat]),
  );

  expect(Math.max(...lines.flat().map(([lon]) => lon))).toBeCloseTo(TILE_CENTER[0] - 0.004, 2);
});

it('joins the contours of neighboring tiles', () => {
  const getSlopeElevationM = (_lon, lat) => 100 + (lat - TILE_CENTER[1]) * 500;

  const [westEnds, eastEnds] = [TILE, { ...TILE, x: TILE.x + 1 }].map((tile) =>
    traceIndexContour(getSlopeElevationM, tile)
      .flat()
      .map(([lon]) => lon),
  );

  expect(Math.max(...westEnds)).toBeCloseTo(Math.min(...eastEnds), 7);
});
