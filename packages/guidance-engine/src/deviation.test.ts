import { describe, expect, it } from 'vitest';

import { getDirections } from './directions';
import { L_SHAPE, startTrip, toLonLat } from './testing/planarRoutes';

function startWalk() {
  const trip = startTrip(L_SHAPE);
  trip.followPath([
    [0, 0],
    [0, 100],
  ]);
  return trip;
}

describe('off route', () => {
  it.each([41, 50, 300])('warns 10 s after the first fix at an offset of %i m', (offsetM) => {
    const trip = startWalk();
    const firstOffsetMs = trip.timestampMs + 1000;

    trip.holdPosition([-offsetM, 100], 60);

    expect(trip.announcements).toMatchObject([
      { announcementType: 'off_route', timestampMs: firstOffsetMs + 10_000 },
    ]);
    expect(trip.state.status).toBe('off_route');
  });

  it('does not warn at an offset of 39 m', () => {
    const trip = startWalk();

    trip.holdPosition([39, 100], 60);

    expect(trip.announcements).toEqual([]);
  });

  it('restarts the delay after one fix within 40 m', () => {
    const trip = startWalk();

    trip.holdPosition([50, 100], 9);
    trip.reportPosition([35, 100]);
    trip.holdPosition([50, 100], 9);

    expect(trip.announcements).toEqual([]);
  });

  it.each([
    { offsetM: 26, expectedStatus: 'off_route', expectedAlerts: ['off_route'] },
    { offsetM: 24, expectedStatus: 'active', expectedAlerts: ['off_route', 'on_route'] },
    { offsetM: 0, expectedStatus: 'active', expectedAlerts: ['off_route', 'on_route'] },
  ])(
    'is $expectedStatus at the first fix back at $offsetM m',
    ({ offsetM, expectedStatus, expectedAlerts }) => {
      const trip = startWalk();
      trip.holdPosition([50, 100], 12);

      trip.reportPosition([offsetM, 100]);

      expect(trip.state.status).toBe(expectedStatus);
      expect(trip.listAlertTypes()).toEqual(expectedAlerts);
    },
  );

  it('points to the nearest point of the line', () => {
    const trip = startWalk();

    trip.followPath([
      [0, 100],
      [200, 300],
    ]);

    const directions = getDirections(trip.route, trip.state);
    expect(directions).toMatchObject({
      kind: 'off_route',
      distanceM: expect.closeTo(200, 0),
      bearingDeg: expect.closeTo(270, 0),
    });
  });

  it('does not count a gap toward the delay', () => {
    const trip = startWalk();

    trip.holdPosition([50, 100], 5);
    trip.skipTime(60);
    trip.holdPosition([50, 100], 4);

    expect(trip.announcements).toEqual([]);
  });

  it('still warns when fixes arrive only every 10 s', () => {
    const trip = startWalk();

    trip.followPath(
      [
        [0, 100],
        [100, 100],
      ],
      { intervalS: 10 },
    );

    expect(trip.listAlertTypes()).toEqual(['off_route']);
  });

  it('shows the true position on a parallel path 20 m away', () => {
    const trip = startWalk();

    trip.followPath([
      [20, 100],
      [20, 200],
    ]);

    const [expectedLon] = toLonLat([20, 200]);
    expect(trip.state.location.position[0]).toBeCloseTo(expectedLon, 7);
  });
});

describe('start far from the line', () => {
  it('shows the distance and direction to the line, with no alarm', () => {
    const trip = startTrip(L_SHAPE);

    trip.holdPosition([0, -3000], 60);

    expect(getDirections(trip.route, trip.state)).toMatchObject({
      kind: 'approach',
      distanceM: expect.closeTo(3000, 0),
      bearingDeg: 0,
    });
    expect(trip.announcements).toEqual([]);
  });

  it('says when the line is reached', () => {
    const trip = startTrip(L_SHAPE);

    trip.followPath([
      [-200, 0],
      [0, 0],
      [0, 50],
    ]);

    expect(trip.announcements.map(({ text }) => text)).toEqual(['You have reached the route.']);
  });
});

describe('weak GPS', () => {
  it('reports inaccurate fixes once, and does not treat them as straying', () => {
    const trip = startWalk();

    trip.holdPosition([60, 100], 15, { accuracyM: 80 });

    expect(trip.listAlertTypes()).toEqual(['gps_lost']);
    expect(trip.state.status).toBe('active');
  });

  it('does not treat an offset near the error radius as straying', () => {
    const trip = startWalk();

    trip.holdPosition([45, 100], 30, { accuracyM: 35 });

    expect(trip.state.status).toBe('active');
  });

  it('ends with the next accurate fix', () => {
    const trip = startWalk();
    trip.sendEvent({ type: 'fix_timeout' });
    expect(trip.state.signal.isWeak).toBe(true);

    trip.reportPosition([0, 101]);

    expect(trip.state.signal.isWeak).toBe(false);
  });

  it('is not announced again within two minutes', () => {
    const trip = startWalk();

    for (let episode = 0; episode < 5; episode++) {
      trip.holdPosition([0, 100], 10, { accuracyM: 80 });
      trip.holdPosition([0, 100], 10);
    }

    expect(trip.listAlertTypes()).toEqual(['gps_lost']);
  });
});
