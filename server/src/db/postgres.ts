import type { Knex } from 'knex';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { Database, Stores } from './database';
import { AgreementQueries } from '../features/agreements/queries';
import { AuthQueries } from '../features/auth/queries';
import { BusinessQueries } from '../features/businesses/queries';
import { CommissionQueries } from '../features/commission/queries';
import { CustomerQueries } from '../features/customers/queries';
import { HomeQueries } from '../features/home/queries';
import { IdempotencyQueries } from '../features/idempotency/queries';
import { LogoQueries } from '../features/logos/queries';
import { UserQueries } from '../features/profile/queries';
import { StayQueries } from '../features/stays/queries';
import { TillQueries } from '../features/till/queries';
import { VoucherQueries } from '../features/vouchers/queries';

function storesOn(knex: Knex): Stores {
  return {
    agreements: new AgreementQueries(knex),
    auth: new AuthQueries(knex),
    businesses: new BusinessQueries(knex),
    commission: new CommissionQueries(knex),
    customers: new CustomerQueries(knex),
    home: new HomeQueries(knex),
    idempotency: new IdempotencyQueries(knex),
    logos: new LogoQueries(knex),
    stays: new StayQueries(knex),
    till: new TillQueries(knex),
    users: new UserQueries(knex),
    vouchers: new VoucherQueries(knex),
  };
}

export function postgresDatabase(knex: Knex): Database {
  return {
    ...storesOn(knex),
    transaction: (work) => knex.transaction((transaction) => work(storesOn(transaction))),
    rateLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: knex,
        storeType: 'knex',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    ping: async () => {
      await knex.raw('select 1');
    },
  };
}
