import { getDestination } from '@fernmile/geometry';
import { describe, expect, it } from 'vitest';

import { buildRouteDetails } from '../buildRouteDetails';

const STEP_M = 5;

/** Follows each `[bearingDeg, lengthM]` in turn, displacing every point by up to `noiseM`. */
function listTurnsOfLine(legs, noiseM = 0) {
  const positions = [[10, 50]];
  for (const [bearingDeg, lengthM] of legs) {
    for (let distanceM = 0; distanceM < lengthM; distanceM += STEP_M) {
      positions.push(getDestination(positions.at(-1), bearingDeg, STEP_M));
    }
  }
  const points = positions.map((position, index) => [
    ...getDestination(position, index ** 3, noiseM * Math.sin(index ** 2)),
    null,
  ]);
  return buildRouteDetails({ activity: 'walk', stretches: [{ points }] }).instructions.slice(1, -1);
}

describe('instructions from the shape of a bare line', () => {
  it('announce each corner at its distance', () => {
    expect(
      listTurnsOfLine([
        [0, 200],
        [90, 300],
        [0, 200],
      ]),
    ).toMatchObject([
      { type: 'right', atDistanceM: 200 },
      { type: 'left', atDistanceM: 500 },
    ]);
  });

  it('announce one corner once in a noisy recording', () => {
    expect(
      listTurnsOfLine(
        [
          [0, 1000],
          [270, 1000],
        ],
        6,
      ),
    ).toMatchObject([{ type: 'left' }]);
  });

  it('announce the far end of an out-and-back as a U-turn', () => {
    expect(
      listTurnsOfLine([
        [0, 300],
        [180, 300],
      ]),
    ).toMatchObject([{ type: 'u_turn' }]);
  });

  it('are silent on a wide curve', () => {
    const curve = Array.from({ length: 18 }, (_, index) => [10 * index, 30]);
    expect(listTurnsOfLine(curve)).toEqual([]);
  });
});
