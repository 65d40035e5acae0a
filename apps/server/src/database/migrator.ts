import path from 'node:path';
import { pathToFileURL } from 'node:url';

import pg from 'pg';
import type { QueryInterface, Sequelize, Transaction } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';

import { OperatorError } from '../shared/OperatorError';
import { connectDatabase, type Database } from './connection';
import { type ConnectionOptions, parseDatabaseUrl } from './connectionOptions';
import { explainSetupError } from './setupErrors';

const UNDEFINED_DATABASE_CODE = '3D000';
const MIGRATION_TABLE_NAME = 'schema_migrations';

export interface MigrationContext {
  queryInterface: QueryInterface;
  transaction: Transaction;
}

interface MigrationModule {
  up(context: MigrationContext): Promise<void>;
}

/** Applies and records the migration in one transaction, so that an interruption undoes both. */
async function applyMigration(sequelize: Sequelize, name: string): Promise<void> {
  const fileUrl = pathToFileURL(path.join(import.meta.dirname, 'migrations', `${name}.ts`));
  const migration = (await import(fileUrl.href)) as MigrationModule;
  const queryInterface = sequelize.getQueryInterface();
  await sequelize.transaction(async (transaction) => {
    await migration.up({ queryInterface, transaction });
    await queryInterface.bulkInsert(MIGRATION_TABLE_NAME, [{ name }], { transaction });
  });
}

/** Migrations run in file name order. They have no `down` step. */
function createMigrator(sequelize: Sequelize): Umzug {
  const storage = new SequelizeStorage({ sequelize, tableName: MIGRATION_TABLE_NAME });
  return new Umzug({
    migrations: {
      glob: ['migrations/*.ts', { cwd: import.meta.dirname }],
      resolve: ({ name: fileName }) => {
        const name = path.basename(fileName, '.ts');
        return { name, up: () => applyMigration(sequelize, name) };
      },
    },
    storage: {
      executed: () => storage.executed(),
      // `applyMigration` has written the row.
      logMigration: () => Promise.resolve(),
      unlogMigration: (migration) => storage.unlogMigration(migration),
    },
    logger: undefined,
  });
}

/** Runs `action` on a plain client that holds the setup lock, so that concurrent starts queue. */
async function runWithSetupLock(
  options: ConnectionOptions,
  action: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(options);
  try {
    await client.connect();
    await client.query(`SELECT pg_advisory_lock(hashtext('fernmile_setup'))`);
    await action(client);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(options: ConnectionOptions): Promise<void> {
  try {
    await runWithSetupLock(options, (client) => client.query('SELECT 1'));
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_CODE)) throw error;
    await runWithSetupLock({ ...options, database: 'postgres' }, async (client) => {
      const { rowCount } = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [
        options.database,
      ]);
      if (rowCount === 0)
        await client.query(
          `CREATE DATABASE ${pg.escapeIdentifier(options.database)} TEMPLATE template0 ENCODING 'UTF8'`,
        );
    });
  }
}

/** Creates the database and its PostGIS extension if they are missing, and applies migrations. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const options = parseDatabaseUrl(databaseUrl);
  try {
    await createDatabaseIfMissing(options);
    await runWithSetupLock(options, async (client) => {
      // Sequelize reads type ids when it connects, so the extension must exist first.
      await client.query('CREATE EXTENSION IF NOT EXISTS postgis');
      const { sequelize } = await connectDatabase(databaseUrl);
      await createMigrator(sequelize)
        .up()
        .finally(() => sequelize.close());
    });
  } catch (error) {
    throw explainSetupError(error, options);
  }
}

/** Connects, and refuses a database whose schema is older than this release. */
export async function openMigratedDatabase(
  databaseUrl: string,
  queryTimeoutMs?: number,
): Promise<Database> {
  const database = await connectDatabase(databaseUrl, queryTimeoutMs);
  const pendingMigrations = await createMigrator(database.sequelize).pending();
  if (pendingMigrations.length === 0) return database;
  await database.sequelize.close();
  throw new OperatorError(
    `The database has ${pendingMigrations.length} pending migrations. Apply them with: npm run cli -- migrate`,
  );
}
