import { z } from 'zod';

import { AGREEMENT_STATUSES, BUSINESS_ROLES } from '../vocabulary';
import { businessSummary } from './business';
import { errorResponse } from './error-response';
import { currency, id, instant, money, month } from './values';

export const agreement = z
  .object({
    id,
    accommodationId: id,
    merchantId: id,
    status: z.enum(AGREEMENT_STATUSES),
    message: z.string().nullable(),
    emailSent: z.boolean(),
    emailSending: z.boolean().describe('Another request is sending the email now'),
    blocked: z.boolean().describe('Declined, and the merchant takes no more from this host'),
    createdAt: instant,
    respondedAt: instant.nullable(),
    endedAt: instant.nullable(),
    endedBy: z.enum(BUSINESS_ROLES).nullable(),
    accommodation: businessSummary,
    merchant: businessSummary,
    vouchersRegistered: z.number().describe('Registered vouchers made under this agreement'),
    saved: money.describe('The sum of their discounts'),
    partnerVouchers: z.number().describe('Under this and earlier agreements between the two'),
    partnerSaved: money.describe('The sum of their discounts'),
    currency,
  })
  .meta({ id: 'Agreement' });
export type Agreement = z.infer<typeof agreement>;

export const agreementDetail = agreement
  .extend({
    partnerDescription: z.string().describe("From the other party's profile"),
    commissionPerVoucher: money.nullable().describe("Today's rate; null for the accommodation"),
    taxNote: z.string().nullable().describe('To show beside the rate, such as "plus VAT"'),
    currentMonth: month.describe('At the merchant'),
    months: z
      .array(z.object({ month, voucherCount: z.number() }))
      .describe('`partnerVouchers` by month, oldest first; a month with none is left out'),
    canInviteAgain: z.boolean().describe('Whether the viewer is a host who can do so now'),
    invitationRefusal: errorResponse
      .nullable()
      .describe('Why not, for the host of a declined or ended agreement'),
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
