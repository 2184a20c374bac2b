import { z } from 'zod';

import { businessLabel } from './business';
import { currency, day, id, instant, money, month, pageOf } from './values';
import { businessVoucher } from './voucher';
import { ENTRY_KINDS, MONTH_STATUSES } from '../rules/commission';

const commissionMonth = z.object({
  month,
  voucherCount: z.number(),
  total: money,
  open: money.describe('What credits and payments, covering the oldest month first, have left'),
  status: z.enum(MONTH_STATUSES),
  sales: money.describe('The bills before their discounts'),
  discounts: money,
  lines: z
    .array(z.object({ voucherCount: z.number(), rate: money, total: money }))
    .describe('One for each rate charged in the month, lowest first'),
});
export type CommissionMonth = z.infer<typeof commissionMonth>;

export const commission = pageOf(commissionMonth)
  .extend({
    currency,
    commissionPerVoucher: money.describe("Today's rate"),
    taxNote: z.string().nullable().describe('Goes beside the rate, such as "plus VAT"'),
    howToPay: z.string().nullable(),
    currentMonth: month,
    balance: money.describe('All commission, less credits and payments; negative when in credit'),
    due: money.describe('The part of the balance from months that have ended'),
  })
  .meta({ id: 'Commission' });
export type Commission = z.infer<typeof commission>;

export const statement = commissionMonth
  .extend({
    currency,
    accommodations: z
      .array(z.object({ accommodation: businessLabel, voucherCount: z.number() }))
      .describe('Where the guests came from, most vouchers first'),
  })
  .meta({ id: 'Statement' });
export type Statement = z.infer<typeof statement>;

export const commissionVoucher = businessVoucher
  .extend({ creditReason: z.string().nullable().describe('Set if its commission was forgiven') })
  .meta({ id: 'CommissionVoucher' });
export type CommissionVoucher = z.infer<typeof commissionVoucher>;

export const ledgerEntry = z
  .object({
    id,
    kind: z.enum(ENTRY_KINDS),
    amount: money.describe("What it takes off the balance; a reversal's is negative"),
    currency,
    day,
    note: z.string().nullable().describe("A payment's reference, or the reason for the entry"),
    voucherId: id.nullable().describe('The voucher that a credit forgives'),
    reversesId: id.nullable(),
    reversed: z.boolean(),
    createdAt: instant,
  })
  .meta({ id: 'LedgerEntry' });
export type LedgerEntry = z.infer<typeof ledgerEntry>;

const detail = z.string().nullable();

export const billing = z
  .object({
    legalName: detail,
    taxNumber: detail,
    address: detail,
    postcode: detail,
    city: detail,
    country: detail,
    email: detail,
    eInvoiceAddress: detail,
  })
  .meta({ id: 'Billing', description: 'Every field is null until the details are first saved' });
export type Billing = z.infer<typeof billing>;
