import { Refusal, type RefusalCode } from '@penpal/contract';
import { addMilliseconds } from 'date-fns';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from './context';
import { computeKeyedHash } from './secrets';

interface RateLimit {
  count: number;
  seconds: number;
}

/** Counts one use by `key`, across all servers, and refuses with `code` past the limit. */
export async function enforceRateLimit(
  context: Context,
  code: RefusalCode,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: code,
    points: limit.count,
    duration: limit.seconds,
  });
  try {
    // Hashed, so that the table holds no email or IP address.
    await limiter.consume(computeKeyedHash(context.config, 'rate-limit', key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAt = addMilliseconds(context.clock.now(), rejection.msBeforeNext);
    throw new Refusal(code, { retryAt: retryAt.toISOString() });
  }
}
