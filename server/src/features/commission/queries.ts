import type { RateTotal } from './records';
import { Queries } from '../../db/queries';

export class CommissionQueries extends Queries {
  /** A merchant's registrations by month and rate: newest month first, then lowest rate. */
  listTotals(merchantId: string, month?: string): Promise<RateTotal[]> {
    const query = this.knex('commission_totals')
      .where({ merchant_id: merchantId })
      .groupBy('month', 'rate_cents')
      .orderBy('month', 'desc')
      .orderBy('rate_cents');
    if (month) query.where({ month });
    return query
      .select('month', 'rate_cents as rateCents')
      .sum<RateTotal[]>('voucher_count as voucherCount');
  }
}
