import { balanceCents, dueMonths, settleMonths, totalOpenCents } from '@ospiva/contract';

import type { BalanceTotals, MerchantAccount, MerchantBalance } from './records';
import type { AdminContext } from '../../context';
import { monthIn } from '../../zones';
import { readAccount } from '../commission/account';
import type { Debtor } from '../debtors/records';
import { isWaiting, type PaymentRequestRecord } from '../payment-requests/records';

function byMerchant<Item extends { merchantId: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.merchantId, item]));
}

function toBalance(
  debtor: Debtor,
  { charges = [], settledCents = 0 }: Partial<BalanceTotals>,
  lastRequest: PaymentRequestRecord | null,
  now: Date,
): MerchantBalance {
  const openMonths = settleMonths(charges, settledCents).filter(({ openCents }) => openCents > 0);
  const dueCents = totalOpenCents(dueMonths(openMonths, monthIn(now, debtor.timeZone)));
  return {
    balanceCents: balanceCents(charges, settledCents),
    dueCents,
    openMonths,
    openSince: openMonths.at(-1)?.month ?? null,
    canBeAsked: dueCents > 0 && debtor.email !== null && !(lastRequest && isWaiting(lastRequest)),
    lastRequest,
    ...debtor,
  };
}

function oldestDebtFirst(
  { openSince: a }: MerchantBalance,
  { openSince: b }: MerchantBalance,
): number {
  if (a === b) return 0;
  return b === null || (a !== null && a < b) ? -1 : 1;
}

/** Every merchant, but for the deleted ones of which nothing is kept. */
export async function listBalances(
  { db, now }: AdminContext,
  { merchantId, order = 'debt' }: { merchantId?: string; order?: 'debt' | 'name' } = {},
): Promise<MerchantBalance[]> {
  const [debtors, totals, requests] = await Promise.all([
    db.debtorsAdmin.list(merchantId ? [merchantId] : undefined),
    db.balances.listTotals(merchantId).then(byMerchant),
    db.paymentRequests.listLatest(merchantId).then(byMerchant),
  ]);
  const balances = debtors
    .map((debtor) => {
      const id = debtor.merchantId;
      return toBalance(debtor, totals.get(id) ?? {}, requests.get(id) ?? null, now);
    })
    .filter((each) => !each.closed || each.history.length > 0 || each.balanceCents !== 0);
  return order === 'debt' ? balances.sort(oldestDebtFirst) : balances;
}

export async function getAccount(
  context: AdminContext,
  merchantId: string,
): Promise<MerchantAccount | undefined> {
  const { db } = context;
  const [balance] = await listBalances(context, { merchantId });
  return (
    balance && {
      ...balance,
      months: (await readAccount(db, merchantId)).months,
      entries: await db.ledger.list(merchantId),
      requests: await db.paymentRequests.listOfMerchant(merchantId),
    }
  );
}
