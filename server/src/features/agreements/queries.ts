import type { AgreementCounts, AgreementStatus, BusinessRole } from '@ospiva/contract';
import type { Knex } from 'knex';

import type {
  AgreementDetailRecord,
  AgreementFilter,
  AgreementKey,
  AgreementRecord,
  NewAgreement,
  OpenAgreement,
  Party,
} from './records';
import { Queries, toInstant } from '../../db/queries';
import { containingWords } from '../../db/search';
import type { AgreementRow } from '../../db/tables/agreements';
import type { BusinessSummaryRow } from '../../db/tables/businesses';
import type { Slice } from '../../paging';
import { toBusinessSummary } from '../businesses/queries';

const OPEN_STATUSES: AgreementStatus[] = ['pending', 'active'];

const URGENCY = `case when agreement.status = 'pending' and not agreement.email_sent then 5
  else array_position(array['ended', 'declined', 'active', 'pending'], agreement.status) end`;

interface JoinedAgreementRow {
  agreement: AgreementRow;
  accommodation: BusinessSummaryRow;
  merchant: BusinessSummaryRow;
  voucher_count: number | null;
  saved_cents: number | null;
  urgency: number;
}

/** How many of a business's agreements are in one state. */
export interface AgreementCountRow extends Pick<
  AgreementRow,
  'status' | 'email_sent' | 'email_sending_until'
> {
  count: number;
}

function toAgreement(row: JoinedAgreementRow): AgreementRecord {
  const { agreement } = row;
  return {
    id: agreement.id,
    status: agreement.status,
    message: agreement.message,
    emailSent: agreement.email_sent,
    createdAt: toInstant(agreement.created_at),
    respondedAt: agreement.responded_at && toInstant(agreement.responded_at),
    endedAt: agreement.ended_at && toInstant(agreement.ended_at),
    endedBy: agreement.ended_by,
    accommodation: toBusinessSummary(row.accommodation),
    merchant: toBusinessSummary(row.merchant),
    vouchersRegistered: row.voucher_count ?? 0,
    savedCents: row.saved_cents ?? 0,
    urgency: row.urgency,
  };
}

export function toAgreementCounts(rows: AgreementCountRow[], now: Date): AgreementCounts {
  const counts = { pending: 0, active: 0, declined: 0, ended: 0, unsent: 0 };
  for (const { status, email_sent: sent, email_sending_until: until, count } of rows) {
    counts[status] += count;
    const sending = until !== null && new Date(until) > now;
    if (status === 'pending' && !sent && !sending) counts.unsent += count;
  }
  return counts;
}

export class AgreementQueries extends Queries {
  async find(id: string, party: Party): Promise<AgreementDetailRecord | undefined> {
    const row: (JoinedAgreementRow & { description: string }) | undefined = await this.#joined(
      party,
      [],
    )
      .where('agreement.id', id)
      .first('partner.description');
    return row && { ...toAgreement(row), partnerDescription: row.description };
  }

  async lockForUpdate(id: string, party: Party): Promise<AgreementStatus | undefined> {
    const row = await this.knex('agreements')
      .where({ id, [`${party.type}_id`]: party.id })
      .forNoKeyUpdate()
      .first('status');
    return row?.status;
  }

  /** The pending and active agreements of these accommodations, or of these merchants. */
  listOpen(type: BusinessRole, businessIds: string[]): Promise<OpenAgreement[]> {
    return this.knex('agreements')
      .whereIn(`${type}_id`, businessIds)
      .whereIn('status', OPEN_STATUSES)
      .select('id', 'status', 'accommodation_id as accommodationId', 'merchant_id as merchantId');
  }

  /** False, with nothing stored, if the pair already has a pending or active agreement. */
  async insert(agreement: NewAgreement): Promise<boolean> {
    const inserted = await this.knex('agreements')
      .insert({
        id: agreement.id,
        accommodation_id: agreement.accommodationId,
        merchant_id: agreement.merchantId,
        status: 'pending',
        message: agreement.message,
        created_at: agreement.createdAt,
      })
      .onConflict()
      .ignore()
      .returning('id');
    return inserted.length > 0;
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
    const open = this.knex('agreements')
      .select('id')
      .where(`${party.type}_id`, party.id)
      .whereIn('status', OPEN_STATUSES)
      .orderBy('id')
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

  async list(
    party: Party,
    { status, words }: AgreementFilter,
    { after, limit }: Slice<AgreementKey>,
  ): Promise<AgreementRecord[]> {
    const query = this.#joined(party, words)
      .orderBy('urgency', 'desc')
      .orderBy('agreement.id', 'desc')
      .limit(limit);
    if (status) query.where('agreement.status', status);
    if (after) query.whereRaw(`(${URGENCY}, agreement.id) < (?, ?)`, after);
    const rows: JoinedAgreementRow[] = await query;
    return rows.map(toAgreement);
  }

  async count(party: Party, words: string[], now: Date): Promise<AgreementCounts> {
    const state = ['status', 'email_sent', 'email_sending_until'];
    const rows = await this.#matching(party, words).select(state).count().groupBy(state);
    return toAgreementCounts(rows, now);
  }

  #matching({ id, type }: Party, words: string[]): Knex.QueryBuilder {
    const partnerType = type === 'merchant' ? 'accommodation' : 'merchant';
    return this.knex('agreements as agreement')
      .leftJoin('businesses as partner', 'partner.id', `agreement.${partnerType}_id`)
      .where(`agreement.${type}_id`, id)
      .modify(containingWords, 'partner.search_text', words);
  }

  #joined(party: Party, words: string[]): Knex.QueryBuilder {
    const total = (column: string): Knex.QueryBuilder =>
      this.knex('agreement_totals')
        .where('agreement_id', this.knex.ref('agreement.id'))
        .sum(column)
        .as(column);
    return this.#matching(party, words)
      .join('business_summaries as accommodation', 'accommodation.id', 'agreement.accommodation_id')
      .join('business_summaries as merchant', 'merchant.id', 'agreement.merchant_id')
      .select(this.nested('agreement', 'accommodation', 'merchant'))
      .select(total('voucher_count'), total('saved_cents'), { urgency: this.knex.raw(URGENCY) });
  }
}
