import { describe, expect, it } from 'vitest';

import { L_SHAPE, OUT_AND_BACK, SQUARE_LOOP, startTrip } from './testing/planarRoutes';

describe('arrival', () => {
  it('starts a loop at 0 when the first fix is nearer to its end', () => {
    const trip = startTrip(SQUARE_LOOP);

    trip.holdPosition([9, 0], 30);

    expect(trip.progressM).toBeCloseTo(0, 0);
    expect(trip.announcements).toEqual([]);
  });

  it('finishes a loop only after going round', () => {
    const trip = startTrip(SQUARE_LOOP);

    trip.followPath([[9, 0], ...SQUARE_LOOP]);

    expect(trip.steps.find(({ status }) => status === 'finished').fix.traveledM).toBeGreaterThan(
      1970,
    );
  });

  it('runs a loop that is joined midway round to the joining point', () => {
    const trip = startTrip(SQUARE_LOOP);

    trip.followPath([
      [250, 500],
      [500, 500],
      [500, 0],
      [0, 0],
      [0, 500],
      [250, 500],
    ]);

    expect(trip.steps.find(({ status }) => status === 'finished').fix.traveledM).toBeGreaterThan(
      1970,
    );
    expect(trip.progressM).toBeCloseTo(750, 0);
  });

  it('announces the turns before the joining point on the way round', () => {
    const trip = startTrip(SQUARE_LOOP);

    trip.followPath([
      [250, 500],
      [500, 500],
      [500, 0],
      [0, 0],
      [0, 500],
      [250, 500],
    ]);

    const imminentCues = trip.announcements.filter(({ stage }) => stage === 'imminent');
    expect(imminentCues.map(({ instruction }) => [instruction.index, instruction.type])).toEqual([
      [2, 'right'],
      [3, 'right'],
      [0, 'right'],
      [1, 'right'],
      [4, 'arrive'],
    ]);
  });

  it('does not finish for a user who starts at the end', () => {
    const trip = startTrip(L_SHAPE);

    trip.holdPosition([1000, 1000], 30);

    expect(trip.state.status).toBe('active');
    expect(trip.announcements).toEqual([]);
  });

  it('does not finish where the route only passes its end', () => {
    const trip = startTrip([
      [0, 0],
      [0, 600],
      [300, 600],
      [300, 300],
      [5, 300],
    ]);

    trip.followPath([
      [3, 0],
      [3, 500],
    ]);

    expect(trip.state.status).toBe('active');
  });

  it('starts again for a user who returns to the start soon after leaving it', () => {
    const trip = startTrip(OUT_AND_BACK);

    trip.followPath([
      [0, 0],
      [0, 300],
      [0, 0],
      [0, 400],
    ]);

    expect(trip.state.status).toBe('active');
    expect(trip.progressM).toBeCloseTo(400, 0);
  });

  it('finishes when the end is passed between two fixes', () => {
    const trip = startTrip(L_SHAPE);

    trip.followPath(
      [
        [0, 0],
        [0, 1000],
        [1500, 1000],
      ],
      { speedKmh: 58, intervalS: 8 },
    );

    expect(trip.state.status).toBe('finished');
    expect(trip.listAlertTypes()).toEqual([]);
  });

  it('finishes a route of 30 m', () => {
    const points = [
      [0, 0],
      [0, 30],
    ];
    const trip = startTrip(points);

    trip.followPath(points);

    expect(trip.steps[0].status).toBe('active');
    expect(trip.state.status).toBe('finished');
  });

  it('ignores fixes after the arrival', () => {
    const trip = startTrip(L_SHAPE);
    trip.followPath(L_SHAPE, { speedKmh: 30 });
    const finishedState = trip.state;

    trip.followPath([
      [1000, 1000],
      [1000, 1200],
    ]);

    expect(trip.state).toBe(finishedState);
  });
});
