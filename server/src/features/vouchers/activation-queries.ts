import type { Day } from '@ospiva/contract';

import type { ActivationState, NewVoucher, OwnVoucherRecord } from './records';
import { toOwnVoucher, type OwnVoucherRow } from './rows';
import { Queries, type PreparedStatement } from '../../db/queries';
import type { BusinessRow } from '../../db/tables/businesses';
import type { OpenAgreement } from '../agreements/records';
import { toBusiness } from '../businesses/queries';
import { toCurrentStay, type CurrentStayRow } from '../stays/queries';

interface ActivationRow {
  merchant: BusinessRow;
  stays: CurrentStayRow[] | null;
  agreements: OpenAgreement[] | null;
}

// Hand-written and prepared, because an activation's time goes on its round trips, and this saves
// two. Each step needs the result of the one before it, which fixes the order of the locks.
const LOCK_PARTIES: PreparedStatement = {
  name: 'lock-activation-parties',
  sql: `
    with merchant as materialized (
      select * from businesses where id = :merchantId and not closed for share
    ), current_stay as materialized (
      select stay, accommodation
      from stays stay
      join business_summaries accommodation on accommodation.id = stay.accommodation_id
      where exists (select from merchant) and stay.customer_id = :customerId
        and stay.departure >= :since and not stay.voided and not accommodation.closed
      order by stay.id
      for share of accommodation
    ), agreement as materialized (
      select id, status, accommodation_id as "accommodationId", merchant_id as "merchantId"
      from agreements
      where accommodation_id = any(array(select (stay).accommodation_id from current_stay))
        and merchant_id = :merchantId and status = 'active'
      for share
    )
    select to_json(merchant) as merchant,
      (select json_agg(current_stay) from current_stay) as stays,
      (select json_agg(agreement) from agreement) as agreements
    from merchant`,
};

// Likewise: it saves the round trips to look for an active voucher, and to read the new one back.
const INSERT: PreparedStatement = {
  name: 'insert-voucher',
  sql: `
    with voucher as (
      insert into vouchers (id, code, customer_id, merchant_id, accommodation_id, stay_id,
        agreement_id, discount_percent, conditions, status, created_at, created_on,
        expires_at, expires_on)
      values (:id, :code, :customerId, :merchantId, :accommodationId, :stayId,
        :agreementId, :discountPercent, :conditions, 'active', :createdAt, :createdOn,
        :expiresAt, :expiresOn)
      on conflict (customer_id) where status = 'active' do nothing
      returning *
    )
    select to_json(voucher) as voucher, to_json(merchant) as merchant,
      (select currency from settings)
    from voucher join business_summaries merchant on merchant.id = voucher.merchant_id`,
};

export class ActivationQueries extends Queries {
  /** Locks for share the merchant, the accommodations of the customer's stays, and their agreements. */
  async lockParties(
    customerId: string,
    merchantId: string,
    since: Day,
  ): Promise<ActivationState | undefined> {
    const [row] = await this.run<ActivationRow>(LOCK_PARTIES, { customerId, merchantId, since });
    if (!row) return undefined;
    return {
      merchant: toBusiness(row.merchant),
      stays: row.stays?.map(toCurrentStay) ?? [],
      agreements: row.agreements ?? [],
    };
  }

  /** Stores and returns nothing if the customer has a voucher that is stored as active. */
  async insert(voucher: NewVoucher): Promise<OwnVoucherRecord | undefined> {
    const [row] = await this.run<OwnVoucherRow>(INSERT, { ...voucher });
    return row && toOwnVoucher(row);
  }
}
