import { describe, expect, it } from 'vitest';

import { parseInclinePercent } from './incline';

describe('parseInclinePercent', () => {
  it.each([
    [{ incline: '-12%' }, -12],
    [{ incline: '10°' }, 18],
    [{ incline: 'up' }, 0],
  ])('reads %j as %j', (tags, expected) => {
    expect(parseInclinePercent(tags)).toEqual(expected);
  });
});
