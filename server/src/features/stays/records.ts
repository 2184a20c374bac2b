import type { StayDates } from '@ospiva/contract';

import type { BusinessLabelRecord } from '../businesses/records';
import type { UserLabelRecord } from '../profile/records';

/** What decides a stay's status. */
export interface StayTiming extends StayDates {
  voided: boolean;
  /** The accommodation's. */
  timeZone: string;
}

export interface StayRecord extends StayTiming {
  id: string;
  createdAt: string;
  hasVouchers: boolean;
  customer: UserLabelRecord;
  accommodation: BusinessLabelRecord;
  creator: UserLabelRecord;
}

/** A stay that may not have ended, with what an activation needs to know of its accommodation. */
export interface CurrentStay extends StayTiming {
  id: string;
  accommodationId: string;
  accommodationName: string;
  accommodationOpen: boolean;
}

/** The days that one stay takes up. */
export interface StayPeriod extends StayDates {
  id: string;
  customerId: string;
  accommodationId: string;
}

export interface NewStay extends StayPeriod {
  createdBy: string;
  createdAt: Date;
}
