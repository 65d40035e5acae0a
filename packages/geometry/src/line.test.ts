import { describe, expect, it } from 'vitest';

import { getCumulativeDistancesM, getPositionAtDistance, simplifyLine } from './line';
import { projectOntoLine } from './projection';

const line = [
  [0, 0],
  [0.01, 0],
  [0.01, 0],
  [0.01, 0.01],
];
const distancesM = getCumulativeDistancesM(line);

describe('getPositionAtDistance', () => {
  it('interpolates after a zero-length segment', () => {
    expect(getPositionAtDistance(line, distancesM, distancesM[3] * 0.75)).toEqual([
      0.01,
      expect.closeTo(0.005, 6),
    ]);
  });

  it('stops at the end of the line', () => {
    expect(getPositionAtDistance(line, distancesM, 1e6)).toEqual([0.01, 0.01]);
  });
});

describe('projectOntoLine', () => {
  it('gives the distance along and the offset from the nearest segment', () => {
    expect(projectOntoLine([0.0101, 0.005], line, distancesM)).toMatchObject({
      distanceAlongM: expect.closeTo(1668, 0),
      offsetM: expect.closeTo(11, 0),
    });
  });
});

describe('simplifyLine', () => {
  it('drops points within the tolerance and keeps corners', () => {
    const points = [
      [0, 0, 5],
      [0.005, 0.00001, 6],
      [0.01, 0, 7],
      [0.01, 0.01, 8],
    ];

    expect(simplifyLine(points, 5)).toEqual([points[0], points[2], points[3]]);
  });
});

it('simplifies a long sawtooth without exhausting the stack', () => {
  const sawtooth = Array.from({ length: 30_000 }, (_, index) => [
    4 + index * 1e-4,
    51 + (index % 2) * 0.0004,
  ]);

  expect(simplifyLine(sawtooth, 1)).toHaveLength(sawtooth.length);
});
