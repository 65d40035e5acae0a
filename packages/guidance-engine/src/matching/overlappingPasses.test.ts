import { describe, expect, it } from 'vitest';

import { FIGURE_EIGHT, OUT_AND_BACK, startTrip, STEM_AND_LOOP } from '../testing/planarRoutes';

const LAP = [
  [0, 120],
  [80, 120],
  [80, 0],
  [0, 0],
];
const THREE_LAPS = [[0, 0], ...LAP, ...LAP, ...LAP];
const LEG_LENGTH_M = 150;
const SWITCHBACKS = [0, 30, 60].flatMap((northM) => [
  [0, northM],
  [LEG_LENGTH_M, northM],
  [LEG_LENGTH_M, northM + 15],
  [0, northM + 15],
]);
const SEEDS = [11, 2027, 30_011, 400_009];

describe.each(Object.entries({ FIGURE_EIGHT, OUT_AND_BACK, STEM_AND_LOOP, THREE_LAPS }))(
  '%s',
  (_name, points) => {
    it.each([4, 60])('follows clean fixes exactly at %i km/h', (speedKmh) => {
      const trip = startTrip(points);

      trip.followPath(points, { speedKmh });

      expect(trip.getMaxProgressErrorM()).toBeLessThan(1);
    });

    it.each([4, 20, 60])(
      'stays on the right pass with 8 m of correlated noise at %i km/h',
      (speedKmh) => {
        const trip = startTrip(points);

        trip.followPath(points, { speedKmh, noiseM: 8, noiseCorrelationS: 20 });

        expect(trip.getMaxProgressErrorM()).toBeLessThan(60);
        expect(trip.listAlertTypes()).toEqual([]);
        expect(trip.state.status).toBe('finished');
      },
    );
  },
);

describe.each([0, 20])(
  'switchbacks 15 m apart, with 10 m of noise correlated over %i s',
  (noiseCorrelationS) => {
    it.each(SEEDS)('never skips a leg (seed %i)', (seed) => {
      const trip = startTrip(SWITCHBACKS);

      trip.followPath(SWITCHBACKS, { noiseM: 10, noiseCorrelationS, seed });

      expect(trip.getMaxProgressErrorM()).toBeLessThan(LEG_LENGTH_M);
      expect(trip.listAlertTypes()).toEqual([]);
    });
  },
);

it('stays on the current pass when a fix at a crossing is nearer to the later one', () => {
  const trip = startTrip(FIGURE_EIGHT);
  trip.followPath([
    [0, 0],
    [0, 299],
  ]);

  trip.reportPosition([12, 300]);

  expect(trip.progressM).toBeCloseTo(300, -1);
});

it('does not drift round the turning point while the user rests before it', () => {
  const trip = startTrip(OUT_AND_BACK);
  trip.followPath(
    [
      [0, 0],
      [0, 970],
    ],
    { speedKmh: 20 },
  );

  trip.holdPosition([0, 970], 300);

  expect(trip.progressM).toBeCloseTo(970, 0);
});

describe('start in the middle of an out-and-back route', () => {
  it.each([true, false])(
    'picks the homeward pass for a user heading home (reported heading: %s)',
    (hasVelocity) => {
      const trip = startTrip(OUT_AND_BACK);

      trip.followPath(
        [
          [0, 500],
          [0, 470],
        ],
        { hasVelocity },
      );

      expect(trip.progressM).toBeCloseTo(1530, 0);
      expect(trip.announcements).toEqual([]);
    },
  );

  it('picks the outward pass for a user heading out', () => {
    const trip = startTrip(OUT_AND_BACK);

    trip.followPath([
      [0, 500],
      [0, 530],
    ]);

    expect(trip.progressM).toBeCloseTo(530, 0);
  });

  it.each([
    { endNorthM: 400, expectedM: 1600 },
    { endNorthM: 600, expectedM: 600 },
  ])(
    'waits for the direction of a user who stands before going to $endNorthM m',
    ({ endNorthM, expectedM }) => {
      const trip = startTrip(OUT_AND_BACK);
      trip.followPath(
        [
          [0, 500],
          [0, 500.1],
        ],
        { speedKmh: 0.003, noiseM: 3, noiseCorrelationS: 20 },
      );

      trip.followPath([
        [0, 500],
        [0, endNorthM],
      ]);

      expect(trip.progressM).toBeCloseTo(expectedM, 0);
      expect(trip.announcements).toEqual([]);
    },
  );

  it('ends at home, and does not lead out again to the joining point', () => {
    const trip = startTrip(OUT_AND_BACK);

    trip.followPath([
      [0, 500],
      [0, 0],
    ]);

    expect(trip.state.status).toBe('finished');
  });
});

it('starts on the first of several laps when joined midway', () => {
  const trip = startTrip(THREE_LAPS);

  trip.followPath(
    [
      [80, 120],
      [80, 0],
      [0, 0],
      [0, 100],
    ],
    { noiseM: 4 },
  );

  expect(Math.abs(trip.progressM - 500)).toBeLessThan(15);
});

it('counts a lap that passes during a gap', () => {
  const trip = startTrip(THREE_LAPS);
  trip.followPath(
    [
      [0, 0],
      [0, 100],
    ],
    { speedKmh: 18 },
  );

  trip.skipTime(80);
  trip.followPath(
    [
      [0, 105],
      [0, 115],
    ],
    { speedKmh: 18 },
  );

  expect(trip.progressM).toBeCloseTo(515, 0);
});
