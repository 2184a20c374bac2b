import type { Listing } from '@ospiva/contract';

import type { DirectoryEntry } from './records';
import type { UserContext } from '../../context';
import { toErrorResponse } from '../../errors';
import { presentBusiness } from '../businesses/present';

export function presentListing(
  context: UserContext,
  { business, agreements, activation }: DirectoryEntry,
): Listing {
  return {
    canActivate: activation?.value !== undefined,
    activationRefusal: activation?.error ? toErrorResponse(activation.error) : null,
    agreement: (context.business && agreements[0]) ?? null,
    ...presentBusiness(context, business),
  };
}
