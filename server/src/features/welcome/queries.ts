import { Queries } from '../../db/queries';
import { toBusiness } from '../businesses/queries';
import type { BusinessRecord } from '../businesses/records';

/** The token is no part of a business's record, so no reply about a business can carry it. */
export class WelcomeQueries extends Queries {
  async findToken(accommodationId: string): Promise<string | undefined> {
    const row = await this.knex('businesses').where({ id: accommodationId }).first('welcome_token');
    return row?.welcome_token;
  }

  async findHost(token: string): Promise<BusinessRecord | undefined> {
    const row = await this.knex('businesses')
      .where('welcome_token', token)
      .where({ type: 'accommodation', active: true })
      .first();
    return row && toBusiness(row);
  }

  /** The best discount first. */
  async listPartners(accommodationId: string): Promise<BusinessRecord[]> {
    const partnerIds = this.knex('agreements')
      .where({ accommodation_id: accommodationId, status: 'active' })
      .select('merchant_id');
    const rows = await this.knex('businesses')
      .whereIn('id', partnerIds)
      .where({ active: true })
      .orderBy([{ column: 'discount_percent', order: 'desc' }, 'sort_name', 'id']);
    return rows.map(toBusiness);
  }
}
