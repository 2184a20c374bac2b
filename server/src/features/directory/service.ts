import { can, foldText, searchWords, type InputOf, type Page } from '@ospiva/contract';
import { z } from 'zod';

import type { DirectoryEntry, DirectoryFilter, NameKey, PlaceRecord, Viewer } from './records';
import type { UserContext } from '../../context';
import { orNotFound } from '../../errors';
import { fetchPage, keyPart, mapPage, type Ordering, type Slice } from '../../paging';
import { earliestToday } from '../../zones';
import type { BusinessRecord } from '../businesses/records';
import { sortName } from '../businesses/sort-name';
import { statusAt } from '../stays/status';
import { entitlementAt } from '../vouchers/entitlement';

type DirectoryQuery = InputOf<'listBusinesses'>['query'];
type DirectoryKey = [inLeadingCity: boolean, ...NameKey];
const directoryKey = z.tuple([z.boolean(), keyPart.text, keyPart.id]);

async function readViewer({ db, user, business, now }: UserContext): Promise<Viewer> {
  if (business) {
    const partyIds = can(user, 'manageAgreements') ? [business.id] : [];
    return { stays: [], agreements: await db.agreements.listOpen(business.type, partyIds) };
  }
  return db.directory.findViewer(user.id, earliestToday(now));
}

function toEntry(
  { user, now }: UserContext,
  viewer: Viewer,
  business: BusinessRecord,
): DirectoryEntry {
  const isPartnerType = business.type === (user.role === 'merchant' ? 'accommodation' : 'merchant');
  const agreements = isPartnerType
    ? viewer.agreements.filter((each) => each[`${business.type}Id`] === business.id)
    : [];
  const applies = user.role === 'customer' && isPartnerType;
  return {
    business,
    agreements,
    activation: applies ? entitlementAt(business, viewer.stays, agreements, now) : null,
  };
}

/** Lists one city's businesses and then all the others, each part in name order. */
async function listCityFirst(
  { db }: UserContext,
  folded: string,
  filter: DirectoryFilter,
  { after, limit }: Slice<DirectoryKey>,
): Promise<BusinessRecord[]> {
  const inside = after?.[0] ?? true;
  const rows = await db.directory.list(
    { ...filter, city: { folded, inside } },
    { after: after && [after[1], after[2]], limit },
  );
  if (!inside || rows.length === limit) return rows;
  const rest = await db.directory.list({ ...filter, city: { folded, inside: false } }, { limit });
  return [...rows, ...rest];
}

/** The hosts to whose partners the query confines the list, if it does. */
function hostsAskedFor(
  { usable, partnersOf }: DirectoryQuery,
  { stays }: Viewer,
  now: Date,
): string[] | undefined {
  if (!usable && !partnersOf) return undefined;
  return stays
    .filter((stay) => !partnersOf || stay.accommodationId === partnersOf)
    .filter((stay) => {
      const status = statusAt(stay, now);
      return usable ? status === 'active' && stay.accommodationOpen : status !== 'ended';
    })
    .map((stay) => stay.accommodationId);
}

export async function listDirectory(
  context: UserContext,
  query: DirectoryQuery,
): Promise<Page<DirectoryEntry>> {
  const { db, business, now } = context;
  const viewer = await readViewer(context);
  const filter: DirectoryFilter = {
    type: query.type,
    category: query.category,
    words: searchWords(query.q ?? ''),
    number: query.number,
    partneredWith: hostsAskedFor(query, viewer, now),
  };
  const leadingCity = query.ownCityFirst && business ? foldText(business.city) : null;
  const ordering: Ordering<BusinessRecord, DirectoryKey> = {
    key: directoryKey,
    keyOf: ({ city, name, id }) => [foldText(city) === leadingCity, sortName(name), id],
  };

  const page = await fetchPage(query, ordering, ({ after, limit }) =>
    leadingCity === null
      ? db.directory.list(filter, { after: after && [after[1], after[2]], limit })
      : listCityFirst(context, leadingCity, filter, { after, limit }),
  );
  return mapPage(page, (listed) => toEntry(context, viewer, listed));
}

export async function findInDirectory(context: UserContext, id: string): Promise<DirectoryEntry> {
  const business = orNotFound(await context.db.directory.find(id));
  return toEntry(context, await readViewer(context), business);
}

export function listPlaces(
  { db }: UserContext,
  { type, category, q = '' }: InputOf<'listPlaces'>['query'],
): Promise<PlaceRecord[]> {
  return db.directory.listPlaces({ type, category, words: searchWords(q) });
}
