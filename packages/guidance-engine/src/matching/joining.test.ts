import { expect, it } from 'vitest';

import { SQUARE_LOOP, startTrip } from '../testing/planarRoutes';

it('announces the next turn first when the route is joined midway', () => {
  const trip = startTrip([
    [0, 0],
    [0, 3000],
    [3500, 3000],
    [3500, 6500],
  ]);

  trip.followPath(
    [
      [3000, 3000],
      [3500, 3000],
    ],
    { speedKmh: 20 },
  );

  expect(trip.announcements.map(({ instruction }) => instruction.index)).toEqual([2, 2]);
});

it('runs a loop to its own end when the way to its start crosses it', () => {
  const trip = startTrip(SQUARE_LOOP);

  trip.followPath([[600, 250], [250, 250], ...SQUARE_LOOP]);

  expect(trip.steps.at(-1)).toMatchObject({ status: 'finished', progressM: trip.route.lengthM });
});

it('runs a loop to its own end when a wrong first fix lies on it', () => {
  const trip = startTrip(SQUARE_LOOP);
  trip.reportPosition([500, 250]);

  trip.followPath(SQUARE_LOOP);

  expect(trip.steps.at(-1)).toMatchObject({ status: 'finished', progressM: trip.route.lengthM });
});
