import { countAgreements } from './agreement-stores';
import { customerMatches } from './business-stores';
import { balanceOf, hasBilling } from './commission-stores';
import { involving, joins } from './joins';
import { find, ordered, sum, where, type Tables } from './tables';

export function customerStores(t: Tables) {
  const join = joins(t);
  const staysInHouse = (accommodationId, today) =>
    where(t.stays, { accommodationId, voided: false })
      .map(join.stay)
      .filter((row) => row.arrival <= today && row.departure >= today && !row.customer.deleted);
  const within = ({ businessId, through, departingFrom }) =>
    t.users.flatMap((user) => {
      const customerId = user.id;
      const vouchers = where(involving(t.vouchers, businessId), { customerId });
      const stays = where(t.stays, { accommodationId: businessId, customerId, voided: false });
      const dates =
        through === 'stay'
          ? stays.map((row) => row.departure)
          : vouchers.map((row) => row.registeredLocal?.slice(0, 10) ?? row.createdOn);
      const lastDate = dates.sort().at(-1);
      const isVisible = lastDate >= (departingFrom ?? '');
      return isVisible ? [{ ...user, lastDate, voucherCount: vouchers.length }] : [];
    });

  return {
    customers: {
      find: async (scope, id) => find(within(scope), { id }),
      async list(scope, { words, presence, today }, slice) {
        const arrivals = presence === 'arriving' ? { arrival: today } : {};
        const present = where(staysInHouse(scope.businessId, today), arrivals);
        const rows = within(scope).filter(
          (row) =>
            customerMatches(row, words) && (!presence || find(present, { customerId: row.id })),
        );
        return ordered(rows, (row) => [row.lastDate, row.id], -1, slice);
      },
    },

    home: {
      async ofCustomer(customerId, since) {
        const used = where(t.vouchers, { customerId, status: 'registered' });
        return {
          stays: ordered(join.currentStays(customerId, since), (row) => [row.departure, row.id], 1),
          activeVoucher: join.voucher(find(t.vouchers, { customerId, status: 'active' })) ?? null,
          vouchersRegistered: used.length,
          savedCents: sum(used, 'discountCents'),
          currency: t.settings.currency,
        };
      },
      async ofAccommodation(id, today, now) {
        const stays = ordered(staysInHouse(id, today), (row) => row.customer.name, 1);
        const guests = (fields) => where(stays, fields).map((row) => row.customer);
        return {
          guestsInHouse: stays.length,
          arrivals: guests({ arrival: today }),
          departures: guests({ departure: today }),
          agreements: countAgreements(involving(t.agreements, id), now),
        };
      },
      async ofMerchant(id, month, now) {
        const sales = join.registrations(id, month);
        return {
          thisMonth: {
            voucherCount: sales.length,
            salesCents: sum(sales, 'purchaseCents'),
            commissionCents: sum(sales, 'commissionCents'),
          },
          balanceCents: balanceOf(t, id),
          hasBillingDetails: hasBilling(t, id),
          currency: t.settings.currency,
          agreements: countAgreements(involving(t.agreements, id), now),
          latestSales: join.registrations(id).slice(0, 3),
        };
      },
    },
  };
}
