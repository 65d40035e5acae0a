import { describe, expect, it } from 'vitest';

import { parseSurface } from './surface';

describe('parseSurface', () => {
  it.each([
    [{ surface: 'sett' }, 'residential', 'cobblestones'],
    [{ surface: 'cobblestone:flattened' }, 'residential', 'cobblestones'],
    [{ surface: 'concrete:plates' }, 'track', 'pavers'],
    [{ surface: 'asphalt; grass' }, 'track', 'ground'],
    [{ surface: 'Gravel' }, 'residential', 'gravel'],
    [{ surface: 'sand', tracktype: 'grade1' }, 'track', 'sand'],
    [{ tracktype: 'grade2' }, 'track', 'compacted'],
    [{}, 'tertiary', 'asphalt'],
    [{}, 'ferry', 'water'],
  ])('reads %j on a %s as %s', (tags, roadClass, surface) => {
    expect(parseSurface(tags, roadClass)).toEqual({ surface, isSurfaceGuessed: false });
  });

  it('does not take an unrecognized value for paving', () => {
    expect(parseSurface({ surface: 'laterite' }, 'tertiary')).toEqual({
      surface: 'gravel',
      isSurfaceGuessed: true,
    });
  });

  it('marks the surface of an untagged path as a guess', () => {
    expect(parseSurface({}, 'path')).toEqual({ surface: 'ground', isSurfaceGuessed: true });
  });
});
