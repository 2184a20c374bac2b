import type { Day } from '@ospiva/contract';

/** What one business knows of a customer. */
export interface CustomerRecord {
  id: string;
  name: string | null;
  phone: string | null;
  deleted: boolean;
  lastDate: Day;
  voucherCount: number;
}

export interface CustomerFilter {
  words: string[];
  presence?: 'inHouse' | 'arriving';
  today: Day;
}

export type CustomerKey = [lastDate: Day, id: string];
