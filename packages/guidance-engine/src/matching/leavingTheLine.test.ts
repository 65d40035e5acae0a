import { describe, expect, it } from 'vitest';

import {
  FIGURE_EIGHT,
  L_SHAPE,
  OUT_AND_BACK,
  SQUARE_LOOP,
  startTrip,
  STEM_AND_LOOP,
} from '../testing/planarRoutes';

describe('wrong way', () => {
  it.each([4, 60])(
    'warns once when the user moves backward along the line at %i km/h',
    (speedKmh) => {
      const trip = startTrip(L_SHAPE);

      trip.followPath(
        [
          [0, 0],
          [0, 500],
          [0, 200],
        ],
        { speedKmh, noiseM: 3 },
      );

      expect(trip.listAlertTypes()).toEqual(['wrong_way']);
      expect(trip.announcements[0].traveledM).toBeLessThan(610);
    },
  );

  it('does not warn about a few steps back', () => {
    const trip = startTrip(L_SHAPE);

    trip.followPath([
      [0, 0],
      [0, 200],
      [0, 180],
      [0, 300],
    ]);

    expect(trip.announcements).toEqual([]);
  });

  it('warns, and does not skip ahead, when the return branch of a loop is taken first', () => {
    const trip = startTrip(STEM_AND_LOOP);

    trip.followPath([
      [0, 0],
      [0, 300],
      [200, 300],
    ]);

    expect(trip.listAlertTypes()).toEqual(['wrong_way']);
    expect(trip.progressM).toBeLessThan(320);
  });

  it.each([0, 4])(
    'continues from the fork when the user comes back from the return branch (noise %i m)',
    (noiseM) => {
      const trip = startTrip(STEM_AND_LOOP);

      trip.followPath(
        [
          [0, 0],
          [0, 300],
          [200, 300],
          [0, 300],
          [0, 500],
        ],
        { noiseM },
      );

      expect(Math.max(...trip.steps.map(({ progressM }) => progressM))).toBeLessThan(515);
      expect(trip.listAlertTypes()).toEqual(['wrong_way']);
    },
  );

  it('warns when a loop is started in the opposite direction', () => {
    const trip = startTrip(SQUARE_LOOP);

    trip.followPath([
      [0, 0],
      [300, 0],
    ]);

    expect(trip.listAlertTypes()).toEqual(['wrong_way']);
  });

  it('warns, then guides home, when the user turns back early on an out-and-back route', () => {
    const trip = startTrip(OUT_AND_BACK);

    trip.followPath([
      [0, 0],
      [0, 600],
      [0, 0],
    ]);

    expect(trip.listAlertTypes()).toEqual(['wrong_way', 'on_route']);
    expect(trip.state.status).toBe('finished');
  });
});

describe('detour', () => {
  it('keeps the progress on a long loop, and leaves the skipped turns unspoken', () => {
    const loop = [
      [0, 0],
      [0, 22_000],
      [28_000, 22_000],
      [28_000, 0],
      [0, 0],
    ];
    const trip = startTrip(loop);

    trip.followPath(
      [
        [0, 0],
        [0, 20_000],
        [3000, 22_000],
        [3100, 22_000],
      ],
      { speedKmh: 60 },
    );

    expect(Math.abs(trip.state.trip.finishM - trip.progressM - 74_900)).toBeLessThan(150);
    expect(trip.announcements.map(({ announcementType }) => announcementType)).toEqual([
      'off_route',
      'on_route',
    ]);
  });

  const HAIRPIN = [
    [0, 0],
    [0, 2000],
    [300, 2000],
    [300, -500],
  ];

  it.each([4, 60])(
    'does not jump to a distant section that is only crossed at %i km/h',
    (speedKmh) => {
      const trip = startTrip(HAIRPIN);

      trip.followPath(
        [
          [0, 0],
          [0, 300],
          [500, 300],
        ],
        { speedKmh },
      );

      expect(trip.progressM).toBeLessThan(320);
    },
  );

  it('does not jump to a distant section that is crossed diagonally', () => {
    const trip = startTrip(HAIRPIN);

    trip.followPath([
      [0, 0],
      [0, 300],
      [100, 300],
      [500, -100],
    ]);

    expect(trip.progressM).toBeLessThan(320);
  });

  it('accepts a distant section after sustained movement along it', () => {
    const trip = startTrip(HAIRPIN);

    trip.followPath([
      [0, 0],
      [0, 300],
      [300, 300],
      [300, 240],
    ]);

    expect(trip.progressM).toBeCloseTo(4060, 0);
  });

  it('accepts an earlier section', () => {
    const trip = startTrip(HAIRPIN);

    trip.followPath([
      [300, 600],
      [300, 300],
      [0, 300],
      [0, 360],
    ]);

    expect(trip.progressM).toBeCloseTo(360, 0);
  });

  it('says how much was skipped when the user turns straight onto a later section', () => {
    const trip = startTrip(FIGURE_EIGHT);

    trip.followPath([
      [0, 0],
      [0, 300],
      [-150, 300],
    ]);

    expect(trip.announcements.map(({ text }) => text)).toEqual([
      'Continuing from here. You skipped 1.2 kilometers of the route.',
    ]);
  });

  it('says so when the user misses the exit of a loop and goes round again', () => {
    const trip = startTrip(STEM_AND_LOOP);

    trip.followPath([...STEM_AND_LOOP.slice(0, -1), [0, 450]], { speedKmh: 20 });

    expect(trip.announcements.at(-1).text).toBe('You are on an earlier part of the route.');
  });

  it('stays on the outward pass after a long stop beside an out-and-back route', () => {
    const trip = startTrip(OUT_AND_BACK);
    trip.followPath([
      [0, 0],
      [0, 600],
      [100, 600],
    ]);

    trip.skipTime(700);
    trip.followPath([
      [100, 600],
      [0, 600],
      [0, 700],
    ]);

    expect(Math.max(...trip.steps.map(({ progressM }) => progressM))).toBeCloseTo(700, 0);
  });
});
