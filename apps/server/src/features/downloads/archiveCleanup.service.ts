import { subDays } from 'date-fns/subDays';
import { subSeconds } from 'date-fns/subSeconds';
import { Op } from 'sequelize';

import type { ServerContext } from '../../shared/context';
import { retryAbandonedArchives, runWithArchiveLock } from './archive.repository';
import { deleteArchiveFiles } from './archiveFiles';

/** graphile-worker itself waits four hours before it frees the job of a killed process. */
const HEARTBEAT_TIMEOUT_S = 10;
/** A phone keeps its own copy, so the file only serves other members and resumed transfers. */
const ARCHIVE_RETENTION_DAYS = 7;

/** Deletes the archive and its files, unless a download refers to it. */
export function deleteUnusedArchive(
  { database, config }: ServerContext,
  archiveId: string,
): Promise<void> {
  return runWithArchiveLock(database, archiveId, async (archive, transaction) => {
    const download = await database.models.Download.findOne({ where: { archiveId }, transaction });
    if (download) return;
    await archive?.destroy({ transaction });
    await deleteArchiveFiles(config, archiveId);
  });
}

async function expireArchives({ database, config, clock }: ServerContext): Promise<void> {
  const requestDeadline = subDays(clock.getNow(), ARCHIVE_RETENTION_DAYS);
  const candidates = await database.models.RouteArchive.findAll({
    where: { state: 'ready', requestedAt: { [Op.lt]: requestDeadline } },
  });
  for (const { id } of candidates) {
    await runWithArchiveLock(database, id, async (archive, transaction) => {
      if (!archive || archive.requestedAt >= requestDeadline) return;
      await archive.update({ state: 'expired' }, { transaction });
      await deleteArchiveFiles(config, id);
    });
  }
}

/** Recovers the work of killed processes, and deletes the files that nobody has asked for lately. */
export async function maintainArchives(context: ServerContext): Promise<void> {
  const now = context.clock.getNow();
  await retryAbandonedArchives(context.database, subSeconds(now, HEARTBEAT_TIMEOUT_S), now);
  await expireArchives(context);
}
