import { describe, expect, it } from 'vitest';

import { parseStructure } from './structure';

describe('parseStructure', () => {
  it.each([
    [{ bridge: 'viaduct' }, 'bridge'],
    [{ tunnel: 'yes' }, 'tunnel'],
    [{ tunnel: 'building_passage' }, 'none'],
    [{ bridge: 'no' }, 'none'],
  ])('reads %j as %j', (tags, expected) => {
    expect(parseStructure(tags)).toEqual(expected);
  });
});
