import type { Position } from '@fernmile/geometry';

import { type Database, queryRows } from '../../database';

export interface RegionCoverage {
  name: string;
  importId: string;
  /** Indexes of the queried positions that the region covers. */
  coveredIndexes: number[];
}

/** Every imported region, the latest import first. */
export function listRegionCoverage(
  database: Database,
  positions: readonly Position[],
): Promise<RegionCoverage[]> {
  return queryRows<RegionCoverage>(
    database,
    `SELECT name, import_id AS "importId", ARRAY(
       SELECT ordinal::integer - 1
       FROM unnest($lons::float8[], $lats::float8[]) WITH ORDINALITY AS position(lon, lat, ordinal)
       WHERE ST_Intersects(coverage, ST_SetSRID(ST_MakePoint(lon, lat), 4326))
     ) AS "coveredIndexes"
     FROM regions
     ORDER BY id DESC`,
    { lons: positions.map(([lon]) => lon), lats: positions.map(([, lat]) => lat) },
  );
}
