import { subDays } from 'date-fns/subDays';
import { subSeconds } from 'date-fns/subSeconds';

import { runTransaction } from '../../database';
import type { ServerContext } from '../../shared/context';
import { expireArchives, retryAbandonedArchives } from './archive.repository';
import { deleteArchiveFiles } from './archiveFiles';

/** graphile-worker itself waits four hours before it frees the job of a killed process. */
const HEARTBEAT_TIMEOUT_S = 10;
/** A phone keeps its own copy, so the file only serves other members and resumed transfers. */
const ARCHIVE_RETENTION_DAYS = 7;

/** Deletes an archive that no download refers to, and the files of a failed or expired one. */
export function deleteUnusedArchive(
  { database, config }: ServerContext,
  archiveId: string,
): Promise<void> {
  const { Download, RouteArchive } = database.models;
  return runTransaction(database, async (transaction) => {
    // The lock makes a new request for this archive wait.
    const archive = await RouteArchive.findByPk(archiveId, { transaction, lock: true });
    const download = await Download.findOne({ where: { archiveId }, transaction });
    if (!download) await archive?.destroy({ transaction });
    if (!download || archive?.state === 'failed' || archive?.state === 'expired') {
      await deleteArchiveFiles(config, archiveId);
    }
  });
}

/** Recovers the work of killed processes, and expires the archives with no recent request. */
export async function maintainArchives({ database, clock }: ServerContext): Promise<void> {
  const now = clock.getNow();
  await retryAbandonedArchives(database, subSeconds(now, HEARTBEAT_TIMEOUT_S), now);
  await expireArchives(database, subDays(now, ARCHIVE_RETENTION_DAYS));
}
