import {
  DELETED_USER_NAME,
  FORMER_STAFF_NAME,
  type CustomerLabel,
  type MemberLabel,
  type Profile,
  type Role,
  type User,
} from '@ospiva/contract';

import type { ProfileRecord, UserLabelRecord } from './records';
import type { Context } from '../../context';
import { presentBusiness } from '../businesses/present';

/** For a user who has chosen a role. An owner goes by the business's name. */
export function presentUser({ user, business }: ProfileRecord): User {
  return {
    authProviderId: user.id,
    deleted: false,
    ...user,
    role: user.role as Role,
    name: user.name ?? business?.name ?? '',
  };
}

export function presentProfile(context: Context, profile: ProfileRecord): Profile {
  const { business } = profile;
  return { user: presentUser(profile), business: business && presentBusiness(context, business) };
}

export function presentDeletedProfile(profile: ProfileRecord): Profile {
  const erased = { name: DELETED_USER_NAME, email: '', phone: null, customerCode: null };
  return { user: { ...presentUser(profile), ...erased, deleted: true }, business: null };
}

export function presentCustomer({
  id,
  name,
  deleted,
}: Omit<UserLabelRecord, 'isStaff'>): CustomerLabel {
  return { id, name: name ?? DELETED_USER_NAME, deleted };
}

/** Who recorded a stay or a sale for this business. Where none is stored, its owner did. */
export function presentMember(
  member: UserLabelRecord | null,
  business: { name: string },
): MemberLabel {
  if (!member?.isStaff) return { name: member?.name ?? business.name, position: 'owner' };
  return {
    name: member.name ?? FORMER_STAFF_NAME,
    position: member.deleted ? 'formerStaff' : 'staff',
  };
}
