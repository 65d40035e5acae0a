import { queryRows } from '../../apps/server/src/database';

/** Names of the tables, in any schema of the application, that have `text` in some row. */
export async function findTablesContaining(database, text) {
  const tables = await queryRows(
    database,
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') AND tablename <> 'spatial_ref_sys'`,
  );
  const selects = tables.map(
    ({ name }) => `SELECT '${name}' AS name FROM ${name} AS r WHERE strpos(r::text, $text) > 0`,
  );
  const rows = await queryRows(database, selects.join(' UNION '), { text });
  return rows.map(({ name }) => name);
}

/** The routes whose stored score differs from their ratings. */
export function findInexactScores(database) {
  return queryRows(
    database,
    `SELECT id FROM routes WHERE (score_sum, score_count) <>
       (SELECT coalesce(sum(stars), 0), count(*) FROM ratings WHERE route_id = id)`,
  );
}

const MEMBER_TABLE_NAMES = [
  'users',
  'sessions',
  'routes',
  'route_contents',
  'share_links',
  'used_share_tokens',
  'ratings',
  'bookmarks',
  'follows',
  'blocks',
  'reports',
  'downloads',
];

/** A value that changes whenever a row of the members' data is inserted, updated or deleted. */
export function getRowVersions(database) {
  const sums = MEMBER_TABLE_NAMES.map(
    (name) => `(SELECT sum(xmin::text::bigint) FROM ${name}) AS ${name}`,
  );
  return queryRows(database, `SELECT ${sums.join()}`);
}
