import { runMigrations } from 'graphile-worker';

import { createJobPool } from '../jobPool';
import type { MigrationContext } from '../migrator';

/** Installs graphile-worker's schema, which triggers call. The worker upgrades it at its start. */
export async function up({ queryInterface }: MigrationContext): Promise<void> {
  const pgPool = createJobPool(queryInterface.sequelize);
  await runMigrations({ pgPool }).finally(() => pgPool.end());
}
