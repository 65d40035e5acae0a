import { PREFERENCES } from '@fernmile/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getPathDistanceM } from '../graph';
import { getPathDurationS } from '../profiles';
import { createRouter, customizeMetrics } from './router';
import { buildRoutingNetwork } from './routingNetwork';
import { snapToLargeComponent } from './snapping';
import { buildRandomGraph } from './testing/randomGraph';

const network = buildRoutingNetwork(buildRandomGraph(3));
const position = fc.tuple(fc.nat(290), fc.nat(290)).map(([x, y]) => [10 + x / 1e4, 50 + y / 1e4]);

describe.each(['walk', 'cycle', 'motorcycle'])('a router for %s', (activity) => {
  const metrics = customizeMetrics(network, activity, 'shortest');

  it.each([
    ['shortest', (leg) => getPathDistanceM(network.graph, leg)],
    ['quickest', (leg) => getPathDurationS(network.graph, activity, leg)],
  ])('gives a %s leg that no other preference beats', (preference, measureLeg) => {
    fc.assert(
      fc.property(position, position, (...positions) => {
        const [from, to] = positions.map((end) => snapToLargeComponent(network, activity, end));
        const findLeg = (searched) =>
          createRouter(network, activity, searched, metrics).findLeg(from, to);
        fc.pre(findLeg(preference) !== null);

        expect(measureLeg(findLeg(preference))).toBe(
          Math.min(...PREFERENCES.map(findLeg).map(measureLeg)),
        );
      }),
      { seed: 1, numRuns: 40, unbiased: true },
    );
  });
});
