import { formatCents, type CommissionMonth } from '@ospiva/contract';

import type { MonthRecord } from './records';

export function presentMonth(month: MonthRecord): CommissionMonth {
  return {
    month: month.month,
    voucherCount: month.voucherCount,
    total: formatCents(month.totalCents),
    open: formatCents(month.openCents),
    status: month.status,
    sales: formatCents(month.salesCents),
    discounts: formatCents(month.discountCents),
    lines: month.lines.map(({ voucherCount, rateCents }) => ({
      voucherCount,
      rate: formatCents(rateCents),
      total: formatCents(voucherCount * rateCents),
    })),
  };
}
