import type { Knex } from 'knex';

import type { PaymentRequestRecord, RequestBatch, RequestOutcome } from './records';
import { Queries, toInstant } from '../../db/queries';
import type { Timestamp } from '../../db/tables/columns';
import type { PaymentRequestRow } from '../../db/tables/commission';

type BatchRow = Omit<RequestBatch, 'requestedAt'> & { requested_at: Timestamp };
type NewRequest = Pick<PaymentRequestRecord, 'merchantId' | 'amountCents'>;

function toRequest(row: PaymentRequestRow): PaymentRequestRecord {
  return {
    batchId: row.batch_id,
    merchantId: row.merchant_id,
    status: row.status,
    amountCents: row.amount_cents,
    requestedAt: toInstant(row.requested_at),
    sentAt: row.sent_at && toInstant(row.sent_at),
  };
}

function toBatch({ requested_at, ...counts }: BatchRow): RequestBatch {
  return { requestedAt: toInstant(requested_at), ...counts };
}

export class PaymentRequestQueries extends Queries {
  /** The last request to one merchant, or to each. */
  async listLatest(merchantId?: string): Promise<PaymentRequestRecord[]> {
    const latest = this.knex('payment_requests')
      .where('merchant_id', this.knex.ref('businesses.id'))
      .orderBy('position', 'desc')
      .limit(1);
    const query = this.knex('businesses')
      .crossJoin(this.knex.raw('lateral ? as request', [latest]))
      .where({ type: 'merchant' })
      .select<PaymentRequestRow[]>('request.*');
    if (merchantId) query.where({ id: merchantId });
    return (await query).map(toRequest);
  }

  async listOfMerchant(merchantId: string): Promise<PaymentRequestRecord[]> {
    const query = this.knex('payment_requests').where({ merchant_id: merchantId });
    return (await query.orderBy('position', 'desc')).map(toRequest);
  }

  async listOfBatch(batchId: string): Promise<PaymentRequestRecord[]> {
    const query = this.knex('payment_requests').where({ batch_id: batchId });
    return (await query.orderBy('position')).map(toRequest);
  }

  async findBatch(id: string): Promise<RequestBatch | undefined> {
    const [row] = await this.#batches().where({ batch_id: id });
    return row && toBatch(row);
  }

  async listBatches(limit: number): Promise<RequestBatch[]> {
    return (await this.#batches().orderByRaw('min(position) desc').limit(limit)).map(toBatch);
  }

  async enqueue(batchId: string, requests: NewRequest[], now: Date): Promise<void> {
    const rows = requests.map(({ merchantId, amountCents }) => ({
      batch_id: batchId,
      merchant_id: merchantId,
      status: 'queued',
      amount_cents: amountCents,
      requested_at: now,
    }));
    await this.knex.batchInsert('payment_requests', rows);
  }

  /** Queues a batch's failed requests again, but skips those whose merchant has a later one. */
  async requeueFailed(batchId: string): Promise<PaymentRequestRecord[]> {
    const failed = this.knex('payment_requests').where({ batch_id: batchId, status: 'failed' });
    const later = this.knex('payment_requests as later')
      .where('later.merchant_id', this.knex.ref('payment_requests.merchant_id'))
      .where('later.position', '>', this.knex.ref('payment_requests.position'));
    await failed.clone().whereExists(later).update({ status: 'skipped' });
    return (await failed.update({ status: 'queued' }, '*')).map(toRequest);
  }

  /** Takes the oldest queued request, which no other process can then take. */
  async claimNext(until: Date): Promise<PaymentRequestRecord | undefined> {
    const next = this.knex('payment_requests')
      .where({ status: 'queued' })
      .orderBy('position')
      .limit(1)
      .forUpdate()
      .skipLocked()
      .select('position');
    const [row] = await this.knex('payment_requests')
      .where('position', next)
      .update({ status: 'sending', sending_until: until }, '*');
    return row && toRequest(row);
  }

  async finish(request: PaymentRequestRecord, outcome: RequestOutcome): Promise<void> {
    await this.knex('payment_requests')
      .where({ batch_id: request.batchId, merchant_id: request.merchantId })
      .update({
        status: outcome.status,
        amount_cents: outcome.amountCents,
        sent_at: outcome.sentAt,
      });
  }

  async failAbandoned(now: Date): Promise<void> {
    await this.knex('payment_requests')
      .where({ status: 'sending' })
      .where('sending_until', '<', now)
      .update({ status: 'failed' });
  }

  #batches(): Knex.QueryBuilder<PaymentRequestRow, BatchRow[]> {
    const counts = this.knex.raw(`count(*) as total,
      count(*) filter (where status in ('queued', 'sending')) as waiting,
      count(*) filter (where status = 'sent') as sent,
      count(*) filter (where status = 'failed') as failed,
      count(*) filter (where status = 'skipped') as skipped`);
    return this.knex('payment_requests')
      .groupBy('batch_id', 'requested_at')
      .select<BatchRow[]>('batch_id as id', 'requested_at', counts);
  }
}
