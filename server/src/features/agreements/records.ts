import type { Agreement, AgreementStatus, Category } from '@ospiva/contract';

import type { BusinessRecord, BusinessSummaryRecord } from '../businesses/records';

export type Party = Pick<BusinessRecord, 'id' | 'type'>;

type SharedFields = 'id' | 'status' | 'message' | 'emailSent' | 'vouchersRegistered';
type Timeline = 'createdAt' | 'respondedAt' | 'endedAt' | 'endedBy';

export interface AgreementRecord extends Pick<Agreement, SharedFields | Timeline> {
  accommodation: BusinessSummaryRecord;
  merchant: BusinessSummaryRecord;
  savedCents: number;
  /** Lists run from the highest: unsent email, pending, active, declined, ended. */
  urgency: number;
}

export interface AgreementDetailRecord extends AgreementRecord {
  partnerDescription: string;
}

export interface OpenAgreement {
  id: string;
  status: 'pending' | 'active';
  accommodationId: string;
  merchantId: string;
}

export interface NewAgreement {
  id: string;
  accommodationId: string;
  merchantId: string;
  message: string | null;
  createdAt: Date;
}

export interface AgreementFilter {
  status?: AgreementStatus;
  words: string[];
}

export type AgreementKey = [urgency: number, id: string];

export type Pair = Pick<Agreement, 'accommodationId' | 'merchantId'>;

export interface InvitableFilter {
  category?: Category;
  /** A town's folded name. */
  town?: string;
  words: string[];
}
