import { describe, expect, it } from 'vitest';

import { buildPlanarRoute, L_SHAPE, startTrip } from '../testing/planarRoutes';

const CLOSE_TURNS = [
  [0, 0],
  [0, 300],
  [30, 300],
  [30, 600],
];

describe.each([
  { speedKmh: 4, advanceM: 50, imminentM: 15 },
  { speedKmh: 18, advanceM: 60, imminentM: 20 },
  { speedKmh: 60, advanceM: 200, imminentM: 66.7 },
  { speedKmh: 144, advanceM: 480, imminentM: 160 },
])('at $speedKmh km/h', ({ speedKmh, advanceM, imminentM }) => {
  it.each([true, false])(
    `announces a turn at ${advanceM} m and at ${imminentM} m (reported speed: %s)`,
    (hasVelocity) => {
      const trip = startTrip(L_SHAPE);

      trip.followPath(L_SHAPE, { speedKmh, hasVelocity });

      const distancesM = trip.listCues(1).map(({ distanceM }) => distanceM);
      expect(distancesM).toHaveLength(2);
      for (const [index, expectedM] of [advanceM, imminentM].entries()) {
        expect(distancesM[index]).toBeLessThan(expectedM + 0.1);
        expect(distancesM[index]).toBeGreaterThan(expectedM - speedKmh / 3.6 - 0.1);
      }
    },
  );
});

describe('speed average', () => {
  it('follows a change from 4 to 60 km/h that only the positions show', () => {
    const trip = startTrip(L_SHAPE);
    trip.followPath([
      [0, 400],
      [0, 600],
    ]);

    trip.followPath(
      [
        [0, 617],
        [0, 1000],
      ],
      { speedKmh: 60 },
    );

    expect(trip.listCues(1)[0].distanceM).toBeCloseTo(199.7, 0);
  });

  it('spans the last 10 s', () => {
    const trip = startTrip(L_SHAPE);
    trip.followPath(
      [
        [0, 0],
        [0, 100],
      ],
      { speedKmh: 7.2, hasVelocity: true },
    );

    trip.followPath(
      [
        [0, 112],
        [0, 160],
      ],
      { speedKmh: 43.2, hasVelocity: true },
    );

    expect(trip.state.motion.averageSpeedMps).toBeCloseTo((5 * 2 + 5 * 12) / 10);
  });

  it('stays correct around a corner when it comes from positions', () => {
    const trip = startTrip(L_SHAPE);

    trip.followPath(
      [
        [0, 800],
        [0, 1000],
        [50, 1000],
      ],
      { speedKmh: 36 },
    );

    expect(trip.state.motion.averageSpeedMps).toBeCloseTo(10, 1);
  });

  it('is not inflated by noise', () => {
    const trip = startTrip(L_SHAPE);

    trip.followPath(L_SHAPE, { noiseM: 8 });

    expect(trip.listCues(1)[0].distanceM).toBeLessThanOrEqual(50);
  });
});

it('speaks once to a user who stands at the trigger distance with jitter', () => {
  const trip = startTrip(L_SHAPE);
  trip.followPath([
    [0, 900],
    [0, 950],
  ]);

  trip.followPath(
    [
      [0, 950],
      [0, 950.1],
    ],
    { speedKmh: 0.006, noiseM: 5 },
  );

  expect(trip.announcements).toHaveLength(1);
});

it('joins close turns with "then"', () => {
  const trip = startTrip(CLOSE_TURNS);

  trip.followPath(CLOSE_TURNS);

  expect(trip.announcements.map(({ text }) => text)).toEqual([
    'In 50 meters, turn right, then turn left.',
    'Turn right, then turn left.',
    'Turn left.',
    'In 50 meters, arrive at your destination.',
    'You have arrived.',
  ]);
});

it('announces each of three turns that are passed between two fixes', () => {
  const points = [
    [0, 0],
    [0, 502],
    [4, 502],
    [4, 506],
    [500, 506],
  ];
  const trip = startTrip(points);

  trip.followPath(points, { speedKmh: 60 });

  const imminentCues = trip.announcements.filter(({ stage }) => stage === 'imminent');
  expect(imminentCues.map(({ text }) => text)).toEqual([
    'Turn right.',
    'Then turn left.',
    'Then turn right.',
    'You have arrived.',
  ]);
});

it('drops the advance announcement when the turn is already imminent', () => {
  const trip = startTrip(L_SHAPE);

  trip.followPath([
    [0, 990],
    [0, 1000],
    [50, 1000],
  ]);

  expect(trip.announcements.map(({ text }) => text)).toEqual(['Turn right.']);
});

it.each([
  { passedM: 6, expectedTexts: ['Turn right.'] },
  { passedM: 30, expectedTexts: [] },
])(
  'says $expectedTexts when the first noisy fix after a gap is $passedM m past a turn',
  ({ passedM, expectedTexts }) => {
    const trip = startTrip(L_SHAPE);
    trip.followPath(
      [
        [0, 850],
        [0, 900],
      ],
      { noiseM: 3 },
    );

    trip.skipTime(90);
    trip.reportPosition([passedM, 1002]);

    expect(trip.announcements.map(({ text }) => text)).toEqual(expectedTexts);
  },
);

it('announces a turn again after the user has gone far back', () => {
  const trip = startTrip(L_SHAPE);

  trip.followPath([
    [0, 800],
    [0, 995],
    [0, 850],
    [0, 1000],
  ]);

  expect(trip.listCues(1).map(({ stage }) => stage)).toEqual([
    'advance',
    'imminent',
    'advance',
    'imminent',
  ]);
});

describe('hazards', () => {
  function listHazardTexts(hazards) {
    const trip = startTrip(buildPlanarRoute(L_SHAPE, { hazards }));
    trip.followPath([
      [0, 0],
      [0, 600],
    ]);
    return trip.listAnnouncements('hazard').map(({ text }) => text);
  }

  it('announces each once, at the advance distance', () => {
    const hazards = [
      { type: 'ford', atDistanceM: 200, lengthM: 0 },
      { type: 'steps', atDistanceM: 230, lengthM: 20 },
    ];

    expect(listHazardTexts(hazards)).toEqual([
      'Caution: ford in 50 meters.',
      'Caution: steps in 50 meters.',
    ]);
  });

  it('announces flights of steps in a row as one', () => {
    const hazards = [200, 240, 280].map((atDistanceM) => ({
      type: 'steps',
      atDistanceM,
      lengthM: 10,
    }));

    expect(listHazardTexts(hazards)).toHaveLength(1);
  });
});
