import { EARTH_RADIUS_M, type Position, RADIANS_PER_DEGREE, wrapDegrees } from './coordinates';

/** Great-circle (haversine) distance. Every distance along a route is a sum of these. */
export function getDistanceM(from: Position, to: Position): number {
  const sinHalfLat = Math.sin(((to[1] - from[1]) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to[0] - from[0]) * RADIANS_PER_DEGREE) / 2);
  const cosProduct = Math.cos(from[1] * RADIANS_PER_DEGREE) * Math.cos(to[1] * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosProduct * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Initial great-circle bearing, clockwise from north, from 0 to 360. */
export function getBearingDeg(from: Position, to: Position): number {
  const fromLat = from[1] * RADIANS_PER_DEGREE;
  const toLat = to[1] * RADIANS_PER_DEGREE;
  const deltaLon = (to[0] - from[0]) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Signed change of direction from -180 to 180; positive is to the right. */
export function getTurnAngleDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return wrapDegrees(toBearingDeg - fromBearingDeg);
}

export function getDestination(
  origin: Position,
  bearingDeg: number,
  distanceM: number,
): [lon: number, lat: number] {
  const originLat = origin[1] * RADIANS_PER_DEGREE;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const arc = distanceM / EARTH_RADIUS_M;
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing),
  );
  const deltaLon = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * Math.sin(lat),
  );
  return [wrapDegrees(origin[0] + deltaLon / RADIANS_PER_DEGREE), lat / RADIANS_PER_DEGREE];
}
