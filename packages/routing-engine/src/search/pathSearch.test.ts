import { describe, expect, it } from 'vitest';

import { createCostModel } from '../profiles';
import { createAStarSearch } from './aStar';
import { queryHierarchy } from './hierarchy/query';
import { customizeMetric } from './router';
import { buildRoutingNetwork } from './routingNetwork';
import { assertOracleCosts, METRIC_NAMES } from './testing/oracleProperty';
import { buildRandomGraph } from './testing/randomGraph';

describe.each([1, 2])('on the random graph with seed %i', (seed) => {
  const network = buildRoutingNetwork(buildRandomGraph(seed));
  const { graph, hierarchy } = network;

  it('includes via-way restrictions', () => {
    expect(graph.copiedDirectedEdges.length).toBeGreaterThan(10);
  });

  it('ranks every directed edge once', () => {
    expect([...hierarchy.order.toSorted()]).toEqual([...graph.headNodes.keys()]);
  });

  it.each(METRIC_NAMES)(
    "the hierarchy gives Dijkstra's costs for %s, %s",
    (activity, preference) => {
      const metric = customizeMetric(network, activity, preference);
      const searchPath = (sources, targets) => queryHierarchy(hierarchy, metric, sources, targets);

      assertOracleCosts(graph, createCostModel(graph, activity, preference), searchPath, 8);
    },
  );

  it.each(METRIC_NAMES)("A* gives Dijkstra's costs for %s, %s", (activity, preference) => {
    const costModel = createCostModel(graph, activity, preference);

    assertOracleCosts(graph, costModel, createAStarSearch(graph, costModel), 3);
  });
});
