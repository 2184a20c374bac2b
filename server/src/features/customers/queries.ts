import type { Knex } from 'knex';

import type { CustomerFilter, CustomerKey, CustomerRecord } from './records';
import type { CustomerScope } from './visibility';
import { Queries } from '../../db/queries';
import { containingWords } from '../../db/search';
import type { Slice } from '../../paging';

const LATEST_FIRST = [
  { column: 'last_date', order: 'desc' },
  { column: 'customer_id', order: 'desc' },
];

export class CustomerQueries extends Queries {
  async find(scope: CustomerScope, customerId: string): Promise<CustomerRecord | undefined> {
    const candidates = this.#candidates(scope).where({ customer_id: customerId });
    return (await this.#visible(candidates, this.#links(scope)))[0];
  }

  list(
    scope: CustomerScope,
    { words, presence, today }: CustomerFilter,
    { after, limit }: Slice<CustomerKey>,
  ): Promise<CustomerRecord[]> {
    const candidates = this.#candidates(scope).modify(containingWords, 'search_text', words);
    if (after) candidates.whereRaw('(last_date, customer_id) < (?, ?)', after);
    if (!presence) return this.#visible(candidates, this.#links(scope)).limit(limit);

    // A stay of today is within every scope.
    const stays = this.#links({ ...scope, through: 'stay', departingFrom: today });
    stays.where('arrival', presence === 'arriving' ? '=' : '<=', today);
    candidates.where('last_date', '>=', today);
    return this.#visible(candidates, stays).where('deleted', false).limit(limit);
  }

  #candidates(scope: CustomerScope): Knex.QueryBuilder {
    const totals = this.knex('customer_totals')
      .select('customer_id', 'last_date', 'voucher_count')
      .where({ business_id: scope.businessId })
      .orderBy(LATEST_FIRST);
    const earliest = scope.through === 'stay' && scope.departingFrom;
    return earliest ? totals.where('last_date', '>=', earliest) : totals;
  }

  /** The stays or vouchers that put a customer within the scope. */
  #links(scope: CustomerScope): Knex.QueryBuilder {
    const { businessId } = scope;
    if (scope.through === 'voucher')
      return this.knex('vouchers').where({ merchant_id: businessId });
    const stays = this.knex('stays').where({ accommodation_id: businessId, voided: false });
    return scope.departingFrom ? stays.where('departure', '>=', scope.departingFrom) : stays;
  }

  /** Every read ends here, so a row of totals alone shows nobody a customer. */
  #visible(
    candidates: Knex.QueryBuilder,
    links: Knex.QueryBuilder,
  ): Knex.QueryBuilder<object, CustomerRecord[]> {
    // A count is checked for one page's rows. PostgreSQL would join an EXISTS to the whole history.
    const linkCount = links.where('customer_id', this.knex.ref('candidate.customer_id')).count();
    return this.knex
      .from(candidates.as('candidate'))
      .join('users', 'users.id', 'candidate.customer_id')
      .whereRaw('? > 0', [linkCount])
      .orderBy(LATEST_FIRST)
      .select('id', 'name', 'phone', 'deleted')
      .select('last_date as lastDate', 'voucher_count as voucherCount');
  }
}
