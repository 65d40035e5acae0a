import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import { hashWithSecret } from '../../shared/hashes';

/** A fixed-window limit that all server processes share. */
export interface RateLimit {
  /** Unique plural noun for what is counted. It prefixes the keys and appears in the error. */
  name: string;
  maxCount: number;
  windowS: number;
}

function createLimiter({ database }: ServerContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.sequelize,
    storeType: 'sequelize',
    tableName: database.models.RateLimitCounter.tableName,
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowS,
  });
}

/** Counts one event for `key`, which is stored hashed. Throws `rate_limited` above the limit. */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashWithSecret(context.config.authSecret, key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError(
      'rate_limited',
      `Too many ${limit.name}: the limit is ${limit.maxCount} in ${limit.windowS} s`,
      { retryAfterS: Math.ceil(rejection.msBeforeNext / 1000) },
    );
  }
}

interface Counter {
  limit: RateLimit;
  key: string;
}

interface LimitedAction<Result> {
  counters: Counter[];
  runAction: () => Promise<Result>;
  isCounted: (result: Result) => boolean;
}

async function refundCounters(context: ServerContext, counters: Counter[]): Promise<void> {
  for (const { limit, key } of counters) {
    await createLimiter(context, limit).reward(hashWithSecret(context.config.authSecret, key));
  }
}

/**
 * Limits an action of which only some results count. The counters are consumed first and refunded
 * afterward, so that concurrent requests cannot exceed a limit.
 */
export async function runWithinRateLimits<Result>(
  context: ServerContext,
  { counters, runAction, isCounted }: LimitedAction<Result>,
): Promise<Result> {
  const consumedCounters: Counter[] = [];
  let isRefundDue = true;
  try {
    for (const counter of counters) {
      // Recorded first, because the limiter also counts the call that it refuses.
      consumedCounters.push(counter);
      await consumeRateLimit(context, counter.limit, counter.key);
    }
    const result = await runAction();
    isRefundDue = !isCounted(result);
    return result;
  } finally {
    if (isRefundDue) await refundCounters(context, consumedCounters);
  }
}
