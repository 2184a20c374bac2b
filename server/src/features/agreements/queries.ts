import type { AgreementCounts, AgreementStatus, BusinessRole } from '@ospiva/contract';
import type { Knex } from 'knex';

import type {
  AgreementDetailRecord,
  AgreementFilter,
  AgreementKey,
  AgreementRecord,
  NewAgreement,
  Party,
} from './records';
import { containingWords, jsonOf, Queries } from '../../db/queries';
import type { Slice } from '../../paging';
import { summaryNamedBy } from '../businesses/queries';

const UNSENT = "g.status = 'pending' and not g.email_sent";
const URGENCY = `case when ${UNSENT} then 5
  else array_position(array['ended', 'declined', 'active', 'pending'], g.status) end`;

const totalOf = (column: string): string =>
  `(select coalesce(sum(${column}), 0) from agreement_totals where agreement_id = g.id)`;

const FIELDS: Record<keyof AgreementRecord, string> = {
  id: 'g.id',
  status: 'g.status',
  message: 'g.message',
  emailSent: 'g.email_sent',
  createdAt: 'g.created_at',
  respondedAt: 'g.responded_at',
  endedAt: 'g.ended_at',
  endedBy: 'g.ended_by',
  accommodation: summaryNamedBy('g.accommodation_id'),
  merchant: summaryNamedBy('g.merchant_id'),
  vouchersRegistered: totalOf('voucher_count'),
  savedCents: totalOf('saved_cents'),
  urgency: URGENCY,
};
const AGREEMENT = jsonOf<AgreementRecord>(FIELDS);

export const TALLY = jsonOf<AgreementCounts>({
  pending: "count(*) filter (where g.status = 'pending')",
  active: "count(*) filter (where g.status = 'active')",
  declined: "count(*) filter (where g.status = 'declined')",
  ended: "count(*) filter (where g.status = 'ended')",
  unsent: `count(*) filter (where ${UNSENT})`,
});

const OF_PARTY = `from agreements g
  where g.id = :id and :partyId in (g.accommodation_id, g.merchant_id)`;

const FIND = `select ${jsonOf<AgreementDetailRecord>({
  ...FIELDS,
  partnerDescription: `(select description from businesses
    where id in (g.accommodation_id, g.merchant_id) and id <> :partyId)`,
})} ${OF_PARTY}`;

const LOCK = `select g.status ${OF_PARTY} for no key update`;

export class AgreementQueries extends Queries {
  find(id: string, partyId: string): Promise<AgreementDetailRecord | undefined> {
    return this.first(FIND, { id, partyId });
  }

  lock(id: string, partyId: string): Promise<AgreementStatus | undefined> {
    return this.first(LOCK, { id, partyId });
  }

  /** False, with nothing stored, if the pair already has a pending or active agreement. */
  async insert(agreement: NewAgreement): Promise<boolean> {
    const inserted = await this.first<boolean>(
      `insert into agreements (id, accommodation_id, merchant_id, status, message, created_at)
       values (:id, :accommodationId, :merchantId, 'pending', :message, :createdAt)
       on conflict do nothing returning true`,
      { ...agreement },
    );
    return inserted ?? false;
  }

  async move(id: string, status: AgreementStatus, by: BusinessRole, now: Date): Promise<void> {
    const stamp = status === 'ended' ? { ended_at: now, ended_by: by } : { responded_at: now };
    await this.knex('agreements')
      .where({ id })
      .update({ status, ...stamp });
  }

  async markEmailSent(id: string): Promise<void> {
    await this.knex('agreements').where({ id }).update({ email_sent: true });
  }

  async endAllOf(party: Party, now: Date): Promise<void> {
    const open = this.matching(party, [])
      .select('g.id')
      .whereIn('g.status', ['pending', 'active'])
      .orderBy('g.id')
      .forNoKeyUpdate();
    await this.knex('agreements')
      .whereIn('id', open)
      .update({ status: 'ended', ended_at: now, ended_by: party.type });
  }

  /** Hosts sign their messages with names and phone numbers. */
  async eraseMessagesOf(accommodationId: string): Promise<void> {
    await this.knex('agreements')
      .where({ accommodation_id: accommodationId })
      .update({ message: null });
  }

  list(
    party: Party,
    { status, words }: AgreementFilter,
    { after, limit }: Slice<AgreementKey>,
  ): Promise<AgreementRecord[]> {
    const query = this.matching(party, words)
      .select(this.knex.raw(AGREEMENT))
      .orderByRaw(`${URGENCY} desc, g.id desc`);
    if (status) query.where('g.status', status);
    if (after) query.whereRaw(`(${URGENCY}, g.id) < (?, ?)`, after);
    return this.page(query, limit);
  }

  async tally(party: Party, words: string[]): Promise<AgreementCounts> {
    const query = this.matching(party, words).select(this.knex.raw(TALLY));
    return (await this.built<AgreementCounts>(query))[0] as AgreementCounts;
  }

  private matching({ id, type }: Party, words: string[]): Knex.QueryBuilder {
    const query = this.knex('agreements as g').where(`g.${type}_id`, id);
    if (words.length === 0) return query;
    const partnerId = type === 'merchant' ? 'g.accommodation_id' : 'g.merchant_id';
    return query
      .join('businesses as partner', 'partner.id', partnerId)
      .modify(containingWords, 'partner.search_text', words);
  }
}
