import { describe, expect, it } from 'vitest';

import {
  containsPosition,
  expandBoundingBox,
  getBoundingBox,
  intersectsBoundingBox,
} from './boundingBox';
import { getDistanceM } from './distance';

it('bounds a line', () => {
  expect(
    getBoundingBox([
      [5, 52],
      [4, 53],
      [6, 51],
    ]),
  ).toEqual([4, 51, 6, 53]);
});

it('expands a box by at least the margin at its poleward edge', () => {
  const [west] = expandBoundingBox([5, 52, 6, 53], 2000);

  expect(getDistanceM([west, 53], [5, 53])).toBeCloseTo(2000, 0);
});

describe('across the antimeridian', () => {
  const bbox = [179.99, -16.9, -179.99, -16.8];

  it('bounds a line narrowly', () => {
    expect(
      getBoundingBox([
        [179.99, -16.8],
        [-179.99, -16.9],
      ]),
    ).toEqual(bbox);
  });

  it.each([
    [179.995, true],
    [-179.995, true],
    [0, false],
  ])('longitude %d is inside: %s', (lon, expected) => {
    expect(containsPosition(bbox, [lon, -16.85])).toBe(expected);
  });

  it.each([
    [[-180, -17, -170, -16], true],
    [[-10, -17, 10, -16], false],
  ])('box %j intersects: %s', (other, expected) => {
    expect(intersectsBoundingBox(bbox, other)).toBe(expected);
  });
});
