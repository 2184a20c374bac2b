import { stringify } from 'csv-stringify/sync';

import { cellsOf, csvOptions, decimal, type Columns } from './csv';
import type { MerchantBalance } from '../balances/records';
import type { MonthTotal, VoucherLine } from '../commission/records';
import { aliasesOf } from '../debtors/identity';
import type { Debtor } from '../debtors/records';

// Other programs read these files by position: add a column only at the end of a statement.

/** What every line of one file shares. */
export interface Sheet {
  currency: string;
  semicolons: boolean;
  taxNote?: string | null;
}

interface DebtorLine {
  sheet: Sheet;
  month: string;
  debtor: Debtor;
}

interface MerchantLine extends DebtorLine, MonthTotal {
  creditedCents: number;
  openCents: number;
  balanceCents: number;
}

const MONTH: Columns<{ month: string }> = { month: ({ month }) => month };

const DEBTOR: Columns<{ debtor: Debtor }> = {
  merchant_id: ({ debtor }) => debtor.merchantId,
  merchant: ({ debtor }) => debtor.name,
  address: ({ debtor }) => debtor.address,
  email: ({ debtor }) => debtor.email,
};

const BILLING: Columns<{ debtor: Debtor }> = {
  legal_name: ({ debtor }) => debtor.billing?.legalName,
  tax_number: ({ debtor }) => debtor.billing?.taxNumber,
  billing_address: ({ debtor }) => debtor.billing?.address,
  postcode: ({ debtor }) => debtor.billing?.postcode,
  city: ({ debtor }) => debtor.billing?.city,
  country: ({ debtor }) => debtor.billing?.country,
  billing_email: ({ debtor }) => debtor.billing?.email,
  e_invoice_address: ({ debtor }) => debtor.billing?.eInvoiceAddress,
  also_known_as: ({ debtor }) => aliasesOf(debtor).join(' | '),
};

const VOUCHER: Columns<VoucherLine & { sheet: Sheet }> = {
  voucher_id: (line) => line.voucherId,
  registered: (line) => line.registeredLocal.replace('T', ' '),
  purchase: (line) => line.purchaseCents,
  discount: (line) => line.discountCents,
  commission: (line) => line.commissionCents,
  currency: ({ sheet }) => sheet.currency,
  credited: (line) => (line.creditReason ? line.commissionCents : 0),
  credit_reason: (line) => line.creditReason,
};

export const VOUCHER_COLUMNS: Columns<DebtorLine & VoucherLine> = {
  ...MONTH,
  ...DEBTOR,
  ...VOUCHER,
  ...BILLING,
};

export const MERCHANT_COLUMNS: Columns<MerchantLine> = {
  ...MONTH,
  ...DEBTOR,
  vouchers: (line) => String(line.voucherCount),
  total: (line) => line.totalCents,
  currency: ({ sheet }) => sheet.currency,
  ...BILLING,
  rates: ({ lines, sheet }) =>
    lines
      .map((line) => `${line.voucherCount} × ${decimal(line.rateCents, sheet.semicolons)}`)
      .join(' + '),
  credited: (line) => line.creditedCents,
  net: (line) => line.totalCents - line.creditedCents,
  tax_note: ({ sheet }) => sheet.taxNote,
  open: (line) => line.openCents,
  balance: (line) => line.balanceCents,
  sales: (line) => line.salesCents,
  discounts: (line) => line.discountCents,
};

export const BALANCE_COLUMNS: Columns<{ sheet: Sheet; debtor: MerchantBalance }> = {
  ...DEBTOR,
  balance: ({ debtor }) => debtor.balanceCents,
  due: ({ debtor }) => debtor.dueCents,
  currency: ({ sheet }) => sheet.currency,
  open_since: ({ debtor }) => debtor.openSince,
  state: ({ debtor }) => (debtor.closed && 'deleted') || (debtor.active ? 'active' : 'suspended'),
  ...BILLING,
};

/** The file that a merchant is sent: its own vouchers, and nothing about itself. */
export function vouchersCsv(vouchers: VoucherLine[], sheet: Sheet): string {
  const columns: typeof VOUCHER = { ...MONTH, ...VOUCHER };
  const rows = vouchers.map((line) => cellsOf(columns, { sheet, ...line }));
  return stringify([Object.keys(columns), ...rows], csvOptions(sheet.semicolons));
}
