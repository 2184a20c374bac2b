import type { AdminContext } from '../../context';
import { ApiError } from '../../errors';
import type { AuditAction } from '../audit/records';
import { recordAction } from '../audit/service';
import type { BusinessRecord } from '../businesses/records';
import type { AdminStores } from '../queries';

async function lockBusiness(stores: AdminStores, id: string): Promise<BusinessRecord> {
  const business = await stores.businesses.lockForUpdate(id);
  if (!business) throw new ApiError('unknown_business', { id });
  return business;
}

interface Mark {
  name: 'active' | 'verified';
  value: boolean;
  action: AuditAction;
}

function setMark(
  context: AdminContext,
  id: string,
  { name, value, action }: Mark,
): Promise<BusinessRecord> {
  return context.db.transaction(async (stores) => {
    const business = await lockBusiness(stores, id);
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

export function setBusinessVerified(
  context: AdminContext,
  id: string,
  value: boolean,
): Promise<BusinessRecord> {
  const action = value ? 'business_verified' : 'business_unverified';
  return setMark(context, id, { name: 'verified', value, action });
}
