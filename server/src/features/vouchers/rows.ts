import type { BusinessVoucherRecord, OwnVoucherRecord, VoucherRecord } from './records';
import { toInstant } from '../../db/queries';
import type { UserLabelRow } from '../../db/tables/accounts';
import type { BusinessLabelRow, BusinessSummaryRow } from '../../db/tables/businesses';
import type { VoucherRow } from '../../db/tables/vouchers';
import { toBusinessLabel, toBusinessSummary } from '../businesses/queries';
import { toUserLabel } from '../profile/queries';

export interface OwnVoucherRow {
  voucher: VoucherRow;
  merchant: BusinessSummaryRow;
  currency: string;
}

export interface BusinessVoucherRow {
  voucher: VoucherRow;
  customer: UserLabelRow;
  merchant: BusinessLabelRow;
  accommodation: BusinessLabelRow;
  cashier: UserLabelRow | null;
  currency: string;
}

export function toVoucher(row: VoucherRow): VoucherRecord {
  return {
    id: row.id,
    code: row.code,
    customerId: row.customer_id,
    merchantId: row.merchant_id,
    accommodationId: row.accommodation_id,
    stayId: row.stay_id,
    discountPercent: row.discount_percent,
    conditions: row.conditions,
    status: row.status,
    createdAt: toInstant(row.created_at),
    expiresAt: toInstant(row.expires_at),
    expiresOn: row.expires_on,
    registeredAt: row.registered_at && toInstant(row.registered_at),
    registeredLocal: row.registered_local,
    purchaseCents: row.purchase_cents,
    discountCents: row.discount_cents,
    commissionCents: row.commission_cents,
  };
}

export function toOwnVoucher(row: OwnVoucherRow): OwnVoucherRecord {
  return {
    currency: row.currency,
    merchant: toBusinessSummary(row.merchant),
    ...toVoucher(row.voucher),
  };
}

export function toBusinessVoucher(row: BusinessVoucherRow): BusinessVoucherRecord {
  return {
    currency: row.currency,
    customer: toUserLabel(row.customer),
    merchant: toBusinessLabel(row.merchant),
    accommodation: toBusinessLabel(row.accommodation),
    cashier: row.cashier && toUserLabel(row.cashier),
    ...toVoucher(row.voucher),
  };
}
