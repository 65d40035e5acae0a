import type { Place } from '@fernmile/contracts';
import { getMetersPerDegreeLon, type LatLon, METERS_PER_DEGREE_LAT } from '@fernmile/geometry';

import { type Database, queryRows } from '../../database';
import type { StreetAddresses } from '../../database/models/discoveryModels';
import { BindParameters, buildPrefixCondition } from '../../database/searchSql';

/** Within this distance, all places count as equally near. */
const NEARBY_DISTANCE_M = 2000;
/** A large city matches a short prefix with many of its names. */
const NAMES_PER_CANDIDATE = 4;

/** A match scores its place's importance plus `bonus`, minus the two weighted terms. */
export interface Scoring {
  bonus: number;
  /** Multiplies the penalty of a key that is not the place's main name. */
  penaltyWeight: number;
  /** The loss with each tenfold increase of the distance. */
  distanceWeight: number;
}

export interface KeyLookup {
  keys: string[];
  isPrefix: boolean;
  scoring: Scoring;
  /** Only places in these areas match. */
  areaIds: number[] | null;
  houseNumberKey: string | null;
}

export interface PlaceCandidate extends Place {
  score: number;
  searchKey: string;
  countryCode: string;
  /** The house with the lookup's number, if the place is a street that has it. */
  address: StreetAddresses[string] | null;
}

/** For each `tsquery`, the ids of the areas that match it. */
export async function findAreaIds(database: Database, textQueries: string[]): Promise<number[][]> {
  const rows = await queryRows<{ areaIds: number[] }>(
    database,
    `SELECT ARRAY(SELECT id FROM place_areas WHERE word_vector @@ text_query) AS "areaIds"
     FROM unnest($textQueries::tsquery[]) WITH ORDINALITY AS queries (text_query, query_index)
     ORDER BY query_index`,
    { textQueries },
  );
  return rows.map(({ areaIds }) => areaIds);
}

function buildLogDistance(origin: LatLon, bind: BindParameters): string {
  const lonDifference = `(180 - abs(180 - abs(lon - ${bind.add(origin.lon)}::float8)))`;
  const eastM = `${lonDifference} * ${bind.add(getMetersPerDegreeLon(origin.lat))}`;
  const northM = `(lat - ${bind.add(origin.lat)}::float8) * ${METERS_PER_DEGREE_LAT}`;
  const distanceM = `(point(${eastM}, ${northM}) <-> point(0, 0))`;
  return `log(1 + ${distanceM} / ${NEARBY_DISTANCE_M})`;
}

function buildLookupQuery(lookup: KeyLookup, bind: BindParameters): string {
  const { bonus, penaltyWeight, distanceWeight } = lookup.scoring;
  const hasKey = lookup.isPrefix ? buildPrefixCondition('search_key', 'key') : 'search_key = key';
  // OFFSET 0 fixes the plan to one index scan per key.
  return `SELECT place_id, search_key, lon, lat,
      importance + ${bind.add(bonus)}::float8 - penalty * ${bind.add(penaltyWeight)} AS score,
      ${bind.add(distanceWeight)}::float8 AS distance_weight,
      ${bind.add(lookup.houseNumberKey)}::text AS house_number_key
    FROM unnest(${bind.add(lookup.keys)}::text[]) AS key,
      LATERAL (SELECT * FROM place_names WHERE ${hasKey} OFFSET 0) name
    WHERE ${lookup.areaIds ? `area_id = ANY (${bind.add(lookup.areaIds)})` : 'true'}`;
}

/** The best matches of `lookups`, by importance and by distance from `origin`. */
export function findPlaceCandidates(
  database: Database,
  lookups: KeyLookup[],
  origin: LatLon | null,
  limit: number,
): Promise<PlaceCandidate[]> {
  const bind = new BindParameters();
  return queryRows<PlaceCandidate>(
    database,
    `WITH best_names AS (
       SELECT place_id, search_key, house_number_key,
         score - distance_weight * ${origin ? buildLogDistance(origin, bind) : '0'} AS score
       FROM (${lookups.map((lookup) => buildLookupQuery(lookup, bind)).join(' UNION ALL ')}) names
       ORDER BY score DESC, place_id LIMIT ${bind.add(limit * NAMES_PER_CANDIDATE)}
     ), best_places AS (
       SELECT * FROM (SELECT DISTINCT ON (place_id) * FROM best_names ORDER BY place_id, score DESC) best
       ORDER BY score DESC, place_id LIMIT ${bind.add(limit)}
     )
     SELECT place.*, score, search_key AS "searchKey" FROM best_places, LATERAL (
       SELECT places.name, place_areas.name AS "regionName", feature_type AS "featureType",
         lat, lon, bbox, country_code AS "countryCode", addresses -> house_number_key AS address
       FROM places JOIN place_areas ON place_areas.id = area_id
       WHERE places.id = place_id OFFSET 0
     ) place
     ORDER BY score DESC, place_id`,
    bind.values,
  );
}
