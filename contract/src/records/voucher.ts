import { z } from 'zod';

import { VOUCHER_STATUSES } from '../vocabulary';
import { businessLabel, businessSummary } from './business';
import { customerLabel, memberLabel } from './user';
import { currency, day, id, instant, money } from './values';

const voucher = z.object({
  id,
  customerId: id,
  merchantId: id,
  stayId: id,
  accommodationId: id,
  discountPercent: z.number(),
  conditions: z.string().nullable().describe("The merchant's, when it was activated"),
  status: z.enum(VOUCHER_STATUSES),
  createdAt: instant,
  expiresAt: instant.describe('The last instant at which it is good'),
  expiresOn: day.describe('It is good through 23:59 of this day, at the accommodation'),
  registeredAt: instant.nullable(),
  registeredLocal: z
    .string()
    .meta({ example: '2027-08-14T20:45', description: "What the merchant's clock showed" })
    .nullable(),
  purchaseAmount: money.nullable(),
  discountAmount: money.nullable(),
  amountToPay: money.nullable(),
  currency,
});

/** A voucher as its customer sees it: the only form that carries the code. */
export const ownVoucher = voucher
  .extend({ code: z.string(), merchant: businessSummary })
  .meta({ id: 'OwnVoucher' });
export type OwnVoucher = z.infer<typeof ownVoucher>;

/** A voucher as its merchant or its accommodation sees it. */
export const businessVoucher = voucher
  .extend({
    commissionAmount: money.nullable().describe("For the merchant's owner only"),
    registeredBy: memberLabel.nullable().describe("For the merchant's owner only"),
    correctableUntil: instant.nullable().describe('Null for the accommodation'),
    customer: customerLabel,
    merchant: businessLabel,
    accommodation: businessLabel,
  })
  .meta({ id: 'BusinessVoucher' });
export type BusinessVoucher = z.infer<typeof businessVoucher>;
