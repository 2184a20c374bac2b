import type { InputOf } from '@ospiva/contract';
import { v7 as newId } from 'uuid';

import { invitationEmail } from './email';
import { hostUsage, pairUsage } from './limits';
import type { AgreementDetailRecord, AgreementRecord } from './records';
import { isSending, sendingDeadline } from './sending';
import type { BusinessContext } from '../../context';
import { ApiError, orNotFound, throwIfError } from '../../errors';
import { sendMail } from '../../mail/mailer';
import { lockActiveBusiness } from '../businesses/service';
import { writeOnce } from '../idempotency/service';
import type { UserRecord } from '../profile/records';
import type { Stores } from '../queries';

/** Emails the invitation, and records whether it went. */
async function deliver(
  context: BusinessContext,
  agreement: AgreementRecord,
  recipient: UserRecord,
): Promise<boolean> {
  const { db, rateLimiter, business, now } = context;
  const usages = [pairUsage(business, agreement.merchantId)];
  const mail = invitationEmail(recipient, business, agreement, await db.settings.get());

  let sent = false;
  if (!(await rateLimiter.consume(usages))) {
    sent = (await sendMail(context, mail)) === 'sent';
    if (!sent) await rateLimiter.refund(usages);
  }
  if (sent) await db.invitations.markSent(agreement.id);
  else await db.invitations.markUnsent(agreement.id, sendingDeadline(now));
  return sent;
}

/**
 * Commits `prepare` and then, if it says that an email is due, sends it. A repeated key does
 * neither again. Only a delivered email counts toward the limits.
 */
async function commitThenEmail(
  context: BusinessContext,
  { id, merchantId }: { id: string; merchantId: string },
  prepare: (stores: Stores) => Promise<boolean>,
): Promise<AgreementDetailRecord> {
  const { rateLimiter, business, now } = context;
  // Counted ahead, so that of many sent together those past the limit leave no agreement behind.
  const reserved = [hostUsage(business)];
  const overLimit =
    (await rateLimiter.check([pairUsage(business, merchantId)])) ??
    (await rateLimiter.consume(reserved));

  let recipient: UserRecord | undefined;
  let emailSent = false;
  try {
    const agreement = await writeOnce(context, {
      recordId: id,
      read: (stores, agreementId) => stores.agreements.find(agreementId, business),
      async write(stores) {
        const merchant = await stores.businesses.lockForShare(merchantId);
        await lockActiveBusiness(stores, context);
        if (merchant?.type !== 'merchant') throw new ApiError('not_found');
        if (!merchant.active) throw new ApiError('merchant_unavailable');
        if (!(await prepare(stores))) return;

        throwIfError(overLimit);
        await stores.invitations.markSending(id, sendingDeadline(now));
        recipient = (await stores.users.findProfile(merchant.ownerId))?.user;
      },
    });
    if (!recipient) return agreement;
    emailSent = await deliver(context, agreement, recipient);
    return { ...agreement, emailSent, emailSendingUntil: null };
  } finally {
    if (!overLimit && !emailSent) await rateLimiter.refund(reserved);
  }
}

export function inviteMerchant(
  context: BusinessContext,
  { merchantId, message }: InputOf<'inviteMerchant'>['body'],
): Promise<AgreementDetailRecord> {
  const agreement = {
    id: newId(),
    accommodationId: context.business.id,
    merchantId,
    message: message || null,
    createdAt: context.now,
  };
  return commitThenEmail(context, agreement, async ({ invitations }) => {
    // In this order: the insert waits for a decline that is under way, whose block is then seen.
    if (!(await invitations.insert(agreement))) throw new ApiError('agreement_exists');
    if (await invitations.isBlocked(agreement)) throw new ApiError('invitations_blocked');
    return true;
  });
}

export async function resendInvitation(
  context: BusinessContext,
  id: string,
): Promise<AgreementDetailRecord> {
  const { db, business, now } = context;
  const { merchantId } = orNotFound(await db.agreements.findPair(id, business));
  return commitThenEmail(context, { id, merchantId }, async ({ agreements }) => {
    const agreement = orNotFound(await agreements.lockForUpdate(id, business));
    const { status, emailSent, emailSendingUntil } = agreement;
    if (status !== 'pending') throw new ApiError('agreement_changed', { status });
    return !emailSent && !isSending(emailSendingUntil, now);
  });
}
