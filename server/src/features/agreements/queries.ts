import {
  partnerRole,
  type AgreementCounts,
  type AgreementStatus,
  type BusinessRole,
} from '@ospiva/contract';

import type {
  AgreementDetailRecord,
  AgreementRecord,
  AgreementState,
  OpenAgreement,
  Pair,
  Party,
} from './records';
import { isSending } from './sending';
import { Queries, toInstant } from '../../db/queries';
import type { AgreementRow, AgreementSummaryRow } from '../../db/tables/agreements';
import type { BusinessRow, BusinessSummaryRow } from '../../db/tables/businesses';
import { toBusinessSummary } from '../businesses/queries';

const OPEN_STATUSES: AgreementStatus[] = ['pending', 'active'];

export interface JoinedAgreementRow {
  agreement: AgreementSummaryRow;
  partner: BusinessSummaryRow;
}

/** How many of a business's agreements are in one state. */
export interface AgreementCountRow extends Pick<
  AgreementRow,
  'status' | 'email_sent' | 'email_sending_until'
> {
  count: number;
}

function toAgreementState(row: AgreementRow): AgreementState {
  return {
    accommodationId: row.accommodation_id,
    merchantId: row.merchant_id,
    status: row.status,
    emailSent: row.email_sent,
    emailSendingUntil: row.email_sending_until && toInstant(row.email_sending_until),
  };
}

export function toAgreement({ agreement, partner }: JoinedAgreementRow): AgreementRecord {
  return {
    id: agreement.id,
    message: agreement.message,
    createdAt: toInstant(agreement.created_at),
    respondedAt: agreement.responded_at && toInstant(agreement.responded_at),
    endedAt: agreement.ended_at && toInstant(agreement.ended_at),
    endedBy: agreement.ended_by,
    blocked: agreement.blocked,
    partner: toBusinessSummary(partner),
    vouchersRegistered: agreement.voucher_count,
    savedCents: agreement.saved_cents,
    partnerVouchers: agreement.partner_voucher_count,
    partnerSavedCents: agreement.partner_saved_cents,
    ...toAgreementState(agreement),
  };
}

export function toAgreementCounts(rows: AgreementCountRow[], now: Date): AgreementCounts {
  const counts = { pending: 0, active: 0, declined: 0, ended: 0, unsent: 0 };
  for (const { status, email_sent: sent, email_sending_until: until, count } of rows) {
    counts[status] += count;
    if (status === 'pending' && !sent && !isSending(until, now)) counts.unsent += count;
  }
  return counts;
}

export class AgreementQueries extends Queries {
  async find(id: string, party: Party): Promise<AgreementDetailRecord | undefined> {
    const row: (JoinedAgreementRow & { partner: BusinessRow }) | undefined = await this.knex
      .from('agreement_summaries as agreement')
      .join('businesses as partner', 'partner.id', `agreement.${partnerRole(party.type)}_id`)
      .where({ 'agreement.id': id, [`agreement.${party.type}_id`]: party.id })
      .first(this.nested('agreement', 'partner'));
    if (!row) return undefined;

    const months: AgreementDetailRecord['months'] = await this.knex('partnership_totals')
      .where({ agreement_id: id })
      .groupBy('month')
      .orderBy('month')
      .select('month')
      .sum('voucher_count as voucherCount');
    return { partnerDescription: row.partner.description, months, ...toAgreement(row) };
  }

  /** Read before any lock, since the businesses' locks come before the agreement's. */
  findPair(id: string, party: Party): Promise<Pair | undefined> {
    return this.knex('agreements')
      .where({ id, [`${party.type}_id`]: party.id })
      .first('accommodation_id as accommodationId', 'merchant_id as merchantId');
  }

  async lockForUpdate(id: string, party: Party): Promise<AgreementState | undefined> {
    const row = await this.knex('agreements')
      .where({ id, [`${party.type}_id`]: party.id })
      .forNoKeyUpdate()
      .first();
    return row && toAgreementState(row);
  }

  /** The pending and active agreements of these accommodations, or of these merchants. */
  listOpen(type: BusinessRole, businessIds: string[]): Promise<OpenAgreement[]> {
    return this.knex('agreements')
      .whereIn(`${type}_id`, businessIds)
      .whereIn('status', OPEN_STATUSES)
      .select('id', 'status', 'accommodation_id as accommodationId', 'merchant_id as merchantId');
  }

  async move(id: string, status: AgreementStatus, by: BusinessRole, now: Date): Promise<void> {
    const stamp = status === 'ended' ? { ended_at: now, ended_by: by } : { responded_at: now };
    await this.knex('agreements')
      .where({ id })
      .update({ status, ...stamp });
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
}
