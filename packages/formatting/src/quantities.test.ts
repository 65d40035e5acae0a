import { expect, it } from 'vitest';

import {
  formatBytes,
  formatCount,
  formatDistance,
  formatDuration,
  formatElevation,
  formatSpeed,
} from './quantities';

it.each([
  [84, 'km', '80 m'],
  [996, 'km', '1.0 km'],
  [12_440, 'km', '12.4 km'],
  [99_990, 'km', '100 km'],
  [1_250_000, 'km', '1,250 km'],
  [80, 'mi', '260 ft'],
  [12_440, 'mi', '7.7 mi'],
])('formats a distance of %d m in %s as %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

it.each([
  [1240, 'km', '1,240 m'],
  [-430, 'km', '-430 m'],
  [1240, 'mi', '4,068 ft'],
  [null, 'km', '–'],
])('formats an elevation of %s m in %s as %s', (elevationM, units, expected) => {
  expect(formatElevation(elevationM, units)).toBe(expected);
});

it.each([
  [20, '< 1 min'],
  [3590, '1 h'],
  [7500, '2 h 5 min'],
])('formats a duration of %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it.each([
  [1.25, 'km', '4.5 km/h'],
  [6.4, 'mi', '14 mph'],
])('formats a speed of %d m/s in %s as %s', (speedMps, units, expected) => {
  expect(formatSpeed(speedMps, units)).toBe(expected);
});

it.each([
  [240_000, '240 kB'],
  [8_400_000, '8.4 MB'],
  [1_200_000_000, '1.2 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it('uses the singular for a count of one only', () => {
  expect([0, 1, 1204].map((count) => formatCount(count, 'route'))).toEqual([
    '0 routes',
    '1 route',
    '1,204 routes',
  ]);
});
