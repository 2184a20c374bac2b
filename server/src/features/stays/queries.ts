import type { Day } from '@ospiva/contract';

import type { LodgingRecord, NewStay, Overlap, StayRecord, StaySpan } from './records';
import { jsonOf, Queries } from '../../db/queries';
import { labelNamedBy } from '../businesses/queries';
import { customerNamedBy } from '../profile/queries';

const DATES = { arrival: 's.arrival', departure: 's.departure' };

export const STAY = jsonOf<StayRecord>({
  ...DATES,
  id: 's.id',
  voided: 's.voided',
  createdBy: 's.created_by',
  createdAt: 's.created_at',
  timeZone: '(select time_zone from businesses where id = s.accommodation_id)',
  hasVouchers: 'exists (select from vouchers where customer_id = s.customer_id and stay_id = s.id)',
  customer: customerNamedBy('s.customer_id'),
  accommodation: labelNamedBy('s.accommodation_id'),
});

/** The customer's stays that are not voided and depart on `:since` or later. */
export const IS_CURRENT_STAY =
  's.customer_id = :customerId and s.departure >= :since and not s.voided';

export const LODGINGS = `select ${jsonOf<LodgingRecord>({
  ...DATES,
  id: 's.id',
  voided: 's.voided',
  timeZone: 'b.time_zone',
  accommodationId: 'b.id',
  accommodationName: 'b.name',
  accommodationOpen: 'b.active',
})}
  from stays s join businesses b on b.id = s.accommodation_id
  where ${IS_CURRENT_STAY} order by s.id`;

const FIND = `select ${STAY} from stays s where s.id = :id and s.accommodation_id = :accommodationId`;

const LIST = `select ${STAY} from stays s
  where s.customer_id = :customerId and s.accommodation_id = :accommodationId
  order by s.departure desc, s.id desc`;

const INSERT = `insert into stays as s
    (id, customer_id, accommodation_id, arrival, departure, created_by, created_at)
  values (:id, :customerId, :accommodationId, :arrival, :departure, :createdBy, :createdAt)
  on conflict do nothing returning ${STAY}`;

const FIND_OVERLAP = `select ${jsonOf<Overlap>({ ...DATES, stayId: 's.id' })} from stays s
  where s.customer_id = :customerId and s.accommodation_id = :accommodationId and s.id <> :id
    and not s.voided and s.arrival <= :departure and s.departure >= :arrival
  order by s.arrival limit 1`;

export class StayQueries extends Queries {
  find(id: string, accommodationId: string): Promise<StayRecord | undefined> {
    return this.first(FIND, { id, accommodationId });
  }

  listAt(accommodationId: string, customerId: string): Promise<StayRecord[]> {
    return this.all(LIST, { accommodationId, customerId });
  }

  lodgingsOf(customerId: string, since: Day): Promise<LodgingRecord[]> {
    return this.all(LODGINGS, { customerId, since });
  }

  /** Returns nothing, and stores nothing, if the stay would overlap another. */
  insert(stay: NewStay): Promise<StayRecord | undefined> {
    return this.first(INSERT, { ...stay });
  }

  /** The first other stay of the same guest at the same accommodation that shares a day. */
  findOverlap(span: StaySpan): Promise<Overlap | undefined> {
    return this.first(FIND_OVERLAP, { ...span });
  }

  async update(id: string, changes: { departure: Day } | { voided: true }): Promise<void> {
    await this.knex('stays').where({ id }).update(changes);
  }
}
