import type { Day } from '@ospiva/contract';

import type { CustomerName } from '../profile/records';

/** What one business knows of a customer. */
export interface LinkRecord extends CustomerName {
  phone: string | null;
  lastDate: Day;
  voucherCount: number;
}

export interface CustomerFilter {
  words: string[];
  presence?: 'inHouse' | 'arriving';
  today: Day;
}

export type LinkKey = [lastDate: Day, id: string];
