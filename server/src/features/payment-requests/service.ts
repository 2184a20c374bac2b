import { formatCents, paymentRequestForm } from '@ospiva/contract';
import type { z } from 'zod';

import { isWaiting, type PaymentRequestRecord, type RequestBatch } from './records';
import type { AdminContext } from '../../context';
import { ApiError } from '../../errors';
import { readForm } from '../../read-form';
import { recordAction } from '../audit/service';
import { listBalances } from '../balances/service';
import type { AdminStores } from '../queries';

const LATEST_BATCHES = 20;

function logRequests(
  stores: AdminStores,
  context: AdminContext,
  requests: Pick<PaymentRequestRecord, 'merchantId' | 'amountCents'>[],
): Promise<void> {
  return recordAction(
    stores,
    context,
    requests.map(({ merchantId, amountCents }) => ({
      action: 'payment_requested',
      businessId: merchantId,
      after: formatCents(amountCents),
    })),
  );
}

/** Queues an email to each of these merchants that owes for a past month. See `sender.ts`. */
export async function requestPayments(
  context: AdminContext,
  typed: z.input<typeof paymentRequestForm>,
): Promise<void> {
  const { batchId, merchantIds } = readForm(paymentRequestForm, typed);
  const chosen = new Set(merchantIds);
  const due = (await listBalances(context, { order: 'name' }))
    .filter((each) => each.canBeAsked && (merchantIds === 'all' || chosen.has(each.merchantId)))
    .map(({ merchantId, dueCents }) => ({ merchantId, amountCents: dueCents }));

  await context.db.transaction(async (stores) => {
    await stores.ledger.lock();
    if (await stores.paymentRequests.findBatch(batchId)) return;
    // Another administrator may have asked since the balances were read.
    const waiting = (await stores.paymentRequests.listLatest()).filter(isWaiting);
    const beingAsked = new Set(waiting.map(({ merchantId }) => merchantId));
    const requests = due.filter(({ merchantId }) => !beingAsked.has(merchantId));
    if (requests.length === 0) throw new ApiError('nothing_to_request');
    await stores.paymentRequests.enqueue(batchId, requests, context.now);
    await logRequests(stores, context, requests);
  });
}

export function retryFailedRequests(context: AdminContext, batchId: string): Promise<void> {
  return context.db.transaction(async (stores) => {
    await stores.ledger.lock();
    const requests = await stores.paymentRequests.requeueFailed(batchId);
    if (requests.length > 0) await logRequests(stores, context, requests);
  });
}

export async function getRequestBatch(
  { db }: AdminContext,
  batchId: string,
): Promise<(RequestBatch & { requests: (PaymentRequestRecord & { name: string })[] }) | undefined> {
  const batch = await db.paymentRequests.findBatch(batchId);
  if (!batch) return undefined;
  const requests = await db.paymentRequests.listOfBatch(batchId);
  const debtors = await db.debtorsAdmin.list(requests.map(({ merchantId }) => merchantId));
  const names = new Map(debtors.map(({ merchantId, name }) => [merchantId, name]));
  return {
    ...batch,
    requests: requests.map((request) => ({
      name: names.get(request.merchantId) ?? '',
      ...request,
    })),
  };
}

export function listRequestBatches({ db }: AdminContext): Promise<RequestBatch[]> {
  return db.paymentRequests.listBatches(LATEST_BATCHES);
}
