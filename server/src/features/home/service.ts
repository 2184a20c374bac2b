import {
  formatCents,
  isOpenStay,
  type AccommodationHome,
  type CustomerHome,
  type MerchantHome,
} from '@ospiva/contract';

import type { BusinessContext, UserContext } from '../../context';
import { dayIn, earliestToday, monthIn } from '../../zones';
import { presentBusiness } from '../businesses/present';
import { presentUser } from '../profile/present';
import { presentStay } from '../stays/present';
import { presentBusinessVoucher, presentOwnVoucher } from '../vouchers/present';

export async function customerHome(context: UserContext): Promise<CustomerHome> {
  const { db, user, now, currency } = context;
  const home = await db.home.ofCustomer(user.id, earliestToday(now));
  const stays = home.stays.map((stay) => presentStay(context, stay));
  const [nextStay = null] = stays
    .filter((stay) => stay.status === 'upcoming')
    .sort((a, b) => a.arrival.localeCompare(b.arrival));
  const [latestCheckIn = null] = stays
    .filter((stay) => isOpenStay(stay.status))
    .sort((a, b) => b.id.localeCompare(a.id));
  const held = home.held && presentOwnVoucher(context, home.held);
  return {
    view: 'customer',
    role: 'customer',
    user: presentUser(context),
    business: null,
    activeStays: stays.filter((stay) => stay.status === 'active'),
    nextStay,
    latestCheckIn,
    activeVoucher: held?.status === 'active' ? held : null,
    vouchersRegistered: home.savings.voucherCount,
    saved: formatCents(home.savings.savedCents),
    currency,
  };
}

export async function accommodationHome(context: BusinessContext): Promise<AccommodationHome> {
  const { db, business, now } = context;
  const today = dayIn(now, business.timeZone);
  const { guests, agreements } = await db.home.ofAccommodation(business.id, today);
  return {
    view: 'accommodation',
    role: 'accommodation',
    user: presentUser(context),
    business: presentBusiness(context, business),
    today,
    guestsInHouse: guests.inHouse,
    arrivalsToday: guests.arriving,
    agreements,
  };
}

export async function merchantHome(context: BusinessContext): Promise<MerchantHome> {
  const { db, business, now, currency } = context;
  const month = monthIn(now, business.timeZone);
  const { owed, agreements, latest } = await db.home.ofMerchant(business.id, month);
  return {
    view: 'merchant',
    role: 'merchant',
    user: presentUser(context),
    business: presentBusiness(context, business),
    month,
    vouchersThisMonth: owed.voucherCount,
    commissionOwed: formatCents(owed.totalCents),
    currency,
    agreements,
    latestVouchers: latest.map((voucher) => presentBusinessVoucher(context, voucher)),
  };
}
