import {
  getMetersPerDegreeLon,
  METERS_PER_DEGREE_LAT,
  type Position,
  wrapDegrees,
} from '@fernmile/geometry';

/** Area enclosed by a ring, by the shoelace formula. The first point need not be repeated. */
export function getRingAreaM2(ring: readonly Position[]): number {
  const [originLon, originLat] = ring[0];
  let doubledArea = 0;
  for (let index = 2; index < ring.length; index++) {
    const from = ring[index - 1];
    const to = ring[index];
    doubledArea +=
      wrapDegrees(from[0] - originLon) * (to[1] - originLat) -
      wrapDegrees(to[0] - originLon) * (from[1] - originLat);
  }
  return (Math.abs(doubledArea) / 2) * getMetersPerDegreeLon(originLat) * METERS_PER_DEGREE_LAT;
}
