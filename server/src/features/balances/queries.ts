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
  return {
    merchantId: row.id,
    timeZone: row.time_zone,
    charges: (row.months ?? []).map((month, index) => ({
      month,
      totalCents: row.month_cents?.[index] ?? 0,
    })),
    settledCents: row.settled_cents ?? 0,
  };
}

export class BalanceQueries extends Queries {
  /** Of one merchant, or of all. */
  async listTotals(merchantId?: string): Promise<BalanceTotals[]> {
    const { knex } = this;
    const months = knex('commission_totals')
      .groupBy('merchant_id', 'month')
      .select('merchant_id', 'month')
      .sum({ cents: knex.raw('cast(voucher_count as bigint) * rate_cents') });
    // A row for each merchant: one for each of its months would take far longer to transfer.
    const charges = knex
      .from(months.as('months'))
      .groupBy('merchant_id')
      .select('merchant_id', knex.raw('json_agg(month) as months, json_agg(cents) as month_cents'));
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
