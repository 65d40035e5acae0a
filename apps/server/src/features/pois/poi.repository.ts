import {
  type BoundingBox,
  containsPosition,
  expandBoundingBox,
  splitAtAntimeridian,
} from '@fernmile/geometry';
import type { InferAttributes } from 'sequelize';

import { type Database, queryRows, type RowSpool } from '../../database';
import type { RegionPoiRecord } from '../../database/models/regionPoi.model';
import type { RegionPublication } from '../../shared/regionData';

const SPOOLED_COLUMNS =
  'osm_id, subtype, name, description, is_notable, lon, lat, radius_m, envelope';

export type PoiColumns = Omit<InferAttributes<RegionPoiRecord>, 'id' | 'regionId' | 'envelope'>;

export interface NearbyPoi extends PoiColumns {
  /** Ascending indexes of the boxes that the POI's envelope intersects. */
  boxIndexes: number[];
}

/** Restricts a query to the region that `transaction` is importing. */
export type ImportScope = Pick<RegionPublication, 'transaction' | 'regionId'>;

function formatEnvelope({ lon, lat, radiusM }: PoiColumns): string {
  const boxes = splitAtAntimeridian(expandBoundingBox([lon, lat, lon, lat], radiusM));
  const [west, south, east, north] = containsPosition(boxes[0], [lon, lat]) ? boxes[0] : boxes[1];
  return `SRID=4326;POLYGON((${west} ${south},${east} ${south},${east} ${north},${west} ${north},${west} ${south}))`;
}

export function spoolPoi(spool: RowSpool, poi: PoiColumns): void {
  const { osmId, subtype, name, description, isNotable, lon, lat, radiusM } = poi;
  spool.addRow([
    osmId,
    subtype,
    name,
    description,
    isNotable,
    lon,
    lat,
    radiusM,
    formatEnvelope(poi),
  ]);
}

/** Goes through a temporary table, because the rows were spooled before the region had an id. */
export async function insertSpooledPois(
  spool: RowSpool,
  { database: { sequelize }, transaction, regionId }: RegionPublication,
): Promise<void> {
  await sequelize.query(
    `CREATE TEMPORARY TABLE spooled_pois ON COMMIT DROP AS
     SELECT ${SPOOLED_COLUMNS} FROM region_pois WITH NO DATA`,
    { transaction },
  );
  await spool.copyInto(transaction, `spooled_pois (${SPOOLED_COLUMNS})`);
  await sequelize.query(
    `INSERT INTO region_pois (region_id, ${SPOOLED_COLUMNS}) SELECT $regionId, * FROM spooled_pois`,
    { bind: { regionId }, transaction },
  );
  // The import queries these rows before it commits.
  await sequelize.query('ANALYZE region_pois', { transaction });
}

/** Each POI once; where regions overlap, from the latest import. */
export function findPoisNearBoxes(
  database: Database,
  boxes: BoundingBox[],
  scope?: ImportScope,
): Promise<NearbyPoi[]> {
  const indexedBoxes = boxes.flatMap((box, index) =>
    splitAtAntimeridian(box).map(([west, south, east, north]) => ({
      index,
      west,
      south,
      east,
      north,
    })),
  );
  return queryRows<NearbyPoi>(
    database,
    `SELECT DISTINCT ON (osm_id)
            osm_id AS "osmId", subtype, name, description, is_notable AS "isNotable", lon, lat,
            radius_m AS "radiusM", array_agg(box.index ORDER BY box.index) AS "boxIndexes"
     FROM json_to_recordset($boxes)
          AS box (index integer, west float8, south float8, east float8, north float8)
     JOIN region_pois ON envelope && ST_MakeEnvelope(west, south, east, north, 4326)
     WHERE $regionId::integer IS NULL OR region_id = $regionId
     GROUP BY region_id, id
     ORDER BY osm_id, region_id DESC`,
    { boxes: JSON.stringify(indexedBoxes), regionId: scope?.regionId ?? null },
    scope?.transaction,
  );
}
