import type { MapLine } from '../ports';

const CASING_EXTRA_WIDTH = 3;

export function getCasingWidth(line: MapLine): number {
  return line.width + CASING_EXTRA_WIDTH;
}

/** Dash and gap lengths in dp; `undefined` for a solid line. */
export function getDashPattern(line: MapLine): number[] | undefined {
  return line.isDashed ? [line.width * 1.5, line.width * 2.5] : undefined;
}
