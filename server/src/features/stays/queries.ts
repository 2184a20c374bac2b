import type { Day, StayDates } from '@ospiva/contract';
import type { Knex } from 'knex';

import type { CurrentStay, NewStay, StayPeriod, StayRecord } from './records';
import { Queries, toInstant } from '../../db/queries';
import type { UserLabelRow } from '../../db/tables/accounts';
import type { BusinessSummaryRow } from '../../db/tables/businesses';
import type { StayRow } from '../../db/tables/vouchers';
import { toBusinessLabel } from '../businesses/queries';
import { toUserLabel } from '../profile/queries';

export interface CurrentStayRow {
  stay: StayRow;
  accommodation: BusinessSummaryRow;
}

export interface JoinedStayRow extends CurrentStayRow {
  customer: UserLabelRow;
  creator: UserLabelRow;
  has_vouchers: boolean;
}

export function toStay(row: JoinedStayRow): StayRecord {
  const { stay, accommodation } = row;
  return {
    id: stay.id,
    arrival: stay.arrival,
    departure: stay.departure,
    voided: stay.voided,
    timeZone: accommodation.time_zone,
    createdAt: toInstant(stay.created_at),
    hasVouchers: row.has_vouchers,
    customer: toUserLabel(row.customer),
    accommodation: toBusinessLabel(accommodation),
    creator: toUserLabel(row.creator),
  };
}

export function toCurrentStay({ stay, accommodation }: CurrentStayRow): CurrentStay {
  return {
    id: stay.id,
    arrival: stay.arrival,
    departure: stay.departure,
    voided: stay.voided,
    timeZone: accommodation.time_zone,
    accommodationId: accommodation.id,
    accommodationName: accommodation.name,
    accommodationOpen: accommodation.active,
  };
}

export class StayQueries extends Queries {
  async find(id: string, accommodationId: string): Promise<StayRecord | undefined> {
    const [row] = await this.#at(accommodationId).where('stay.id', id);
    return row && toStay(row);
  }

  async listOfGuest(accommodationId: string, customerId: string): Promise<StayRecord[]> {
    const rows = await this.#at(accommodationId)
      .where('stay.customer_id', customerId)
      .orderBy('stay.departure', 'desc')
      .orderBy('stay.id', 'desc');
    return rows.map(toStay);
  }

  /** The first other stay of the same guest at the same accommodation that shares a day. */
  async findOverlap(period: StayPeriod): Promise<StayRecord | undefined> {
    const [row] = await this.#at(period.accommodationId)
      .where({ 'stay.customer_id': period.customerId, 'stay.voided': false })
      .whereNot('stay.id', period.id)
      .where('stay.arrival', '<=', period.departure)
      .where('stay.departure', '>=', period.arrival)
      .orderBy('stay.arrival');
    return row && toStay(row);
  }

  /** The customer's stays that depart on `since` or later, at accommodations that still exist. */
  async listCurrent(customerId: string, since: Day): Promise<CurrentStay[]> {
    const rows = await this.knex('stays as stay')
      .join('business_summaries as accommodation', 'accommodation.id', 'stay.accommodation_id')
      .where({
        'stay.customer_id': customerId,
        'stay.voided': false,
        'accommodation.closed': false,
      })
      .where('stay.departure', '>=', since)
      .orderBy('stay.id')
      .select<CurrentStayRow[]>(this.nested('stay', 'accommodation'));
    return rows.map(toCurrentStay);
  }

  /** False, with nothing stored, if the stay would overlap another. */
  async insert(stay: NewStay): Promise<boolean> {
    const inserted = await this.knex('stays')
      .insert({
        id: stay.id,
        customer_id: stay.customerId,
        accommodation_id: stay.accommodationId,
        arrival: stay.arrival,
        departure: stay.departure,
        created_by: stay.createdBy,
        created_at: stay.createdAt,
      })
      .onConflict()
      .ignore()
      .returning('id');
    return inserted.length > 0;
  }

  async update(id: string, changes: StayDates | { voided: true }): Promise<void> {
    await this.knex('stays').where({ id }).update(changes);
  }

  #at(accommodationId: string): Knex.QueryBuilder<object, JoinedStayRow[]> {
    const vouchers = this.knex('vouchers')
      .where('customer_id', this.knex.ref('stay.customer_id'))
      .where('stay_id', this.knex.ref('stay.id'));
    return this.knex('stays as stay')
      .join('business_summaries as accommodation', 'accommodation.id', 'stay.accommodation_id')
      .join('user_labels as customer', 'customer.id', 'stay.customer_id')
      .join('user_labels as creator', 'creator.id', 'stay.created_by')
      .where('stay.accommodation_id', accommodationId)
      .select(this.nested('stay', 'accommodation', 'customer', 'creator'))
      .select(this.knex.raw('exists ? as has_vouchers', [vouchers]));
  }
}
