import { can } from '@ospiva/contract';

import type { StaffInvitationRecord } from './records';
import { staffStatus } from './status';
import type { BusinessContext, UserContext } from '../../context';
import { ApiError, orNotFound } from '../../errors';
import { writeOnce } from '../idempotency/service';
import { eraseUser } from '../profile/deletion';
import type { ProfileRecord } from '../profile/records';
import { lockCaller } from '../profile/service';
import type { Stores } from '../queries';

export async function listOpenInvitations({
  db,
  user,
  now,
}: UserContext): Promise<StaffInvitationRecord[]> {
  const invitations = await db.staff.listInvitationsTo(user.email);
  return invitations.filter((invitation) => staffStatus(invitation, now) === 'invited');
}

async function getInvitation(
  stores: Stores,
  { user }: UserContext,
  id: string,
): Promise<StaffInvitationRecord> {
  const invitations = await stores.staff.listInvitationsTo(user.email);
  return orNotFound(invitations.find((invitation) => invitation.id === id));
}

export function joinStaff(context: UserContext, id: string): Promise<ProfileRecord> {
  return writeOnce(context, {
    recordId: context.user.id,
    async write(stores) {
      const { business } = await getInvitation(stores, context, id);
      await stores.users.lockForUpdate(business.ownerId);
      const user = await lockCaller(stores, context);
      // Read again: the owner may have withdrawn it while we waited for their lock.
      const invitation = await getInvitation(stores, context, id);
      if (!can(user, 'joinStaff')) throw new ApiError('profile_exists');
      if (staffStatus(invitation, context.now) === 'expired') {
        throw new ApiError('staff_invitation_expired');
      }

      const { name } = invitation;
      await stores.users.update(user.id, {
        role: business.type,
        employerId: business.id,
        name,
      });
      await stores.staff.markJoined(id, user.id);
    },
    read: (stores, userId) => stores.users.findProfile(userId),
  });
}

/** Withdraws an invitation, or removes a member of staff and erases their account. */
export async function removeStaff(context: BusinessContext, id: string): Promise<void> {
  await writeOnce(context, {
    recordId: id,
    async write(stores) {
      await lockCaller(stores, context);
      const { userId } = orNotFound(await stores.staff.find(id, context.business.id));
      if (userId) await eraseUser(stores, userId, 'removed_from_staff');
      else await stores.staff.delete(id);
    },
    read: async () => null,
  });
}
