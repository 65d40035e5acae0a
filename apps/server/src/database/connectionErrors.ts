import { ConnectionError, DatabaseError } from 'sequelize';

/** SQLSTATE classes 08 (connection exception) and 57P (server shutdown), and socket errors. */
const LOST_CONNECTION_CODE = /^(08|57P|ECONNRESET$|ECONNREFUSED$|EPIPE$|ETIMEDOUT$)/;

/** pg gives these errors no code. */
const LOST_CONNECTION_MESSAGE = /^Connection terminated|is not queryable$|^Query read timeout$/;

/** Whether `error`, from Sequelize or directly from pg, means that PostgreSQL cannot be reached. */
export function isConnectionError(error: Error): boolean {
  if (error instanceof ConnectionError) return true;
  const { code = '', message }: NodeJS.ErrnoException =
    error instanceof DatabaseError ? error.parent : error;
  return LOST_CONNECTION_CODE.test(code) || LOST_CONNECTION_MESSAGE.test(message);
}
