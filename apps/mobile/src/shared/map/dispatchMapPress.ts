import { getCumulativeDistancesM, type Position, projectOntoLine } from '@fernmile/geometry';

import type { MapLine, MapViewProps } from '../ports';
import { getMetersPerDp } from './mapProjection';

/** A press within this many dp of a pressable line is a press on that line. */
const LINE_PRESS_RADIUS = 16;

function findPressedLine(
  lines: readonly MapLine[],
  position: Position,
  zoom: number,
): MapLine | null {
  let minOffsetM = LINE_PRESS_RADIUS * getMetersPerDp(position[1], zoom);
  let nearestLine: MapLine | null = null;
  for (const line of lines) {
    if (!line.isPressable || line.positions.length < 2) continue;
    const distancesM = getCumulativeDistancesM(line.positions);
    const { offsetM } = projectOntoLine(position, line.positions, distancesM);
    if (offsetM <= minOffsetM) [minOffsetM, nearestLine] = [offsetM, line];
  }
  return nearestLine;
}

/** Calls `onLinePress` for a press on a pressable line, and `onPress` for any other. */
export function dispatchMapPress(
  { lines = [], onLinePress, onPress }: Pick<MapViewProps, 'lines' | 'onLinePress' | 'onPress'>,
  position: Position,
  zoom: number,
): void {
  const line = findPressedLine(lines, position, zoom);
  if (line) onLinePress?.(line.id, position);
  else onPress?.(position);
}
