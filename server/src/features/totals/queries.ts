import type { Knex } from 'knex';

import { Queries } from '../../db/queries';

function registrations(knex: Knex, ...groups: string[]): Knex.QueryBuilder {
  return knex('vouchers').where({ status: 'registered' }).groupBy(groups).select(groups).count();
}

function customersOfHosts(knex: Knex): Knex.QueryBuilder {
  return knex('stays')
    .join('users', 'users.id', 'stays.customer_id')
    .leftJoin('vouchers', 'vouchers.stay_id', 'stays.id')
    .groupBy('users.id', 'stays.accommodation_id')
    .select('users.id', 'stays.accommodation_id', 'users.search_text')
    .select(knex.raw('coalesce(max(departure) filter (where not voided), max(departure))'))
    .count('vouchers.id');
}

function customersOfMerchants(knex: Knex): Knex.QueryBuilder {
  return knex('vouchers')
    .join('users', 'users.id', 'vouchers.customer_id')
    .groupBy('users.id', 'merchant_id')
    .select('users.id', 'merchant_id', 'users.search_text')
    .select(knex.raw('max(greatest(created_on, cast(left(registered_local, 10) as date)))'))
    .count();
}

interface Total {
  keys: string[];
  sums: string[];
  /** What the table should hold, from the records themselves: its keys, then its sums. */
  expected(knex: Knex): Knex.QueryBuilder;
}

const TOTALS = {
  commission_totals: {
    keys: ['merchant_id', 'month', 'rate_cents'],
    sums: ['voucher_count', 'sales_cents', 'discount_cents'],
    expected: (knex) =>
      registrations(knex, 'merchant_id', 'commission_month', 'commission_cents')
        .sum('purchase_cents')
        .sum('discount_cents'),
  },
  agreement_totals: {
    keys: ['agreement_id', 'month'],
    sums: ['voucher_count', 'saved_cents'],
    expected: (knex) =>
      registrations(knex, 'agreement_id', 'commission_month').sum('discount_cents'),
  },
  customer_totals: {
    keys: ['customer_id', 'business_id', 'search_text', 'last_date'],
    sums: ['voucher_count'],
    expected: (knex) => knex.unionAll([customersOfHosts(knex), customersOfMerchants(knex)], true),
  },
} satisfies Record<string, Total>;

export type TotalsTable = keyof typeof TOTALS;
export const TOTALS_TABLES = Object.keys(TOTALS) as TotalsTable[];

export class TotalsQueries extends Queries {
  async isCorrect(table: TotalsTable): Promise<boolean> {
    const { knex } = this;
    const { keys, sums, expected } = TOTALS[table];
    const stored = knex(table).groupBy(keys).select(keys);
    for (const column of sums) stored.sum(column);

    const { rows } = await knex.raw<{ rows: unknown[] }>(
      '(:stored except :expected) union all (:expected except :stored) limit 1',
      { stored, expected: expected(knex) },
    );
    return rows.length === 0;
  }

  /** Holds back every write that a total follows, until the transaction ends. */
  async lockSources(): Promise<void> {
    await this.knex.raw('lock table users, stays, vouchers in exclusive mode');
  }

  async rebuild(table: TotalsTable): Promise<void> {
    const { keys, sums, expected } = TOTALS[table];
    await this.knex(table).delete();
    await this.knex
      .into(this.knex.raw('?? (??)', [table, [...keys, ...sums]]))
      .insert(expected(this.knex));
  }
}
