import { millisecondsInMinute } from 'date-fns/constants';
import { Op } from 'sequelize';

import type { HttpServer, ServerContext } from '../../shared/context';
import { MAX_SESSION_IDLE_MS } from './session.service';

const CLEANUP_INTERVAL_MS = 10 * millisecondsInMinute;

/** Reclaims storage only: every reader checks the expiry time itself. */
export async function deleteExpiredRows({ database, clock }: ServerContext): Promise<void> {
  const { RateLimitCounter, Session, SignInCode } = database.models;
  const now = clock.getNow();
  const oldestLastUse = new Date(now.getTime() - MAX_SESSION_IDLE_MS);
  await SignInCode.destroy({ where: { expiresAt: { [Op.lt]: now } } });
  await Session.destroy({ where: { lastUsedAt: { [Op.lt]: oldestLastUse } } });
  await RateLimitCounter.destroy({ where: { expire: { [Op.lt]: now.getTime() } } });
}

/** Every server process runs the cleanup, which is idempotent. */
export function registerExpiryCleanup(server: HttpServer, context: ServerContext): void {
  const timer = setInterval(() => {
    deleteExpiredRows(context).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'Deleting expired rows failed');
    });
  }, CLEANUP_INTERVAL_MS).unref();
  server.addHook('onClose', (_server, done) => {
    clearInterval(timer);
    done();
  });
}
