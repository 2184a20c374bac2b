import type { MonthCharge, Settlement } from '@ospiva/contract';

import type { MonthRecord } from '../commission/records';
import type { Debtor } from '../debtors/records';
import type { LedgerEntryRecord } from '../ledger/records';
import type { PaymentRequestRecord } from '../payment-requests/records';

/** Both sides of a merchant's balance. */
export interface BalanceTotals {
  merchantId: string;
  timeZone: string;
  charges: MonthCharge[];
  settledCents: number;
}

export interface MerchantBalance extends Debtor {
  /** Negative when the merchant is in credit. */
  balanceCents: number;
  /** The part of the balance from months that have ended. */
  dueCents: number;
  /** Newest first. */
  openMonths: (MonthCharge & Settlement)[];
  openSince: string | null;
  /** Something is due, there is an address to write to, and no request is on its way. */
  canBeAsked: boolean;
  lastRequest: PaymentRequestRecord | null;
}

/** Each list is newest first. */
export interface MerchantAccount extends MerchantBalance {
  months: MonthRecord[];
  entries: LedgerEntryRecord[];
  requests: PaymentRequestRecord[];
}
