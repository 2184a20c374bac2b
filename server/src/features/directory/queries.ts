import type { Day } from '@ospiva/contract';
import type { Knex } from 'knex';

import type { DirectoryFilter, NameKey, PlaceRecord, Viewer } from './records';
import { Queries, type PreparedStatement } from '../../db/queries';
import { containingWords } from '../../db/search';
import type { BusinessRow } from '../../db/tables/businesses';
import type { Slice } from '../../paging';
import type { OpenAgreement } from '../agreements/records';
import { toBusiness } from '../businesses/queries';
import type { BusinessRecord } from '../businesses/records';
import { toCurrentStay, type CurrentStayRow } from '../stays/queries';

// Hand-written and prepared, because a guest's every page and search of the directory starts here.
const STAYS_AND_PARTNERS: PreparedStatement = {
  name: 'stays-and-partners',
  sql: `
    select to_json(stay) as stay, to_json(accommodation) as accommodation, (
      select json_agg(json_build_object(
        'id', id, 'status', status, 'accommodationId', accommodation_id, 'merchantId', merchant_id
      )) from agreements where accommodation_id = stay.accommodation_id and status = 'active'
    ) as agreements
    from stays stay
    join business_summaries accommodation on accommodation.id = stay.accommodation_id
    where stay.customer_id = :customerId and stay.departure >= :since
      and not stay.voided and not accommodation.closed
    order by stay.id`,
};

export class DirectoryQueries extends Queries {
  async find(id: string): Promise<BusinessRecord | undefined> {
    const row = await this.knex('businesses').where({ id, closed: false }).first();
    return row && toBusiness(row);
  }

  /** A customer's stays that depart on `since` or later, and their hosts' active agreements. */
  async findViewer(customerId: string, since: Day): Promise<Viewer> {
    type Row = CurrentStayRow & { agreements: OpenAgreement[] | null };
    const rows = await this.run<Row>(STAYS_AND_PARTNERS, { customerId, since });
    return {
      stays: rows.map(toCurrentStay),
      agreements: rows.flatMap((row) => row.agreements ?? []),
    };
  }

  async list(filter: DirectoryFilter, { after, limit }: Slice<NameKey>): Promise<BusinessRecord[]> {
    const query = this.#matching(filter).limit(limit);
    if (after) query.whereRaw('(sort_name, id) > (?, ?)', after);
    return (await query).map(toBusiness);
  }

  listPlaces(filter: DirectoryFilter): Promise<PlaceRecord[]> {
    return this.#matching(filter).select<PlaceRecord[]>(
      ...['number', 'name', 'category', 'city', 'lat', 'lng', 'verified'],
      'discount_percent as discountPercent',
      'closed_until as closedUntil',
      'time_zone as timeZone',
    );
  }

  #matching(filter: DirectoryFilter): Knex.QueryBuilder<BusinessRow, BusinessRow[]> {
    const { type, category, number, words, city, partneredWith } = filter;
    const query = this.knex('businesses').where({ active: true }).orderBy(['sort_name', 'id']);
    containingWords(query, 'search_text', words);
    if (type) query.where({ type });
    if (category) query.where({ category });
    if (number) query.where({ number });
    if (city) query.where('search_city', city.inside ? '=' : '<>', city.folded);
    if (partneredWith) {
      const partners = this.knex('agreements')
        .select('merchant_id')
        .where({ status: 'active' })
        .whereIn('accommodation_id', partneredWith);
      query.whereIn('id', partners);
    }
    return query;
  }
}
