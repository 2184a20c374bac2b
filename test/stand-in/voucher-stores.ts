import { involving, joins } from './joins';
import { find, ordered, update, where, type Tables } from './tables';

const UNREGISTERED = {
  registeredAt: null,
  registeredLocal: null,
  registeredBy: null,
  purchaseCents: null,
  discountCents: null,
  commissionCents: null,
};

export function voucherStores(t: Tables) {
  const join = joins(t);
  const insert = (rows, row) => rows[rows.push(JSON.parse(JSON.stringify(row))) - 1];
  const findKey = (userId, key) => find(t.idempotencyKeys, { userId, key });
  const newestFirst = (rows, slice) => ordered(rows, (row) => row.id, -1, slice).map(join.voucher);
  const findOverlap = async ({ id, customerId, accommodationId, arrival, departure }) => {
    const rows = where(t.stays, { customerId, accommodationId, voided: false }).filter(
      (row) => row.id !== id && row.arrival <= departure && row.departure >= arrival,
    );
    return join.stay(ordered(rows, (row) => row.arrival, 1)[0]);
  };

  return {
    idempotency: {
      claim: async (key, recordId) =>
        !findKey(key.userId, key.key) && t.idempotencyKeys.push({ ...key, recordId }) > 0,
      find: async (userId, key) => findKey(userId, key),
    },

    stays: {
      find: async (id, accommodationId) => join.stay(find(t.stays, { id, accommodationId })),
      async listOfGuest(accommodationId, customerId) {
        const rows = where(t.stays, { accommodationId, customerId });
        return ordered(rows, (row) => [row.departure, row.id], -1).map(join.stay);
      },
      findOverlap,
      listCurrent: async (customerId, since) => join.currentStays(customerId, since),
      insert: async (stay) =>
        !(await findOverlap(stay)) && Boolean(insert(t.stays, { ...stay, voided: false })),
      update: async (id, changes) => update(find(t.stays, { id }), changes),
    },

    activation: {
      async lockParties(customerId, merchantId, since) {
        const merchant = find(t.businesses, { id: merchantId, closed: false });
        const agreements = where(t.agreements, { merchantId, status: 'active' });
        return merchant && { merchant, stays: join.currentStays(customerId, since), agreements };
      },
      async insert(voucher) {
        if (find(t.vouchers, { customerId: voucher.customerId, status: 'active' }))
          return undefined;
        return join.voucher(insert(t.vouchers, { ...voucher, ...UNREGISTERED, status: 'active' }));
      },
    },

    vouchers: {
      find: async (id, customerId) => join.voucher(find(t.vouchers, { id, customerId })),
      list: async (customerId, slice) => newestFirst(where(t.vouchers, { customerId }), slice),
      lockActive: async (party, partyId) =>
        where(t.vouchers, { [`${party}Id`]: partyId, status: 'active' }),
      setStatus: async (id, status) => update(find(t.vouchers, { id }), { status }),
      setExpiry: async (id, expiresOn, expiresAt) =>
        update(find(t.vouchers, { id }), { expiresOn, expiresAt }),
    },

    businessVouchers: {
      find: async (id, business) => join.voucher(find(involving(t.vouchers, business.id), { id })),
      listOfCustomer: async (business, customerId, slice) =>
        newestFirst(where(involving(t.vouchers, business.id), { customerId }), slice),
      async listSales(merchantId, { month, since, cashierId }, slice) {
        const rows = join
          .registrations(merchantId, month)
          .filter((row) => !since || row.registeredAt >= since.toJSON())
          .filter((row) => !cashierId || row.registeredBy === cashierId);
        return ordered(rows, (row) => [row.registeredAt, row.id], -1, slice);
      },
    },

    till: {
      findByCode: async (code) => join.voucher(find(t.vouchers, { code })),
      async register({ id, code, merchantId, now, idempotencyKey: key, ...sale }) {
        const row = find(t.vouchers, { id, code, merchantId, status: 'active' });
        if (!row || row.expiresAt < now.toJSON() || findKey(key?.userId, key?.key))
          return undefined;
        if (key) t.idempotencyKeys.push({ ...key, recordId: id });
        update(row, {
          status: 'registered',
          registeredAt: now,
          registeredLocal: sale.local,
          registeredBy: sale.cashierId,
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
