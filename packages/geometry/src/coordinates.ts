/** `[lon, lat]` in degrees. Further elements, such as an elevation, are ignored. */
export type Position = readonly [lon: number, lat: number, ...rest: unknown[]];

export interface LatLon {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE_LAT = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function toPosition({ lat, lon }: LatLon): [lon: number, lat: number] {
  return [lon, lat];
}

export function toLatLon(position: Position): LatLon {
  return { lat: position[1], lon: position[0] };
}

/** Wraps a longitude, or a difference of angles, to the range -180 to 180. */
export function wrapDegrees(angleDeg: number): number {
  if (angleDeg >= -180 && angleDeg <= 180) return angleDeg;
  return ((((angleDeg + 180) % 360) + 360) % 360) - 180;
}

export function getMetersPerDegreeLon(lat: number): number {
  return METERS_PER_DEGREE_LAT * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
