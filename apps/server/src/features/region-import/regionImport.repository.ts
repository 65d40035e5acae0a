import type { MultiPolygon } from 'geojson';

import { type Database, queryRows } from '../../database';
import { type CellRun, CELLS_PER_DEGREE, MARGIN_CELLS, MAX_GAP_CELLS } from './CoverageGrid';

const LOCK_KEY_SQL = `hashtext('fernmile_region_import')`;

/**
 * Runs `action` while no other import or removal runs. PostgreSQL releases the lock when its
 * process ends, however it ends.
 */
export function runWithImportLock<Result>(
  database: Database,
  reportWaiting: () => void,
  action: () => Promise<Result>,
): Promise<Result> {
  return database.sequelize.transaction(async (transaction) => {
    const [{ isAcquired }] = await queryRows<{ isAcquired: boolean }>(
      database,
      `SELECT pg_try_advisory_xact_lock(${LOCK_KEY_SQL}) AS "isAcquired",
              set_config('idle_in_transaction_session_timeout', '0', true)`,
      {},
      transaction,
    );
    if (!isAcquired) {
      reportWaiting();
      await queryRows(database, `SELECT pg_advisory_xact_lock(${LOCK_KEY_SQL})`, {}, transaction);
    }
    return action();
  });
}

/** Morphological closing of the cells (dilation, then erosion), computed in cell units. */
export async function buildCoverage(database: Database, runs: CellRun[]): Promise<MultiPolygon> {
  const [{ coverage }] = await queryRows<{ coverage: MultiPolygon }>(
    database,
    `WITH dilated AS (
       SELECT ST_Union(ST_Expand(
         ST_MakeEnvelope("firstColumn", "rowIndex", "lastColumn" + 1, "rowIndex" + 1), $dilation::float8
       )) AS shape
       FROM json_to_recordset($runs) AS run ("rowIndex" int, "firstColumn" int, "lastColumn" int)
     ), eroded AS (
       SELECT ST_SimplifyPreserveTopology(ST_Buffer(shape, -$erosion::float8, 'join=mitre'), 1) AS shape
       FROM dilated
     )
     SELECT ST_AsGeoJSON(ST_Multi(ST_CollectionExtract(ST_Intersection(
       ST_MakeValid(ST_Scale(shape, $cellSizeDeg::float8, $cellSizeDeg::float8)),
       ST_MakeEnvelope(-180, -90, 180, 90)
     ), 3)))::json AS coverage
     FROM eroded`,
    {
      runs: JSON.stringify(runs),
      dilation: MAX_GAP_CELLS / 2,
      erosion: MAX_GAP_CELLS / 2 - MARGIN_CELLS,
      cellSizeDeg: 1 / CELLS_PER_DEGREE,
    },
  );
  return coverage;
}

/** Without this, queries on the new rows get poor plans until autovacuum reaches their tables. */
export async function updateTableStatistics(database: Database): Promise<void> {
  const [{ tableNames }] = await queryRows<{ tableNames: string }>(
    database,
    `SELECT string_agg(conrelid::regclass::text, ', ') AS "tableNames"
     FROM pg_constraint WHERE confrelid = 'regions'::regclass`,
  );
  await database.sequelize.query(`ANALYZE ${tableNames}`);
}
