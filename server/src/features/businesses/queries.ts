import { businessSearchText, foldText } from '@ospiva/contract';

import type {
  BusinessIdentity,
  BusinessLabelRecord,
  BusinessProfile,
  BusinessRecord,
  BusinessSummaryRecord,
} from './records';
import { sortName } from './sort-name';
import { Queries } from '../../db/queries';
import type {
  BusinessLabelRow,
  BusinessProfileColumns,
  BusinessRow,
  BusinessSummaryRow,
} from '../../db/tables/businesses';

export function toBusinessLabel(row: BusinessLabelRow): BusinessLabelRecord {
  return {
    id: row.id,
    name: row.name,
    category: row.category,
    logoId: row.logo_id,
    closed: row.closed,
  };
}

export function toBusinessSummary(row: BusinessSummaryRow): BusinessSummaryRecord {
  return {
    address: row.address,
    city: row.city,
    lat: row.lat,
    lng: row.lng,
    coverId: row.cover_id,
    discountPercent: row.discount_percent,
    closedUntil: row.closed_until,
    timeZone: row.time_zone,
    active: row.active,
    verified: row.verified,
    ...toBusinessLabel(row),
  };
}

export function toBusiness(row: BusinessRow): BusinessRecord {
  return {
    number: row.number,
    ownerId: row.owner_id,
    type: row.type,
    description: row.description,
    phone: row.phone,
    website: row.website,
    openingHours: row.opening_hours,
    conditions: row.conditions,
    ...toBusinessSummary(row),
  };
}

function toColumns(profile: BusinessProfile): BusinessProfileColumns {
  return {
    name: profile.name,
    category: profile.category,
    address: profile.address,
    city: profile.city,
    lat: profile.lat,
    lng: profile.lng,
    description: profile.description,
    phone: profile.phone,
    website: profile.website,
    opening_hours: profile.openingHours,
    discount_percent: profile.discountPercent,
    conditions: profile.conditions,
    closed_until: profile.closedUntil,
    time_zone: profile.timeZone,
    sort_name: sortName(profile.name),
    search_city: foldText(profile.city),
    search_text: businessSearchText(profile),
  };
}

export class BusinessQueries extends Queries {
  /** Locks an open business in order to change it. */
  async lockForUpdate(id: string): Promise<BusinessRecord | undefined> {
    const row = await this.knex('businesses').where({ id, closed: false }).forNoKeyUpdate().first();
    return row && toBusiness(row);
  }

  /** Reads an open business and keeps it from changing until the transaction ends. */
  async lockForShare(id: string): Promise<BusinessRecord | undefined> {
    const row = await this.knex('businesses').where({ id, closed: false }).forShare().first();
    return row && toBusiness(row);
  }

  async insert({ id, ownerId, type }: BusinessIdentity, profile: BusinessProfile): Promise<void> {
    await this.knex('businesses').insert({ id, owner_id: ownerId, type, ...toColumns(profile) });
  }

  async update(id: string, profile: BusinessProfile): Promise<void> {
    await this.knex('businesses').where({ id }).update(toColumns(profile));
  }

  async removeVerification(id: string): Promise<void> {
    await this.knex('businesses').where({ id }).update({ verified: false });
  }

  async close(id: string, blankProfile: BusinessProfile): Promise<void> {
    await this.knex('businesses')
      .where({ id })
      .update({ closed: true, active: false, verified: false, ...toColumns(blankProfile) });
  }
}
