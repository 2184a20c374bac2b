import { formatCents, type CommissionMonth } from '@ospiva/contract';
import { z } from 'zod';

import type { Handlers } from '../../http/handler';
import { fetchPage, keyPart, mapPage, type Ordering } from '../../paging';
import { presentInstant } from '../present';
import type { MonthRecord, RegistrationKey } from './records';
import { presentBusinessVoucher } from '../vouchers/present';
import type { BusinessVoucherRecord } from '../vouchers/records';

const lastRegisteredFirst: Ordering<BusinessVoucherRecord, RegistrationKey> = {
  key: z.tuple([keyPart.instant, keyPart.id]),
  keyOf: ({ registeredAt, id }) => [presentInstant(registeredAt as string), id],
};

function presentMonth({ month, voucherCount, totalCents, lines }: MonthRecord): CommissionMonth {
  return {
    month,
    voucherCount,
    total: formatCents(totalCents),
    lines: lines.map((line) => ({
      voucherCount: line.voucherCount,
      rate: formatCents(line.rateCents),
      total: formatCents(line.totalCents),
    })),
  };
}

export const commissionHandlers = {
  getCommission: async ({ db, business, currency, commissionCents }, { query }) => ({
    currency,
    commissionPerVoucher: formatCents(commissionCents),
    items: (await db.commission.months(business.id, query.month)).map(presentMonth),
    nextCursor: null,
  }),

  async listCommissionVouchers(context, { query }) {
    const page = await fetchPage(query, lastRegisteredFirst, (slice) =>
      context.db.commission.listVouchers(context.business.id, query.month, slice),
    );
    return mapPage(page, (voucher) => presentBusinessVoucher(context, voucher));
  },
} satisfies Partial<Handlers>;
