import { involving, joins, tally } from './joins';
import { find, hasWords, ordered, sum, where, type Tables } from './tables';
import type { Stores } from '../../server/src/db/database';

const owed = (rows) => ({ voucherCount: rows.length, totalCents: sum(rows, 'commissionCents') });
const distinct = (values) => ordered([...new Set(values)], (value) => value, 1);

export function reportStores(t: Tables): Pick<Stores, 'customers' | 'commission' | 'home'> {
  const join = joins(t);
  const vouchersOf = (businessId, customerId) =>
    where(involving(t.vouchers, businessId), { customerId });
  const links = (businessId) =>
    t.users.flatMap(({ id, name, phone }) => {
      const vouchers = vouchersOf(businessId, id);
      const stays = where(t.stays, { accommodationId: businessId, customerId: id, voided: false });
      const lastDate = distinct([
        ...stays.map((row) => row.departure),
        ...where(vouchers, { merchantId: businessId }).map(
          (row) => row.registeredLocal?.slice(0, 10) ?? row.createdOn,
        ),
      ]).at(-1);
      return lastDate ? [{ id, name, phone, lastDate, voucherCount: vouchers.length }] : [];
    });

  return {
    customers: {
      find: async (businessId, id) => find(links(businessId), { id }),
      async list(businessId, { words, presence, today }, slice) {
        const arrivals = presence === 'arriving' ? { arrival: today } : {};
        const present = where(join.staysInHouse(businessId, today), arrivals);
        const rows = links(businessId).filter(
          ({ id, name }) =>
            hasWords(name ?? '', words) && (!presence || find(present, { customerId: id })),
        );
        return ordered(rows, (row) => [row.lastDate, row.id], -1, slice);
      },
      listVouchers: async (business, customerId, slice) =>
        ordered(vouchersOf(business.id, customerId), (row) => row.id, -1, slice).map(join.voucher),
    },

    commission: {
      async months(merchantId, only) {
        const all = join.registrations(merchantId, only);
        const months = distinct(all.map((row) => row.registeredLocal.slice(0, 7))).reverse();
        return months.map((month) => {
          const rows = join.registrations(merchantId, month);
          const lines = distinct(rows.map((row) => row.commissionCents)).map((rateCents) => ({
            rateCents,
            ...owed(where(rows, { commissionCents: rateCents })),
          }));
          return { month, lines, ...owed(rows) };
        });
      },
      listVouchers: async (merchantId, month, slice) =>
        join.registrations(merchantId, month, slice),
    },

    home: {
      async ofCustomer(customerId, since) {
        const used = where(t.vouchers, { customerId, status: 'registered' });
        return {
          stays: ordered(join.currentStays(customerId, since), (row) => [row.departure, row.id], 1),
          held: join.heldVoucher(customerId),
          savings: { voucherCount: used.length, savedCents: sum(used, 'discountCents') },
        };
      },
      async ofAccommodation(id, today) {
        const stays = join.staysInHouse(id, today);
        return {
          guests: { inHouse: stays.length, arriving: where(stays, { arrival: today }).length },
          agreements: tally(involving(t.agreements, id)),
        };
      },
      ofMerchant: async (id, month) => ({
        owed: owed(join.registrations(id, month)),
        agreements: tally(involving(t.agreements, id)),
        latest: join.registrations(id, '', { limit: 3 }),
      }),
    },
  };
}
