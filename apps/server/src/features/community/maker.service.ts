import type { Maker, Page, PageQuery } from '@fernmile/contracts';

import { runTransaction } from '../../database';
import type { MakerRelationName } from '../../database/models/makerRelation.model';
import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import { findNewestPage } from '../../shared/pagination';
import { findMakers } from './maker.repository';

const OPPOSITE_RELATIONS = { Follow: 'Block', Block: 'Follow' } as const;

function createMakerNotFoundError(makerId: string): ApiError {
  return new ApiError('not_found', `No maker has id ${makerId}`);
}

export async function getMaker(
  { database }: ServerContext,
  makerId: string,
  viewerId: string | null,
): Promise<Maker> {
  const makers = await findMakers(database, [makerId], viewerId);
  if (makers.length === 0) throw createMakerNotFoundError(makerId);
  return makers[0];
}

/** Idempotent. Blocking a maker ends a follow, and following a maker ends a block. */
export async function addMakerRelation(
  { database, clock }: ServerContext,
  relationName: MakerRelationName,
  userId: string,
  makerId: string,
): Promise<void> {
  if (makerId === userId) {
    throw new ApiError(
      'invalid_request',
      'Invalid parameter "makerId": Expected the id of another user',
    );
  }
  const { models } = database;
  if (!(await models.User.findByPk(makerId))) throw createMakerNotFoundError(makerId);
  await runTransaction(database, async (transaction) => {
    await models[OPPOSITE_RELATIONS[relationName]].destroy({
      where: { userId, makerId },
      transaction,
    });
    await models[relationName].bulkCreate([{ userId, makerId, createdAt: clock.getNow() }], {
      ignoreDuplicates: true,
      transaction,
    });
  });
}

export async function removeMakerRelation(
  { database }: ServerContext,
  relationName: MakerRelationName,
  userId: string,
  makerId: string,
): Promise<void> {
  await database.models[relationName].destroy({ where: { userId, makerId } });
}

export async function listRelatedMakers(
  { database }: ServerContext,
  relationName: MakerRelationName,
  userId: string,
  query: PageQuery,
): Promise<Page<Maker>> {
  const { items, nextCursor } = await findNewestPage(
    database.models[relationName],
    { userId },
    'makerId',
    query,
  );
  const makerIds = items.map(({ makerId }) => makerId);
  return { items: await findMakers(database, makerIds, userId), nextCursor };
}
