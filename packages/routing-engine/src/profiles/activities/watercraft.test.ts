import { describe, expect, it } from 'vitest';

import {
  buildShortcutNetwork,
  buildSingleWayNetwork,
  buildTestNetwork,
  describeNodePath,
  DETOUR,
  findNodePath,
  isWayPassable,
  STREET,
} from '../../testing';

const RIVER = { waterway: 'river' };
const WEIR = { waterway: 'weir' };
const PORTAGE = { highway: 'path', canoe: 'portage' };

function buildRiverNetwork(ways, nodes = {}) {
  const diagram = `
            N
      A--P--X--Q--B
            S
        C-------D`;
  return buildTestNetwork({ diagram, cellSizeM: 15, ways, nodes });
}

function listHazardTypes(network, nodeNames, activity) {
  return describeNodePath(network, nodeNames, activity).hazards.map(({ type }) => type);
}

describe.each(['boat', 'canoe', 'kayak'])('%s', (activity) => {
  it('follows a canal', () => {
    expect(isWayPassable(activity, { waterway: 'canal' })).toBe(true);
  });

  it.each([
    STREET,
    { route: 'ferry' },
    { waterway: 'ditch' },
    { ...RIVER, boat: 'no' },
    { ...RIVER, tunnel: 'culvert' },
    { ...RIVER, rapids: '4' },
  ])('never uses %j', (tags) => {
    expect(isWayPassable(activity, tags)).toBe(false);
  });

  it.each(['AB', 'BA'])(
    'stays off an ungraded river that falls 60 m per km, going %s',
    ([from, to]) => {
      const network = buildSingleWayNetwork(RIVER, { elevations: { A: 960, B: 900 } });
      expect(findNodePath(network, { activity, from, to })).toBeNull();
    },
  );

  it.each(['weir', 'dam', 'waterfall'])('stops at a %s node', (waterway) => {
    const network = buildRiverNetwork({ AXB: RIVER }, { X: { waterway } });
    expect(findNodePath(network, { activity })).toBeNull();
  });

  it('stops at a weir way that shares a node with the river', () => {
    expect(findNodePath(buildRiverNetwork({ AXB: RIVER, NXS: WEIR }), { activity })).toBeNull();
  });

  it('stops at a weir way that only crosses the river', () => {
    expect(findNodePath(buildRiverNetwork({ AB: RIVER, NS: WEIR }), { activity })).toBeNull();
  });

  it('passes a weir through the lock beside it, listed once', () => {
    const gate = { waterway: 'lock_gate' };
    const nodes = { X: WEIR, C: gate, D: gate };
    const network = buildShortcutNetwork({ shortcut: RIVER, detour: RIVER, nodes });

    expect(findNodePath(network, { activity })).toBe(DETOUR);
    expect(listHazardTypes(network, DETOUR, activity)).toEqual(['lock']);
  });
});

describe('a portage around a weir', () => {
  const network = buildRiverNetwork({ APXQB: RIVER, PCDQ: PORTAGE }, { X: WEIR });

  it.each(['canoe', 'kayak'])('is used and listed for a %s', (activity) => {
    expect(findNodePath(network, { activity })).toBe('APCDQB');
    expect(listHazardTypes(network, 'APCDQB', activity)).toEqual(['portage']);
  });

  it('crosses a dam with which it shares a node', () => {
    const damNetwork = buildRiverNetwork({ APXQB: RIVER, PSQ: PORTAGE, NXS: { waterway: 'dam' } });
    expect(findNodePath(damNetwork, { activity: 'canoe' })).toBe('APSQB');
  });

  it('is closed to a boat', () => {
    expect(findNodePath(network, { activity: 'boat' })).toBeNull();
  });

  it('is joined to the river when it ends on the bank', () => {
    const bankNetwork = buildRiverNetwork({ AXB: RIVER, CD: PORTAGE }, { X: WEIR });
    expect(findNodePath(bankNetwork, { activity: 'canoe' })).toBe('ACDB');
  });
});

describe('paddled craft', () => {
  it('use a stream that is part of a canoe route', () => {
    const relations = [{ tags: { type: 'route', route: 'canoe' }, members: [['way', 'AB']] }];
    expect(isWayPassable('canoe', { waterway: 'stream' }, { relations })).toBe(true);
  });

  it('run grade 3 rapids in a kayak only', () => {
    const passing = ['canoe', 'kayak'].filter((craft) =>
      isWayPassable(craft, { ...RIVER, rapids: '3' }),
    );
    expect(passing).toEqual(['kayak']);
  });
});
