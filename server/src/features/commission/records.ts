import type { MonthCharge, Settlement } from '@ospiva/contract';

import type { BusinessLabelRecord } from '../businesses/records';
import type { LedgerEntryRecord } from '../ledger/records';
import type { BusinessVoucherRecord } from '../vouchers/records';

interface SalesTotal {
  month: string;
  voucherCount: number;
  salesCents: number;
  discountCents: number;
}

/** The vouchers that a merchant registered in one month at one rate. */
export interface RateTotal extends SalesTotal {
  rateCents: number;
}

export interface MonthTotal extends SalesTotal, MonthCharge {
  /** Lowest rate first. */
  lines: RateTotal[];
}

export type MonthRecord = MonthTotal & Settlement;

export interface AccountRecord {
  balanceCents: number;
  /** Newest first. */
  months: MonthRecord[];
}

export interface AccommodationTotal {
  accommodation: BusinessLabelRecord;
  voucherCount: number;
}

export interface CommissionVoucherRecord extends BusinessVoucherRecord {
  credit: LedgerEntryRecord | null;
}

/** A registered voucher as statements list it. It names no guest. */
export interface VoucherLine {
  month: string;
  merchantId: string;
  voucherId: string;
  registeredLocal: string;
  purchaseCents: number;
  discountCents: number;
  commissionCents: number;
  creditReason: string | null;
}
