import { MAX_TITLE_LENGTH } from '@fernmile/contracts';
import { expect, it } from 'vitest';

import { ROUTE_KINDS_BY_TAG } from './routeKinds';
import { formatRouteDescription, formatRouteTitle, getRelationName } from './routeText';

const CYCLING = ROUTE_KINDS_BY_TAG.get('bicycle');

it.each([
  [{ name: ' Rhine  Route ', ref: '2' }, 'Rhine Route'],
  [{ from: 'Vaduz', to: 'Balzers' }, 'Vaduz – Balzers'],
  [{ from: 'Vaduz', to: 'Vaduz' }, 'Vaduz loop'],
  [{ ref: 'KU 13' }, 'Cycle route KU 13'],
  [{ name: '7' }, 'Cycle route 7'],
  [{ name: 'Vaduz - fixme' }, null],
])('names a route with the tags %j %j', (tags, expectedName) => {
  expect(getRelationName(tags, CYCLING)).toBe(expectedName);
});

it('keeps the section label when it shortens a title', () => {
  const title = formatRouteTitle('x'.repeat(300), { section: { number: 1, count: 1 } });

  expect(title).toHaveLength(MAX_TITLE_LENGTH);
  expect(title).toMatch(/x… \(section\)$/);
});

it('describes a route from its tags', () => {
  const tags = {
    description: 'Along the dike.',
    network: 'rcn',
    ref: '35',
    from: 'Ruggell',
    to: 'Balzers',
    via: 'Schaan;Vaduz',
    symbol: 'red arrow',
  };

  expect(formatRouteDescription(tags, CYCLING, {})).toBe(
    'Along the dike.\n\nSignposted regional cycle route 35 from Ruggell to Balzers, via Schaan, Vaduz. Waymark: red arrow.',
  );
});

it('uses the English name of a route that has no default name', () => {
  expect(getRelationName({ 'name:en': 'Lakes Route' }, CYCLING)).toBe('Lakes Route');
});

it.each([
  ['sights', {}, { sightNames: ['Burg', 'Spitz', 'Dom'] }, ' It passes Burg, Spitz and Dom.'],
  ['other names', {}, { otherNames: ['EuroVelo 2'] }, ' It is also part of EuroVelo 2.'],
  [
    'coded waymark',
    { 'osmc:symbol': 'red:white:red_bar:7:black' },
    {},
    ' Waymark: red bar on white.',
  ],
])("adds a route's %s to its description", (_subject, tags, facts, expectedSentence) => {
  expect(formatRouteDescription(tags, CYCLING, facts)).toBe(
    `Signposted cycle route.${expectedSentence}`,
  );
});

it('omits a description that repeats the name', () => {
  const tags = { name: 'Stage 2: Chur - Buchs', description: 'Chur - Buchs' };

  expect(formatRouteDescription(tags, CYCLING, {})).toBe('Signposted cycle route.');
});
