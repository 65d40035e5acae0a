import { describe, expect, it } from 'vitest';

import { getBearingDeg, getDestination, getDistanceM, getTurnAngleDeg } from './distance';

describe('getDistanceM', () => {
  it('measures one degree of latitude', () => {
    expect(getDistanceM([5, 52], [5, 53])).toBeCloseTo(111_195, 0);
  });

  it('takes the short way across the antimeridian', () => {
    expect(getDistanceM([179.99, -16.8], [-179.99, -16.8])).toBeCloseTo(2129, 0);
  });
});

describe('getDestination', () => {
  it('lies at the requested distance', () => {
    expect(getDistanceM([9, 47], getDestination([9, 47], 70, 2500))).toBeCloseTo(2500, 3);
  });

  it('lies at the requested bearing', () => {
    expect(getBearingDeg([9, 47], getDestination([9, 47], 290, 2500))).toBeCloseTo(290, 3);
  });
});

it.each([
  [350, 20, 30],
  [20, 350, -30],
])('turning from bearing %d to %d is an angle of %d', (from, to, expected) => {
  expect(getTurnAngleDeg(from, to)).toBe(expected);
});
