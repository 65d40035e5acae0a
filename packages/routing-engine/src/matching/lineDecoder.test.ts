import { expect, it } from 'vitest';

import { buildRoutingNetwork } from '../search';
import { buildTestNetwork } from '../testing';
import { matchLine } from './matchLine';
import { createNoisyLine } from './testing/noisyLine';

/** A gravel path runs 5 m beside a busy road. */
const { graph, getPosition } = buildTestNetwork({
  diagram: `
    A---------B-----------------------------C---------D
    .         P-----------------------------Q`,
  cellSizeM: 5,
  ways: { ABCD: { highway: 'primary' }, BPQC: { highway: 'footway', surface: 'gravel' } },
});
const network = buildRoutingNetwork(graph);

function listMatchedSurfaces(nodeNames) {
  const line = [...nodeNames].map(getPosition);
  const geometry = createNoisyLine(line, { spacingM: 10, noiseM: 8, seed: 1 });
  return matchLine(network, { activity: 'walk', geometry }).surfaces.map(({ surface }) => surface);
}

it('matches a noisy walk beside a road to the path', () => {
  expect(listMatchedSurfaces('ABPQCD')).toContain('gravel');
});

it('matches a noisy walk on a road to the road, although the path is more scenic', () => {
  expect(listMatchedSurfaces('ABCD')).toEqual(['paved']);
});
