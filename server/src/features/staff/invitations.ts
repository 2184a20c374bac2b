import { LIMITS, type InputOf } from '@ospiva/contract';
import dayjs from 'dayjs';
import { v7 as newId } from 'uuid';

import { staffInvitationEmail } from './email';
import type { StaffMemberRecord } from './records';
import { staffStatus } from './status';
import type { BusinessContext } from '../../context';
import { ApiError, orNotFound, throwIfError } from '../../errors';
import { sendMail } from '../../mail/mailer';
import { MINUTES_PER_DAY, type RateLimit, type Usage } from '../../rate-limits';
import { lockActiveBusiness } from '../businesses/service';
import { writeOnce } from '../idempotency/service';
import { lockCaller } from '../profile/service';
import type { Stores } from '../queries';

/** An unanswered invitation stays on the owner's list this long, so that it can be sent again. */
const KEPT_DAYS = 30;

const PER_BUSINESS: RateLimit = {
  name: 'staffInvitations',
  limit: 30,
  minutes: MINUTES_PER_DAY,
  code: 'too_many_staff_invitations',
};

type Invitee = Pick<StaffMemberRecord, 'email' | 'name'>;

async function deliver(
  context: BusinessContext,
  member: StaffMemberRecord,
): Promise<StaffMemberRecord> {
  const emailStatus = await sendMail(context, staffInvitationEmail(context, member));
  await context.db.staff.setEmailStatus(member.id, emailStatus);
  return { ...member, emailStatus };
}

/**
 * Commits an invitation and then emails it. Nothing here looks at the address's account, so
 * nothing can tell the owner whether it has one.
 */
async function sendInvitation(
  context: BusinessContext,
  id: string,
  chooseInvitee: (staff: StaffMemberRecord[], stores: Stores) => Promise<Invitee>,
): Promise<StaffMemberRecord> {
  const { business, rateLimiter, now } = context;
  const usages: Usage[] = [[PER_BUSINESS, business.id]];
  const limitError = await rateLimiter.consume(usages);
  let isSaved = false;

  const member = await writeOnce(context, {
    recordId: id,
    async write(stores) {
      await lockCaller(stores, context);
      await lockActiveBusiness(stores, context);
      const staff = await stores.staff.list(business.id);
      const { email, name } = await chooseInvitee(staff, stores);
      const others = staff.filter((each) => each.id !== id && staffStatus(each, now) !== 'expired');
      if (others.length >= LIMITS.staffMembers) {
        throw new ApiError('too_many_staff', { limit: LIMITS.staffMembers });
      }
      // Only here, so that repeating the day's last invitation still gets its first answer.
      throwIfError(limitError);

      const keptUntil = dayjs(now).add(KEPT_DAYS, 'day').toDate();
      await stores.staff.saveInvitation({
        id,
        businessId: business.id,
        email,
        name,
        invitedAt: now,
        keptUntil,
      });
      isSaved = true;
    },
    read: (stores, recordId) => stores.staff.find(recordId, business.id),
  }).finally(() => (isSaved || limitError ? undefined : rateLimiter.refund(usages)));

  return isSaved ? deliver(context, member) : member;
}

export function inviteStaff(
  context: BusinessContext,
  invitee: InputOf<'inviteStaff'>['body'],
): Promise<StaffMemberRecord> {
  return sendInvitation(context, newId(), async (staff, stores) => {
    if (invitee.email === context.user.email) {
      throw ApiError.from({ code: 'own_address', field: 'email' });
    }
    const earlier = staff.find(({ email }) => email === invitee.email);
    if (earlier && staffStatus(earlier, context.now) !== 'expired') {
      throw ApiError.from({
        code: 'already_invited',
        details: { name: earlier.name },
        field: 'email',
      });
    }
    if (earlier) await stores.staff.delete(earlier.id);
    return invitee;
  });
}

export function resendStaffInvitation(
  context: BusinessContext,
  id: string,
): Promise<StaffMemberRecord> {
  return sendInvitation(context, id, async (staff) => {
    const member = orNotFound(staff.find((each) => each.id === id));
    if (member.userId) throw new ApiError('already_joined', { name: member.name });
    return member;
  });
}
