import type { AgreementStatus, BusinessRole } from '@ospiva/contract';

import type { Timestamp } from './columns';

export interface AgreementRow {
  id: string;
  accommodation_id: string;
  merchant_id: string;
  status: AgreementStatus;
  message: string | null;
  email_sent: boolean;
  /** While this is in the future, a request is sending the email. */
  email_sending_until: Timestamp | null;
  created_at: Timestamp;
  responded_at: Timestamp | null;
  ended_at: Timestamp | null;
  ended_by: BusinessRole | null;
}

export interface AgreementSummaryRow extends AgreementRow {
  blocked: boolean;
  voucher_count: number;
  saved_cents: number;
  partner_voucher_count: number;
  partner_saved_cents: number;
}

interface InvitationBlockRow {
  accommodation_id: string;
  merchant_id: string;
}

interface PartnershipTotalRow {
  agreement_id: string;
  /** False where it comes from an earlier agreement between the same two businesses. */
  is_own: boolean;
  month: string;
  voucher_count: number;
  saved_cents: number;
}

declare module 'knex/types/tables' {
  interface Tables {
    agreements: AgreementRow;
    agreement_summaries: AgreementSummaryRow;
    invitation_blocks: InvitationBlockRow;
    partnership_totals: PartnershipTotalRow;
  }
}
