import type { StaffMember } from '@ospiva/contract';

import type { BusinessRecord } from '../businesses/records';

export interface StaffMemberRecord extends Omit<StaffMember, 'status' | 'expiresOn'> {
  businessId: string;
  /** Null until they join. */
  userId: string | null;
}

/** One sending of an invitation. */
export interface NewStaffInvitation extends Pick<
  StaffMemberRecord,
  'id' | 'businessId' | 'email' | 'name'
> {
  invitedAt: Date;
  /** When it is cleared away, if still unanswered. */
  keptUntil: Date;
}

export interface StaffInvitationRecord extends StaffMemberRecord {
  business: BusinessRecord;
}
