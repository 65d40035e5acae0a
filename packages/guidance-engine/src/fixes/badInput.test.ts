import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getDirections } from '../directions';
import { prepareGuidanceRoute } from '../route/guidanceRoute';
import { buildPlanarRoute, FIGURE_EIGHT, L_SHAPE, startTrip } from '../testing/planarRoutes';
import { estimateRemainingS } from '../trip';

function startRide(points = L_SHAPE) {
  const trip = startTrip(points);
  trip.followPath(
    [
      [0, 0],
      [0, 500],
    ],
    { speedKmh: 36 },
  );
  return trip;
}

it.each([
  ['a duplicate', { timestampMs: 50_000 }],
  ['an out-of-order fix', { timestampMs: 48_500 }],
  ['a stale fix', { timestampMs: -3_600_000 }],
  ['a fix from two days ago', { timestampMs: -172_800_000 }],
  ['a fix without a time', { timestampMs: NaN }],
  ['a latitude of 91', { lat: 91 }],
  ['a longitude that is not a number', { lon: NaN }],
])('ignores %s', (_description, overrides) => {
  const trip = startRide();
  const previousState = trip.state;

  trip.reportPosition([0, 960], overrides);

  expect(trip.state).toBe(previousState);
});

it.each([3_600_000, 4e12])(
  'continues after a fix that is dated in the future, at %i ms',
  (timestampMs) => {
    const trip = startRide();

    trip.reportPosition([0, 510], { timestampMs });
    trip.followPath(
      [
        [0, 520],
        [0, 600],
      ],
      { speedKmh: 36 },
    );

    expect(trip.progressM).toBeCloseTo(600, 0);
  },
);

it('continues after the clock is set back', () => {
  const trip = startRide();

  trip.skipTime(-3600);
  trip.followPath(
    [
      [0, 510],
      [0, 600],
    ],
    { speedKmh: 36 },
  );

  expect(trip.progressM).toBeCloseTo(600, 0);
});

describe('outliers', () => {
  it.each([
    ['on another continent', [4_000_000, 0]],
    ['just before the next turn', [0, 990]],
    ['at the finish', [1000, 1000]],
  ])('are dropped when three in a row lie %s', (_description, point) => {
    const trip = startRide();

    trip.holdPosition(point, 3);

    expect(trip.progressM).toBeCloseTo(500, 0);
    expect(trip.announcements).toEqual([]);
  });

  it('do not end the trip when ten in a row lie at the finish', () => {
    const trip = startRide();

    trip.holdPosition([1000, 1000], 10);

    expect(trip.state.status).toBe('active');
  });

  it('raise no wrong-way warning when one lies just behind the user', () => {
    const trip = startRide();

    trip.reportPosition([0, 460]);
    trip.followPath(
      [
        [0, 520],
        [0, 540],
      ],
      { speedKmh: 36 },
    );

    expect(trip.progressM).toBeCloseTo(540, 0);
    expect(trip.announcements).toEqual([]);
  });

  it('are accepted when they persist', () => {
    const trip = startRide();

    trip.followPath(
      [
        [0, 700],
        [0, 750],
      ],
      { speedKmh: 36 },
    );

    expect(trip.progressM).toBeCloseTo(750, 0);
  });

  it('do not block guidance when the first fix is one', () => {
    const trip = startTrip(L_SHAPE);

    trip.reportPosition([50_000, 50_000]);
    trip.followPath([
      [0, 0],
      [0, 10],
    ]);

    expect(trip.progressM).toBeCloseTo(10, 0);
  });

  it.each([[3_000_000], [800], [30]])(
    'are dropped at %i m from the exit of a tunnel',
    (outlierEastM) => {
      const trip = startRide([
        [0, 0],
        [0, 3000],
      ]);

      trip.skipTime(90);
      trip.reportPosition([outlierEastM, 1000]);
      trip.reportPosition([0, 1500]);

      expect(trip.progressM).toBeCloseTo(1500, 0);
      expect(trip.announcements).toEqual([]);
    },
  );
});

it.each([0, -1, NaN, 900, undefined])(
  'derives the speed from positions when the receiver reports %s',
  (speedMps) => {
    const trip = startTrip(L_SHAPE);

    for (let northM = 0; northM < 200; northM += 10)
      trip.reportPosition([0, northM], { speedMps, headingDeg: -1 });

    expect(trip.state.motion.averageSpeedMps).toBeCloseTo(10, 1);
  },
);

describe('line', () => {
  it('advances past a repeated point for a user 8 m beside it', () => {
    const route = buildPlanarRoute(L_SHAPE);
    const [start, corner, end] = route.geometry;
    const trip = startTrip({ ...route, geometry: [start, start, corner, corner, end, end] });

    trip.followPath([
      [-8, 0],
      [-8, 1008],
      [1000, 1008],
    ]);

    expect(trip.listCues(1).map(({ distanceM }) => Math.round(distanceM / 5) * 5)).toEqual([
      50, 15,
    ]);
    expect(trip.state.status).toBe('finished');
  });

  it('is refused when it has no length', () => {
    const route = buildPlanarRoute([
      [0, 0],
      [0, 0],
    ]);

    expect(() => prepareGuidanceRoute(route)).toThrow(
      'route.geometry needs 2 distinct points, but has 1',
    );
  });

  it('can cross the antimeridian', () => {
    const origin = [179.99, -16.8];
    const points = [
      [0, 0],
      [2129, 0],
    ];
    const trip = startTrip(buildPlanarRoute(points, { origin }));

    trip.followPath(points, { origin, speedKmh: 20 });

    expect(trip.getMaxProgressErrorM()).toBeLessThan(1);
    expect(trip.state.status).toBe('finished');
  });
});

it('keeps every figure finite and the progress on the line for any sequence of fixes', () => {
  const coordinateArbitrary = fc.integer({ min: -80, max: 380 });
  const fixArbitrary = fc.record({
    point: fc.tuple(coordinateArbitrary, coordinateArbitrary),
    intervalS: fc.constantFrom(-5, -1, 0, 0, 30, 1e6),
    overrides: fc.record(
      { accuracyM: fc.double(), speedMps: fc.double(), headingDeg: fc.double() },
      { requiredKeys: [] },
    ),
  });

  fc.assert(
    fc.property(fc.array(fixArbitrary, { maxLength: 60, size: 'max' }), (fixes) => {
      const trip = startTrip(FIGURE_EIGHT);
      for (const { point, intervalS, overrides } of fixes) {
        trip.skipTime(intervalS);
        trip.reportPosition(point, overrides);
      }
      const { route, state } = trip;
      const figures = [
        ...Object.values(state.trip),
        estimateRemainingS(route, state.trip),
        getDirections(route, state).distanceM ?? 0,
      ];
      expect(figures.every(Number.isFinite)).toBe(true);
      expect(
        trip.steps.every(({ progressM }) => progressM >= 0 && progressM <= route.lengthM),
      ).toBe(true);
    }),
  );
});
