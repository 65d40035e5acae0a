import { toLatLon } from '@fernmile/geometry';
import { expect, it } from 'vitest';

import { planRoute } from '../planning';
import { buildRoutingNetwork, createRouter, customizeMetrics, snapPosition } from '../search';
import { buildTestNetwork } from '../testing';
import { createGraphFile, loadGraphFile } from './graphFile';

const { graph, getPosition } = buildTestNetwork({
  diagram: `
            A-B-C
              D`,
  ways: { ABC: { highway: 'residential', name: 'Äußere Straße' }, BD: { highway: 'path' } },
});

function planWalk(network) {
  const router = createRouter(
    network,
    'walk',
    'scenic',
    customizeMetrics(network, 'walk', 'scenic'),
  );
  return planRoute(router, [getPosition('A'), getPosition('D')].map(toLatLon));
}

function copyToSharedMemory(file) {
  const buffer = new SharedArrayBuffer(file.length);
  new Uint8Array(buffer).set(file);
  return buffer;
}

it('plans the same route from shared memory as before it was stored', () => {
  const network = loadGraphFile(copyToSharedMemory(createGraphFile(graph)));

  expect(planWalk(network)).toEqual(planWalk(buildRoutingNetwork(graph)));
});

it('copies no array when it loads', () => {
  const { buffer } = createGraphFile(graph);
  const arrays = Object.values(loadGraphFile(buffer).graph);

  expect(arrays.every((array) => array.buffer === buffer)).toBe(true);
});

it('stores a graph without edges', () => {
  const emptyGraph = buildTestNetwork({ diagram: 'A', ways: {} }).graph;

  expect(
    snapPosition(loadGraphFile(createGraphFile(emptyGraph).buffer), 'walk', [10, 50]),
  ).toBeNull();
});

it('refuses another format version, and names both', () => {
  const file = createGraphFile(graph);
  file.set(new TextEncoder().encode('fernmile-graph 0'));

  expect(() => loadGraphFile(file.buffer)).toThrow(
    /format "fernmile-graph 0\.\d+", expected "fernmile-graph \d/,
  );
});

it.each([0, 100, -1])('refuses a file that is cut at byte %i', (byteOffset) => {
  const file = createGraphFile(graph).slice(0, byteOffset);

  expect(() => loadGraphFile(file.buffer)).toThrow(/truncated/);
});
