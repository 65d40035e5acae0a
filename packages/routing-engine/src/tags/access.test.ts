import { describe, expect, it } from 'vitest';

import { parseAccess } from './access';

describe('parseAccess', () => {
  it('lets the most specific key decide', () => {
    const access = parseAccess({ access: 'no', vehicle: 'no', bicycle: 'yes' }, 'service', 'DE');
    expect(access).toEqual({ bicycle: 'yes' });
  });

  it('does not apply a motor vehicle restriction to bicycles', () => {
    const access = parseAccess({ motor_vehicle: 'destination' }, 'residential', 'DE');
    expect(access).toMatchObject({ bicycle: 'yes', motorcar: 'destination' });
  });

  it('applies a vehicle restriction to bicycles but not to walkers or horses', () => {
    const access = parseAccess({ vehicle: 'forestry' }, 'track', 'DE');
    expect(Object.keys(access)).toEqual(['foot', 'horse', 'inline_skates']);
  });

  it('does not open a footway to vehicles through a general permission', () => {
    const access = parseAccess({ access: 'yes' }, 'footway', 'DE');
    expect(access).toEqual({ foot: 'yes', bicycle: 'dismount', inline_skates: 'yes' });
  });

  it('takes the most permissive value of a list', () => {
    const access = parseAccess({ motor_vehicle: 'agricultural; destination' }, 'service', 'DE');
    expect(access.motorcycle).toBe('destination');
  });

  it('skips a value that it does not recognize', () => {
    expect(parseAccess({ foot: 'unknown', access: 'private' }, 'path', 'DE')).toEqual({});
  });

  it('reserves a motorroad for motor vehicles', () => {
    const access = parseAccess({ motorroad: 'yes' }, 'primary', 'DE');
    expect(Object.keys(access)).toEqual(['motorcycle', 'motorcar']);
  });

  it('forbids pushing a bicycle where walking is forbidden', () => {
    expect(parseAccess({ foot: 'private' }, 'footway', 'DE')).toEqual({});
  });

  it('treats a path that is signed for walkers as a footway', () => {
    const access = parseAccess({ foot: 'designated' }, 'path', 'DE');
    expect(access).toEqual({ foot: 'yes', bicycle: 'dismount', inline_skates: 'yes' });
  });

  it.each([
    [{ bicycle: 'no' }, 'discouraged'],
    [{ bicycle: 'use_sidepath' }, 'discouraged'],
    [{ bicycle: 'no', sidewalk: 'both' }, 'yes'],
    [{ bicycle: 'no', foot: 'yes' }, 'yes'],
  ])('gives walkers on a main road with %j the access %s', (tags, expected) => {
    expect(parseAccess(tags, 'primary', 'NL').foot).toBe(expected);
  });

  it('keeps motor vehicles off a fire lane', () => {
    expect(parseAccess({ service: 'emergency_access' }, 'service', 'DE').motorcar).toBeUndefined();
  });

  it('closes a road over ice', () => {
    expect(parseAccess({ ice_road: 'yes' }, 'unclassified', 'SE')).toEqual({});
  });

  it('closes a way under construction whatever its access tags say', () => {
    expect(parseAccess({ highway: 'construction', bicycle: 'yes' }, 'other', 'DE')).toEqual({});
  });

  it('keeps a waterway open to canoes when only motorboats are banned', () => {
    expect(parseAccess({ motorboat: 'no' }, 'waterway', 'NL')).toEqual({ canoe: 'yes' });
  });
});
