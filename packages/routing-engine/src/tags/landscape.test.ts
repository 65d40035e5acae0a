import { describe, expect, it } from 'vitest';

import { parseAreaLandscape } from './landscape';

describe('parseAreaLandscape', () => {
  it.each([
    [{ landuse: 'forest' }, 'woodland'],
    [{ natural: 'water' }, 'water'],
    [{ natural: 'water', water: 'wastewater' }, 'industry'],
    [{ leisure: 'park' }, 'park'],
    [{ landuse: 'residential' }, undefined],
  ])('reads %j as %j', (tags, expected) => {
    expect(parseAreaLandscape(tags)).toEqual(expected);
  });
});
