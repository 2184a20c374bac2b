import type { Day, VoucherStatus } from '@ospiva/contract';

import type { OpenAgreement } from '../agreements/records';
import type {
  BusinessLabelRecord,
  BusinessRecord,
  BusinessSummaryRecord,
} from '../businesses/records';
import type { UserLabelRecord } from '../profile/records';
import type { CurrentStay } from '../stays/records';

export interface VoucherRecord {
  id: string;
  code: string;
  customerId: string;
  merchantId: string;
  accommodationId: string;
  stayId: string;
  discountPercent: number;
  conditions: string | null;
  /** As stored: an active voucher may have lapsed since. */
  status: VoucherStatus;
  createdAt: string;
  expiresAt: string;
  expiresOn: Day;
  registeredAt: string | null;
  registeredLocal: string | null;
  purchaseCents: number | null;
  discountCents: number | null;
  commissionCents: number | null;
}

export interface OwnVoucherRecord extends VoucherRecord {
  currency: string;
  merchant: BusinessSummaryRecord;
}

export interface BusinessVoucherRecord extends VoucherRecord {
  currency: string;
  customer: UserLabelRecord;
  merchant: BusinessLabelRecord;
  accommodation: BusinessLabelRecord;
  /** Who registered it, where that is stored. */
  cashier: UserLabelRecord | null;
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
  conditions: string | null;
  createdAt: Date;
  /** The day at the merchant. */
  createdOn: Day;
  expiresAt: Date;
  expiresOn: Day;
}

/** What an activation is decided on. */
export interface ActivationState {
  merchant: BusinessRecord;
  stays: CurrentStay[];
  agreements: OpenAgreement[];
}

export interface SaleFilter {
  month: string;
  since?: Date;
  cashierId?: string;
}

export type SaleKey = [registeredAt: string, id: string];
