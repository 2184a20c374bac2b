import type { AccommodationTotal, RateTotal, VoucherLine } from './records';
import { Queries } from '../../db/queries';
import type { BusinessLabelRow } from '../../db/tables/businesses';
import { toBusinessLabel } from '../businesses/queries';

export class CommissionQueries extends Queries {
  /** A merchant's registrations by month and rate, lowest rate first. */
  listTotals(merchantId: string): Promise<RateTotal[]> {
    return this.knex('commission_totals')
      .where({ merchant_id: merchantId })
      .groupBy('month', 'rate_cents')
      .orderBy('rate_cents')
      .select('month', 'rate_cents as rateCents')
      .sum({ voucherCount: 'voucher_count', salesCents: 'sales_cents' })
      .sum<RateTotal[]>('discount_cents as discountCents');
  }

  /** Most vouchers first. */
  async listAccommodations(merchantId: string, month: string): Promise<AccommodationTotal[]> {
    const totals = this.knex('agreements')
      .join('agreement_totals', 'agreement_totals.agreement_id', 'agreements.id')
      .where({ merchant_id: merchantId, month })
      .groupBy('accommodation_id')
      .select('accommodation_id')
      .sum('agreement_totals.voucher_count as voucher_count');
    const rows = await this.knex('business_labels')
      .join(totals.as('total'), 'total.accommodation_id', 'id')
      .orderBy('voucher_count', 'desc')
      .orderBy('id')
      .select<(BusinessLabelRow & { voucher_count: number })[]>('*');
    return rows.map((row) => ({
      accommodation: toBusinessLabel(row),
      voucherCount: row.voucher_count,
    }));
  }

  /** These merchants' vouchers of one month, first registered first. */
  listVoucherLines(merchantIds: string[], month: string): Promise<VoucherLine[]> {
    return this.knex('vouchers as voucher')
      .leftJoin('voucher_credits as credit', 'credit.voucher_id', 'voucher.id')
      .whereIn('voucher.merchant_id', merchantIds)
      .where({ 'voucher.commission_month': month, 'voucher.status': 'registered' })
      .orderBy(['voucher.registered_at', 'voucher.id'])
      .select({
        month: 'voucher.commission_month',
        merchantId: 'voucher.merchant_id',
        voucherId: 'voucher.id',
        registeredLocal: 'voucher.registered_local',
        purchaseCents: 'voucher.purchase_cents',
        discountCents: 'voucher.discount_cents',
        commissionCents: 'voucher.commission_cents',
        creditReason: 'credit.note',
      });
  }
}
