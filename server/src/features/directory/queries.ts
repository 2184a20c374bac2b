import type { DirectoryFilter, NameKey } from './records';
import { Queries } from '../../db/queries';
import { containingWords } from '../../db/search';
import type { Slice } from '../../paging';
import { toBusiness } from '../businesses/queries';
import type { BusinessRecord } from '../businesses/records';

export class DirectoryQueries extends Queries {
  async find(id: string): Promise<BusinessRecord | undefined> {
    const row = await this.knex('businesses').where({ id, closed: false }).first();
    return row && toBusiness(row);
  }

  async list(filter: DirectoryFilter, { after, limit }: Slice<NameKey>): Promise<BusinessRecord[]> {
    const { type, category, words, city, partneredWith } = filter;
    const query = this.knex('businesses')
      .where({ active: true })
      .orderBy(['sort_name', 'id'])
      .limit(limit);
    containingWords(query, 'search_text', words);
    if (type) query.where({ type });
    if (category) query.where({ category });
    if (city) query.where('search_city', city.inside ? '=' : '<>', city.folded);
    if (after) query.whereRaw('(sort_name, id) > (?, ?)', after);
    if (partneredWith) {
      const partners = this.knex('agreements')
        .select('merchant_id')
        .where({ status: 'active' })
        .whereIn('accommodation_id', partneredWith);
      query.whereIn('id', partners);
    }
    return (await query).map(toBusiness);
  }
}
