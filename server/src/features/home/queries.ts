import type { Day } from '@ospiva/contract';

import type { AccommodationHomeRecord, CustomerHomeRecord, MerchantHomeRecord } from './records';
import { Queries, type PreparedStatement } from '../../db/queries';
import type { UserLabelRow } from '../../db/tables/accounts';
import { toAgreementCounts, type AgreementCountRow } from '../agreements/queries';
import { toUserLabel } from '../profile/queries';
import { toStay, type JoinedStayRow } from '../stays/queries';
import {
  toBusinessVoucher,
  toOwnVoucher,
  type BusinessVoucherRow,
  type OwnVoucherRow,
} from '../vouchers/rows';

// Every open phone polls its Home, so each Home is one hand-written, prepared statement.

interface CustomerHomeRow {
  stays: JoinedStayRow[] | null;
  active_voucher: OwnVoucherRow | null;
  voucher_count: number;
  saved_cents: number | null;
  currency: string;
}

const CUSTOMER_HOME: PreparedStatement = {
  name: 'customer-home',
  sql: `
    with current_stay as (
      select stay, accommodation, customer, creator, exists (
        select from vouchers where customer_id = stay.customer_id and stay_id = stay.id
      ) as has_vouchers
      from stays stay
      join business_summaries accommodation on accommodation.id = stay.accommodation_id
      join user_labels customer on customer.id = stay.customer_id
      join user_labels creator on creator.id = stay.created_by
      where stay.customer_id = :customerId and stay.departure >= :since
        and not stay.voided and not accommodation.closed
    ), active_voucher as (
      select voucher, merchant, (select currency from settings)
      from vouchers voucher
      join business_summaries merchant on merchant.id = voucher.merchant_id
      where voucher.customer_id = :customerId and voucher.status = 'active'
    )
    select
      (select json_agg(current_stay order by (stay).departure, (stay).id) from current_stay) as stays,
      (select to_json(active_voucher) from active_voucher) as active_voucher,
      count(discount_cents) as voucher_count, sum(discount_cents) as saved_cents,
      (select currency from settings)
    from vouchers where customer_id = :customerId`,
};

interface AccommodationHomeRow {
  in_house: number;
  arrivals: UserLabelRow[] | null;
  departures: UserLabelRow[] | null;
  agreements: AgreementCountRow[] | null;
}

const ACCOMMODATION_HOME: PreparedStatement = {
  name: 'accommodation-home',
  sql: `
    with agreement_count as (
      select status, email_sent, email_sending_until, count(*)
      from agreements where accommodation_id = :businessId group by 1, 2, 3
    )
    select count(*) as in_house,
      json_agg(guest order by guest.name) filter (where stay.arrival = :today) as arrivals,
      json_agg(guest order by guest.name) filter (where stay.departure = :today) as departures,
      (select json_agg(agreement_count) from agreement_count) as agreements
    from stays stay join user_labels guest on guest.id = stay.customer_id
    where stay.accommodation_id = :businessId and not stay.voided and not guest.deleted
      and stay.arrival <= :today and stay.departure >= :today`,
};

interface MerchantHomeRow {
  voucher_count: number | null;
  sales_cents: number | null;
  month_cents: number | null;
  all_months_cents: number | null;
  settled_cents: number | null;
  has_billing_details: boolean;
  agreements: AgreementCountRow[] | null;
  latest_sales: BusinessVoucherRow[] | null;
  currency: string;
}

const MERCHANT_HOME: PreparedStatement = {
  name: 'merchant-home',
  sql: `
    with agreement_count as (
      select status, email_sent, email_sending_until, count(*)
      from agreements where merchant_id = :businessId group by 1, 2, 3
    ), latest_sale as (
      select voucher, customer, merchant, accommodation, cashier, (select currency from settings)
      from vouchers voucher
      join user_labels customer on customer.id = voucher.customer_id
      join business_labels merchant on merchant.id = voucher.merchant_id
      join business_labels accommodation on accommodation.id = voucher.accommodation_id
      left join user_labels cashier on cashier.id = voucher.registered_by
      where voucher.merchant_id = :businessId and voucher.status = 'registered'
      order by voucher.commission_month desc, voucher.registered_at desc, voucher.id desc
      limit 3
    )
    select
      sum(voucher_count) filter (where month = :month) as voucher_count,
      sum(sales_cents) filter (where month = :month) as sales_cents,
      sum(cast(voucher_count as bigint) * rate_cents) filter (where month = :month) as month_cents,
      sum(cast(voucher_count as bigint) * rate_cents) as all_months_cents,
      (select sum(amount_cents) from ledger_entries where merchant_id = :businessId) as settled_cents,
      exists (select from billing_details where merchant_id = :businessId) as has_billing_details,
      (select json_agg(agreement_count) from agreement_count) as agreements,
      (select json_agg(latest_sale) from latest_sale) as latest_sales,
      (select currency from settings)
    from commission_totals where merchant_id = :businessId`,
};

export class HomeQueries extends Queries {
  async ofCustomer(customerId: string, since: Day): Promise<CustomerHomeRecord> {
    const row = await this.#aggregate<CustomerHomeRow>(CUSTOMER_HOME, { customerId, since });
    return {
      stays: row.stays?.map(toStay) ?? [],
      activeVoucher: row.active_voucher && toOwnVoucher(row.active_voucher),
      vouchersRegistered: row.voucher_count,
      savedCents: row.saved_cents ?? 0,
      currency: row.currency,
    };
  }

  async ofAccommodation(
    businessId: string,
    today: Day,
    now: Date,
  ): Promise<AccommodationHomeRecord> {
    const row = await this.#aggregate<AccommodationHomeRow>(ACCOMMODATION_HOME, {
      businessId,
      today,
    });
    return {
      guestsInHouse: row.in_house,
      arrivals: row.arrivals?.map(toUserLabel) ?? [],
      departures: row.departures?.map(toUserLabel) ?? [],
      agreements: toAgreementCounts(row.agreements ?? [], now),
    };
  }

  async ofMerchant(businessId: string, month: string, now: Date): Promise<MerchantHomeRecord> {
    const row = await this.#aggregate<MerchantHomeRow>(MERCHANT_HOME, { businessId, month });
    return {
      thisMonth: {
        voucherCount: row.voucher_count ?? 0,
        salesCents: row.sales_cents ?? 0,
        commissionCents: row.month_cents ?? 0,
      },
      balanceCents: (row.all_months_cents ?? 0) - (row.settled_cents ?? 0),
      hasBillingDetails: row.has_billing_details,
      currency: row.currency,
      agreements: toAgreementCounts(row.agreements ?? [], now),
      latestSales: row.latest_sales?.map(toBusinessVoucher) ?? [],
    };
  }

  /** An aggregate with no grouping always yields one row. */
  async #aggregate<Row>(
    statement: PreparedStatement,
    bindings: Record<string, string>,
  ): Promise<Row> {
    return (await this.run<Row>(statement, bindings))[0] as Row;
  }
}
