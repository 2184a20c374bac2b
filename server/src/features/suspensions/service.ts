import { orNotFound } from '../../errors';
import { digest } from '../../secrets';
import type { BusinessRecord } from '../businesses/records';
import type { Stores } from '../queries';

// A suspension follows the owner's email address, so deleting the account does not lift it.

async function addressHash({ users }: Stores, ownerId: string): Promise<string> {
  return digest(orNotFound(await users.lockForUpdate(ownerId)).email);
}

/** Call before the business is closed, while its owner still has their address. */
export async function rememberSuspension(stores: Stores, business: BusinessRecord): Promise<void> {
  const hash = await addressHash(stores, business.ownerId);
  if (business.active) await stores.suspensions.forgetAddresses(hash, business.id);
  else await stores.suspensions.keepAddress(hash, business.id);
}

/** Call before a user's address changes, which frees the old one just as deleting would. */
export async function rememberSuspensionOf(stores: Stores, userId: string): Promise<void> {
  const { business } = orNotFound(await stores.users.findProfile(userId));
  if (business?.ownerId === userId) await rememberSuspension(stores, business);
}

/** Call once the owner's new business is stored. */
export async function inheritSuspension(stores: Stores, ownerId: string): Promise<void> {
  if (await stores.suspensions.isSuspended(await addressHash(stores, ownerId))) {
    await stores.suspensions.suspendBusinessOf(ownerId);
  }
}
