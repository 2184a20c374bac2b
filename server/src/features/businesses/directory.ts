import { foldText, searchWords, type InputOf, type Result, type Page } from '@ospiva/contract';
import { z } from 'zod';

import type { DirectoryFilter, ListingRecord, NameKey } from './records';
import { sortName } from './sort-name';
import type { UserContext } from '../../context';
import { orNotFound } from '../../errors';
import { fetchPage, keyPart, mapPage, type Ordering, type Slice } from '../../paging';
import { earliestToday } from '../../zones';
import { withStatus, type Lodging } from '../stays/status';
import { entitlementAt, type Entitlement } from '../vouchers/entitlement';

export interface DirectoryEntry {
  listing: ListingRecord;
  /** Set when a customer views a merchant. */
  activation: Result<Entitlement> | null;
}

type DirectoryKey = [inLeadingCity: boolean, ...NameKey];
const directoryKey = z.tuple([z.boolean(), keyPart.text, keyPart.id]);

/** Where the viewer stands: their stays, and the businesses whose agreements matter to them. */
interface Viewpoint {
  stays: Lodging[];
  partnerIds: string[];
}

async function viewpointOf({ db, user, business, now }: UserContext): Promise<Viewpoint> {
  if (business) return { stays: [], partnerIds: [business.id] };
  const stays = await db.stays.lodgingsOf(user.id, earliestToday(now));
  return {
    stays: stays.map((stay) => withStatus(stay, now)),
    partnerIds: stays.map((stay) => stay.accommodationId),
  };
}

function entryFor(context: UserContext, stays: Lodging[], listing: ListingRecord): DirectoryEntry {
  const applies = context.user.role === 'customer' && listing.type === 'merchant';
  return {
    listing,
    activation: applies ? entitlementAt(listing, stays, listing.agreements) : null,
  };
}

/** Lists one city's businesses and then all the others, each part in name order. */
async function listCityFirst(
  { db }: UserContext,
  folded: string,
  filter: DirectoryFilter,
  { after, limit }: Slice<DirectoryKey>,
): Promise<ListingRecord[]> {
  const inside = after?.[0] ?? true;
  const rows = await db.businesses.list(
    { ...filter, city: { folded, inside } },
    { after: after && [after[1], after[2]], limit },
  );
  if (!inside || rows.length === limit) return rows;
  const rest = await db.businesses.list({ ...filter, city: { folded, inside: false } }, { limit });
  return [...rows, ...rest];
}

export async function listDirectory(
  context: UserContext,
  query: InputOf<'listBusinesses'>['query'],
): Promise<Page<DirectoryEntry>> {
  const { db, business } = context;
  const { stays, partnerIds } = await viewpointOf(context);
  const hosts = stays.filter((stay) => stay.status === 'active' && stay.accommodationOpen);
  const filter: DirectoryFilter = {
    type: query.type,
    category: query.category,
    words: searchWords(query.q ?? ''),
    partnerIds,
    partneredWith: query.usable ? hosts.map((stay) => stay.accommodationId) : undefined,
  };
  const leadingCity = query.ownCityFirst && business ? foldText(business.city) : null;
  const ordering: Ordering<ListingRecord, DirectoryKey> = {
    key: directoryKey,
    keyOf: ({ city, name, id }) => [foldText(city) === leadingCity, sortName(name), id],
  };

  const page = await fetchPage(query, ordering, ({ after, limit }) =>
    leadingCity === null
      ? db.businesses.list(filter, { after: after && [after[1], after[2]], limit })
      : listCityFirst(context, leadingCity, filter, { after, limit }),
  );
  return mapPage(page, (listing) => entryFor(context, stays, listing));
}

export async function findInDirectory(context: UserContext, id: string): Promise<DirectoryEntry> {
  const { stays, partnerIds } = await viewpointOf(context);
  return entryFor(
    context,
    stays,
    orNotFound(await context.db.businesses.findListing(id, partnerIds)),
  );
}
