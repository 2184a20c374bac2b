import { balanceCents, settleMonths, sumBy, type Page } from '@ospiva/contract';

import type { AccountRecord, CommissionVoucherRecord, MonthTotal, RateTotal } from './records';
import { groupBy } from '../../group-by';
import { fetchPage, mapPage, type PageRequest } from '../../paging';
import type { Stores } from '../queries';
import { lastRegisteredFirst } from '../vouchers/ordering';

export function sumMonth(month: string, lines: RateTotal[]): MonthTotal {
  return {
    month,
    voucherCount: sumBy(lines, (line) => line.voucherCount),
    salesCents: sumBy(lines, (line) => line.salesCents),
    discountCents: sumBy(lines, (line) => line.discountCents),
    totalCents: sumBy(lines, (line) => line.voucherCount * line.rateCents),
    lines,
  };
}

/** A merchant's balance, and how far each of its months is paid. */
export async function readAccount(stores: Stores, merchantId: string): Promise<AccountRecord> {
  const settledCents = await stores.ledger.settledCents(merchantId);
  const totals = groupBy(await stores.commission.listTotals(merchantId), ({ month }) => month);
  const months = [...totals].map(([month, lines]) => sumMonth(month, lines));
  return {
    balanceCents: balanceCents(months, settledCents),
    months: settleMonths(months, settledCents),
  };
}

/** A merchant's vouchers of one month with their credits, last registered first. */
export async function listAccountVouchers(
  { db }: { db: Stores },
  merchantId: string,
  month: string,
  paging: PageRequest,
): Promise<Page<CommissionVoucherRecord>> {
  const page = await fetchPage(paging, lastRegisteredFirst, (slice) =>
    db.businessVouchers.listSales(merchantId, { month }, slice),
  );
  const credits = await db.ledger.listCredits(page.items.map(({ id }) => id));
  return mapPage(page, (voucher) => ({
    credit: credits.find(({ voucherId }) => voucherId === voucher.id) ?? null,
    ...voucher,
  }));
}
