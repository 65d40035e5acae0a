import type { Tile } from '@fernmile/geometry';

import { copyRows, queryRows, type RowSpool } from '../../../database';
import type { RegionPublication } from '../../../shared/regionData';
import { getTileSizeM, WORLD_SIZE_M } from '../webMercator';

/** Gaps in the coverage up to twice this wide, such as a lake or a massif, are part of the map. */
const CLOSING_RADIUS_M = 4000;
/** How far the sea is drawn beyond the coverage. Land outside the extract may lie farther out. */
const SEA_MARGIN_M = 3000;
/** Lines are merged, and buildings grouped, within squares of these sizes. */
const LINE_CELL_SIZE_M = 5000;
const BUILDING_CELL_SIZE_M = 300;

const FEATURE_COLUMNS = 'layer, kind, variant, name, min_zoom, sort_key';

/** A part of the coastline, its continuation beyond the extract, or a point on one side of it. */
export type CoastRowKind = 'line' | 'extension' | 'land' | 'sea';

async function runStatement(
  { database, transaction, regionId }: RegionPublication,
  sql: string,
): Promise<void> {
  await database.sequelize.query(sql, { bind: { regionId }, transaction });
}

/**
 * Inserts the rows of `spool`: `FEATURE_COLUMNS` and a geometry. Lines are merged, so that they are
 * long enough for their names, and buildings are grouped, so that they take far fewer rows.
 */
export async function insertFeatures(
  publication: RegionPublication,
  spool: RowSpool,
): Promise<void> {
  await runStatement(
    publication,
    `CREATE TEMPORARY TABLE staged_features ON COMMIT DROP AS
     SELECT ${FEATURE_COLUMNS}, geometry FROM map_features WITH NO DATA`,
  );
  await spool.copyInto(publication.transaction, `staged_features (${FEATURE_COLUMNS}, geometry)`);
  const groupByCell = (cellSizeM: number): string =>
    `GROUP BY floor(ST_YMin(geometry) / ${cellSizeM}), floor(ST_XMin(geometry) / ${cellSizeM}), ${FEATURE_COLUMNS}`;
  await runStatement(
    publication,
    `INSERT INTO map_features (region_id, ${FEATURE_COLUMNS}, geometry)
     SELECT $regionId, * FROM (
       SELECT ${FEATURE_COLUMNS}, (ST_Dump(ST_LineMerge(ST_Collect(geometry)))).geom
       FROM staged_features WHERE layer IN ('road', 'waterway') ${groupByCell(LINE_CELL_SIZE_M)}
       UNION ALL
       SELECT ${FEATURE_COLUMNS}, ST_CollectionExtract(ST_Collect(ST_Simplify(geometry, 1, true)), 3)
       FROM staged_features WHERE layer = 'building' ${groupByCell(BUILDING_CELL_SIZE_M)}
       UNION ALL
       SELECT ${FEATURE_COLUMNS}, (ST_Dump(ST_Simplify(geometry, 1, true))).geom
       FROM staged_features WHERE layer IN ('ground', 'water', 'contour')
       UNION ALL
       SELECT ${FEATURE_COLUMNS}, ST_PointOnSurface(geometry)
       FROM staged_features WHERE layer = 'label'
     ) features`,
  );
}

/**
 * Inserts the sea and the extent, outside which tiles are transparent. The coastline cuts
 * the area into faces, and the side samples in each face vote on whether it is sea.
 */
