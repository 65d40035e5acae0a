import { type Activity, type Preference, PREFERENCES } from '@fernmile/contracts';

import { buildRouteDetails } from '../details';
import { getNodePosition, getTailNode, isReversedEdge, toEdge } from '../graph';
import { buildRoutingNetwork, createRouter } from '../search';
import type { TestNetwork } from './buildTestNetwork';

interface PathQuery {
  activity: Activity;
  /** Both must be junctions or ends of ways. They default to A and B. */
  from?: string;
  to?: string;
  preference?: Preference;
}

/** Unlike snapping, this never moves to another way when the node's own ways are closed. */
function locateNode({ graph, getPosition }: TestNetwork, name: string) {
  const position = getPosition(name);
  const directedEdge = graph.outgoingEdges.find(
    (candidate) => `${getNodePosition(graph, getTailNode(graph, candidate))}` === `${position}`,
  );
  const edge = toEdge(directedEdge);
  const offsetM = isReversedEdge(directedEdge) ? graph.edgeLengthsM[edge] : 0;
  return { edge, offsetM, position, distanceM: 0 };
}

/**
 * The drawn nodes on the best path, or `null` if there is none. Without `preference`, all three
 * are searched, and they must agree.
 */
export function findNodePath(
  network: TestNetwork,
  { activity, from = 'A', to = 'B', preference }: PathQuery,
) {
  const routingNetwork = buildRoutingNetwork(network.graph);
  const nodePaths = (preference ? [preference] : PREFERENCES).map((searchedPreference) => {
    const router = createRouter(routingNetwork, activity, searchedPreference);
    const path = router.findLeg(locateNode(network, from), locateNode(network, to));
    return path && network.getNodeNames(path);
  });
  if (new Set(nodePaths).size === 1) return nodePaths[0];
  throw new Error(`Preferences ${PREFERENCES} give different paths: ${nodePaths}`);
}

/** The details of the path through `nodeNames`. */
export function describeNodePath(network: TestNetwork, nodeNames: string, activity: Activity) {
  const stretches = [network.createPath(nodeNames)];
  return buildRouteDetails({ graph: network.graph, activity, stretches });
}

/** The instructions of the path through `nodeNames`, without its start and arrival. */
export function listTurns(network: TestNetwork, nodeNames: string, activity: Activity = 'cycle') {
  return describeNodePath(network, nodeNames, activity).instructions.slice(1, -1);
}
