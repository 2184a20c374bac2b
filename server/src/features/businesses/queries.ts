import { foldText } from '@ospiva/contract';

import type {
  BusinessDraft,
  BusinessRecord,
  DirectoryFilter,
  LabelRecord,
  ListingRecord,
  NameKey,
  OpenAgreement,
  SummaryRecord,
} from './records';
import { sortName } from './sort-name';
import { containingWords, jsonOf, Queries } from '../../db/queries';
import type { Slice } from '../../paging';

const LABEL_FIELDS = { id: 'b.id', name: 'b.name', logoId: 'b.logo_id', closed: 'b.closed' };
const SUMMARY_FIELDS = {
  ...LABEL_FIELDS,
  category: 'b.category',
  address: 'b.address',
  city: 'b.city',
  discountPercent: 'b.discount_percent',
};
const FIELDS = {
  ...SUMMARY_FIELDS,
  ownerId: 'b.owner_id',
  type: 'b.type',
  lat: 'b.lat',
  lng: 'b.lng',
  description: 'b.description',
  timeZone: 'b.time_zone',
  active: 'b.active',
};

export const BUSINESS = jsonOf<BusinessRecord>(FIELDS);

export function labelNamedBy(column: string): string {
  return `(select ${jsonOf<LabelRecord>(LABEL_FIELDS)} from businesses b where b.id = ${column})`;
}

export function summaryNamedBy(column: string): string {
  return `(select ${jsonOf<SummaryRecord>(SUMMARY_FIELDS)} from businesses b where b.id = ${column})`;
}

export const OPEN_AGREEMENT = jsonOf<OpenAgreement>({
  id: 'g.id',
  status: 'g.status',
  accommodationId: 'g.accommodation_id',
});

const LISTING = jsonOf<ListingRecord>({
  ...FIELDS,
  agreements: `array(
    select ${OPEN_AGREEMENT} from unnest(cast(:partnerIds as uuid[])) partner (id)
    join agreements g on g.status in ('pending', 'active')
      and g.accommodation_id = case b.type when 'merchant' then partner.id else b.id end
      and g.merchant_id = case b.type when 'merchant' then b.id else partner.id end)`,
});

const OPEN_BY_ID = 'from businesses b where b.id = :id and not b.closed';
const FIND_LISTING = `select ${LISTING} ${OPEN_BY_ID}`;
const LOCK = `select ${BUSINESS} ${OPEN_BY_ID} for no key update`;
const HOLD = `select ${BUSINESS} ${OPEN_BY_ID} for share`;

export class BusinessQueries extends Queries {
  /** Locks an open business in order to change it. */
  lock(id: string): Promise<BusinessRecord | undefined> {
    return this.first(LOCK, { id });
  }

  /** Reads an open business and keeps it from changing until the transaction ends. */
  hold(id: string): Promise<BusinessRecord | undefined> {
    return this.first(HOLD, { id });
  }

  async save(draft: BusinessDraft): Promise<void> {
    const editable = {
      name: draft.name,
      category: draft.category,
      address: draft.address,
      city: draft.city,
      lat: draft.lat,
      lng: draft.lng,
      description: draft.description,
      discount_percent: draft.discountPercent,
      time_zone: draft.timeZone,
      sort_name: sortName(draft.name),
      search_city: foldText(draft.city),
      search_text: foldText(`${draft.name} ${draft.city}`),
    };
    await this.knex('businesses')
      .insert({ id: draft.id, owner_id: draft.ownerId, type: draft.type, ...editable })
      .onConflict('id')
      .merge(Object.keys(editable));
  }

  /** Erases a business. One that owes commission keeps its name and address for statements. */
  async close(id: string): Promise<void> {
    await this.all(
      `update businesses set
         statement_name = case when billed then name end,
         statement_address = case when billed then address || ', ' || city end,
         closed = true, active = false, name = '', address = '', city = '', description = '',
         category = null, discount_percent = null, lat = null, lng = null,
         sort_name = '', search_city = '', search_text = ''
       from (select exists (select from commission_totals where merchant_id = :id) billed) history
       where id = :id`,
      { id },
    );
  }

  findListing(id: string, partnerIds: string[]): Promise<ListingRecord | undefined> {
    return this.first(FIND_LISTING, { id, partnerIds });
  }

  list(filter: DirectoryFilter, { after, limit }: Slice<NameKey>): Promise<ListingRecord[]> {
    const { type, category, words, city, partnerIds, partneredWith } = filter;
    const query = this.knex('businesses as b')
      .select(this.knex.raw(LISTING, { partnerIds }))
      .whereRaw('b.active')
      .modify(containingWords, 'b.search_text', words)
      .orderBy(['b.sort_name', 'b.id']);
    if (type) query.where('b.type', type);
    if (category) query.where('b.category', category);
    if (city) query.where('b.search_city', city.inside ? '=' : '<>', city.folded);
    if (after) query.whereRaw('(b.sort_name, b.id) > (?, ?)', after);
    if (partneredWith) {
      const partners = this.knex('agreements')
        .select('merchant_id')
        .where('status', 'active')
        .whereIn('accommodation_id', partneredWith);
      query.whereIn('b.id', partners);
    }
    return this.page(query, limit);
  }
}
