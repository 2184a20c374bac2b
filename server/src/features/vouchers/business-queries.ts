import type { Knex } from 'knex';

import type { BusinessVoucherRecord, SaleFilter, SaleKey } from './records';
import { toBusinessVoucher, type BusinessVoucherRow } from './rows';
import { Queries } from '../../db/queries';
import type { Slice } from '../../paging';
import type { Party } from '../agreements/records';

/** Vouchers as their merchant or their accommodation sees them. */
export class BusinessVoucherQueries extends Queries {
  async find(id: string, business: Party): Promise<BusinessVoucherRecord | undefined> {
    const [row] = await this.#of(business).where('voucher.id', id);
    return row && toBusinessVoucher(row);
  }

  async listOfCustomer(
    business: Party,
    customerId: string,
    { after, limit }: Slice<string>,
  ): Promise<BusinessVoucherRecord[]> {
    const query = this.#of(business)
      .where('voucher.customer_id', customerId)
      .orderBy('voucher.id', 'desc')
      .limit(limit);
    if (after) query.where('voucher.id', '<', after);
    return (await query).map(toBusinessVoucher);
  }

  /** A merchant's registered vouchers of one month, latest first. */
  async listSales(
    merchantId: string,
    { month, since, cashierId }: SaleFilter,
    { after, limit }: Slice<SaleKey>,
  ): Promise<BusinessVoucherRecord[]> {
    const query = this.#of({ id: merchantId, type: 'merchant' })
      .where({ 'voucher.status': 'registered', 'voucher.commission_month': month })
      .orderBy('voucher.registered_at', 'desc')
      .orderBy('voucher.id', 'desc')
      .limit(limit);
    if (since) query.where('voucher.registered_at', '>=', since);
    if (cashierId) query.where('voucher.registered_by', cashierId);
    if (after) query.whereRaw('(voucher.registered_at, voucher.id) < (?, ?)', after);
    return (await query).map(toBusinessVoucher);
  }

  #of({ id, type }: Party): Knex.QueryBuilder<object, BusinessVoucherRow[]> {
    return this.knex('vouchers as voucher')
      .join('user_labels as customer', 'customer.id', 'voucher.customer_id')
      .join('business_labels as merchant', 'merchant.id', 'voucher.merchant_id')
      .join('business_labels as accommodation', 'accommodation.id', 'voucher.accommodation_id')
      .leftJoin('user_labels as cashier', 'cashier.id', 'voucher.registered_by')
      .where(`voucher.${type}_id`, id)
      .select(this.knex('settings').select('currency').as('currency'))
      .select(this.nested('voucher', 'customer', 'merchant', 'accommodation', 'cashier'));
  }
}
