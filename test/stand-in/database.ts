import { RateLimiterMemory } from 'rate-limiter-flexible';

import { accountStores } from './account-stores';
import { agreementStores } from './agreement-stores';
import { businessStores } from './business-stores';
import { commissionStores } from './commission-stores';
import { customerStores } from './customer-stores';
import { officeStores } from './office-stores';
import type { Tables } from './tables';
import { voucherStores } from './voucher-stores';
import type { Database } from '../../server/src/features/queries';

/** The app's queries over arrays. The HTTP suite runs on these and on PostgreSQL alike. */
export function memoryDatabase(tables: Tables): Database {
  const stores = {
    ...accountStores(tables),
    ...agreementStores(tables),
    ...businessStores(tables),
    ...commissionStores(tables),
    ...customerStores(tables),
    ...officeStores(tables),
    ...voucherStores(tables),
  };
  return {
    ...stores,
    // No store waits on I/O, so a transaction ends before another request gets a turn.
    async transaction(work) {
      const before = structuredClone(tables);
      try {
        return await work(stores);
      } catch (error) {
        Object.assign(tables, before);
        throw error;
      }
    },
    rateLimiter: (options) => new RateLimiterMemory(options),
    ping: async () => undefined,
  };
}
