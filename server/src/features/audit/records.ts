import type { Language } from '@ospiva/contract';

import type { BusinessLabelRecord } from '../businesses/records';
import type { RemovablePart } from '../moderation/records';
import type { Operator, PlatformSettings } from '../settings/records';

export type AuditAction =
  | `settings.${keyof PlatformSettings}`
  | `operator.${keyof Operator}`
  | `terms.${Language}`
  | `administrator_${'added' | 'removed' | 'signed_in'}`
  | `business_${'verified' | 'unverified' | 'suspended' | 'restored'}`
  | `removed.${RemovablePart | 'message'}`
  | 'report_closed'
  | 'email_changed'
  | 'payment_requested'
  | 'payment_recorded'
  | 'entry_reversed'
  | 'voucher_credited'
  | 'months_settled'
  | 'totals_rebuilt';

/** Businesses and users are named by id alone, so that deleting one leaves no name in the log. */
export interface NewAuditEntry {
  action: AuditAction;
  businessId?: string;
  /** Whom the values are personal to. They are erased with that account. */
  userId?: string;
  /** The voucher, ledger entry or other record acted on. */
  subjectId?: string;
  /** The value that the action replaced. */
  before?: string | null;
  after?: string | null;
}

export interface AuditEntry {
  id: number;
  createdAt: string;
  /** Null for the command. */
  administrator: string | null;
  action: AuditAction;
  business: BusinessLabelRecord | null;
  before: string | null;
  after: string | null;
}

export interface AuditFilter {
  administrator?: string | null;
  businessId?: string;
}
