import type { BusinessRecord } from '../businesses/records';

/** What the administrator can take off a listing. Its name and address are required. */
export const REMOVABLE_PARTS = [
  'logo',
  'cover',
  'description',
  'conditions',
  'openingHours',
  'phone',
  'website',
] as const;
export type RemovablePart = (typeof REMOVABLE_PARTS)[number];

export interface BusinessEntry extends Pick<
  BusinessRecord,
  'id' | 'type' | 'name' | 'address' | 'city' | 'active' | 'verified'
> {
  /** The owner's. */
  email: string;
}

export type Marks = Partial<Pick<BusinessRecord, 'active' | 'verified'>>;

export interface BusinessFilter {
  marks?: Marks;
  words?: string[];
  ownerEmail?: string;
}
