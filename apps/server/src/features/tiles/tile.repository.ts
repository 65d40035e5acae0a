import type { DownloadEstimate } from '@fernmile/contracts';
import type { Tile, TileSpan } from '@fernmile/geometry';

import { type Database, queryPreparedRows, queryRows } from '../../database';
import { getMetatileAncestor, type Metatile } from './metatile';
import { getTileBounds } from './webMercator';

interface TileSetSize {
  tileCount: number;
  estimatedBytes: number;
}

/** The downloadable tiles in `$spans`. Overlapping regions list a tile more than once. */
const SPAN_TILES_SQL = `
  json_to_recordset($spans) AS span (zoom int, y int, "minX" int, "maxX" int),
  LATERAL (
    SELECT x, max(estimated_bytes) AS estimated_bytes FROM map_tiles
    WHERE zoom = span.zoom AND y = span.y AND x BETWEEN span."minX" AND span."maxX"
    GROUP BY x
  ) tile`;

/** The metatile that holds `tile`, or `null` where no region has map data. */
export async function findMetatile(database: Database, tile: Tile): Promise<Metatile | null> {
  const ancestor = getMetatileAncestor(tile);
  const rows = await queryPreparedRows<{ importId: string }>(database, {
    name: 'find_metatile_imports',
    text: `SELECT DISTINCT import_id AS "importId"
           FROM map_features JOIN regions ON regions.id = region_id
           WHERE layer = 'extent' AND ST_Intersects(geometry, ST_MakeEnvelope($1, $2, $3, $4, 3857))
           ORDER BY 1`,
    values: getTileBounds(ancestor),
  });
  if (rows.length === 0) return null;
  return { ancestor, zoom: tile.zoom, importIds: rows.map((row) => row.importId) };
}

/** The tiles of `spans` that lie in or near an imported region. */
export function listMapTiles(database: Database, spans: TileSpan[]): Promise<Tile[]> {
  return queryRows<Tile>(database, `SELECT zoom, x, y FROM ${SPAN_TILES_SQL}`, {
    spans: JSON.stringify(spans),
  });
}

/** The number and predicted PNG size of the tiles that `listMapTiles` returns. */
export async function measureMapTiles(database: Database, spans: TileSpan[]): Promise<TileSetSize> {
  const [size] = await queryRows<TileSetSize>(
    database,
    `SELECT count(*)::int AS "tileCount", coalesce(sum(estimated_bytes), 0)::float AS "estimatedBytes"
     FROM ${SPAN_TILES_SQL}`,
    { spans: JSON.stringify(spans) },
  );
  return size;
}

/** How much of a route's line has a map, and the regions that supply it. */
export async function findRouteMapCoverage(
  database: Database,
  routeId: string,
): Promise<{ mapCoverage: DownloadEstimate['mapCoverage']; regionIds: number[] }> {
  const [{ isCovered, regionIds }] = await queryRows<{
    isCovered: boolean | null;
    regionIds: number[] | null;
  }>(
    database,
    `WITH route AS MATERIALIZED (
       SELECT ST_Transform(ST_ClipByBox2D(line, 'BOX(-181 -86, 181 86)'), 3857) AS line
       FROM routes WHERE id = $routeId
     )
     SELECT ST_Covers(ST_Buffer(ST_Collect(geometry), 1), (SELECT line FROM route)) AS "isCovered",
       array_agg(DISTINCT region_id) AS "regionIds"
     FROM map_features, route
     WHERE layer = 'extent' AND ST_Intersects(geometry, line)`,
    { routeId },
  );
  if (!regionIds) return { mapCoverage: 'none', regionIds: [] };
  return { mapCoverage: isCovered ? 'full' : 'partial', regionIds };
}
