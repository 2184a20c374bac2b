import { Queries } from '../../db/queries';
import type { RateTotal } from '../commission/records';

interface BilledRate extends RateTotal {
  merchantId: string;
  creditedCents: number | null;
}

export class StatementQueries extends Queries {
  /** What is billed is summed from the vouchers themselves, and not from the running totals. */
  listRates(merchantIds: string[], month: string): Promise<BilledRate[]> {
    return this.knex('vouchers as voucher')
      .leftJoin('voucher_credits as credit', 'credit.voucher_id', 'voucher.id')
      .where({ status: 'registered', commission_month: month })
      .whereIn('voucher.merchant_id', merchantIds)
      .groupBy('voucher.merchant_id', 'commission_month', 'commission_cents')
      .orderBy('commission_cents')
      .count({ voucherCount: '*' })
      .sum({
        salesCents: 'purchase_cents',
        discountCents: 'discount_cents',
        creditedCents: 'credit.amount_cents',
      })
      .select<BilledRate[]>(
        'voucher.merchant_id as merchantId',
        'commission_month as month',
        'commission_cents as rateCents',
      );
  }
}
