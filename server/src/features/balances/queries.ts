import type { BalanceTotals } from './records';
import { Queries } from '../../db/queries';

interface TotalsRow {
  id: string;
  time_zone: string;
  months: string[] | null;
  month_cents: number[] | null;
  settled_cents: number | null;
}

function toTotals(row: TotalsRow): BalanceTotals {
  const byMonth = new Map<string, number>();
  row.months?.forEach((month, index) => {
    byMonth.set(month, (byMonth.get(month) ?? 0) + (row.month_cents?.[index] ?? 0));
  });
  return {
    merchantId: row.id,
    timeZone: row.time_zone,
    charges: [...byMonth].map(([month, totalCents]) => ({ month, totalCents })),
    settledCents: row.settled_cents ?? 0,
  };
}

export class BalanceQueries extends Queries {
  /** Of one merchant, or of all. */
  async listTotals(merchantId?: string): Promise<BalanceTotals[]> {
    const { knex } = this;
    // A month may have several rows. Grouping by month as well would spill to disk, at twice the cost.
    const charges = knex('commission_totals')
      .groupBy('merchant_id')
      .select('merchant_id', knex.raw('json_agg(month) as months'))
      .select(knex.raw('json_agg(cast(voucher_count as bigint) * rate_cents) as month_cents'));
    const entries = knex('ledger_entries')
      .groupBy('merchant_id')
      .select('merchant_id')
      .sum({ settled_cents: 'amount_cents' });

    const query = knex('businesses')
      .leftJoin(charges.as('charges'), 'charges.merchant_id', 'id')
      .leftJoin(entries.as('entries'), 'entries.merchant_id', 'id')
      .where({ type: 'merchant' })
      .select<TotalsRow[]>('id', 'time_zone', 'months', 'month_cents', 'settled_cents');
    if (merchantId) query.where({ id: merchantId });
    return (await query).map(toTotals);
  }

  /** The deleted merchants whose contact is still kept. */
  listDeletedDebtorIds(): Promise<string[]> {
    return this.knex('debtor_contacts').pluck('merchant_id');
  }
}
