import { formatCents, type Agreement, type AgreementDetail } from '@ospiva/contract';

import type { BusinessContext } from '../../context';
import { presentBusiness } from '../businesses/present';
import { presentInstant } from '../present';
import type { AgreementDetailRecord, AgreementRecord } from './records';

export function presentAgreement(context: BusinessContext, agreement: AgreementRecord): Agreement {
  return {
    id: agreement.id,
    status: agreement.status,
    message: agreement.message,
    emailSent: agreement.emailSent,
    accommodationId: agreement.accommodation.id,
    merchantId: agreement.merchant.id,
    createdAt: presentInstant(agreement.createdAt),
    respondedAt: presentInstant(agreement.respondedAt),
    endedAt: presentInstant(agreement.endedAt),
    endedBy: agreement.endedBy,
    accommodation: presentBusiness(context, agreement.accommodation),
    merchant: presentBusiness(context, agreement.merchant),
    vouchersRegistered: agreement.vouchersRegistered,
    saved: formatCents(agreement.savedCents),
    currency: context.currency,
  };
}

export function presentAgreementDetail(
  context: BusinessContext,
  agreement: AgreementDetailRecord,
): AgreementDetail {
  const { business, commissionCents } = context;
  return {
    ...presentAgreement(context, agreement),
    partnerDescription: agreement.partnerDescription,
    commissionPerVoucher: business.type === 'merchant' ? formatCents(commissionCents) : null,
  };
}
