import {
  can,
  formatCents,
  isOpenStay,
  LIMITS,
  type AccommodationHome,
  type AccommodationStaffHome,
  type CustomerHome,
  type MerchantHome,
  type MerchantStaffHome,
} from '@ospiva/contract';

import type { BusinessContext, UserContext } from '../../context';
import { dayIn, earliestToday, monthIn } from '../../zones';
import { presentBusiness } from '../businesses/present';
import { presentCustomer, presentUser } from '../profile/present';
import { presentStay } from '../stays/present';
import { listSales } from '../till/sales';
import { presentBusinessVoucher, presentOwnVoucher } from '../vouchers/present';

export async function customerHome(context: UserContext): Promise<CustomerHome> {
  const { db, user, now } = context;
  const home = await db.home.ofCustomer(user.id, earliestToday(now));
  const stays = home.stays.map((stay) => presentStay(context, stay));
  const [nextStay = null] = stays
    .filter((stay) => stay.status === 'upcoming')
    .sort((a, b) => a.arrival.localeCompare(b.arrival));
  const [latestCheckIn = null] = stays
    .filter((stay) => isOpenStay(stay.status))
    .sort((a, b) => b.id.localeCompare(a.id));
  const voucher = home.activeVoucher && presentOwnVoucher(context, home.activeVoucher);
  return {
    view: 'customer',
    role: 'customer',
    user: presentUser(context),
    business: null,
    activeStays: stays.filter((stay) => stay.status === 'active'),
    nextStay,
    latestCheckIn,
    activeVoucher: voucher?.status === 'active' ? voucher : null,
    vouchersRegistered: home.vouchersRegistered,
    saved: formatCents(home.savedCents),
    currency: home.currency,
  };
}

export async function accommodationHome(
  context: BusinessContext,
): Promise<AccommodationHome | AccommodationStaffHome> {
  const { db, user, business, now } = context;
  const today = dayIn(now, business.timeZone);
  const home = await db.home.ofAccommodation(business.id, today, now);
  const frontDesk: Omit<AccommodationStaffHome, 'view'> = {
    role: 'accommodation',
    user: presentUser(context),
    business: presentBusiness(context, business),
    today,
    guestsInHouse: home.guestsInHouse,
    arrivalsToday: home.arrivals.length,
    arrivals: home.arrivals.map(presentCustomer),
    departures: home.departures.map(presentCustomer),
  };
  return can(user, 'manageAgreements')
    ? { view: 'accommodation', agreements: home.agreements, ...frontDesk }
    : { view: 'accommodationStaff', ...frontDesk };
}

export async function merchantHome(context: BusinessContext): Promise<MerchantHome> {
  const { db, business, now } = context;
  const month = monthIn(now, business.timeZone);
  const home = await db.home.ofMerchant(business.id, month, now);
  return {
    view: 'merchant',
    role: 'merchant',
    user: presentUser(context),
    business: presentBusiness(context, business),
    month,
    vouchersThisMonth: home.thisMonth.voucherCount,
    salesThisMonth: formatCents(home.thisMonth.salesCents),
    commissionOwed: formatCents(home.thisMonth.commissionCents),
    balance: formatCents(home.balanceCents),
    hasBillingDetails: home.hasBillingDetails,
    currency: home.currency,
    agreements: home.agreements,
    latestVouchers: home.latestSales.map((sale) => presentBusinessVoucher(context, sale)),
  };
}

export async function merchantStaffHome(context: BusinessContext): Promise<MerchantStaffHome> {
  const { business, now } = context;
  const { items, nextCursor } = await listSales(context, { limit: LIMITS.defaultPageSize });
  return {
    view: 'merchantStaff',
    role: 'merchant',
    user: presentUser(context),
    business: presentBusiness(context, business),
    today: dayIn(now, business.timeZone),
    latestVouchers: items.map((sale) => presentBusinessVoucher(context, sale)),
    nextCursor,
  };
}
