import {
  can,
  correctionDeadline,
  formatCents,
  voucherStatus,
  type BusinessVoucher,
  type OwnVoucher,
} from '@ospiva/contract';

import type { BusinessVoucherRecord, OwnVoucherRecord } from './records';
import type { BusinessContext, UserContext } from '../../context';
import { presentBusiness, presentBusinessLabel } from '../businesses/present';
import { presentCustomer, presentMember } from '../profile/present';

function presentCents(cents: number | null): string | null {
  return cents === null ? null : formatCents(cents);
}

function presentVoucher(
  { now }: UserContext,
  voucher: OwnVoucherRecord | BusinessVoucherRecord,
): Omit<OwnVoucher, 'code' | 'merchant'> {
  const { purchaseCents, discountCents } = voucher;
  return {
    id: voucher.id,
    customerId: voucher.customerId,
    merchantId: voucher.merchantId,
    stayId: voucher.stayId,
    accommodationId: voucher.accommodationId,
    discountPercent: voucher.discountPercent,
    conditions: voucher.conditions,
    status: voucherStatus(voucher, now),
    createdAt: voucher.createdAt,
    expiresAt: voucher.expiresAt,
    expiresOn: voucher.expiresOn,
    registeredAt: voucher.registeredAt,
    registeredLocal: voucher.registeredLocal,
    purchaseAmount: presentCents(purchaseCents),
    discountAmount: presentCents(discountCents),
    amountToPay: presentCents(purchaseCents && purchaseCents - (discountCents ?? 0)),
    currency: voucher.currency,
  };
}

export function presentOwnVoucher(context: UserContext, voucher: OwnVoucherRecord): OwnVoucher {
  return {
    code: voucher.code,
    merchant: presentBusiness(context, voucher.merchant),
    ...presentVoucher(context, voucher),
  };
}

export function presentBusinessVoucher(
  context: BusinessContext,
  voucher: BusinessVoucherRecord,
): BusinessVoucher {
  const { user, business } = context;
  // An accommodation sees what its guest bought, and nothing of how the merchant's till is run.
  const soldAt = business.type === 'merchant' ? voucher.registeredAt : null;
  return {
    commissionAmount:
      soldAt && can(user, 'viewCommission') ? presentCents(voucher.commissionCents) : null,
    registeredBy:
      soldAt && can(user, 'viewHistory') ? presentMember(voucher.cashier, business) : null,
    correctableUntil: soldAt && correctionDeadline(new Date(soldAt)).toISOString(),
    customer: presentCustomer(voucher.customer),
    merchant: presentBusinessLabel(context, voucher.merchant),
    accommodation: presentBusinessLabel(context, voucher.accommodation),
    ...presentVoucher(context, voucher),
  };
}
