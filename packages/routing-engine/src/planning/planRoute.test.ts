import { describe, expect, it } from 'vitest';

import { planDrawnRoute, ROAD } from './testing/planDrawnRoute';

const ONE_WAY = { ...ROAD, oneway: 'yes' };

describe('the ends of a leg', () => {
  const block = {
    diagram: `A-1-2-B
              |     |
              D-----C`,
    ways: { AB: ONE_WAY, BCDA: ROAD },
  };

  it('stays on one edge when the destination lies ahead', () => {
    expect(planDrawnRoute(block, '12', 'motorcycle').distanceM).toBe(100);
  });

  it('goes around the block when the destination lies behind on a one-way street', () => {
    expect(planDrawnRoute(block, '21', 'motorcycle').nodeNames).toBe('BCDA');
  });

  it.each(['AD', 'CB'])('uses any edge of a junction that is a waypoint: %s', (waypointNames) => {
    expect(planDrawnRoute(block, waypointNames, 'motorcycle').nodeNames).toBe(waypointNames);
  });

  it('returns the waypoints as requested, in order', () => {
    const { waypoints, requestedWaypoints } = planDrawnRoute(block, '12');

    expect(waypoints).toEqual(
      requestedWaypoints.map((waypoint, order) => ({ ...waypoint, order })),
    );
  });

  it('crosses the antimeridian the short way', () => {
    const map = { diagram: 'A-B', ways: { AB: ROAD }, cellSizeM: 1065, origin: [179.99, -16.8] };

    expect(planDrawnRoute(map, 'AB').distanceM).toBe(2130);
  });
});

describe('a via waypoint', () => {
  const sideStreet = {
    diagram: `
      A---J---B
          X
          E`,
    ways: { AJ: ROAD, JB: ROAD, JE: ROAD },
  };
  const noStraightOn = {
    tags: { type: 'restriction', restriction: 'no_straight_on' },
    members: [
      ['way', 'AJ', 'from'],
      ['node', 'J', 'via'],
      ['way', 'JB', 'to'],
    ],
  };

  it('is not visited when it lies 15 m up a side street', () => {
    expect(planDrawnRoute({ ...sideStreet, cellSizeM: 15 }, 'AXB').distanceM).toBe(120);
  });

  it('is visited when it lies 400 m up a dead end', () => {
    expect(planDrawnRoute({ ...sideStreet, cellSizeM: 200 }, 'AEB').nodeNames).toBe('AJEJB');
  });

  it('keeps its spur when trimming would create a forbidden turn', () => {
    const map = { ...sideStreet, cellSizeM: 15, relations: [noStraightOn] };

    expect(planDrawnRoute(map, 'AXB', 'motorcycle').distanceM).toBe(150);
  });

  it('may be the turning point of an out-and-back route', () => {
    expect(planDrawnRoute(sideStreet, 'ABA').nodeNames).toBe('AJBJA');
  });

  const bypass = {
    diagram: `A-J-K-B
              |     |
              C-----D`,
    ways: { AJ: ROAD, JB: ROAD, ACDB: ROAD },
  };

  it('does not open a locked gate that it lies on', () => {
    const map = { ...bypass, nodes: { J: { barrier: 'gate', locked: 'yes' } } };

    expect(planDrawnRoute(map, 'AJB').nodeNames).toBe('AJACDB');
  });

  it('does not lift a turn restriction that it lies on', () => {
    expect(
      planDrawnRoute({ ...bypass, relations: [noStraightOn] }, 'AJB', 'motorcycle').nodeNames,
    ).toBe('AJACDB');
  });

  it('does not lift a restriction whose via way it lies on', () => {
    const map = {
      diagram: bypass.diagram.replace('J-K', 'JXK'),
      ways: { AJ: ROAD, JK: ROAD, KB: ROAD, ACDB: ROAD },
      relations: [
        {
          ...noStraightOn,
          members: [
            ['way', 'AJ', 'from'],
            ['way', 'JK', 'via'],
            ['way', 'KB', 'to'],
          ],
        },
      ],
    };

    expect(planDrawnRoute(map, 'AXB', 'motorcycle').nodeNames).toBe('AJACDB');
  });

  it('adds no leg when it snaps to the same position as its neighbor', () => {
    const map = { diagram: 'A--B 1 2', ways: { AB: ROAD } };

    expect(planDrawnRoute(map, 'A12').distanceM).toBe(150);
  });
});

describe('components', () => {
  const isolatedPath = {
    diagram: `
                                X
                               PQ
              .
              .
              A-----------------J-----------------B`,
    ways: { PQ: { highway: 'path' }, AJB: ROAD },
    cellSizeM: 10,
  };

  it.each([
    ['AX', 'AJ'],
    ['XA', 'JA'],
    ['AXB', 'AJB'],
  ])(
    'uses the connected road instead of a nearer isolated path: %s',
    (waypointNames, expectedNodeNames) => {
      expect(planDrawnRoute(isolatedPath, waypointNames).nodeNames).toBe(expectedNodeNames);
    },
  );

  it('plans on a small island beside a larger network', () => {
    expect(planDrawnRoute(isolatedPath, 'PQ').nodeNames).toBe('PQ');
  });

  it('reaches the end of a one-way road that has no way back', () => {
    const map = { diagram: 'A----------B-C', ways: { AB: ROAD, BC: ONE_WAY } };

    expect(planDrawnRoute(map, 'AC', 'motorcycle').nodeNames).toBe('ABC');
  });

  it('changes between two large components that are almost equally near', () => {
    const diagram = `
      A--------B
               C-------D`;

    expect(
      planDrawnRoute({ diagram, ways: { AB: ROAD, CD: ROAD }, cellSizeM: 30 }, 'AC').nodeNames,
    ).toBe('AB');
  });
});

describe('errors', () => {
  const islands = {
    diagram: 'A--B12     C--D            X',
    ways: { AB: ROAD, CD: ROAD },
    cellSizeM: 100,
  };

  it.each([
    ['one waypoint', 'A', 'invalid_request', {}],
    ['51 waypoints', `${'AB'.repeat(25)}A`, 'invalid_request', {}],
    ['a repeated waypoint', 'ABB', 'repeated_waypoint', { waypointIndex: 2, legIndex: 1 }],
    [
      'waypoints that all snap to one position',
      '12',
      'repeated_waypoint',
      { waypointIndex: 1, legIndex: 0 },
    ],
    ['a start far from any way', 'XD', 'no_way_nearby', { waypointIndex: 0, legIndex: 0 }],
    ['a destination far from any way', 'CDX', 'no_way_nearby', { waypointIndex: 2, legIndex: 1 }],
    ['a leg between two islands', 'ABD', 'no_connection', { legIndex: 1 }],
  ])('refuses %s', (_description, waypointNames, code, details) => {
    expect(() => planDrawnRoute(islands, waypointNames)).toThrow(
      expect.objectContaining({ code, details }),
    );
  });

  it('does not end a boat trip at a weir that blocks it', () => {
    const map = {
      diagram: 'A----W---B',
      ways: { AWB: { waterway: 'canal', boat: 'yes' } },
      nodes: { W: { waterway: 'weir' } },
    };

    expect(() => planDrawnRoute(map, 'AB', 'boat')).toThrow(
      expect.objectContaining({ code: 'no_connection' }),
    );
  });
});
