import { describe, expect, it } from 'vitest';

import { getElevationChange } from './ascent';

function measureProfile(lengthM, spacingM, getElevationM) {
  const distancesM = Array.from({ length: lengthM / spacingM + 1 }, (_, index) => index * spacingM);
  return getElevationChange(distancesM, distancesM.map(getElevationM));
}

/** Irregular values from -1 to 1. */
function getNoise(distanceM) {
  return Math.sin(distanceM ** 2);
}

describe('getElevationChange', () => {
  it.each([1, 10, 25, 500, 10_000])('keeps a whole climb sampled every %i m', (spacingM) => {
    const change = measureProfile(10_000, spacingM, (distanceM) => 0.08 * distanceM);
    expect(change).toEqual({ ascentM: expect.closeTo(800), descentM: 0 });
  });

  it('ignores 1 m of noise on flat land', () => {
    expect(measureProfile(10_000, 10, getNoise)).toEqual({ ascentM: 0, descentM: 0 });
  });

  it('finds no ascent in a noisy descent', () => {
    const change = measureProfile(
      10_000,
      10,
      (distanceM) => 3 * getNoise(distanceM) - distanceM / 50,
    );
    expect(change.ascentM).toBe(0);
  });

  it('counts each of a series of hills', () => {
    const change = measureProfile(
      10_000,
      20,
      (distanceM) => -25 * Math.cos((Math.PI * distanceM) / 1000),
    );
    expect(change.ascentM).toBeGreaterThan(0.95 * 5 * 50);
  });

  it('ignores hills of 3 m or less', () => {
    const change = measureProfile(10_000, 20, (distanceM) => 1.4 * Math.sin(distanceM / 300));
    expect(change).toEqual({ ascentM: 0, descentM: 0 });
  });

  it('interpolates across unknown elevations', () => {
    const change = getElevationChange([0, 500, 1000, 1500], [NaN, 400, NaN, 450]);
    expect(change).toEqual({ ascentM: expect.closeTo(50), descentM: 0 });
  });

  it('handles a line of billions of kilometers', () => {
    expect(getElevationChange([0, 2e12], [0, 100]).ascentM).toBeCloseTo(100);
  });

  it('is null when fewer than two elevations are known', () => {
    expect(getElevationChange([0, 500], [NaN, 400])).toBeNull();
  });
});
