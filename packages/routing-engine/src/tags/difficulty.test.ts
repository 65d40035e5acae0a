import { describe, expect, it } from 'vitest';

import { parseDifficulty } from './difficulty';

describe('parseDifficulty', () => {
  it.each([
    [{}, { sacScale: 0, mtbScale: 0, roughness: 0, whitewaterGrade: 0 }],
    [{ sac_scale: 'demanding_mountain_hiking' }, { sacScale: 3 }],
    [{ sac_scale: 'hiking;alpine_hiking' }, { sacScale: 4 }],
    [{ sac_scale: 'T5' }, { sacScale: 5 }],
    [{ trail_visibility: 'no' }, { sacScale: 3 }],
    [{ tracktype: 'grade3' }, { roughness: 2 }],
    [{ 'mtb:scale': '2+' }, { mtbScale: 2 }],
    [{ smoothness: 'horrible' }, { roughness: 4 }],
    [{ 'whitewater:section_grade': '2-3' }, { whitewaterGrade: 3 }],
  ])('reads %j as %j', (tags, expected) => {
    expect(parseDifficulty(tags)).toMatchObject(expected);
  });
});
