import type { MonthRecord, RegistrationKey } from './records';
import { jsonOf, Queries } from '../../db/queries';
import type { Slice } from '../../paging';
import { BUSINESS_VOUCHER } from '../vouchers/queries';
import type { BusinessVoucherRecord } from '../vouchers/records';

/** What is owed for a group of rows of commission_totals. Statements use the same sums. */
export const OWED = {
  voucherCount: 'coalesce(sum(voucher_count), 0)',
  totalCents: 'coalesce(sum(cast(voucher_count as bigint) * rate_cents), 0)',
};

const LINE = jsonOf<MonthRecord['lines'][number]>({ ...OWED, rateCents: 'rate_cents' });
const MONTH = jsonOf<MonthRecord>({
  ...OWED,
  month: 'month',
  lines: 'json_agg(line order by rate_cents)',
});

export class CommissionQueries extends Queries {
  months(merchantId: string, month?: string): Promise<MonthRecord[]> {
    return this.all(
      `select ${MONTH} from (
         select month, rate_cents, sum(voucher_count) voucher_count, ${LINE} line
         from commission_totals where merchant_id = :merchantId and month like :month
         group by month, rate_cents
       ) lines group by month order by month desc`,
      { merchantId, month: month ?? '%' },
    );
  }

  listVouchers(
    merchantId: string,
    month: string,
    { after, limit }: Slice<RegistrationKey>,
  ): Promise<BusinessVoucherRecord[]> {
    const query = this.knex('vouchers as v')
      .select(this.knex.raw(BUSINESS_VOUCHER))
      .where({ 'v.merchant_id': merchantId, 'v.commission_month': month })
      .whereRaw("v.status = 'registered'")
      .orderByRaw('v.registered_at desc, v.id desc');
    if (after) query.whereRaw('(v.registered_at, v.id) < (?, ?)', after);
    return this.page(query, limit);
  }
}
