import type { Role } from '@ospiva/contract';

import type { BusinessLabelRecord } from '../businesses/records';

export interface NewReport {
  id: string;
  reporterId: string;
  businessId: string;
  /** Set when the report is of an invitation that the business sent. */
  agreementId?: string;
  reason: string;
  createdAt: Date;
}

/** A report as the administrator sees it, which does not say who made it. */
export interface ReportRecord {
  id: string;
  reason: string;
  createdAt: string;
  closed: boolean;
  reporterRole: Role;
  business: BusinessLabelRecord;
  invitation: { id: string; message: string | null } | null;
}

export interface ReportFilter {
  closed: boolean;
  businessId?: string;
}
