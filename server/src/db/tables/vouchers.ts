import type { Day, VoucherStatus } from '@ospiva/contract';

import type { Timestamp } from './columns';

export interface StayRow {
  id: string;
  customer_id: string;
  accommodation_id: string;
  arrival: Day;
  departure: Day;
  voided: boolean;
  created_by: string;
  created_at: Timestamp;
}

export interface VoucherRow {
  id: string;
  code: string;
  customer_id: string;
  merchant_id: string;
  accommodation_id: string;
  stay_id: string;
  agreement_id: string;
  discount_percent: number;
  conditions: string | null;
  status: VoucherStatus;
  created_at: Timestamp;
  created_on: Day;
  expires_at: Timestamp;
  expires_on: Day;
  registered_at: Timestamp | null;
  registered_local: string | null;
  registered_by: string | null;
  commission_month: string | null;
  purchase_cents: number | null;
  discount_cents: number | null;
  commission_cents: number | null;
}

interface IdempotencyKeyRow {
  user_id: string;
  key: string;
  fingerprint: string;
  record_id: string;
  expires_at: Timestamp;
}

declare module 'knex/types/tables' {
  interface Tables {
    stays: StayRow;
    vouchers: VoucherRow;
    idempotency_keys: IdempotencyKeyRow;
  }
}
