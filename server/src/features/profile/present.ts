import {
  DELETED_USER_NAME,
  type CustomerLabel,
  type Profile,
  type Role,
  type User,
} from '@ospiva/contract';

import type { Context } from '../../context';
import { presentBusiness } from '../businesses/present';
import { presentInstant } from '../present';
import type { CustomerName, ProfileRecord } from './records';

/** For a user who has chosen a role. A business's user goes by the business's name. */
export function presentUser({ user, business }: ProfileRecord): User {
  return {
    ...user,
    authProviderId: user.id,
    role: user.role as Role,
    name: user.name ?? business?.name ?? '',
    createdAt: presentInstant(user.createdAt),
    deleted: false,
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

export function presentCustomer({ id, name }: CustomerName): CustomerLabel {
  return { id, name: name ?? DELETED_USER_NAME, deleted: name === null };
}
