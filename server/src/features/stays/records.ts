import type { StayDates } from '@ospiva/contract';

import type { LabelRecord } from '../businesses/records';
import type { CustomerName } from '../profile/records';

/** What decides a stay's status. */
export interface StayTiming extends StayDates {
  voided: boolean;
  /** The accommodation's. */
  timeZone: string;
}

export interface StayRecord extends StayTiming {
  id: string;
  createdBy: string;
  createdAt: string;
  hasVouchers: boolean;
  customer: CustomerName;
  accommodation: LabelRecord;
}

/** A stay as a possible ground for a voucher. */
export interface LodgingRecord extends StayTiming {
  id: string;
  accommodationId: string;
  accommodationName: string;
  accommodationOpen: boolean;
}

export interface NewStay extends StayDates {
  id: string;
  customerId: string;
  accommodationId: string;
  createdBy: string;
  createdAt: Date;
}

export type StaySpan = Omit<NewStay, 'createdBy' | 'createdAt'>;
export type Overlap = StayDates & { stayId: string };
