import type { Units } from '@fernmile/contracts';
import { format } from 'date-fns/format';

export const METERS_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };
const METERS_PER_FOOT = 0.3048;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Shown for a figure that is not known. */
export const UNKNOWN_VALUE = '–';

/** Below this, a distance is shown in meters or feet. */
const MIN_LONG_DISTANCE_M: Record<Units, number> = { km: 995, mi: 160 };

export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

function convertShortLength(lengthM: number, units: Units): { value: number; unit: string } {
  return units === 'km'
    ? { value: lengthM, unit: 'm' }
    : { value: lengthM / METERS_PER_FOOT, unit: 'ft' };
}

/** "80 m", "12.4 km", "298 km"; or "260 ft", "7.7 mi". */
export function formatDistance(distanceM: number, units: Units): string {
  if (distanceM < MIN_LONG_DISTANCE_M[units]) {
    const { value, unit } = convertShortLength(distanceM, units);
    return `${Math.round(value / 10) * 10} ${unit}`;
  }
  const value = distanceM / METERS_PER_UNIT[units];
  return `${value < 99.95 ? value.toFixed(1) : formatInteger(value)} ${units}`;
}

/** "1,240 m" or "4,068 ft". */
export function formatElevation(elevationM: number | null, units: Units): string {
  if (elevationM === null) return UNKNOWN_VALUE;
  const { value, unit } = convertShortLength(elevationM, units);
  return `${formatInteger(value)} ${unit}`;
}

/** "4.8 km/h", "23 km/h" or "14 mph". */
export function formatSpeed(speedMps: number, units: Units): string {
  const value = (speedMps * 3600) / METERS_PER_UNIT[units];
  return `${value.toFixed(value < 9.95 ? 1 : 0)} ${units === 'km' ? 'km/h' : 'mph'}`;
}

/** "45 min", "2 h" or "2 h 5 min", to the nearest minute. */
export function formatDuration(durationS: number): string {
  const totalMinutes = Math.round(durationS / 60);
  if (totalMinutes === 0 && durationS > 0) return '< 1 min';
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "240 kB", "8.4 MB" or "1.2 GB". */
export function formatBytes(byteCount: number): string {
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  if (megabytes < 1) return `${Math.ceil(byteCount / 1000)} kB`;
  if (megabytes < 1000) return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
  return `${(megabytes / 1000).toFixed(1)} GB`;
}

export function formatScore(scoreAvg: number): string {
  return scoreAvg.toFixed(1);
}

/** "1 route" or "1,204 routes". `noun` must form its plural with an s. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDate(isoTimestamp: string): string {
  return format(isoTimestamp, 'd MMM yyyy');
}
