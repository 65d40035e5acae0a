import { getDestination, getDistanceM, getLineLengthM } from '@fernmile/geometry';
import { describe, expect, it } from 'vitest';

import { buildRoutingNetwork } from '../search';
import { buildSingleWayNetwork, buildTestNetwork } from '../testing';
import { matchLine } from './matchLine';
import { createNoisyLine, resampleLine } from './testing/noisyLine';

const TOWN = {
  diagram: `
    A-------B-------C       X
    |       |       |
    |   Y   |       |
    |       |       |
    D-------E-------F
    .
    P---------------Q`,
  ways: {
    ABC: { highway: 'residential', name: 'North Street', oneway: 'yes' },
    DEF: { highway: 'residential', name: 'South Street' },
    AD: { highway: 'residential', name: 'West Street' },
    BE: { highway: 'residential', name: 'Middle Street' },
    CF: { highway: 'residential', name: 'East Street' },
    PQ: { waterway: 'canal', name: 'Canal' },
  },
};
const { graph, getPosition } = buildTestNetwork(TOWN);
const town = buildRoutingNetwork(graph);

function getPoints(nodeNames) {
  return [...nodeNames].map((name) => [...getPosition(name), null]);
}

function drawLine(nodeNames, spacingM = 10) {
  return resampleLine(getPoints(nodeNames), spacingM).map((position) => [...position, null]);
}

function recordLine(nodeNames) {
  return createNoisyLine(getPoints(nodeNames), { spacingM: 5, noiseM: 8, seed: 1 });
}

function matchWalk(geometry, overrides = {}) {
  return matchLine(town, { activity: 'walk', geometry, ...overrides });
}

function listStreetNames({ instructions }) {
  return instructions.map(({ streetName }) => streetName).filter(Boolean);
}

function expectLength({ distanceM }, nodeNames, toleranceM) {
  expect(Math.abs(distanceM - getLineLengthM(getPoints(nodeNames)))).toBeLessThan(toleranceM);
}

describe('a line along the ways', () => {
  it('gains the street names of a noisy recording', () => {
    expect(listStreetNames(matchWalk(recordLine('ABEF')))).toEqual([
      'North Street',
      'Middle Street',
      'South Street',
    ]);
  });

  it('loses the length that noise adds', () => {
    expectLength(matchWalk(recordLine('ABEF')), 'ABEF', 20);
  });

  it('gains no turn from drifting during a pause at a junction', () => {
    const drift = Array.from({ length: 300 }, (_, index) => [
      ...getDestination(getPosition('B'), 7 * index, 20 * Math.sin(index / 10)),
      null,
    ]);

    expect(
      matchWalk([...recordLine('AB'), ...drift, ...recordLine('BC')]).instructions,
    ).toHaveLength(2);
  });

  it('gains no U-turn from crossing a side street 12 m beside its own street', () => {
    const junction = getPosition('B');
    const crossing = [-2, 0, 2].map((eastM) => [
      ...getDestination(getDestination(junction, 180, 12), 90, eastM),
      null,
    ]);
    const line = [...drawLine('AB').slice(0, -3), ...crossing, ...drawLine('BC').slice(3)];

    expect(matchWalk(line).instructions).toHaveLength(2);
  });

  it('keeps both directions of an out-and-back recording', () => {
    expectLength(matchWalk(recordLine('ABEBA')), 'ABEBA', 60);
  });

  it('keeps every lap of a repeated loop', () => {
    expectLength(matchWalk(recordLine('ABEDABEDA')), 'ABEDABEDA', 30);
  });

  it('follows the ways between sparse route points', () => {
    expectLength(matchWalk(getPoints('AEC')), 'ADEFC', 2);
  });

  it('matches against the direction of a one-way street', () => {
    expect(listStreetNames(matchWalk(recordLine('CBA'), { activity: 'cycle' }))).toEqual([
      'North Street',
    ]);
  });

  it.each([
    ['canoe', ['Canal']],
    ['walk', []],
  ])('matches a canal for %s as %j', (activity, expectedNames) => {
    expect(listStreetNames(matchWalk(drawLine('PQ'), { activity }))).toEqual(expectedNames);
  });

  it('gains the hazard of a path that is too demanding for the planner', () => {
    const path = buildSingleWayNetwork({ highway: 'path', sac_scale: 'alpine_hiking' });
    const geometry = [...'AB'].map((name) => [...path.getPosition(name), null]);

    expect(
      matchLine(buildRoutingNetwork(path.graph), { activity: 'walk', geometry }).hazards,
    ).toMatchObject([{ type: 'demanding_path' }]);
  });

  it('keeps a bend between two very long segments of one way', () => {
    const road = buildTestNetwork({
      diagram: `
        ABC
          D
          E`,
      ways: { ABCDE: { highway: 'tertiary' } },
      cellSizeM: 1500,
    });
    const geometry = [...'ABCDE'].map((name) => [...road.getPosition(name), null]);

    expect(
      matchLine(buildRoutingNetwork(road.graph), { activity: 'walk', geometry }).geometry,
    ).toEqual(geometry);
  });

  it('may have 100,000 points', () => {
    const nodeNames = `${'ABED'.repeat(83)}A`;

    expectLength(matchWalk(drawLine(nodeNames, 1)), nodeNames, 5);
  });
});

