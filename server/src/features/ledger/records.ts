import type { LedgerEntry } from '@ospiva/contract';

export interface LedgerEntryRecord extends Omit<LedgerEntry, 'amount' | 'currency'> {
  /** The order in which entries were recorded. */
  position: number;
  merchantId: string;
  /** What it takes off the balance. A reversal's is negative. */
  amountCents: number;
}

export type NewEntry = Pick<
  LedgerEntryRecord,
  'id' | 'merchantId' | 'kind' | 'amountCents' | 'day'
> &
  Partial<Pick<LedgerEntryRecord, 'note' | 'voucherId' | 'reversesId'>>;
