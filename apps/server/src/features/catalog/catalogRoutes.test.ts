import { describe, expect, it } from 'vitest';

import { assembleCatalog, assembleLines } from './testing/assembleLines';

const STRAIGHT = 'A---------B---------C';

describe('a way that the relation omits', () => {
  /** The way BC is one cell long, between two members of 30 cells. */
  function assembleAcrossGap(options) {
    const diagram = `A${'-'.repeat(29)}BC${'-'.repeat(29)}D`;
    return assembleLines({ diagram, members: 'AB CD', cellSizeM: 30, ...options });
  }

  it('connects the members when it is 30 m long', () => {
    expect(assembleAcrossGap({ wayTags: { BC: {} } })).toEqual([
      { title: 'Trail', nodeNames: 'ABCD' },
    ]);
  });

  it.each([
    ['is 60 m long', { wayTags: { BC: {} }, cellSizeM: 60 }],
    ['is closed', { wayTags: { BC: { access: 'private' } } }],
    ['is not mapped', {}],
  ])('leaves a gap when it %s', (_condition, options) => {
    expect(assembleAcrossGap(options)).toEqual([]);
  });
});

it.each([
  ['an out-and-back route', { roundtrip: 'yes', distance: '10' }, 'Trail', 'ABA'],
  ['an unclosed loop', { roundtrip: 'yes' }, 'Trail (section)', 'AB'],
  ['a fragment of a long route', { distance: '40 km' }, 'Trail (section)', 'AB'],
  ['a distance in meters', { distance: '5000' }, 'Trail', 'AB'],
])('recognizes %s from the tags of a 5 km line', (_description, tags, title, nodeNames) => {
  expect(assembleLines({ diagram: STRAIGHT, members: 'AB', tags })).toEqual([{ title, nodeNames }]);
});

describe('relations on the same ways', () => {
  it('merges identical sections of either direction, and keeps their names', () => {
    const relations = [
      { name: 'Rhine Route', members: 'AB BCX' },
      { name: 'Lakes Route', members: 'BCX AB' },
    ];

    expect(assembleCatalog({ diagram: STRAIGHT, relations }).routes).toMatchObject([
      { title: 'Rhine Route (section)', otherNames: ['Lakes Route'] },
    ]);
  });

  it.each([
    ['whole routes', [{ members: 'ABC' }, { members: 'ABC', name: 'Lakes Route' }]],
    ['sections for different activities', [{ members: 'ABX' }, { members: 'ABX', route: 'mtb' }]],
  ])('publishes both of two %s', (_description, relations) => {
    expect(assembleCatalog({ diagram: STRAIGHT, relations }).routes).toHaveLength(2);
  });
});

it.each([
  ['ends', { from: 'Chur', to: 'Buchs', ref: '2' }, 'Trail: Chur – Buchs'],
  ['via points', { via: 'Forst', ref: '2' }, 'Trail via Forst'],
  ['number', { ref: '2' }, 'Trail, route 2'],
])('distinguishes routes of one name by their %s', (_description, tags, expectedTitle) => {
  const relations = [{ members: 'AB' }, { members: 'BC', ...tags }];

  expect(assembleCatalog({ diagram: STRAIGHT, relations }).routes).toMatchObject([
    { title: 'Trail' },
    { title: expectedTitle },
  ]);
});

it.each([
  ['gap', 'AB CD'],
  ['branches', 'AX BX CX DX'],
  ['too_short', 'AX'],
])('reports a rejected relation with the reason %s', (reason, members) => {
  const diagram = `A   B
                     X
                   C   D`;

  const { rejectedRelations } = assembleCatalog({
    diagram,
    relations: [{ members }],
    cellSizeM: 100,
  });

  expect(rejectedRelations).toEqual([{ id: 1, name: 'Trail', reason }]);
});

it.each([
  ['hiking', 'walk', { highway: 'path' }],
  ['foot', 'walk', { highway: 'footway' }],
  ['bicycle', 'cycle', { highway: 'cycleway' }],
  ['mtb', 'mtb', { highway: 'track' }],
  ['horse', 'horse', { highway: 'bridleway' }],
  ['inline_skates', 'rollerblade', { highway: 'cycleway' }],
  ['canoe', 'canoe', { highway: undefined, waterway: 'river' }],
])('publishes route=%s under the activity %s', (route, activity, tags) => {
  const relations = [{ route, members: 'AB' }];

  const { routes } = assembleCatalog({ diagram: STRAIGHT, relations, wayTags: { AB: tags } });

  expect(routes).toMatchObject([{ relation: { kind: { activity } } }]);
});
