import { expect, it } from 'vitest';

import {
  buildElevationProfile,
  getElevationAtFraction,
  getRelativeHeight,
} from './elevationProfile';

function buildProfile(elevationsM) {
  return buildElevationProfile(
    elevationsM.map((elevationM, index) => [9.5, 47 + index / 100, elevationM]),
  );
}

it('interpolates between points', () => {
  expect(getElevationAtFraction(buildProfile([100, 200]), 0.5)).toBeCloseTo(150, 0);
});

it('leaves a section without elevation unknown', () => {
  expect(getElevationAtFraction(buildProfile([100, 110, null, 120, 130]), 0.5)).toBeNull();
});

it('gives no profile for a line without elevation', () => {
  expect(buildProfile([null, null])).toBeNull();
});

it('keeps a small rise low on the chart', () => {
  expect(getRelativeHeight(buildProfile([0, 6]), 6)).toBeCloseTo(0.1);
});
