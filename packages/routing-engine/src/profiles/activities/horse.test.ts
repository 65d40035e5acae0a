import { describe, expect, it } from 'vitest';

import { choosePath, DETOUR, isWayPassable } from '../../testing';

describe('horse', () => {
  it.each(['stile', 'cattle_grid', 'kissing_gate'])('avoids a %s', (barrier) => {
    expect(choosePath('horse', { node: { barrier } })).toBe(DETOUR);
  });

  it.each([{ highway: 'bridleway' }, { highway: 'track' }, { highway: 'cycleway', horse: 'yes' }])(
    'uses %j',
    (tags) => {
      expect(isWayPassable('horse', tags)).toBe(true);
    },
  );

  it.each([
    { highway: 'footway' },
    { highway: 'cycleway' },
    { highway: 'path', foot: 'designated', bicycle: 'designated' },
    { highway: 'steps', horse: 'yes' },
    { highway: 'track', horse: 'no' },
  ])('never uses %j', (tags) => {
    expect(isWayPassable('horse', tags)).toBe(false);
  });
});
