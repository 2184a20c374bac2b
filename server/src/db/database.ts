import type { IRateLimiterOptions, RateLimiterAbstract } from 'rate-limiter-flexible';

import type { AgreementQueries } from '../features/agreements/queries';
import type { AuthQueries } from '../features/auth/queries';
import type { BusinessQueries } from '../features/businesses/queries';
import type { CommissionQueries } from '../features/commission/queries';
import type { CustomerQueries } from '../features/customers/queries';
import type { HomeQueries } from '../features/home/queries';
import type { IdempotencyQueries } from '../features/idempotency/queries';
import type { LogoQueries } from '../features/logos/queries';
import type { UserQueries } from '../features/profile/queries';
import type { StayQueries } from '../features/stays/queries';
import type { TillQueries } from '../features/till/queries';
import type { VoucherQueries } from '../features/vouchers/queries';

type Methods<T> = Pick<T, keyof T>;

export interface Stores {
  agreements: Methods<AgreementQueries>;
  auth: Methods<AuthQueries>;
  businesses: Methods<BusinessQueries>;
  commission: Methods<CommissionQueries>;
  customers: Methods<CustomerQueries>;
  home: Methods<HomeQueries>;
  idempotency: Methods<IdempotencyQueries>;
  logos: Methods<LogoQueries>;
  stays: Methods<StayQueries>;
  till: Methods<TillQueries>;
  users: Methods<UserQueries>;
  vouchers: Methods<VoucherQueries>;
}

/** All that the services know of storage. */
export interface Database extends Stores {
  /**
   * Runs `work` atomically. To stay clear of deadlocks, take locks in this order:
   * idempotency key, user, business, agreement, voucher.
   */
  transaction<T>(work: (stores: Stores) => Promise<T>): Promise<T>;
  /** A counter that all server processes share. Never use one inside a transaction. */
  rateLimiter(options: IRateLimiterOptions): RateLimiterAbstract;
  ping(): Promise<void>;
}
