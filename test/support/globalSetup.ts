import { randomBytes } from 'node:crypto';

import { migrateDatabase } from '../../apps/server/src/database';
import { dropDatabases, getTestDatabaseUrl } from './databaseAdmin';

/** Migrates the template that test files clone. The returned teardown drops it and its clones. */
export default async function createTemplateDatabase(project) {
  const templateName = `fernmile_test_${randomBytes(4).toString('hex')}`;
  const dropTestDatabases = () => dropDatabases(templateName);
  await migrateDatabase(getTestDatabaseUrl(templateName));
  project.provide('templateDatabaseName', templateName);
  return dropTestDatabases;
}
