import type { Language, Role, SignOutReason, StaffMember } from '@ospiva/contract';

import type { Timestamp } from './columns';

export interface UserRow {
  id: string;
  email: string | null;
  role: Role | null;
  /** Set for staff. An owner is named by the business's `owner_id`. */
  employer_id: string | null;
  name: string | null;
  search_text: string;
  phone: string | null;
  customer_code: string | null;
  language: Language;
  created_at: Timestamp;
  deleted: boolean;
}

export type UserLabelRow = Pick<UserRow, 'id' | 'name' | 'employer_id' | 'deleted'>;

interface SignInCodeRow {
  email_hash: string;
  code_hash: string;
  purpose: string;
  seed: string | null;
  resend_until: Timestamp | null;
  expires_at: Timestamp;
}

interface SessionRow {
  id: string;
  user_id: string;
  last_refresh_hash: string | null;
  device_model: string | null;
  ended_because: SignOutReason | null;
  expires_at: Timestamp;
}

interface TokenRow {
  refresh_hash: string;
  access_hash: string;
  parent_hash: string | null;
  family_hash: string | null;
  position: number;
  session_id: string;
  access_expires_at: Timestamp;
  expires_at: Timestamp;
}

export interface StaffMemberRow {
  id: string;
  business_id: string;
  email: string;
  name: string;
  user_id: string | null;
  invited_at: Timestamp;
  email_status: StaffMember['emailStatus'];
  expires_at: Timestamp | null;
}

declare module 'knex/types/tables' {
  interface Tables {
    users: UserRow;
    user_labels: UserLabelRow;
    sign_in_codes: SignInCodeRow;
    sessions: SessionRow;
    tokens: TokenRow;
    staff_members: StaffMemberRow;
    rate_limits: { key: string; points: number; expire: number | null };
  }
}
