import type { Business, BusinessRole, Category } from '@ospiva/contract';

/** A closed business is never active, and has empty texts. */
export interface BusinessRecord extends Omit<Business, 'logoUrl'> {
  logoId: string | null;
  closed: boolean;
}

/** What an owner decides about their business. */
export type BusinessDraft = Omit<BusinessRecord, 'logoId' | 'closed' | 'active'>;

export type LabelRecord = Pick<BusinessRecord, 'id' | 'name' | 'logoId' | 'closed'>;
export type SummaryRecord = LabelRecord &
  Pick<BusinessRecord, 'category' | 'address' | 'city' | 'discountPercent'>;

export interface OpenAgreement {
  id: string;
  status: 'pending' | 'active';
  accommodationId: string;
}

export interface ListingRecord extends BusinessRecord {
  /** Its open agreements with the partners that were asked about. */
  agreements: OpenAgreement[];
}

export interface DirectoryFilter {
  type?: BusinessRole;
  category?: Category;
  words: string[];
  /** Only businesses in, or only those outside, the city with this folded name. */
  city?: { folded: string; inside: boolean };
  /** The businesses whose open agreements come with each listing. */
  partnerIds: string[];
  /** Only merchants that have an active agreement with one of these accommodations. */
  partneredWith?: string[];
}

export type NameKey = [sortName: string, id: string];
