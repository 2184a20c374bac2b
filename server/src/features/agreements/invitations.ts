import type { InputOf, ErrorInfo } from '@ospiva/contract';
import { v7 as newId } from 'uuid';

import { invitationLetter } from './letter';
import type { AgreementDetailRecord, AgreementRecord } from './records';
import type { BusinessContext } from '../../context';
import type { Stores } from '../../db/database';
import { ApiError, orNotFound, throwIfError } from '../../errors';
import { compose } from '../../mail/letter';
import { trySending } from '../../mail/mailer';
import type { Charge } from '../../quotas';
import { holdActiveBusiness } from '../businesses/service';
import { writeOnce } from '../idempotency/service';
import type { UserRecord } from '../profile/records';

function chargesFor({ business }: BusinessContext, merchantId: string): Charge[] {
  return [
    ['invitationsPerPair', `${business.id} ${merchantId}`],
    ['invitationsPerHost', business.id],
  ];
}

/** Emails the invitation and says whether it went. Only a delivered one counts toward the quotas. */
async function deliver(
  context: BusinessContext,
  agreement: AgreementRecord,
  { email, language }: UserRecord,
): Promise<boolean> {
  const { db, quotas, currency, commissionCents } = context;
  const charges = chargesFor(context, agreement.merchant.id);
  if (await quotas.charge(charges)) return false;

  const rate = (commissionCents / 100).toLocaleString(language, { style: 'currency', currency });
  const letter = invitationLetter[language](agreement, rate);
  const sent = await trySending(context, compose(email, language, letter));
  await (sent ? db.agreements.markEmailSent(agreement.id) : quotas.refund(charges));
  return sent;
}

/** Commits `prepare` and then emails the merchant. A repeated attempt does neither again. */
async function commitThenEmail(
  context: BusinessContext,
  { id, merchantId }: { id: string; merchantId: string },
  prepare: (stores: Stores) => Promise<ErrorInfo | null>,
): Promise<AgreementDetailRecord> {
  const overQuota = await context.quotas.peek(chargesFor(context, merchantId));
  let recipient: UserRecord | undefined;
  const agreement = await writeOnce(context, {
    recordId: id,
    read: (stores, agreementId) => stores.agreements.find(agreementId, context.business.id),
    async write(stores) {
      const merchant = await stores.businesses.hold(merchantId);
      await holdActiveBusiness(stores, context);
      if (merchant?.type !== 'merchant') throw new ApiError('not_found');
      if (!merchant.active) throw new ApiError('merchant_unavailable');
      throwIfError((await prepare(stores)) ?? overQuota);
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
  const { merchant } = orNotFound(await db.agreements.find(id, business.id));
  return commitThenEmail(context, { id, merchantId: merchant.id }, async (stores) => {
    const status = orNotFound(await stores.agreements.lock(id, business.id));
    return status === 'pending' ? null : { code: 'agreement_changed', details: { status } };
  });
}
