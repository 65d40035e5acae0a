import { randomUUID } from 'node:crypto';

import { type InferAttributes, literal, Op, type WhereOptions } from 'sequelize';

import type { Database } from '../../database';
import type { RouteArchiveRecord } from '../../database/models/download.model';

const MAX_ATTEMPT_COUNT = 3;

type ArchiveColumns = InferAttributes<RouteArchiveRecord>;
type Attempt = Pick<ArchiveColumns, 'id' | 'attemptId'>;

function matchAttempt({ id, attemptId }: Attempt): WhereOptions<ArchiveColumns> {
  return { id, attemptId, state: 'packaging' };
}

/** Queues the matching archives again, or fails those that have no attempt left. */
async function retryArchives(
  { models }: Database,
  where: WhereOptions<ArchiveColumns>,
  now: Date,
): Promise<void> {
  const state = literal(
    `CASE WHEN attempt_count < ${MAX_ATTEMPT_COUNT} THEN 'queued' ELSE 'failed' END`,
  );
  await models.RouteArchive.update({ state, heartbeatAt: now }, { where });
}

/** Starts an attempt. `undefined` when the archive is not queued, so a repeated job does nothing. */
export async function claimArchive(
  { models }: Database,
  archiveId: string,
  now: Date,
): Promise<RouteArchiveRecord | undefined> {
  const [, archives] = await models.RouteArchive.update(
    {
      state: 'packaging',
      attemptId: randomUUID(),
      attemptCount: literal('attempt_count + 1'),
      heartbeatAt: now,
    },
    { where: { id: archiveId, state: 'queued' }, returning: true },
  );
  return archives.at(0);
}

/** Returns false, and changes nothing, when the archive is deleted or another attempt has begun. */
export async function updateAttempt(
  { models }: Database,
  attempt: Attempt,
  changes: Partial<ArchiveColumns>,
): Promise<boolean> {
  const [rowCount] = await models.RouteArchive.update(changes, { where: matchAttempt(attempt) });
  return rowCount > 0;
}

export function releaseAttempt(database: Database, attempt: Attempt, now: Date): Promise<void> {
  return retryArchives(database, matchAttempt(attempt), now);
}

/** Also covers a queued archive whose job was locked by a process that then died. */
export function retryAbandonedArchives(
  database: Database,
  heartbeatDeadline: Date,
  now: Date,
): Promise<void> {
  const where = { state: ['queued', 'packaging'], heartbeatAt: { [Op.lt]: heartbeatDeadline } };
  return retryArchives(database, where, now);
}

export async function expireArchives({ models }: Database, requestDeadline: Date): Promise<void> {
  await models.RouteArchive.update(
    { state: 'expired' },
    { where: { state: 'ready', requestedAt: { [Op.lt]: requestDeadline } } },
  );
}
