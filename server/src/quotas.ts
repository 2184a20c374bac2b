import type { ErrorInfo, ErrorCode } from '@ospiva/contract';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';

import type { Database } from './db/database';

const DAY = 24 * 60;

const QUOTAS = {
  codesPerAddress: { limit: 5, minutes: 15, code: 'too_many_sign_in_codes' },
  codesPerAddressDaily: { limit: 20, minutes: DAY, code: 'too_many_sign_in_codes_today' },
  // High, because a coach party shares one Wi-Fi.
  codesPerNetwork: { limit: 300, minutes: 15, code: 'too_many_sign_in_codes' },
  unknownCodes: { limit: 20, minutes: 10, code: 'too_many_unknown_codes' },
  invitationsPerHost: { limit: 100, minutes: DAY, code: 'too_many_invitations' },
  invitationsPerPair: { limit: 3, minutes: DAY, code: 'too_many_invitations_to_merchant' },
} satisfies Record<string, { limit: number; minutes: number; code: ErrorCode }>;

type QuotaName = keyof typeof QUOTAS;
/** One use of a quota, by whoever the key stands for. */
export type Charge = [quota: QuotaName, key: string];

function limitError(quota: QuotaName): ErrorInfo {
  const { code, ...details } = QUOTAS[quota];
  return { code, details };
}

/** The rate limits, counted across all server processes. */
export class Quotas {
  private readonly limiters: Record<QuotaName, RateLimiterAbstract>;

  constructor(database: Database) {
    this.limiters = Object.fromEntries(
      Object.entries(QUOTAS).map(([keyPrefix, { limit, minutes }]) => [
        keyPrefix,
        database.rateLimiter({ keyPrefix, points: limit, duration: minutes * 60 }),
      ]),
    ) as Record<QuotaName, RateLimiterAbstract>;
  }

  /** Makes every charge, or none of them and says which limit is in the way. */
  async charge(charges: Charge[]): Promise<ErrorInfo | null> {
    for (const [index, [quota, key]] of charges.entries()) {
      const { consumedPoints } = await this.limiters[quota].penalty(key);
      if (consumedPoints > QUOTAS[quota].limit) {
        await this.refund(charges.slice(0, index + 1));
        return limitError(quota);
      }
    }
    return null;
  }

  async refund(charges: Charge[]): Promise<void> {
    for (const [quota, key] of charges) await this.limiters[quota].reward(key);
  }

  /** The limit that these charges would meet, without making them. */
  async peek(charges: Charge[]): Promise<ErrorInfo | null> {
    for (const [quota, key] of charges) {
      const state = await this.limiters[quota].get(key);
      if (state?.remainingPoints === 0) return limitError(quota);
    }
    return null;
  }
}
