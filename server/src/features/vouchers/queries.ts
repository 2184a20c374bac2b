import type { Day, Role } from '@ospiva/contract';

import type {
  ActivationFacts,
  BusinessVoucherRecord,
  NewVoucher,
  OwnVoucherRecord,
  VoucherExpiry,
  VoucherRecord,
} from './records';
import { jsonOf, Queries } from '../../db/queries';
import type { Slice } from '../../paging';
import { labelNamedBy, OPEN_AGREEMENT, summaryNamedBy } from '../businesses/queries';
import { customerNamedBy } from '../profile/queries';
import { IS_CURRENT_STAY, LODGINGS } from '../stays/queries';

const FIELDS: Record<keyof VoucherRecord, string> = {
  id: 'v.id',
  customerId: 'v.customer_id',
  merchantId: 'v.merchant_id',
  accommodationId: 'v.accommodation_id',
  stayId: 'v.stay_id',
  discountPercent: 'v.discount_percent',
  status: 'v.status',
  createdAt: 'v.created_at',
  expiresAt: 'v.expires_at',
  expiresOn: 'v.expires_on',
  registeredAt: 'v.registered_at',
  registeredLocal: 'v.registered_local',
  purchaseCents: 'v.purchase_cents',
  discountCents: 'v.discount_cents',
};

const OWN_VOUCHER = jsonOf<OwnVoucherRecord>({
  ...FIELDS,
  code: 'v.code',
  merchant: summaryNamedBy('v.merchant_id'),
});

export const BUSINESS_VOUCHER = jsonOf<BusinessVoucherRecord>({
  ...FIELDS,
  commissionCents: 'v.commission_cents',
  customer: customerNamedBy('v.customer_id'),
  merchant: labelNamedBy('v.merchant_id'),
  accommodation: labelNamedBy('v.accommodation_id'),
});

export const HELD_VOUCHER = `(select ${OWN_VOUCHER} from vouchers v
  where v.customer_id = :customerId and v.status = 'active')`;

const MERCHANT_TERMS = jsonOf<NonNullable<ActivationFacts['merchant']>>({
  active: 'active',
  discountPercent: 'discount_percent',
  timeZone: 'time_zone',
});

// PostgreSQL evaluates these in the order written, which is the lock order.
const HOLD_FACTS = `select ${jsonOf<ActivationFacts>({
  merchant: `(select ${MERCHANT_TERMS} from businesses where id = :merchantId for share)`,
  stays: `array(${LODGINGS} for share of b)`,
  agreements: `array(
    select ${OPEN_AGREEMENT} from stays s
    join agreements g on g.accommodation_id = s.accommodation_id
    where ${IS_CURRENT_STAY} and g.merchant_id = :merchantId and g.status = 'active'
    for share of g)`,
  held: HELD_VOUCHER,
})}`;

const INSERT = `insert into vouchers as v (id, code, customer_id, merchant_id, accommodation_id,
    stay_id, agreement_id, discount_percent, status, created_at, created_on, expires_at, expires_on)
  values (:id, :code, :customerId, :merchantId, :accommodationId, :stayId, :agreementId,
    :discountPercent, 'active', :createdAt, :createdOn, :expiresAt, :expiresOn)
  returning ${OWN_VOUCHER}`;

const FIND = `select ${OWN_VOUCHER} from vouchers v where v.id = :id and v.customer_id = :customerId`;

/**
 * For a statement that finds its voucher by id. Written as `= 'active'`, it would let PostgreSQL
 * scan the index of all active vouchers, which looks empty in statistics from the off-season.
 */
export const IS_GOOD =
  "v.status not in ('registered', 'cancelled', 'expired') and v.expires_at >= :now";

const CANCEL = `update vouchers v set status = 'cancelled'
  where v.id = :id and v.customer_id = :customerId and ${IS_GOOD}
  returning ${OWN_VOUCHER}`;

const EXPIRY = jsonOf<VoucherExpiry>({ id: 'id', stayId: 'stay_id', expiresOn: 'expires_on' });

export class VoucherQueries extends Queries {
  /** Reads the facts, and keeps the businesses and agreements among them from changing. */
  holdFacts(customerId: string, merchantId: string, since: Day): Promise<ActivationFacts> {
    return this.one(HOLD_FACTS, { customerId, merchantId, since });
  }

  insert(voucher: NewVoucher): Promise<OwnVoucherRecord> {
    return this.one(INSERT, { ...voucher });
  }

  find(id: string, customerId: string): Promise<OwnVoucherRecord | undefined> {
    return this.first(FIND, { id, customerId });
  }

  list(customerId: string, { after, limit }: Slice<string>): Promise<OwnVoucherRecord[]> {
    const query = this.knex('vouchers as v')
      .select(this.knex.raw(OWN_VOUCHER))
      .where('v.customer_id', customerId)
      .orderBy('v.id', 'desc');
    if (after) query.where('v.id', '<', after);
    return this.page(query, limit);
  }

  /** Cancels the voucher if it is still good, and returns it if so. */
  cancel(id: string, customerId: string, now: Date): Promise<OwnVoucherRecord | undefined> {
    return this.first(CANCEL, { id, customerId, now });
  }

  /** Cancels a party's active vouchers, and marks those that have lapsed as expired. */
  async closeActive(party: Role, partyId: string, now: Date): Promise<void> {
    await this.all(
      `update vouchers set status = case when expires_at < :now then 'expired' else 'cancelled' end
       where id in (select id from vouchers where ${party}_id = :partyId and status = 'active'
         order by id for no key update)`,
      { partyId, now },
    );
  }

  /** Locks a party's vouchers that are still good. */
  lockActive(party: Role, partyId: string, now: Date): Promise<VoucherExpiry[]> {
    return this.all(
      `select ${EXPIRY} from vouchers
       where ${party}_id = :partyId and status = 'active' and expires_at >= :now
       order by id for no key update`,
      { partyId, now },
    );
  }

  async setExpiry(id: string, expiresOn: Day, expiresAt: Date): Promise<void> {
    await this.knex('vouchers')
      .where({ id })
      .update({ expires_on: expiresOn, expires_at: expiresAt });
  }
}
