import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Config } from '../config.ts';
import type { Database } from '../db/client.ts';
import { computeHmac } from '../tokens.ts';
import { ApiError } from './errors.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one use by `subject` (a user id or an address), and throws `rate_limited` past the limit. */
  consume(limit: RateLimit, subject: string): Promise<void>;
}

/** Counters are in PostgreSQL, so that all replicas share them. Subjects are stored as HMACs. */
export function createRateLimiter(db: Database, config: Config): RateLimiter {
  const limitersByName = new Map<string, RateLimiterPostgres>();

  function getLimiter(limit: RateLimit): RateLimiterPostgres {
    const limiter =
      limitersByName.get(limit.name) ??
      new RateLimiterPostgres({
        storeClient: db.$client,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.name,
        points: limit.maxCount * config.RATE_LIMIT_MULTIPLIER,
        duration: limit.windowSeconds,
      });
    limitersByName.set(limit.name, limiter);
    return limiter;
  }

  return {
    async consume(limit, subject) {
      try {
        await getLimiter(limit).consume(computeHmac(config.AUTH_SECRET, subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
        throw new ApiError(
          'rate_limited',
          `Rate limit ${limit.name} exceeded. Retry in ${retryAfterSeconds} seconds.`,
          { retryAfterSeconds },
        );
      }
    },
  };
}
