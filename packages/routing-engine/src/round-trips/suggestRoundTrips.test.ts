import { getDistanceM, toLatLon } from '@fernmile/geometry';
import { describe, expect, it } from 'vitest';

import { planRoute } from '../planning';
import { buildRoutingNetwork, createRouter } from '../search';
import { buildSingleWayNetwork, buildTestNetwork, STREET } from '../testing';
import { suggestRoundTrips } from './suggestRoundTrips';

const GRID_ROWS = ['ABCDEFG', 'HIJKLMN', 'OPQRSTU', 'VWXYZab', 'cdefghi', 'jklmnop', 'qrstuvw'];

/** Blocks of 250 m, with Y in the center. */
function buildGridNetwork() {
  const columns = GRID_ROWS.map((_, index) => GRID_ROWS.map((row) => row[index]).join(''));
  const ways = Object.fromEntries([...GRID_ROWS, ...columns].map((name) => [name, STREET]));
  return buildTestNetwork({ diagram: GRID_ROWS.join('\n'), cellSizeM: 250, ways });
}

function createWalkingRouter({ graph }) {
  return createRouter(buildRoutingNetwork(graph), 'walk', 'scenic');
}

function listPointKeys({ geometry }) {
  return geometry.map(String);
}

describe('suggestRoundTrips', () => {
  const network = buildGridNetwork();
  const router = createWalkingRouter(network);
  const request = { start: toLatLon(network.getPosition('Y')), distanceM: 3000, seed: 1 };
  const loops = suggestRoundTrips(router, request);

  it('suggests three loops that return to the start', () => {
    const gapsM = loops.map(({ geometry }) =>
      getDistanceM(geometry.at(-1), network.getPosition('Y')),
    );
    expect(gapsM).toEqual([0, 0, 0]);
  });

  it('meets the requested length within 5%', () => {
    expect(Math.abs(loops[0].distanceM - request.distanceM)).toBeLessThanOrEqual(150);
  });

  it('leaves no out-and-back spur', () => {
    expect(loops[0].instructions.map(({ type }) => type)).not.toContain('u_turn');
  });

  it('makes the other loops clearly different from the first', () => {
    const [firstKeys, ...otherKeys] = loops.map(listPointKeys);
    const overlapShares = otherKeys.map(
      (keys) => keys.filter((key) => firstKeys.includes(key)).length / keys.length,
    );
    expect(Math.max(...overlapShares)).toBeLessThan(0.6);
  });

  it('gives waypoints from which the planner reproduces each loop', () => {
    expect(loops.map(({ waypoints }) => planRoute(router, waypoints))).toEqual(loops);
  });

  it('repeats its answer for the same seed', () => {
    expect(suggestRoundTrips(router, request)).toEqual(loops);
  });

  it('varies its answer with the seed', () => {
    expect(suggestRoundTrips(router, { ...request, seed: 2 })).not.toEqual(loops);
  });

  it('refuses a start that is far from any way', () => {
    expect(() => suggestRoundTrips(router, { ...request, start: { lat: 51, lon: 10 } })).toThrow(
      expect.objectContaining({ code: 'no_way_nearby' }),
    );
  });

  it('refuses a length that the network cannot hold', () => {
    expect(() => suggestRoundTrips(router, { ...request, distanceM: 100_000 })).toThrow(
      expect.objectContaining({ code: 'no_round_trip' }),
    );
  });

  it('refuses a network without a cycle', () => {
    const deadEnd = buildSingleWayNetwork(STREET);
    const start = toLatLon(deadEnd.getPosition('A'));

    expect(() =>
      suggestRoundTrips(createWalkingRouter(deadEnd), { start, distanceM: 2000 }),
    ).toThrow(expect.objectContaining({ code: 'no_round_trip' }));
  });
});
