import { createCostModel, customizeMetric } from '@fernmile/routing-engine';
import { beforeAll, describe, it } from 'vitest';

import { getTestDataPath } from '../../bench/support/inputs';
import { buildExtractNetwork } from '../../bench/support/routingNetwork';
import { createAStarSearch } from '../../packages/routing-engine/src/search/aStar';
import { queryHierarchy } from '../../packages/routing-engine/src/search/hierarchy/query';
import {
  assertOracleCosts,
  METRIC_NAMES,
} from '../../packages/routing-engine/src/search/testing/oracleProperty';

describe('on the graph of Liechtenstein', () => {
  let network;

  beforeAll(async () => {
    network = await buildExtractNetwork(getTestDataPath('osm', 'liechtenstein.osm.pbf'));
  });

  it.each(METRIC_NAMES)(
    "the hierarchy gives Dijkstra's costs for %s, %s",
    (activity, preference) => {
      const { graph, hierarchy } = network;
      const metric = customizeMetric(network, activity, preference);
      const searchPath = (sources, targets) => queryHierarchy(hierarchy, metric, sources, targets);

      assertOracleCosts(graph, createCostModel(graph, activity, preference), searchPath, 10);
    },
  );

  it.each(METRIC_NAMES)("A* gives Dijkstra's costs for %s, %s", (activity, preference) => {
    const costModel = createCostModel(network.graph, activity, preference);

    assertOracleCosts(network.graph, costModel, createAStarSearch(network.graph, costModel), 4);
  });
});
