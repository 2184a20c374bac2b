import { fullAddress } from './identity';
import { orNotFound } from '../../errors';
import type { BusinessProfile, BusinessRecord } from '../businesses/records';
import { readAccount } from '../commission/account';
import type { Stores } from '../queries';

// A debtor cannot make itself unknown: from its first voucher on, whatever a merchant replaces or
// deletes of its name, address and billing details is kept for the administrator.

/** Call with the business locked, before its profile is saved. */
export async function keepIdentityIfChanged(
  stores: Stores,
  current: BusinessRecord,
  next: BusinessProfile,
  now: Date,
): Promise<void> {
  const changed = next.name !== current.name || fullAddress(next) !== fullAddress(current);
  if (changed && current.type === 'merchant') await stores.debtors.keepIdentity(current, now);
}

/** Erases every email address of a deleted merchant that owes nothing. Needs the ledger's lock. */
export async function forgetContactIfSettled(stores: Stores, merchantId: string): Promise<void> {
  if (!(await stores.debtors.hasContact(merchantId))) return;
  if ((await readAccount(stores, merchantId)).balanceCents > 0) return;
  await stores.debtors.deleteContact(merchantId);
  await stores.debtors.eraseFormerEmails(merchantId);
}

/** Call once the merchant's active vouchers have ended, so that its commission is final. */
export async function keepDebtor(
  stores: Stores,
  merchant: BusinessRecord,
  now: Date,
): Promise<void> {
  const owner = orNotFound(await stores.users.lockForUpdate(merchant.ownerId));
  await stores.ledger.lock();
  await stores.debtors.keepIdentity(merchant, now);
  await stores.billing.delete(merchant.id);
  await stores.debtors.keepContact(merchant.id, owner.email);
  await forgetContactIfSettled(stores, merchant.id);
}
