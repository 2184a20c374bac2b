import { joins } from './joins';
import { find, ordered, sum, where, without, type Tables } from './tables';
import { fullAddress } from '../../server/src/features/debtors/identity';

// Only the back office writes entries, and it needs PostgreSQL. So here the ledger is empty.
export const balanceOf = (t: Tables, merchantId) =>
  sum(joins(t).registrations(merchantId), 'commissionCents');

export const hasBilling = (t: Tables, merchantId) => Boolean(find(t.billing, { merchantId }));

function groups(rows, keyOf) {
  return [...new Set(rows.map(keyOf))].map((key) => rows.filter((row) => keyOf(row) === key));
}

export function commissionStores(t: Tables) {
  t.billing ??= [];
  t.formerIdentities ??= [];
  t.debtorContacts ??= [];
  t.suspendedAddresses ??= [];
  const join = joins(t);
  const monthOf = (sale) => sale.registeredLocal.slice(0, 7);

  return {
    commission: {
      async listTotals(merchantId) {
        const rateOf = (sale) => `${monthOf(sale)} ${sale.commissionCents}`;
        const totals = groups(join.registrations(merchantId), rateOf).map((sales) => ({
          month: monthOf(sales[0]),
          rateCents: sales[0].commissionCents,
          voucherCount: sales.length,
          salesCents: sum(sales, 'purchaseCents'),
          discountCents: sum(sales, 'discountCents'),
        }));
        return ordered(totals, (row) => row.rateCents, 1);
      },
      async listAccommodations(merchantId, month) {
        const sources = groups(
          join.registrations(merchantId, month),
          (sale) => sale.accommodationId,
        );
        const totals = sources.map((sales) => ({
          accommodation: sales[0].accommodation,
          voucherCount: sales.length,
        }));
        return ordered(totals, (row) => [-row.voucherCount, row.accommodation.id], 1);
      },
      listVoucherLines: async (merchantIds, month) =>
        merchantIds
          .flatMap((merchantId) => join.registrations(merchantId, month).reverse())
          .map((sale) => ({ ...sale, month, voucherId: sale.id, creditReason: null })),
    },

    ledger: {
      lock: async () => undefined,
      settledCents: async () => 0,
      list: async () => [],
      listCredits: async () => [],
    },

    billing: {
      find: async (merchantId) => find(t.billing, { merchantId })?.details,
      async save(merchantId, details) {
        t.billing = [...without(t.billing, { merchantId }), { merchantId, details }];
      },
      async delete(merchantId) {
        t.billing = without(t.billing, { merchantId });
      },
    },

    debtors: {
      async keepIdentity(merchant) {
        const { id: merchantId, name } = merchant;
        if (join.registrations(merchantId).length === 0) return;
        const billing = find(t.billing, { merchantId })?.details;
        t.formerIdentities.push({ merchantId, name, address: fullAddress(merchant), billing });
      },
      async eraseFormerEmails(merchantId) {
        for (const row of where(t.formerIdentities, { merchantId })) {
          row.billing &&= { ...row.billing, email: null, eInvoiceAddress: null };
        }
      },
      async keepContact(merchantId, email) {
        t.debtorContacts.push({ merchantId, email });
      },
      hasContact: async (merchantId) => Boolean(find(t.debtorContacts, { merchantId })),
      async deleteContact(merchantId) {
        t.debtorContacts = without(t.debtorContacts, { merchantId });
      },
    },

    suspensions: {
      async keepAddress(emailHash, businessId) {
        t.suspendedAddresses.push({ emailHash, businessId });
      },
      async forgetAddresses(emailHash, businessId) {
        t.suspendedAddresses = without(without(t.suspendedAddresses, { emailHash }), {
          businessId,
        });
      },
      isSuspended: async (emailHash) =>
        where(t.suspendedAddresses, { emailHash }).some(
          (row) => !join.business(row.businessId).active,
        ),
      async suspendBusinessOf(ownerId) {
        find(t.businesses, { ownerId }).active = false;
      },
    },
  };
}
