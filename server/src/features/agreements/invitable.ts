import { foldText, searchWords, type ErrorInfo, type InputOf, type Page } from '@ospiva/contract';
import { z } from 'zod';

import { hostUsage, pairUsage } from './limits';
import type { AgreementRecord } from './records';
import type { BusinessContext } from '../../context';
import { fetchPage, keyPart, type Ordering } from '../../paging';
import type { BusinessSummaryRecord } from '../businesses/records';
import { sortName } from '../businesses/sort-name';
import type { NameKey } from '../directory/records';

const byName: Ordering<BusinessSummaryRecord, NameKey> = {
  key: z.tuple([keyPart.text, keyPart.id]),
  keyOf: ({ name, id }) => [sortName(name), id],
};

export function listInvitable(
  { db, business }: BusinessContext,
  query: InputOf<'listInvitableMerchants'>['query'],
): Promise<Page<BusinessSummaryRecord>> {
  const { category, town, q = '' } = query;
  const filter = { category, town: town && foldText(town), words: searchWords(q) };
  return fetchPage(query, byName, (slice) =>
    db.invitations.listInvitable(business.id, filter, slice),
  );
}

export async function listTowns({
  db,
  business,
}: BusinessContext): Promise<{ name: string; own: boolean }[]> {
  const ownTown = foldText(business.city);
  return (await db.invitations.listTowns())
    .map(({ name, folded }) => ({ name, own: folded === ownTown }))
    .sort((a, b) => Number(b.own) - Number(a.own));
}

/** What a new invitation from the host to this agreement's merchant would be refused with. */
export async function validateInvitation(
  { db, rateLimiter, business }: BusinessContext,
  agreement: AgreementRecord,
): Promise<ErrorInfo | null> {
  const { merchantId, partner } = agreement;
  if (!business.active) return { code: 'business_suspended' };
  if (!partner.active) return { code: 'merchant_unavailable' };
  const open = await db.agreements.listOpen('accommodation', [business.id]);
  if (open.some((each) => each.merchantId === merchantId)) return { code: 'agreement_exists' };
  if (await db.invitations.isBlocked(agreement)) return { code: 'invitations_blocked' };
  return rateLimiter.check([pairUsage(business, merchantId), hostUsage(business)]);
}
