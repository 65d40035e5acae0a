import {
  clampNumber,
  getMetersPerDegreeLon,
  METERS_PER_DEGREE_LAT,
  type Position,
  wrapDegrees,
} from './coordinates';

/** West exceeds east when the box crosses the antimeridian. */
export type BoundingBox = [west: number, south: number, east: number, north: number];

/** Builds a box from longitudes that may lie outside -180 to 180, with `west` at most `east`. */
export function normalizeBoundingBox([west, south, east, north]: BoundingBox): BoundingBox {
  const isWholeWorld = east - west >= 360;
  return [
    isWholeWorld ? -180 : wrapDegrees(west),
    clampNumber(south, -90, 90),
    isWholeWorld ? 180 : wrapDegrees(east),
    clampNumber(north, -90, 90),
  ];
}

/** Bounds of a non-empty line. Each segment takes the shorter way around the globe. */
export function getBoundingBox(line: readonly Position[]): BoundingBox {
  let [westmostLon, south] = line[0];
  let [eastmostLon, north] = line[0];
  let unwrappedLon = westmostLon;
  let minUnwrappedLon = unwrappedLon;
  let maxUnwrappedLon = unwrappedLon;
  for (let index = 1; index < line.length; index++) {
    const [lon, lat] = line[index];
    unwrappedLon = lon + 360 * Math.round((unwrappedLon - lon) / 360);
    if (unwrappedLon < minUnwrappedLon) [minUnwrappedLon, westmostLon] = [unwrappedLon, lon];
    if (unwrappedLon > maxUnwrappedLon) [maxUnwrappedLon, eastmostLon] = [unwrappedLon, lon];
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  if (maxUnwrappedLon - minUnwrappedLon >= 360) return [-180, south, 180, north];
  return [westmostLon, south, eastmostLon, north];
}

export function getLonSpanDeg([west, , east]: BoundingBox): number {
  return east >= west ? east - west : east - west + 360;
}

export function getBoundingBoxCenter(bbox: BoundingBox): [lon: number, lat: number] {
  return [wrapDegrees(bbox[0] + getLonSpanDeg(bbox) / 2), (bbox[1] + bbox[3]) / 2];
}

/** Adds at least `marginM` on every side. */
export function expandBoundingBox(bbox: BoundingBox, marginM: number): BoundingBox {
  const [west, south, , north] = bbox;
  const latMargin = marginM / METERS_PER_DEGREE_LAT;
  const lonMargin = marginM / getMetersPerDegreeLon(Math.max(Math.abs(south), Math.abs(north)));
  const east = west + getLonSpanDeg(bbox);
  return normalizeBoundingBox([
    west - lonMargin,
    south - latMargin,
    east + lonMargin,
    north + latMargin,
  ]);
}

/** One box, or two when `bbox` crosses the antimeridian. In each, west is at most east. */
export function splitAtAntimeridian(bbox: BoundingBox): BoundingBox[] {
  const [west, south, east, north] = bbox;
  if (west <= east) return [bbox];
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

export function containsPosition(
  [west, south, east, north]: BoundingBox,
  position: Position,
): boolean {
  const [lon, lat] = position;
  const isLonInside = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return isLonInside && lat >= south && lat <= north;
}

export function intersectsBoundingBox(first: BoundingBox, second: BoundingBox): boolean {
  if (first[1] > second[3] || second[1] > first[3]) return false;
  return splitAtAntimeridian(first).some(([west, , east]) =>
    splitAtAntimeridian(second).some((other) => west <= other[2] && other[0] <= east),
  );
}
