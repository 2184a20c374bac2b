import { z } from 'zod';

import { currency, day, id, instant, money, month, pageOf } from './values';
import { ENTRY_KINDS } from '../rules/commission';

const commissionMonth = z.object({
  month,
  voucherCount: z.number(),
  total: money,
  lines: z
    .array(z.object({ voucherCount: z.number(), rate: money, total: money }))
    .describe('One for each rate charged in the month, lowest first'),
});
export type CommissionMonth = z.infer<typeof commissionMonth>;

export const commission = pageOf(commissionMonth)
  .extend({ currency, commissionPerVoucher: money.describe("Today's rate") })
  .meta({ id: 'Commission' });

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

export type { billingForm } from '../inputs/billing';
export type { EntryKind, MonthCharge, Settlement } from '../rules/commission';
