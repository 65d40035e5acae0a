import type { Position } from '@fernmile/geometry';

import { type Database, queryPreparedRows } from '../../database';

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
  return queryPreparedRows<RegionCoverage>(database, {
    name: 'list_region_coverage',
    text: `SELECT name, import_id AS "importId", ARRAY(
       SELECT ordinal::integer - 1
       FROM unnest($1::float8[], $2::float8[]) WITH ORDINALITY AS position(lon, lat, ordinal)
       WHERE ST_Intersects(coverage, ST_SetSRID(ST_MakePoint(lon, lat), 4326))
     ) AS "coveredIndexes"
     FROM regions
     ORDER BY id DESC`,
    values: [positions.map(([lon]) => lon), positions.map(([, lat]) => lat)],
  });
}
