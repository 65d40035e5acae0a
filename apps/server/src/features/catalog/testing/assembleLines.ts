import { createWholeEdgePath } from '@fernmile/routing-engine';

import { buildTestNetwork } from '../../../../../../packages/routing-engine/src/testing';
import { assembleCatalogLines } from '../catalogLines';
import { RouteRelationCollector } from '../RouteRelationCollector';
import { formatRouteTitle } from '../routeText';

/**
 * Assembles a route relation on a drawn map, into `{ title, nodeNames }` lines. `members` lists its
 * ways as `NODES` or `NODES:role`. A node that is not drawn lies outside the extract.
 */
export function assembleLines({
  diagram,
  members,
  tags = {},
  wayTags = {},
  nodes = {},
  cellSizeM = 500,
}) {
  const listedWays = members.split(' ').map((member) => member.split(':'));
  const ways = Object.fromEntries(
    listedWays.map(([name]) => [name, { highway: 'residential', ...wayTags[name] }]),
  );
  const { graph, getPosition, getWayId, getNodeNames } = buildTestNetwork({
    diagram,
    ways,
    cellSizeM,
  });
  const findWayGeometry = (wayId) => {
    const wayName = Object.keys(ways).find((name) => getWayId(name) === wayId);
    return { positions: [...wayName].map((nodeName) => getPosition(nodeName) ?? null) };
  };

  const collector = new RouteRelationCollector();
  for (const name in nodes)
    collector.handleNode({ tags: nodes[name], position: getPosition(name) });
  collector.handleRelation(
    {
      id: 1,
      tags: { type: 'route', route: 'bicycle', name: 'Trail', ...tags },
      members: listedWays.map(([name, role = '']) => ({ type: 'way', id: getWayId(name), role })),
    },
    { findWayGeometry },
  );
  return collector.getRelations().flatMap((relation) =>
    assembleCatalogLines({ graph, interiorBbox: null }, relation).map((line) => ({
      title: formatRouteTitle(relation.name, line),
      nodeNames: getNodeNames(createWholeEdgePath(graph, line.directedEdges)),
    })),
  );
}
