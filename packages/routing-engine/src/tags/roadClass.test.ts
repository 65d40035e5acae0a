import { describe, expect, it } from 'vitest';

import { parseRoadClass } from './roadClass';

describe('parseRoadClass', () => {
  it.each([
    [{ highway: 'primary_link' }, 'primary'],
    [{ highway: 'service', service: 'parking_aisle' }, 'driveway'],
    [{ highway: 'service', service: 'alley' }, 'service'],
    [{ highway: 'path', via_ferrata_scale: '2' }, 'via_ferrata'],
    [{ highway: 'construction' }, 'other'],
    [{ highway: 'constructor' }, 'other'],
    [{ man_made: 'pier' }, 'footway'],
    [{ route: 'ferry' }, 'ferry'],
    [{ waterway: 'canal' }, 'waterway'],
    [{ waterway: 'ditch' }, 'stream'],
    [{ waterway: 'weir' }, null],
    [{ building: 'yes' }, null],
  ])('classifies %j as %s', (tags, expected) => {
    expect(parseRoadClass(tags)).toBe(expected);
  });
});
