import { clampNumber, RADIANS_PER_DEGREE } from './coordinates';

// Web Mercator in unit coordinates: x and y run from 0 to 1, from the north-west corner.

const MAX_MERCATOR_LAT = 85.0511287798;

export function getMercatorX(lon: number): number {
  return lon / 360 + 0.5;
}

export function getMercatorY(lat: number): number {
  const latRad = clampNumber(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE;
  return 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI);
}

export function getLonFromMercatorX(x: number): number {
  return (x - 0.5) * 360;
}

export function getLatFromMercatorY(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}
