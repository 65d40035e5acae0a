import { getLocalDatabaseUrl, openMigratedDatabase } from '../database';
import type { ImportContext } from '../features/region-import';
import { readStorageConfig, type StorageConfig } from '../shared/config';
import { systemClock } from '../shared/context';

export const DEVELOPMENT_DATABASE_NAME = 'fernmile';

/** Outside production, commands default to the database of `npm run dev`, and say so. */
export function readCommandConfig(): StorageConfig {
  const { DATABASE_URL, NODE_ENV } = process.env;
  if (DATABASE_URL || NODE_ENV === 'production') return readStorageConfig(process.env);
  console.error(
    `DATABASE_URL is not set; using the local database "${DEVELOPMENT_DATABASE_NAME}".`,
  );
  return readStorageConfig({
    ...process.env,
    DATABASE_URL: getLocalDatabaseUrl(DEVELOPMENT_DATABASE_NAME),
  });
}

export async function runWithContext(
  action: (context: ImportContext) => Promise<void>,
  config = readCommandConfig(),
): Promise<void> {
  const database = await openMigratedDatabase(config.databaseUrl);
  await action({ config, database, clock: systemClock }).finally(() => database.sequelize.close());
}
