import type { InputOf } from '@ospiva/contract';
import { v7 as newId } from 'uuid';

import type { BusinessDraft, BusinessRecord } from './records';
import type { BusinessContext } from '../../context';
import type { Stores } from '../../db/database';
import { ApiError, orNotFound } from '../../errors';
import { endOfDay, knownZone } from '../../zones';
import { writeOnce } from '../idempotency/service';

const BLANKS = { description: '', lat: null, lng: null, category: null, discountPercent: null };
type NewBusiness = Omit<BusinessDraft, 'id' | keyof typeof BLANKS> & Partial<BusinessDraft>;

async function save(stores: Stores, draft: BusinessDraft): Promise<void> {
  const timeZone = knownZone(draft.timeZone);
  if (!timeZone) throw ApiError.from({ code: 'invalid_time_zone', field: 'timeZone' });
  if (draft.type === 'accommodation' && (draft.category ?? draft.discountPercent)) {
    throw new ApiError('merchants_only');
  }
  await stores.businesses.save({ ...draft, timeZone });
}

export function openBusiness(stores: Stores, business: NewBusiness): Promise<void> {
  return save(stores, { ...BLANKS, ...business, id: newId() });
}

/** Keeps the caller's business from changing, and refuses one that may not start anything new. */
export async function holdActiveBusiness(
  stores: Stores,
  { business }: BusinessContext,
): Promise<void> {
  const held = await stores.businesses.hold(business.id);
  if (!held) throw new ApiError('not_signed_in');
  if (!held.active) throw new ApiError('business_suspended');
}

export function requireOwner({ business }: BusinessContext, id: string): void {
  if (business.id !== id) throw new ApiError('not_found');
}

export function changeOwnBusiness(
  context: BusinessContext,
  change: (stores: Stores, current: BusinessRecord) => Promise<void>,
): Promise<BusinessRecord> {
  const { id } = context.business;
  return writeOnce(context, {
    recordId: id,
    write: async (stores) => change(stores, orNotFound(await stores.businesses.lock(id))),
    read: (stores) => stores.businesses.hold(id),
  });
}

export function updateBusiness(
  context: BusinessContext,
  changes: InputOf<'updateBusiness'>['body'],
): Promise<BusinessRecord> {
  return changeOwnBusiness(context, async (stores, current) => {
    const draft = { ...current, ...changes };
    await save(stores, draft);
    if (draft.timeZone === current.timeZone) return;

    // 23:59 is now another instant for the vouchers of this accommodation's guests.
    const vouchers = await stores.vouchers.lockActive('accommodation', current.id, context.now);
    for (const { id, expiresOn } of vouchers) {
      await stores.vouchers.setExpiry(id, expiresOn, endOfDay(expiresOn, draft.timeZone));
    }
  });
}

export async function closeBusiness(
  stores: Stores,
  business: BusinessRecord,
  now: Date,
): Promise<void> {
  await stores.businesses.lock(business.id);
  await stores.agreements.endAllOf(business, now);
  if (business.type === 'merchant') await stores.vouchers.closeActive('merchant', business.id, now);
  else await stores.agreements.eraseMessagesOf(business.id);
  await stores.logos.replace(business.id, null);
  await stores.businesses.close(business.id);
}
