import { describe, expect, it } from 'vitest';

import { isPortage } from './portage';

describe('isPortage', () => {
  it.each([
    [{ canoe: 'portage' }, true],
    [{ portage: 'designated' }, true],
    [{ portage: 'no' }, false],
  ])('reads %j as %j', (tags, expected) => {
    expect(isPortage(tags)).toEqual(expected);
  });
});
