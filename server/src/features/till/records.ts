import type { IdempotencyKey } from '../idempotency/records';

export interface Registration {
  id: string;
  code: string;
  merchantId: string;
  cashierId: string;
  now: Date;
  /** The merchant's clock, which fixes the commission month. */
  local: string;
  purchaseCents: number;
  /** The discount on this bill at 1%, 2% and so on. The voucher's own percent picks one. */
  discountsByPercent: number[];
  idempotencyKey: IdempotencyKey | null;
}
