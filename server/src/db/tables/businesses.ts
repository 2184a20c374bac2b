import type { BusinessRole, Category, Day, PictureKind } from '@ospiva/contract';

/** The columns that follow from what an owner enters. Closing the business blanks them all. */
export interface BusinessProfileColumns {
  name: string;
  category: Category | null;
  address: string;
  city: string;
  lat: number | null;
  lng: number | null;
  description: string;
  phone: string | null;
  website: string | null;
  opening_hours: string | null;
  discount_percent: number | null;
  conditions: string | null;
  closed_until: Day | null;
  time_zone: string;
  sort_name: string;
  search_city: string;
  search_text: string;
}

export interface BusinessRow extends BusinessProfileColumns {
  id: string;
  number: number;
  owner_id: string;
  type: BusinessRole;
  logo_id: string | null;
  cover_id: string | null;
  active: boolean;
  verified: boolean;
  closed: boolean;
}

export type BusinessLabelRow = Pick<BusinessRow, 'id' | 'name' | 'category' | 'logo_id' | 'closed'>;

export type BusinessSummaryRow = BusinessLabelRow &
  Pick<
    BusinessRow,
    | 'address'
    | 'city'
    | 'lat'
    | 'lng'
    | 'cover_id'
    | 'discount_percent'
    | 'closed_until'
    | 'time_zone'
    | 'active'
    | 'verified'
  >;

declare module 'knex/types/tables' {
  interface Tables {
    businesses: BusinessRow;
    business_labels: BusinessLabelRow;
    business_summaries: BusinessSummaryRow;
    pictures: { id: string; business_id: string; kind: PictureKind; image: Buffer };
  }
}
