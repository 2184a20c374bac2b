import {
  AGREEMENT_STATUSES,
  searchWords,
  validateAcceptance,
  validateAgreementMove,
  type ErrorInfo,
  type InputOf,
  type Page,
} from '@ospiva/contract';
import { z } from 'zod';

import type {
  AgreementDetailRecord,
  AgreementKey,
  AgreementList,
  ListedAgreement,
} from './records';
import type { BusinessContext } from '../../context';
import { ApiError, orNotFound, throwIfError } from '../../errors';
import { fetchPage, keyPart, type Ordering } from '../../paging';
import { lockOwnBusiness } from '../businesses/service';
import { writeOnce } from '../idempotency/service';
import type { Stores } from '../queries';

const GROUPS = {
  state: AGREEMENT_STATUSES,
  use: ['active', 'ended', 'pending', 'declined'],
} as const;

const ordering: Ordering<ListedAgreement, AgreementKey> = {
  key: z.tuple([keyPart.rank, keyPart.rank, keyPart.id]),
  keyOf: ({ key }) => key,
};

export async function listAgreements(
  { db, business, now }: BusinessContext,
  query: InputOf<'listAgreements'>['query'],
): Promise<Page<ListedAgreement> & Omit<AgreementList, 'rows'>> {
  const filter = {
    statuses: query.status ? [query.status] : GROUPS[query.order],
    byUse: query.order === 'use',
    words: searchWords(query.q ?? ''),
    now,
  };
  let list!: AgreementList;
  const page = await fetchPage(query, ordering, async (slice) => {
    list = await db.agreementList.list(business, filter, slice);
    return list.rows;
  });
  return { counts: list.counts, currency: list.currency, ...page };
}

/** Keeps both businesses from being suspended until the commit, and says if either already is. */
async function lockForAcceptance(
  stores: Stores,
  context: BusinessContext,
  id: string,
): Promise<ErrorInfo | null> {
  const { accommodationId } = orNotFound(await stores.agreements.findPair(id, context.business));
  const merchant = await lockOwnBusiness(stores, context);
  const accommodation = await stores.businesses.lockForShare(accommodationId);
  return validateAcceptance({ merchant, accommodation: accommodation ?? { active: false } });
}

export function moveAgreement(
  context: BusinessContext,
  id: string,
  { status: to, from: seen, block }: InputOf<'moveAgreement'>['body'],
): Promise<AgreementDetailRecord> {
  const { business, now } = context;
  const isMerchant = business.type === 'merchant';
  const setsBlock = isMerchant && to === 'declined' && block !== undefined;
  if (block && to !== 'declined') throw new ApiError('block_needs_decline');

  return writeOnce(context, {
    recordId: id,
    read: ({ agreements }) => agreements.find(id, business),
    async write(stores) {
      const { agreements, invitations } = stores;
      const accepts = isMerchant && to === 'active';
      const suspension = accepts ? await lockForAcceptance(stores, context, id) : null;
      const agreement = orNotFound(await agreements.lockForUpdate(id, business));
      const from = agreement.status;
      if (seen && seen !== from) throw new ApiError('agreement_changed', { status: from });

      const onlySetsBlock = setsBlock && from === 'declined';
      if (!onlySetsBlock) {
        throwIfError(validateAgreementMove(from, to, business.type) ?? suspension);
        await agreements.move(id, to, business.type, now);
      }
      if (setsBlock) await (block ? invitations.block(agreement) : invitations.unblock(agreement));
    },
  });
}
