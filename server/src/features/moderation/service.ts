import type { AdminContext } from '../../context';
import { ApiError } from '../../errors';
import type { BusinessRecord } from '../businesses/records';

/** Suspends a business, or restores it. */
export function setBusinessActive(
  { db }: AdminContext,
  id: string,
  active: boolean,
): Promise<BusinessRecord> {
  return db.transaction(async ({ businesses, moderation }) => {
    const business = await businesses.lockForUpdate(id);
    if (!business) throw new ApiError('unknown_business', { id });
    await moderation.setActive(id, active);
    return { ...business, active };
  });
}
