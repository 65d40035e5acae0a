import type { Poi, PoiCategory } from '@fernmile/contracts';

import { isSight } from './poiTypes';

/** The line is divided into intervals, so that a town does not take the whole list. */
const MIN_INTERVAL_LENGTH_M = 1500;
const MAX_INTERVAL_COUNT = 15;
const MAX_COUNT_PER_INTERVAL: Record<PoiCategory, number> = {
  nature: 3,
  culture: 3,
  recreation: 1,
  transport: 1,
  hospitality: 2,
  services: 2,
};
/** Two POIs of one name within this distance along the line are one place that is mapped twice. */
const DUPLICATE_SPACING_M = 500;
const MAX_SIGHT_NAME_COUNT = 5;

export interface PoiCandidate {
  poi: Poi;
  score: number;
  /** Least distance along the line to another POI of the same subtype. */
  spacingM: number;
}

function isRedundant({ poi, spacingM }: PoiCandidate, selectedPoi: Poi): boolean {
  const separationM = Math.abs(poi.distanceAlongM - selectedPoi.distanceAlongM);
  return (
    (poi.subtype === selectedPoi.subtype && separationM < spacingM) ||
    (poi.name === selectedPoi.name && separationM < DUPLICATE_SPACING_M)
  );
}

/** Picks the best candidates, spread along the line, and returns them in travel order. */
export function selectPois(candidates: PoiCandidate[], lineLengthM: number): Poi[] {
  const intervalLengthM = Math.max(MIN_INTERVAL_LENGTH_M, lineLengthM / MAX_INTERVAL_COUNT);
  const countsByInterval = new Map<string, number>();
  const selectedPois: Poi[] = [];
  for (const candidate of candidates.toSorted((first, second) => second.score - first.score)) {
    const { category, distanceAlongM } = candidate.poi;
    const intervalKey = `${category}:${Math.floor(distanceAlongM / intervalLengthM)}`;
    const count = countsByInterval.get(intervalKey) ?? 0;
    if (count >= MAX_COUNT_PER_INTERVAL[category]) continue;
    if (selectedPois.some((selectedPoi) => isRedundant(candidate, selectedPoi))) continue;
    countsByInterval.set(intervalKey, count + 1);
    selectedPois.push(candidate.poi);
  }
  return selectedPois.sort((first, second) => first.distanceAlongM - second.distanceAlongM);
}

/** The names of a few of a route's sights, spread along it. */
export function listSightNames(pois: Poi[]): string[] {
  const names = [...new Set(pois.filter(isSight).map(({ name }) => name))];
  const stride = Math.ceil(names.length / MAX_SIGHT_NAME_COUNT);
  return names.filter((_name, index) => index % stride === 0);
}
