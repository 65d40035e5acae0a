import { describe, expect, it } from 'vitest';

import { getDefaultAccess } from './defaultAccess';

describe('getDefaultAccess', () => {
  it.each([
    ['cycleway', 'foot', 'NL', 'yes'],
    ['cycleway', 'foot', 'BE', 'yes'],
    ['cycleway', 'foot', 'DE', 'no'],
    ['trunk', 'bicycle', 'GB', 'yes'],
    ['trunk', 'bicycle', 'CH', 'no'],
    ['trunk', 'motorcar', 'CH', 'yes'],
    ['bridleway', 'bicycle', 'GB', 'yes'],
    ['pedestrian', 'bicycle', 'FR', 'yes'],
    ['pedestrian', 'bicycle', '', 'dismount'],
  ])('gives a %s for %s in "%s" the access %s', (roadClass, mode, countryCode, expected) => {
    expect(getDefaultAccess(roadClass, mode, countryCode)).toBe(expected);
  });
});
