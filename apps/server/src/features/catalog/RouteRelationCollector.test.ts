import { expect, it } from 'vitest';

import { RouteRelationCollector } from './RouteRelationCollector';

const COMPLETE_GEOMETRY = {
  findWayGeometry: () => ({
    positions: [
      [0, 0],
      [1, 1],
    ],
  }),
};

/** Relation ids count from 1. `members` has the form `w1 r2`. */
function collectRoutes(relations) {
  const collector = new RouteRelationCollector();
  relations.forEach(({ members, ...tags }, index) => {
    const relation = {
      id: index + 1,
      tags: { type: 'route', route: 'hiking', ...tags },
      members: members.split(' ').map(([type, id]) => ({
        type: type === 'w' ? 'way' : 'relation',
        id: Number(id),
        role: '',
      })),
    };
    collector.handleRelation(relation, COMPLETE_GEOMETRY);
  });
  return collector.getRelations();
}

it('gives a route the ways of its unnamed child relations', () => {
  const routes = collectRoutes([
    { name: 'Ridge Trail', members: 'w1 r2 w4' },
    { members: 'w2 w3' },
  ]);

  expect(routes.map(({ ways }) => ways.map(({ id }) => id))).toEqual([[1, 2, 3, 4]]);
});

it('publishes named stages in place of the relation that groups them', () => {
  const routes = collectRoutes([
    { name: 'Ridge Trail', members: 'r2 r3' },
    { name: 'Day 1', members: 'w1' },
    { name: 'Day 2', members: 'w2' },
  ]);

  expect(routes.map(({ name }) => name)).toEqual(['Day 1', 'Day 2']);
});

it('treats a route with a missing child relation as cut', () => {
  expect(collectRoutes([{ name: 'Ridge Trail', members: 'w1 r9' }])).toMatchObject([
    { isCut: true },
  ]);
});

it('reads relations that contain each other once', () => {
  const [route] = collectRoutes([{ name: 'Ridge Trail', members: 'w1 r2' }, { members: 'w2 r1' }]);

  expect(route.ways).toHaveLength(2);
});
