import type { ErrorCode, ErrorInfo } from '@ospiva/contract';
import ipaddr from 'ipaddr.js';
import type { IRateLimiterOptions, RateLimiterAbstract } from 'rate-limiter-flexible';

export const MINUTES_PER_DAY = 24 * 60;

const IPV6_PREFIX_BYTES = 8;

/** At most `limit` uses in `minutes`. Each feature declares its own. */
export interface RateLimit {
  name: string;
  limit: number;
  minutes: number;
  code: ErrorCode;
}

/** One use of a limit, by whoever the key stands for. */
export type Usage = [limit: RateLimit, key: string];

/** What a limit treats as one network: an IPv4 address or an IPv6 /64. */
export function networkOf(ipAddress: string): string {
  // Some proxies forward the client's port too, which differs for every connection.
  const bare = ipAddress.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(bare)) return 'unknown';
  return ipaddr.process(bare).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.');
}

function limitError({ code, limit, minutes }: RateLimit, waitMs: number): ErrorInfo {
  const waitMinutes = Math.max(1, Math.ceil(waitMs / 60_000));
  return { code, details: { limit, minutes, waitMinutes, waitHours: Math.ceil(waitMinutes / 60) } };
}

/** Counts uses across all server processes. */
export class RateLimiter {
  readonly #counters = new Map<string, RateLimiterAbstract>();

  constructor(private readonly newCounter: (options: IRateLimiterOptions) => RateLimiterAbstract) {}

  /** Counts every use, or none of them and says which limit is in the way. */
  async consume(usages: Usage[]): Promise<ErrorInfo | null> {
    for (const [index, [limit, key]] of usages.entries()) {
      const { consumedPoints, msBeforeNext } = await this.#counter(limit).penalty(key);
      if (consumedPoints > limit.limit) {
        await this.refund(usages.slice(0, index + 1));
        return limitError(limit, msBeforeNext);
      }
    }
    return null;
  }

  async refund(usages: Usage[]): Promise<void> {
    for (const [limit, key] of usages) {
      const { consumedPoints } = await this.#counter(limit).reward(key);
      // The use belonged to a period that has since ended. The next must not start in credit.
      if (consumedPoints < 0) await this.#counter(limit).penalty(key);
    }
  }

  /** The limit that these uses would meet, without counting them. */
  async check(usages: Usage[]): Promise<ErrorInfo | null> {
    for (const [limit, key] of usages) {
      const state = await this.#counter(limit).get(key);
      if (state && state.consumedPoints >= limit.limit)
        return limitError(limit, state.msBeforeNext);
    }
    return null;
  }

  #counter({ name, limit, minutes }: RateLimit): RateLimiterAbstract {
    const counter =
      this.#counters.get(name) ??
      this.newCounter({ keyPrefix: name, points: limit, duration: minutes * 60 });
    this.#counters.set(name, counter);
    return counter;
  }
}
