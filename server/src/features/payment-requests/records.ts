import type { PaymentRequestRow } from '../../db/tables/commission';
import type { Debtor } from '../debtors/records';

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

/** A deleted merchant can no longer correct its billing email, which no code ever proved. */
export function requestAddress({ closed, billing, email }: Debtor): string | null {
  return closed ? email : (billing?.email ?? email);
}
