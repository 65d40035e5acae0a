import { toLatLon } from '@fernmile/geometry';

import { buildRoutingNetwork, createRouter, customizeMetrics } from '../../search';
import { buildTestNetwork, type TestNetworkOptions } from '../../testing';
import { findLegs, planRoute } from '../planRoute';

export const ROAD = { highway: 'residential' };

/** Plans through drawn nodes. `nodeNames` lists the nodes of ways that the route passes. */
export function planDrawnRoute(
  options: TestNetworkOptions,
  waypointNames: string,
  activity = 'walk',
) {
  const { graph, getPosition, getNodeNames } = buildTestNetwork(options);
  const network = buildRoutingNetwork(graph);
  const router = createRouter(
    network,
    activity,
    'scenic',
    customizeMetrics(network, activity, 'scenic'),
  );
  const waypoints = [...waypointNames].map((name) => toLatLon(getPosition(name)));
  const nodeNames = findLegs(router, waypoints)
    .map(getNodeNames)
    .join('')
    .replaceAll(/(.)\1/g, '$1');
  return { nodeNames, requestedWaypoints: waypoints, ...planRoute(router, waypoints) };
}
