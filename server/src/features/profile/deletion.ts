import { can, type SignOutReason } from '@ospiva/contract';

import type { Context } from '../../context';
import { orNotFound } from '../../errors';
import { closeBusiness } from '../businesses/service';
import type { Stores } from '../queries';
import { endActiveVouchers } from '../vouchers/service';

/** Signs a user out everywhere and erases who they were. It waits for their write under way. */
export async function eraseUser(
  stores: Stores,
  userId: string,
  reason: SignOutReason,
): Promise<void> {
  await stores.users.anonymise(userId);
  await stores.auth.endSessions({ userId }, reason);
  await stores.staff.deleteOfUser(userId);
  await stores.reports.deleteOfUser(userId);
}

async function dismissAllStaff(stores: Stores, businessId: string): Promise<void> {
  for (const { userId } of await stores.staff.list(businessId)) {
    if (userId) await eraseUser(stores, userId, 'business_closed');
  }
  await stores.staff.deleteOfBusiness(businessId);
}

/** Deletes an account, and the business that it owns. One that has already gone is left so. */
export function deleteAccount({ db, now }: Context, userId: string): Promise<void> {
  return db.transaction(async (stores) => {
    if (!(await stores.users.lockForUpdate(userId))) return;
    const { user, business } = orNotFound(await stores.users.findProfile(userId));
    if (business && can(user, 'closeBusiness')) {
      await dismissAllStaff(stores, business.id);
      await closeBusiness(stores, business.id, now);
    }
    await endActiveVouchers(stores, 'customer', userId, now);
    await eraseUser(stores, userId, 'account_deleted');
  });
}
