import type { Listing, Place } from '@ospiva/contract';

import type { DirectoryEntry, PlaceRecord } from './records';
import type { UserContext } from '../../context';
import { toErrorResponse } from '../../errors';
import { reopeningDay } from '../businesses/opening';
import { presentBusiness } from '../businesses/present';

export function presentListing(
  context: UserContext,
  { business, agreements, activation }: DirectoryEntry,
): Listing {
  return Object.assign(presentBusiness(context, business), {
    number: business.number,
    canActivate: activation?.value !== undefined,
    activationRefusal: activation?.error ? toErrorResponse(activation.error) : null,
    agreement: (context.business && agreements[0]) ?? null,
  });
}

/** Four decimals are within ten metres, and further digits would not compress. */
const rounded = (degrees: number | null): number | null => degrees && Number(degrees.toFixed(4));

export function presentPlace({ now }: UserContext, place: PlaceRecord): Place {
  return [
    place.number,
    place.name,
    place.city,
    place.category,
    place.discountPercent,
    place.verified,
    reopeningDay(place, now),
    rounded(place.lat),
    rounded(place.lng),
  ];
}
