import type { InputOf, ErrorInfo } from '@ospiva/contract';
import { v7 as newId } from 'uuid';

import { invitationEmail } from './email';
import type { AgreementDetailRecord, AgreementRecord } from './records';
import type { BusinessContext } from '../../context';
import { ApiError, orNotFound, throwIfError } from '../../errors';
import { trySending } from '../../mail/mailer';
import { MINUTES_PER_DAY, type RateLimit, type Usage } from '../../rate-limits';
import { lockActiveBusiness } from '../businesses/service';
import { writeOnce } from '../idempotency/service';
import type { UserRecord } from '../profile/records';
import type { Stores } from '../queries';

const PER_HOST: RateLimit = {
  name: 'invitationsPerHost',
  limit: 100,
  minutes: MINUTES_PER_DAY,
  code: 'too_many_invitations',
};
const PER_PAIR: RateLimit = {
  name: 'invitationsPerPair',
  limit: 3,
  minutes: MINUTES_PER_DAY,
  code: 'too_many_invitations_to_merchant',
};

function usagesFor({ business }: BusinessContext, merchantId: string): Usage[] {
  return [
    [PER_PAIR, `${business.id} ${merchantId}`],
    [PER_HOST, business.id],
  ];
}

/** Emails the invitation and says whether it went. Only a delivered one counts toward the limits. */
async function deliver(
  context: BusinessContext,
  agreement: AgreementRecord,
  recipient: UserRecord,
): Promise<boolean> {
  const { db, rateLimiter } = context;
  const usages = usagesFor(context, agreement.merchant.id);
  if (await rateLimiter.consume(usages)) return false;

  const mail = invitationEmail(recipient, agreement, await db.settings.get());
  const sent = await trySending(context, mail);
  await (sent ? db.agreements.markEmailSent(agreement.id) : rateLimiter.refund(usages));
  return sent;
}

/** Commits `prepare` and then emails the merchant. A repeated key does neither again. */
async function commitThenEmail(
  context: BusinessContext,
  { id, merchantId }: { id: string; merchantId: string },
  prepare: (stores: Stores) => Promise<ErrorInfo | null>,
): Promise<AgreementDetailRecord> {
  const overLimit = await context.rateLimiter.check(usagesFor(context, merchantId));
  let recipient: UserRecord | undefined;
  const agreement = await writeOnce(context, {
    recordId: id,
    read: (stores, agreementId) => stores.agreements.find(agreementId, context.business),
    async write(stores) {
      const merchant = await stores.businesses.lockForShare(merchantId);
      await lockActiveBusiness(stores, context);
      if (merchant?.type !== 'merchant') throw new ApiError('not_found');
      if (!merchant.active) throw new ApiError('merchant_unavailable');
      throwIfError((await prepare(stores)) ?? overLimit);
      recipient = (await stores.users.findProfile(merchant.ownerId))?.user;
    },
  });
  const sent = recipient !== undefined && (await deliver(context, agreement, recipient));
  return { ...agreement, emailSent: agreement.emailSent || sent };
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
  return commitThenEmail(context, agreement, async (stores) =>
    (await stores.agreements.insert(agreement)) ? null : { code: 'agreement_exists' },
  );
}

export async function resendInvitation(
  context: BusinessContext,
  id: string,
): Promise<AgreementDetailRecord> {
  const { db, business } = context;
  const { merchant } = orNotFound(await db.agreements.find(id, business));
  return commitThenEmail(context, { id, merchantId: merchant.id }, async (stores) => {
    const status = orNotFound(await stores.agreements.lockForUpdate(id, business));
    return status === 'pending' ? null : { code: 'agreement_changed', details: { status } };
  });
}
