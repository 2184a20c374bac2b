import type { CustomerFilter, LinkKey, LinkRecord } from './records';
import { containingWords, jsonOf, Queries } from '../../db/queries';
import type { Slice } from '../../paging';
import type { Party } from '../agreements/records';
import { BUSINESS_VOUCHER } from '../vouchers/queries';
import type { BusinessVoucherRecord } from '../vouchers/records';

const LINK_FIELDS = jsonOf<LinkRecord>({
  id: 'u.id',
  name: 'u.name',
  phone: 'u.phone',
  lastDate: 'l.last_date',
  voucherCount: 'l.voucher_count',
});

// A subquery and not a join, so that a search reads the users of one page and not of every match.
const LINK = `(select ${LINK_FIELDS} from users u where u.id = l.customer_id)`;

const FIND = `select ${LINK} from customer_links l
  where l.business_id = :businessId and l.customer_id = :customerId`;

export const STAYS_IN_HOUSE = `from stays where accommodation_id = :businessId and not voided
  and arrival <= :today and departure >= :today`;

export class CustomerQueries extends Queries {
  find(businessId: string, customerId: string): Promise<LinkRecord | undefined> {
    return this.first(FIND, { businessId, customerId });
  }

  list(
    businessId: string,
    { words, presence, today }: CustomerFilter,
    { after, limit }: Slice<LinkKey>,
  ): Promise<LinkRecord[]> {
    const query = this.knex('customer_links as l')
      .select(this.knex.raw(LINK))
      .where('l.business_id', businessId)
      .modify(containingWords, 'l.search_name', words)
      .orderByRaw('l.last_date desc, l.customer_id desc');
    if (after) query.whereRaw('(l.last_date, l.customer_id) < (?, ?)', after);
    if (presence) {
      const arrivals = presence === 'arriving' ? 'and arrival = :today' : '';
      const present = `l.customer_id in (select customer_id ${STAYS_IN_HOUSE} ${arrivals})`;
      query.where('l.last_date', '>=', today).whereRaw(present, { businessId, today });
    }
    return this.page(query, limit);
  }

  listVouchers(
    business: Party,
    customerId: string,
    { after, limit }: Slice<string>,
  ): Promise<BusinessVoucherRecord[]> {
    const query = this.knex('vouchers as v')
      .select(this.knex.raw(BUSINESS_VOUCHER))
      .where({ 'v.customer_id': customerId, [`v.${business.type}_id`]: business.id })
      .orderBy('v.id', 'desc');
    if (after) query.where('v.id', '<', after);
    return this.page(query, limit);
  }
}
