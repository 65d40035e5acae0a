import { type BoundingBox, getBoundingBox, type Position } from '@fernmile/geometry';

/** Bounds of scattered points that lie within 180 degrees of longitude of the first one. */
export function getPointSetBox(positions: Position[]): BoundingBox {
  // As a line that keeps returning to the first point, the points cannot wind around the globe.
  return getBoundingBox(positions.flatMap((position) => [positions[0], position]));
}
