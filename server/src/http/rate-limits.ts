import { HOUR_MS, MINUTE_MS } from '@journal/domain/days';
import { plural } from '@journal/domain/text';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { keyedHash } from '../auth/keyed-hash.ts';
import type { Config } from '../config.ts';
import { ApiError } from './api-error.ts';

/** Each key has this many tries, in a period that starts with its first. */
export type RateLimit = {
  name: string;
  tries: number;
  periodMs: number;
};

/** Counts in PostgreSQL, so every server process sees the same count. Use it outside transactions: it needs the pool. */
export class RateLimits {
  readonly #pool: pg.Pool;
  readonly #config: Config;

  constructor(pool: pg.Pool, config: Config) {
    this.#pool = pool;
    this.#config = config;
  }

  /** Throws `rate-limited` once the key's tries are used up. */
  async spend(limit: RateLimit, key: string): Promise<void> {
    try {
      await this.#limiter(limit).consume(keyedHash(this.#config, limit.name, key));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      throw new ApiError('rate-limited', `Too many tries. Try again in ${describeWait(refusal.msBeforeNext)}.`);
    }
  }

  async refund(limit: RateLimit, key: string): Promise<void> {
    await this.#limiter(limit).reward(keyedHash(this.#config, limit.name, key));
  }

  /** Spends a try on `action`, and gives it back if that fails. */
  async spendOn(limit: RateLimit, key: string, action: () => Promise<void>): Promise<void> {
    await this.spend(limit, key);
    try {
      await action();
    } catch (error) {
      await this.refund(limit, key);
      throw error;
    }
  }

  #limiter({ name, tries, periodMs }: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      keyPrefix: name,
      points: tries,
      duration: periodMs / 1000,
      storeClient: this.#pool,
      tableName: 'rate_limits',
      // A migration makes the table, and the nightly job clears it.
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }
}

function describeWait(waitMs: number): string {
  if (waitMs > HOUR_MS) return plural(Math.ceil(waitMs / HOUR_MS), 'hour');
  return plural(Math.max(1, Math.ceil(waitMs / MINUTE_MS)), 'minute');
}