describe('a stretch without a match', () => {
  it('keeps the whole line when there is no network', () => {
    const geometry = getPoints('AYX');

    expect(matchLine(null, { activity: 'walk', geometry }).geometry).toEqual(geometry);
  });

  it('keeps its own points beyond the end of the network', () => {
    const line = drawLine('ABCX');

    expect(matchWalk(line).geometry.slice(-30)).toEqual(line.slice(-30));
  });

  it('crosses a field instead of following the streets around it', () => {
    expectLength(matchWalk(drawLine('DAYEF')), 'DAYEF', 25);
  });

  it('is followed by a matched stretch where the line returns', () => {
    const { surfaces } = matchWalk(drawLine('DAYEF'));

    expect(surfaces.find(({ surface }) => surface === 'paved').distanceM).toBeGreaterThan(590);
  });

  it('keeps its length when it is matched again', () => {
    const { geometry, distanceM } = matchWalk(recordLine('DAYEFCX'));

    expect(Math.abs(matchWalk(geometry).distanceM / distanceM - 1)).toBeLessThan(0.005);
  });
});

describe('a gap', () => {
  const firstPart = drawLine('DA');
  const line = [...firstPart, ...drawLine('EF')];
  const gapIndexes = [firstPart.length - 1];

  it('is reported at its position along the matched line', () => {
    const lengthM = Math.round(getDistanceM(getPosition('A'), getPosition('E')));

    expect(matchWalk(line, { gapIndexes }).gaps).toEqual([{ atDistanceM: 200, lengthM }]);
  });

  it('stays straight between sparse route points', () => {
    expectLength(matchWalk(getPoints('AE'), { gapIndexes: [0] }), 'AE', 1);
  });

  it('stays straight when the result is matched again without gapIndexes', () => {
    expectLength(matchWalk(matchWalk(line, { gapIndexes }).geometry), 'DAEF', 1);
  });
});

describe('elevation', () => {
  it('comes from the line where the region has none', () => {
    const line = drawLine('ABC').map(([lon, lat], index) => [lon, lat, 100 + index]);

    expect(matchWalk(line).ascentM).toBeGreaterThan(70);
  });

  it('does not jump where a line with an altimeter offset leaves the network', () => {
    const elevations = { A: 100, B: 100, C: 100, D: 100, E: 100, F: 100 };
    const network = buildRoutingNetwork(buildTestNetwork({ ...TOWN, elevations }).graph);
    const geometry = drawLine('ABCX').map(([lon, lat]) => [lon, lat, 150]);

    expect(matchLine(network, { activity: 'walk', geometry }).ascentM).toBe(0);
  });
});

describe('an invalid line', () => {
  it('is refused when all its points are the same', () => {
    expect(() => matchWalk(getPoints('AAA'))).toThrow(/at least 2 different points/);
  });

  it('is refused when stray points make it longer than the limit', () => {
    expect(() =>
      matchWalk([
        [0, 0, null],
        [170, 0, null],
        [0, 0, null],
      ]),
    ).toThrow(/37806 km long/);
  });
});
