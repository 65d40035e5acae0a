import { ACTIVITIES, PREFERENCES } from '@fernmile/contracts';
import fc from 'fast-check';
import { expect } from 'vitest';

import { getHeadNode, getTailNode } from '../../graph';
import { findDijkstraCost } from './dijkstra';

export const METRIC_NAMES = ACTIVITIES.flatMap((activity) =>
  PREFERENCES.map((preference) => [activity, preference]),
);

function getEndpointCost(endpoints, directedEdge) {
  return endpoints.find((endpoint) => endpoint.directedEdge === directedEdge).cost;
}

/** Sums the path itself, so that a wrongly unpacked shortcut shows. NaN where it has a break. */
function sumPathCost(graph, { getEdgeCost, getTurnCost }, { sources, targets, directedEdges }) {
  return directedEdges
    .slice(1)
    .reduce(
      (cost, nextEdge, index) =>
        getHeadNode(graph, directedEdges[index]) === getTailNode(graph, nextEdge)
          ? cost + getEdgeCost(directedEdges[index]) + getTurnCost(directedEdges[index], nextEdge)
          : NaN,
      getEndpointCost(sources, directedEdges.at(0)) +
        getEndpointCost(targets, directedEdges.at(-1)),
    );
}

/** Asserts that `searchPath` gives the oracle's cost between seeded random sets of open edges. */
export function assertOracleCosts(graph, costModel, searchPath, queryCount) {
  const openEdges = [...graph.headNodes.keys()].filter(
    (edge) => costModel.getEdgeCost(edge) < Infinity,
  );
  const endpoints = fc.uniqueArray(
    fc.record({
      directedEdge: fc.nat(openEdges.length - 1).map((index) => openEdges[index]),
      cost: fc.nat(2000),
    }),
    { minLength: 1, maxLength: 3, selector: ({ directedEdge }) => directedEdge },
  );

  fc.assert(
    fc.property(endpoints, endpoints, (sources, targets) => {
      const expectedCost = findDijkstraCost(graph, costModel, sources, targets);
      const result = searchPath(sources, targets);

      expect(result?.cost ?? Infinity).toBe(expectedCost);
      if (!result) return;
      expect(sumPathCost(graph, costModel, { sources, targets, ...result })).toBe(expectedCost);
    }),
    { seed: 1, numRuns: queryCount, unbiased: true },
  );
}
