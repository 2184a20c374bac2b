import type { Day, EntryKind } from '@ospiva/contract';

import type { Timestamp } from './columns';

export interface LedgerEntryRow {
  id: string;
  position: number;
  merchant_id: string;
  kind: EntryKind;
  amount_cents: number;
  day: Day;
  note: string | null;
  voucher_id: string | null;
  reverses_id: string | null;
  created_at: Timestamp;
}

export interface PaymentRequestRow {
  batch_id: string;
  merchant_id: string;
  position: number;
  /** A request is skipped if nothing is due any more when its turn comes. */
  status: 'queued' | 'sending' | 'sent' | 'failed' | 'skipped';
  amount_cents: number;
  requested_at: Timestamp;
  /** If it is still being sent after this, its process has died. */
  sending_until: Timestamp | null;
  sent_at: Timestamp | null;
}

export interface BillingRow {
  merchant_id: string;
  legal_name: string;
  tax_number: string;
  address: string;
  postcode: string;
  city: string;
  country: string;
  /** Null only in the former identities of a deleted merchant that owes nothing. */
  email: string | null;
  e_invoice_address: string | null;
}

export interface FormerIdentityRow {
  position: number;
  merchant_id: string;
  name: string;
  address: string;
  billing: BillingRow | null;
  vouchers_so_far: number;
  /** Null for a merchant deleted under release 1.0.0, which kept no date. */
  replaced_at: Timestamp | null;
}

declare module 'knex/types/tables' {
  interface Tables {
    ledger_entries: LedgerEntryRow;
    voucher_credits: LedgerEntryRow;
    payment_requests: PaymentRequestRow;
    billing_details: BillingRow;
    former_identities: FormerIdentityRow;
    debtor_contacts: { merchant_id: string; email: string };
    suspended_addresses: { email_hash: string; business_id: string };
  }
}
