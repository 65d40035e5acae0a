import { getCumulativeDistancesM, getDestination, projectOntoLine } from '@fernmile/geometry';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { getOriginalEdgeCount, getPointPosition } from '../graph';
import { isEdgeOpen } from '../profiles';
import { buildTestNetwork } from '../testing';
import { buildRoutingNetwork } from './routingNetwork';
import { snapPosition, snapToLargeComponent } from './snapping';
import { buildRandomGraph } from './testing/randomGraph';

const ROAD = { highway: 'residential' };

/** The name of the way that node X snaps to. */
function findSnappedWay(options, activity = 'walk', snap = snapPosition) {
  const { graph, getPosition, getWayId } = buildTestNetwork({ cellSizeM: 5, ...options });
  const { edge } = snap(buildRoutingNetwork(graph), activity, getPosition('X'));
  return Object.keys(options.ways).find((name) => getWayId(name) === graph.edgeWayIds[edge]);
}

function getEdgeLine(graph, edge) {
  const [start, end] = graph.edgePointOffsets.subarray(edge, edge + 2);
  return Array.from({ length: end - start }, (_, index) => getPointPosition(graph, start + index));
}

const PARALLEL_WAYS = `
                          X
                       A----B
                       C----------------------------------------D`;

it('finds the same distance as a scan of all open edges', () => {
  const graph = buildRandomGraph(1);
  const network = buildRoutingNetwork(graph);
  const lines = Array.from({ length: getOriginalEdgeCount(graph) }, (_, edge) => edge)
    .filter((edge) => isEdgeOpen(graph, 'canoe', 2 * edge))
    .map((edge) => getEdgeLine(graph, edge));

  fc.assert(
    fc.property(fc.nat(380), fc.nat(380), (x, y) => {
      const position = [9.996 + x / 1e4, 49.996 + y / 1e4];
      const distancesM = lines.map(
        (line) => projectOntoLine(position, line, getCumulativeDistancesM(line)).offsetM,
      );

      expect(snapPosition(network, 'canoe', position).distanceM).toBeCloseTo(
        Math.min(...distancesM),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});

it('skips a nearer way that is closed to the activity', () => {
  const ways = { AB: { highway: 'footway' }, CD: ROAD };

  expect(findSnappedWay({ diagram: PARALLEL_WAYS, ways }, 'motorcycle')).toBe('CD');
});

it.each([
  ['walk', 'AB'],
  ['cycle', 'CD'],
])('beside a sidewalk AB and its street CD, snaps %s to %s', (activity, expectedWay) => {
  const ways = { AB: { highway: 'footway' }, CD: ROAD };

  expect(findSnappedWay({ diagram: PARALLEL_WAYS, ways }, activity)).toBe(expectedWay);
});

it('prefers a bridge to the ferry beneath it', () => {
  const diagram = `
                      C
                   A-----B
                      X
                      D`;
  const ways = { AB: { ...ROAD, bridge: 'yes' }, CD: { route: 'ferry', foot: 'yes' } };

  expect(findSnappedWay({ diagram, ways })).toBe('AB');
});

it('prefers a street to the tunnel beneath it', () => {
  const ways = { AB: { ...ROAD, tunnel: 'yes' }, CD: ROAD };

  expect(findSnappedWay({ diagram: PARALLEL_WAYS, ways })).toBe('CD');
});

it.each([
  ['walk', 'AB'],
  ['motorcycle', 'CD'],
])('computes the components of %s from its own ways', (activity, expectedWay) => {
  const ways = { AB: ROAD, AC: { highway: 'footway' }, CD: ROAD };

  expect(findSnappedWay({ diagram: PARALLEL_WAYS, ways }, activity, snapToLargeComponent)).toBe(
    expectedWay,
  );
});

it.each([
  [990, true],
  [1010, false],
])('at %i m from the nearest way, snapping succeeds: %s', (distanceM, isSnapped) => {
  const { graph, getPosition } = buildTestNetwork({ diagram: 'A-B', ways: { AB: ROAD } });
  const position = getDestination(getPosition('A'), 315, distanceM);

  expect(snapPosition(buildRoutingNetwork(graph), 'walk', position) !== null).toBe(isSnapped);
});

it('finds a way on the other side of the antimeridian', () => {
  const options = { diagram: 'X    A-B', ways: { AB: ROAD }, origin: [179.9999, -16.8] };

  expect(findSnappedWay(options)).toBe('AB');
});
