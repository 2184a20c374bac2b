import { joins } from './joins';
import { find, ordered, update, where, type Tables } from './tables';
import type { Stores } from '../../server/src/db/database';

const UNREGISTERED = {
  registeredAt: null,
  registeredLocal: null,
  purchaseCents: null,
  discountCents: null,
  commissionCents: null,
};

export function voucherStores(t: Tables): Pick<Stores, 'stays' | 'vouchers' | 'till'> {
  const join = joins(t);
  const insert = (rows, row) => rows[rows.push(JSON.parse(JSON.stringify(row))) - 1];
  const good = (fields, now) =>
    where(t.vouchers, { ...fields, status: 'active' }).filter(
      (row) => row.expiresAt >= now.toJSON(),
    );
  const findOverlap = async ({ id, customerId, accommodationId, arrival, departure }) => {
    const rows = where(t.stays, { customerId, accommodationId, voided: false }).filter(
      (row) => row.id !== id && row.arrival <= departure && row.departure >= arrival,
    );
    const [first] = ordered(rows, (row) => row.arrival, 1);
    return first && { stayId: first.id, arrival: first.arrival, departure: first.departure };
  };

  return {
    stays: {
      find: async (id, accommodationId) => join.stay(find(t.stays, { id, accommodationId })),
      async listAt(accommodationId, customerId) {
        const rows = where(t.stays, { accommodationId, customerId });
        return ordered(rows, (row) => [row.departure, row.id], -1).map(join.stay);
      },
      lodgingsOf: async (customerId, since) => join.lodgings(customerId, since),
      async insert(stay) {
        if (await findOverlap(stay)) return undefined;
        return join.stay(insert(t.stays, { ...stay, voided: false }));
      },
      findOverlap,
      update: async (id, changes) => update(find(t.stays, { id }), changes),
    },

    vouchers: {
      holdFacts: async (customerId, merchantId, since) => ({
        merchant: find(t.businesses, { id: merchantId }) ?? null,
        stays: join.lodgings(customerId, since),
        agreements: where(t.agreements, { merchantId, status: 'active' }),
        held: join.heldVoucher(customerId),
      }),
      insert: async (voucher) =>
        join.voucher(insert(t.vouchers, { ...voucher, ...UNREGISTERED, status: 'active' })),
      find: async (id, customerId) => join.voucher(find(t.vouchers, { id, customerId })),
      list: async (customerId, slice) =>
        ordered(where(t.vouchers, { customerId }), (row) => row.id, -1, slice).map(join.voucher),
      async cancel(id, customerId, now) {
        const [row] = good({ id, customerId }, now);
        if (row) row.status = 'cancelled';
        return join.voucher(row);
      },
      async closeActive(party, partyId, now) {
        const fields = { [`${party}Id`]: partyId };
        for (const row of good(fields, now)) row.status = 'cancelled';
        for (const row of where(t.vouchers, { ...fields, status: 'active' }))
          row.status = 'expired';
      },
      lockActive: async (party, partyId, now) => good({ [`${party}Id`]: partyId }, now),
      setExpiry: async (id, expiresOn, expiresAt) =>
        update(find(t.vouchers, { id }), { expiresOn, expiresAt }),
    },

    till: {
      findByCode: async (code) => join.voucher(find(t.vouchers, { code })),
      find: async (id, merchantId) => join.voucher(find(t.vouchers, { id, merchantId })),
      async register({ id, code, merchantId, now, attempt, ...sale }) {
        const [row] = good({ id, code, merchantId }, now);
        if (!row || find(t.attempts, { userId: attempt?.userId, key: attempt?.key }))
          return undefined;
        if (attempt) t.attempts.push({ ...attempt, recordId: id });
        update(row, {
          status: 'registered',
          registeredAt: now,
          registeredLocal: sale.local,
          purchaseCents: sale.purchaseCents,
          discountCents: sale.discountsByPercent[row.discountPercent - 1],
          commissionCents: t.settings.commissionCents,
        });
        return join.voucher(row);
      },
      correct: async (id, purchaseCents, discountCents) =>
        update(find(t.vouchers, { id }), { purchaseCents, discountCents }),
    },
  };
}
