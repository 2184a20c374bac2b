import { dueMonths, formatCents, totalOpenCents } from '@ospiva/contract';
import { z } from 'zod';

import { listAccountVouchers, readAccount, sumMonth } from './account';
import { presentMonth } from './present';
import type { MonthRecord } from './records';
import { emailStatement } from './service';
import type { Handlers } from '../../http/handler';
import { fetchPage, keyPart, mapPage, type Ordering } from '../../paging';
import { monthIn } from '../../zones';
import { billingHandlers } from '../billing/handlers';
import { presentBusinessLabel } from '../businesses/present';
import type { LedgerEntryRecord } from '../ledger/records';
import { presentBusinessVoucher } from '../vouchers/present';

const lastRecordedFirst: Ordering<LedgerEntryRecord, [number]> = {
  key: z.tuple([keyPart.rank]),
  keyOf: ({ position }) => [position],
};

function emptyMonth(month: string): MonthRecord {
  return { openCents: 0, status: 'paid', ...sumMonth(month, []) };
}

export const commissionHandlers = {
  async getCommission({ db, business, now }, { query }) {
    const { currency, commissionCents, taxNote, howToPay } = await db.settings.get();
    const { balanceCents, months } = await readAccount(db, business.id);
    const currentMonth = monthIn(now, business.timeZone);
    return {
      currency,
      commissionPerVoucher: formatCents(commissionCents),
      taxNote,
      howToPay,
      currentMonth,
      balance: formatCents(balanceCents),
      due: formatCents(totalOpenCents(dueMonths(months, currentMonth))),
      items: months.filter(({ month }) => !query.month || month === query.month).map(presentMonth),
      nextCursor: null,
    };
  },

  async listCommissionVouchers(context, { query }) {
    const page = await listAccountVouchers(context, context.business.id, query.month, query);
    return mapPage(page, (voucher) => ({
      creditReason: voucher.credit?.note ?? null,
      ...presentBusinessVoucher(context, voucher),
    }));
  },

  async listLedgerEntries({ db, business }, { query }) {
    const { currency } = await db.settings.get();
    const page = await fetchPage(query, lastRecordedFirst, (slice) =>
      db.ledger.list(business.id, slice),
    );
    return mapPage(page, (entry) => ({
      amount: formatCents(entry.amountCents),
      currency,
      ...entry,
    }));
  },

  async getStatement(context, { query }) {
    const { db, business } = context;
    const { currency } = await db.settings.get();
    const { months } = await readAccount(db, business.id);
    const sources = await db.commission.listAccommodations(business.id, query.month);
    return {
      currency,
      accommodations: sources.map(({ accommodation, voucherCount }) => ({
        accommodation: presentBusinessLabel(context, accommodation),
        voucherCount,
      })),
      ...presentMonth(months.find(({ month }) => month === query.month) ?? emptyMonth(query.month)),
    };
  },

  emailStatement: (context, { body }) => emailStatement(context, body.month),

  ...billingHandlers,
} satisfies Partial<Handlers>;
