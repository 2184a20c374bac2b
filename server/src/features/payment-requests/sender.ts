import { setTimeout as sleep } from 'node:timers/promises';

import { dueMonths, totalOpenCents } from '@ospiva/contract';
import type { Logger } from 'pino';

import { requestAddress, type RequestOutcome } from './records';
import { sendMail, type Mailer } from '../../mail/mailer';
import { monthIn } from '../../zones';
import { readAccount } from '../commission/account';
import { paymentRequestEmail } from '../commission/email';
import type { VoucherLine } from '../commission/records';
import type { AdminStores } from '../queries';

const POLL_MS = 1000;
const PAUSE_AFTER_ERROR_MS = 15_000;
/** Far longer than the mailer may take. */
const CLAIM_MS = 2 * 60_000;

interface SenderParts {
  database: AdminStores;
  mailer: Mailer;
  clock: () => Date;
  log: Logger;
}

/** The balance is read again, so that nobody is asked for what they paid while in the queue. */
async function askToPay(parts: SenderParts, merchantId: string): Promise<RequestOutcome> {
  const { database: db, clock } = parts;
  const [debtor] = await db.debtorsAdmin.list([merchantId]);
  const to = debtor && requestAddress(debtor);
  if (!to) return { status: 'skipped' };
  const account = await readAccount(db, merchantId);
  const months = dueMonths(account.months, monthIn(clock(), debtor.timeZone)).reverse();
  if (months.length === 0) return { status: 'skipped' };

  const vouchers: VoucherLine[][] = [];
  for (const { month } of months) {
    vouchers.push(await db.commission.listVoucherLines([merchantId], month));
  }
  const details = {
    to,
    language: debtor.language,
    name: debtor.billing?.legalName ?? debtor.name,
    settings: await db.settings.get(),
    operator: await db.settings.getOperator(),
    vouchers: vouchers.flat(),
  };
  const outcome = await sendMail(parts, paymentRequestEmail(details, months));
  if (outcome !== 'sent') return { status: 'failed' };
  return { status: 'sent', amountCents: totalOpenCents(months), sentAt: clock().toISOString() };
}

/** Empties the queue, one email at a time. Any number of processes may do so together. */
export async function sendPaymentRequests(parts: SenderParts, signal?: AbortSignal): Promise<void> {
  const { paymentRequests } = parts.database;
  // Its email may have gone before its process died, so only an administrator sends it again.
  await paymentRequests.failAbandoned(parts.clock());
  while (!signal?.aborted) {
    const request = await paymentRequests.claimNext(new Date(parts.clock().getTime() + CLAIM_MS));
    if (!request) return;
    await paymentRequests.finish(request, await askToPay(parts, request.merchantId));
  }
}

/** Watches the queue. Returns the function that stops it, after the email under way. */
export function startSendingPaymentRequests(parts: SenderParts): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  const pause = (ms: number): Promise<void> =>
    sleep(ms, undefined, { signal }).catch(() => undefined);

  async function watch(): Promise<void> {
    while (!signal.aborted) {
      try {
        await sendPaymentRequests(parts, signal);
        await pause(POLL_MS);
      } catch (err) {
        parts.log.warn({ err }, 'sending payment requests failed');
        await pause(PAUSE_AFTER_ERROR_MS);
      }
    }
  }

  const watching = watch();
  return () => {
    controller.abort();
    return watching;
  };
}
