import { formatCents, type CommissionMonth } from '@ospiva/contract';

import type { RateTotal } from './records';
import type { Handlers } from '../../http/handler';
import { fetchPage, mapPage } from '../../paging';
import { lastRegisteredFirst } from '../vouchers/ordering';
import { presentBusinessVoucher } from '../vouchers/present';

function presentMonth(month: string, totals: RateTotal[]): CommissionMonth {
  const lines = totals.filter((total) => total.month === month);
  return {
    month,
    voucherCount: lines.reduce((sum, line) => sum + line.voucherCount, 0),
    total: formatCents(lines.reduce((sum, line) => sum + line.voucherCount * line.rateCents, 0)),
    lines: lines.map(({ voucherCount, rateCents }) => ({
      voucherCount,
      rate: formatCents(rateCents),
      total: formatCents(voucherCount * rateCents),
    })),
  };
}

export const commissionHandlers = {
  async getCommission({ db, business }, { query }) {
    const { currency, commissionCents } = await db.settings.get();
    const totals = (await db.commission.listTotals(business.id)).filter(
      ({ month }) => !query.month || month === query.month,
    );
    const months = new Set(totals.map(({ month }) => month));
    return {
      currency,
      commissionPerVoucher: formatCents(commissionCents),
      items: [...months].map((month) => presentMonth(month, totals)),
      nextCursor: null,
    };
  },

  async listCommissionVouchers(context, { query }) {
    const page = await fetchPage(query, lastRegisteredFirst, (slice) =>
      context.db.businessVouchers.listSales(context.business.id, { month: query.month }, slice),
    );
    return mapPage(page, (voucher) => presentBusinessVoucher(context, voucher));
  },
} satisfies Partial<Handlers>;
