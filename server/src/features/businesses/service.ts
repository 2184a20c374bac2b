import type { BusinessRole, InputOf } from '@ospiva/contract';
import { v7 as newId } from 'uuid';

import {
  BLANK_PROFILE,
  type BusinessIdentity,
  type BusinessProfile,
  type BusinessRecord,
} from './records';
import type { BusinessContext } from '../../context';
import { ApiError, orNotFound } from '../../errors';
import { dayIn, endOfDay, knownZone } from '../../zones';
import { keepDebtor, keepIdentityIfChanged } from '../debtors/service';
import { writeOnce } from '../idempotency/service';
import type { Stores } from '../queries';
import { inheritSuspension, rememberSuspension } from '../suspensions/service';
import { endActiveVouchers } from '../vouchers/service';

const MERCHANT_FIELDS = ['category', 'discountPercent', 'conditions', 'closedUntil'] as const;
const VERIFIED_FIELDS = ['name', 'address', 'city'] as const;

function checkProfile(type: BusinessRole, profile: BusinessProfile): BusinessProfile {
  const timeZone = knownZone(profile.timeZone);
  if (!timeZone) throw ApiError.from({ code: 'invalid_time_zone', field: 'timeZone' });
  if (type === 'accommodation' && MERCHANT_FIELDS.some((field) => profile[field])) {
    throw new ApiError('merchants_only');
  }
  return { ...profile, timeZone };
}

export async function openBusiness(
  stores: Stores,
  { ownerId, type }: Omit<BusinessIdentity, 'id'>,
  form: Partial<BusinessProfile> & { timeZone: string },
): Promise<void> {
  const profile = checkProfile(type, { ...BLANK_PROFILE, ...form });
  await stores.businesses.insert({ id: newId(), ownerId, type }, profile);
  await inheritSuspension(stores, ownerId);
}

/**
 * Keeps the caller's business from changing, and the caller from being removed from its staff.
 * Either may have happened since the request was authenticated.
 */
export async function lockOwnBusiness(
  stores: Stores,
  { user, business }: BusinessContext,
): Promise<BusinessRecord> {
  const isMember = !user.isStaff || (await stores.users.lockForUpdate(user.id));
  const current = isMember && (await stores.businesses.lockForShare(business.id));
  if (!current) throw new ApiError('not_signed_in');
  return current;
}

/** The same, for starting something new, which a suspended business may not do. */
export async function lockActiveBusiness(
  stores: Stores,
  context: BusinessContext,
): Promise<BusinessRecord> {
  const business = await lockOwnBusiness(stores, context);
  if (!business.active) throw new ApiError('business_suspended');
  return business;
}

/** Someone else's business is not found. The route's permission says what they may do at their own. */
export function assertOwnBusiness({ business }: BusinessContext, id: string): void {
  if (business.id !== id) throw new ApiError('not_found');
}

export function changeOwnBusiness(
  context: BusinessContext,
  change: (stores: Stores, current: BusinessRecord) => Promise<void>,
): Promise<BusinessRecord> {
  const { id } = context.business;
  return writeOnce(context, {
    recordId: id,
    write: async (stores) => change(stores, orNotFound(await stores.businesses.lockForUpdate(id))),
    read: (stores) => stores.businesses.lockForShare(id),
  });
}

export function updateBusiness(
  context: BusinessContext,
  changes: InputOf<'updateBusiness'>['body'],
): Promise<BusinessRecord> {
  return changeOwnBusiness(context, async (stores, current) => {
    const profile = checkProfile(current.type, { ...current, ...changes });
    if (changes.closedUntil && changes.closedUntil < dayIn(context.now, profile.timeZone)) {
      throw ApiError.from({ code: 'reopening_in_past', field: 'closedUntil' });
    }
    await keepIdentityIfChanged(stores, current, profile, context.now);
    await stores.businesses.update(current.id, profile);
    if (VERIFIED_FIELDS.some((field) => profile[field] !== current[field])) {
      await stores.businesses.removeVerification(current.id);
    }
    if (profile.timeZone === current.timeZone) return;

    // 23:59 is now another instant for its guests' vouchers, even those that the old zone had ended.
    for (const { id, expiresOn } of await stores.vouchers.lockActive('accommodation', current.id)) {
      await stores.vouchers.setExpiry(id, expiresOn, endOfDay(expiresOn, profile.timeZone));
    }
  });
}

export async function closeBusiness(stores: Stores, id: string, now: Date): Promise<void> {
  const business = orNotFound(await stores.businesses.lockForUpdate(id));
  await stores.agreements.endAllOf(business, now);
  if (business.type === 'merchant') await endActiveVouchers(stores, 'merchant', id, now);
  else await stores.agreements.eraseMessagesOf(id);
  await stores.pictures.replace(id, 'logo', null);
  await stores.pictures.replace(id, 'cover', null);
  await rememberSuspension(stores, business);
  if (business.type === 'merchant') await keepDebtor(stores, business, now);
  await stores.businesses.close(id, { ...BLANK_PROFILE, timeZone: business.timeZone });
}
