import { describe, expect, it } from 'vitest';

import { parseSidePathModes } from './sidePath';

describe('parseSidePathModes', () => {
  it.each([
    [{ sidewalk: 'left', 'cycleway:right': 'lane' }, ['foot', 'bicycle']],
    [{ sidewalk: 'separate', cycleway: 'shared_lane' }, []],
  ])('reads %j as %j', (tags, expected) => {
    expect(parseSidePathModes(tags)).toEqual(expected);
  });
});
