import { idSchema, type Page, type PageQuery } from '@fernmile/contracts';
import { and, type Model, type ModelStatic, Op, type WhereOptions } from 'sequelize';

import { ApiError } from './ApiError';

const CURSOR_PATTERN = /^(\d{1,14})_(.+)$/;

function getCursorCondition(cursor: string, idAttribute: string): WhereOptions {
  const [, createdAtMs, id] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!idSchema.safeParse(id).success) {
    throw new ApiError(
      'invalid_request',
      'Invalid parameter "cursor": Expected the nextCursor of a reply',
    );
  }
  const createdAt = new Date(Number(createdAtMs));
  return {
    createdAt: { [Op.lte]: createdAt },
    [Op.or]: [{ createdAt: { [Op.lt]: createdAt } }, { [idAttribute]: { [Op.lt]: id } }],
  };
}

/** One page of the rows that match `where`, newest first. The UUID `idAttribute` breaks ties. */
export async function findNewestPage<Row extends Model & { createdAt: Date }>(
  model: ModelStatic<Row>,
  where: WhereOptions,
  idAttribute: keyof Row & string,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const rows = await model.findAll({
    where: cursor ? and(where, getCursorCondition(cursor, idAttribute)) : where,
    order: [
      ['createdAt', 'DESC'],
      [idAttribute, 'DESC'],
    ],
    limit: limit + 1,
  });
  if (rows.length <= limit) return { items: rows, nextCursor: null };
  const lastRow = rows[limit - 1];
  return {
    items: rows.slice(0, limit),
    nextCursor: `${lastRow.createdAt.getTime()}_${String(lastRow[idAttribute])}`,
  };
}
