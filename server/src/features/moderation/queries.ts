import type { Knex } from 'knex';

import type { BusinessEntry, BusinessFilter, Marks } from './records';
import { Queries } from '../../db/queries';
import { containingWords } from '../../db/search';
import type { BusinessRow } from '../../db/tables/businesses';
import { toBusiness } from '../businesses/queries';
import type { BusinessRecord } from '../businesses/records';

/** A name, and a street address, with case, spaces and punctuation left out. */
const LIKENESSES = [
  "replace(sort_name, ' ', '')",
  "regexp_replace(lower(address), '[^[:alnum:]]', '', 'g')",
];

export class ModerationQueries extends Queries {
  /** These businesses, or all of them, by name. */
  listBusinesses(ids?: string[]): Promise<BusinessEntry[]> {
    const query = this.#byName()
      .select('business.id', 'business.name', 'owner.email')
      .select('type', 'address', 'city', 'active', 'verified');
    return ids ? query.whereIn('business.id', ids) : query;
  }

  listIds({ marks = {}, words = [], ownerEmail }: BusinessFilter): Promise<string[]> {
    const query = this.#byName()
      .where(marks)
      .modify(containingWords, 'business.search_text', words);
    if (ownerEmail) query.where('owner.email', ownerEmail);
    return query.pluck('business.id');
  }

  /**
   * Groups of listed businesses, of one type in one city, that share a name or an address.
   * Verifying all of a group says that they are different.
   */
  async listLookalikes(): Promise<string[][]> {
    const groups = LIKENESSES.map((likeness) =>
      this.knex('businesses')
        .where({ active: true })
        .groupByRaw(`type, search_city, ${likeness}`)
        .havingRaw('count(*) > 1 and not bool_and(verified)')
        .select(this.knex.raw('json_agg(id) as ids, min(sort_name) as sort_name')),
    );
    const rows: { ids: string[] }[] = await this.knex.unionAll(groups, true).orderBy('sort_name');
    return rows.map(({ ids }) => ids.sort());
  }

  /** A closed one too. */
  async findBusiness(id: string): Promise<(BusinessRecord & { email: string | null }) | undefined> {
    const row = await this.knex('businesses as business')
      .join('users as owner', 'owner.id', 'business.owner_id')
      .where('business.id', id)
      .first<(BusinessRow & { email: string | null }) | undefined>('business.*', 'owner.email');
    return row && { email: row.email, ...toBusiness(row) };
  }

  async setMarks(id: string, marks: Marks): Promise<void> {
    await this.knex('businesses').where({ id }).update(marks);
  }

  /** Erases the message of an invitation that this accommodation sent, and gives what it was. */
  async eraseMessage(id: string, accommodationId: string): Promise<string | null | undefined> {
    const invitation = { id, accommodation_id: accommodationId };
    const row = await this.knex('agreements').where(invitation).forNoKeyUpdate().first('message');
    await this.knex('agreements').where(invitation).update({ message: null });
    return row?.message;
  }

  #byName(): Knex.QueryBuilder {
    return this.knex('businesses as business')
      .leftJoin('users as owner', 'owner.id', 'business.owner_id')
      .where('business.closed', false)
      .orderBy(['business.sort_name', 'business.id']);
  }
}
