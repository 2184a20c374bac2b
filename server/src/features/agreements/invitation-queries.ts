import type { InvitableFilter, NewAgreement, Pair } from './records';
import { Queries } from '../../db/queries';
import { containingWords } from '../../db/search';
import type { Slice } from '../../paging';
import { toBusinessSummary } from '../businesses/queries';
import type { BusinessSummaryRecord } from '../businesses/records';
import type { NameKey } from '../directory/records';

function toPairColumns(pair: Pair): { accommodation_id: string; merchant_id: string } {
  return { accommodation_id: pair.accommodationId, merchant_id: pair.merchantId };
}

export class InvitationQueries extends Queries {
  /** False, with nothing stored, if the pair already has a pending or active agreement. */
  async insert(agreement: NewAgreement): Promise<boolean> {
    const { id, message, createdAt } = agreement;
    const inserted = await this.knex('agreements')
      .insert({
        id,
        status: 'pending',
        message,
        created_at: createdAt,
        ...toPairColumns(agreement),
      })
      .onConflict()
      .ignore()
      .returning('id');
    return inserted.length > 0;
  }

  async markSending(id: string, until: Date): Promise<void> {
    await this.knex('agreements').where({ id }).update({ email_sending_until: until });
  }

  async markSent(id: string): Promise<void> {
    await this.knex('agreements')
      .where({ id })
      .update({ email_sent: true, email_sending_until: null });
  }

  /** Leaves alone the mark of a later try. */
  async markUnsent(id: string, until: Date): Promise<void> {
    await this.knex('agreements')
      .where({ id, email_sending_until: until })
      .update({ email_sending_until: null });
  }

  async isBlocked(pair: Pair): Promise<boolean> {
    return (await this.knex('invitation_blocks').where(toPairColumns(pair)).first()) !== undefined;
  }

  async block(pair: Pair): Promise<void> {
    await this.knex('invitation_blocks').insert(toPairColumns(pair)).onConflict().ignore();
  }

  async unblock(pair: Pair): Promise<void> {
    await this.knex('invitation_blocks').where(toPairColumns(pair)).delete();
  }

  /** The listed merchants that have no open agreement with this host, and have not blocked it. */
  async listInvitable(
    accommodationId: string,
    { category, town, words }: InvitableFilter,
    { after, limit }: Slice<NameKey>,
  ): Promise<BusinessSummaryRecord[]> {
    const ofHost = { accommodation_id: accommodationId };
    const open = this.knex('agreements').where(ofHost).whereIn('status', ['pending', 'active']);
    const query = this.knex('businesses')
      .where({ type: 'merchant', active: true })
      .whereNotIn('id', open.select('merchant_id'))
      .whereNotIn('id', this.knex('invitation_blocks').where(ofHost).select('merchant_id'))
      .orderBy(['sort_name', 'id'])
      .limit(limit);
    containingWords(query, 'search_text', words);
    if (category) query.where({ category });
    if (town) query.where({ search_city: town });
    if (after) query.whereRaw('(sort_name, id) > (?, ?)', after);
    return (await query).map(toBusinessSummary);
  }

  /** Where there are merchants, each town as most of them spell it. */
  async listTowns(): Promise<{ name: string; folded: string }[]> {
    return this.knex('businesses')
      .where({ type: 'merchant', active: true })
      .groupBy('search_city')
      .orderByRaw('count(*) desc, search_city')
      .select(
        'search_city as folded',
        this.knex.raw('mode() within group (order by city) as name'),
      );
  }
}
