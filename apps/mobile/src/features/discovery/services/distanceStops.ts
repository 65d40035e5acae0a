import type { Units } from '@fernmile/contracts';

import { METERS_PER_UNIT } from '../../../shared/format';
import { MAX_DISTANCE_KM } from './routeFilters';

/** In the user's unit. They are denser at the short end, where most routes are. */
const STOPS = [0, 2, 5, 8, 10, 15, 20, 25, 30, 40, 50, 60, 80, 100, 125, 150, 200, 250];

function getKmPerUnit(units: Units): number {
  return METERS_PER_UNIT[units] / 1000;
}

export function listDistanceStopsKm(units: Units): number[] {
  const stopsKm = STOPS.map((stop) => stop * getKmPerUnit(units));
  return [...stopsKm.filter((stopKm) => stopKm < MAX_DISTANCE_KM), MAX_DISTANCE_KM];
}

/** A distance that was chosen in the other unit lies between two stops. */
export function findNearestStopIndex(stopsKm: number[], distanceKm: number): number {
  const gapsKm = stopsKm.map((stopKm) => Math.abs(stopKm - distanceKm));
  return gapsKm.indexOf(Math.min(...gapsKm));
}

export function formatDistanceStop(distanceKm: number, units: Units): string {
  const openEnd = distanceKm === MAX_DISTANCE_KM ? '+' : '';
  return `${Math.round(distanceKm / getKmPerUnit(units))}${openEnd} ${units}`;
}
