import { describe, expect, it } from 'vitest';

import { classifyArea } from './classifyArea';
import { classifyLabel } from './classifyLabel';
import { classifyWay } from './classifyWay';

describe('classifyWay', () => {
  it.each([
    [{ highway: 'path' }, 'path'],
    [{ highway: 'footway' }, 'footway'],
    [{ highway: 'footway', surface: 'ground' }, 'path'],
    [{ highway: 'path', sac_scale: 'mountain_hiking' }, 'mountain_path'],
    [{ highway: 'footway', sac_scale: 'demanding_alpine_hiking' }, 'alpine_path'],
    [{ highway: 'via_ferrata' }, 'alpine_path'],
    [{ highway: 'path', bicycle: 'designated' }, 'cycleway'],
    [{ highway: 'track', tracktype: 'grade2' }, 'track'],
    [{ highway: 'track', tracktype: 'grade5' }, 'rough_track'],
    [{ highway: 'steps' }, 'steps'],
    [{ highway: 'proposed' }, undefined],
    [{ highway: 'constructor' }, undefined],
  ])('draws %o as %s', (tags, expectedKind) => {
    expect(classifyWay(tags)?.kind).toBe(expectedKind);
  });

  it.each([
    [{ access: 'private' }, 'restricted'],
    [{ access: 'private', foot: 'yes' }, undefined],
    [{ bridge: 'no' }, undefined],
    [{ tunnel: 'yes' }, 'tunnel'],
  ])('gives a track with %o the variant %s', (tags, expectedVariant) => {
    expect(classifyWay({ highway: 'track', ...tags }).variant).toBe(expectedVariant);
  });

  it.each([
    ['path', 'restricted'],
    ['primary', undefined],
  ])('gives a %s with foot=no the variant %s', (highway, expectedVariant) => {
    expect(classifyWay({ highway, foot: 'no' }).variant).toBe(expectedVariant);
  });
});

describe('classifyArea', () => {
  it('shows a large lake at a lower zoom level than a pond', () => {
    const [lake, pond] = [1e7, 1e3].map((areaM2) => classifyArea({ natural: 'water' }, areaM2));

    expect(lake.minZoom).toBeLessThan(pond.minZoom);
  });

  it('omits an underground structure', () => {
    expect(classifyArea({ building: 'yes', location: 'underground' }, 1e4)).toBeNull();
  });
});

describe('classifyLabel', () => {
  it.each([
    ['2599', 'Grauspitz\n2599 m'],
    ['2599.4 m', 'Grauspitz\n2599 m'],
    ['8527 ft', 'Grauspitz\n2599 m'],
    ['2,599', 'Grauspitz'],
  ])('labels a peak with ele=%s as %j', (ele, expectedText) => {
    expect(classifyLabel({ natural: 'peak', name: 'Grauspitz', ele }, null).name).toBe(
      expectedText,
    );
  });

  it('uses the English name when the fonts lack the local script', () => {
    const tags = { place: 'city', name: '東京', 'name:en': 'Tokyo' };

    expect(classifyLabel(tags, null).name).toBe('Tokyo');
  });

  it('omits a bus shelter', () => {
    expect(
      classifyLabel({ amenity: 'shelter', shelter_type: 'public_transport' }, null),
    ).toBeNull();
  });
});
