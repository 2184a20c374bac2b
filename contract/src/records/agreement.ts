import { z } from 'zod';

import { AGREEMENT_STATUSES, BUSINESS_ROLES } from '../vocabulary';
import { businessSummary } from './business';
import { currency, id, instant, money } from './values';

export const agreement = z
  .object({
    id,
    accommodationId: id,
    merchantId: id,
    status: z.enum(AGREEMENT_STATUSES),
    message: z.string().nullable(),
    emailSent: z.boolean(),
    createdAt: instant,
    respondedAt: instant.nullable(),
    endedAt: instant.nullable(),
    endedBy: z.enum(BUSINESS_ROLES).nullable(),
    accommodation: businessSummary,
    merchant: businessSummary,
    vouchersRegistered: z.number().describe('Registered vouchers made under this agreement'),
    saved: money.describe('The sum of their discounts'),
    currency,
  })
  .meta({ id: 'Agreement' });
export type Agreement = z.infer<typeof agreement>;

export const agreementDetail = agreement
  .extend({
    partnerDescription: z.string().describe("From the other party's profile"),
    commissionPerVoucher: money.nullable().describe("Today's rate; null for the accommodation"),
  })
  .meta({ id: 'AgreementDetail' });
export type AgreementDetail = z.infer<typeof agreementDetail>;

export const agreementCounts = z
  .object({
    pending: z.number(),
    active: z.number(),
    declined: z.number(),
    ended: z.number(),
    unsent: z.number().describe('How many of the pending ones have an email that failed'),
  })
  .meta({ id: 'AgreementCounts' });
export type AgreementCounts = z.infer<typeof agreementCounts>;
