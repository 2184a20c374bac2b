import type { PaymentRequestRow } from '../../db/tables/commission';

/** One email that asks one merchant to pay. */
export interface PaymentRequestRecord {
  batchId: string;
  merchantId: string;
  status: PaymentRequestRow['status'];
  amountCents: number;
  requestedAt: string;
  sentAt: string | null;
}

export type RequestOutcome = Pick<PaymentRequestRecord, 'status'> &
  Partial<Pick<PaymentRequestRecord, 'amountCents' | 'sentAt'>>;

/** The requests that an administrator made together, counted by how far they have got. */
export interface RequestBatch {
  id: string;
  requestedAt: string;
  total: number;
  waiting: number;
  sent: number;
  failed: number;
  skipped: number;
}

export function isWaiting({ status }: PaymentRequestRecord): boolean {
  return status === 'queued' || status === 'sending';
}
