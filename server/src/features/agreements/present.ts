import {
  formatCents,
  isOpenAgreement,
  type Agreement,
  type AgreementDetail,
  type BusinessSummary,
} from '@ospiva/contract';

import { validateInvitation } from './invitable';
import type { AgreementDetailRecord, AgreementRecord } from './records';
import { isSending } from './sending';
import type { BusinessContext } from '../../context';
import { toErrorResponse } from '../../errors';
import { monthIn } from '../../zones';
import { presentBusiness } from '../businesses/present';
import type { BusinessSummaryRecord } from '../businesses/records';

/** The caller's own side is the same in each of their agreements, so it is presented once. */
export function agreementPresenter(
  context: BusinessContext,
  currency: string,
): (agreement: AgreementRecord) => Agreement {
  const isMerchant = context.business.type === 'merchant';
  const own: BusinessSummary = presentBusiness(context, context.business as BusinessSummaryRecord);
  return (agreement) => {
    const partner = presentBusiness(context, agreement.partner);
    return {
      id: agreement.id,
      status: agreement.status,
      message: agreement.message,
      emailSent: agreement.emailSent,
      emailSending: isSending(agreement.emailSendingUntil, context.now),
      blocked: agreement.blocked,
      accommodationId: agreement.accommodationId,
      merchantId: agreement.merchantId,
      createdAt: agreement.createdAt,
      respondedAt: agreement.respondedAt,
      endedAt: agreement.endedAt,
      endedBy: agreement.endedBy,
      accommodation: isMerchant ? partner : own,
      merchant: isMerchant ? own : partner,
      vouchersRegistered: agreement.vouchersRegistered,
      saved: formatCents(agreement.savedCents),
      partnerVouchers: agreement.partnerVouchers,
      partnerSaved: formatCents(agreement.partnerSavedCents),
      currency,
    };
  };
}

export async function presentAgreementDetail(
  context: BusinessContext,
  agreement: AgreementDetailRecord,
): Promise<AgreementDetail> {
  const { business, db, now } = context;
  const { commissionCents, currency, taxNote } = await db.settings.get();
  const isMerchant = business.type === 'merchant';
  const isRenewable = !isMerchant && !isOpenAgreement(agreement.status);
  const obstacle = isRenewable ? await validateInvitation(context, agreement) : null;
  return {
    partnerDescription: agreement.partnerDescription,
    commissionPerVoucher: isMerchant ? formatCents(commissionCents) : null,
    taxNote: isMerchant ? taxNote : null,
    currentMonth: monthIn(now, (isMerchant ? business : agreement.partner).timeZone),
    months: agreement.months,
    canInviteAgain: isRenewable && !obstacle,
    invitationRefusal: obstacle && toErrorResponse(obstacle),
    ...agreementPresenter(context, currency)(agreement),
  };
}
