import { describe, expect, it } from 'vitest';

import { parseSignpostTypes } from './signposts';

describe('parseSignpostTypes', () => {
  it.each([
    [{ type: 'route', route: 'hiking' }, ['walking']],
    [{ type: 'route', route: 'bicycle;mtb' }, ['cycling', 'mtb']],
    [{ type: 'route', route: 'bus' }, []],
    [{ type: 'network', route: 'bicycle' }, []],
  ])('reads %j as %j', (tags, expected) => {
    expect(parseSignpostTypes(tags)).toEqual(expected);
  });
});
