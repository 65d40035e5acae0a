import { describe, expect, it } from 'vitest';

import { parseMaxSpeedKph } from './maxSpeed';

describe('parseMaxSpeedKph', () => {
  it.each([
    [{ maxspeed: '50' }, 50],
    [{ maxspeed: '30 mph' }, 48],
    [{ maxspeed: 'none' }, undefined],
    [{ maxspeed: '0' }, undefined],
  ])('reads %j as %j', (tags, expected) => {
    expect(parseMaxSpeedKph(tags)).toEqual(expected);
  });
});
