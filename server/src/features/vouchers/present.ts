import {
  correctionDeadline,
  voucherStatus,
  type BusinessVoucher,
  type OwnVoucher,
} from '@ospiva/contract';

import type { BusinessContext, UserContext } from '../../context';
import { presentBusiness } from '../businesses/present';
import { presentInstant, presentOptionalCents } from '../present';
import type { BusinessVoucherRecord, OwnVoucherRecord, VoucherRecord } from './records';
import { presentCustomer } from '../profile/present';

function presentVoucher(
  { now, currency }: UserContext,
  voucher: VoucherRecord,
): Omit<OwnVoucher, 'code' | 'merchant'> {
  const { purchaseCents, discountCents } = voucher;
  return {
    id: voucher.id,
    customerId: voucher.customerId,
    merchantId: voucher.merchantId,
    stayId: voucher.stayId,
    accommodationId: voucher.accommodationId,
    discountPercent: voucher.discountPercent,
    status: voucherStatus(voucher, now),
    createdAt: presentInstant(voucher.createdAt),
    expiresAt: presentInstant(voucher.expiresAt),
    expiresOn: voucher.expiresOn,
    registeredAt: presentInstant(voucher.registeredAt),
    registeredLocal: voucher.registeredLocal,
    purchaseAmount: presentOptionalCents(purchaseCents),
    discountAmount: presentOptionalCents(discountCents),
    amountToPay: presentOptionalCents(purchaseCents && purchaseCents - (discountCents ?? 0)),
    currency,
  };
}

export function presentOwnVoucher(context: UserContext, voucher: OwnVoucherRecord): OwnVoucher {
  return Object.assign(presentVoucher(context, voucher), {
    code: voucher.code,
    merchant: presentBusiness(context, voucher.merchant),
  });
}

export function presentBusinessVoucher(
  context: BusinessContext,
  voucher: BusinessVoucherRecord,
): BusinessVoucher {
  const ownRegistration = context.business.type === 'merchant' ? voucher.registeredAt : null;
  return Object.assign(presentVoucher(context, voucher), {
    commissionAmount: ownRegistration && presentOptionalCents(voucher.commissionCents),
    correctableUntil:
      ownRegistration && correctionDeadline(new Date(ownRegistration)).toISOString(),
    customer: presentCustomer(voucher.customer),
    merchant: presentBusiness(context, voucher.merchant),
    accommodation: presentBusiness(context, voucher.accommodation),
  });
}
