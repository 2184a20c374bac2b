import type { Language } from '@ospiva/contract';

import type { Timestamp } from './columns';

export interface SettingsRow {
  commission_cents: number;
  currency: string;
  how_to_pay: string | null;
  tax_note: string | null;
}

export interface OperatorRow {
  name: string | null;
  address: string | null;
  email: string | null;
  phone: string | null;
  app_store_url: string | null;
  play_store_url: string | null;
}

export interface AuditRow {
  id: number;
  created_at: Timestamp;
  administrator: string | null;
  action: string;
  business_id: string | null;
  user_id: string | null;
  subject_id: string | null;
  old_value: string | null;
  new_value: string | null;
}

export interface ReportRow {
  id: string;
  reporter_id: string;
  business_id: string;
  agreement_id: string | null;
  reason: string;
  created_at: Timestamp;
  closed_at: Timestamp | null;
}

declare module 'knex/types/tables' {
  interface Tables {
    settings: SettingsRow;
    operator: OperatorRow;
    terms: { language: Language; text: string };
    administrators: { email: string; added_at: Timestamp };
    administrator_sessions: { token_hash: string; email: string; expires_at: Timestamp };
    audit_log: AuditRow;
    reports: ReportRow;
  }
}
