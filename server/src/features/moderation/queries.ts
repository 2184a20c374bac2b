import type { BusinessRole } from '@ospiva/contract';

import { Queries } from '../../db/queries';

export interface BusinessEntry {
  id: string;
  type: BusinessRole;
  name: string;
  city: string;
  email: string;
  active: boolean;
}

export class ModerationQueries extends Queries {
  listBusinesses(): Promise<BusinessEntry[]> {
    return this.knex('businesses as business')
      .join('users as owner', 'owner.id', 'business.owner_id')
      .where('business.closed', false)
      .orderBy(['business.sort_name', 'business.id'])
      .select('business.id', 'type', 'business.name', 'city', 'owner.email', 'active');
  }

  async setMarks(id: string, marks: { active?: boolean; verified?: boolean }): Promise<void> {
    await this.knex('businesses').where({ id }).update(marks);
  }
}
