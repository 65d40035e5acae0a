import { createWholeEdgePath } from '@fernmile/routing-engine';

import { buildTestNetwork } from '../../../../../../packages/routing-engine/src/testing';
import { assembleCatalogRoutes } from '../catalogRoutes';
import { RouteRelationCollector } from '../RouteRelationCollector';

function parseMembers(members) {
  return members.split(' ').map((member) => member.split(':'));
}

/**
 * Assembles route relations on a drawn map. Each relation is its tags and `members`, which lists its
 * ways as `NODES` or `NODES:role`; ids count from 1. A node that is not drawn lies outside the extract.
 * `wayTags` may also add ways that belong to no relation.
 */
export function assembleCatalog({ diagram, relations, wayTags = {}, nodes = {}, cellSizeM = 500 }) {
  const memberNames = relations.flatMap(({ members }) =>
    parseMembers(members).map(([name]) => name),
  );
  const wayNames = [...memberNames, ...Object.keys(wayTags)];
  const ways = Object.fromEntries(
    wayNames.map((name) => [name, { highway: 'residential', ...wayTags[name] }]),
  );
  const { graph, getPosition, getWayId, getNodeNames } = buildTestNetwork({
    diagram,
    ways,
    cellSizeM,
  });
  const findWayGeometry = (wayId) => {
    const wayName = wayNames.find((name) => getWayId(name) === wayId);
    return { positions: [...wayName].map((nodeName) => getPosition(nodeName) ?? null) };
  };

  const collector = new RouteRelationCollector();
  for (const name in nodes) {
    collector.handleNode({ tags: nodes[name], position: getPosition(name) });
  }
  for (const [index, { members, ...tags }] of relations.entries()) {
    const relation = {
      id: index + 1,
      tags: { type: 'route', route: 'bicycle', name: 'Trail', ...tags },
      members: parseMembers(members).map(([name, role = '']) => ({
        type: 'way',
        id: getWayId(name),
        role,
      })),
    };
    collector.handleRelation(relation, { findWayGeometry });
  }
  const { routes, rejectedRelations } = assembleCatalogRoutes(graph, collector.getRelations());
  return {
    rejectedRelations,
    routes: routes.map((route) => ({
      ...route,
      nodeNames: getNodeNames(createWholeEdgePath(graph, route.line.directedEdges)),
    })),
  };
}

/** The `{ title, nodeNames }` lines of one relation. */
export function assembleLines({ members, tags = {}, ...mapOptions }) {
  const { routes } = assembleCatalog({ ...mapOptions, relations: [{ members, ...tags }] });
  return routes.map(({ title, nodeNames }) => ({ title, nodeNames }));
}
