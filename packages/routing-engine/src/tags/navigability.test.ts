import { describe, expect, it } from 'vitest';

import { isUnnavigable } from './navigability';

describe('isUnnavigable', () => {
  it.each([
    [{ tunnel: 'culvert' }, true],
    [{ usage: 'headrace' }, true],
    [{ intermittent: 'yes' }, true],
    [{ tunnel: 'yes' }, true],
    [{ tunnel: 'yes', boat: 'yes' }, false],
  ])('reads %j as %j', (tags, expected) => {
    expect(isUnnavigable(tags)).toEqual(expected);
  });
});
