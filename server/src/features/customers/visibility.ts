import { can, type Day } from '@ospiva/contract';

import type { BusinessContext } from '../../context';
import { dayIn } from '../../zones';

/** The customers who have a voucher at a merchant, or a stay that is not voided at an accommodation. */
export type CustomerScope =
  | { businessId: string; through: 'voucher' }
  | { businessId: string; through: 'stay'; departingFrom: Day | null };

/** The privacy rule: whose name, phone number and history the caller may see. */
export function visibleCustomers({ user, business, now }: BusinessContext): CustomerScope {
  if (business.type === 'merchant') return { businessId: business.id, through: 'voucher' };
  // Staff see only the guests whose stay is current or upcoming.
  const departingFrom = can(user, 'viewHistory') ? null : dayIn(now, business.timeZone);
  return { businessId: business.id, through: 'stay', departingFrom };
}
