export { connectDatabase, type Database } from './connection';
export { getLocalDatabaseUrl, parseDatabaseUrl } from './connectionOptions';
export { copyRows, type CopyValue, RowSpool } from './copyRows';
export { migrateDatabase, openMigratedDatabase } from './migrator';
export { queryPreparedRows, queryRows } from './queries';
export { runTransaction } from './transactions';
export { isConnectionError } from './connectionErrors';
