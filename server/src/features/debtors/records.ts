import type { Language } from '@ospiva/contract';

import type { BillingRecord } from '../billing/records';

/** What a merchant is known by. */
export interface Identity {
  name: string;
  /** With the city. */
  address: string;
  billing: BillingRecord | null;
}

export interface FormerIdentity extends Identity {
  replacedAt: string | null;
  /** How many vouchers were registered under it. */
  voucherCount: number;
}

/** A merchant as the administrator bills it, whether or not it has deleted its account. */
export interface Debtor extends Identity {
  merchantId: string;
  /** The owner's. Null once the merchant is deleted and its balance settled. */
  email: string | null;
  language: Language;
  timeZone: string;
  active: boolean;
  closed: boolean;
  /** Newest first. */
  history: FormerIdentity[];
}
