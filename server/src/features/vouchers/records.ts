import type { Day, VoucherStatus } from '@ospiva/contract';

import type {
  BusinessRecord,
  LabelRecord,
  OpenAgreement,
  SummaryRecord,
} from '../businesses/records';
import type { CustomerName } from '../profile/records';
import type { LodgingRecord } from '../stays/records';

export interface VoucherRecord {
  id: string;
  customerId: string;
  merchantId: string;
  accommodationId: string;
  stayId: string;
  discountPercent: number;
  /** As stored: an active voucher may have lapsed since. */
  status: VoucherStatus;
  createdAt: string;
  expiresAt: string;
  expiresOn: Day;
  registeredAt: string | null;
  registeredLocal: string | null;
  purchaseCents: number | null;
  discountCents: number | null;
}

export interface OwnVoucherRecord extends VoucherRecord {
  code: string;
  merchant: SummaryRecord;
}

export interface BusinessVoucherRecord extends VoucherRecord {
  commissionCents: number | null;
  customer: CustomerName;
  merchant: LabelRecord;
  accommodation: LabelRecord;
}

export interface NewVoucher {
  id: string;
  code: string;
  customerId: string;
  merchantId: string;
  accommodationId: string;
  stayId: string;
  agreementId: string;
  discountPercent: number;
  createdAt: Date;
  /** The day at the merchant. */
  createdOn: Day;
  expiresAt: Date;
  expiresOn: Day;
}

/** All that an activation is decided on. */
export interface ActivationFacts {
  merchant: Pick<BusinessRecord, 'active' | 'discountPercent' | 'timeZone'> | null;
  stays: LodgingRecord[];
  agreements: OpenAgreement[];
  /** The voucher stored as active, which may have lapsed. */
  held: OwnVoucherRecord | null;
}

export type VoucherExpiry = Pick<VoucherRecord, 'id' | 'stayId' | 'expiresOn'>;
