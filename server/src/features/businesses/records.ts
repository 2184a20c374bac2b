import type { Business, BusinessLabel, BusinessSummary } from '@ospiva/contract';

/** A closed business is never active, and has a blank profile. */
export interface BusinessRecord extends Omit<Business, 'logoUrl' | 'coverUrl'> {
  number: number;
  logoId: string | null;
  coverId: string | null;
  closed: boolean;
}

export type BusinessIdentity = Pick<BusinessRecord, 'id' | 'ownerId' | 'type'>;

/** What an owner enters about their business. */
export type BusinessProfile = Omit<
  BusinessRecord,
  keyof BusinessIdentity | 'number' | 'logoId' | 'coverId' | 'active' | 'verified' | 'closed'
>;

/** What a new business starts from, and what closing one leaves. */
export const BLANK_PROFILE: Omit<BusinessProfile, 'timeZone'> = {
  name: '',
  category: null,
  address: '',
  city: '',
  lat: null,
  lng: null,
  description: '',
  phone: null,
  website: null,
  openingHours: null,
  discountPercent: null,
  conditions: null,
  closedUntil: null,
};

export type BusinessLabelRecord = Omit<BusinessLabel, 'logoUrl'> & Pick<BusinessRecord, 'logoId'>;

export type BusinessSummaryRecord = Omit<BusinessSummary, 'logoUrl' | 'coverUrl'> &
  Pick<BusinessRecord, 'logoId' | 'coverId' | 'timeZone'>;
