import { OperatorError } from '../shared/OperatorError';
import type { ConnectionOptions } from './connectionOptions';

interface DriverError extends Error {
  code?: string;
}

function describeSetupError(error: DriverError, options: ConnectionOptions): string | null {
  const address = `${options.host}:${options.port}`;
  const passwordMessage = `PostgreSQL needs the password of role "${options.user}". Set DATABASE_URL=postgres://USER:PASSWORD@HOST/${options.database}`;
  if (error.message.startsWith('SASL')) return passwordMessage;
  switch (error.code) {
    case 'ECONNREFUSED':
    case 'ENOENT':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
    case 'ETIMEDOUT':
      return `No PostgreSQL server answers at ${address}. Start it (Debian: sudo service postgresql start; Homebrew: brew services start postgresql), or set DATABASE_URL to a running server.`;
    case '28000':
      return `PostgreSQL does not accept role "${options.user}" (${error.message}). If it does not exist, create it with: sudo -u postgres createuser --superuser "${options.user}"`;
    case '28P01':
      return passwordMessage;
    case '3D000':
      return `Database "${options.database}" does not exist. Create it with: npm run cli -- migrate`;
    case '42501':
      return `Role "${options.user}" may not create database "${options.database}" or its PostGIS extension. Run: sudo -u postgres createdb --owner "${options.user}" "${options.database}"; sudo -u postgres psql "${options.database}" -c "CREATE EXTENSION postgis"`;
    case '0A000':
    case '58P01':
      return `PostGIS is not installed on the PostgreSQL server at ${address}. Install it (Debian: sudo apt install postgresql-postgis; Homebrew: brew install postgis).`;
    default:
      return /\bSSL\b|certificate/.test(error.message)
        ? `No TLS connection to PostgreSQL at ${address}: ${error.message}. Check sslmode and sslrootcert in DATABASE_URL.`
        : null;
  }
}

/** Converts a known connection or setup failure to an `OperatorError` that states its fix. */
export function explainSetupError(error: unknown, options: ConnectionOptions): unknown {
  const message = error instanceof Error ? describeSetupError(error, options) : null;
  return message ? new OperatorError(message, { cause: error }) : error;
}
