import { formatCents, type Agreement, type AgreementDetail } from '@ospiva/contract';

import type { AgreementDetailRecord, AgreementRecord } from './records';
import type { BusinessContext } from '../../context';
import { presentBusiness } from '../businesses/present';
import type { PlatformSettings } from '../settings/records';

export function presentAgreement(
  context: BusinessContext,
  agreement: AgreementRecord,
  { currency }: PlatformSettings,
): Agreement {
  return {
    id: agreement.id,
    status: agreement.status,
    message: agreement.message,
    emailSent: agreement.emailSent,
    accommodationId: agreement.accommodation.id,
    merchantId: agreement.merchant.id,
    createdAt: agreement.createdAt,
    respondedAt: agreement.respondedAt,
    endedAt: agreement.endedAt,
    endedBy: agreement.endedBy,
    accommodation: presentBusiness(context, agreement.accommodation),
    merchant: presentBusiness(context, agreement.merchant),
    vouchersRegistered: agreement.vouchersRegistered,
    saved: formatCents(agreement.savedCents),
    currency,
  };
}

export async function presentAgreementDetail(
  context: BusinessContext,
  agreement: AgreementDetailRecord,
): Promise<AgreementDetail> {
  const { business, db } = context;
  const settings = await db.settings.get();
  return {
    ...presentAgreement(context, agreement, settings),
    partnerDescription: agreement.partnerDescription,
    commissionPerVoucher:
      business.type === 'merchant' ? formatCents(settings.commissionCents) : null,
  };
}