export async function insertSeaAndExtent(
  publication: RegionPublication,
  coastSpool: RowSpool,
): Promise<void> {
  await runStatement(
    publication,
    'CREATE TEMPORARY TABLE coast (kind text, geometry geometry) ON COMMIT DROP',
  );
  await coastSpool.copyInto(publication.transaction, 'coast (kind, geometry)');
  await runStatement(publication, 'CREATE INDEX ON coast USING gist (geometry)');
  await runStatement(
    publication,
    `WITH land AS MATERIALIZED (
       SELECT ST_Buffer(ST_Buffer(ST_Transform(coverage, 3857), ${CLOSING_RADIUS_M}), -${CLOSING_RADIUS_M}) AS geometry
       FROM regions WHERE id = $regionId
     ), area AS MATERIALIZED (
       -- Near an open end the course of the coast is unknown, so the sea gets no margin there.
       SELECT ST_Union(geometry, ST_Difference(ST_Buffer(geometry, ${SEA_MARGIN_M}), (
         SELECT coalesce(ST_Buffer(ST_Collect(ST_StartPoint(geometry)), ${3 * SEA_MARGIN_M}), 'SRID=3857;POLYGON EMPTY')
         FROM coast WHERE kind = 'extension'
       ))) AS geometry FROM land
     ), frame AS MATERIALIZED (
       SELECT ST_Buffer(geometry, ${SEA_MARGIN_M}) AS bounds FROM area
     ), edges AS (
       -- A relation such as a gulf can bring in a coastline far longer than the region's own.
       SELECT ST_Union(geometry) AS geometry FROM (
         SELECT geometry FROM coast, frame
         WHERE kind IN ('line', 'extension') AND ST_Intersects(bounds, geometry)
         UNION ALL SELECT ST_Boundary(bounds) FROM frame
       ) lines
     ), faces AS MATERIALIZED (
       SELECT path AS id, geom AS geometry FROM ST_Dump((SELECT ST_Polygonize(geometry) FROM edges))
     ), sea_face_ids AS MATERIALIZED (
       -- A point test on a whole face would read every vertex of the coast.
       SELECT id FROM faces, ST_Subdivide(faces.geometry, 2048) piece, coast
       WHERE kind IN ('sea', 'land') AND ST_Contains(piece, coast.geometry)
       GROUP BY id HAVING sum(CASE kind WHEN 'sea' THEN 1 ELSE -1 END) > 0
     ), sea AS MATERIALIZED (
       SELECT ST_CollectionExtract(ST_Intersection(faces.geometry, area.geometry), 3) AS geometry
       FROM faces JOIN sea_face_ids USING (id), area
     ), parts AS (
       SELECT 'water' AS layer, 'sea' AS kind, ST_Subdivide(geometry, 512) AS geometry FROM sea
       UNION ALL
       SELECT 'extent', 'extent', ST_Subdivide(ST_Union(geometry), 512) FROM (
         SELECT geometry FROM land UNION ALL SELECT geometry FROM sea
       ) land_and_sea
     )
     INSERT INTO map_features (region_id, layer, kind, min_zoom, sort_key, geometry)
     SELECT $regionId, layer, kind, 0, 0, geometry FROM parts`,
  );
}

/** The tiles at `zoom` within `marginM` of the region's extent, measured on the ground. */
export function listExtentTiles(
  { database, transaction, regionId }: RegionPublication,
  zoom: number,
  marginM: number,
): Promise<Tile[]> {
  return queryRows<Tile>(
    database,
    `WITH parts AS MATERIALIZED (
       SELECT ST_Buffer(geometry, $marginM * cosh(2 * pi() / $worldSizeM * greatest(-ST_YMin(geometry), ST_YMax(geometry)))) AS geometry
       FROM map_features WHERE layer = 'extent' AND region_id = $regionId
     ), tiles AS (
       SELECT DISTINCT $zoom::int AS zoom, $halfCount + cell.i AS x, $halfCount - 1 - cell.j AS y
       FROM parts, ST_SquareGrid($tileSizeM, parts.geometry) cell
       WHERE ST_Intersects(parts.geometry, cell.geom)
     )
     SELECT * FROM tiles WHERE least(x, y) >= 0 AND greatest(x, y) < 2 * $halfCount`,
    {
      regionId,
      zoom,
      marginM,
      worldSizeM: WORLD_SIZE_M,
      tileSizeM: getTileSizeM(zoom),
      halfCount: 2 ** (zoom - 1),
    },
    transaction,
  );
}

export function insertTileSizes(
  { transaction, regionId }: RegionPublication,
  tiles: Iterable<Tile>,
  estimateBytes: (tile: Tile) => number,
): Promise<void> {
  function* generateRows(): Generator<number[]> {
    for (const tile of tiles) yield [tile.zoom, tile.x, tile.y, regionId, estimateBytes(tile)];
  }
  return copyRows(
    transaction,
    'map_tiles (zoom, x, y, region_id, estimated_bytes)',
    generateRows(),
  );
}
