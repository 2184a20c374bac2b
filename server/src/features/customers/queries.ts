import type { Knex } from 'knex';

import type { CustomerFilter, CustomerKey, CustomerRecord } from './records';
import type { CustomerScope } from './visibility';
import { Queries } from '../../db/queries';
import { containingWords } from '../../db/search';
import type { Slice } from '../../paging';

export class CustomerQueries extends Queries {
  async find(scope: CustomerScope, customerId: string): Promise<CustomerRecord | undefined> {
    const [customer] = await this.#within(scope).where('total.customer_id', customerId);
    return customer;
  }

  list(
    scope: CustomerScope,
    { words, presence, today }: CustomerFilter,
    { after, limit }: Slice<CustomerKey>,
  ): Promise<CustomerRecord[]> {
    const query = this.#within(scope)
      .orderBy('total.last_date', 'desc')
      .orderBy('total.customer_id', 'desc')
      .limit(limit);
    containingWords(query, 'total.search_text', words);
    if (after) query.whereRaw('(total.last_date, total.customer_id) < (?, ?)', after);
    if (presence) {
      const stays = this.#staysAt(scope.businessId)
        .where('arrival', presence === 'arriving' ? '=' : '<=', today)
        .where('departure', '>=', today);
      query
        .where('customer.deleted', false)
        .where('total.last_date', '>=', today)
        .whereExists(stays);
    }
    return query;
  }

  /** Every read starts here. The scope is checked against the stays and vouchers themselves. */
  #within(scope: CustomerScope): Knex.QueryBuilder<object, CustomerRecord[]> {
    const query = this.knex('customer_totals as total')
      .join('users as customer', 'customer.id', 'total.customer_id')
      .where('total.business_id', scope.businessId)
      .select('customer.id', 'customer.name', 'customer.phone', 'customer.deleted')
      .select('total.last_date as lastDate', 'total.voucher_count as voucherCount');

    if (scope.through === 'voucher') {
      const vouchers = this.knex('vouchers')
        .where({ merchant_id: scope.businessId })
        .where('customer_id', this.knex.ref('total.customer_id'));
      return query.whereExists(vouchers);
    }
    const stays = this.#staysAt(scope.businessId);
    if (scope.departingFrom) {
      stays.where('departure', '>=', scope.departingFrom);
      // This follows from the line above, and stops the scan before it reaches past guests.
      query.where('total.last_date', '>=', scope.departingFrom);
    }
    return query.whereExists(stays);
  }

  #staysAt(accommodationId: string): Knex.QueryBuilder {
    return this.knex('stays')
      .where({ accommodation_id: accommodationId, voided: false })
      .where('customer_id', this.knex.ref('total.customer_id'));
  }
}
