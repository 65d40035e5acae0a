import { getBearingDeg, getPositionAtDistance, getTurnAngleDeg } from '@fernmile/geometry';

import type { RouteLine } from '../routeLine';

function getChordBearingDeg({ points, distancesM }: RouteLine, fromM: number, toM: number): number {
  return getBearingDeg(
    getPositionAtDistance(points, distancesM, fromM),
    getPositionAtDistance(points, distancesM, toM),
  );
}

/** Angle between the `armLengthM` before `entryM` and the `armLengthM` after `exitM`. */
export function measureTurnDeg(
  line: RouteLine,
  entryM: number,
  exitM: number,
  armLengthM: number,
): number {
  return getTurnAngleDeg(
    getChordBearingDeg(line, entryM - armLengthM, entryM),
    getChordBearingDeg(line, exitM, exitM + armLengthM),
  );
}
