import type {
  Agreement,
  AgreementCounts,
  AgreementDetail,
  AgreementStatus,
  Category,
} from '@ospiva/contract';

import type { BusinessRecord, BusinessSummaryRecord } from '../businesses/records';

export type Party = Pick<BusinessRecord, 'id' | 'type'>;

export type Pair = Pick<Agreement, 'accommodationId' | 'merchantId'>;

export interface AgreementState extends Pair, Pick<Agreement, 'status' | 'emailSent'> {
  /** A try that is still unfinished at this instant has died with its process. */
  emailSendingUntil: string | null;
}

type SharedFields = 'id' | 'message' | 'blocked' | 'vouchersRegistered' | 'partnerVouchers';
type Timeline = 'createdAt' | 'respondedAt' | 'endedAt' | 'endedBy';

/** An agreement as one of its parties reads it. */
export interface AgreementRecord extends AgreementState, Pick<Agreement, SharedFields | Timeline> {
  partner: BusinessSummaryRecord;
  savedCents: number;
  partnerSavedCents: number;
}

export interface AgreementDetailRecord
  extends AgreementRecord, Pick<AgreementDetail, 'partnerDescription' | 'months'> {}

export interface OpenAgreement extends Pair {
  id: string;
  status: 'pending' | 'active';
}

export interface NewAgreement extends Pair {
  id: string;
  message: string | null;
  createdAt: Date;
}

export interface AgreementFilter {
  /** The states to list, in the order of their groups. */
  statuses: readonly AgreementStatus[];
  /** Within a group, most vouchers first. Otherwise newest first. */
  byUse: boolean;
  words: string[];
  now: Date;
}

/** Lists run from the highest key. */
export type AgreementKey = [group: number, vouchers: number, id: string];

export interface ListedAgreement {
  agreement: AgreementRecord;
  key: AgreementKey;
}

export interface AgreementList {
  rows: ListedAgreement[];
  counts: AgreementCounts;
  currency: string;
}

export interface InvitableFilter {
  category?: Category;
  /** A town's folded name. */
  town?: string;
  words: string[];
}
