import { can, type InputOf } from '@ospiva/contract';

import type { ProfileRecord, UserRecord } from './records';
import type { UserContext } from '../../context';
import { ApiError } from '../../errors';
import { newCode } from '../../secrets';
import { openBusiness } from '../businesses/service';
import { writeOnce } from '../idempotency/service';
import type { Stores } from '../queries';

/** Locks the caller, who may have been deleted since their request was authenticated. */
export async function lockCaller(stores: Stores, { user }: UserContext): Promise<UserRecord> {
  const locked = await stores.users.lockForUpdate(user.id);
  if (!locked) throw new ApiError('not_signed_in');
  return locked;
}

export function writeProfile(
  context: UserContext,
  write: (stores: Stores, user: UserRecord) => Promise<void>,
): Promise<ProfileRecord> {
  return writeOnce(context, {
    recordId: context.user.id,
    write: async (stores) => write(stores, await lockCaller(stores, context)),
    read: (stores, id) => stores.users.findProfile(id),
  });
}

export function createProfile(
  context: UserContext,
  form: InputOf<'createProfile'>['body'],
): Promise<ProfileRecord> {
  return writeProfile(context, async (stores, user) => {
    if (user.role) throw new ApiError('profile_exists');
    if (form.role === 'customer') {
      await stores.users.update(user.id, { ...form, customerCode: newCode('customer') });
    } else {
      await stores.users.update(user.id, { role: form.role, language: form.language });
      await openBusiness(stores, { ownerId: user.id, type: form.role }, form.business);
    }
  });
}

export function updateProfile(
  context: UserContext,
  changes: InputOf<'updateProfile'>['body'],
): Promise<ProfileRecord> {
  return writeProfile(context, async (stores, user) => {
    // The owner reads this name on each stay and sale.
    const isRenamed = changes.name !== undefined && changes.name !== user.name;
    if (isRenamed && !can(user, 'editProfile')) throw new ApiError('name_set_by_owner');
    await stores.users.update(user.id, changes);
  });
}
