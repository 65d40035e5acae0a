import { describe, expect, it } from 'vitest';

import { buildRoutingNetwork, createRouter } from '../search';
import { buildTestNetwork, STREET } from '../testing';
import { createLoopPlanner } from './loopPlanner';

/** From S, a stem of 100 m leads to cycles of 1,600 m and 2,600 m. A dead end of 200 m leaves F. */
const { graph, getPosition } = buildTestNetwork({
  diagram: `
    SA---B----C
     |   |    |
     |   |    |
     |   |    |
     D---E----F-X`,
  cellSizeM: 100,
  ways: { SA: STREET, ABC: STREET, DEF: STREET, AD: STREET, BE: STREET, CF: STREET, FX: STREET },
});
const router = createRouter(buildRoutingNetwork(graph), 'walk', 'scenic');

function planBestCycle(targetM) {
  return createLoopPlanner(router, getPosition('S'), targetM).planBestCycle();
}

describe('planBestCycle', () => {
  it.each([1800, 2800])('finds the cycle that gives %i m', (targetM) => {
    expect(planBestCycle(targetM)).toMatchObject({
      distanceM: expect.closeTo(targetM, -1),
      repeatedShare: expect.closeTo(100 / targetM),
    });
  });

  it('adds a spur where the longest cycle is too short', () => {
    expect(planBestCycle(3200).distanceM).toBeCloseTo(3200, -1);
  });

  it('returns null where every cycle is too long', () => {
    expect(planBestCycle(1000)).toBeNull();
  });
});
