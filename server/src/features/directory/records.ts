import type { BusinessRole, Category, Result } from '@ospiva/contract';

import type { OpenAgreement } from '../agreements/records';
import type { BusinessRecord } from '../businesses/records';
import type { CurrentStay } from '../stays/records';
import type { Entitlement } from '../vouchers/entitlement';

/** The viewer's stays, and the open agreements of their hosts or of their own business. */
export interface Viewer {
  stays: CurrentStay[];
  agreements: OpenAgreement[];
}

export type PlaceRecord = Pick<
  BusinessRecord,
  | 'number'
  | 'name'
  | 'city'
  | 'category'
  | 'discountPercent'
  | 'verified'
  | 'closedUntil'
  | 'timeZone'
  | 'lat'
  | 'lng'
>;

export interface DirectoryEntry {
  business: BusinessRecord;
  /** Its open agreements with the viewer's hosts, or with the viewer's own business. */
  agreements: OpenAgreement[];
  /** Set when a customer views a merchant. */
  activation: Result<Entitlement> | null;
}

export interface DirectoryFilter {
  type?: BusinessRole;
  category?: Category;
  number?: number;
  words: string[];
  /** Only businesses in, or only those outside, the city with this folded name. */
  city?: { folded: string; inside: boolean };
  /** Only merchants that have an active agreement with one of these accommodations. */
  partneredWith?: string[];
}

export type NameKey = [sortName: string, id: string];
