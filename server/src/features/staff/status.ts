import { LIMITS, type StaffMember } from '@ospiva/contract';
import dayjs from 'dayjs';

import type { StaffMemberRecord } from './records';

export function invitationEnd({ invitedAt }: StaffMemberRecord): Date {
  return dayjs(invitedAt)
    .add(LIMITS.staffInvitationDays * 24, 'hour')
    .toDate();
}

export function staffStatus(member: StaffMemberRecord, now: Date): StaffMember['status'] {
  if (member.userId) return 'joined';
  return now < invitationEnd(member) ? 'invited' : 'expired';
}
