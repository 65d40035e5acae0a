import { type Database, queryPreparedRows, queryRows } from '../../database';
import { BindParameters, formatTextQuery, joinWithAnd } from '../../database/searchSql';

/** The members whose display name holds one alternative of every group. */
export async function findMakerIdsByName(
  database: Database,
  alternativeGroups: string[][],
): Promise<string[]> {
  const bind = new BindParameters();
  // The index's setup time is quadratic in the size of a query, so each group is its own query.
  const conditions = alternativeGroups.map(
    (group) => `array_to_tsvector(name_tokens) @@ ${bind.add(formatTextQuery([group]))}::tsquery`,
  );
  const makers = await queryRows<{ id: string }>(
    database,
    `SELECT id FROM users
     WHERE ${joinWithAnd(conditions)} AND EXISTS (SELECT FROM route_listings WHERE owner_id = users.id)`,
    bind.values,
  );
  return makers.map(({ id }) => id);
}

export async function listRelatedMakerIds(
  database: Database,
  tableName: 'follows' | 'blocks',
  userId: string,
): Promise<string[]> {
  const relations = await queryPreparedRows<{ makerId: string }>(database, {
    name: `list_maker_ids_in_${tableName}`,
    text: `SELECT maker_id AS "makerId" FROM ${tableName} WHERE user_id = $1`,
    values: [userId],
  });
  return relations.map(({ makerId }) => makerId);
}
