import { z } from 'zod';

import { agreementCounts } from './agreement';
import { business } from './business';
import { stay } from './stay';
import { user } from './user';
import { currency, day, money, month } from './values';
import { businessVoucher, ownVoucher } from './voucher';

const customerHome = z.object({
  view: z.literal('customer'),
  role: z.literal('customer'),
  user,
  business: z.null(),
  activeStays: z.array(stay).describe('Two on a changeover day, earliest departure first'),
  nextStay: stay.nullable(),
  latestCheckIn: stay.nullable().describe('Of the active and upcoming stays, the last recorded'),
  activeVoucher: ownVoucher.nullable(),
  vouchersRegistered: z.number(),
  saved: money,
  currency,
});
export type CustomerHome = z.infer<typeof customerHome>;

const accommodationHome = z.object({
  view: z.literal('accommodation'),
  role: z.literal('accommodation'),
  user,
  business,
  today: day,
  guestsInHouse: z.number(),
  arrivalsToday: z.number(),
  agreements: agreementCounts,
});
export type AccommodationHome = z.infer<typeof accommodationHome>;

const merchantHome = z.object({
  view: z.literal('merchant'),
  role: z.literal('merchant'),
  user,
  business,
  month,
  vouchersThisMonth: z.number(),
  commissionOwed: money.describe('For this month'),
  currency,
  agreements: agreementCounts,
  latestVouchers: z.array(businessVoucher).describe('The last three registered'),
});
export type MerchantHome = z.infer<typeof merchantHome>;

export const home = z
  .discriminatedUnion('view', [customerHome, accommodationHome, merchantHome])
  .meta({ id: 'Home' });
export type Home = z.infer<typeof home>;
