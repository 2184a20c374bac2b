import type { RemovablePart } from './records';
import type { AdminContext } from '../../context';
import { ApiError } from '../../errors';
import { digest } from '../../secrets';
import type { AuditAction } from '../audit/records';
import { recordAction } from '../audit/service';
import { BLANK_PROFILE, type BusinessRecord } from '../businesses/records';
import type { AdminStores } from '../queries';

/** Stands for the name and address, which are what verifying a business vouches for. */
export function identityDigest({ name, address, city }: BusinessRecord): string {
  return digest(JSON.stringify([name, address, city]));
}

function moderate<T>(
  { db }: AdminContext,
  id: string,
  change: (stores: AdminStores, business: BusinessRecord) => Promise<T>,
): Promise<T> {
  return db.transaction(async (stores) => {
    const business = await stores.businesses.lockForUpdate(id);
    if (!business) throw new ApiError('unknown_business', { id });
    return change(stores, business);
  });
}

interface Mark {
  name: 'active' | 'verified';
  value: boolean;
  action: AuditAction;
  checkedIdentity?: string;
}

function setMark(
  context: AdminContext,
  id: string,
  { name, value, action, checkedIdentity }: Mark,
): Promise<BusinessRecord> {
  return moderate(context, id, async (stores, business) => {
    if (checkedIdentity && checkedIdentity !== identityDigest(business)) {
      throw new ApiError('listing_changed');
    }
    if (business[name] === value) return business;
    await stores.moderation.setMarks(id, { [name]: value });
    await recordAction(stores, context, { action, businessId: id });
    return { ...business, [name]: value };
  });
}

/** Suspends a business, or restores it. */
export function setBusinessActive(
  context: AdminContext,
  id: string,
  value: boolean,
): Promise<BusinessRecord> {
  const action = value ? 'business_restored' : 'business_suspended';
  return setMark(context, id, { name: 'active', value, action });
}

/** Given the `identityDigest` that was checked, it refuses if the owner has changed it since. */
export function setBusinessVerified(
  context: AdminContext,
  id: string,
  value: boolean,
  checkedIdentity?: string,
): Promise<BusinessRecord> {
  const action = value ? 'business_verified' : 'business_unverified';
  return setMark(context, id, { name: 'verified', value, action, checkedIdentity });
}

export function removeFromListing(
  context: AdminContext,
  id: string,
  part: RemovablePart,
): Promise<void> {
  return moderate(context, id, async (stores, business) => {
    const entry = { action: `removed.${part}`, businessId: id, userId: business.ownerId } as const;
    if (part === 'logo' || part === 'cover') {
      if (!business[`${part}Id`]) return;
      await stores.pictures.replace(id, part, null);
      await recordAction(stores, context, entry);
    } else if (business[part]) {
      await stores.businesses.update(id, { ...business, [part]: BLANK_PROFILE[part] });
      await recordAction(stores, context, { ...entry, before: business[part] });
    }
  });
}

export function removeInvitationMessage(
  context: AdminContext,
  accommodationId: string,
  agreementId: string,
): Promise<void> {
  return moderate(context, accommodationId, async (stores, { ownerId }) => {
    const message = await stores.moderation.eraseMessage(agreementId, accommodationId);
    if (!message) return;
    await recordAction(stores, context, {
      action: 'removed.message',
      businessId: accommodationId,
      userId: ownerId,
      subjectId: agreementId,
      before: message,
    });
  });
}
