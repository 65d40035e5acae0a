import { routeDetailsSchema } from '@fernmile/contracts';
import { getLineLengthM } from '@fernmile/geometry';
import { describe, expect, it } from 'vitest';

import { buildSingleWayNetwork, buildTestNetwork, describeNodePath, STREET } from '../testing';
import { buildRouteDetails } from './buildRouteDetails';

/** The nodes are 100 m apart. */
function buildLineNetwork(ways, nodes = {}) {
  return buildTestNetwork({ diagram: 'A-B-C-D-E', ways, nodes });
}

function describeMiddleSection(tags, activity) {
  const network = buildLineNetwork({ AB: STREET, BC: tags, CD: tags, DE: STREET });
  return describeNodePath(network, 'ABCDE', activity);
}

function getDurationS(activity, tags, elevations = undefined) {
  return describeNodePath(buildSingleWayNetwork(tags, { elevations }), 'AB', activity).durationS;
}

describe('geometry and distance', () => {
  const network = buildLineNetwork({ ABC: STREET, EDC: STREET });
  const { graph } = network;

  it('cover only the traveled parts of the first and last edge', () => {
    const stretches = [{ ...network.createPath('ABCDE'), startOffsetM: 30, endOffsetM: 150 }];

    const { geometry, distanceM } = buildRouteDetails({ graph, activity: 'walk', stretches });

    expect(geometry).toHaveLength(5);
    expect([distanceM, Math.round(getLineLengthM(geometry))]).toEqual([320, 320]);
  });

  it.each([[['AB', 'BCDE']], [['ABC', 'CDE']]])(
    'are the same for the legs %j as for one',
    (legNames) => {
      const stretches = legNames.map(network.createPath);

      const details = buildRouteDetails({ graph, activity: 'walk', stretches });

      expect(details).toEqual(describeNodePath(network, 'ABCDE', 'walk'));
    },
  );

  it('are valid for a path of no length', () => {
    const stretches = [{ directedEdges: [0], startOffsetM: 10, endOffsetM: 10 }];

    const details = routeDetailsSchema.parse(
      buildRouteDetails({ graph, activity: 'walk', stretches }),
    );

    expect([details.distanceM, details.geometry.length]).toEqual([0, 2]);
  });
});

describe('duration', () => {
  it('is longer uphill than downhill', () => {
    const downhillS = getDurationS('cycle', STREET, { A: 60, B: 0 });
    expect(getDurationS('cycle', STREET, { A: 0, B: 60 })).toBeGreaterThan(3 * downhillS);
  });

  it('is longer on a rough surface', () => {
    const asphaltS = getDurationS('cycle', STREET);
    expect(getDurationS('cycle', { ...STREET, surface: 'sett' })).toBeGreaterThan(asphaltS);
  });

  it('does not depend on how pleasant the road is', () => {
    expect(getDurationS('walk', { highway: 'primary' })).toBe(getDurationS('walk', STREET));
  });

  it('respects a speed limit', () => {
    expect(getDurationS('motorcycle', { highway: 'primary', maxspeed: '30' })).toBeGreaterThan(120);
  });
});

describe('hazards', () => {
  it.each([
    ['steps', 'cycle', { highway: 'steps' }],
    ['dismount', 'cycle', { highway: 'footway' }],
    ['ford', 'walk', { highway: 'track', ford: 'yes' }],
    ['demanding_path', 'walk', { highway: 'path', sac_scale: 'demanding_mountain_hiking' }],
    ['ferry', 'walk', { route: 'ferry' }],
  ])('list consecutive ways as one %s for %s', (type, activity, tags) => {
    const { hazards } = describeMiddleSection(tags, activity);
    expect(hazards).toEqual([{ type, atDistanceM: 100, lengthM: 200 }]);
  });

  it('list a ford node with no length', () => {
    const network = buildLineNetwork({ ABCDE: STREET }, { D: { ford: 'yes' } });

    const { hazards } = describeNodePath(network, 'ABCDE', 'cycle');

    expect(hazards).toEqual([{ type: 'ford', atDistanceM: 300, lengthM: 0 }]);
  });

  it('give the times at which a way is closed', () => {
    const { hazards } = describeMiddleSection(
      { ...STREET, 'access:conditional': 'no @ (Nov-Apr)' },
      'walk',
    );
    expect(hazards).toEqual([
      { type: 'closure', atDistanceM: 100, lengthM: 200, closedTimes: 'Nov-Apr' },
    ]);
  });

  it('give the season of a ferry', () => {
    const ferry = { route: 'ferry', bicycle: 'yes', opening_hours: 'Jul-Aug 10:00-17:00' };
    expect(describeMiddleSection(ferry, 'cycle').hazards).toMatchObject([{ season: 'Jul-Aug' }]);
  });
});

describe('one-way sections', () => {
  const oneWayStreet = { ...STREET, oneway: 'yes', 'oneway:bicycle': 'no' };

  it('are listed for an activity that must obey them', () => {
    const { oneWaySections } = describeMiddleSection(oneWayStreet, 'motorcycle');
    expect(oneWaySections).toEqual([{ atDistanceM: 100, lengthM: 200 }]);
  });

  it('are not listed for an exempt activity', () => {
    expect(describeMiddleSection(oneWayStreet, 'cycle').oneWaySections).toEqual([]);
  });
});

describe('surfaces and tags', () => {
  it('report the distance on each surface, longest first', () => {
    const network = buildLineNetwork({
      AB: { highway: 'path' },
      BCDE: { ...STREET, surface: 'compacted' },
    });

    expect(describeNodePath(network, 'ABCDE', 'walk').surfaces).toEqual([
      { surface: 'gravel', distanceM: 300 },
      { surface: 'unknown', distanceM: 100 },
    ]);
  });

  it.each([
    [{ highway: 'primary' }, []],
    [{ highway: 'primary', surface: 'sett' }, ['cobblestones']],
    [{ highway: 'cycleway' }, ['reduced_traffic']],
    [{ highway: 'track', surface: 'dirt' }, ['reduced_traffic', 'unpaved']],
  ])('suggest for a route half on %j the tags %j', (tags, expected) => {
    expect(describeMiddleSection(tags, 'cycle').suggestedTags).toEqual(expected);
  });
});

describe('an off-network stretch', () => {
  const network = buildLineNetwork({ AB: STREET, DE: STREET });
  const points = [...'BCD'].map((name, index) => [
    ...network.getPosition(name),
    12.34 + 10 * index,
  ]);

  it('keeps its points and elevations, and needs no graph', () => {
    const details = buildRouteDetails({ activity: 'walk', stretches: [{ points }] });
    expect(details).toMatchObject({ geometry: points, distanceM: 200, ascentM: 20 });
  });

  it('counts as an unknown surface between two edge paths', () => {
    const stretches = [network.createPath('AB'), { points }, network.createPath('DE')];

    const { surfaces } = buildRouteDetails({ graph: network.graph, activity: 'walk', stretches });

    expect(surfaces).toContainEqual({ surface: 'unknown', distanceM: 200 });
  });

  it('is not modified when a missing elevation is filled in', () => {
    const partialPoints = points.with(1, [...network.getPosition('C'), null]);

    const { geometry } = buildRouteDetails({
      activity: 'walk',
      stretches: [{ points: partialPoints }],
    });

    expect([geometry[1][2], partialPoints[1][2]]).toEqual([22.3, null]);
  });
});
