import type { Place, PlaceType } from '@fernmile/contracts';
import { getDistanceM, intersectsBoundingBox, toPosition } from '@fernmile/geometry';

import { getBoxAround } from './gazetteer';
import type { PlaceCandidate } from './place.repository';

const ADDRESS_BONUS = 3;
const ADDRESS_RADIUS_M = 300;
const MAX_DUPLICATE_SETTLEMENT_DISTANCE_M = 5000;
/** Candidates that score this much below the best one are noise. */
const MAX_SCORE_GAP = 6;

const SETTLEMENT_TYPES = new Set<PlaceType>(['city', 'town', 'village', 'neighborhood']);
const NUMBER_FIRST_COUNTRY_CODES = new Set('AU CA FR GB IE IN LU MC NZ SG US ZA'.split(' '));

/** A street that has the requested house number becomes that address. */
function resolveAddress(candidate: PlaceCandidate): PlaceCandidate {
  if (!candidate.address) return candidate;
  const [houseNumber, lon, lat] = candidate.address;
  return {
    ...candidate,
    name: NUMBER_FIRST_COUNTRY_CODES.has(candidate.countryCode)
      ? `${houseNumber} ${candidate.name}`
      : `${candidate.name} ${houseNumber}`,
    featureType: 'address',
    lat,
    lon,
    bbox: getBoxAround([lon, lat], ADDRESS_RADIUS_M),
    score: candidate.score + ADDRESS_BONUS,
  };
}

/** The world gazetteer and overlapping regions can each hold the same place. */
function isSamePlace(first: PlaceCandidate, second: PlaceCandidate): boolean {
  if (first.name !== second.name && first.searchKey !== second.searchKey) return false;
  if (SETTLEMENT_TYPES.has(first.featureType) && SETTLEMENT_TYPES.has(second.featureType)) {
    return (
      getDistanceM(toPosition(first), toPosition(second)) <= MAX_DUPLICATE_SETTLEMENT_DISTANCE_M
    );
  }
  // A street that continues into the next town is a result of its own there.
  if (first.featureType === 'street' && first.regionName !== second.regionName) return false;
  return first.featureType === second.featureType && intersectsBoundingBox(first.bbox, second.bbox);
}

export function rankCandidates(candidates: PlaceCandidate[]): Place[] {
  const ranked = candidates.map(resolveAddress).sort((first, second) => second.score - first.score);
  return ranked
    .filter(({ score }) => score >= ranked[0].score - MAX_SCORE_GAP)
    .filter(
      (candidate, index) =>
        !ranked.slice(0, index).some((better) => isSamePlace(better, candidate)),
    )
    .map(({ name, regionName, featureType, lat, lon, bbox }) => ({
      name,
      regionName,
      featureType,
      lat,
      lon,
      bbox,
    }));
}
