import type { ErrorCode, ErrorInfo } from '@ospiva/contract';
import type { IRateLimiterOptions, RateLimiterAbstract } from 'rate-limiter-flexible';

export const MINUTES_PER_DAY = 24 * 60;

/** At most `limit` uses in `minutes`. Each feature declares its own. */
export interface RateLimit {
  name: string;
  limit: number;
  minutes: number;
  code: ErrorCode;
}

/** One use of a limit, by whoever the key stands for. */
export type Usage = [limit: RateLimit, key: string];

function limitError({ code, limit, minutes }: RateLimit): ErrorInfo {
  return { code, details: { limit, minutes } };
}

/** Counts uses across all server processes. */
export class RateLimiter {
  private readonly counters = new Map<string, RateLimiterAbstract>();

  constructor(private readonly newCounter: (options: IRateLimiterOptions) => RateLimiterAbstract) {}

  /** Counts every use, or none of them and says which limit is in the way. */
  async consume(usages: Usage[]): Promise<ErrorInfo | null> {
    for (const [index, [limit, key]] of usages.entries()) {
      const { consumedPoints } = await this.counter(limit).penalty(key);
      if (consumedPoints > limit.limit) {
        await this.refund(usages.slice(0, index + 1));
        return limitError(limit);
      }
    }
    return null;
  }

  async refund(usages: Usage[]): Promise<void> {
    for (const [limit, key] of usages) await this.counter(limit).reward(key);
  }

  /** The limit that these uses would meet, without counting them. */
  async check(usages: Usage[]): Promise<ErrorInfo | null> {
    for (const [limit, key] of usages) {
      const state = await this.counter(limit).get(key);
      if (state && state.consumedPoints >= limit.limit) return limitError(limit);
    }
    return null;
  }

  private counter({ name, limit, minutes }: RateLimit): RateLimiterAbstract {
    const counter =
      this.counters.get(name) ??
      this.newCounter({ keyPrefix: name, points: limit, duration: minutes * 60 });
    this.counters.set(name, counter);
    return counter;
  }
}
