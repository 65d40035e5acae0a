import { describe, expect, it } from 'vitest';

import { isRoundabout } from './roundabout';

describe('isRoundabout', () => {
  it.each([
    [{ junction: 'roundabout' }, true],
    [{ junction: 'circular' }, true],
    [{ junction: 'jughandle' }, false],
  ])('reads %j as %j', (tags, expected) => {
    expect(isRoundabout(tags)).toEqual(expected);
  });
});
