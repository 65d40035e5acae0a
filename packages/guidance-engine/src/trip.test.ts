import { describe, expect, it } from 'vitest';

import { buildPlanarRoute, L_SHAPE, startTrip } from './testing/planarRoutes';
import { estimateRemainingS } from './trip';

describe('distance covered', () => {
  it('is not inflated by noise', () => {
    const trip = startTrip(L_SHAPE);

    trip.followPath(L_SHAPE, { noiseM: 8 });

    expect(Math.abs(trip.state.trip.coveredM - 2000)).toBeLessThan(30);
  });

  it('counts a detour in place of the stretch that it skips', () => {
    const trip = startTrip(L_SHAPE);

    trip.followPath(
      [
        [0, 0],
        [0, 700],
        [400, 1000],
        [1000, 1000],
      ],
      { speedKmh: 15 },
    );

    expect(Math.abs(trip.state.trip.coveredM - 1800)).toBeLessThan(50);
  });
});

describe('time estimate', () => {
  const getRemainingS = ({ route, state }) => estimateRemainingS(route, state.trip);
  const LONG_LINE = [
    [0, 0],
    [0, 10_000],
  ];

  it('starts at the duration of the route', () => {
    expect(getRemainingS(startTrip(buildPlanarRoute(L_SHAPE, { durationS: 1234 })))).toBeCloseTo(
      1234,
    );
  });

  it('leaves more time for the half that climbs', () => {
    const route = buildPlanarRoute(
      [
        [0, 0, 500],
        [0, 1000, 500],
        [0, 2000, 700],
      ],
      { durationS: 3000 },
    );
    const trip = startTrip(route);

    trip.reportPosition([0, 1000]);

    expect(getRemainingS(trip)).toBeGreaterThan(2000);
  });

  it('approaches the pace at which the user moves', () => {
    const trip = startTrip(LONG_LINE);

    trip.followPath(
      [
        [0, 0],
        [0, 5000],
      ],
      { speedKmh: 9, intervalS: 5 },
    );

    expect(getRemainingS(trip) / 2000).toBeGreaterThan(1);
    expect(getRemainingS(trip) / 2000).toBeLessThan(1.15);
  });

  it('does not read a jump along the line as a fast pace', () => {
    const trip = startTrip(LONG_LINE);
    trip.followPath(
      [
        [0, 0],
        [0, 10],
      ],
      { speedKmh: 4.5 },
    );

    trip.followPath(
      [
        [0, 4990],
        [0, 5000],
      ],
      { speedKmh: 4.5 },
    );

    expect(getRemainingS(trip)).toBeCloseTo(4000, -2);
  });

  it('is not changed by a 20 minute stop', () => {
    const trip = startTrip(LONG_LINE);
    trip.followPath([
      [0, 0],
      [0, 1000],
    ]);
    const remainingBeforeStopS = getRemainingS(trip);

    trip.followPath(
      [
        [0, 1000],
        [0, 1001],
      ],
      { speedKmh: 0.003, noiseM: 4, noiseCorrelationS: 20 },
    );
    trip.followPath([
      [0, 1001],
      [0, 1020],
    ]);

    expect(getRemainingS(trip) / remainingBeforeStopS).toBeCloseTo(1, 1);
  });
});
