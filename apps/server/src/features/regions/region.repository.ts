import type { Region } from '@fernmile/contracts';

import { type Database, queryRows } from '../../database';

export interface RegionRow extends Omit<Region, 'importedAt'> {
  importedAt: Date;
}

/** Regions in name order, starting after `previousName`. */
export function findRegions(
  database: Database,
  previousName: string,
  limit: number,
): Promise<RegionRow[]> {
  return queryRows<RegionRow>(
    database,
    `SELECT name, bbox, imported_at AS "importedAt", ST_AsGeoJSON(coverage, 4)::json AS coverage,
            json_build_object('lat', ST_Y(center), 'lon', ST_X(center)) AS center
     FROM regions,
          LATERAL (SELECT ST_PointOnSurface(geom) AS center FROM ST_Dump(coverage)
                   ORDER BY ST_Area(geom) DESC LIMIT 1) AS largest_part
     WHERE name > $previousName
     ORDER BY name
     LIMIT $limit`,
    { previousName, limit },
  );
}
