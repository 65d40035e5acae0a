import { describe, expect, it } from 'vitest';

import { reduceFixBatch } from './reduceFixBatch';
import { L_SHAPE, OUT_AND_BACK, startTrip, toLonLat } from './testing/planarRoutes';
import { simulateTrace } from './testing/simulateTrace';

describe('pause', () => {
  function startPausedTrip(points = L_SHAPE) {
    const trip = startTrip(points);
    trip.followPath(
      [
        [0, 0],
        [0, 900],
      ],
      { speedKmh: 20 },
    );
    trip.sendEvent({ type: 'pause' });
    return trip;
  }

  it('announces nothing and keeps the progress', () => {
    const trip = startPausedTrip();

    trip.followPath([
      [0, 900],
      [0, 1200],
    ]);

    expect(trip.announcements).toEqual([]);
    expect(trip.progressM).toBeCloseTo(900, 0);
  });

  it('resumes from where the user is by then', () => {
    const trip = startPausedTrip();
    trip.followPath([
      [0, 900],
      [0, 1000],
      [300, 1000],
    ]);

    trip.sendEvent({ type: 'resume' });
    trip.reportPosition([301, 1000]);

    expect(trip.progressM).toBeCloseTo(1301, 0);
  });

  it('raises no alarm when resumed away from the line', () => {
    const trip = startPausedTrip();
    trip.followPath([
      [0, 900],
      [-200, 900],
    ]);

    trip.sendEvent({ type: 'resume' });
    trip.holdPosition([-200, 900], 30);

    expect(trip.announcements).toEqual([]);
  });
});

describe('resuming a saved trip', () => {
  function restartTrip(points, traveledPath) {
    const trip = startTrip(points);
    trip.followPath(traveledPath, { speedKmh: 20 });
    return startTrip(points, JSON.parse(JSON.stringify(trip.state.trip)));
  }

  it('continues on the same lap', () => {
    const lap = [
      [0, 300],
      [300, 300],
      [300, 0],
      [0, 0],
    ];
    const trip = restartTrip([[0, 0], ...lap, ...lap, ...lap], [[0, 0], ...lap, [0, 100]]);

    trip.followPath([
      [0, 90],
      [0, 200],
    ]);

    expect(trip.progressM).toBeCloseTo(1400, 0);
  });

  it('arrives without traveling the route again', () => {
    const trip = restartTrip(OUT_AND_BACK, [
      [0, 0],
      [0, 1000],
      [0, 60],
    ]);

    trip.followPath([
      [0, 60],
      [0, 0],
    ]);

    expect(trip.state.status).toBe('finished');
    expect(trip.state.trip.coveredM).toBeCloseTo(2000, 0);
  });
});

describe('re-centering', () => {
  function isFollowingAt(trip, timestampMs) {
    trip.sendEvent({ type: 'clock_tick', timestampMs });
    return trip.state.recenterAtMs === null;
  }

  it('follows again 15 s after the last gesture', () => {
    const trip = startTrip(L_SHAPE);

    trip.sendEvent({ type: 'map_gesture', timestampMs: 0 });
    trip.sendEvent({ type: 'map_gesture', timestampMs: 10_000 });

    expect(isFollowingAt(trip, 24_999)).toBe(false);
    expect(isFollowingAt(trip, 25_000)).toBe(true);
  });

  it('follows at once on request', () => {
    const trip = startTrip(L_SHAPE);
    trip.sendEvent({ type: 'map_gesture', timestampMs: 0 });

    trip.sendEvent({ type: 'recenter' });

    expect(isFollowingAt(trip, 1)).toBe(true);
  });
});

describe('batch of fixes', () => {
  function reducePath(points) {
    const { route, state } = startTrip(L_SHAPE);
    const path = points.map((point) => toLonLat(point));
    return reduceFixBatch(route, state, simulateTrace(path, { speedKmh: 4 })).effects;
  }

  it('announces a turn with its distance from the newest fix', () => {
    expect(
      reducePath([
        [0, 900],
        [0, 970],
      ]),
    ).toMatchObject([{ stage: 'advance', distanceM: expect.closeTo(30, 0) }]);
  });

  it('announces only the later stage of a turn', () => {
    expect(
      reducePath([
        [0, 900],
        [0, 990],
      ]),
    ).toMatchObject([{ stage: 'imminent' }]);
  });

  it('drops a turn that has been passed', () => {
    expect(
      reducePath([
        [0, 900],
        [0, 1000],
        [20, 1000],
      ]),
    ).toEqual([]);
  });

  it('drops the warning of a deviation that has ended', () => {
    const effects = reducePath([
      [0, 0],
      [0, 100],
      [80, 100],
      [0, 150],
    ]);

    expect(effects.map(({ announcementType }) => announcementType)).not.toContain('off_route');
  });
});
