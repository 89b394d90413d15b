import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Sequelize } from 'sequelize';
import { rateLimited, refuse } from '../../../core/refusals';

export interface RateLimit {
  /** Counts one attempt, and refuses it if it is one too many. */
  spend: (who: string) => Promise<void>;
  /** Takes back an attempt that turned out not to count. */
  refund: (who: string) => Promise<void>;
}

/** Counts in the database, so the limit holds across processes and restarts. */
export function createRateLimit(
  db: Sequelize,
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

  // Keeps e-mail and IP addresses out of the table.
  const keyOf = (who: string): string => hash('sha256', who);

  async function settle(counting: Promise<RateLimiterRes>): Promise<void> {
    try {
      await counting;
    } catch (error) {
      if (error instanceof RateLimiterRes)
        throw rateLimited(error.msBeforeNext);
      refuse('unavailable');
    }
  }

  return {
    spend: (who) => settle(limiter.consume(keyOf(who))),
    refund: (who) => settle(limiter.reward(keyOf(who))),
  };
}
