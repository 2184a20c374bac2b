import type { Day } from '@ospiva/contract';

// Triggers keep these in step with stays and vouchers, so that no screen sums up history.
// In the first two, a total is the sum of all the rows with its key: a writer takes any row that
// is not locked, or adds one, so tills never wait for each other.

interface CommissionTotalRow {
  merchant_id: string;
  month: string;
  rate_cents: number;
  voucher_count: number;
  sales_cents: number;
  discount_cents: number;
}

interface AgreementTotalRow {
  agreement_id: string;
  month: string;
  voucher_count: number;
  saved_cents: number;
}

/** Orders and searches a business's customers. It does not say who may see them. */
interface CustomerTotalRow {
  customer_id: string;
  business_id: string;
  last_date: Day;
  voucher_count: number;
  /** A copy of the user's, so that one index serves a search within a business. */
  search_text: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    commission_totals: CommissionTotalRow;
    agreement_totals: AgreementTotalRow;
    customer_totals: CustomerTotalRow;
  }
}
