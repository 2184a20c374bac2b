import type { Knex } from 'knex';
import {
  RateLimiterPostgres,
  type IRateLimiterOptions,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';

import { AdministratorQueries } from './administrators/queries';
import { InvitationQueries } from './agreements/invitation-queries';
import { AgreementListQueries } from './agreements/list-queries';
import { AgreementQueries } from './agreements/queries';
import { AuditQueries } from './audit/queries';
import { CodeQueries } from './auth/code-queries';
import { AuthQueries } from './auth/queries';
import { BalanceQueries } from './balances/queries';
import { BillingQueries } from './billing/queries';
import { BusinessQueries } from './businesses/queries';
import { CommissionQueries } from './commission/queries';
import { CustomerQueries } from './customers/queries';
import { DebtorQueries, DebtorAdminQueries } from './debtors/queries';
import { DirectoryQueries } from './directory/queries';
import { HomeQueries } from './home/queries';
import { HousekeepingQueries } from './housekeeping/queries';
import { IdempotencyQueries } from './idempotency/queries';
import { LedgerQueries, LedgerAdminQueries } from './ledger/queries';
import { ModerationQueries } from './moderation/queries';
import { OverviewQueries } from './overview/queries';
import { PaymentRequestQueries } from './payment-requests/queries';
import { PictureQueries } from './pictures/queries';
import { UserQueries } from './profile/queries';
import { ReportQueries, ReportAdminQueries } from './reports/queries';
import { SettingsAdminQueries, SettingsQueries } from './settings/queries';
import { StaffQueries } from './staff/queries';
import { StatementQueries } from './statements/queries';
import { StayQueries } from './stays/queries';
import { SuspensionQueries } from './suspensions/queries';
import { TillQueries } from './till/queries';
import { TotalsQueries } from './totals/queries';
import { ActivationQueries } from './vouchers/activation-queries';
import { BusinessVoucherQueries } from './vouchers/business-queries';
import { VoucherQueries } from './vouchers/queries';
import { WelcomeQueries } from './welcome/queries';

/** What the app's routes use. Each has a twin over arrays in the tests' stand-in. */
export const APP_QUERIES = {
  activation: ActivationQueries,
  agreementList: AgreementListQueries,
  agreements: AgreementQueries,
  auth: AuthQueries,
  billing: BillingQueries,
  businesses: BusinessQueries,
  businessVouchers: BusinessVoucherQueries,
  codes: CodeQueries,
  commission: CommissionQueries,
  customers: CustomerQueries,
  debtors: DebtorQueries,
  directory: DirectoryQueries,
  home: HomeQueries,
  idempotency: IdempotencyQueries,
  invitations: InvitationQueries,
  ledger: LedgerQueries,
  pictures: PictureQueries,
  reports: ReportQueries,
  settings: SettingsQueries,
  staff: StaffQueries,
  stays: StayQueries,
  suspensions: SuspensionQueries,
  till: TillQueries,
  users: UserQueries,
  vouchers: VoucherQueries,
  welcome: WelcomeQueries,
};

/** What only the back office and housekeeping use. */
const ADMIN_QUERIES = {
  administrators: AdministratorQueries,
  audit: AuditQueries,
  balances: BalanceQueries,
  debtorsAdmin: DebtorAdminQueries,
  housekeeping: HousekeepingQueries,
  ledgerAdmin: LedgerAdminQueries,
  moderation: ModerationQueries,
  overview: OverviewQueries,
  paymentRequests: PaymentRequestQueries,
  reportsAdmin: ReportAdminQueries,
  settingsAdmin: SettingsAdminQueries,
  statements: StatementQueries,
  totals: TotalsQueries,
};

type PublicMethods<T> = Pick<T, keyof T>;
type Instances<Classes extends Record<string, new (knex: Knex) => object>> = {
  [Name in keyof Classes]: PublicMethods<InstanceType<Classes[Name]>>;
};

export type Stores = Instances<typeof APP_QUERIES>;
export type AdminStores = Stores & Instances<typeof ADMIN_QUERIES>;

/** All that the services know of storage. */
export type Database<S = Stores> = S & {
  /**
   * Runs `work` atomically. To stay clear of deadlocks, take locks in this order: idempotency key,
   * customer, owner, staff, merchant, accommodation, agreement, voucher, ledger.
   */
  transaction<T>(work: (stores: S) => Promise<T>): Promise<T>;
  /** A counter that all server processes share. Never use one inside a transaction. */
  rateLimiter(options: IRateLimiterOptions): RateLimiterAbstract;
  ping(): Promise<void>;
};

export type AdminDatabase = Database<AdminStores>;

const ALL_QUERIES = Object.entries({ ...APP_QUERIES, ...ADMIN_QUERIES });

function storesOn(knex: Knex): AdminStores {
  const stores = ALL_QUERIES.map(([name, Store]) => [name, new Store(knex)]);
  return Object.fromEntries(stores) as AdminStores;
}

export function postgresDatabase(knex: Knex): AdminDatabase {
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
