import { joins } from './joins';
import { find, ordered, sum, type Tables } from './tables';

export const balanceOf = (t: Tables, merchantId) =>
  sum(joins(t).registrations(merchantId), 'commissionCents');

export function commissionStores(t: Tables) {
  const join = joins(t);
  return {
    commission: {
      async listTotals(merchantId, onlyMonth) {
        const totals = [];
        for (const sale of join.registrations(merchantId, onlyMonth)) {
          const key = { month: sale.registeredLocal.slice(0, 7), rateCents: sale.commissionCents };
          if (!find(totals, key)) totals.push({ ...key, voucherCount: 0 });
          find(totals, key).voucherCount++;
        }
        return ordered(totals, (row) => [row.month, -row.rateCents], -1);
      },
    },
  };
}
