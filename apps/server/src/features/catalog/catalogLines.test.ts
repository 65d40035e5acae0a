import { describe, expect, it } from 'vitest';

import { assembleLines } from './testing/assembleLines';

const STRAIGHT = 'A----B----C----D';
const SQUARE = `A---B
                |   |
                D---C`;
const LOLLIPOP = `A---B-----C
                      |     |
                  .   E-----D`;
const DIVIDED = `.     E
                 A---B   C---D
                       F`;

function assemblePaths(options) {
  return assembleLines(options).map(({ nodeNames }) => nodeNames);
}

describe('the main line', () => {
  it('follows the member order', () => {
    expect(assemblePaths({ diagram: STRAIGHT, members: 'CD BC AB' })).toEqual(['DCBA']);
  });

  it('joins unordered members of mixed direction', () => {
    const [path] = assemblePaths({ diagram: STRAIGHT, members: 'BA CD CB' });

    expect(['ABCD', 'DCBA']).toContain(path);
  });

  it('starts at the first place in its name, whatever the member order', () => {
    const paths = assemblePaths({
      diagram: STRAIGHT,
      members: 'AB BC CD',
      tags: { name: 'Suecka - Steg' },
      nodes: { D: { place: 'hamlet', name: 'Sücka' } },
    });

    expect(paths).toEqual(['DCBA']);
  });

  it('starts a loop where its last member meets its first', () => {
    expect(assemblePaths({ diagram: SQUARE, members: 'DC DA AB BC' })).toEqual(['CDABC']);
  });

  it('travels a loop in the direction of its roles', () => {
    const members = 'AB:backward BC:backward CD:backward DA:backward';

    expect(assemblePaths({ diagram: SQUARE, members })).toEqual(['BADCB']);
  });

  it.each([
    ['twice', 'AB BC CD DE EB AB'],
    ['once', 'AB BC CD DE EB'],
  ])('returns along a stem that is listed %s', (_count, members) => {
    expect(assemblePaths({ diagram: LOLLIPOP, members })).toEqual(['ABCDEBA']);
  });

  it('visits a spur that is listed twice', () => {
    expect(assemblePaths({ diagram: LOLLIPOP, members: 'AB BE BE BC' })).toEqual(['ABEBC']);
  });

  it('leaves out the part of a way that overshoots a junction', () => {
    expect(assemblePaths({ diagram: LOLLIPOP, members: 'ABE BC' })).toEqual(['ABC']);
  });

  it('travels both loops of a figure eight', () => {
    const diagram = `A     D
                        C
                     B     E`;

    expect(assemblePaths({ diagram, members: 'AB BC CD DE EC CA' })).toEqual(['ABCDECA']);
  });

  it('takes the branch whose role matches the direction of travel', () => {
    const members = 'AB BEC:backward BFC:forward CD';

    expect(assemblePaths({ diagram: DIVIDED, members })).toEqual(['ABFCD']);
  });

  it('takes only the needed arc of a roundabout', () => {
    const wayTags = { EBFCE: { junction: 'roundabout' } };

    expect(assemblePaths({ diagram: DIVIDED, members: 'CD EBFCE AB', wayTags })).toEqual(['DCEBA']);
  });

  it('ignores an alternative', () => {
    const members = 'AB BC:alternative BEC CD';

    expect(assemblePaths({ diagram: DIVIDED, members })).toEqual(['ABECD']);
  });

  it('rejects a network of branches', () => {
    const diagram = `A   B
                       X
                     C   D`;

    expect(assemblePaths({ diagram, members: 'AX BX CX DX' })).toEqual([]);
  });
});

describe('sections and stages', () => {
  it('rejects a route with a gap in its middle', () => {
    expect(assembleLines({ diagram: 'A---------BC---------D', members: 'AB CD' })).toEqual([]);
  });

  it('publishes the main part of a route with a gap near its end as a section', () => {
    const lines = assembleLines({ diagram: 'A-----------------BC-D', members: 'AB CD' });

    expect(lines).toEqual([{ title: 'Trail (section)', nodeNames: 'AB' }]);
  });

  it('numbers the sections of a route that leaves the extract and returns', () => {
    const lines = assembleLines({ diagram: 'A---------B C---------D', members: 'ABX XCD' });

    expect(lines).toEqual([
      { title: 'Trail (section 1)', nodeNames: 'AB' },
      { title: 'Trail (section 2)', nodeNames: 'CD' },
    ]);
  });

  it('omits a section that is too short for a trip', () => {
    expect(assembleLines({ diagram: 'A--B', members: 'ABX' })).toEqual([]);
  });

  it('splits a 60 km walk into three stages', () => {
    const lines = assembleLines({
      diagram: STRAIGHT,
      members: 'AB BC CD',
      tags: { route: 'hiking' },
      cellSizeM: 4000,
    });

    expect(lines).toEqual([
      { title: 'Trail (stage 1 of 3)', nodeNames: 'AB' },
      { title: 'Trail (stage 2 of 3)', nodeNames: 'BC' },
      { title: 'Trail (stage 3 of 3)', nodeNames: 'CD' },
    ]);
  });
});

it.each([
  ['a tagged node-network link', { 'network:type': 'node_network' }],
  ['a link that only its numbers identify', { network: 'rcn', name: undefined, ref: '47-52' }],
  ['a proposed route', { state: 'proposed' }],
  ['a bus route', { route: 'bus' }],
  ['a route without a name, ends or number', { name: undefined }],
])('does not publish %s', (_description, tags) => {
  expect(assembleLines({ diagram: STRAIGHT, members: 'ABCD', tags })).toEqual([]);
});
