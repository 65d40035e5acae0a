import { describe, expect, it } from 'vitest';

import { createCostModel } from '../profiles';
import { buildTestNetwork, STREET } from '../testing';
import { measureLoop } from './loopMeasures';

const { graph, createPath } = buildTestNetwork({
  diagram: `
    AS-B--X------Y
    |  |
    |  |
    D--C`,
  ways: { ASB: STREET, BC: STREET, CD: STREET, DA: STREET, BXY: STREET },
});

function measureLegs(...legNames) {
  return measureLoop(graph, createCostModel(graph, 'walk', 'scenic'), legNames.map(createPath));
}

describe('measureLoop', () => {
  it('finds no repetition in a cycle that starts partway along an edge', () => {
    expect(measureLegs('SBC', 'CDAS').repeatedShare).toBe(0);
  });

  it('counts the return from partway along an edge as repeated', () => {
    expect(measureLegs('SBX', 'XBCDAS').repeatedShare).toBeCloseTo(150 / 900);
  });

  it('gives a square a compactness of a quarter of pi', () => {
    expect(measureLegs('ASBC', 'CDA').compactness).toBeCloseTo(Math.PI / 4);
  });
});
