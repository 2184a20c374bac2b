import { z } from 'zod';

import { agreementCounts } from './agreement';
import { business } from './business';
import { stay } from './stay';
import { customerLabel, user } from './user';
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

const accommodationStaffHome = z.object({
  view: z.literal('accommodationStaff'),
  role: z.literal('accommodation'),
  user,
  business,
  today: day,
  guestsInHouse: z.number(),
  arrivalsToday: z.number(),
  arrivals: z.array(customerLabel).describe('Who arrives today'),
  departures: z.array(customerLabel).describe('Who leaves today'),
});
export type AccommodationStaffHome = z.infer<typeof accommodationStaffHome>;

const accommodationHome = accommodationStaffHome.extend({
  view: z.literal('accommodation'),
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
  salesThisMonth: money.describe('The bills before their discounts'),
  commissionOwed: money.describe("This month's commission"),
  balance: money.describe('All commission, less credits and payments; negative when in credit'),
  hasBillingDetails: z.boolean(),
  currency,
  agreements: agreementCounts,
  latestVouchers: z.array(businessVoucher).describe('The last three registered'),
});
export type MerchantHome = z.infer<typeof merchantHome>;

const merchantStaffHome = z.object({
  view: z.literal('merchantStaff'),
  role: z.literal('merchant'),
  user,
  business,
  today: day,
  latestVouchers: z.array(businessVoucher).describe('The first page of GET /sales'),
  nextCursor: z.string().nullable(),
});
export type MerchantStaffHome = z.infer<typeof merchantStaffHome>;

export const home = z
  .discriminatedUnion('view', [
    customerHome,
    accommodationHome,
    accommodationStaffHome,
    merchantHome,
    merchantStaffHome,
  ])
  .meta({ id: 'Home' });
export type Home = z.infer<typeof home>;
