import { describe, expect, it } from 'vitest';

import { parseStreetName } from './streetName';

describe('parseStreetName', () => {
  it.each([
    [{ name: 'Städtle', ref: '28' }, 'Städtle'],
    [{ ref: 'N229;E35' }, 'N229'],
    [{ 'is_sidepath:of:name': 'Mill Lane' }, 'Mill Lane'],
    [{}, ''],
  ])('reads %j as %j', (tags, expected) => {
    expect(parseStreetName(tags)).toEqual(expected);
  });
});
