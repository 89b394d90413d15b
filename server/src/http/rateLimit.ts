import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ConnectionError } from 'sequelize';
import { rateLimited } from '../../../core/refusals';
import type { Context } from '../context';

interface RateLimit {
  /** Counts one attempt, and refuses it if it is one too many. */
  spend: (who: string) => Promise<void>;
  /** Takes back an attempt that turned out not to count. */
  refund: (who: string) => Promise<void>;
}

/** Counts in the database, so the limit holds across processes and restarts. */
export function createRateLimit(
  { db, hasher }: Context,
  limit: { name: string; attempts: number; seconds: number },
): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.attempts,
    duration: limit.seconds,
  });

  // A count outlives a deleted account, and a bare hash would still name its address.
  const keyOf = (who: string): string => hasher.hashes(who)[0];

  async function settle(counting: Promise<RateLimiterRes>): Promise<void> {
    try {
      await counting;
    } catch (error) {
      // The limiter queries through the driver, so its errors aren't Sequelize's.
      throw error instanceof RateLimiterRes
        ? rateLimited(error.msBeforeNext)
        : new ConnectionError(error as Error);
    }
  }

  return {
    spend: (who) => settle(limiter.consume(keyOf(who))),
    refund: (who) => settle(limiter.reward(keyOf(who))),
  };
}
