import {
  creditForm,
  formatCents,
  paymentForm,
  readAmount,
  reversalForm,
  settleMonths,
  sumBy,
  totalOpenCents,
  type Day,
} from '@ospiva/contract';
import { v7 as newId } from 'uuid';
import type { z } from 'zod';

import type { LedgerEntryRecord, NewEntry } from './records';
import type { AdminContext } from '../../context';
import { ApiError, orNotFound } from '../../errors';
import { readForm } from '../../read-form';
import { dayIn, monthIn } from '../../zones';
import { recordAction } from '../audit/service';
import type { BalanceTotals } from '../balances/records';
import { forgetContactIfSettled } from '../debtors/service';
import type { AdminStores } from '../queries';

/** The first zone to reach each midnight. */
const EARLIEST_ZONE = 'Etc/GMT-14';

const ACTIONS = {
  payment: 'payment_recorded',
  credit: 'voucher_credited',
  reversal: 'entry_reversed',
} as const;

interface Posting {
  id: string;
  /** Whether the entry that already has this id is the one being asked for. */
  isSame(earlier: LedgerEntryRecord): boolean;
  decide(stores: AdminStores): Promise<Omit<NewEntry, 'id' | 'day'> & { day?: Day }>;
}

/** Adds an entry and logs it. Repeating its id only returns the first. */
function postOnce(
  context: AdminContext,
  { id, isSame, decide }: Posting,
): Promise<LedgerEntryRecord> {
  return context.db.transaction(async (stores) => {
    await stores.ledger.lock();
    const earlier = await stores.ledgerAdmin.find(id);
    if (earlier && !isSame(earlier)) throw new ApiError('entry_id_reused');
    if (earlier) return earlier;

    const entry = await decide(stores);
    const timeZone = await stores.ledgerAdmin.findTimeZone(entry.merchantId);
    if (!timeZone) throw new ApiError('unknown_merchant', { id: entry.merchantId });
    const today = dayIn(context.now, timeZone);
    const day = entry.day ?? today;
    if (day > today) throw ApiError.from({ code: 'future_payment', field: 'paidOn' });

    await stores.ledgerAdmin.insert([{ ...entry, id, day }], context.now);
    await recordAction(stores, context, {
      action: ACTIONS[entry.kind],
      businessId: entry.merchantId,
      subjectId: entry.reversesId ?? entry.voucherId ?? id,
      [entry.kind === 'reversal' ? 'before' : 'after']: formatCents(Math.abs(entry.amountCents)),
    });
    await forgetContactIfSettled(stores, entry.merchantId);
    return orNotFound(await stores.ledgerAdmin.find(id));
  });
}

export async function recordPayment(
  context: AdminContext,
  typed: z.input<typeof paymentForm>,
): Promise<LedgerEntryRecord> {
  const { id, merchantId, amount, paidOn, note } = readForm(paymentForm, typed);
  const { currency } = await context.db.settings.get();
  const { value: amountCents, error } = readAmount(amount, currency);
  if (!amountCents) throw ApiError.from({ code: 'amount_not_positive', ...error, field: 'amount' });

  return postOnce(context, {
    id,
    isSame: (earlier) =>
      earlier.kind === 'payment' &&
      earlier.merchantId === merchantId &&
      earlier.amountCents === amountCents &&
      earlier.day === (paidOn ?? earlier.day),
    decide: async () => ({
      kind: 'payment',
      merchantId,
      amountCents,
      day: paidOn,
      note: note || null,
    }),
  });
}

/** Undoes a payment or a credit, with an entry for the opposite amount. */
export async function reverseEntry(
  context: AdminContext,
  typed: z.input<typeof reversalForm>,
): Promise<LedgerEntryRecord> {
  const { id, entryId, note } = readForm(reversalForm, typed);
  return postOnce(context, {
    id,
    isSame: (earlier) => earlier.reversesId === entryId,
    async decide({ ledgerAdmin }) {
      const entry = await ledgerAdmin.find(entryId);
      if (!entry || entry.kind === 'reversal') throw new ApiError('unknown_entry', { id: entryId });
      if (entry.reversed) throw new ApiError('already_reversed');
      return {
        kind: 'reversal',
        merchantId: entry.merchantId,
        amountCents: -entry.amountCents,
        reversesId: entryId,
        note: note || null,
      };
    },
  });
}

/** Forgives one voucher's commission. The voucher and its month's count stay as they are. */
export async function creditVoucher(
  context: AdminContext,
  typed: z.input<typeof creditForm>,
): Promise<LedgerEntryRecord> {
  const { id, voucherId, reason } = readForm(creditForm, typed);
  return postOnce(context, {
    id,
    isSame: (earlier) => earlier.voucherId === voucherId,
    async decide({ ledger, ledgerAdmin }) {
      const voucher = await ledgerAdmin.findRegistration(voucherId);
      if (!voucher) throw new ApiError('unknown_registration', { id: voucherId });
      if (voucher.commissionCents === 0) throw new ApiError('nothing_to_credit');
      const [credit] = await ledger.listCredits([voucherId]);
      if (credit) throw new ApiError('already_credited');
      return {
        kind: 'credit',
        merchantId: voucher.merchantId,
        amountCents: voucher.commissionCents,
        voucherId,
        note: reason,
      };
    },
  });
}

/** A payment of what is open up to a month. Its note names the months, in no language. */
function paymentThrough(through: string, totals: BalanceTotals, now: Date): NewEntry {
  const open = settleMonths(totals.charges, totals.settledCents).filter(
    ({ month, openCents }) => month <= through && openCents > 0,
  );
  return {
    id: newId(),
    kind: 'payment',
    merchantId: totals.merchantId,
    amountCents: totalOpenCents(open),
    day: dayIn(now, totals.timeZone),
    note: [...new Set([open.at(-1)?.month, open[0]?.month])].join(' – '),
  };
}

/** Records, for every merchant, a payment of whatever is open up to the end of a month. */
export async function settleThrough(
  context: AdminContext,
  through: string,
): Promise<{ merchantCount: number; totalCents: number }> {
  const { db, now } = context;
  if (through > monthIn(now, EARLIEST_ZONE)) throw new ApiError('future_month', { month: through });

  return db.transaction(async (stores) => {
    await stores.ledger.lock();
    const payments = (await stores.balances.listTotals())
      .map((totals) => paymentThrough(through, totals, now))
      .filter(({ amountCents }) => amountCents > 0);

    if (payments.length > 0) {
      await stores.ledgerAdmin.insert(payments, now);
      await recordAction(stores, context, { action: 'months_settled', after: through });
      for (const merchantId of await stores.balances.listDeletedDebtorIds()) {
        await forgetContactIfSettled(stores, merchantId);
      }
    }
    return {
      merchantCount: payments.length,
      totalCents: sumBy(payments, (payment) => payment.amountCents),
    };
  });
}
