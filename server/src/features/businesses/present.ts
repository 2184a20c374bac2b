import { CLOSED_BUSINESS_NAME, type Listing } from '@ospiva/contract';

import type { DirectoryEntry } from './directory';
import type { LabelRecord } from './records';
import type { Context, UserContext } from '../../context';
import { toErrorResponse } from '../../errors';

/** Serves for a whole business, its summary and its label alike. */
export function presentBusiness<Stored extends LabelRecord>(
  context: Context,
  business: Stored,
): Stored & { logoUrl: string | null } {
  return {
    ...business,
    name: business.closed ? CLOSED_BUSINESS_NAME : business.name,
    logoUrl: business.logoId && `${context.publicUrl}/logos/${business.logoId}`,
  };
}

export function presentListing(context: UserContext, entry: DirectoryEntry): Listing {
  const { listing, activation } = entry;
  return {
    ...presentBusiness(context, listing),
    canActivate: activation?.value !== undefined,
    activationRefusal: activation?.error ? toErrorResponse(activation.error) : null,
    agreement: (context.business && listing.agreements[0]) ?? null,
  };
}
