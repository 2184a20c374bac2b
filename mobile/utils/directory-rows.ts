import type { Listing, Place } from '@ospiva/contract';

/** What a card in the directory shows. */
export type ListingFace = Pick<
  Listing,
  | 'name'
  | 'city'
  | 'category'
  | 'discountPercent'
  | 'verified'
  | 'closedUntil'
  | 'coverUrl'
  | 'logoUrl'
  | 'canActivate'
>;

/** The list that is sorted by distance has each business's number, and not its id. */
export type BusinessRef = { id: string } | { number: number };

export interface DirectoryRow extends ListingFace, Pick<Listing, 'lat' | 'lng'> {
  /** The row's key in a list. */
  id: string;
  business: BusinessRef;
}

export function listingRow(listing: Listing): DirectoryRow {
  return { ...listing, business: { id: listing.id } };
}

// Asking for the pictures of the nearest rows would tell the server where the guest is. In
// distance order, a row shows a photo only if that was fetched beforehand.
const NO_PICTURES = { coverUrl: null, logoUrl: null };

export function nearbyPartnerRow(partner: Listing & { picturesStored: boolean }): DirectoryRow {
  return { ...listingRow(partner), ...(!partner.picturesStored && NO_PICTURES) };
}

export function placeRow(place: Place, partners: Map<number, DirectoryRow>): DirectoryRow {
  const [number, name, city, category, discountPercent, verified, closedUntil, lat, lng] = place;
  return {
    ...{ id: String(number), business: { number }, canActivate: false, ...NO_PICTURES },
    ...partners.get(number),
    ...{ name, city, category, discountPercent, verified, closedUntil, lat, lng },
  };
}
