import type { StaffInvitation, StaffMember } from '@ospiva/contract';
import dayjs from 'dayjs';

import type { StaffInvitationRecord, StaffMemberRecord } from './records';
import { invitationEnd, staffStatus } from './status';
import type { BusinessContext, Context } from '../../context';
import { dayIn } from '../../zones';
import { presentBusiness } from '../businesses/present';

/** An email that is still "sending" after this long was cut off by a stop of the server. */
const SENDING_SECONDS = 30;

export function presentStaffMember(
  { business, now }: BusinessContext,
  member: StaffMemberRecord,
): StaffMember {
  const wasCutOff =
    member.emailStatus === 'sending' &&
    dayjs(now).diff(member.invitedAt, 'second') > SENDING_SECONDS;
  return {
    ...member,
    status: staffStatus(member, now),
    emailStatus: wasCutOff ? 'failed' : member.emailStatus,
    expiresOn: member.userId ? null : dayIn(invitationEnd(member), business.timeZone),
  };
}

export function presentStaffInvitation(
  context: Context,
  { id, name, business }: StaffInvitationRecord,
): StaffInvitation {
  return { id, name, business: presentBusiness(context, business) };
}
